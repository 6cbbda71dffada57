import path from 'node:path';
import { findMatches, hasFile, listFiles, readText } from '../repositoryFiles';
import {
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  readAttributes,
  RESOURCE_DIRECTORY,
} from './androidProject';

const SHORTCUTS_PATH = `${RESOURCE_DIRECTORY}/xml/shortcuts.xml`;
const packageJson = JSON.parse(readText('package.json'));
const buildScript = readText('android/app/build.gradle');

describe('components', () => {
  const classNames = ['application', 'activity', 'receiver'].flatMap(tagName =>
    readAttributes(MANIFEST_PATH, tagName, 'android:name'),
  );

  test.each(classNames)('%s is a Kotlin class', className => {
    const source = readText(
      `${KOTLIN_DIRECTORY}${className.replaceAll('.', '/')}.kt`,
    );

    expect(source).toMatch(
      new RegExp(`^class ${className.split('.').pop()} :`, 'm'),
    );
  });

  test.each([
    'BOOT_COMPLETED',
    'MY_PACKAGE_REPLACED',
    'TIME_SET',
    'TIMEZONE_CHANGED',
  ])('the widget receives %s', action => {
    expect(readAttributes(MANIFEST_PATH, 'action', 'android:name')).toContain(
      `android.intent.action.${action}`,
    );
  });

  test('the package registers every spec that is not for iOS only', () => {
    const specNames = listFiles('src/specs', '.ts')
      .map(filePath => path.basename(filePath, '.ts'))
      .filter(name => !name.endsWith('IOS'));
    const source = readText(`${KOTLIN_DIRECTORY}/modules/BellhourPackage.kt`);

    expect(findMatches(source, /(\w+)Spec\.NAME to/g)).toEqual(specNames);
  });

  test.each(['AppConfig', 'Billing', 'DeviceClock', 'Widgets'])(
    '%sModule overrides every method of its spec',
    name => {
      const specMethods = findMatches(
        readText(`src/specs/Native${name}.ts`),
        /^ {2}(\w+)\(/gm,
      );
      const overrides = findMatches(
        readText(`${KOTLIN_DIRECTORY}/modules/${name}Module.kt`),
        /override fun (\w+)/g,
      );

      expect(specMethods).not.toEqual([]);
      expect(overrides).toEqual(expect.arrayContaining(specMethods));
    },
  );
});

describe('identifiers', () => {
  test('the namespace, application id and shortcut targets agree', () => {
    const identifiers = [
      ...findMatches(buildScript, /(?:namespace|applicationId) = "(.+)"/g),
      ...readAttributes(SHORTCUTS_PATH, 'intent', 'android:targetPackage'),
    ];

    expect(new Set(identifiers)).toEqual(new Set(['com.bellhour.app']));
  });

  test('the version is the package version', () => {
    expect(findMatches(buildScript, /versionName = "(.+)"/g)).toEqual([
      packageJson.version,
    ]);
  });

  test('the activity starts the component that app.json names', () => {
    const source = readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`);

    expect(
      findMatches(source, /getMainComponentName\(\): String = "(.+)"/g),
    ).toEqual([JSON.parse(readText('app.json')).name]);
  });

  test('modules import their specs from the package that codegen writes', () => {
    const sources = listFiles(`${KOTLIN_DIRECTORY}/modules`, '.kt')
      .map(readText)
      .join('\n');

    expect(
      new Set(findMatches(sources, /^import (.+)\.Native\w+Spec$/gm)),
    ).toEqual(new Set([packageJson.codegenConfig.android.javaPackageName]));
  });

  test('shortcuts and widget links use the scheme that the activity handles', () => {
    const sources =
      readText(SHORTCUTS_PATH) +
      readText(`${KOTLIN_DIRECTORY}/widget/WidgetViews.kt`);
    const schemes = findMatches(sources, /(?:android:data=|= )"(\w+):\/\//g);

    expect([...new Set(schemes)]).toEqual(
      readAttributes(MANIFEST_PATH, 'data', 'android:scheme'),
    );
  });
});

test('only the release key signs a release build', () => {
  expect(findMatches(buildScript, /signingConfigs\.(\w+)/g)).toEqual([
    'release',
  ]);
});

test('the ProGuard file that the release build names exists', () => {
  const fileNames = findMatches(buildScript, /"([\w-]+\.pro)"/g);

  expect(fileNames.map(name => hasFile(`android/app/${name}`))).toEqual([true]);
});
