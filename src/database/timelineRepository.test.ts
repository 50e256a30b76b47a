import {combineDateAndTime} from '@tallygoose/core';
import {recordQueryPlans} from '../../test/support/queryPlans';
import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {createTimelineRows} from '../components/timeline/timelineRows';
import {getMonthTotals} from '../services/ledgers';
import {findExpenseEntry, readTimelinePage} from './timelineRepository';

const TABLE_SCAN_PATTERN =
  /SCAN (expense|candidates|attachments|comments|likes)/;

const createTimeFields = (date, time, utcOffsetMinutes = 180) => ({
  occurredAt: combineDateAndTime(date, time, utcOffsetMinutes),
  utcOffsetMinutes,
});

const listDayTotals = pages =>
  createTimelineRows(pages)
    .filter(row => row.type === 'day')
    .map(({date, total}) => [date, total]);

let context;
let ledgerId;

const readPage = (conditions, cursor = null, queryable = context.database) =>
  readTimelinePage(queryable, {ledgerIds: [ledgerId], ...conditions}, cursor);

/** Saves 30 expenses of ¥1.92 with the tag `trip` and one refund of ¥19.20 on each of two days. */
function saveTwoDays() {
  const overridesList = ['2027-01-05', '2027-01-06'].flatMap(date =>
    [
      ...Array(30).fill({amount: '1.00', tags: ['trip']}),
      {amount: '-10.00'},
    ].map(fields => ({...fields, ...createTimeFields(date, '12:00')})),
  );
  return saveTestExpenses(context, ledgerId, overridesList);
}

beforeEach(async () => {
  ({context, ledgerId} = await createTestContext());
});

describe('day totals', () => {
  it.each([
    [{}, '38.40'],
    [{tag: 'trip'}, '57.60'],
  ])(
    'cover a day of %j that continues on the next page',
    async (conditions, total) => {
      await saveTwoDays();
      const firstPage = await readPage(conditions);
      const secondPage = await readPage(conditions, firstPage.nextCursor);
      const expected = [
        ['2027-01-06', total],
        ['2027-01-05', total],
      ];
      expect(firstPage.items).toHaveLength(40);
      expect(listDayTotals([firstPage])).toEqual(expected);
      expect(listDayTotals([firstPage, secondPage])).toEqual(expected);
    },
  );

  it('keep 31 January in Dubai and Riyadh as one January day in Shanghai', async () => {
    await saveTestExpenses(context, ledgerId, [
      {amount: '10.00', ...createTimeFields('2027-01-31', '09:00', 240)},
      {amount: '90.00', ...createTimeFields('2027-01-31', '22:00')},
    ]);
    context.platform.clock.utcOffsetMinutes = 480;
    expect(listDayTotals([await readPage({})])).toEqual([
      ['2027-01-31', '192.00'],
    ]);
    const {byLedgerId} = await getMonthTotals(context, '2027-01-31');
    expect(byLedgerId[ledgerId]).toBe('192.00');
  });
});

describe('query plans', () => {
  function expectChildSeeks(plans) {
    expect(plans.join()).not.toMatch(TABLE_SCAN_PATTERN);
    for (const table of ['attachments', 'likes', 'comments']) {
      expect(plans.join()).toContain(
        `${table}_by_expense (ledger_id=? AND expense_id=?)`,
      );
    }
  }

  it.each([{}, {tag: 'trip'}, {searchText: 'taxi'}])(
    'reads a page of %j in five queries',
    async conditions => {
      await saveTwoDays();
      const plans = await recordQueryPlans(context.database, queryable =>
        readPage(conditions, null, queryable),
      );
      expect(plans).toHaveLength(5);
      expect(plans[4]).toContain('local_date>? AND local_date<?');
      expectChildSeeks(plans);
    },
  );

  it('reads Expense detail in four queries', async () => {
    const [expense] = await saveTwoDays();
    const plans = await recordQueryPlans(context.database, queryable =>
      findExpenseEntry(queryable, expense),
    );
    expect(plans).toHaveLength(4);
    expect(plans[0]).toContain('(ledger_id=? AND id=?)');
    expectChildSeeks(plans);
  });
});
