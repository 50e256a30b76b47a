import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {deletePickerCopies} from './pickerCopies';
import {createNativeServices} from '.';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: require('../../../app.config').default,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// These load their native modules on import.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-receive-sharing-intent', () => ({
  getReceivedFiles() {},
}));
jest.mock('react-native-share', () => ({}));
jest.mock('../onnxTextRecognizer', () => ({
  createOnnxTextRecognizer: () => ({}),
}));
jest.mock('./pickerCopies', () => ({
  deletePickerCopies: jest.fn(async () => {}),
}));

/** Returns the names that the Swift or Kotlin sources under modules/ register. */
function listModuleNames(extension) {
  const directory = join(__dirname, '../../../modules');
  return readdirSync(directory, {recursive: true})
    .filter(path => path.endsWith(extension))
    .flatMap(
      path =>
        readFileSync(join(directory, path), 'utf8').match(
          /\bName\("(\w+)"\)/,
        )?.[1] ?? [],
    );
}

it.each([
  ['ios', '.swift'],
  ['android', '.kt'],
])(
  'requires exactly the native modules that exist on %s',
  (platform, extension) => {
    jest.replaceProperty(Platform, 'OS', platform);
    requireNativeModule.mockClear();
    createNativeServices();

    expect(requireNativeModule.mock.calls.flat().sort()).toEqual(
      listModuleNames(extension).sort(),
    );
  },
);

it("deletes the pickers' copies from earlier runs", () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  deletePickerCopies.mockClear();

  createNativeServices();

  expect(deletePickerCopies).toHaveBeenCalledTimes(1);
});

it('follows a change of the time zone without a restart', () => {
  const timeZoneModule = {
    getTimeZone: () => 'Asia/Riyadh',
    getUtcOffsetMinutes: () => 180,
  };
  jest.replaceProperty(Platform, 'OS', 'ios');
  requireNativeModule.mockReturnValue(timeZoneModule);
  const {clock} = createNativeServices();
  expect(clock.getUtcOffsetMinutes()).toBe(180);

  Object.assign(timeZoneModule, {
    getTimeZone: () => 'Asia/Shanghai',
    getUtcOffsetMinutes: () => 480,
  });
  expect([clock.getTimeZone(), clock.getUtcOffsetMinutes()]).toEqual([
    'Asia/Shanghai',
    480,
  ]);
});
