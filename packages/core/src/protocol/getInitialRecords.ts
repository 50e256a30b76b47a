import {createRecord} from '../merge';
import {isTombstone, type SyncRecord} from '../records';
import type {Account} from './accounts';
import type {ParsedChange} from './parseChanges';

/**
 * Returns the records that create an unknown ledger: its tombstone, or the ledger and its owner. Returns none when
 * `changes` holds no ledger of `account`.
 */
export function getInitialRecords(
  account: Pick<Account, 'id' | 'displayName'>,
  changes: readonly ParsedChange[],
): SyncRecord[] {
  const ledger = changes.find(({record}) => record?.type === 'ledger')?.record;
  if (ledger && isTombstone(ledger)) {
    return [ledger];
  }
  if (ledger?.type !== 'ledger' || ledger.ownerId !== account.id) {
    return [];
  }
  const ownerFields = {
    ledgerId: ledger.id,
    id: account.id,
    displayName: account.displayName,
    role: 'owner',
    isActive: true,
    joinedAt: ledger.createdAt,
  } as const;
  // Timestamp 1 is later than a device's nameless placeholder, at 0, and earlier than any edit that a device restores.
  return [ledger, createRecord('participant', ownerFields, 1)];
}
