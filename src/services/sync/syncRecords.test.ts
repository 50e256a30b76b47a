import {LIMITS} from '@tallygoose/core';
import {ApiError} from '@tallygoose/core/protocol';
import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {
  addComment,
  addExpense,
  addReceipt,
  EMPTY_BACKLOG,
  getBacklog,
  listRecords,
} from '../../../test/support/deviceRecords';
import {recordQueryPlans} from '../../../test/support/queryPlans';
import {saveTestExpenses} from '../../../test/support/testContext';
import {
  createSharedLedger,
  createSignedInDevice,
  syncDevices,
} from '../../../test/support/testDevice';
import {isExpenseUnsynced} from '../../database/backlogRepository';
import {changeExpenseStatus, deleteExpense, updateExpense} from '../expenses';
import {createLedger, deleteLedger, renameLedger} from '../ledgers';
import {syncRecords} from './syncRecords';

const MINUTE_MS = 60_000;

let serverTime, server, owner, member, ledgerId, expense;

function advanceTime(durationMs) {
  serverTime += durationMs;
  owner.platform.clock.time += durationMs;
  member.platform.clock.time += durationMs;
}

const editExpense = (device, changes) =>
  updateExpense(device.context, {...expense, changes});

/** Syncs, and runs `operation` once, while the first response is in flight. */
function syncWithInterleaving({context}, operation) {
  const syncLedgers = jest
    .fn(context.api.syncLedgers)
    .mockImplementationOnce(async request => {
      const response = await context.api.syncLedgers(request);
      await operation();
      return response;
    });
  return syncRecords({...context, api: {syncLedgers}});
}

function listPushedCounts() {
  return server.requests.map(
    ({args: [request]}) =>
      request.ledgers.flatMap(({changes}) => changes).length,
  );
}

beforeEach(async () => {
  serverTime = Date.parse('2027-01-07T06:30:00Z');
  server = createFakeServer({getTime: () => serverTime});
  ({owner, member, ledgerId} = await createSharedLedger(server));
  expense = await addExpense(owner, ledgerId);
  await syncDevices(owner, member);
  server.requests.length = 0;
});

describe('merging', () => {
  it('keeps an offline status change and a later change of the category', async () => {
    await changeExpenseStatus(owner.context, {
      keys: [expense],
      status: 'submitted',
    });
    advanceTime(MINUTE_MS);
    await editExpense(member, {category: 'food'});
    await syncDevices(member, owner, member);
    for (const device of [owner, member]) {
      expect(await listRecords(device, 'expense')).toMatchObject([
        {status: 'submitted', category: 'food'},
      ]);
    }
  });

  it.each([
    ['fast', 60],
    ['slow', -60],
  ])(
    'lets the later edit win when a clock is one hour %s, also after a restart',
    async (_, skewMinutes) => {
      (skewMinutes > 0 ? owner : member).platform.clock.time +=
        skewMinutes * MINUTE_MS;
      await syncDevices(owner, member);
      await Promise.all([owner.restartApp(), member.restartApp()]);
      await editExpense(owner, {merchant: 'Uber'});
      advanceTime(5 * MINUTE_MS);
      await editExpense(member, {merchant: 'Careem'});
      await syncDevices(member, owner);
      expect(await listRecords(owner, 'expense')).toMatchObject([
        {merchant: 'Careem'},
      ]);
    },
  );

  it('keeps the clock offset when the app is suspended before it handles a response', async () => {
    await syncWithInterleaving(owner, () => advanceTime(60 * MINUTE_MS));
    expect(owner.context.getTimestamp()).toBe(serverTime);
  });

  it('pushes an edit that was made while the previous one was in flight', async () => {
    await editExpense(owner, {merchant: 'Uber'});
    await syncWithInterleaving(owner, () =>
      editExpense(owner, {merchant: 'Careem'}),
    );
    await member.syncRecords();
    expect(await listRecords(member, 'expense')).toMatchObject([
      {merchant: 'Careem'},
    ]);
  });

  it('erases the comments and receipts of a deleted expense on both devices', async () => {
    await addComment(member, expense, 'Safe trip');
    await addReceipt(member, expense);
    await syncDevices(member, owner);
    await deleteExpense(owner.context, expense);
    await syncDevices(owner, member);
    for (const type of ['expense', 'attachment', 'comment']) {
      expect([
        await listRecords(owner, type),
        await listRecords(member, type),
      ]).toEqual([[], []]);
    }
    expect(await getBacklog(member)).toEqual(EMPTY_BACKLOG);
  });

  it('does not restore a ledger that was deleted during the request', async () => {
    await addExpense(member, ledgerId);
    await member.syncRecords();
    await syncWithInterleaving(owner, () =>
      deleteLedger(owner.context, ledgerId),
    );
    expect(await listRecords(owner, 'expense')).toEqual([]);
    await syncDevices(owner, member);
    expect(await member.listLedgers()).toEqual([]);
    expect(await getBacklog(owner)).toEqual(EMPTY_BACKLOG);
  });

  it('names the owner of a new ledger after the account', async () => {
    const [{participants}] = await member.listLedgers();
    expect(participants.map(({displayName}) => displayName).sort()).toEqual([
      'Lin',
      'Mum',
    ]);
  });
});

