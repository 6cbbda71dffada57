import {
  readAttributes,
  readElements,
  RESOURCE_DIRECTORY,
} from './androidProject';

const DIRECTORIES_BY_LANGUAGE = {
  en: 'values',
  es: 'values-es',
  fr: 'values-fr',
  de: 'values-de',
  it: 'values-it',
  nl: 'values-nl',
  'pt-BR': 'values-pt-rBR',
  ja: 'values-ja',
  ko: 'values-ko',
  'zh-Hans': 'values-b+zh+Hans',
  'zh-Hant': 'values-b+zh+Hant',
  hi: 'values-hi',
};

function readTranslatableStrings(directory: string) {
  return readElements(
    `${RESOURCE_DIRECTORY}/${directory}/strings.xml`,
    'string',
  ).filter(element => element.getAttribute('translatable') !== 'false');
}

function readTranslatedNames(directory: string) {
  return readTranslatableStrings(directory)
    .filter(element => element.textContent?.trim())
    .map(element => element.getAttribute('name'));
}

test('the locale configuration lists the twelve languages', () => {
  expect(
    readAttributes(
      `${RESOURCE_DIRECTORY}/xml/locale_config.xml`,
      'locale',
      'android:name',
    ),
  ).toEqual(Object.keys(DIRECTORIES_BY_LANGUAGE));
});

test.each(Object.values(DIRECTORIES_BY_LANGUAGE).slice(1))(
  '%s translates every string',
  directory => {
    expect(readTranslatedNames(directory)).toEqual(
      readTranslatedNames('values'),
    );
  },
);

test('no string has an unescaped apostrophe, which fails the build', () => {
  const texts = Object.values(DIRECTORIES_BY_LANGUAGE)
    .flatMap(readTranslatableStrings)
    .map(element => element.textContent);

  expect(texts.join('\n')).not.toMatch(/(?<!\\)'/);
});
