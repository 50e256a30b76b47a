import {isCurrencyCode} from '../currencies';
import {
  findCurrencyTerms,
  getLocalCurrency,
  listCurrencyTerms,
  resolveCurrency,
} from './currency';
import {PLACES_BY_CURRENCY} from './vocabulary/places';
import {TIME_ZONES_BY_CURRENCY} from './vocabulary/timeZones';

it.each([
  ['Asia/Riyadh', 'SAR'],
  ['Australia/Perth', 'AUD'],
  ['America/Argentina/Buenos_Aires', 'ARS'],
  ['UTC', null],
  ['', null],
])('gives the local currency of %j as %s', (timeZone, expected) => {
  expect(getLocalCurrency(timeZone)).toBe(expected);
});

it.each([
  ['sar', [], 'Asia/Qatar', 'SAR', false],
  ['$', [], 'Asia/Riyadh', 'USD', false],
  ['$', [], 'Asia/Singapore', 'SGD', true],
  ['$', ['CAD'], 'America/Toronto', 'CAD', false],
  ['$', ['CAD', 'USD'], 'Asia/Riyadh', 'CAD', true],
  ['块', [], 'Asia/Shanghai', 'CNY', false],
  ['块', [], 'Asia/Riyadh', 'CNY', true],
  ['块', [], 'Africa/Niamey', 'CNY', true],
  ['元', [], 'Asia/Riyadh', 'CNY', false],
  ['kr', [], 'Europe/Stockholm', null, true],
  ['kr', ['NOK'], 'Europe/Oslo', 'NOK', false],
])(
  'resolves %s with the places %j in %s',
  (text, places, timeZone, currency, isFlagged) => {
    const [{value: term}] = findCurrencyTerms(text);
    expect(resolveCurrency(term, places, timeZone)).toEqual({
      currency,
      isFlagged,
    });
  },
);

it('has only ISO 4217 codes in its vocabulary', () => {
  const codes = [
    ...listCurrencyTerms().flatMap(([, term]) => term.currencies),
    ...Object.keys({...PLACES_BY_CURRENCY, ...TIME_ZONES_BY_CURRENCY}),
  ];
  expect(codes.filter(code => !isCurrencyCode(code))).toEqual([]);
});
