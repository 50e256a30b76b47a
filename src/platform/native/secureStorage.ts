import {Mutex} from 'async-mutex';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {v4 as generateUuid} from 'uuid';
import type {KeyValueStorage} from '../keyValueStorage';
import type {SecureStorage} from '../secureStorage';

const INSTALLATION_ID_KEY = 'installationId';

/** The iOS keychain outlives the app, so each item's user name records the installation that wrote it. */
export function createSecureStorage(
  keyValueStorage: KeyValueStorage,
): SecureStorage {
  const installationMutex = new Mutex();

  const getInstallationId = () =>
    installationMutex.runExclusive(async () => {
      let installationId = await keyValueStorage.getItem(INSTALLATION_ID_KEY);
      if (installationId === null) {
        installationId = generateUuid();
        await keyValueStorage.setItem(INSTALLATION_ID_KEY, installationId);
      }
      return installationId;
    });

  return {
    async getSecret(key) {
      // Android rejects once the keystore has lost the item's encryption key.
      const item = await getGenericPassword({service: key}).catch(() => null);
      return item && item.username === (await getInstallationId())
        ? item.password
        : null;
    },
    async setSecret(key, value) {
      await setGenericPassword(await getInstallationId(), value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async deleteSecret(key) {
      await resetGenericPassword({service: key});
    },
  };
}
