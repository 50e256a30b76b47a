/** The layers under src/ that each layer may import. All may import core, i18n, platform, styles and utils. */
const ALLOWED_IMPORTS = {
  navigation: ['containers', 'components', 'hooks', 'contexts'],
  containers: ['screens', 'components', 'hooks', 'contexts', 'store'],
  screens: ['components', 'contexts'],
  components: ['contexts'],
  hooks: ['store', 'contexts'],
  contexts: [],
  store: ['services', 'database'],
  services: ['database'],
  database: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);
const SHARED_DIRECTORIES = ['i18n', 'platform', 'styles', 'types', 'utils'];

const layerZones = [...LAYERS, ...SHARED_DIRECTORIES].map(directory => ({
  target: `src/${directory}`,
  from: LAYERS.filter(
    layer =>
      layer !== directory && !ALLOWED_IMPORTS[directory]?.includes(layer),
  ).map(layer => `src/${layer}`),
  message: 'See the layer table in docs/architecture.md.',
}));

const boundaryZones = [
  {
    target: [...LAYERS.map(layer => `src/${layer}`), 'App.tsx', 'dev'],
    from: 'src/platform/native',
    message: 'Only index.js imports the phone implementations.',
  },
  {
    target: ['src', 'App.tsx', 'index.js', 'modules', 'server/src', 'packages'],
    from: ['dev', 'test', 'bench'],
    message: 'Shipped code does not import development code.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'i18next'],
  env: {es2022: true},
  ignorePatterns: ['dist', '.dev', 'dev/public', '/ios', '/android'],
  reportUnusedDisableDirectives: true,
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: [...layerZones, ...boundaryZones]},
    ],
    'import/order': [
      'error',
      {
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'never',
      },
    ],
    'import/no-duplicates': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['*.js', '*.mjs'],
      env: {node: true},
      parserOptions: {sourceType: 'module', ecmaVersion: 'latest'},
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: ['src/styles/**', '*.test.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Take colors from the theme.',
          },
          {
            selector: 'Identifier[name="__DEV__"]',
            message: 'Inject stand-ins from the entry in dev/.',
          },
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'aria-label',
                'label',
                'title',
                'subtitle',
                'message',
                'placeholder',
              ],
            },
          },
        ],
      },
    },
    {
      files: ['*.test.*'],
      rules: {'import/no-restricted-paths': 'off'},
    },
  ],
};
