import {getLikeId} from '@tallygoose/core';
import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {
  addComment,
  addExpense,
  addReceipt,
  createAuthoredRecord,
  EMPTY_BACKLOG,
  getBacklog,
  listRecords,
  saveRecord,
} from '../../../test/support/deviceRecords';
import {createSqlJsProvider} from '../../../test/support/sqlJsProvider';
import {
  createSignedInDevice,
  createTestDevice,
  shareLedger,
  syncDevices,
} from '../../../test/support/testDevice';
import {readThreadPage} from '../../database/threadRepository';
import {TransportError} from '../api/errors';
import {createLedger, deleteLedger} from '../ledgers';
import {sendMessage} from '../messages';
import {
  deleteAccount,
  refreshAccount,
  signIn,
  signOut,
  updateDisplayName,
} from './accounts';

let server, device, databaseFiles, expense;

const getState = () => device.context.accountManager.getState();

const listLedgerNames = async anyDevice =>
  (await anyDevice.listLedgers()).map(({name}) => name).sort();

async function addLedgerWithReceipt(name) {
  const newExpense = await addExpense(
    device,
    await createLedger(device.context, name),
    {tags: ['trip']},
  );
  await addReceipt(device, newExpense);
  return newExpense;
}

/** Returns a new, synced device of `subject`. */
async function openOtherDevice(subject) {
  const otherDevice = await createSignedInDevice(server, subject);
  await otherDevice.syncAll();
  return otherDevice;
}

beforeEach(async () => {
  server = createFakeServer();
  databaseFiles = new Map();
  device = await createTestDevice(server, 'Lin', {
    sqlite: createSqlJsProvider(globalThis.SqlJs, databaseFiles),
  });
  expense = await addLedgerWithReceipt('Family');
});

describe('signIn', () => {
  it("assigns the device's records to the account, and caps a fast clock's timestamps", async () => {
    const serverTime = device.platform.clock.time;
    device.platform.clock.time += 60 * 60_000;
    const {ledgerId, id: expenseId} = await addExpense(
      device,
      expense.ledgerId,
    );
    const likeId = getLikeId(expenseId, device.context.userId);
    await saveRecord(
      device,
      createAuthoredRecord(device, 'like', {
        ledgerId,
        id: likeId,
        expenseId,
        isLiked: true,
      }),
    );
    await addComment(device, expense, 'Taxi');
    await signIn(device.context, 'sync');
    await device.syncAll();

    const tablet = await openOtherDevice('Lin');
    const createdBy = getState().account.id;
    const cappedExpense = {createdBy, timestamps: {money: serverTime}};
    expect(await listRecords(tablet, 'expense')).toMatchObject([
      cappedExpense,
      cappedExpense,
    ]);
    for (const type of ['attachment', 'comment', 'like']) {
      expect(await listRecords(tablet, type)).toMatchObject([{createdBy}]);
    }
    expect(await getBacklog(device)).toEqual(EMPTY_BACKLOG);
    expect(getState()).toMatchObject({
      isSyncEnabled: true,
      profileGeneration: 0,
    });
  });

  it('sends nothing of a ledger that was deleted before', async () => {
    await deleteLedger(device.context, expense.ledgerId);
    await signIn(device.context, 'sync');
    await device.syncAll();
    expect(JSON.stringify(server.requests)).not.toContain(expense.ledgerId);
  });

  it('leaves the ledgers local after a sign-in for AI Boost, through sign-out and account deletion', async () => {
    for (const endAccount of [signOut, deleteAccount]) {
      await signIn(device.context, 'ai_boost');
      expect(getState()).toMatchObject({
        account: {displayName: 'Lin'},
        isSyncEnabled: false,
      });
      await endAccount(device.context);
      expect([getState().account, await listLedgerNames(device)]).toEqual([
        null,
        ['Family'],
      ]);
    }
  });

  it('turns on sync after a sign-in for AI Boost without a second prompt', async () => {
    const requestCredential = jest.spyOn(
      device.platform.identity,
      'requestCredential',
    );
    await signIn(device.context, 'ai_boost');
    await signIn(device.context, 'sync');
    expect([
      getState().isSyncEnabled,
      requestCredential.mock.calls.length,
    ]).toEqual([true, 1]);
  });

  it('changes nothing when the prompt is cancelled or unavailable', async () => {
    jest
      .spyOn(device.platform.identity, 'requestCredential')
      .mockResolvedValueOnce({status: 'cancelled'})
      .mockResolvedValueOnce({status: 'unavailable'});
    expect(await signIn(device.context, 'sync')).toBe('cancelled');
    await expect(signIn(device.context, 'sync')).rejects.toThrow(
      'sync.errors.signInUnavailable.google',
    );
    expect(getState().account).toBeNull();
  });

  it('keeps the name that the provider returns only once across a failed request and a restart', async () => {
    const credential = {
      identityToken: 'unused',
      displayName: '林薇',
      authorizationCode: null,
    };
    jest
      .spyOn(device.platform.identity, 'requestCredential')
      .mockResolvedValueOnce({status: 'authorized', credential});
    server.setFault({
      method: 'createSession',
      error: new TransportError('unreachable', 'timeout'),
    });
    await expect(signIn(device.context, 'sync')).rejects.toThrow(
      'sync.errors.unreachable',
    );
    server.setFault();
    await device.restartApp();
    await signIn(device.context, 'sync');
    expect(getState().account.displayName).toBe('林薇');
  });
});