describe('failures', () => {
  it('leaves one expense on each device when the response to a push is lost', async () => {
    await addExpense(owner, ledgerId);
    server.setFault({losesResponse: true});
    await expect(owner.syncRecords()).rejects.toThrow('response was lost');
    server.setFault();
    await syncDevices(owner, member);
    expect(await listRecords(owner, 'expense')).toHaveLength(2);
    expect(await listRecords(member, 'expense')).toEqual(
      await listRecords(owner, 'expense'),
    );
  });

  it.each(['forbidden', 'rate_limited', 'internal_error', 'upgrade_required'])(
    'removes nothing after the error %s',
    async code => {
      await addExpense(member, ledgerId);
      server.setFault({error: new ApiError(code, code)});
      await expect(member.syncRecords()).rejects.toThrow(code);
      expect(await listRecords(member, 'expense')).toHaveLength(2);
      expect(await getBacklog(member)).toEqual({
        ...EMPTY_BACKLOG,
        changeCount: 1,
      });
    },
  );

  it('keeps a ledger beyond the account limit, sends only its record, and syncs it once the account is below the limit', async () => {
    const tablet = await createSignedInDevice(server, 'Lin');
    const extraLedgerId = await createLedger(tablet.context, 'Extra');
    await addExpense(tablet, extraLedgerId);
    for (let count = 1; count < LIMITS.ledgersPerAccount; count++) {
      await createLedger(owner.context, `Ledger ${count}`);
    }
    await syncDevices(owner, tablet);
    expect(await getBacklog(tablet)).toMatchObject({
      changeCount: 2,
      ledgerProblems: [{ledgerId: extraLedgerId, problem: 'ledger_limit'}],
    });
    server.requests.length = 0;
    await tablet.syncRecords();
    expect(listPushedCounts()).toEqual([1]);

    await deleteLedger(owner.context, ledgerId);
    await syncDevices(owner, tablet);
    expect(await getBacklog(tablet)).toEqual(EMPTY_BACKLOG);
  });
});

describe('batches', () => {
  it('sends a renamed new ledger first, then at most 500 changes a request, and reports progress', async () => {
    const newLedgerId = await createLedger(owner.context, 'Trips');
    await saveTestExpenses(owner.context, newLedgerId, Array(1_100).fill({}));
    await renameLedger(owner.context, {
      ledgerId: newLedgerId,
      name: 'Work trips',
    });
    const reportProgress = jest.fn();
    owner.invalidations.length = 0;
    await syncRecords(owner.context, {reportProgress});
    expect(listPushedCounts()).toEqual([1, 500, 500, 101]);
    expect(reportProgress).toHaveBeenLastCalledWith({
      completedCount: 1_002,
      totalCount: 1_103,
    });
    expect(owner.invalidations).toHaveLength(1);
  });

  it('limits a request by its UTF-8 bytes', async () => {
    for (let count = 0; count < LIMITS.attachmentsPerExpense; count++) {
      await addReceipt(owner, expense, {
        ocrText: '票'.repeat(LIMITS.recognizedTextLength),
      });
    }
    await owner.syncRecords();
    expect(listPushedCounts()).toEqual([17, 3]);
  });

  it('invalidates no query when nothing changed', async () => {
    owner.invalidations.length = 0;
    await owner.syncRecords();
    expect(owner.invalidations).toEqual([]);
  });

  it('scans no table that grows with the ledger', async () => {
    await deleteExpense(member.context, await addExpense(member, ledgerId));
    await member.syncRecords();
    await addReceipt(owner, expense);
    const plans = await recordQueryPlans(
      owner.context.database,
      async database => {
        expect(await isExpenseUnsynced(database, expense)).toBe(true);
        await syncRecords({...owner.context, database});
      },
    );
    expect(plans.join('\n')).not.toMatch(
      /SCAN (expenses|attachments|comments|likes|outbox|tombstones)|SEARCH (expenses|attachments|comments|likes|tombstones) .*\(ledger_id=\?\)/,
    );
  });
});
