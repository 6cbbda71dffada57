import { findMatches, hasFile, listFiles, readText } from '../repositoryFiles';
import {
  getIosTarget,
  iosTargets,
  listAppleFiles,
  readTargets,
} from './xcodeProjects';

const targetFilePaths = listAppleFiles('.pbxproj')
  .flatMap(readTargets)
  .flatMap(target => target.filePaths);

describe('the iOS and macOS projects', () => {
  test.each(['.swift', '.mm', '.xcstrings', '.xcprivacy'])(
    'put each %s file outside the package in a target',
    extension => {
      const filePaths = listAppleFiles(extension).filter(
        filePath => !filePath.startsWith('ios/BellhourKit/'),
      );

      expect(filePaths).not.toEqual([]);
      expect(targetFilePaths).toEqual(expect.arrayContaining(filePaths));
    },
  );
});

describe('the iOS project', () => {
  test('embeds each extension and the watch app in its host', () => {
    expect(
      Object.fromEntries(
        iosTargets.map(target => [target.name, target.embeddedProducts]),
      ),
    ).toEqual({
      Bellhour: ['BellhourWidgets.appex', 'BellhourWatch.app'],
      BellhourWidgets: [],
      BellhourWatch: ['BellhourComplications.appex'],
      BellhourComplications: [],
    });
  });

  test('bundles the four alarm sounds with the app', () => {
    const { filePaths } = getIosTarget('Bellhour');

    expect(filePaths.filter(filePath => filePath.endsWith('.wav'))).toEqual([
      'src/assets/sounds/raw/bell.wav',
      'src/assets/sounds/raw/chime.wav',
      'src/assets/sounds/raw/gong.wav',
      'src/assets/sounds/raw/pulse.wav',
    ]);
  });

  test('has each image that its asset catalog names', () => {
    const imagePaths = listFiles('ios', 'Contents.json').flatMap(contentsPath =>
      findMatches(readText(contentsPath), /"filename" : "(.+)"/g).map(
        fileName => contentsPath.replace('Contents.json', fileName),
      ),
    );

    expect(new Set(imagePaths)).toEqual(
      new Set(listFiles('ios/Bellhour/Images.xcassets', '.png')),
    );
  });
});

describe.each(iosTargets)('the $name target', ({ name, filePaths }) => {
  test('refers only to files that exist', () => {
    expect(filePaths.filter(filePath => !hasFile(filePath))).toEqual([]);
  });

  test('has exactly one entry point', () => {
    const entryPoints = filePaths.filter(
      filePath =>
        filePath.endsWith('.swift') && /^@main$/m.test(readText(filePath)),
    );

    expect(entryPoints).toHaveLength(1);
  });

  test('has exactly one privacy manifest', () => {
    expect(
      filePaths.filter(filePath => filePath.endsWith('.xcprivacy')),
    ).toHaveLength(1);
  });

  test('has a shared scheme', () => {
    expect(
      readText(
        `ios/Bellhour.xcodeproj/xcshareddata/xcschemes/${name}.xcscheme`,
      ),
    ).toContain(`BlueprintName = "${name}"`);
  });
});
