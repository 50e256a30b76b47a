import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {addExpense} from '../../../test/support/deviceRecords';
import {createSignedInDevice} from '../../../test/support/testDevice';
import {commentDraftTable} from '../../database/commentDraftTable';
import {
  findComposerText,
  saveComposerText,
} from '../../database/threadRepository';
import {sendFiles} from '../fileMessages';
import {createLedger} from '../ledgers';
import {refreshAccount, signIn, signOut} from './accounts';

let server, device, ledgerId, expense;

/** Runs `operation` at the start of the next call of `service[method]`. */
function interceptCall(service, method, operation) {
  const originalMethod = service[method];
  jest.spyOn(service, method).mockImplementationOnce(async (...args) => {
    await operation();
    return originalMethod(...args);
  });
}

beforeEach(async () => {
  server = createFakeServer();
  device = await createSignedInDevice(server, 'Lin');
  ledgerId = await createLedger(device.context, 'Family');
  expense = await addExpense(device, ledgerId);
  await device.syncAll();
});

it('publishes no intermediate state when a request gets a 401 during a sign-out', async () => {
  const {context} = device;
  const states = [];
  context.accountManager.setStateListener(state => states.push(state));
  interceptCall(device.platform.fileStorage, 'deleteDirectory', () =>
    Promise.allSettled([refreshAccount(context)]),
  );
  await signOut(context);
  expect(states).toMatchObject([{account: null, hasProfileFailed: false}]);
});

it('deletes at the next start the files that an import wrote after the sign-out', async () => {
  const {externalFiles, fileStorage} = device.platform;
  interceptCall(fileStorage, 'writeFile', () => signOut(device.context));
  await Promise.allSettled([
    sendFiles(device.context, {
      ledgerId,
      text: '',
      files: [externalFiles.addFile()],
    }),
  ]);
  expect(fileStorage.files.size).toBeGreaterThan(0);
  await device.restartApp();
  expect([...fileStorage.files.keys()]).toEqual([]);
});

describe.each([
  [
    'message',
    (transaction, text) => saveComposerText(transaction, {ledgerId, text}),
    database => findComposerText(database, ledgerId),
  ],
  [
    'comment',
    (transaction, body) =>
      commentDraftTable.upsertRows(transaction, [
        {ledgerId, id: expense.id, parentId: null, body},
      ]),
    async database =>
      (await commentDraftTable.findRow(database, expense))?.body,
  ],
])('with the composer of a %s', (_, saveText, findText) => {
  const typeAndSignOut = text =>
    device.context.database
      .runTransaction(transaction => saveText(transaction, text))
      .then(() => signOut(device.context));

  it('keeps typed text for the next sign-in', async () => {
    await typeAndSignOut('taxi 30');
    await signIn(device.context, 'sync');
    expect(await findText(device.context.database)).toBe('taxi 30');
  });

  it('deletes the profile when the text is empty', async () => {
    await typeAndSignOut('');
    await signIn(device.context, 'sync');
    expect(await device.listLedgers()).toEqual([]);
  });
});
