import {readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {findGaps, HERMES_VERSION} from './support/hermes.js';
import {loadBundle} from './support/load.js';
import {modulesOf} from './support/modules.js';
import {
  inApp,
  inPackage,
  newFolder,
  requireFromApp,
  ROOT,
  run,
  runReactNative,
} from './support/project.js';

const SLOW = 600_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const COMPILER = inPackage(
  'hermes-compiler/hermesc',
  {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);

/** Read in each library's source. Anything new needs the same reading. */
const HARMLESS_GAPS = [
  // The library defines it as it loads.
  '@react-navigation/native: REACT_NAVIGATION_DEVTOOLS',
  // Its fetch adapter. On a phone, axios uses XMLHttpRequest.
  'axios: ReadableStream',
  'axios: getRandomValues',
  // Without it, i18next tells "one" from "other": right for English and Spanish.
  'i18next: Intl.PluralRules',
  // Inside a try, in `dir`.
  'i18next: Intl.Locale',
  // Formats that no text of ours uses, as a test below shows.
  'i18next: Intl.ListFormat',
  'i18next: Intl.RelativeTimeFormat',
  // Behind checks for a browser and for `crypto`.
  'react-hook-form: HTMLFormElement',
  'react-hook-form: randomUUID',
  // An experimental component, which no list here uses.
  'react-native: VirtualViewMode',
  'react-native: VirtualViewRenderState',
];

test('the list of what Hermes has is for the release in use', () => {
  const {version} = requireFromApp('hermes-compiler/package.json');
  expect(version.split('.')[0]).toBe(HERMES_VERSION);
});

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  let folder, bundleFile, code, modules;

  beforeAll(async () => {
    folder = newFolder();
    bundleFile = path.join(folder, 'index.js');
    // As in Gradle and Xcode, which leave minifying to Hermes.
    await runReactNative(
      'cli.js',
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false', '--max-workers', '2'],
      ...['--bundle-output', bundleFile, '--assets-dest', folder],
      ...['--sourcemap-output', `${bundleFile}.map`],
    );
    code = readFileSync(bundleFile, 'utf8');
    const map = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
    modules = modulesOf(code, map);
  }, SLOW);

  afterAll(() => rmSync(folder, {recursive: true}));

  test('compiles to Hermes bytecode', {timeout: SLOW}, async () => {
    const output = `${bundleFile}.hbc`;
    await run(COMPILER, '-O', '-w', '-emit-binary', '-out', output, bundleFile);
    expect(readFileSync(output).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the app, and nothing of the browser or the server', () => {
    const files = modules.map(({file}) => path.relative(ROOT, file));
    expect(files).toContain('app/src/App.tsx');
    const foreign = /\.web\.tsx?$|react-native-web|react-dom|^server\//;
    expect(files.filter((file) => foreign.test(file))).toEqual([]);
  });

  test(
    'uses nothing that Hermes and React Native lack',
    {timeout: SLOW},
    () => {
      const gaps = findGaps(modules);
      expect(gaps.filter((gap) => !HARMLESS_GAPS.includes(gap))).toEqual([]);
    },
  );

  test(
    "loads with only a phone's globals, and registers the app",
    {timeout: SLOW},
    () => {
      expect(loadBundle(code, modules)).toContain('Hrms');
    },
  );

  test("has no text that needs Intl's lists, relative times or further plurals", () => {
    const texts = modules
      .filter(({file}) => file.startsWith(inApp('src/locales')))
      .map((module) => module.code);
    expect(texts).not.toEqual([]);
    const needsIntl =
      /\{\{[^}]*,\s*(list|relativetime)|\w_(two|few|ordinal_\w+)\b['"]?:/gi;
    expect(texts.join('\n').match(needsIntl)).toBeNull();
  });
});
