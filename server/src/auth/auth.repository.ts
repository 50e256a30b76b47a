import {Injectable} from '@nestjs/common';
import type {Instant} from '@tallygoose/core';
import type {Account} from '@tallygoose/core/protocol';
import {Database} from '../database/database';
import {hashToken} from '../tokens';

/** Nonces and sessions, both stored as hashes. An insert also deletes the expired nonces, or the account's expired sessions. */
@Injectable()
export class AuthRepository {
  constructor(private readonly database: Database) {}

  async insertNonce(nonce: string, expiresAt: Date, now: Date): Promise<void> {
    await this.database.queryRows(
      `WITH expired AS (
         DELETE FROM nonces WHERE nonce_hash IN (
           SELECT nonce_hash FROM nonces WHERE expires_at <= $3 FOR UPDATE SKIP LOCKED)
       )
       INSERT INTO nonces (nonce_hash, expires_at) VALUES ($1, $2)`,
      [hashToken(nonce), expiresAt, now],
    );
  }

  /** Returns whether the nonce was valid. */
  async consumeNonce(nonce: string, now: Date): Promise<boolean> {
    const rows = await this.database.queryRows(
      'DELETE FROM nonces WHERE nonce_hash = $1 AND expires_at > $2 RETURNING 1',
      [hashToken(nonce), now],
    );
    return rows.length > 0;
  }

  /** Stores nothing if the account has been deleted. */
  async insertSession(
    sessionToken: string,
    accountId: string,
    expiresAt: Date,
    now: Date,
  ): Promise<void> {
    await this.database.queryRows(
      `WITH expired AS (DELETE FROM sessions WHERE account_id = $2 AND expires_at <= $4)
       INSERT INTO sessions (token_hash, account_id, expires_at)
       SELECT $1, id, $3 FROM accounts WHERE id = $2 FOR KEY SHARE`,
      [hashToken(sessionToken), accountId, expiresAt, now],
    );
  }

  async findSession(sessionToken: string, now: Date) {
    const [session] = await this.database.queryRows<{
      account: Account;
      expiresAt: Instant;
    }>(
      `SELECT expires_at AS "expiresAt",
         (SELECT jsonb_build_object('id', id, 'provider', provider, 'displayName', display_name)
          FROM accounts WHERE id = account_id) AS account
       FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
      [hashToken(sessionToken), now],
    );
    return session;
  }

  async extendSession(sessionToken: string, expiresAt: Date): Promise<void> {
    await this.database.queryRows(
      'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1',
      [hashToken(sessionToken), expiresAt],
    );
  }

  async deleteSession(sessionToken: string): Promise<void> {
    await this.database.queryRows(
      'DELETE FROM sessions WHERE token_hash = $1',
      [hashToken(sessionToken)],
    );
  }
}
