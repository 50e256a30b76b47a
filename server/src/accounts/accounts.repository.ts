import {Injectable} from '@nestjs/common';
import type {Account} from '@tallygoose/core/protocol';
import type {Transaction} from '../database/database';

@Injectable()
export class AccountsRepository {
  /** Does nothing if the account exists. */
  async insertAccount(
    transaction: Transaction,
    {id, provider}: Pick<Account, 'id' | 'provider'>,
  ): Promise<void> {
    await transaction.queryRows(
      'INSERT INTO accounts (id, provider) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [id, provider],
    );
  }

  async updateAppleRefreshToken(
    transaction: Transaction,
    accountId: string,
    token: string,
  ): Promise<void> {
    await transaction.queryRows(
      'UPDATE accounts SET apple_refresh_token = $2 WHERE id = $1',
      [accountId, token],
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
