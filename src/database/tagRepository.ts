import {BUILT_IN_TAGS} from '@tallygoose/core';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from './database';
import {selectValues} from './table';

/** Returns the built-in tags, then the other tags that are used or pinned in the ledgers. */
export async function listTags(
  queryable: Queryable,
  ledgerIds: readonly string[],
): Promise<string[]> {
  // The recursion seeks from one distinct tag to the next; DISTINCT would read every tagged expense.
  const rows = await queryable.queryRows<{tag: string}>(sql`
    WITH RECURSIVE used_tags (ledger_id, tag) AS (
      SELECT value, '' FROM ${selectValues(ledgerIds)}
      UNION ALL
      SELECT ledger_id, (
        SELECT MIN(tag) FROM expense_tags WHERE ledger_id = used_tags.ledger_id AND tag > used_tags.tag
      ) FROM used_tags WHERE tag IS NOT NULL
    )
    SELECT tag FROM used_tags WHERE tag != ''
    UNION
    SELECT tag FROM pinned_tags WHERE ledger_id IN ${selectValues(ledgerIds)} AND tag IS NOT NULL
    ORDER BY tag`);
  return [...new Set([...BUILT_IN_TAGS, ...rows.map(row => row.tag)])];
}

export async function findPinnedTag(
  queryable: Queryable,
  ledgerId: string,
): Promise<string | null> {
  const [row] = await queryable.queryRows<{tag: string | null}>(
    sql`SELECT tag FROM pinned_tags WHERE ledger_id = ${ledgerId}`,
  );
  return row?.tag ?? null;
}

export function savePinnedTag(
  transaction: Transaction,
  ledgerId: string,
  tag: string | null,
): Promise<void> {
  return transaction.executeStatement(
    sql`INSERT OR REPLACE INTO pinned_tags (ledger_id, tag) VALUES (${ledgerId}, ${tag})`,
  );
}
