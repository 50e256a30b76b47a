import type {RecordKey} from '@tallygoose/core';

export function includesKey(
  keys: readonly RecordKey[],
  {ledgerId, id}: RecordKey,
): boolean {
  return keys.some(key => key.id === id && key.ledgerId === ledgerId);
}
