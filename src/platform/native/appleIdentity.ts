import {
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import type {IdentityProvider} from '../identity';
import {getErrorCode} from './nativeModule';

export const appleIdentity: IdentityProvider = {
  provider: 'apple',
  async requestCredential(nonce) {
    try {
      const {fullName, identityToken, authorizationCode} = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.FULL_NAME],
      });
      const displayName = (fullName && formatFullName(fullName)) || null;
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
