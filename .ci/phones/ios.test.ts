import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'plist';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import {
  filesUnder,
  FONTS,
  MOBILE,
  readText,
  readXml,
  ROOT_COMPONENT,
} from './project';

const IOS = join(MOBILE, 'ios');
const CATALOGUE = join(IOS, 'BankRates/Images.xcassets');
const APP = JSON.parse(readText('app.json'));
const info = parse(readText('ios/BankRates/Info.plist'));
const delegate = readText('ios/BankRates/AppDelegate.swift');
const { objects } = xcode
  .project(join(IOS, 'BankRates.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

const all = (kind: string) =>
  Object.values(objects[kind]).filter(entry => entry.isa);

const builtFiles = (phase: string) =>
  all(phase)[0].files.map(
    ({ value }) =>
      objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
  );

test('the Xcode project builds files that exist, and refers to nothing lost', () => {
  const files = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'].flatMap(
    builtFiles,
  );
  expect(files).toEqual(
    expect.arrayContaining([
      'BankRates/AppDelegate.swift',
      'BankRates/Images.xcassets',
      'BankRates/PrivacyInfo.xcprivacy',
      `BankRates/${info.UILaunchStoryboardName}.storyboard`,
      '../assets/fonts',
    ]),
  );
  expect(files.filter(file => !existsSync(join(IOS, file)))).toEqual([]);

  const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);
  expect(Object.values(objects).flatMap(Object.keys)).toEqual(
    expect.arrayContaining(ids),
  );
});

test('agrees with Android, the Podfile and package.json', () => {
  const targets = all('XCBuildConfiguration')
    .map(configuration => configuration.buildSettings)
    .filter(settings => settings.INFOPLIST_FILE);
  expect(targets).toHaveLength(2);
  for (const settings of targets) {
    expect(readText('android/app/build.gradle')).toContain(
      `applicationId = "${settings.PRODUCT_BUNDLE_IDENTIFIER.replaceAll('"', '')}"`,
    );
    expect(readText('ios/Podfile')).toContain(
      `platform :ios, '${settings.IPHONEOS_DEPLOYMENT_TARGET}'`,
    );
    expect(settings.MARKETING_VERSION).toBe(
      JSON.parse(readText('package.json')).version,
    );
  }
});

test('starts the app right-to-left, under its Arabic name, with its fonts', () => {
  expect(info.CFBundleDisplayName).toBe(APP.expo.name);
  expect(info.CFBundleLocalizations).toEqual(['ar']);
  expect(FONTS).not.toEqual([]);
  expect(info.UIAppFonts).toEqual(FONTS.map(font => `fonts/${font}`));
  expect(delegate).toMatch(
    new RegExp(`forceRTL\\(true\\)[^]+withModuleName: "${ROOT_COMPONENT}"`),
  );

  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  expect(delegate).toContain(
    `class ${scene.UISceneDelegateClassName.split('.')[1]}:`,
  );
});

test('asks for background refresh and nothing else', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.transistorsoft.fetch',
  ]);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(Object.keys(info).join()).not.toContain('UsageDescription');
});

test('declares the device id and no tracking, and keeps storage out of backups', () => {
  const privacy = parse(readText('ios/BankRates/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID',
    }),
  );
  expect(delegate).toMatch(/keepStorageOutOfBackups\(\)[^]+startReactNative/);
  expect(delegate).toContain('isExcludedFromBackup = true');
});

test('has the launch image, and an icon that the App Store accepts', () => {
  const mark = readXml('ios/BankRates/LaunchScreen.storyboard')('imageView');
  const set = join(CATALOGUE, `${mark.attr('image')}.imageset`);
  const [{ filename }] = JSON.parse(readText(`${set}/Contents.json`)).images;
  expect(filesUnder(set, /./)).toContain(filename);

  const { width, height, alpha } = PNG.sync.read(
    readFileSync(join(CATALOGUE, 'AppIcon.appiconset/icon.png')),
  );
  expect([width, height, alpha]).toEqual([1024, 1024, false]);
});
