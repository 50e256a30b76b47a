import {Injectable} from '@nestjs/common';
import type {RecordKey} from '@tallygoose/core';
import type {Invite, InviteState} from '@tallygoose/core/protocol';
import type {Queryable, Transaction} from '../database/database';
import {hashToken} from '../tokens';

export interface StoredInvite extends Invite, InviteState {
  ledgerId: string;
}

const INVITE_COLUMNS =
  'id, role, created_at AS "createdAt", expires_at AS "expiresAt"';

@Injectable()
export class InvitesRepository {
  async insertInvite(
    transaction: Transaction,
    token: string,
    invite: Omit<StoredInvite, 'isUsed'>,
  ): Promise<void> {
    const {id, ledgerId, role, ledgerVersion, createdAt, expiresAt} = invite;
    await transaction.queryRows(
      `INSERT INTO invites (token_hash, id, ledger_id, role, ledger_version, created_at, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        hashToken(token),
        id,
        ledgerId,
        role,
        ledgerVersion,
        createdAt,
        expiresAt,
      ],
    );
  }

  async findInvite(
    queryable: Queryable,
    token: string,
  ): Promise<StoredInvite | undefined> {
    const [invite] = await queryable.queryRows<StoredInvite>(
      `SELECT ${INVITE_COLUMNS}, ledger_id AS "ledgerId", ledger_version AS "ledgerVersion", is_used AS "isUsed"
       FROM invites WHERE token_hash = $1`,
      [hashToken(token)],
    );
    return invite;
  }

  /** Oldest first. */
  listPendingInvites(
    queryable: Queryable,
    ledgerId: string,
    now: number,
  ): Promise<Invite[]> {
    return queryable.queryRows(
      `SELECT ${INVITE_COLUMNS} FROM invites
       WHERE ledger_id = $1 AND NOT is_used AND expires_at > $2 ORDER BY created_at, id`,
      [ledgerId, new Date(now)],
    );
  }

  async markInviteUsed(transaction: Transaction, id: string): Promise<void> {
    await transaction.queryRows(
      'UPDATE invites SET is_used = true WHERE id = $1',
      [id],
    );
  }

  async deleteUnusedInvite(
    transaction: Transaction,
    {ledgerId, id}: RecordKey,
  ): Promise<void> {
    await transaction.queryRows(
      'DELETE FROM invites WHERE ledger_id = $1 AND id = $2 AND NOT is_used',
      [ledgerId, id],
    );
  }
}
