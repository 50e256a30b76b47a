import {updateRecord} from '@tallygoose/core';
import {ApiError} from '@tallygoose/core/protocol';
import sql from 'sql-template-tag';
import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {
  addExpense,
  addReceipt,
  EMPTY_BACKLOG,
  getBacklog,
  getReceiptPath,
  listRecords,
  listUnsentChanges,
  saveRecord,
} from '../../../test/support/deviceRecords';
import {createImportServices} from '../../../test/support/importServices';
import {createSignedInDevice} from '../../../test/support/testDevice';
import {readThreadPage} from '../../database/threadRepository';
import {TransportError} from '../api/errors';
import {deleteUnusedFiles} from '../attachments/attachmentFiles';
import {confirmDraft} from '../drafts';
import {deleteExpense} from '../expenses';
import {sendFiles} from '../fileMessages';
import {createLedger} from '../ledgers';
import {uploadNextFile} from './uploads';

const HOUR_MS = 60 * 60_000;

let server, device, ledgerId, expense;

const listUploadedIds = () =>
  server.requests
    .filter(({method}) => method === 'uploadAttachment')
    .map(({args}) => args[0].id);

beforeEach(async () => {
  server = createFakeServer();
  device = await createSignedInDevice(server, 'Lin');
  ledgerId = await createLedger(device.context, 'Family');
  expense = await addExpense(device, ledgerId);
  await device.syncRecords();
});

it('waits for the record, and keeps the entry until a sync confirms the file', async () => {
  await addReceipt(device, expense);
  expect(await uploadNextFile(device.context)).toBeUndefined();
  await device.syncRecords();
  await uploadNextFile(device.context);
  expect(await getBacklog(device)).toMatchObject({uploadCount: 1});
  await device.syncAll();
  expect(await getBacklog(device)).toEqual(EMPTY_BACKLOG);
  expect(listUploadedIds()).toHaveLength(1);
});

it('uploads a receipt that was confirmed offline, after a restart and the loss of the cache directory', async () => {
  const {platform} = device;
  platform.network.setConnected(false);
  await sendFiles(device.context, {
    ledgerId,
    files: [platform.externalFiles.addFile()],
    text: '',
  });
  const {items} = await readThreadPage(device.context.database, ledgerId, null);
  const draft = items.find(({type}) => type === 'draft');
  await confirmDraft(device.context, {
    ...draft,
    changes: {amount: '30.00', currency: 'SAR', kind: 'business'},
  });
  platform.externalFiles = createImportServices(
    platform.fileStorage,
  ).externalFiles;
  await device.restartApp();
  await deleteUnusedFiles(device.context);

  platform.network.setConnected(true);
  await device.syncAll();
  const [receipt] = await listRecords(device, 'attachment');
  expect(await device.context.api.downloadAttachment(receipt)).toEqual(
    Uint8Array.from(
      await platform.fileStorage.readFile(getReceiptPath(device, receipt)),
    ),
  );
});

it('does not upload a file again when its record is edited', async () => {
  const receipt = await addReceipt(device, expense);
  await device.syncAll();
  await saveRecord(device, updateRecord(receipt, {kind: 'invoice'}, 0));
  await device.syncAll();
  expect([listUploadedIds(), await getBacklog(device)]).toEqual([
    [receipt.id],
    EMPTY_BACKLOG,
  ]);
});

it('does not upload the receipt of a deleted expense', async () => {
  await addReceipt(device, expense);
  await device.syncRecords();
  await deleteExpense(device.context, expense);
  await uploadNextFile(device.context);
  expect(listUploadedIds()).toEqual([]);
});

it('uploads the other files when one fails', async () => {
  await addReceipt(device, expense);
  await addReceipt(device, expense);
  await device.syncRecords();
  server.setFault({error: new TransportError('unreachable', 'timeout')});
  await expect(uploadNextFile(device.context)).rejects.toThrow('timeout');
  server.setFault();
  await device.syncAll();
  expect(new Set(listUploadedIds()).size).toBe(2);
  expect(await getBacklog(device)).toMatchObject({uploadCount: 1});
});

it('sends nothing while the database cannot record the attempt', async () => {
  await addReceipt(device, expense);
  await device.syncRecords();
  await device.context.database.queryRows(sql`PRAGMA query_only = ON`);
  await expect(uploadNextFile(device.context)).rejects.toThrow('readonly');
  expect(listUploadedIds()).toEqual([]);
});

it('reports a full quota, and tries one file an hour', async () => {
  await addReceipt(device, expense);
  await addReceipt(device, expense);
  server.setFault({
    method: 'uploadAttachment',
    error: new ApiError('storage_limit', 'quota exceeded', {limit: 2 ** 33}),
  });
  await device.syncAll();
  expect(listUploadedIds()).toHaveLength(1);
  expect(await getBacklog(device)).toMatchObject({
    uploadCount: 2,
    ledgerProblems: [{ledgerId, problem: 'storage_limit', quotaBytes: 2 ** 33}],
  });

  server.setFault();
  device.platform.clock.time += HOUR_MS;
  await device.syncAll();
  expect(await getBacklog(device)).toEqual(EMPTY_BACKLOG);
});

it('moves a file that the server rejects to Unsent changes', async () => {
  const receipt = await addReceipt(device, expense, {
    bytes: Uint8Array.of(1, 2, 3),
  });
  await device.syncAll();
  expect(await listUnsentChanges(device)).toMatchObject([
    {reason: 'invalid', attachments: [receipt]},
  ]);
  expect(await getBacklog(device)).toMatchObject({uploadCount: 0});
});
