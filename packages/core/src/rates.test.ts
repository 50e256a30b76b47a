import {findRate, isRateSetStale} from './rates';

const rateSet = {
  date: '2027-01-08',
  base: 'CNY',
  rates: {SAR: '1.92'},
  fetchedAt: '2027-01-08T16:00:00.000Z',
};

describe('findRate', () => {
  it('returns the rate with the date of its RateSet', () => {
    expect(findRate(rateSet, 'SAR', '2027-01-10')).toEqual({
      rateToCny: '1.92',
      rateDate: '2027-01-08',
    });
  });

  it('returns 1 for CNY without a RateSet', () => {
    expect(findRate(null, 'CNY', '2027-01-10')).toEqual({
      rateToCny: '1',
      rateDate: '2027-01-10',
    });
  });

  it('returns null for a currency that the RateSet lacks', () => {
    expect(findRate(rateSet, 'KWD', '2027-01-10')).toBeNull();
  });
});

describe('isRateSetStale', () => {
  it.each([
    ['2027-01-10', '2027-01-10', false],
    ['2027-01-13', '2027-01-13', false],
    ['2027-01-14', '2027-01-14', true],
    ['2027-01-08', '2027-01-09', true],
  ])('fetched on %s, on %s returns %s', (lastFetchDate, today, expected) => {
    expect(isRateSetStale(rateSet, lastFetchDate, today)).toBe(expected);
  });
});
