import {basename} from 'node:path';
import {fileURLToPath, URL} from 'node:url';
import {Skia} from '@shopify/react-native-skia';
import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {addExpense, getReceiptPath} from '../../../test/support/deviceRecords';
import {openArchive} from '../../../test/support/exportedFiles';
import {createTestShareSheet} from '../../../test/support/exportServices';
import {createPdfBytes} from '../../../test/support/importServices';
import {
  createTestContext,
  saveTestExpenses,
} from '../../../test/support/testContext';
import {
  createSharedLedger,
  syncDevices,
} from '../../../test/support/testDevice';
import {
  addImageReceipt,
  createSelection,
  runTestExport,
} from '../../../test/support/testExports';

let context, ledgerId;

beforeEach(async () => {
  ({context, ledgerId} = await createTestContext());
});

const exportClaim = request =>
  runTestExport(context, {selection: createSelection(ledgerId), ...request});

const addInvoice = (expense, pageCount) =>
  addImageReceipt(context, expense, {
    kind: 'invoice',
    mimeType: 'application/pdf',
    bytes: createPdfBytes(pageCount),
    pageCount,
  });

/** Saves an expense of 6 January with a receipt for each merchant, in this order. */
async function saveReceipts(merchants) {
  const expenses = await saveTestExpenses(
    context,
    ledgerId,
    merchants.map((merchant, index) => ({
      merchant,
      occurredAt: new Date(Date.UTC(2027, 0, 6, 9, index)).toISOString(),
    })),
  );
  return Promise.all(
    expenses.map(expense => addImageReceipt(context, expense)),
  );
}

/** xlsx returns a link's target as its undecoded XML bytes. */
function getLinkedFileName({l: link}) {
  const target = Buffer.from(link.Target, 'latin1')
    .toString()
    .replace('&amp;', '&');
  return basename(fileURLToPath(new URL(target, 'file:///')));
}

it('gives each receipt a distinct, flat and portable name, and links to it', async () => {
  const expectedNames = [
    ['Careem', 'Careem_1'],
    ['Careem', 'Careem_2'],
    ['M/S Al Noor', 'M-S Al Noor_3'],
    ['', 'Transport_4'],
    ['海底捞', '海底捞_5'],
    ['البيك', 'البيك_6'],
    ['=1+1', '=1+1_7'],
    ['%Arabica #2 ☕', '％Arabica ＃2 ☕_8'],
    ['CON', 'CON_9'],
    ['..\\a:*?"<>|', '..-a-------_10'],
    ['A\u0001\r\nB\u202e & [C]', 'A B & [C]_11'],
    ['商'.repeat(120), `${'商'.repeat(40)}_12`],
    ['🍜'.repeat(120), `${'🍜'.repeat(40)}_13`],
  ];
  await saveReceipts(expectedNames.map(([merchant]) => merchant));
  const {fileName, bytes} = await exportClaim();
  const {fileNames, workbook} = await openArchive(bytes);
  const imageNames = expectedNames.map(([, name]) => `2027-01-06_${name}.jpg`);
  expect(fileName).toBe('Expense claim_2027-01-06.zip');
  expect(fileNames).toEqual(['Expense claim_2027-01-06.xlsx', ...imageNames]);

  const linkedCells = Object.values(workbook.sheets.Expenses).filter(
    cell => cell.l,
  );
  expect(linkedCells.map(cell => cell.v)).toEqual(imageNames);
  expect(linkedCells.map(getLinkedFileName)).toEqual(imageNames);
});

it('includes a PDF unchanged beside its watermarked pages', async () => {
  const [expense] = await saveTestExpenses(context, ledgerId, [
    {merchant: 'Rove'},
  ]);
  await addInvoice(expense, 2);
  const {fileNames, readFile, workbook} = await openArchive(
    (await exportClaim()).bytes,
  );
  expect(fileNames.slice(1)).toEqual([
    '2027-01-06_Rove_1.jpg',
    '2027-01-06_Rove_2.jpg',
    '2027-01-06_Rove_1.pdf',
  ]);
  expect(await readFile('2027-01-06_Rove_1.pdf')).toEqual(
    Buffer.from(createPdfBytes(2)),
  );
  expect(workbook.listRecords('Expenses')[0]).toMatchObject({
    Pages: 2,
    'File 3': '2027-01-06_Rove_1.pdf',
  });
});

