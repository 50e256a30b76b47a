import {sumAmounts, toInstant} from '@tallygoose/core';
import {recordQueryPlans} from '../../test/support/queryPlans';
import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {createLedger} from '../services/ledgers';
import {getExpenseDate} from '../utils/getExpenseDate';
import {readExpensePage, summarizeExpenses} from './expenseRepository';

const AUTHOR_ID = crypto.randomUUID();
const DATE_RANGE = {startDate: '2027-01-02', endDate: '2027-01-04'};
const HOUR_MS = 3_600_000;

const getSortKey = expense =>
  getExpenseDate(expense) + expense.occurredAt + expense.id + expense.ledgerId;

let database;
let ledgerIds;
let expenses;

beforeAll(async () => {
  const {context, ledgerId} = await createTestContext();
  database = context.database;
  ledgerIds = [ledgerId, await createLedger(context, 'Work')];
  // Pairs of expenses share an instant, and all ledgers share the ids.
  const overridesList = Array.from({length: 60}, (_, index) => ({
    id: crypto.randomUUID(),
    amount: `${index - 9}.25`,
    occurredAt: toInstant(
      Date.UTC(2027, 0) + Math.floor(index / 2) * 5 * HOUR_MS,
    ),
    utcOffsetMinutes: [180, 480, -300][index % 3],
    kind: index % 4 === 0 ? 'personal' : 'business',
    status: [null, 'pending', 'submitted', 'reimbursed'][index % 4],
    category: index % 5 === 0 ? 'food' : 'hotels',
    merchant: index % 2 === 0 ? 'Hilton' : 'Careem',
    tags: index % 3 === 0 ? ['trip', 'Dubai'] : [],
    createdBy: index % 7 === 0 ? AUTHOR_ID : context.userId,
  }));
  await saveTestExpenses(
    context,
    await createLedger(context, 'Excluded'),
    overridesList,
  );
  expenses = [
    ...(await saveTestExpenses(context, ledgerIds[0], overridesList)),
    ...(await saveTestExpenses(context, ledgerIds[1], overridesList)),
  ].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
});

async function readAllPages(filter, pageSize) {
  const pages = [];
  let cursor = null;
  do {
    const page = await readExpensePage(database, filter, cursor, pageSize);
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

describe('filters', () => {
  it.each([
    ['ledgers', {}, () => true],
    ['tag', {tag: 'Dubai'}, ({tags}) => tags.includes('Dubai')],
    ['kind', {kind: 'personal'}, ({kind}) => kind === 'personal'],
    ['status', {status: 'pending'}, ({status}) => status === 'pending'],
    ['category', {category: 'food'}, ({category}) => category === 'food'],
    ['author', {authorId: AUTHOR_ID}, ({createdBy}) => createdBy === AUTHOR_ID],
    [
      'local date range',
      {dateRange: DATE_RANGE},
      expense => /^2027-01-0[2-4]$/.test(getExpenseDate(expense)),
    ],
    [
      'tag and status',
      {tag: 'trip', status: 'submitted'},
      ({tags, status}) => tags.includes('trip') && status === 'submitted',
    ],
    [
      'search text, tag and author',
      {searchText: 'hilton', tag: 'trip', authorId: AUTHOR_ID},
      ({merchant, tags, createdBy}) =>
        merchant === 'Hilton' && tags.length > 0 && createdBy === AUTHOR_ID,
    ],
  ])('pages and summarizes by %s', async (_, conditions, isSelected) => {
    const filter = {ledgerIds, ...conditions};
    const expected = expenses.filter(isSelected);
    expect(expected.length).toBeGreaterThan(3);
    expect((await readAllPages(filter, 3)).flat()).toEqual(expected);
    expect(await summarizeExpenses(database, filter)).toEqual({
      count: expected.length,
      total: sumAmounts(expected.map(expense => expense.cnyAmount)),
    });
  });

  it('selects nothing without a ledger', async () => {
    const filter = {ledgerIds: []};
    expect(await readAllPages(filter, 3)).toEqual([[]]);
    expect(await summarizeExpenses(database, filter)).toEqual({
      count: 0,
      total: '0.00',
    });
  });

  it('has no cursor after a full last page', async () => {
    const pages = await readAllPages({ledgerIds}, 60);
    expect(pages.map(page => page.length)).toEqual([60, 60]);
  });
});

describe('query plans', () => {
  const CURSOR_RANGE = '(local_date,occurred_at,id)<(?,?,?))';

  it.each([
    [{}, `COVERING INDEX expenses_by_date (ledger_id=? AND ${CURSOR_RANGE}`],
    [
      {tag: 'trip'},
      `expense_tags USING PRIMARY KEY (ledger_id=? AND tag=? AND ${CURSOR_RANGE}`,
    ],
    [
      {status: 'pending'},
      `COVERING INDEX expenses_by_status (ledger_id=? AND status=? AND ${CURSOR_RANGE}`,
    ],
    [
      {searchText: 'hilton'},
      `expense_search USING PRIMARY KEY (ledger_id=? AND ${CURSOR_RANGE}`,
    ],
    [
      {category: 'food', dateRange: DATE_RANGE},
      'COVERING INDEX expenses_by_date (ledger_id=? AND local_date>? AND',
    ],
  ])('seeks to a later page of %j', async (conditions, expectedSeek) => {
    const filter = {ledgerIds, ...conditions};
    const {nextCursor} = await readExpensePage(database, filter, null, 3);
    const plans = await recordQueryPlans(database, queryable =>
      readExpensePage(queryable, filter, nextCursor, 3),
    );
    expect(plans).toEqual([expect.stringContaining(expectedSeek)]);
    expect(plans[0]).toMatch(/candidates USING .* \(ledger_id=\? AND id=\?\)/);
    expect(plans[0]).not.toMatch(/SCAN (?!json_each)/);
    // The one sort merges the ledgers' pages.
    expect(plans[0].match(/TEMP B-TREE/g)).toHaveLength(1);
  });

  it.each([{dateRange: DATE_RANGE}, {status: 'pending'}, {tag: 'trip'}])(
    'summarizes %j without reading the table',
    async conditions => {
      const plans = await recordQueryPlans(database, queryable =>
        summarizeExpenses(queryable, {ledgerIds, ...conditions}),
      );
      expect(plans).toEqual([
        expect.stringContaining('SEARCH expenses USING COVERING INDEX'),
      ]);
    },
  );
});
