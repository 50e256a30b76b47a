import {Linter} from 'eslint';
import type {Bundle, BundledModule} from './bundles';
import {
  GUARDED_APIS,
  HOST_GLOBALS,
  MISSING_APIS,
  POLYFILLS,
} from './hermesRuntime';

const linter = new Linter();

/** Packages probe for the globals of browsers and Node, and have `keys` methods of their own, so they are exempt. */
const APP_CODE_RULES: Linter.RulesRecord = {
  'no-undef': 'error',
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > ' +
        'CallExpression.object:matches([callee.property.name="matchAll"], ' +
        '[callee.property.name=/^(entries|keys|values)$/][arguments.length=0])',
      message: 'Hermes has no iterator helpers.',
    },
  ],
};

/** Returns undefined for the app's own code. */
const getPackageName = (path: string) =>
  path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];

function createRestrictionRules(apis: string[]): Linter.RulesRecord {
  const properties = apis
    .filter(api => api.includes('.'))
    .map(api => {
      const [object, property] = api.split('.');
      return object === '*' ? {property} : {object, property};
    });
  return {
    'no-restricted-globals': [
      'error',
      ...apis.filter(api => !api.includes('.')),
    ],
    'no-restricted-properties': ['error', ...properties],
  };
}

function lintModule(
  {path, code}: BundledModule,
  missingApis: string[],
): string[] {
  const packageName = getPackageName(path);
  const restrictedApis = missingApis.filter(
    api =>
      code.includes(api.split('.').at(-1)!) &&
      !GUARDED_APIS[packageName ?? '']?.includes(api),
  );
  if (packageName && restrictedApis.length === 0) {
    return [];
  }
  const messages = linter.verify(
    code,
    {
      env: {es2021: true},
      parserOptions: {ecmaVersion: 'latest'},
      // `__d` and `__r` are Metro's module system.
      globals: Object.fromEntries(
        [...HOST_GLOBALS, '__d', '__r'].map(name => [name, 'readonly']),
      ),
      rules: {
        ...createRestrictionRules(restrictedApis),
        ...(!packageName && APP_CODE_RULES),
      },
    },
    {allowInlineConfig: false},
  );
  return messages.map(({message}) => `${path}: ${message}`);
}

/** Reports each use of an API that the phone's runtime lacks, unless its polyfill is in the bundle. */
export function findMissingApis({paths, modules}: Bundle): string[] {
  const packageNames = new Set(
    paths.flatMap(path => getPackageName(path) ?? []),
  );
  const missingApis = MISSING_APIS.filter(
    api => !packageNames.has(POLYFILLS[api] ?? ''),
  );
  return [
    ...new Set(modules.flatMap(module => lintModule(module, missingApis))),
  ];
}
