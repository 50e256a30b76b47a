import {createPdfBytes} from '../../../test/support/importServices';
import {
  createTestChat,
  INVOICE_TEXT,
  RECEIPT_TEXT,
} from '../../../test/support/testChat';
import {discardDraft, stopRecognition, updateDraft} from '../drafts';
import {sendFiles} from '../fileMessages';
import {
  changeAttachmentKind,
  findAttachment,
  removeAttachment,
} from './attachments';
import {runRecognitionQueue} from './recognitionQueue';

let chat;
beforeEach(async () => {
  chat = await createTestChat();
});

/** Runs the queue, and `operation` while the first page is being read. */
async function runDuringRecognition(operation) {
  const suspension = chat.suspendRecognition();
  const queueRun = runRecognitionQueue(chat.context);
  const completeRecognition = await suspension;
  await operation();
  completeRecognition();
  await queueRun;
}

async function restartDuringRecognition() {
  const suspension = chat.suspendRecognition();
  runRecognitionQueue(chat.context);
  await suspension;
  await chat.restartApp();
}

it('reads an attachment once, and fills its draft', async () => {
  await chat.sendPhoto();
  await Promise.all([
    runRecognitionQueue(chat.context),
    runRecognitionQueue(chat.context),
  ]);
  expect(chat.recognizeText).toHaveBeenCalledTimes(1);
  expect(await chat.listDrafts()).toMatchObject([
    {
      amount: '23.00',
      currency: 'SAR',
      occurredAt: '2027-01-05T05:15:00.000Z',
      category: 'food',
      flaggedFields: [],
      recognitionStatus: null,
    },
  ]);
});

it('suggests the category that was confirmed for the recognized merchant', async () => {
  await chat.confirmDraft(await chat.sendText('Starbucks 20 SAR, personal'), {
    category: 'gifts',
  });
  await chat.sendPhoto();
  await runRecognitionQueue(chat.context);
  expect(await chat.listDrafts()).toMatchObject([{category: 'gifts'}]);
});

it('keeps the fields that the user edits meanwhile', async () => {
  const draft = await chat.sendPhoto();
  const changes = {
    amount: '11.50',
    kind: 'personal',
    category: 'gifts',
    note: 'My half',
  };
  await runDuringRecognition(() =>
    updateDraft(chat.context, {...draft, changes}),
  );
  expect(await chat.listDrafts()).toMatchObject([
    {...changes, currency: 'SAR'},
  ]);
});

it('sets the kind from the text unless the user has chosen one', async () => {
  chat.recognizeText.mockResolvedValue({text: INVOICE_TEXT, qrPayloads: []});
  await chat.sendPhoto();
  const {attachments} = await chat.sendPhoto();
  await changeAttachmentKind(chat.context, {
    ...attachments[0],
    kind: 'screenshot',
  });
  await runRecognitionQueue(chat.context);
  expect(await chat.listDrafts()).toMatchObject([
    {attachments: [{kind: 'invoice'}]},
    {attachments: [{kind: 'screenshot'}]},
  ]);
});

it('leaves an empty draft with its attachment when there is no text or the recognizer fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  chat.recognizeText
    .mockRejectedValueOnce(new Error('out of memory'))
    .mockResolvedValueOnce({text: '', qrPayloads: []});
  await chat.sendPhoto();
  await chat.sendPhoto();
  await runRecognitionQueue(chat.context);
  const expectedDraft = {
    amount: null,
    flaggedFields: expect.arrayContaining(['amount']),
    recognitionStatus: 'unreadable',
    attachments: [{kind: 'receipt'}],
  };
  expect(await chat.listDrafts()).toMatchObject([expectedDraft, expectedDraft]);
});

it('stores the text and changes no field when the draft is confirmed meanwhile', async () => {
  const draft = await chat.sendPhoto('taxi 30 SAR, business');
  await runDuringRecognition(() => chat.confirmDraft(draft));
  expect((await chat.listItems()).at(-1)).toMatchObject({
    type: 'expense',
    amount: '30.00',
    occurredAt: draft.occurredAt,
  });
  expect(
    await findAttachment(chat.context.database, draft.attachments[0]),
  ).toMatchObject({
    type: 'attachment',
    ocrText: RECEIPT_TEXT,
  });
});

it('restores nothing when the draft is discarded meanwhile', async () => {
  const draft = await chat.sendPhoto('business');
  await runDuringRecognition(() => discardDraft(chat.context, draft));
  expect(await chat.listItems()).toEqual([]);
  expect(await chat.countRows('draft_attachments')).toBe(0);
  expect(await chat.countRows('recognition_jobs')).toBe(0);
});

