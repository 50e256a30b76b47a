import type {RecordKey} from '@tallygoose/core';
import sql from 'sql-template-tag';
import type {MessageContext, RecognitionJob} from '../types/attachment';
import type {Queryable, Transaction} from './database';
import {defineTable} from './table';

export const recognitionJobTable = defineTable<RecognitionJob>({
  name: 'recognition_jobs',
  fields: {messageContext: 'json', attemptCount: 'plain'},
});

export function enqueueRecognition(
  transaction: Transaction,
  {ledgerId, id}: RecordKey,
  messageContext: MessageContext | null,
): Promise<void> {
  return recognitionJobTable.upsertRows(transaction, [
    {ledgerId, id, messageContext, attemptCount: 0},
  ]);
}

/** The latest job comes first, because Chat shows the end of the thread. */
export async function findNextRecognitionJob(
  queryable: Queryable,
): Promise<RecognitionJob | undefined> {
  const [job] = await recognitionJobTable.selectRows(
    queryable,
    sql`ORDER BY rowid DESC LIMIT 1`,
  );
  return job;
}
