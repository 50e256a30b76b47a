import {findDevelopmentFiles} from './bundles';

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
