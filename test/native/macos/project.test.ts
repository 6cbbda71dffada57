import plist from 'plist';
import { readTargets } from '../apple/xcodeProjects';
import { findMatches, hasFile, listFiles, readText } from '../repositoryFiles';

const PROJECT_DIRECTORY = 'macos/BellhourMenuBar.xcodeproj';
const projectText = readText(`${PROJECT_DIRECTORY}/project.pbxproj`);
const [{ settings, filePaths }] = readTargets(
  `${PROJECT_DIRECTORY}/project.pbxproj`,
);
const info = plist.parse(readText(`macos/${settings.INFOPLIST_FILE}`));

describe('the menu-bar target', () => {
  test('refers only to files that exist', () => {
    expect(filePaths.filter(filePath => !hasFile(filePath))).toEqual([]);
  });

  test('has exactly one entry point', () => {
    expect(
      filePaths.filter(
        filePath =>
          filePath.endsWith('.swift') && /^@main$/m.test(readText(filePath)),
      ),
    ).toEqual(['macos/BellhourMenuBar/BellhourMenuBarApp.swift']);
  });

  test('compiles each shared view that its sources use', () => {
    const sources = filePaths
      .filter(filePath => filePath.endsWith('.swift'))
      .map(readText)
      .join('\n');
    const usedPaths = listFiles('ios/Shared/Views', '.swift').filter(filePath =>
      findMatches(readText(filePath), /^struct (\w+)/gm).some(name =>
        sources.includes(`${name}(`),
      ),
    );

    expect(usedPaths).toContain('ios/Shared/Views/MarketRow.swift');
    expect(filePaths).toEqual(expect.arrayContaining(usedPaths));
  });

  test('has no Dock icon', () => {
    expect(info.LSUIElement).toBe(true);
  });

  test('is sandboxed, with outgoing connections and its own keychain group', () => {
    expect(
      plist.parse(readText(`macos/${settings.CODE_SIGN_ENTITLEMENTS}`)),
    ).toEqual({
      'com.apple.security.app-sandbox': true,
      'com.apple.security.network.client': true,
      'keychain-access-groups': [
        '$(AppIdentifierPrefix)$(PRODUCT_BUNDLE_IDENTIFIER)',
      ],
    });
  });

  test('reads the server address from the Info.plist key that the build sets', () => {
    const [key] = findMatches(
      readText('macos/BellhourMenuBar/Script/ServerClient.swift'),
      /forInfoDictionaryKey: "(\w+)"/g,
    );

    expect(info[key]).toBe('$(BELLHOUR_SERVER_URL)');
  });

  test('checks the server address and bundles the script in its build phases', () => {
    expect(findMatches(projectText, /\$SRCROOT\/(\S+\.sh)/g).sort()).toEqual([
      '../ios/scripts/check-server-url.sh',
      'scripts/bundle-script.sh',
    ]);
  });

  test('is what the shared scheme builds', () => {
    const scheme = readText(
      `${PROJECT_DIRECTORY}/xcshareddata/xcschemes/BellhourMenuBar.xcscheme`,
    );

    expect([
      ...new Set(findMatches(scheme, /BlueprintIdentifier = "(\w+)"/g)),
    ]).toEqual(findMatches(projectText, /targets = \(\s+(\w+)/g));
  });

  test('has each icon that its asset catalog names', () => {
    const directory =
      'macos/BellhourMenuBar/Assets.xcassets/AppIcon.appiconset';
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));

    expect(
      new Set(images.map(image => `${directory}/${image.filename}`)),
    ).toEqual(new Set(listFiles(directory, '.png')));
  });
});
