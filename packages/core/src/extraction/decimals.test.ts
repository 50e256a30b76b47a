import {
  addDecimals,
  multiplyDecimals,
  parseDecimal,
  subtractDecimals,
  toAmount,
} from './decimals';

it.each([
  ['1,234.56', null, '1234.56'],
  ['1.234,56', null, '1234.56'],
  ['1 234,56', null, '1234.56'],
  ["1'250.00", null, '1250'],
  ['1,25,000', null, '125000'],
  ['12,50', null, '12.5'],
  ['45.000', 'IDR', '45000'],
  ['1.250', 'KWD', '1.25'],
  ['0.250', null, '0.25'],
  ['1.2.3', null, null],
])('parses %s in %s as %s', (text, currency, expected) => {
  expect(parseDecimal(text, currency)).toBe(expected);
});

it('calculates without rounding', () => {
  expect(addDecimals('0.1', '0.2')).toBe('0.3');
  expect(multiplyDecimals('45.06', '2.33')).toBe('104.9898');
  expect(subtractDecimals('100', '19.5')).toBe('80.5');
  expect(subtractDecimals('1', '1.01')).toBeNull();
});

it.each([
  ['12.5', '12.50'],
  ['999999999999.99', '999999999999.99'],
  ['1000000000000', null],
  ['3.125', null],
  ['0', null],
])('converts %s to the amount %s', (decimal, expected) => {
  expect(toAmount(decimal)).toBe(expected);
});