it('clears the pending status of a draft whose attachment is removed meanwhile', async () => {
  const {attachments} = await chat.sendPhoto();
  await runDuringRecognition(() =>
    removeAttachment(chat.context, attachments[0]),
  );
  expect(await chat.listDrafts()).toMatchObject([
    {amount: null, recognitionStatus: null, attachments: []},
  ]);
});

it('drops the result and skips the remaining pages when it is stopped', async () => {
  const files = [chat.createFile('folio.pdf', createPdfBytes(3))];
  await sendFiles(chat.context, {ledgerId: chat.ledgerId, text: '', files});
  const [draft] = await chat.listDrafts();
  await runDuringRecognition(() => stopRecognition(chat.context, draft));
  expect(chat.recognizeText).toHaveBeenCalledTimes(1);
  expect(await chat.listDrafts()).toEqual([
    {...draft, recognitionStatus: null},
  ]);
});

describe('a file with more text than is stored', () => {
  const ITEM_ROW = 'Room service and laundry  100.00\n';

  async function recognizePages(pages) {
    chat.context.showNotice = jest.fn();
    for (const text of pages) {
      chat.recognizeText.mockResolvedValueOnce({text, qrPayloads: []});
    }
    const files = [chat.createFile('folio.pdf', createPdfBytes(pages.length))];
    await sendFiles(chat.context, {ledgerId: chat.ledgerId, text: '', files});
    await runRecognitionQueue(chat.context);
    const [draft] = await chat.listDrafts();
    const {ocrText} = await findAttachment(
      chat.context.database,
      draft.attachments[0],
    );
    return {draft, ocrText, notices: chat.context.showNotice.mock.calls.flat()};
  }

  it.each([10, 19])(
    'gives its draft the total on the page at index %i',
    async totalIndex => {
      const pages = Array(20)
        .fill(ITEM_ROW.repeat(70), 0, totalIndex)
        .fill('Terms and conditions apply\n'.repeat(90), totalIndex);
      pages[0] = `Hilton Riyadh\n${pages[0]}`;
      pages[totalIndex] = `Grand total  SAR ${totalIndex * 7_000}.00`;
      const {draft, ocrText} = await recognizePages(pages);
      expect(draft).toMatchObject({
        amount: `${totalIndex * 7_000}.00`,
        currency: 'SAR',
        flaggedFields: ['occurredAt'],
      });
      expect(ocrText.startsWith(pages[0])).toBe(true);
      expect(ocrText.endsWith(pages[19].trim())).toBe(true);
    },
  );

  it.each([
    [20_000, []],
    [20_001, [{key: 'attachments.textTruncated', values: {limit: 20_000}}]],
  ])(
    'stores 20,000 of %i characters, with the notices %j',
    async (length, expectedNotices) => {
      const {ocrText, notices} = await recognizePages(['𠮷'.repeat(length)]);
      expect([...ocrText]).toHaveLength(20_000);
      expect(notices).toEqual(expectedNotices);
    },
  );
});

it('resumes after a restart, with the caption and the time of sending', async () => {
  await chat.sendPhoto('yesterday 14:00, business');
  await restartDuringRecognition();
  chat.context.platform.clock.time += 5 * 86_400_000;
  await runRecognitionQueue(chat.context);
  expect(await chat.listDrafts()).toMatchObject([
    {amount: '23.00', kind: 'business', occurredAt: '2027-01-06T11:00:00.000Z'},
  ]);
});

it('stops retrying an attachment after three interrupted attempts', async () => {
  await chat.sendPhoto();
  for (let attempt = 0; attempt < 3; attempt++) {
    await restartDuringRecognition();
  }
  await runRecognitionQueue(chat.context);
  expect(chat.recognizeText).toHaveBeenCalledTimes(3);
  expect(await chat.listDrafts()).toMatchObject([
    {recognitionStatus: 'unreadable'},
  ]);
});

it.each([
  ['', [[{key: 'chat.tooManyDecimals', values: {value: '4.125'}}]]],
  ['4.13 BHD', []],
])(
  'with the caption %j, a total of three decimal places gives the notices %j',
  async (caption, expectedCalls) => {
    chat.context.showNotice = jest.fn();
    chat.recognizeText.mockResolvedValue({
      text: 'COSTA\n2027-01-05 08:15\nTOTAL BHD 4.125',
      qrPayloads: [],
    });
    await chat.sendPhoto(caption);
    await runRecognitionQueue(chat.context);
    expect(chat.context.showNotice.mock.calls).toEqual(expectedCalls);
  },
);
