/** What the server or a device holds at one moment, in one form. */
import {createTombstone, isTombstone, RECORD_TYPES} from '@tallygoose/core';
import {formatReference} from '../../../src/database/recordReferences';
import {
  getReceiptBytes,
  getReceiptPath,
  listRecords,
  listUnsentChanges,
} from '../../support/deviceRecords';

const indexRecords = records =>
  new Map(records.map(record => [formatReference(record), record]));

const isReceiptContent = (bytes, attachment) =>
  bytes !== undefined && Buffer.from(bytes).equals(getReceiptBytes(attachment));

/** Reads PostgreSQL directly, so that a fault in pulling cannot hide itself. */
export async function readServerSnapshot({database}) {
  const rows = await database.queryRows('SELECT body FROM records');
  const deletedLedgers = await database.queryRows(
    'SELECT id FROM ledgers WHERE is_deleted',
  );
  const files = await database.queryRows(
    'SELECT id, content FROM attachment_files',
  );
  const members = await database.queryRows(
    'SELECT ledger_id, user_id FROM memberships WHERE is_active AND is_confirmed',
  );
  const deletedIds = deletedLedgers.map(({id}) => id);
  const records = [
    ...rows
      .map(({body}) => body)
      .filter(({ledgerId}) => !deletedIds.includes(ledgerId)),
    ...deletedIds.map(id => createTombstone('ledger', {ledgerId: id, id})),
  ];
  return {
    records: indexRecords(records),
    tombstones: records.filter(isTombstone),
    hasFile: attachment =>
      isReceiptContent(
        files.find(({id}) => id === attachment.id)?.content,
        attachment,
      ),
    isMember: (ledgerId, userId) =>
      !deletedIds.includes(ledgerId) &&
      members.some(row => row.ledger_id === ledgerId && row.user_id === userId),
  };
}

export async function readDeviceSnapshot(device) {
  const records = [];
  for (const type of RECORD_TYPES) {
    records.push(...(await listRecords(device, type)));
  }
  const unsentChanges = await listUnsentChanges(device);
  const unsentRecords = unsentChanges.flatMap(({expense, attachments}) => [
    expense,
    ...attachments,
  ]);
  const hasFile = attachment =>
    isReceiptContent(
      device.platform.fileStorage.files.get(getReceiptPath(device, attachment)),
      attachment,
    );
  return {
    device,
    records: indexRecords(records),
    hasFile,
    unreferencedFiles: [...device.platform.fileStorage.files.keys()].filter(
      path =>
        ![...records, ...unsentRecords].some(
          record => getReceiptPath(device, record) === path,
        ),
    ),
    ledgers: await device.listLedgers(),
    unsent: {
      records: indexRecords(unsentRecords),
      commentBodies: unsentChanges.flatMap(({comments}) => comments),
      hasFile,
    },
  };
}
