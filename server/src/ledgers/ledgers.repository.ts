import {Injectable} from '@nestjs/common';
import type {Role} from '@tallygoose/core';
import type {LedgerAccess, LedgerPosition} from '@tallygoose/core/protocol';
import type {Queryable, Transaction} from '../database/database';
import {CHANGE_CHANNEL} from './changeChannel';
import {type Cursor, parseCursor} from './cursor';

interface Membership {
  role: Role;
  isActive: boolean;
  isConfirmed: boolean;
  removalVersion: number | null;
}

/** A ledger as one user's request sees it, read in one snapshot. */
export interface LedgerState extends LedgerAccess {
  ledgerId: string;
  head: Cursor;
  participant: Membership | null;
  isCursorKnown: boolean;
}

interface AccountUsage {
  /** Across all ledgers of the user. It omits concurrent pushes. */
  pushedByteCount: number;
}

@Injectable()
export class LedgersRepository {
  /** Returns the state of each known ledger of `positions`, by ledger id. */
  async findStates(
    queryable: Queryable,
    userId: string,
    positions: readonly LedgerPosition[],
  ): Promise<Map<string, LedgerState>> {
    const cursors = positions.map(({cursor}) => parseCursor(cursor));
    const states = await queryable.queryRows<LedgerState>(
      `SELECT id AS "ledgerId", owner_id AS "ownerId", is_deleted AS "isDeleted",
         jsonb_build_object('version', version, 'nonce', nonce) AS head,
         (SELECT jsonb_build_object('role', role, 'isActive', is_active, 'isConfirmed', is_confirmed,
                                   'removalVersion', removal_version)
          FROM memberships WHERE ledger_id = id AND user_id = $1) AS participant,
         (SELECT version >= cursor_version
          FROM commits WHERE ledger_id = id AND nonce = cursor_nonce) IS TRUE AS "isCursorKnown"
       FROM unnest($2::uuid[], $3::bigint[], $4::uuid[]) AS requested (id, cursor_version, cursor_nonce)
       JOIN ledgers USING (id)`,
      [
        userId,
        positions.map(({ledgerId}) => ledgerId),
        cursors.map(({version}) => version),
        cursors.map(({nonce}) => nonce),
      ],
    );
    return new Map(states.map(state => [state.ledgerId, state]));
  }

  async findState(
    queryable: Queryable,
    userId: string,
    ledgerId: string,
    cursor: string | null = null,
  ): Promise<LedgerState | undefined> {
    const states = await this.findStates(queryable, userId, [
      {ledgerId, cursor},
    ]);
    return states.get(ledgerId);
  }

  /** Reads the state in a second statement, because the locking statement's snapshot predates its wait for the lock. */
  async lockLedger(
    transaction: Transaction,
    userId: string,
    ledgerId: string,
    cursor: string | null = null,
  ): Promise<(LedgerState & AccountUsage) | undefined> {
    const [usage] = await transaction.queryRows<AccountUsage>(
      `SELECT (SELECT coalesce(sum(pushed_bytes), 0)::bigint FROM memberships WHERE user_id = $2) AS "pushedByteCount"
       FROM ledgers WHERE id = $1 FOR NO KEY UPDATE`,
      [ledgerId, userId],
    );
    const state =
      usage && (await this.findState(transaction, userId, ledgerId, cursor));
    return state && {...state, ...usage};
  }

  /** Locks every ledger that has a participant record of the user, in id order to prevent deadlocks. */
  lockLedgersOfUser(transaction: Transaction, userId: string) {
    return transaction.queryRows<{
      ledgerId: string;
      role: Role;
      isListed: boolean;
    }>(
      `SELECT id AS "ledgerId", role, is_active AND is_confirmed AS "isListed"
       FROM ledgers JOIN memberships ON ledger_id = id
       WHERE user_id = $1 AND NOT is_deleted
       ORDER BY id FOR NO KEY UPDATE OF ledgers`,
      [userId],
    );
  }

  /** Returns false if the ledger exists. */
  async insertLedger(
    transaction: Transaction,
    ledgerId: string,
    ownerId: string,
  ): Promise<boolean> {
    const rows = await transaction.queryRows(
      'INSERT INTO ledgers (id, owner_id) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING 1',
      [ledgerId, ownerId],
    );
    return rows.length > 0;
  }

  /** Keeps only the ids of the ledger and its participants, so that their requests can return `deleted`. */
  async eraseLedger(transaction: Transaction, ledgerId: string): Promise<void> {
    await transaction.queryRows(
      `WITH deleted_records AS (DELETE FROM records WHERE ledger_id = $1 AND version > 0),
         deleted_commits AS (DELETE FROM commits WHERE ledger_id = $1),
         deleted_invites AS (DELETE FROM invites WHERE ledger_id = $1),
         ended_memberships AS (UPDATE memberships SET is_active = false, pushed_bytes = 0 WHERE ledger_id = $1)
       UPDATE ledgers SET is_deleted = true WHERE id = $1 RETURNING pg_notify($2, id::text)`,
      [ledgerId, CHANGE_CHANNEL],
    );
  }
}
