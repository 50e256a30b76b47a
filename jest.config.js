const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  '@date-fns',
  'react-redux',
  'immer',
  'uuid',
  'victory-native',
  'd3-',
  'internmap',
  'standard-navigation',
  'qr/',
  'image-dimensions',
  'sql-template-tag',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
];

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      roots: ['<rootDir>/packages/core'],
      transformIgnorePatterns,
    },
    {
      displayName: 'scripts',
      roots: ['<rootDir>/scripts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
      testMatch: ['**/*.test.ts?(x)'],
      // The server's Vitest runs these.
      testPathIgnorePatterns: ['/test/integration/'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      testEnvironment: '<rootDir>/test/jestEnvironment.js',
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns,
    },
  ],
};
