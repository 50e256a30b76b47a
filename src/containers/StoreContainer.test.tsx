import {
  act,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createFakeServer} from '../../test/fakeApi/fakeServer';
import {
  addExpense,
  addReceipt,
  listRecords,
} from '../../test/support/deviceRecords';
import {createJpegBytes} from '../../test/support/importServices';
import {
  createSignedInDevice,
  createTestIdentity,
} from '../../test/support/testDevice';
import {createTestPlatform} from '../../test/support/testPlatform';
import {PlatformContext} from '../contexts/PlatformContext';
import {useHasSyncBacklog} from '../hooks/useHasSyncBacklog';
import {DatabaseInUseError} from '../platform/sqlite';
import {createHttpApi} from '../services/api/httpApi';
import {createLedger, renameLedger} from '../services/ledgers';
import {createInvite} from '../services/sharing';
import {useSignInMutation, useSignOutMutation} from '../store/accountEndpoints';
import {useUpdateExpenseMutation} from '../store/expenseEndpoints';
import {useAppSelector} from '../store/hooks';
import {
  useCreateLedgerMutation,
  useListLedgersQuery,
} from '../store/ledgerEndpoints';
import {useAcceptInviteMutation} from '../store/sharingEndpoints';
import {
  useDownloadAttachmentQuery,
  useIsExpenseUnsyncedQuery,
} from '../store/syncEndpoints';
import {StoreContainer} from './StoreContainer';

jest.mock('../services/api/httpApi');

let server, platform, owner, expense, receipt, inviteUrl, result, unmount;

function useStoreProbe() {
  const ledgerNames = useListLedgersQuery().data?.map(({name}) => name);
  return {
    mountId: useState(Math.random)[0],
    ledgerNames,
    account: useAppSelector(state => state.account),
    sync: useAppSelector(state => state.sync),
    hasBacklog: useHasSyncBacklog(),
    isUnsynced: useIsExpenseUnsyncedQuery(expense).data,
    download: useDownloadAttachmentQuery(receipt, {
      skip: !ledgerNames?.includes('Family'),
    }),
    signIn: useSignInMutation()[0],
    signOut: useSignOutMutation()[0],
    createLedger: useCreateLedgerMutation()[0],
    updateExpense: useUpdateExpenseMutation()[0],
    acceptInvite: useAcceptInviteMutation()[0],
  };
}

/** Runs `action`, and everything that follows from it before the first retry would. */
async function runAction(action) {
  await act(async () => {
    await action(result.current);
    await jest.advanceTimersByTimeAsync(100);
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function mountProbe() {
  ({result, unmount} = renderHook(useStoreProbe, {
    wrapper: ({children}) => (
      <PlatformContext value={platform}>
        <StoreContainer>{children}</StoreContainer>
      </PlatformContext>
    ),
  }));
  await waitFor(() => expect(result.current?.ledgerNames).toBeDefined());
}

async function joinLedger() {
  await runAction(({signIn}) => signIn('sync'));
  await runAction(({acceptInvite}) =>
    acceptInvite(`快来看我的账本 ${inviteUrl}。`),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  createHttpApi.mockImplementation(server.createApi);
  owner = await createSignedInDevice(server, 'Lin');
  const ledgerId = await createLedger(owner.context, 'Family');
  expense = await addExpense(owner, ledgerId);
  receipt = await addReceipt(owner, expense, {bytes: createJpegBytes()});
  inviteUrl = (await createInvite(owner.context, {ledgerId, role: 'editor'}))
    .url;
  server.requests.length = 0;

  platform = createTestPlatform({identity: createTestIdentity(server, 'Mum')});
  await mountProbe();
  await runAction(probe => probe.createLedger('Mine'));
});

afterEach(async () => {
  await runAction(() => unmount());
  jest.useRealTimers();
});

it('makes no request while signed out, and uploads no ledger after a sign-in for AI Boost', async () => {
  expect(server.requests).toEqual([]);
  await runAction(({signIn}) => signIn('ai_boost'));
  await runAction(probe => probe.createLedger('Trips'));
  expect(server.requests.map(({method}) => method)).toEqual([
    'createNonce',
    'createSession',
  ]);
});

it('keeps the screens mounted on sign-in, and replaces them and their data on sign-out', async () => {
  const {mountId} = result.current;
  await joinLedger();
  expect(result.current.mountId).toBe(mountId);
  expect([...result.current.ledgerNames].sort()).toEqual(['Family', 'Mine']);

  await runAction(({signOut}) => signOut());
  expect(result.current.mountId).not.toBe(mountId);
  expect(result.current).toMatchObject({
    ledgerNames: [],
    account: {account: null},
    sync: {lastSyncedAt: null},
  });
});

it('marks an expense until its edit is sent', async () => {
  await joinLedger();
  await runAction(() => platform.network.setConnected(false));
  await runAction(({updateExpense}) =>
    updateExpense({...expense, changes: {note: 'Late'}}),
  );
  expect(result.current).toMatchObject({
    isUnsynced: true,
    sync: {problem: 'offline'},
  });
  await runAction(() => platform.network.setConnected(true));
  expect(result.current).toMatchObject({
    isUnsynced: false,
    sync: {problem: null},
  });

  await runAction(({updateExpense}) =>
    updateExpense({...expense, changes: {merchant: 'Careem'}}),
  );
  await owner.syncRecords();
  expect(await listRecords(owner, 'expense')).toMatchObject([
    {note: 'Late', merchant: 'Careem'},
  ]);
});

it('downloads a receipt as soon as the other device has uploaded it', async () => {
  await joinLedger();
  expect(result.current.download.error).toEqual({
    key: 'sync.errors.receiptNotUploaded',
  });
  await runAction(owner.syncAll);
  expect(result.current.download.isSuccess).toBe(true);
});

it('reuses the open database, and syncs again, when the app is mounted again', async () => {
  await joinLedger();
  const openDatabase = jest.spyOn(platform.sqlite, 'openDatabase');
  await runAction(() => unmount());
  await mountProbe();
  await runAction(() =>
    renameLedger(owner.context, {
      ledgerId: expense.ledgerId,
      name: 'Home',
    }).then(owner.syncRecords),
  );
  expect(result.current.ledgerNames).toContain('Home');
  expect(openDatabase).not.toHaveBeenCalled();
});

it('opens the store again when the next profile fails to open', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  await joinLedger();
  jest
    .spyOn(platform.sqlite, 'openDatabase')
    .mockRejectedValueOnce(new Error('disk is full'))
    .mockRejectedValueOnce(new Error('disk is full'));
  await runAction(({signOut}) => signOut());
  await waitFor(() =>
    expect(result.current).toMatchObject({
      ledgerNames: [],
      account: {account: null},
    }),
  );
  consoleError.mockRestore();
});

it('reports a failed start in the language of Settings instead of the device’s', async () => {
  await runAction(() => unmount());
  platform = createTestPlatform({languageTag: 'en-GB'});
  await platform.keyValueStorage.setItem('settings', '{"locale": "zh"}');
  jest
    .spyOn(platform.sqlite, 'openDatabase')
    .mockRejectedValue(new DatabaseInUseError());
  ({unmount} = render(
    <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
      <PlatformContext value={platform}>
        <StoreContainer />
      </PlatformContext>
    </SafeAreaInsetsContext>,
  ));
  expect(await screen.findByText('只能打开一个窗口')).toBeVisible();
});
