import {Injectable} from '@nestjs/common';
import type {Participant} from '@tallygoose/core';
import type {Queryable, Transaction} from '../database/database';
import {CHANGE_CHANNEL} from './changeChannel';

@Injectable()
export class MembershipsRepository {
  /** Returns the ledgers that are listed for the account and count toward its limit. */
  async listLedgerIds(queryable: Queryable, userId: string): Promise<string[]> {
    const rows = await queryable.queryRows<{ledgerId: string}>(
      `SELECT ledger_id AS "ledgerId" FROM memberships
       WHERE user_id = $1 AND is_active AND is_confirmed ORDER BY ledger_id`,
      [userId],
    );
    return rows.map(({ledgerId}) => ledgerId);
  }

  /** Call after the participant records are stored, so that `removal_version` exceeds that of every earlier invite. */
  async upsertMemberships(
    transaction: Transaction,
    ledgerId: string,
    participants: readonly Participant[],
  ): Promise<void> {
    await transaction.queryRows(
      `INSERT INTO memberships AS stored (ledger_id, user_id, role, is_active, removal_version)
       SELECT $1, participant.id, role, "isActive", CASE WHEN NOT "isActive" THEN version END
       FROM jsonb_to_recordset($2) AS participant (id uuid, role text, "isActive" boolean)
       JOIN ledgers ON ledgers.id = $1
       ON CONFLICT (ledger_id, user_id) DO UPDATE SET
         role = excluded.role,
         is_active = excluded.is_active,
         is_confirmed = stored.is_confirmed AND excluded.is_active,
         removal_version = CASE WHEN NOT excluded.is_active
                           THEN coalesce(stored.removal_version, excluded.removal_version) END`,
      [ledgerId, JSON.stringify(participants)],
    );
  }

  /** Lists the ledger for the account, and notifies the long polls of its other devices. */
  async confirmMembership(
    queryable: Queryable,
    ledgerId: string,
    userId: string,
  ): Promise<void> {
    await queryable.queryRows(
      `UPDATE memberships SET is_confirmed = true
       WHERE ledger_id = $1 AND user_id = $2 AND is_active AND NOT is_confirmed
       RETURNING pg_notify($3, user_id::text)`,
      [ledgerId, userId, CHANGE_CHANNEL],
    );
  }
}
