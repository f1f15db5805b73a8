import {existsSync, readFileSync} from 'node:fs';
import {XMLValidator} from 'fast-xml-parser';
import {parse, parseOpenStep} from 'plist';
import {expect, test} from 'vitest';
import {inApp, readInApp, requireFromApp} from './support/project.js';

const info = parse(readInApp('ios/Hrms/Info.plist'));
const privacy = parse(readInApp('ios/Hrms/PrivacyInfo.xcprivacy'));
const scene = readInApp('ios/Hrms/SceneDelegate.swift');
const {objects} = parse(readInApp('ios/Hrms.xcodeproj/project.pbxproj'));

const all = (isa) =>
  Object.values(objects).filter((object) => object.isa === isa);
const builtIn = (phase) =>
  all(phase)[0].files.map((id) => objects[objects[id].fileRef].name);
const usageTexts = (language) =>
  parseOpenStep(
    `{${readInApp(`ios/Hrms/${language}.lproj/InfoPlist.strings`)}}`,
  );

test('the Xcode project refers only to objects and files that exist', () => {
  const ids = JSON.stringify(objects).match(/\b[\dA-F]{24}\b/g);
  expect(ids.filter((id) => !objects[id])).toEqual([]);
  const paths = all('PBXFileReference')
    .map(({path}) => path)
    .filter((path) => path.startsWith('Hrms/'));
  expect(paths).toHaveLength(8);
  expect(paths.filter((path) => !existsSync(inApp('ios', path)))).toEqual([]);
  expect(
    XMLValidator.validate(readInApp('ios/Hrms/LaunchScreen.storyboard')),
  ).toBe(true);
});

test('the app is built with its icon, translations and privacy manifest', () => {
  expect(builtIn('PBXSourcesBuildPhase')).toEqual([
    'AppDelegate.swift',
    'SceneDelegate.swift',
  ]);
  expect(builtIn('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      'Images.xcassets',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('the name, id and version are those of the Android app', () => {
  const {name, displayName} = requireFromApp('./app.json');
  expect(scene).toContain(`withModuleName: "${name}"`);
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(readInApp('ios/Podfile')).toContain(
    `target '${all('PBXNativeTarget')[0].name}'`,
  );

  const gradle = readInApp('android/app/build.gradle');
  const targets = all('XCBuildConfiguration').filter(
    ({buildSettings}) => buildSettings.PRODUCT_NAME,
  );
  expect(targets).toHaveLength(2);
  for (const {buildSettings} of targets) {
    expect(gradle).toContain(
      `applicationId "${buildSettings.PRODUCT_BUNDLE_IDENTIFIER}"`,
    );
    expect(gradle).toContain(
      `versionName "${buildSettings.MARKETING_VERSION}"`,
    );
  }
});

test('P8 each permission is explained in both languages, and none is for the background', () => {
  const explained = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(
    explained.map(([key]) => key.slice(2, -'UsageDescription'.length)),
  ).toEqual([
    'Camera',
    'LocalNetwork',
    'LocationWhenInUse',
    'PhotoLibraryAdd',
    'PhotoLibrary',
  ]);
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(usageTexts('en')).toEqual(Object.fromEntries(explained));
  for (const [key, english] of explained) {
    expect(usageTexts('es')[key]).toMatch(/^Hrms .{20,}/);
    expect(usageTexts('es')[key]).not.toBe(english);
  }
});

test('an hrms:// link reaches the app, whether it runs or not', () => {
  expect(info.CFBundleURLTypes).toMatchObject([{CFBundleURLSchemes: ['hrms']}]);
  expect(scene).toContain('connectionOptions: connectionOptions');
  expect(scene).toContain(
    'RCTLinkingManager.scene(scene, openURLContexts: URLContexts)',
  );
});

test('only a debug build allows plain HTTP', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  const scripts = all('PBXShellScriptBuildPhase').map(
    ({shellScript}) => shellScript,
  );
  expect(scripts.filter((script) => script.includes('NSAllows'))).toEqual([
    expect.stringMatching(
      /if \[ "\$CONFIGURATION" = Debug \]; then\n.*NSAllowsLocalNetworking.*\nfi/,
    ),
  ]);
});

test('tokens stay out of iCloud backups and the Files app', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(info.UIFileSharingEnabled).toBeUndefined();
});

test('the privacy manifest declares what is collected, and no tracking', () => {
  expect(privacy.NSPrivacyTracking).toBe(false);
  const collected = privacy.NSPrivacyCollectedDataTypes;
  expect(collected.map((each) => each.NSPrivacyCollectedDataType)).toEqual(
    expect.arrayContaining(
      ['Name', 'EmailAddress', 'PreciseLocation', 'PhotosorVideos'].map(
        (kind) => `NSPrivacyCollectedDataType${kind}`,
      ),
    ),
  );
  expect(
    collected.filter((each) => each.NSPrivacyCollectedDataTypeTracking),
  ).toEqual([]);
});

test('the icon is 1024 pixels square and opaque, as the App Store demands', () => {
  const folder = 'ios/Hrms/Images.xcassets/AppIcon.appiconset';
  const [{filename}] = JSON.parse(readInApp(folder, 'Contents.json')).images;
  const png = readFileSync(inApp(folder, filename));
  const RGB_WITHOUT_ALPHA = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB_WITHOUT_ALPHA,
  ]);
});
