import {expect, it} from 'vitest';
import {deriveRates} from './deriveRates';

it('derives cross rates and pegs to 8 significant digits', () => {
  expect(
    deriveRates({CNY: '8.0661', USD: '1.1186', HKD: '8.7393', IDR: '18441.97'}),
  ).toEqual({
    CNY: '1',
    EUR: '8.0661',
    USD: '7.2108886',
    HKD: '0.92296866',
    IDR: '0.00043737735',
    SAR: '1.9229036',
    AED: '1.9634823',
    QAR: '1.9810134',
    BHD: '19.177895',
    OMR: '18.753937',
    JOD: '10.170506',
    MOP: '0.89608608',
  });
});

it.each([
  ['9.999999996', '10'],
  ['100', '100'],
  ['1.23456785', '1.2345679'],
  ['0.00001', '0.00001'],
])('formats %s as %s', (quote, expectedRate) => {
  expect(deriveRates({CNY: quote}).EUR).toBe(expectedRate);
});

it("prefers the feed's quote to a peg, and omits a peg without its anchor", () => {
  const rates = deriveRates({CNY: '8', USD: '1', SAR: '4'});
  expect(rates.SAR).toBe('2');
  expect(rates).not.toHaveProperty('MOP');
});
