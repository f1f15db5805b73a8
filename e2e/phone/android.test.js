import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {expect, test} from 'vitest';
import {
  inApp,
  inPackage,
  readInApp,
  requireFromApp,
  run,
} from './support/project.js';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => name === 'uses-permission',
});
const readXml = (file) => parser.parse(readInApp(MAIN, file));

const {manifest} = readXml('AndroidManifest.xml');
const {application} = manifest;
const gradle = readInApp('android/app/build.gradle');
const activity = readInApp(MAIN, 'java/app/hrms/attendance/MainActivity.kt');
const libraryManifests = Object.keys(
  requireFromApp('./package.json').dependencies,
)
  .map((name) => inPackage(name, 'android/src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .map((file) => parser.parse(readFileSync(file, 'utf8')).manifest);

test('every XML file is well formed, and every resource that it names exists', () => {
  const files = readdirSync(inApp(MAIN), {recursive: true}).filter((file) =>
    file.endsWith('.xml'),
  );
  const texts = files.map((file) => readInApp(MAIN, file));
  expect(texts.map((text) => XMLValidator.validate(text))).toEqual(
    texts.map(() => true),
  );

  const all = texts.join('\n');
  // Resources that start with abc_ are AppCompat's.
  for (const [, kind, name] of all.matchAll(/[">]@(\w+)\/(?!abc_)(\w+)/g)) {
    const file = new RegExp(`${kind}[\\w-]*/${name}\\.xml`);
    const declared =
      all.includes(`<${kind} name="${name}"`) ||
      files.some((path) => file.test(path));
    expect(declared, `@${kind}/${name}`).toBe(true);
  }
});

test('the activity starts the component that index.js registers', () => {
  const {name, displayName} = requireFromApp('./app.json');
  expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
  expect(readXml('res/values/strings.xml').resources.string['#text']).toBe(
    displayName,
  );
});

test("Gradle's paths lead to the workspace's packages", () => {
  const scripts = {
    android: readInApp('android/settings.gradle'),
    'android/app': gradle,
  };
  const paths = Object.entries(scripts).flatMap(([folder, script]) =>
    script.match(/[./]+node_modules[^"']*/g).map((path) => inApp(folder, path)),
  );
  expect(paths).toHaveLength(6);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test("P8 with its libraries' requests, the app holds no background location, camera or storage", () => {
  const asked = [manifest, ...libraryManifests].flatMap(
    (each) => each['uses-permission'] ?? [],
  );
  const held = new Set(asked.map(({name}) => name));
  asked
    .filter(({node}) => node === 'remove')
    .forEach(({name}) => held.delete(name));
  expect([...held].map((name) => name.split('.').pop()).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'WAKE_LOCK',
  ]);
});

test('an hrms:// link opens the app, or reaches the one that is running', () => {
  expect(application.activity).toMatchObject({
    exported: 'true',
    launchMode: 'singleTask',
  });
  expect(application.activity['intent-filter']).toContainEqual({
    action: {name: 'android.intent.action.VIEW'},
    category: [
      {name: 'android.intent.category.DEFAULT'},
      {name: 'android.intent.category.BROWSABLE'},
    ],
    data: {scheme: 'hrms'},
  });
});

test('the share sheet and the camera reach the cache through providers of their own', () => {
  const providers = libraryManifests.flatMap(
    (each) => each.application?.provider ?? [],
  );
  const authorities = providers.map((provider) => provider.authorities);
  expect(new Set(authorities).size).toBe(providers.length);
  expect(providers.filter(({exported}) => exported !== 'false')).toEqual([]);
  for (const paths of [
    'react-native-share/android/src/main/res/xml/share_download_paths.xml',
    'react-native-image-picker/android/src/main/res/xml/imagepicker_provider_paths.xml',
  ]) {
    expect(
      parser.parse(readFileSync(inPackage(paths))).paths['cache-path'].path,
    ).toMatch(/^[./]$/);
  }
});

test("cleartext is left to React Native's Gradle plugin, which refuses it in a release", () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(application.networkSecurityConfig).toBeUndefined();
  expect(gradle).toContain('apply plugin: "com.facebook.react"');
  expect(gradle).not.toContain('usesCleartextTraffic');
});

test('tokens reach neither a cloud backup nor a new phone', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = readXml('res/xml/data_extraction_rules.xml')[
    'data-extraction-rules'
  ];
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules[way].exclude).toContainEqual({domain: 'database', path: '.'});
    expect(rules[way].include).toBeUndefined();
  }
});

test("a release is signed with the builder's own key, and no key is in the repository", async () => {
  expect(gradle).toContain(
    'signingConfig = signingConfigs.findByName("release")',
  );
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password\s*=?\s*["']/);
  expect(await run('git', 'ls-files', '*.keystore', '*.jks', '*.p12')).toBe('');
});

test('the keyboard, the back button and a restored app are set up', () => {
  expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  expect(application.enableOnBackInvokedCallback).toBe('false');
  expect(readInApp('android/gradle.properties')).toContain(
    'edgeToEdgeEnabled=true',
  );
  expect(activity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('the launcher icon is the drawing of the favicon', () => {
  const {svg} = parser.parse(readInApp('public/favicon.svg'));
  expect(
    readXml('res/drawable/ic_launcher_foreground.xml').vector.path.pathData,
  ).toBe(svg.path.d);
  expect(readXml('res/values/colors.xml').resources.color['#text']).toBe(
    svg.rect.fill,
  );
});
