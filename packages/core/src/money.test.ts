import fc from 'fast-check';
import {
  convertToCny,
  fromMinorUnits,
  isWithinAmountLimit,
  negateAmount,
  sumAmounts,
  toFraction,
  toMinorUnits,
} from './money';
import {formatCny, formatMoney} from './moneyFormat';
import {parseAmountInput} from './moneyInput';

const propertyOptions = {seed: 20270107, numRuns: 2000};
const amountArbitrary = fc
  .bigInt(-99_999_999_999_999n, 99_999_999_999_999n)
  .map(fromMinorUnits);
const rateArbitrary = fc
  .tuple(fc.nat(40), fc.integer({min: 1, max: 99_999_999}))
  .map(
    ([integer, fraction]) => `${integer}.${String(fraction).padStart(8, '0')}`,
  );

describe('convertToCny', () => {
  it.each([
    ['56.75', '1.92', '108.96'],
    ['10.25', '1.9', '19.48'],
    ['-10.25', '1.9', '-19.48'],
    ['7336.00', '0.047', '344.79'],
    ['-0.01', '0.00028', '0.00'],
    ['999999999999.99', '1', '999999999999.99'],
  ])('converts %s at %s to %s', (amount, rate, expected) => {
    expect(convertToCny(amount, rate)).toBe(expected);
  });

  it('differs from the exact product by at most half a minor unit', () => {
    fc.assert(
      fc.property(amountArbitrary, rateArbitrary, (amount, rate) => {
        const {numerator, denominator} = toFraction(rate);
        const scaledError =
          toMinorUnits(convertToCny(amount, rate)) * denominator -
          toMinorUnits(amount) * numerator;
        expect(
          2n * scaledError <= denominator && -2n * scaledError <= denominator,
        ).toBe(true);
      }),
      propertyOptions,
    );
  });

  it('gives a refund the exact opposite of its expense', () => {
    fc.assert(
      fc.property(amountArbitrary, rateArbitrary, (amount, rate) => {
        expect(
          sumAmounts([
            convertToCny(amount, rate),
            convertToCny(negateAmount(amount), rate),
          ]),
        ).toBe('0.00');
      }),
      propertyOptions,
    );
  });
});

describe('sumAmounts', () => {
  it('stays exact beyond the precision of a float', () => {
    expect(sumAmounts(Array(1001).fill('999999999999.99'))).toBe(
      '1000999999999989.99',
    );
  });

  it('returns zero for no amounts', () => {
    expect(sumAmounts([])).toBe('0.00');
  });
});

describe('isWithinAmountLimit', () => {
  it.each([
    ['999999999999.99', true],
    ['1000000000000.00', false],
    ['-1000000000000.00', false],
  ])('for %s returns %s', (amount, expected) => {
    expect(isWithinAmountLimit(amount)).toBe(expected);
  });
});

describe('formatMoney', () => {
  it.each([
    ['56.75', 'SAR', '56.75 SAR'],
    ['-200.00', 'EUR', '−200.00 EUR'],
    ['7336.00', 'JPY', '7,336 JPY'],
    ['7336.50', 'JPY', '7,336.50 JPY'],
    ['1234567.80', 'CNY', '¥1,234,567.80'],
    ['18.00', null, '18.00'],
  ])('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  it('puts the sign before the yuan symbol', () => {
    expect(formatCny('-1560.00')).toBe('−¥1,560.00');
  });

  it('produces text that the amount field parses to the same amount', () => {
    fc.assert(
      fc.property(
        amountArbitrary.filter(amount => amount !== '0.00'),
        amount => {
          expect(parseAmountInput(formatMoney(amount, null)).amount).toBe(
            amount,
          );
        },
      ),
      propertyOptions,
    );
  });
});
