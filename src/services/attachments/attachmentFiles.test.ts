import {createTestChat} from '../../../test/support/testChat';
import {unsentAttachmentTable} from '../../database/unsentChangeRepository';
import {deleteExpense} from '../expenses';
import {sendFiles} from '../fileMessages';
import {deleteLedger} from '../ledgers';
import {deleteUnusedFiles, findAttachmentUris} from './attachmentFiles';
import {removeAttachment} from './attachments';

let chat;
beforeEach(async () => {
  chat = await createTestChat();
});

describe('the files of a saved attachment', () => {
  let expense;
  let attachment;
  beforeEach(async () => {
    expense = await chat.sendPhoto('taxi 30 SAR, business');
    [attachment] = expense.attachments;
    await chat.confirmDraft(expense);
    await deleteUnusedFiles(chat.context);
  });

  it.each([
    ['attachment', () => removeAttachment(chat.context, attachment)],
    ['expense', () => deleteExpense(chat.context, expense)],
    ['ledger', () => deleteLedger(chat.context, chat.ledgerId)],
  ])(
    'are deleted with the %s, also after a restart',
    async (_, deleteRecord) => {
      expect(await chat.countRows('file_deletions')).toBe(0);
      await deleteRecord();
      await chat.restartApp();
      await deleteUnusedFiles(chat.context);
      expect(chat.listStoredIds()).toEqual([]);
      expect(await chat.countRows('file_deletions')).toBe(0);
      expect(await findAttachmentUris(chat.context, attachment)).toBeNull();
    },
  );

  it('stay queued when their deletion fails', async () => {
    jest
      .spyOn(chat.context.platform.fileStorage, 'deleteDirectory')
      .mockRejectedValueOnce(new Error('busy'));
    await removeAttachment(chat.context, attachment);
    await deleteUnusedFiles(chat.context);
    expect(chat.listStoredIds()).toEqual([attachment.id]);
    await deleteUnusedFiles(chat.context);
    expect(chat.listStoredIds()).toEqual([]);
  });

  it('are kept as long as Unsent changes lists the attachment', async () => {
    const {database} = chat.context;
    await database.runTransaction(transaction =>
      unsentAttachmentTable.upsertRows(transaction, [
        {...attachment, attachment},
      ]),
    );
    await deleteLedger(chat.context, chat.ledgerId);
    await deleteUnusedFiles(chat.context);
    expect(chat.listStoredIds()).toEqual([attachment.id]);

    await database.runTransaction(transaction =>
      unsentAttachmentTable.deleteRows(transaction, [attachment]),
    );
    await deleteUnusedFiles(chat.context);
    expect(chat.listStoredIds()).toEqual([]);
  });
});

describe('the files of an import', () => {
  const sendPhotos = observer =>
    sendFiles(chat.context, {
      ...observer,
      ledgerId: chat.ledgerId,
      text: 'business',
      files: chat.createPhotos(3),
    });

  it('are kept when the queue runs before the import commits', async () => {
    const queueRuns = [];
    await sendPhotos({
      onProgress: () => queueRuns.push(deleteUnusedFiles(chat.context)),
    });
    await Promise.all(queueRuns);
    expect(chat.listStoredIds()).toHaveLength(3);
  });

  it('are deleted when it is cancelled', async () => {
    const controller = new AbortController();
    const isTextSent = await sendPhotos({
      signal: controller.signal,
      onProgress: completedCount => completedCount === 1 && controller.abort(),
    });
    expect(isTextSent).toBe(false);
    expect(chat.listStoredIds()).toHaveLength(2);
    await deleteUnusedFiles(chat.context);
    expect(chat.listStoredIds()).toEqual([]);
    expect(await chat.listItems()).toEqual([]);
  });

  it('are deleted at the next start when the app closes before it commits', async () => {
    const closeApp = completedCount => {
      if (completedCount === 2) {
        throw new Error('closed');
      }
    };
    await expect(sendPhotos({onProgress: closeApp})).rejects.toThrow('closed');
    expect(chat.listStoredIds()).toHaveLength(2);
    await chat.restartApp();
    await deleteUnusedFiles(chat.context);
    expect(chat.listStoredIds()).toEqual([]);
  });
});
