import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {getCurrentEntry} from '../platform/widgets';
import {createWidgetSnapshot} from './widgetSnapshot';

const createCnyExpense = (localDate, amount, kind = 'personal') => ({
  occurredAt: `${localDate}T09:00:00.000Z`,
  amount,
  currency: 'CNY',
  rateToCny: '1',
  kind,
});

async function createTestSnapshot(options = {}) {
  const {context, ledgerId} = await createTestContext();
  await saveTestExpenses(context, ledgerId, [
    createCnyExpense('2027-02-28', '1000.00'),
    createCnyExpense('2027-03-02', '100.00'),
    createCnyExpense('2027-03-29', '10.00'),
    createCnyExpense('2027-03-30', '1.00'),
    createCnyExpense('2027-03-30', '-5.00', 'business'),
  ]);
  return createWidgetSnapshot(context, {
    ledgerId,
    ledgerName: 'Family',
    today: '2027-03-30',
    locale: 'en',
    hidesAmounts: false,
    ...options,
  });
}

it.each([
  ['yesterday', '2027-03-29', ['¥10.00', '¥11.00', '¥111.00']],
  ['today', '2027-03-30', ['¥1.00', '¥11.00', '¥111.00']],
  ['the next day', '2027-03-31', ['¥0.00', '¥11.00', '¥111.00']],
  ['the next month', '2027-04-01', ['¥0.00', '¥11.00', '¥0.00']],
  ['the next week', '2027-04-05', ['¥0.00', '¥0.00', '¥0.00']],
  ['the next year', '2028-03-30', ['¥0.00', '¥0.00', '¥0.00']],
])('has the personal totals for %s', async (_name, date, expectedTotals) => {
  const {day, week, month} = getCurrentEntry(await createTestSnapshot(), date);
  expect([day.personal, week.personal, month.personal]).toEqual(expectedTotals);
});

it('separates business from personal and translates the labels', async () => {
  const snapshot = await createTestSnapshot({locale: 'zh'});
  expect(getCurrentEntry(snapshot, '2027-03-30').day).toEqual({
    personal: '¥1.00',
    business: '−¥5.00',
  });
  expect(snapshot.labels).toMatchObject({week: '本周', business: '商务'});
});

it('contains no amount while the app lock is on', async () => {
  expect(
    JSON.stringify(await createTestSnapshot({hidesAmounts: true})),
  ).not.toContain('¥');
});
