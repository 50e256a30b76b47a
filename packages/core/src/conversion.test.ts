import {resolveConversion} from './conversion';
import {createTestExpense} from './testing';

const TODAY = '2027-01-08';

const createRateSource = rates => ({
  rateSet: {
    date: '2027-01-07',
    base: 'CNY',
    rates,
    fetchedAt: '2027-01-08T06:00:00.000Z',
  },
  today: TODAY,
});

it.each([
  ['10.25', 'SAR', '19.48'],
  ['-10.25', 'SAR', '-19.48'],
  ['7336.00', 'JPY', '344.79'],
  ['28.00', 'CNY', '28.00'],
])(
  'converts %s %s to %s and ignores the manual rate',
  (amount, currency, cnyAmount) => {
    const rateSource = createRateSource({SAR: '1.9', JPY: '0.047'});
    expect(
      resolveConversion({amount, currency, manualRate: '5'}, rateSource),
    ).toMatchObject({cnyAmount});
  },
);

it('needs a manual rate for a currency that the RateSet lacks', () => {
  const input = {amount: '30.00', currency: 'SAR'};
  expect(
    resolveConversion({...input, manualRate: null}, createRateSource({})),
  ).toBeNull();
  expect(
    resolveConversion({...input, manualRate: '1.9'}, createRateSource({})),
  ).toMatchObject({
    cnyAmount: '57.00',
    rateDate: TODAY,
  });
});

it.each([
  ['100.00', {cnyAmount: '192.00', settledCnyAmount: '195.00'}],
  ['101.00', {cnyAmount: '202.00', settledCnyAmount: null}],
])(
  'recomputes a saved 100.00 SAR only when the amount %s differs',
  (amount, expected) => {
    const saved = createTestExpense({
      amount: '100.00',
      settledCnyAmount: '195.00',
    });
    const input = {amount, currency: 'SAR', manualRate: null};
    expect(
      resolveConversion(input, createRateSource({SAR: '2'}), saved),
    ).toMatchObject(expected);
  },
);
