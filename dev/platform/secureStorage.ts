import type {SecureStorage} from '../../src/platform/secureStorage';

/** A browser has no keychain. Only the tokens of test logins are stored here. */
export const secureStorage: SecureStorage = {
  getSecret: async key => localStorage.getItem(`secret:${key}`),
  setSecret: async (key, value) => localStorage.setItem(`secret:${key}`, value),
  deleteSecret: async key => localStorage.removeItem(`secret:${key}`),
};
