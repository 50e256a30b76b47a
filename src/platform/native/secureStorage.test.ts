import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createTestPlatform} from '../../../test/support/testPlatform';
import {createSecureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      items.set(service, {username, password}),
    ),
    resetGenericPassword: async ({service}) => items.delete(service),
  };
});

const installApp = () =>
  createSecureStorage(createTestPlatform().keyValueStorage);

it('keeps concurrently written secrets on this device, across a restart, until they are deleted', async () => {
  const {keyValueStorage} = createTestPlatform();
  const storage = createSecureStorage(keyValueStorage);
  await Promise.all([storage.setSecret('a', '1'), storage.setSecret('b', '2')]);
  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );

  const restartedStorage = createSecureStorage(keyValueStorage);
  await restartedStorage.deleteSecret('b');
  expect(await restartedStorage.getSecret('a')).toBe('1');
  expect(await restartedStorage.getSecret('b')).toBeNull();
});

it('ignores a secret of an earlier installation', async () => {
  await installApp().setSecret('session', 'token');

  expect(await installApp().getSecret('session')).toBeNull();
});

it('treats a secret that cannot be decrypted as missing', async () => {
  const storage = installApp();
  await storage.setSecret('session', 'token');
  getGenericPassword.mockRejectedValueOnce({code: 'E_STORAGE_ACCESS_ERROR'});

  expect(await storage.getSecret('session')).toBeNull();
});
