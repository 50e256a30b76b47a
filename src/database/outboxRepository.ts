import type {SyncRecord} from '@tallygoose/core';
import sql from 'sql-template-tag';
import type {Transaction} from './database';

export function enqueueChanges(
  transaction: Transaction,
  records: readonly SyncRecord[],
): Promise<void> {
  const entries = records.map(({ledgerId, type, id}) => [ledgerId, type, id]);
  return transaction.executeStatement(sql`
    INSERT OR REPLACE INTO outbox (ledger_id, record_type, id)
    SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${JSON.stringify(entries)})`);
}
