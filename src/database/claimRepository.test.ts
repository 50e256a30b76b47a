import {createTestExpense} from '@tallygoose/core/testing';
import {recordQueryPlans} from '../../test/support/queryPlans';
import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {addImageReceipt, createSelection} from '../../test/support/testExports';
import {
  changeAttachmentKind,
  removeAttachment,
} from '../services/attachments/attachments';
import {updateExpense} from '../services/expenses';
import {createLedger} from '../services/ledgers';
import {listClaimKeys, readClaimPage, summarizeClaim} from './claimRepository';
import {summarizeExpenses} from './expenseRepository';

let context, ledgerId;

beforeEach(async () => {
  ({context, ledgerId} = await createTestContext());
});

const getSummary = (filter, checkState) =>
  summarizeClaim(
    context.database,
    createSelection(ledgerId, filter, checkState),
  );

it('covers an expense only while it has a receipt or an invoice', async () => {
  const [expense] = await saveTestExpenses(context, ledgerId, [{}]);
  const countCovered = async () => (await getSummary()).coveredCount;
  const attachment = await addImageReceipt(context, expense, {
    kind: 'screenshot',
  });
  expect(await countCovered()).toBe(0);
  await changeAttachmentKind(context, {...attachment, kind: 'invoice'});
  expect(await countCovered()).toBe(1);
  await updateExpense(context, {...expense, changes: {note: 'Client visit'}});
  expect(await countCovered()).toBe(1);
  await removeAttachment(context, attachment);
  expect(await countCovered()).toBe(0);
});

it('covers and indexes an expense that arrives after its receipt', async () => {
  const expense = createTestExpense({ledgerId, tags: ['trip']});
  await addImageReceipt(context, expense);
  await saveTestExpenses(context, ledgerId, [expense]);
  expect(await getSummary({tag: 'trip'})).toMatchObject({
    count: 1,
    coveredCount: 1,
  });
  expect(
    await summarizeExpenses(context.database, {
      ledgerIds: [ledgerId],
      searchText: 'taxi',
    }),
  ).toMatchObject({count: 1});
});

it('totals the checked expenses of a filter, and prefers the settled amount', async () => {
  const otherLedgerId = await createLedger(context, 'Work trips');
  const [taxi] = await saveTestExpenses(
    context,
    ledgerId,
    [
      {amount: '1.00'},
      {amount: '2.00', settledCnyAmount: '2.10', tags: ['Dubai']},
      {amount: '4.00', occurredAt: '2020-05-01T09:00:00.000Z'},
      {amount: '8.00', createdBy: crypto.randomUUID()},
      {amount: '16.00', status: 'submitted'},
      {amount: '32.00', kind: 'personal'},
      {amount: '64.00', ledgerId: otherLedgerId},
    ].map(fields => ({rateToCny: '1', ...fields})),
  );
  const getTotal = async (filter, checkState) =>
    (await getSummary(filter, checkState)).claimedTotal;
  expect(await getTotal()).toBe('15.10');
  expect(await getTotal({authorId: context.userId})).toBe('7.10');
  expect(await getTotal({tag: 'Dubai'})).toBe('2.10');
  expect(await getTotal({status: 'submitted'})).toBe('16.00');
  expect(await getTotal({ledgerIds: [ledgerId, otherLedgerId]})).toBe('79.10');
  expect(
    await getTotal({
      dateRange: {startDate: '2020-05-01', endDate: '2020-05-01'},
    }),
  ).toBe('4.00');
  expect(await getTotal({}, {toggledKeys: [taxi]})).toBe('14.10');
  expect(
    await getTotal({}, {toggledKeys: [taxi], isCheckedByDefault: false}),
  ).toBe('1.00');
});

it.each([0, 29, 30, 31, 65])(
  'lists 65 expenses once each, starting with the %i that have no receipt',
  async missingCount => {
    const expenses = await saveTestExpenses(
      context,
      ledgerId,
      Array.from({length: 65}, (_, index) => ({
        occurredAt: new Date(Date.UTC(2026, 11, 31 - index)).toISOString(),
      })),
    );
    const coveredExpenses = expenses.splice(0, 65 - missingCount);
    for (const expense of coveredExpenses) {
      await addImageReceipt(context, expense);
    }
    const listedIds = [];
    let cursor = null;
    do {
      const page = await readClaimPage(
        context.database,
        createSelection(ledgerId).filter,
        cursor,
      );
      listedIds.push(...page.items.map(({id}) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(listedIds).toEqual(
      [...expenses, ...coveredExpenses].map(({id}) => id),
    );
  },
);

it.each([
  [undefined, ')'],
  [
    {startDate: '2027-01-01', endDate: '2027-01-31'},
    ' AND local_date>? AND local_date<?)',
  ],
])(
  'reads the list, totals and keys of the range %j from a covering index',
  async (dateRange, expectedRange) => {
    const selection = createSelection(ledgerId, {
      authorId: context.userId,
      dateRange,
    });
    const plans = await recordQueryPlans(context.database, async database => {
      await readClaimPage(database, selection.filter, null);
      await summarizeClaim(database, selection);
      await listClaimKeys(database, selection);
    });
    const indexScan = expect.stringContaining(
      `COVERING INDEX expenses_by_coverage (ledger_id=? AND status=? AND has_receipt=?${expectedRange}`,
    );
    expect(plans).toEqual([
      indexScan,
      indexScan,
      expect.stringContaining('INDEX attachments_by_expense'),
      indexScan,
      indexScan,
    ]);
  },
);
