import { findMatches, readText } from '../repositoryFiles';
import {
  getIosTarget,
  iosTargets,
  listAppleFiles,
  readInfoPlist,
} from './xcodeProjects';

type Localization = {
  stringUnit?: { value: string };
  stringSet?: { values: string[] };
};

type Catalog = {
  strings: Record<string, { localizations?: Record<string, Localization> }>;
};

const languages = 'en es fr de it nl pt-BR ja ko zh-Hans zh-Hant hi'.split(' ');

function readCatalog(catalogPath: string): Catalog['strings'] {
  return (JSON.parse(readText(catalogPath)) as Catalog).strings;
}

function getTexts(localization: Localization | undefined): string[] {
  const text = localization?.stringUnit?.value;
  return text ? [text] : (localization?.stringSet?.values ?? []);
}

/** Drops argument positions (`%1$@`), which a translation may reorder. */
function getPlaceholders(text: string): string[] {
  const placeholders = text
    .replace(/%\d+\$/g, '%')
    .match(/\$\{\w+\}|%(@|l*d)/g);
  return [...(placeholders ?? [])].sort();
}

describe.each(listAppleFiles('.xcstrings'))('%s', catalogPath => {
  const entries = Object.entries(readCatalog(catalogPath));

  test('has every string in all 12 languages', () => {
    const missing = entries.flatMap(([key, { localizations }]) =>
      languages
        .filter(language => getTexts(localizations?.[language]).length === 0)
        .map(language => `${language}: ${key}`),
    );

    expect(missing).toEqual([]);
  });

  test('keeps the English placeholders in each translation', () => {
    for (const [key, { localizations = {} }] of entries) {
      const expected = getTexts(localizations.en).map(getPlaceholders);
      for (const [language, localization] of Object.entries(localizations)) {
        const actual = getTexts(localization).map(getPlaceholders);

        expect([key, language, actual]).toEqual([key, language, expected]);
      }
    }
  });
});

describe('the iOS string catalogs', () => {
  test('hold exactly the localized literals of the Swift sources', () => {
    const sources = iosTargets
      .flatMap(target => target.filePaths)
      .filter(filePath => filePath.endsWith('.swift'))
      .map(readText)
      .join('\n');
    const literals = findMatches(
      sources,
      /(?:(?:localized|[tT]itle|Dialog|name): |Resource = |(?:[dD]escription|DisplayName|Text)\()"([^"\\]+)"/g,
    );

    expect(new Set(literals)).toEqual(
      new Set(Object.keys(readCatalog('ios/Shared/Localizable.xcstrings'))),
    );
  });

  test('hold exactly the Siri phrases of the Swift source', () => {
    const phrases = findMatches(
      readText('ios/Bellhour/Intents/BellhourShortcuts.swift'),
      /"(.*applicationName.*)"/g,
    ).map(phrase => phrase.replace(/\\\([\\.$]+(\w+)\)/g, '$${$1}'));
    const catalog = readCatalog('ios/Bellhour/AppShortcuts.xcstrings');

    expect(new Set(phrases)).toEqual(
      new Set(
        Object.values(catalog).flatMap(entry =>
          getTexts(entry.localizations?.en),
        ),
      ),
    );
  });

  test('translate each usage description in Info.plist', () => {
    const usageKeys = Object.keys(
      readInfoPlist(getIosTarget('Bellhour')),
    ).filter(key => key.endsWith('UsageDescription'));

    expect(
      Object.keys(readCatalog('ios/Bellhour/InfoPlist.xcstrings')),
    ).toEqual(usageKeys);
  });

  test('match the languages that Info.plist declares', () => {
    expect(
      readInfoPlist(getIosTarget('Bellhour')).CFBundleLocalizations,
    ).toEqual(languages);
  });
});
