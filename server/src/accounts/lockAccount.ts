import {type Account, ApiError} from '@tallygoose/core/protocol';
import type {Transaction} from '../database/database';

/**
 * Serializes the operations that span an account's ledgers: its limits, its name and its deletion. To prevent
 * deadlocks, a transaction locks at most one account, and does so before any ledger.
 */
export async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<Account | undefined> {
  const [account] = await transaction.queryRows<Account>(
    'SELECT id, provider, display_name AS "displayName" FROM accounts WHERE id = $1 FOR NO KEY UPDATE',
    [accountId],
  );
  return account;
}

/** Like `lockAccount`, for the caller's account, which another request may have renamed or deleted since the session check. */
export async function lockCallerAccount(
  transaction: Transaction,
  accountId: string,
): Promise<Account> {
  const account = await lockAccount(transaction, accountId);
  if (!account) {
    throw new ApiError('unauthorized', 'account was deleted');
  }
  return account;
}
