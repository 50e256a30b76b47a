import {
  BRAND_COLOR,
  DARK_ACCENT_COLOR,
  DARK_BRAND_COLOR,
} from '../../plugins/brand';
import {darkTheme, lightTheme} from '../../src/styles/theme';
import {findDevelopmentFiles} from './bundles';
import {findMissingApis} from './hermesApis';

const checkModule = (path, code, otherPaths = []) =>
  findMissingApis({paths: [path, ...otherPaths], modules: [{path, code}]});

it("finds the project's development files, and not those of packages", () => {
  const developmentPaths = [
    'dev/samples/a.png',
    'test/support/a.ts',
    'packages/core/src/testing/index.ts',
    'packages/core/src/recognition/testing.ts',
    'src/a.test.ts',
  ];
  const paths = [
    ...developmentPaths,
    'src/device.ts',
    'node_modules/a/dev/index.js',
  ];

  expect(findDevelopmentFiles({paths})).toEqual(developmentPaths);
});

it.each([
  '[].toSorted()',
  'Object.groupBy([], String)',
  'new Intl.Segmenter()',
  'new FinalizationRegistry(String)',
  'crypto.randomUUID()',
])('reports %s in the app and in a package', code => {
  expect(checkModule('src/a.ts', code)).toHaveLength(1);
  expect(checkModule('node_modules/a/index.js', code)).toHaveLength(1);
});

it.each([
  'Buffer.from("")',
  'document.title',
  'localStorage.clear()',
  'new Map().values().map(String)',
  '"a".matchAll(/a/g).toArray()',
])('reports %s in the app', code => {
  expect(checkModule('src/a.ts', code)).toHaveLength(1);
});

it('ignores the name of a missing API in a string, a comment or a local variable', () => {
  expect(
    checkModule(
      'src/a.ts',
      'var Iterator = "toSorted"; Iterator.length; // Object.groupBy',
    ),
  ).toEqual([]);
});

it('accepts a missing API only while its polyfill is in the bundle', () => {
  const code = 'new Intl.PluralRules()';

  expect(checkModule('src/a.ts', code)).toHaveLength(1);
  expect(
    checkModule('src/a.ts', code, [
      'node_modules/intl-pluralrules/polyfill.js',
    ]),
  ).toEqual([]);
});

it("gives the native resources the theme's colors", () => {
  expect([BRAND_COLOR, DARK_BRAND_COLOR, DARK_ACCENT_COLOR]).toEqual([
    lightTheme.colors.header,
    darkTheme.colors.header,
    darkTheme.colors.accent,
  ]);
});
