import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {
  APP,
  inPackage,
  newFolder,
  requireFromApp,
  runReactNative,
} from './support/project.js';

const nativeLibraries = Object.keys(
  requireFromApp('./package.json').dependencies,
).filter(
  (name) =>
    name !== 'react-native' &&
    readdirSync(inPackage(name)).some((file) => file.endsWith('.podspec')),
);

const filesIn = (folder, pattern) =>
  readdirSync(folder, {recursive: true})
    .filter((file) => pattern.test(file))
    .map((file) => path.join(folder, file));

let config;
beforeAll(async () => {
  config = JSON.parse(await runReactNative('cli.js', 'config'));
});

test("React Native's tools find both projects", () => {
  expect(config.project.ios.xcodeProject.name).toMatch(/^Hrms\./);
  expect(config.project.android).toMatchObject({
    applicationId: 'app.hrms.attendance',
    mainActivity: '.MainActivity',
  });
});

test('every native library is linked on both platforms', () => {
  const linked = Object.values(config.dependencies)
    .filter(
      ({platforms}) =>
        platforms.android?.packageInstance && platforms.ios?.podspecPath,
    )
    .map(({name}) => name);
  expect(linked).toContain('react-native-geolocation-service');
  expect(linked.sort()).toEqual(nativeLibraries.toSorted());
});

test("codegen accepts every library's specification", async () => {
  const folder = newFolder();
  onTestFinished(() => rmSync(folder, {recursive: true}));
  await runReactNative(
    'scripts/generate-codegen-artifacts.js',
    ...['--path', APP, '--targetPlatform', 'all', '--outputPath', folder],
  );
  const specifications = nativeLibraries.flatMap(
    (name) =>
      JSON.parse(readFileSync(inPackage(name, 'package.json'))).codegenConfig
        ?.name ?? [],
  );
  expect(specifications).toContain('RNShareSpec');
  for (const output of ['android', 'build/generated/ios']) {
    const generated = filesIn(path.join(folder, output), /\.(h|cpp|mm)$/).join(
      '\n',
    );
    expect(specifications.filter((name) => !generated.includes(name))).toEqual(
      [],
    );
  }
});

test('no Android library imports a class that this React Native has removed', () => {
  const sources = inPackage('react-native/ReactAndroid/src/main/java');
  const exists = (name) => {
    const parts = name.split('.');
    const declaration = new RegExp(
      `(class|interface|object|typealias) ${parts.pop()}\\b`,
    );
    const folder = path.join(sources, ...parts);
    return (
      existsSync(folder) &&
      filesIn(folder, /^\w+\.(java|kt)$/).some((file) =>
        declaration.test(readFileSync(file, 'utf8')),
      )
    );
  };
  // The build generates `R` and the `viewmanagers` package.
  const importOfClass =
    /(?<=^import )com\.facebook\.react\.(?!viewmanagers|R\b)([a-z\d]+\.)*[A-Z]\w+/gm;
  const imported = new Set(
    nativeLibraries
      .flatMap((name) =>
        filesIn(
          inPackage(name, 'android/src'),
          /^(main|newarch|fabric)\b.*\.(java|kt)$/,
        ),
      )
      .flatMap((file) => readFileSync(file, 'utf8').match(importOfClass) ?? []),
  );
  expect(imported).toContain('com.facebook.react.bridge.Promise');
  expect([...imported].filter((name) => !exists(name))).toEqual([]);
});

test('React Native still loads old-style modules, as the location library is one', () => {
  const read = (file) => readFileSync(inPackage('react-native', file), 'utf8');
  expect(
    read(
      'ReactAndroid/src/main/java/com/facebook/react/internal/featureflags/ReactNativeNewArchitectureFeatureFlagsDefaults.kt',
    ),
  ).toContain('useTurboModuleInterop(): Boolean = true');
  expect(read('scripts/react_native_pods.rb')).toContain(
    "ENV['RCT_REMOVE_LEGACY_MODULE_INTEROP'] == '1' ? '1' : '0'",
  );
});
