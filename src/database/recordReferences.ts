import type {RecordKey, RecordType} from '@tallygoose/core';
import sql, {type Sql} from 'sql-template-tag';

/** Identifies a record of any type, live or deleted. */
export interface RecordReference extends RecordKey {
  type: RecordType;
}

/** Returns a key for maps and sets. */
export function formatReference({ledgerId, type, id}: RecordReference): string {
  return `${ledgerId}/${type}/${id}`;
}

/** A subquery with the columns `ledger_id`, `record_type` and `id`. */
export function selectReferences(references: readonly RecordReference[]): Sql {
  const rows = references.map(({ledgerId, type, id}) => [ledgerId, type, id]);
  return sql`(
    SELECT value ->> 0 AS ledger_id, value ->> 1 AS record_type, value ->> 2 AS id
    FROM json_each(${JSON.stringify(rows)}))`;
}
