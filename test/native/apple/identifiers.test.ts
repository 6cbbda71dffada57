import { name as rootComponentName } from '../../../app.json';
import { version } from '../../../package.json';
import { readText } from '../repositoryFiles';
import {
  getIosTarget,
  iosTargets,
  readEntitlements,
  readInfoPlist,
} from './xcodeProjects';

const app = getIosTarget('Bellhour');
const appInfo = readInfoPlist(app);
const swiftIdentifiers = readText(
  'ios/BellhourKit/Sources/BellhourKit/Identifiers.swift',
);
const baseConfig = readText('ios/Config/Base.xcconfig');

describe('identifiers', () => {
  test("extend the host's bundle id in each embedded target", () => {
    expect(
      iosTargets.map(target => target.settings.PRODUCT_BUNDLE_IDENTIFIER),
    ).toEqual([
      'com.bellhour.app',
      'com.bellhour.app.widgets',
      'com.bellhour.app.watchkitapp',
      'com.bellhour.app.watchkitapp.complications',
    ]);
  });

  test('give the Android app the bundle id of the iOS app', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `applicationId = "${app.settings.PRODUCT_BUNDLE_IDENTIFIER}"`,
    );
  });

  test("name the iOS app as the watch app's companion", () => {
    expect(readInfoPlist(getIosTarget('BellhourWatch'))).toMatchObject({
      WKCompanionAppBundleIdentifier: app.settings.PRODUCT_BUNDLE_IDENTIFIER,
    });
  });

  test.each(iosTargets)('entitle $name to the App Group in Swift', target => {
    const appGroup = /appGroup = "(.+)"/.exec(swiftIdentifiers)?.[1];

    expect(readEntitlements(target)).toMatchObject({
      'com.apple.security.application-groups': [appGroup],
    });
  });

  test('use one URL scheme in Info.plist, Swift and the Android manifest', () => {
    expect(appInfo.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['bellhour'] },
    ]);
    expect(swiftIdentifiers).toContain('urlScheme = "bellhour"');
    expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:scheme="bellhour"',
    );
  });

  test('use the version in package.json', () => {
    expect(baseConfig).toContain(`MARKETING_VERSION = ${version}\n`);
  });

  test('use one deployment target for the app and its pods', () => {
    const podsVersion = /platform :ios, '(.+)'/.exec(readText('ios/Podfile'));

    expect(baseConfig).toContain(
      `IPHONEOS_DEPLOYMENT_TARGET = ${podsVersion?.[1]}\n`,
    );
  });

  test('start the root component that app.json names', () => {
    expect(readText('ios/Bellhour/SceneDelegate.swift')).toContain(
      `withModuleName: "${rootComponentName}"`,
    );
  });
});

describe("the app's capabilities", () => {
  test('include time-sensitive notifications', () => {
    expect(readEntitlements(app)).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('include the refresh task of react-native-background-fetch', () => {
    expect(appInfo).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  test('include Live Activities', () => {
    expect(appInfo.NSSupportsLiveActivities).toBe(true);
  });

  test("omit AppGroupIdentifier, which would relocate MMKV's files", () => {
    expect(appInfo).not.toHaveProperty('AppGroupIdentifier');
  });
});
