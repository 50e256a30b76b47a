import {createTombstone} from '@tallygoose/core';
import {findLedger} from '../../database/ledgerRepository';
import {deleteLedgerRows} from '../../database/recordRepository';
import {insertTombstones} from '../../database/tombstoneRepository';
import type {LocalizedMessage} from '../../utils/userError';
import {preserveChat} from './preserveChat';
import {preserveCommentDrafts} from './preserveCommentDrafts';
import {
  type LedgerScope,
  preserveDeletedWork,
  preserveRevokedWork,
} from './preserveWork';

/** Deletes a ledger from the device, except for the user's unsent work. Returns the notice for the user. */
export async function removeLedger(
  scope: LedgerScope,
  cause: 'revoked' | 'deleted',
): Promise<LocalizedMessage | undefined> {
  const {transaction, ledgerId, userId} = scope;
  const ledger = await findLedger(transaction, ledgerId);
  const reason = cause === 'revoked' ? cause : 'ledger_deleted';
  await (reason === 'revoked'
    ? preserveRevokedWork(scope)
    : preserveDeletedWork(scope, reason));
  const origin = {reason, ledgerName: ledger?.name ?? ''} as const;
  await preserveChat(scope, origin);
  await preserveCommentDrafts(scope, origin);
  await deleteLedgerRows(transaction, ledgerId);
  // The owner's devices keep the tombstone, to delete the ledger again if a restored backup contains it.
  if (cause === 'deleted' && ledger?.ownerId === userId) {
    await insertTombstones(transaction, [createTombstone('ledger', ledger)]);
  }
  return (
    ledger && {key: `sync.ledgerRemoved.${cause}`, values: {name: ledger.name}}
  );
}