describe('signed in', () => {
  beforeEach(() => signIn(device.context, 'sync'));

  it('deletes the synced database, its files and the session on sign-out', async () => {
    await device.syncAll();
    await signOut(device.context);
    expect(await device.listLedgers()).toEqual([]);
    expect([
      databaseFiles.size,
      device.platform.fileStorage.files.size,
    ]).toEqual([0, 0]);
    expect(getState()).toMatchObject({account: null, profileGeneration: 1});
    expect(server.requests.at(-1).method).toBe('deleteSession');
  });

  it('keeps a draft for the next sign-in', async () => {
    await device.syncAll();
    await sendMessage(device.context, {
      ledgerId: expense.ledgerId,
      text: 'taxi 30 SAR',
    });
    await signOut(device.context);
    await signIn(device.context, 'sync');
    const {items} = await readThreadPage(
      device.context.database,
      expense.ledgerId,
      null,
    );
    expect(items.map(({type}) => type)).toContain('draft');
  });

  it('hides unsent work from another account, and merges it with later ledgers on the next sign-in', async () => {
    device.platform.network.setConnected(false);
    await signOut(device.context);
    device.platform.network.setConnected(true);
    device.platform.identity.subject = 'Mum';
    await signIn(device.context, 'sync');
    await device.syncAll();
    expect(await device.listLedgers()).toEqual([]);

    await signOut(device.context);
    await addLedgerWithReceipt('Trip');
    device.platform.identity.subject = 'Lin';
    await signIn(device.context, 'sync');
    await device.syncAll();
    expect(await listLedgerNames(await openOtherDevice('Lin'))).toEqual([
      'Family',
      'Trip',
    ]);
    expect(await listLedgerNames(await openOtherDevice('Mum'))).toEqual([]);
    expect([
      [...databaseFiles.keys()],
      device.platform.fileStorage.files.size,
    ]).toEqual([['primary.db'], 2]);
  });

  it('switches profiles when another account signs in after the session has expired', async () => {
    Object.assign(device.platform.identity, {subject: 'Mum', isSilent: false});
    server.expireSessions();
    await expect(refreshAccount(device.context)).rejects.toThrow(
      'sync.errors.signInRequired',
    );
    await signIn(device.context, 'sync');
    await device.syncAll();
    expect(getState()).toMatchObject({
      account: {displayName: 'Mum'},
      isSyncEnabled: true,
      profileGeneration: 1,
    });
    expect(JSON.stringify(server.requests)).not.toContain(expense.id);
  });

  it('shows a new display name to the other members', async () => {
    const member = await openOtherDevice('Mum');
    await shareLedger(device, member, expense.ledgerId, 'viewer');
    await expect(updateDisplayName(device.context, ' ')).rejects.toThrow(
      'sync.errors.displayNameMissing',
    );
    await updateDisplayName(device.context, ' 小林 ');
    await member.syncAll();
    expect(getState().account.displayName).toBe('小林');
    expect(await listRecords(member, 'participant')).toContainEqual(
      expect.objectContaining({displayName: '小林'}),
    );
  });

  it('erases a deleted account here, and does not let another device renew it', async () => {
    await device.syncAll();
    const tablet = await openOtherDevice('Lin');
    await addExpense(device, expense.ledgerId);
    await deleteAccount(device.context);
    expect([
      databaseFiles.size,
      device.platform.fileStorage.files.size,
    ]).toEqual([0, 0]);
    expect(device.notices).toEqual([{key: 'sync.accountDeleted'}]);
    await expect(syncDevices(tablet)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('deletes nothing when the server does not confirm the deletion', async () => {
    device.platform.network.setConnected(false);
    await expect(deleteAccount(device.context)).rejects.toThrow(
      'sync.errors.offline',
    );
    expect(await listLedgerNames(device)).toEqual(['Family']);
  });
});
