import {
  CATEGORIES,
  fromMinorUnits,
  isNegativeAmount,
  sumAmounts,
} from '@tallygoose/core';
import fc from 'fast-check';
import {summarizeClaim} from '../src/database/claimRepository';
import {getMonthTotals} from '../src/services/ledgers';
import {getStatistics} from '../src/services/statistics';
import {sumTotals} from '../src/utils/sumTotals';
import {openArchive, openWorkbook} from './support/exportedFiles';
import {createTestContext, saveTestExpenses} from './support/testContext';
import {createSelection, runTestExport} from './support/testExports';

const TODAY = '2027-01-07';
const JANUARY = {startDate: '2027-01-01', endDate: '2027-01-31'};
const RATES = {CNY: '1', SAR: '1.9', JPY: '0.04712345', KWD: '23.456789'};

/** Its local date is in January, whatever the month is in UTC. */
const expenseArbitrary = fc
  .record({
    minorUnits: fc.integer({min: -1e9, max: 2e9}).filter(Boolean),
    currency: fc.constantFrom(...Object.keys(RATES)),
    category: fc.constantFrom(...CATEGORIES),
    kind: fc.constantFrom('personal', 'business'),
    minuteOfMonth: fc.integer({min: 0, max: 31 * 24 * 60 - 1}),
    utcOffsetMinutes: fc.constantFrom(-720, -330, 0, 180, 480, 840),
  })
  .map(({minorUnits, minuteOfMonth, ...fields}) => ({
    ...fields,
    amount: fromMinorUnits(minorUnits),
    rateToCny: RATES[fields.currency],
    occurredAt: new Date(
      Date.UTC(2027, 0, 1, 0, minuteOfMonth - fields.utcOffsetMinutes),
    ).toISOString(),
  }));

const sumCells = values => sumAmounts(values.map(value => value.toFixed(2)));

/** Returns the sum of a table's rows, and the cached value of its total. */
function getTableTotals(workbook) {
  const values = workbook
    .listRecords('Expenses')
    .map(record => record['Amount (CNY)']);
  return [sumCells(values.slice(0, -1)), sumCells(values.slice(-1))];
}

/** Returns the sums of the category and currency subtotals, and the claimed total. */
function getFormTotals(workbook) {
  const rows = workbook.listRows('Claim form');
  const findIndex = label => rows.findIndex(row => row[0] === label);
  return [
    rows.slice(findIndex('Category') + 1, findIndex('Total')),
    rows.filter(([label]) => label in RATES),
    [rows[findIndex('Total claimed')]],
  ].map(section => sumCells(section.map(row => row.at(-1))));
}

async function getStatisticsTotals(context, ledgerId, kind) {
  const {total, categories, bars} = await getStatistics(context, {
    ledgerId,
    today: TODAY,
    selection: {period: 'month', date: TODAY, kind},
  });
  const slices = categories.filter(({share}) => share > 0);
  const refundedCategories = categories.filter(row =>
    isNegativeAmount(row.total),
  );
  return [
    total,
    sumTotals(categories),
    sumTotals([...slices, ...refundedCategories]),
    sumTotals(bars),
  ];
}

it('gives the same total in the list, pie, bars, Ledger list and workbooks', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(expenseArbitrary, {maxLength: 40, size: 'max'}),
      async overridesList => {
        const {context, ledgerId} = await createTestContext();
        const expenses = await saveTestExpenses(context, ledgerId, [
          {},
          ...overridesList,
        ]);
        await saveTestExpenses(context, ledgerId, [
          {occurredAt: '2027-01-01T05:29:00.000Z', utcOffsetMinutes: -330},
          {occurredAt: '2027-01-31T21:00:00.000Z', utcOffsetMinutes: 180},
        ]);
        const monthTotals = await getMonthTotals(context, TODAY);
        const sumExpenses = items =>
          sumAmounts(items.map(({cnyAmount}) => cnyAmount));

        const timelineFile = await runTestExport(context, {
          filter: {ledgerIds: [ledgerId], dateRange: JANUARY},
        });
        expect(
          new Set([
            monthTotals.byLedgerId[ledgerId],
            ...(await getStatisticsTotals(context, ledgerId)),
            ...getTableTotals(openWorkbook(timelineFile.bytes)),
          ]),
        ).toEqual(new Set([sumExpenses(expenses)]));

        const selection = createSelection(ledgerId, {dateRange: JANUARY});
        const {workbook} = await openArchive(
          (await runTestExport(context, {selection})).bytes,
        );
        expect(
          new Set([
            monthTotals.owned.business,
            (await summarizeClaim(context.database, selection)).claimedTotal,
            ...(await getStatisticsTotals(context, ledgerId, 'business')),
            ...getTableTotals(workbook),
            ...getFormTotals(workbook),
          ]),
        ).toEqual(
          new Set([
            sumExpenses(expenses.filter(({kind}) => kind === 'business')),
          ]),
        );
        await context.database.close();
      },
    ),
    {seed: 20270107, numRuns: 25},
  );
});
