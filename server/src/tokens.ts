import {createHash, randomBytes} from 'node:crypto';

/** Returns `byteCount` random bytes in hexadecimal. */
export function generateToken(byteCount: number): string {
  return randomBytes(byteCount).toString('hex');
}

/** Tokens are random, so an unsalted hash suffices to prevent their recovery from a database dump. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
