import {Injectable} from '@nestjs/common';
import type {Account} from '@tallygoose/core/protocol';
import type {Transaction} from '../database/database';

@Injectable()
export class AccountsRepository {
  /** Keeps the stored refresh token when `appleRefreshToken` is null. */
  async upsertAccount(
    transaction: Transaction,
    {id, provider}: Pick<Account, 'id' | 'provider'>,
    appleRefreshToken: string | null,
  ): Promise<void> {
    await transaction.queryRows(
      `INSERT INTO accounts (id, provider, apple_refresh_token) VALUES ($1, $2, $3)
       ON CONFLICT (id) DO UPDATE SET apple_refresh_token = coalesce($3, accounts.apple_refresh_token)`,
      [id, provider, appleRefreshToken],
    );
  }

  async updateDisplayName(
    transaction: Transaction,
    {id, displayName}: Account,
  ): Promise<void> {
    await transaction.queryRows(
      'UPDATE accounts SET display_name = $2 WHERE id = $1',
      [id, displayName],
    );
  }

  /** Returns the account's Apple refresh token, if any. */
  async deleteAccount(
    transaction: Transaction,
    accountId: string,
  ): Promise<string | null> {
    const [row] = await transaction.queryRows<{token: string | null}>(
      'DELETE FROM accounts WHERE id = $1 RETURNING apple_refresh_token AS token',
      [accountId],
    );
    return row?.token ?? null;
  }
}
