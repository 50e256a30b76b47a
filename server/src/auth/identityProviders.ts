import type {IdentityProviderName} from '@tallygoose/core/protocol';
import {createRemoteJWKSet, type JWTVerifyGetKey} from 'jose';
import type {Config} from '../config';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface IdentityProvider {
  issuer: string | string[];
  audience: string;
  getKey: JWTVerifyGetKey;
}

export type IdentityProviders = Partial<
  Record<IdentityProviderName, IdentityProvider>
>;

function createRemoteProvider(
  issuer: IdentityProvider['issuer'],
  audience: string | undefined,
  jwksUrl: string,
): IdentityProvider | undefined {
  return audience
    ? {issuer, audience, getKey: createRemoteJWKSet(new URL(jwksUrl))}
    : undefined;
}

export function createIdentityProviders(config: Config): IdentityProviders {
  return {
    apple: createRemoteProvider(
      APPLE_ISSUER,
      config.APPLE_BUNDLE_ID,
      config.APPLE_JWKS_URL,
    ),
    google: createRemoteProvider(
      GOOGLE_ISSUERS,
      config.GOOGLE_WEB_CLIENT_ID,
      config.GOOGLE_JWKS_URL,
    ),
  };
}
