import {createFakeServer} from '../../test/fakeApi/fakeServer';
import {
  EMPTY_BACKLOG,
  getBacklog,
  listRecords,
  listUnsentChanges,
} from '../../test/support/deviceRecords';
import {RECEIPT_TEXT} from '../../test/support/testChat';
import {createSharedLedger, syncDevices} from '../../test/support/testDevice';
import {readThreadPage, saveComposerText} from '../database/threadRepository';
import {
  deleteUnusedFiles,
  findAttachmentUris,
} from './attachments/attachmentFiles';
import {runRecognitionQueue} from './attachments/recognitionQueue';
import {updateDraft} from './drafts';
import {sendFiles} from './fileMessages';
import {createLedger, deleteLedger} from './ledgers';
import {sendMessage} from './messages';
import {revokeAccess} from './sharing';
import {discardUnsentChanges, saveUnsentChanges} from './unsentChanges';

let owner, member, ledgerId, memberKey, targetLedgerId;

/** Oldest first. */
const listItems = async id =>
  (await readThreadPage(member.context.database, id, null)).items.reverse();

const typeText = text =>
  member.context.database.runTransaction(transaction =>
    saveComposerText(transaction, {ledgerId, text}),
  );

const saveAll = () =>
  saveUnsentChanges(member.context, {selection: 'all', targetLedgerId});

const revokeMember = () => revokeAccess(owner.context, memberKey);

async function runQueues() {
  await syncDevices(owner, member);
  await runRecognitionQueue(member.context);
  await deleteUnusedFiles(member.context);
}

beforeEach(async () => {
  ({owner, member, ledgerId, memberKey} = await createSharedLedger(
    createFakeServer(),
    'editor',
    {
      textRecognizer: {
        recognizeText: async () => ({text: RECEIPT_TEXT, qrPayloads: []}),
      },
    },
  ));
  const {context, platform} = member;
  targetLedgerId = await createLedger(context, 'Mine');
  await sendMessage(context, {ledgerId, text: 'taxi 30 SAR; tea 5 SAR'});
  const [, taxi] = await listItems(ledgerId);
  await updateDraft(context, {...taxi, changes: {note: 'Airport'}});
  const files = [platform.externalFiles.addFile()];
  await sendFiles(context, {ledgerId, files, text: 'business'});
  await typeText('lunch 40 SAR');
});

it.each([
  ['revoked', revokeMember],
  ['ledger_deleted', () => deleteLedger(owner.context, ledgerId)],
])(
  'lists drafts and typed text with reason %s, and keeps their files until they are discarded',
  async (reason, endAccess) => {
    await endAccess();
    await runQueues();
    expect(await listItems(ledgerId)).toEqual([]);
    expect(await listUnsentChanges(member)).toEqual(
      Array(4).fill(expect.objectContaining({reason, ledgerName: 'Family'})),
    );
    expect(member.platform.fileStorage.files.size).toBe(2);

    await discardUnsentChanges(member.context, 'all');
    await runQueues();
    expect(member.platform.fileStorage.files.size).toBe(0);
  },
);

it('moves drafts and typed text to another Chat once and unconfirmed, after a crash before any storage operation', async () => {
  await revokeMember();
  await runQueues();
  for (let count = 0; (await listUnsentChanges(member)).length > 0; count++) {
    member.process.scheduleCrash(count);
    await Promise.allSettled([saveAll()]);
    await member.restartApp();
  }
  expect(await getBacklog(member)).toEqual(EMPTY_BACKLOG);
  await runQueues();

  const items = await listItems(targetLedgerId);
  expect(items).toMatchObject([
    {text: 'taxi 30 SAR; tea 5 SAR'},
    {amount: '30.00', note: 'Airport', sourceMessageId: items[0].id},
    {amount: '5.00', sourceMessageId: items[0].id},
    {text: 'business'},
    {amount: '23.00', kind: 'business', recognitionStatus: null},
    {text: 'lunch 40 SAR'},
    {amount: '40.00'},
  ]);
  expect(await listRecords(member, 'expense')).toEqual([]);
  expect(
    await findAttachmentUris(member.context, items[4].attachments[0]),
  ).not.toBeNull();
  expect(member.platform.fileStorage.files.size).toBe(2);
});

it('keeps typed text that exceeds a limit listed, and names the limit', async () => {
  await typeText('x'.repeat(2_001));
  await revokeMember();
  await runQueues();
  await expect(saveAll()).rejects.toMatchObject({
    localizedMessage: {values: {limit: 2_000}},
  });
  expect(await listUnsentChanges(member)).toMatchObject([
    {expense: {type: 'text'}},
  ]);
  expect(await listItems(targetLedgerId)).toHaveLength(5);
});
