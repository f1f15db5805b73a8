import {readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {
  APP,
  inPackage,
  newFolder,
  readInApp,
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

const specificationOf = (library) =>
  JSON.parse(readFileSync(inPackage(library, 'package.json'))).codegenConfig
    ?.name;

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
  const specifications = nativeLibraries.map(specificationOf).filter(Boolean);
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

test('the one old-style module is the location library, and our projects leave its interop layer on', () => {
  expect(nativeLibraries.filter((name) => !specificationOf(name))).toEqual([
    'react-native-geolocation-service',
  ]);
  for (const file of [
    'ios/Podfile',
    'android/gradle.properties',
    'android/app/src/main/java/app/hrms/attendance/MainApplication.kt',
  ]) {
    expect(readInApp(file), file).not.toMatch(/interop/i);
  }
});
