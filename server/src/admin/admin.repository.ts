import {Injectable} from '@nestjs/common';
import {SESSION_IDLE_TIMEOUT_MS} from '../auth/auth.service';
import {Database} from '../database/database';

@Injectable()
export class AdminRepository {
  constructor(private readonly database: Database) {}

  async hasAccount(accountId: string): Promise<boolean> {
    const rows = await this.database.queryRows(
      'SELECT 1 FROM accounts WHERE id = $1',
      [accountId],
    );
    return rows.length > 0;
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
