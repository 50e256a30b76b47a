import {createPdfBytes} from '../../test/support/importServices';
import {createTestChat} from '../../test/support/testChat';
import {findComposerText, saveComposerText} from '../database/threadRepository';
import {i18n} from '../i18n';
import {describeRejection} from '../i18n/describeRejection';
import {findAttachmentUris} from './attachments/attachmentFiles';
import {runRecognitionQueue} from './attachments/recognitionQueue';
import {sendFiles} from './fileMessages';

let chat;
beforeEach(async () => {
  chat = await createTestChat();
});

const sendToChat = (files, text = '') =>
  sendFiles(chat.context, {ledgerId: chat.ledgerId, files, text});

const listRejectionTexts = async () =>
  (await chat.listItems())
    .at(-1)
    .rejections.map(rejection => describeRejection(i18n.t, rejection));

it('gives each file a pending draft whose files are stored', async () => {
  await sendToChat([
    ...chat.createPhotos(1),
    chat.createFile('folio.pdf', createPdfBytes(2)),
  ]);
  const items = await chat.listItems();
  expect(items).toMatchObject([
    {
      recognitionStatus: 'pending',
      amount: null,
      attachments: [{mimeType: 'image/jpeg'}],
    },
    {
      recognitionStatus: 'pending',
      amount: null,
      attachments: [{mimeType: 'application/pdf'}],
    },
  ]);
  const uris = await findAttachmentUris(chat.context, items[1].attachments[0]);
  expect(uris.pageUris).toHaveLength(2);
});

it('names each unusable file and its cause, and imports the others', async () => {
  const [firstPhoto, lastPhoto, largePhoto] = chat.createPhotos(3);
  await sendToChat([
    firstPhoto,
    chat.createFile('notes.txt', 'hello'),
    chat.createFile('cut.jpg', [0xff, 0xd8, 0xff, 0xe0]),
    chat.createFile('bank.pdf', '%PDF-1.7 /Encrypt'),
    chat.createFile('book.pdf', createPdfBytes(21)),
    {...largePhoto, name: 'raw.jpg', byteCount: 51 * 1024 * 1024},
    {uri: 'external:missing', name: '', mimeType: null, byteCount: 1},
    lastPhoto,
  ]);
  expect(await chat.listDrafts()).toHaveLength(2);
  expect(await listRejectionTexts()).toEqual([
    'notes.txt is not a supported image or PDF.',
    'cut.jpg is damaged.',
    'bank.pdf is password-protected.',
    'book.pdf has more than 20 pages.',
    'raw.jpg is larger than 50 MB.',
    'The file could not be opened.',
  ]);
});

it('rejects the files after the twentieth', async () => {
  await sendToChat(chat.createPhotos(21));
  expect(await chat.listDrafts()).toHaveLength(20);
  expect(await listRejectionTexts()).toEqual([
    '21.jpg is over the limit of 20 files at a time.',
  ]);
});

describe('with text', () => {
  it('overrides every file when the text has no amount', async () => {
    expect(await sendToChat(chat.createPhotos(2), 'business')).toBe(true);
    await runRecognitionQueue(chat.context);
    expect(await chat.listItems()).toMatchObject([
      {text: 'business'},
      {amount: '23.00', kind: 'business'},
      {amount: '23.00', kind: 'business'},
    ]);
  });

  it('overrides the first file with an amount, and adds further expenses once', async () => {
    await sendToChat(chat.createPhotos(2), 'coffee 10 EUR; taxi 30 SAR');
    await runRecognitionQueue(chat.context);
    expect(await chat.listDrafts()).toMatchObject([
      {amount: '10.00', currency: 'EUR', attachments: [{}]},
      {amount: '23.00', currency: 'SAR'},
      {amount: '30.00', attachments: []},
    ]);
  });

  it('accepts 20 drafts from files and text, and imports nothing for 21', async () => {
    const text = Array(18).fill('taxi 30 SAR').join('; ');
    await expect(sendToChat(chat.createPhotos(4), text)).rejects.toMatchObject({
      localizedMessage: {key: 'chat.tooManyDrafts', values: {limit: 20}},
    });
    expect(await chat.listItems()).toEqual([]);
    expect(chat.context.platform.fileStorage.files.size).toBe(0);

    expect(await sendToChat(chat.createPhotos(3), text)).toBe(true);
    expect(await chat.listDrafts()).toHaveLength(20);
  });

  it("removes the text from the composer's stored text with the import", async () => {
    const {context, ledgerId} = chat;
    await context.database.runTransaction(transaction =>
      saveComposerText(transaction, {ledgerId, text: 'business\ntaxi'}),
    );
    await sendToChat(chat.createPhotos(1), 'business');
    expect(await findComposerText(context.database, ledgerId)).toBe('taxi');
  });

  it('leaves the text unsent when no file is usable', async () => {
    expect(
      await sendToChat([chat.createFile('notes.txt', 'hello')], 'business'),
    ).toBe(false);
    expect(await chat.listItems()).toMatchObject([
      {rejections: [{failure: 'unsupported'}]},
    ]);
  });

  it.each([
    ['The text is longer than 2,000 characters.', 'x'.repeat(2001)],
    [
      'The text lists more than 20 expenses.',
      Array(21).fill('taxi 30 SAR').join('; '),
    ],
  ])(
    'sends the photo without the text and replies: %s',
    async (expectedText, text) => {
      expect(await sendToChat(chat.createPhotos(1), text)).toBe(false);
      expect(await chat.listDrafts()).toHaveLength(1);
      expect(await listRejectionTexts()).toEqual([expectedText]);
    },
  );
});
