import {addHours} from 'date-fns/addHours';
import {getUnixTime} from 'date-fns/getUnixTime';
import {generateKeyPair, type JWTPayload, SignJWT} from 'jose';
import type {IdentityProvider} from '../../server/src/auth/identityProviders';
import type {Clock} from '../../server/src/clock';

const ISSUER = 'https://identity.tallygoose.invalid';
const AUDIENCE = 'tallygoose-dev';

interface FakeIdentityProvider extends IdentityProvider {
  /** `claims` override the valid issuer, audience and expiry. */
  signIdentityToken(claims: JWTPayload): Promise<string>;
}

/** Signs with a key that exists only in this process, so no other server accepts its tokens. */
export async function createFakeIdentityProvider(
  clock: Clock,
): Promise<FakeIdentityProvider> {
  const {publicKey, privateKey} = await generateKeyPair('RS256');
  return {
    issuer: ISSUER,
    audience: AUDIENCE,
    getKey: () => publicKey,
    signIdentityToken(claims) {
      const exp = getUnixTime(addHours(clock.getTime(), 1));
      return new SignJWT({iss: ISSUER, aud: AUDIENCE, exp, ...claims})
        .setProtectedHeader({alg: 'RS256'})
        .sign(privateKey);
    },
  };
}
