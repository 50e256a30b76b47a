import {Injectable} from '@nestjs/common';
import type {LocalDate} from '@tallygoose/core';
import {Database} from '../database/database';
import type {PurchaseStatus} from './purchaseStatus';

type PurchaseKey = Pick<PurchaseStatus, 'store' | 'id'>;

@Injectable()
export class PurchasesRepository {
  constructor(private readonly database: Database) {}

  /** Keeps the latest statement about each purchase. On a tie, the refund wins. */
  async saveStatuses(statuses: readonly PurchaseStatus[]): Promise<void> {
    await this.database.queryRows(
      `INSERT INTO purchases AS stored (store, id, is_refunded, stated_at)
       SELECT DISTINCT ON (store, id) *
       FROM jsonb_to_recordset($1) AS status (store text, id text, "isRefunded" boolean, "statedAt" timestamptz)
       ORDER BY store, id, "statedAt" DESC, "isRefunded" DESC
       ON CONFLICT (store, id) DO UPDATE SET is_refunded = excluded.is_refunded, stated_at = excluded.stated_at
       WHERE (excluded.stated_at, excluded.is_refunded) > (stored.stated_at, stored.is_refunded)`,
      [JSON.stringify(statuses)],
    );
  }

  /** Binds a stored purchase to the account unless it has one, and returns its state. */
  async bindPurchase({store, id}: PurchaseKey, accountId: string) {
    const [purchase] = await this.database.queryRows<{
      accountId: string | null;
      isRefunded: boolean;
    }>(
      `UPDATE purchases SET account_id = coalesce(account_id, (SELECT id FROM accounts WHERE id = $3 FOR KEY SHARE))
       WHERE store = $1 AND id = $2 RETURNING account_id AS "accountId", is_refunded AS "isRefunded"`,
      [store, id, accountId],
    );
    return purchase;
  }

  async findValidPurchase(accountId: string): Promise<PurchaseKey | undefined> {
    const [purchase] = await this.database.queryRows<PurchaseKey>(
      'SELECT store, id FROM purchases WHERE account_id = $1 AND NOT is_refunded ORDER BY store, id LIMIT 1',
      [accountId],
    );
    return purchase;
  }

  /** Counts one AI request on `date`. Returns false, and counts nothing, when there have been `maxCount`. */
  async incrementAiUsage(
    {store, id}: PurchaseKey,
    date: LocalDate,
    maxCount: number,
  ): Promise<boolean> {
    const rows = await this.database.queryRows(
      `UPDATE purchases SET
         ai_request_count = CASE WHEN ai_usage_date = $3 THEN ai_request_count + 1 ELSE 1 END,
         ai_usage_date = $3
       WHERE store = $1 AND id = $2 AND (ai_usage_date IS DISTINCT FROM $3 OR ai_request_count < $4)
       RETURNING 1`,
      [store, id, date, maxCount],
    );
    return rows.length > 0;
  }
}
