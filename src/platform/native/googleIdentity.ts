import type {
  IdentityCredential,
  IdentityProvider,
  IdentityResult,
} from '../identity';
import {getErrorCode} from './nativeModule';

/** Rejects with the code `ERR_CANCELLED`, `ERR_UNAVAILABLE` or `ERR_FAILED`. */
type CredentialRequest = (
  webClientId: string,
  nonce: string,
) => Promise<Omit<IdentityCredential, 'authorizationCode'>>;

/** Implemented in modules/google-identity, on Credential Manager. */
interface GoogleIdentityModule {
  requestCredential: CredentialRequest;
  /** Selects the account automatically if exactly one has signed in before; with several, the system asks. */
  getAuthorizedCredential: CredentialRequest;
  clearCredentialState(): Promise<void>;
}

export function createGoogleIdentity(
  identityModule: GoogleIdentityModule,
  webClientId: string | undefined,
): IdentityProvider {
  async function sendRequest(
    methodName: 'requestCredential' | 'getAuthorizedCredential',
    nonce: string,
  ): Promise<IdentityResult> {
    if (!webClientId) {
      return {status: 'unavailable'};
    }
    try {
      const credential = await identityModule[methodName](webClientId, nonce);
      return {
        status: 'authorized',
        credential: {...credential, authorizationCode: null},
      };
    } catch (error) {
      switch (getErrorCode(error)) {
        case 'ERR_CANCELLED':
          return {status: 'cancelled'};
        case 'ERR_UNAVAILABLE':
          return {status: 'unavailable'};
        default:
          return {status: 'failed'};
      }
    }
  }

  return {
    provider: 'google',
    requestCredential: nonce => sendRequest('requestCredential', nonce),
    async getCredentialSilently(nonce) {
      const result = await sendRequest('getAuthorizedCredential', nonce);
      return result.status === 'authorized' ? result.credential : null;
    },
    // The call rejects on a device without Google services, which must not prevent signing out.
    signOut: () => identityModule.clearCredentialState().catch(() => {}),
  };
}
