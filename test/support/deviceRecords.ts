/** Writes and reads the records of a test device. */
import {createRecord, toInstant} from '@tallygoose/core';
import {createTestExpense} from '@tallygoose/core/testing';
import sql from 'sql-template-tag';
import {readSyncBacklog} from '../../src/database/backlogRepository';
import {saveLocalChanges} from '../../src/database/recordRepository';
import {RECORD_TABLES} from '../../src/database/recordTables';
import {
  findUnsentChanges,
  listUnsentChangeKeys,
} from '../../src/database/unsentChangeRepository';
import {getOriginalPath} from '../../src/services/attachmentPaths';

export const EMPTY_BACKLOG = {
  changeCount: 0,
  uploadCount: 0,
  unsentChangeCount: 0,
  ledgerProblems: [],
};

export async function saveRecord({context}, record) {
  await context.database.runTransaction(transaction =>
    saveLocalChanges(transaction, [record]),
  );
  return record;
}

/** Returns a new record of the device's user. */
export function createAuthoredRecord({context}, type, fields) {
  const timestamp = context.getTimestamp();
  const authorship = {
    createdBy: context.userId,
    createdAt: toInstant(timestamp),
  };
  return createRecord(
    type,
    {id: crypto.randomUUID(), ...fields, ...authorship},
    timestamp,
  );
}

export function addExpense(device, ledgerId, overrides = {}) {
  return saveRecord(
    device,
    createAuthoredRecord(
      device,
      'expense',
      createTestExpense({ledgerId, ...overrides}),
    ),
  );
}

export function addComment(device, {ledgerId, id: expenseId}, body) {
  return saveRecord(
    device,
    createAuthoredRecord(device, 'comment', {
      ledgerId,
      expenseId,
      parentId: null,
      body,
    }),
  );
}

/** The JPEG signature, then the attachment's id. */
export const getReceiptBytes = ({id}) =>
  Uint8Array.from([0xff, 0xd8, 0xff, ...new TextEncoder().encode(id)]);

export const getReceiptPath = (
  {context},
  {ledgerId, id, mimeType = 'image/jpeg'},
) =>
  getOriginalPath(
    {storageId: context.storageId, ledgerId, attachmentId: id},
    mimeType,
  );

export async function addReceipt(
  device,
  {ledgerId, id: expenseId},
  overrides = {},
) {
  const id = crypto.randomUUID();
  const {bytes = getReceiptBytes({id}), ...fields} = overrides;
  await device.platform.fileStorage.writeFile(
    getReceiptPath(device, {ledgerId, id, ...fields}),
    bytes,
  );
  const file = {
    kind: 'receipt',
    mimeType: 'image/jpeg',
    byteSize: bytes.length,
    pageCount: 1,
    ocrText: '',
  };
  return saveRecord(
    device,
    createAuthoredRecord(device, 'attachment', {
      ledgerId,
      id,
      expenseId,
      ...file,
      ...fields,
    }),
  );
}

export const listRecords = ({context}, type) =>
  RECORD_TABLES[type].selectRows(context.database, sql`ORDER BY ledger_id, id`);

export const getBacklog = ({context}) => readSyncBacklog(context.database);

export const listUnsentChanges = async ({context: {database}}) =>
  findUnsentChanges(database, await listUnsentChangeKeys(database));
