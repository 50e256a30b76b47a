import {addMinutes} from 'date-fns/addMinutes';
import {SignJWT} from 'jose';
import {z} from 'zod';
import type {Clock} from '../clock';
import type {Config} from '../config';
import {fetchText} from '../http/fetchText';
import {APPLE_ISSUER} from './identityProviders';

const REQUEST_TIMEOUT_MS = 5_000;
const CLIENT_SECRET_LIFETIME_MINUTES = 5;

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
    const now = new Date(clock.getTime());
    const clientSecret = await new SignJWT({
      iss: APPLE_TEAM_ID,
      sub: APPLE_BUNDLE_ID,
      aud: APPLE_ISSUER,
    })
      .setProtectedHeader({alg: 'ES256', kid: APPLE_KEY_ID})
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, CLIENT_SECRET_LIFETIME_MINUTES))
      .sign(APPLE_PRIVATE_KEY);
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
