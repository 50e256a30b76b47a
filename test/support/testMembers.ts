import {createRecord, toInstant} from '@tallygoose/core';
import {storeRecords} from '../../src/database/recordRepository';

/** Adds a participant to the ledger, and returns a context in which that user acts on the same database. */
export async function addTestMember(context, ledgerId, overrides) {
  const timestamp = context.getTimestamp();
  const participant = createRecord(
    'participant',
    {
      ledgerId,
      id: crypto.randomUUID(),
      displayName: 'Mum',
      isActive: true,
      joinedAt: toInstant(timestamp),
      ...overrides,
    },
    timestamp,
  );
  await context.database.runTransaction(transaction =>
    storeRecords(transaction, [participant]),
  );
  return {...context, userId: participant.id};
}
