import sql, {raw} from 'sql-template-tag';
import {readThreadPage} from '../../src/database/threadRepository';
import {confirmDraft} from '../../src/services/drafts';
import {sendFiles} from '../../src/services/fileMessages';
import {sendMessage} from '../../src/services/messages';
import {openProfile} from '../../src/services/profile';
import {createTestContext} from './testContext';

export const RECEIPT_TEXT = [
  'STARBUCKS',
  '2027-01-05 08:15',
  'Latte 20.00',
  'Subtotal 20.00',
  'VAT 15% 3.00',
  'TOTAL SAR 23.00',
].join('\n');

export const INVOICE_TEXT = '电子发票（普通发票）\n价税合计（小写）¥1280.00';

/** Returns a test context, with the Chat operations of its ledger. Every image reads as `RECEIPT_TEXT`. */
export async function createTestChat() {
  const {context, ledgerId} = await createTestContext();
  const {externalFiles, fileStorage, textRecognizer} = context.platform;
  const recognizeText = jest
    .spyOn(textRecognizer, 'recognizeText')
    .mockResolvedValue({text: RECEIPT_TEXT, qrPayloads: []});

  /** Oldest first. */
  const listItems = async () =>
    (await readThreadPage(context.database, ledgerId, null)).items.reverse();
  const listDrafts = async () =>
    (await listItems()).filter(item => item.type === 'draft');
  const createPhotos = count =>
    Array.from({length: count}, (_, index) =>
      externalFiles.addFile(undefined, `${index + 1}.jpg`),
    );

  return {
    context,
    ledgerId,
    recognizeText,
    listItems,
    listDrafts,
    createPhotos,
    createFile: (name, content) =>
      externalFiles.addFile(Buffer.from(content), name),
    /** Resolves with the last draft. */
    async sendText(text) {
      await sendMessage(context, {ledgerId, text});
      return (await listDrafts()).at(-1);
    },
    /** Resolves with the draft, before recognition. */
    async sendPhoto(text = '') {
      await sendFiles(context, {ledgerId, text, files: createPhotos(1)});
      return (await listDrafts()).at(-1);
    },
    confirmDraft: (draft, changes = {}) =>
      confirmDraft(context, {ledgerId, id: draft.id, changes}),
    /** Resolves, once the next recognition has started, with the function that completes it. */
    suspendRecognition: () =>
      new Promise(resolveStart =>
        recognizeText.mockImplementationOnce(
          () =>
            new Promise(resolve =>
              resolveStart(() => resolve({text: RECEIPT_TEXT, qrPayloads: []})),
            ),
        ),
      ),
    async restartApp() {
      await context.database.close();
      Object.assign(
        context,
        await openProfile(context.platform, context.storageId),
      );
    },
    setRole: role =>
      context.database.runTransaction(transaction =>
        transaction.executeStatement(
          sql`UPDATE participants SET role = ${role}`,
        ),
      ),
    countRows: async tableName =>
      (await context.database.queryRows(sql`SELECT 1 FROM ${raw(tableName)}`))
        .length,
    /** The ids of the attachments that have files. */
    listStoredIds: () => [
      ...new Set([...fileStorage.files.keys()].map(path => path.split('/')[2])),
    ],
  };
}
