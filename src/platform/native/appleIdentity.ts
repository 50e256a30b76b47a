import {
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import type {IdentityProvider} from '../identity';
import type {KeyValueStorage} from '../keyValueStorage';
import {getErrorCode} from './nativeModule';

export function createAppleIdentity(
  keyValueStorage: KeyValueStorage,
): IdentityProvider {
  /** Apple sends the name with the first authorization only, and that sign-in can still fail at our server. */
  async function resolveDisplayName(
    appleUserId: string,
    receivedName: string | null,
  ) {
    const storageKey = `appleDisplayName:${appleUserId}`;
    if (receivedName) {
      await keyValueStorage.setItem(storageKey, receivedName);
    }
    return keyValueStorage.getItem(storageKey);
  }

  return {
    provider: 'apple',
    async requestCredential(nonce) {
      try {
        const {user, fullName, identityToken, authorizationCode} =
          await signInAsync({
            nonce,
            requestedScopes: [AppleAuthenticationScope.FULL_NAME],
          });
        const displayName = await resolveDisplayName(
          user,
          fullName && formatFullName(fullName),
        );
        return identityToken
          ? {
              status: 'authorized',
              credential: {identityToken, displayName, authorizationCode},
            }
          : {status: 'failed'};
      } catch (error) {
        return {
          status:
            getErrorCode(error) === 'ERR_REQUEST_CANCELED'
              ? 'cancelled'
              : 'failed',
        };
      }
    },
    // Apple issues no token without a prompt, so there is no silent sign-in to perform or to prevent.
    getCredentialSilently: async () => null,
    signOut: async () => {},
  };
}
