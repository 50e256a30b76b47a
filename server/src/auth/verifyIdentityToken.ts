import {ApiError} from '@tallygoose/core/protocol';
import {errors, jwtVerify, type JWTVerifyGetKey} from 'jose';
import {z} from 'zod';
import type {IdentityProvider} from './identityProviders';

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  name: z.string().optional(),
});

/** Distinguishes a key server outage from an unknown key, so that an outage causes no 401 and no sign-out. */
function wrapKeyResolver(getKey: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (cause) {
      throw cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys
        ? cause
        : new ApiError('service_unavailable', 'identity keys are unavailable', {
            cause,
          });
    }
  };
}

/** Checks algorithm, signature, issuer, audience and expiry. The caller checks the returned `nonce`. */
export async function verifyIdentityToken(
  identityToken: string,
  {issuer, audience, getKey}: IdentityProvider,
  now: number,
): Promise<z.infer<typeof claimsSchema>> {
  try {
    const {payload} = await jwtVerify(identityToken, wrapKeyResolver(getKey), {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['exp', 'sub', 'nonce'],
      currentDate: new Date(now),
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    const reason =
      error instanceof errors.JOSEError ? error.message : 'malformed claims';
    throw new ApiError('invalid_identity_token', `identityToken: ${reason}`);
  }
}
