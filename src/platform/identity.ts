export interface IdentityCredential {
  /** The provider's signed JWT, whose `nonce` claim is the requested nonce, unchanged. */
  identityToken: string;
  displayName: string | null;
  /** Apple only: a single-use code, valid for five minutes, with which the server revokes the authorization. */
  authorizationCode: string | null;
}

/** `unavailable`: the device has no account or no services of the provider. */
export type IdentityResult =
  | {status: 'authorized'; credential: IdentityCredential}
  | {status: 'cancelled' | 'unavailable' | 'failed'};

/** The platform's cloud account. */
export interface IdentityProvider {
  provider: 'apple' | 'google';
  /** Shows the system's sign-in prompt. Never rejects. */
  requestCredential(nonce: string): Promise<IdentityResult>;
  /** Resolves with null if a new token needs the user, which on iOS it always does. Never rejects. */
  getCredentialSilently(nonce: string): Promise<IdentityCredential | null>;
  /** Prevents silent sign-in until the next `requestCredential`. */
  signOut(): Promise<void>;
}
