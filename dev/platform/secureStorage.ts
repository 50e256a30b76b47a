import type {SecureStorage} from '../../src/platform/secureStorage';

/** A browser has no keychain. Only the tokens of test logins are stored here. */
export function createSecureStorage(storage: Storage): SecureStorage {
  return {
    getSecret: async key => storage.getItem(`secret:${key}`),
    setSecret: async (key, value) => storage.setItem(`secret:${key}`, value),
    deleteSecret: async key => storage.removeItem(`secret:${key}`),
  };
}
