import {findMissingApis} from './hermesApis';

const checkModule = (path, code, otherPaths = []) =>
  findMissingApis({paths: [path, ...otherPaths], modules: [{path, code}]});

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
