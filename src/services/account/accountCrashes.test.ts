import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {
  addExpense,
  addReceipt,
  getReceiptBytes,
  listRecords,
} from '../../../test/support/deviceRecords';
import {createSqlJsProvider} from '../../../test/support/sqlJsProvider';
import {createTestDevice} from '../../../test/support/testDevice';
import {createLedger} from '../ledgers';
import {signIn, signOut} from './accounts';

let device, databaseFiles;

async function addLedgerWithReceipt(name) {
  const ledgerId = await createLedger(device.context, name);
  const expense = await addExpense(device, ledgerId, {tags: ['trip']});
  await addReceipt(device, expense);
}

async function resetFixture() {
  databaseFiles = new Map();
  device = await createTestDevice(createFakeServer(), 'Lin', {
    sqlite: createSqlJsProvider(globalThis.SqlJs, databaseFiles),
  });
  await addLedgerWithReceipt('Family');
}

const signInForSync = () => signIn(device.context, 'sync');

async function keepProfileAndAddLedger() {
  await signInForSync();
  await signOut(device.context);
  await addLedgerWithReceipt('Trip');
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it.each([
  ['the first sign-in', async () => {}, signInForSync, ['Family']],
  [
    'a sign-out with unsent work',
    signInForSync,
    () => signOut(device.context),
    ['Family'],
  ],
  [
    'a sign-out after a sync',
    () => signInForSync().then(device.syncAll),
    () => signOut(device.context),
    ['Family'],
  ],
  [
    'a sign-in that merges profiles',
    keepProfileAndAddLedger,
    signInForSync,
    ['Family', 'Trip'],
  ],
])(
  'loses no data and leaves one database after a crash before any storage operation of %s',
  async (_, prepareDevice, runOperation, expectedNames) => {
    let hasCrashed = true;
    for (let operationCount = 0; hasCrashed; operationCount++) {
      await resetFixture();
      await prepareDevice();
      device.process.scheduleCrash(operationCount);
      await Promise.allSettled([runOperation()]);
      hasCrashed = device.process.hasCrashed();
      await device.restartApp();
      await signInForSync();
      await device.syncAll();

      const ledgers = await device.listLedgers();
      expect(ledgers.map(({name}) => name).sort()).toEqual(expectedNames);
      const receipts = await listRecords(device, 'attachment');
      const serverFiles = await Promise.all(
        receipts.map(receipt => device.context.api.downloadAttachment(receipt)),
      );
      expect(serverFiles).toEqual(
        expectedNames.map((_name, index) => getReceiptBytes(receipts[index])),
      );
      await device.stopApp();
      expect(databaseFiles.size).toBe(1);
    }
  },
);
