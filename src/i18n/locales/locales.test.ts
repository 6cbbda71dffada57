import { createTestDevice } from '../../../test/createTestDevice';
import { builtInBundle } from '../../domain/schedule/builtInBundle';
import { selectLocalizer } from '../../store/selectors';
import { toNameKey } from '../createNameTranslator';
import { LANGUAGES } from '../languages';
import { TRANSLATION_FACTORIES } from '../translationFactories';

function listTexts(group, prefix = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listTexts(value, `${prefix}${key}.`),
  );
}

/** Each key with the placeholders and tags of its text. */
function getPlaceholdersByKey(language) {
  const texts = listTexts(TRANSLATION_FACTORIES[language]());
  return Object.fromEntries(
    texts.map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}|<.*?>/g))].sort(),
    ]),
  );
}

const english = TRANSLATION_FACTORIES.en();

afterEach(() => jest.restoreAllMocks());

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    test('has the keys and placeholders of English', () => {
      expect(getPlaceholdersByKey(language)).toEqual(
        getPlaceholdersByKey('en'),
      );
    });

    test('has no empty text', () => {
      expect(
        listTexts(TRANSLATION_FACTORIES[language]()).filter(
          ([, text]) => text.trim() === '',
        ),
      ).toEqual([]);
    });

    test('leaves no sentence in English', () => {
      const englishSentences = new Set(
        listTexts(english)
          .map(([, text]) => text)
          .filter(text => /[a-z] [a-z]+ .*\.$/.test(text)),
      );

      expect(
        listTexts(TRANSLATION_FACTORIES[language]()).filter(([, text]) =>
          englishSentences.has(text),
        ),
      ).toEqual([]);
    });
  },
);

test.each([
  [
    'holidays',
    [...builtInBundle.holidays, ...builtInBundle.futuresHolidays].map(
      ({ name }) => name,
    ),
  ],
  ['exchanges', builtInBundle.exchanges.map(({ name }) => name)],
  ['cities', builtInBundle.exchanges.map(({ city }) => city)],
  ['countries', builtInBundle.exchanges.map(({ country }) => country)],
])('all %s of the built-in bundle have a key', (group, names) => {
  expect(names.filter(name => !(toNameKey(name) in english[group]))).toEqual(
    [],
  );
});

test('a launch evaluates only the active language', () => {
  const spies = LANGUAGES.map(language => [
    language,
    jest.spyOn(TRANSLATION_FACTORIES, language),
  ]);

  selectLocalizer(createTestDevice({ locale: 'ko-KR' }).store.getState());

  expect(
    spies
      .filter(([, spy]) => spy.mock.calls.length > 0)
      .map(([language]) => language),
  ).toEqual(['ko']);
});

test.each([
  ['fr', '0 minute'],
  ['en', '0 minutes'],
])(
  'without Intl.PluralRules, %s uses its own plural rule for zero',
  (locale, expected) => {
    const { t } = selectLocalizer(
      createTestDevice({ locale }).store.getState(),
    );

    expect(t('time.minutes', { count: 0 }).replace(/\s/, ' ')).toBe(expected);
  },
);
