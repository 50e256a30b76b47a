import {parseAmountInput, parseRateInput} from './moneyInput';

describe('parseAmountInput', () => {
  it.each([
    ['12,50', '12.50'],
    ['1,234.5', '1234.50'],
    ['1,234', '1234.00'],
    ['1,23,456', '123456.00'],
    ['1.234,56', '1234.56'],
    ['1.234.567', '1234567.00'],
    ['1 234,56', '1234.56'],
    ['1\u202f234,56', '1234.56'],
    ['1’234.50', '1234.50'],
    ['１２．５', '12.50'],
    ['12。5', '12.50'],
    ['١٢٫٥', '12.50'],
    ['\u200f-\u200e56.75\u202c', '-56.75'],
    ['.5', '0.50'],
    ['18.', '18.00'],
    ['007', '7.00'],
    [' −200 ', '-200.00'],
    ['999999999999.99', '999999999999.99'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseAmountInput(text)).toEqual({amount: expected, error: null});
  });

  it.each([
    [' ', 'missing'],
    ['abc', 'malformed'],
    ['.', 'malformed'],
    ['1e5', 'malformed'],
    ['12 50', 'malformed'],
    ['1,2,3', 'malformed'],
    ['0,00', 'zero'],
    ['3.125', 'tooManyDecimals'],
    ['1.250', 'tooManyDecimals'],
    ['0,125', 'tooManyDecimals'],
    ['1000000000000', 'tooLarge'],
  ])('rejects %j as %s', (text, expected) => {
    expect(parseAmountInput(text)).toEqual({amount: null, error: expected});
  });
});

describe('parseRateInput', () => {
  it.each([
    ['1.920', '1.92'],
    ['1,925', '1.925'],
    ['０．０４７', '0.047'],
    ['.5', '0.5'],
    ['20', '20'],
    ['10.0', '10'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseRateInput(text)).toBe(expected);
  });

  it.each(['', '0', '0.0', '-1', 'NaN', '1.2.3', '1000000'])(
    'rejects %j',
    text => {
      expect(parseRateInput(text)).toBeNull();
    },
  );
});
