import {createTestChat, RECEIPT_TEXT} from '../../test/support/testChat';
import {attachmentTable} from '../database/recordTables';
import {deleteUnusedFiles} from './attachments/attachmentFiles';
import {runRecognitionQueue} from './attachments/recognitionQueue';
import {discardDraft, updateDraft} from './drafts';

let chat;
beforeEach(async () => {
  chat = await createTestChat();
});

describe('updateDraft', () => {
  it('removes the flag of a field that the user sets, and keeps the others', async () => {
    const draft = await chat.sendText('coffee 18 last night');
    expect(draft.flaggedFields).toEqual(['currency', 'occurredAt']);
    await updateDraft(chat.context, {...draft, changes: {currency: 'SAR'}});
    expect(await chat.listDrafts()).toMatchObject([
      {currency: 'SAR', flaggedFields: ['occurredAt']},
    ]);
  });
});

describe('confirmDraft', () => {
  it('saves one expense when it is called twice', async () => {
    const draft = await chat.sendText('taxi 56.75 SAR, business');
    await Promise.all([
      chat.confirmDraft(draft),
      chat.confirmDraft(draft, {amount: '1.00'}),
    ]);
    expect(await chat.listItems()).toMatchObject([
      {type: 'message'},
      {type: 'expense', id: draft.id, cnyAmount: '108.96', status: 'pending'},
    ]);
  });

  it.each([
    ['amount', 'taxi, business'],
    ['currency', 'taxi 30, business'],
    ['kind', 'taxi 30 SAR'],
    ['rate', 'taxi 30 AED, business'],
  ])('keeps a draft whose %s is missing', async (field, text) => {
    const draft = await chat.sendText(text);
    await expect(chat.confirmDraft(draft)).rejects.toThrow(
      `expenseForm.missing.${field}`,
    );
    expect(await chat.listDrafts()).toEqual([draft]);
  });

  it('enqueues nothing of a draft until it turns the attachments into records', async () => {
    const ledgerEntryCount = await chat.countRows('outbox');
    const draft = await chat.sendPhoto('business');
    await runRecognitionQueue(chat.context);
    expect(await chat.countRows('outbox')).toBe(ledgerEntryCount);
    expect(await chat.countRows('uploads')).toBe(0);

    await chat.confirmDraft(draft);
    await deleteUnusedFiles(chat.context);
    const [attachment] = draft.attachments;
    expect(
      await attachmentTable.findRow(chat.context.database, attachment),
    ).toMatchObject({
      expenseId: draft.id,
      ocrText: RECEIPT_TEXT,
      createdBy: chat.context.userId,
    });
    expect(await chat.countRows('outbox')).toBe(ledgerEntryCount + 2);
    expect(await chat.countRows('uploads')).toBe(1);
    expect(await chat.countRows('draft_attachments')).toBe(0);
    expect(chat.listStoredIds()).toEqual([attachment.id]);
  });

  it('saves no expense when its attachment cannot be saved', async () => {
    const draft = await chat.sendPhoto('taxi 30 SAR, business');
    await chat.context.database.runTransaction(transaction =>
      transaction.executeScript(
        "CREATE TRIGGER fail_insert BEFORE INSERT ON attachments BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      ),
    );
    await expect(chat.confirmDraft(draft)).rejects.toThrow('disk full');
    expect(await chat.countRows('expenses')).toBe(0);
    expect(await chat.listDrafts()).toEqual([draft]);
  });
});

describe('discardDraft', () => {
  it('deletes the message with its last draft', async () => {
    await chat.sendText('taxi 30 SAR, lunch 45 SAR');
    const [message, firstDraft, secondDraft] = await chat.listItems();
    await discardDraft(chat.context, firstDraft);
    expect(await chat.listItems()).toEqual([message, secondDraft]);
    await discardDraft(chat.context, secondDraft);
    expect(await chat.listItems()).toEqual([]);
  });

  it('deletes the files of that draft only', async () => {
    const keptDraft = await chat.sendPhoto();
    const draft = await chat.sendPhoto();
    await deleteUnusedFiles(chat.context);
    await discardDraft(chat.context, draft);
    await deleteUnusedFiles(chat.context);
    expect(chat.listStoredIds()).toEqual([keptDraft.attachments[0].id]);
  });
});
