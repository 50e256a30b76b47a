import type {RecordKey} from '@tallygoose/core';

/** Drops the other fields of a record, which must not enter an action, a cache key or a route. */
export function getRecordKey({ledgerId, id}: RecordKey): RecordKey {
  return {ledgerId, id};
}

/** Returns the key of a list's row. Two ledgers can share an `id`. */
export function formatRecordKey({ledgerId, id}: RecordKey): string {
  return `${ledgerId}/${id}`;
}

export function includesKey(
  keys: readonly RecordKey[],
  {ledgerId, id}: RecordKey,
): boolean {
  return keys.some(key => key.id === id && key.ledgerId === ledgerId);
}

export function filterByExpense<
  Child extends {ledgerId: string; expenseId: string},
>(children: readonly Child[], {ledgerId, id}: RecordKey): Child[] {
  return children.filter(
    child => child.expenseId === id && child.ledgerId === ledgerId,
  );
}
