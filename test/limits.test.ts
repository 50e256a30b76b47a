/** Each limit through the app's services. server/test/limits.test.ts has the server's side. */
import {LOCALES} from '@tallygoose/core';
import {i18n} from '../src/i18n';
import {describeRejection} from '../src/i18n/describeRejection';
import {translateMessage} from '../src/i18n/labels';
import {updateDisplayName} from '../src/services/account/accounts';
import {addAttachments} from '../src/services/attachments/attachments';
import {updateExpense} from '../src/services/expenses';
import {createLedger} from '../src/services/ledgers';
import {sendMessage} from '../src/services/messages';
import {addComment} from '../src/services/reactions';
import {createFakeServer} from './fakeApi/fakeServer';
import {
  addExpense,
  EMPTY_BACKLOG,
  getBacklog,
  listRecords,
} from './support/deviceRecords';
import {createHeicHeader} from './support/imageFixtures';
import {createJpegBytes, createPdfBytes} from './support/importServices';
import {saveTestExpenses} from './support/testContext';
import {
  createSignedInDevice,
  shareLedger,
  syncDevices,
} from './support/testDevice';

const MEGABYTE = 1024 * 1024;

let server, device, ledgerId, expense;

/** Each character is two UTF-16 code units, and counts once. */
const createText = length => '🪿'.repeat(length);

const editExpense = changes =>
  updateExpense(device.context, {...expense, changes});

const sendText = text => sendMessage(device.context, {ledgerId, text});

const createFile = (bytes, overrides) => ({
  ...device.platform.externalFiles.addFile(bytes),
  ...overrides,
});

/** Rejects with the first file that was left out. */
async function attachFiles(...files) {
  const [rejection] = await addAttachments(device.context, {
    ledgerId,
    expenseId: expense.id,
    files,
  });
  return rejection && Promise.reject(rejection);
}

/** The ledger and its owner exist already, and count as the first. */
async function repeatUpTo(count, operation) {
  for (let index = 1; index < count; index++) {
    await operation(index);
  }
}

/** Returns what the user reads, by language. */
async function describeFailure(operation) {
  const failure = await operation.then(
    () => Promise.reject(new Error('operation must reject')),
    reason => reason,
  );
  return Object.fromEntries(
    LOCALES.map(locale => [
      locale,
      failure.localizedMessage
        ? translateMessage(i18n.getFixedT(locale), failure.localizedMessage)
        : describeRejection(i18n.getFixedT(locale), failure),
    ]),
  );
}

beforeEach(async () => {
  server = createFakeServer();
  device = await createSignedInDevice(server, 'Lin');
  ledgerId = await createLedger(device.context, 'Family');
  expense = await addExpense(device, ledgerId);
});

describe.each([
  [
    'characters of a message',
    2_000,
    /\b2,?000\b/,
    length => sendText(createText(length)),
  ],
  [
    'drafts of a message',
    20,
    /\b20\b/,
    count => sendText('taxi 30 SAR; '.repeat(count)),
  ],
  [
    'minor units of an amount in CNY',
    1e14 - 1,
    /one trillion|万亿/,
    minorUnits =>
      editExpense({amount: (minorUnits / 100).toFixed(2), currency: 'CNY'}),
  ],
  [
    'minor units of an amount in SAR at 1.92',
    52_083_333_333_333,
    /one trillion|万亿/,
    minorUnits =>
      editExpense({amount: (minorUnits / 100).toFixed(2), currency: 'SAR'}),
  ],
  [
    'characters of a ledger name',
    60,
    /\b60\b/,
    length => createLedger(device.context, createText(length)),
  ],
  [
    'characters of a tag',
    60,
    /\b60\b/,
    length => editExpense({tags: [createText(length)]}),
  ],
  [
    'tags of an expense',
    20,
    /\b20\b/,
    length =>
      editExpense({tags: Array.from({length}, (_, index) => `Tag ${index}`)}),
  ],
  [
    'characters of a display name',
    60,
    /\b60\b/,
    length => updateDisplayName(device.context, createText(length)),
  ],
  [
    'characters of a merchant',
    120,
    /\b120\b/,
    length => editExpense({merchant: createText(length)}),
  ],
  [
    'characters of a note',
    500,
    /\b500\b/,
    length => editExpense({note: createText(length)}),
  ],
  [
    'characters of a comment',
    500,
    /\b500\b/,
    length =>
      addComment(device.context, {
        ledgerId,
        expenseId: expense.id,
        parentId: null,
        body: createText(length),
      }),
  ],
  [
    'bytes of an image',
    50 * MEGABYTE,
    /\b50 MB/,
    byteCount => attachFiles(createFile(createJpegBytes(), {byteCount})),
  ],
  [
    'rows of an image with 10,000 columns',
    11_000,
    /\b110\b/,
    height => {
      device.platform.externalFiles.transcodeImage = async () =>
        createJpegBytes();
      return attachFiles(createFile(createHeicHeader(10_000, height)));
    },
  ],
  [
    'pages of a PDF',
    20,
    /\b20\b/,
    count => attachFiles(createFile(createPdfBytes(count))),
  ],
  [
    'bytes of a PDF',
    10 * MEGABYTE,
    /\b10 MB/,
    byteCount =>
      attachFiles(createFile(Buffer.concat([createPdfBytes()], byteCount))),
  ],
  [
    'attachments of an expense',
    20,
    /\b20\b/,
    length => attachFiles(...Array.from({length}, () => createFile())),
  ],
  [
    'ledgers of an account',
    200,
    /\b200\b/,
    count => repeatUpTo(count, () => createLedger(device.context, 'Trip')),
  ],
  [
    'participants of a ledger',
    50,
    /\b50\b/,
    count =>
      repeatUpTo(count, async index => {
        const member = await createSignedInDevice(server, `Member ${index}`);
        await shareLedger(device, member, ledgerId, 'viewer');
        await member.stopApp();
      }),
  ],
])('the %s', (_, limit, limitPattern, applyInput) => {
  it(`may be ${limit}, which is stored and synced`, async () => {
    await applyInput(limit);
    await device.syncAll();
    expect(await getBacklog(device)).toEqual(EMPTY_BACKLOG);
  });

  it('may not be one more, and the message names the limit', async () => {
    expect(await describeFailure(applyInput(limit + 1))).toEqual({
      en: expect.stringMatching(limitPattern),
      zh: expect.stringMatching(limitPattern),
    });
  });
});

it.each([
  [500, 1, 1],
  [501, 2, 1],
  [1_000, 2, 1],
  [1_001, 3, 2],
])(
  'syncs %i expenses in %i pushes and %i pages',
  async (expenseCount, ...expectedRequestCounts) => {
    const otherDevice = await createSignedInDevice(server, 'Lin');
    await syncDevices(device, otherDevice);
    await saveTestExpenses(
      device.context,
      ledgerId,
      Array(expenseCount).fill({}),
    );
    const requestCounts = [];
    for (const {syncRecords} of [device, otherDevice]) {
      server.requests.length = 0;
      await syncRecords();
      requestCounts.push(server.requests.length);
    }
    expect(requestCounts).toEqual(expectedRequestCounts);
    expect(await listRecords(otherDevice, 'expense')).toHaveLength(
      expenseCount + 1,
    );
  },
);
