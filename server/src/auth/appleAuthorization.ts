import {z} from 'zod';
import type {Clock} from '../clock';
import type {Config} from '../config';
import {fetchText} from '../http/fetchText';
import {signAssertion} from '../http/signAssertion';
import {APPLE_ISSUER} from './identityProviders';

const REQUEST_TIMEOUT_MS = 5_000;

const tokenResponseSchema = z.object({refresh_token: z.string()});

/** The Sign in with Apple REST API. */
export interface AppleAuthorization {
  /** Resolves with a refresh token. */
  exchangeCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

export function createAppleAuthorization(
  {APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY}: Config,
  clock: Clock,
  baseUrl = APPLE_ISSUER,
): AppleAuthorization | undefined {
  if (!APPLE_BUNDLE_ID || !APPLE_TEAM_ID || !APPLE_PRIVATE_KEY) {
    return undefined;
  }
  const postForm = async (path: string, fields: Record<string, string>) => {
    const clientSecret = await signAssertion(
      {alg: 'ES256', kid: APPLE_KEY_ID},
      {iss: APPLE_TEAM_ID, sub: APPLE_BUNDLE_ID, aud: APPLE_ISSUER},
      APPLE_PRIVATE_KEY,
      clock,
    );
    return fetchText(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: APPLE_BUNDLE_ID,
        client_secret: clientSecret,
        ...fields,
      }),
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
  };
  return {
    async exchangeCode(code) {
      const response = await postForm('/auth/token', {
        code,
        grant_type: 'authorization_code',
      });
      return tokenResponseSchema.parse(JSON.parse(response)).refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', {token, token_type_hint: 'refresh_token'});
    },
  };
}
