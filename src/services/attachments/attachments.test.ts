import {createTestChat, INVOICE_TEXT} from '../../../test/support/testChat';
import {saveTestExpenses} from '../../../test/support/testContext';
import {deleteExpense} from '../expenses';
import {
  addAttachments,
  changeAttachmentKind,
  findAttachment,
  removeAttachment,
} from './attachments';
import {runRecognitionQueue} from './recognitionQueue';

let chat;
let expense;
beforeEach(async () => {
  chat = await createTestChat();
  [expense] = await saveTestExpenses(chat.context, chat.ledgerId, [{}]);
});

const addPhotos = ({ledgerId, id}, count, observer = {}) =>
  addAttachments(chat.context, {
    ...observer,
    ledgerId,
    expenseId: id,
    files: chat.createPhotos(count),
  });

const findItem = async ({id}) =>
  (await chat.listItems()).find(item => item.id === id);

it('adds a receipt to an expense at once, and its text and kind later', async () => {
  chat.recognizeText.mockResolvedValue({text: INVOICE_TEXT, qrPayloads: []});
  expect(await addPhotos(expense, 1)).toEqual([]);
  const [attachment] = (await findItem(expense)).attachments;
  expect(attachment.kind).toBe('receipt');
  expect(await chat.countRows('uploads')).toBe(1);

  await runRecognitionQueue(chat.context);
  expect(await findItem(expense)).toEqual({
    ...expense,
    attachments: [{...attachment, kind: 'invoice'}],
  });
  expect(await findAttachment(chat.context.database, attachment)).toMatchObject(
    {ocrText: INVOICE_TEXT},
  );
});

it('adds a receipt to a typed draft without a record or a change of its fields', async () => {
  const draft = await chat.sendText('taxi 30 SAR');
  await addPhotos(draft, 1);
  await runRecognitionQueue(chat.context);
  expect(await findItem(draft)).toMatchObject({
    ...draft,
    attachments: [{expenseId: draft.id}],
  });
  expect(await chat.countRows('attachments')).toBe(0);
});

it('adds the receipts to the expense when their draft is confirmed meanwhile', async () => {
  const draft = await chat.sendText('taxi 30 SAR, business');
  await addPhotos(draft, 2, {onProgress: () => chat.confirmDraft(draft)});
  expect(await findItem(draft)).toMatchObject({
    type: 'expense',
    attachments: [{}, {}],
  });
});

it('rejects the receipts after the twentieth of an expense', async () => {
  await addPhotos(expense, 19);
  expect(await addPhotos(expense, 2)).toEqual([
    {fileName: '2.jpg', failure: 'tooManyAttachments', limit: 20},
  ]);
  expect((await findItem(expense)).attachments).toHaveLength(20);
});

it('adds nothing to a deleted expense', async () => {
  await deleteExpense(chat.context, expense);
  await expect(addPhotos(expense, 1)).rejects.toThrow('errors.deleted');
  expect(await chat.countRows('attachments')).toBe(0);
});

it('changes the kind of a record, and removes it with a tombstone', async () => {
  await addPhotos(expense, 2);
  const [firstAttachment, secondAttachment] = (await findItem(expense))
    .attachments;
  await changeAttachmentKind(chat.context, {
    ...secondAttachment,
    kind: 'invoice',
  });
  await removeAttachment(chat.context, firstAttachment);
  expect((await findItem(expense)).attachments).toEqual([
    {...secondAttachment, kind: 'invoice'},
  ]);
  expect(await chat.countRows('tombstones')).toBe(1);
});

it('removes the attachment of a draft without a tombstone, also when called twice', async () => {
  const {attachments} = await chat.sendPhoto();
  await removeAttachment(chat.context, attachments[0]);
  await removeAttachment(chat.context, attachments[0]);
  expect(await chat.listDrafts()).toMatchObject([{attachments: []}]);
  expect(await chat.countRows('tombstones')).toBe(0);
});

it('rejects every edit of a viewer', async () => {
  await addPhotos(expense, 1);
  const [attachment] = (await findItem(expense)).attachments;
  await chat.setRole('viewer');
  await expect(addPhotos(expense, 1)).rejects.toThrow('errors.forbidden');
  await expect(
    changeAttachmentKind(chat.context, {...attachment, kind: 'invoice'}),
  ).rejects.toThrow('errors.forbidden');
  await expect(removeAttachment(chat.context, attachment)).rejects.toThrow(
    'errors.forbidden',
  );
});
