import {recordQueryPlans} from '../../test/support/queryPlans';
import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {getPendingReimbursements, getStatistics} from './statistics';

const TODAY = '2027-01-07';

const EXPENSES = [
  ['2026-12-31T23:59', '50.00', 'food', 'business', 'pending'],
  ['2027-01-01T00:00', '300.00', 'hotels', 'business', 'submitted'],
  ['2027-01-04T12:30', '60.00', 'food', 'personal', null],
  ['2027-01-04T12:59', '40.00', 'food', 'business', 'pending'],
  ['2027-01-06T18:00', '-120.00', 'shopping', 'personal', null],
].map(([localDateTime, amount, category, kind, status]) => ({
  occurredAt: new Date(`${localDateTime}-05:30`).toISOString(),
  utcOffsetMinutes: -330,
  currency: 'CNY',
  rateToCny: '1',
  amount,
  category,
  kind,
  status,
}));

let context;
let ledgerId;

beforeAll(async () => {
  ({context, ledgerId} = await createTestContext());
  await saveTestExpenses(context, ledgerId, EXPENSES);
});

const readStatistics = (selection, database = context.database) =>
  getStatistics(
    {database},
    {
      ledgerId,
      today: TODAY,
      selection: {period: 'month', date: TODAY, ...selection},
    },
  );

it('totals the month with refunds, and lists a negative category without a share', async () => {
  expect(await readStatistics({})).toMatchObject({
    total: '280.00',
    kindTotals: {personal: '-60.00', business: '340.00'},
    previousTotal: '50.00',
    dailyAverage: '40.00',
    categories: [
      {category: 'hotels', total: '300.00', share: 0.75},
      {category: 'food', total: '100.00', share: 0.25},
      {category: 'shopping', total: '-120.00', share: 0},
    ],
    recentExpenses: [
      {amount: '-120.00'},
      {amount: '40.00'},
      {amount: '60.00'},
      {amount: '300.00'},
    ],
  });
});

it.each([
  ['day', '2027-01-04', 24, {'12:00': '100.00'}],
  ['week', '2027-01-03', 7, {'2026-12-31': '50.00', '2027-01-01': '300.00'}],
  ['month', '2026-12-15', 31, {'2026-12-31': '50.00'}],
  ['month', '2028-02-10', 29, {}],
  ['year', TODAY, 12, {'2027-01-01': '280.00'}],
])(
  'divides the %s of %s into %i bars',
  async (period, date, barCount, expectedTotals) => {
    const {bars} = await readStatistics({period, date});
    expect(bars).toHaveLength(barCount);
    expect(bars.filter(bar => bar.total !== '0.00').map(Object.values)).toEqual(
      Object.entries(expectedTotals),
    );
  },
);

it.each([
  [{kind: 'personal'}, '-60.00', '0.00'],
  [{kind: 'business'}, '340.00', '50.00'],
  [{status: 'pending'}, '40.00', '50.00'],
])('applies %j to both periods', async (selection, total, previousTotal) => {
  expect(await readStatistics(selection)).toMatchObject({total, previousTotal});
});

it('counts pending reimbursements of any date', async () => {
  expect(await getPendingReimbursements(context, ledgerId)).toMatchObject({
    count: 2,
    total: '90.00',
  });
});

it.each(['month', 'year'])(
  'reads a %s with four range scans of a covering index',
  async period => {
    const plans = await recordQueryPlans(context.database, database =>
      readStatistics({period}, database),
    );
    expect(plans).toEqual(
      Array(4).fill(
        expect.stringContaining(
          'COVERING INDEX expenses_by_date (ledger_id=? AND local_date>? AND local_date<?)',
        ),
      ),
    );
  },
);
