import type {KeyObject} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {type JWTHeaderParameters, type JWTPayload, SignJWT} from 'jose';
import type {Clock} from '../clock';

const LIFETIME_MINUTES = 5;

/** Signs the short-lived JWT with which this server identifies itself to Apple or Google. */
export function signAssertion(
  header: JWTHeaderParameters,
  claims: JWTPayload,
  privateKey: KeyObject,
  clock: Clock,
): Promise<string> {
  const now = new Date(clock.getTime());
  return new SignJWT(claims)
    .setProtectedHeader({...header, typ: 'JWT'})
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, LIFETIME_MINUTES))
    .sign(privateKey);
}