it('writes each receipt to the file before it decodes the next', async () => {
  await saveReceipts(['A', 'B', 'C']);
  // The first export also decodes each receipt for its thumbnail.
  await exportClaim();
  const shareSheet = createTestShareSheet();
  const decodeSpy = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  const counts = [];
  await exportClaim({
    shareSheet,
    onStateChange: () =>
      counts.push([
        decodeSpy.mock.calls.length,
        [...shareSheet.files.values()][0].length,
      ]),
  });
  decodeSpy.mockRestore();
  expect(counts).toEqual([
    [0, 0],
    [0, 1],
    [1, 2],
    [2, 3],
    [3, 4],
  ]);
});

it('stops at the next receipt when aborted, and leaves no file', async () => {
  await saveReceipts(['A', 'B', 'C']);
  const controller = new AbortController();
  const result = await exportClaim({
    signal: controller.signal,
    onStateChange: ({step, completedCount}) =>
      step === 'writing' && completedCount === 2 && controller.abort(),
  });
  expect(result).toMatchObject({
    fileName: undefined,
    outcome: {step: 'writing', completedCount: 2},
  });
});

it('leaves no file when a write fails', async () => {
  await saveReceipts(['A']);
  const shareSheet = createTestShareSheet();
  const {createFile} = shareSheet;
  shareSheet.createFile = async fileName => ({
    ...(await createFile(fileName)),
    appendBytes: () => Promise.reject(new Error('ENOSPC')),
  });
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await expect(exportClaim({shareSheet})).rejects.toThrow(
    'exporting.errors.failed',
  );
  expect(shareSheet.files.size).toBe(0);
});

it('names the expense of a damaged file, and leaves no file', async () => {
  const [, receipt] = await saveReceipts(['A', 'B']);
  // The first export derives the thumbnails, so the second fails only when it draws the watermark.
  await exportClaim();
  await context.platform.fileStorage.writeFile(
    getReceiptPath({context}, receipt),
    new Uint8Array(10),
  );
  expect(await exportClaim()).toMatchObject({
    fileName: undefined,
    outcome: {
      failures: [
        {
          expense: {merchant: 'B'},
          reason: {key: 'sync.errors.receiptUnreadable'},
        },
      ],
    },
  });
});

it('accepts 1,000 receipts and rejects 1,001', async () => {
  const expenses = await saveTestExpenses(
    context,
    ledgerId,
    Array(50).fill({}),
  );
  for (const expense of expenses) {
    await addInvoice(expense, 20);
  }
  const controller = new AbortController();
  const {outcome} = await exportClaim({
    signal: controller.signal,
    onStateChange: () => controller.abort(),
  });
  expect(outcome.step).toBe('downloading');
  await addImageReceipt(context, expenses[0]);
  await expect(exportClaim()).rejects.toMatchObject({
    localizedMessage: {
      key: 'exporting.errors.tooManyReceipts',
      values: {limit: 1000, total: 1001},
    },
  });
});

it('downloads receipts first, and names each expense whose receipt is unavailable', async () => {
  const {owner, member, ...ledger} = await createSharedLedger(
    createFakeServer(),
    'viewer',
  );
  const addPurchase = async (merchant, occurredAt) =>
    addImageReceipt(
      owner.context,
      await addExpense(owner, ledger.ledgerId, {merchant, occurredAt}),
    );
  await addPurchase('Uploaded', '2027-01-05T09:00:00.000Z');
  await owner.syncAll();
  await addPurchase('Local', '2027-01-06T09:00:00.000Z');
  await owner.syncRecords();
  await member.syncRecords();
  const exportOnMember = () =>
    runTestExport(member.context, {
      selection: createSelection(ledger.ledgerId),
    });
  async function listFailures() {
    const {fileName, outcome} = await exportOnMember();
    expect(fileName).toBeUndefined();
    return outcome.failures.map(({expense, reason}) => [
      expense.merchant,
      reason.key,
    ]);
  }

  member.platform.network.setConnected(false);
  expect(await listFailures()).toEqual([
    ['Uploaded', 'sync.errors.offline'],
    ['Local', 'sync.errors.offline'],
  ]);
  member.platform.network.setConnected(true);
  expect(await listFailures()).toEqual([
    ['Local', 'sync.errors.receiptNotUploaded'],
  ]);
  await syncDevices(owner, member);
  const {fileNames} = await openArchive((await exportOnMember()).bytes);
  expect(fileNames.slice(1)).toEqual([
    '2027-01-05_Uploaded_1.jpg',
    '2027-01-06_Local_2.jpg',
  ]);
});
