import {Injectable} from '@nestjs/common';
import type {Account} from '@tallygoose/core/protocol';
import {SESSION_IDLE_TIMEOUT_MS} from '../auth/auth.service';
import {Database} from '../database/database';

@Injectable()
export class AdminRepository {
  constructor(private readonly database: Database) {}

  async findAccount(accountId: string): Promise<Account | undefined> {
    const [account] = await this.database.queryRows<Account>(
      'SELECT id, provider, display_name AS "displayName" FROM accounts WHERE id = $1',
      [accountId],
    );
    return account;
  }

  /** Returns whether a session of the account was created or extended after `time`. */
  async hasSessionAfter(accountId: string, time: number): Promise<boolean> {
    const rows = await this.database.queryRows(
      'SELECT 1 FROM sessions WHERE account_id = $1 AND expires_at > $2 LIMIT 1',
      [accountId, new Date(time + SESSION_IDLE_TIMEOUT_MS)],
    );
    return rows.length > 0;
  }
}
