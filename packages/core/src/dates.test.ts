import {
  addPeriods,
  combineDateAndTime,
  countDaysBetween,
  formatOffsetDateTime,
  getLocalDate,
  getLocalTime,
  getPeriodRange,
} from './dates';

describe('UTC offset conversion', () => {
  it.each([
    [180, '2027-01-31', '22:00', '2027-01-31T22:00:00.000+03:00'],
    [480, '2027-02-01', '03:00', '2027-02-01T03:00:00.000+08:00'],
    [-210, '2027-01-31', '15:30', '2027-01-31T15:30:00.000-03:30'],
  ])(
    'at offset %i gives %s %s',
    (offset, expectedDate, expectedTime, expectedDateTime) => {
      const instant = '2027-01-31T19:00:00.000Z';
      expect(getLocalDate(instant, offset)).toBe(expectedDate);
      expect(getLocalTime(instant, offset)).toBe(expectedTime);
      expect(formatOffsetDateTime(instant, offset)).toBe(expectedDateTime);
      expect(combineDateAndTime(expectedDate, expectedTime, offset)).toBe(
        instant,
      );
    },
  );
});

describe('getPeriodRange', () => {
  it.each([
    ['2027-01-03', 'day', '2027-01-03', '2027-01-03'],
    ['2027-01-03', 'week', '2026-12-28', '2027-01-03'],
    ['2027-01-04', 'week', '2027-01-04', '2027-01-10'],
    ['2028-02-10', 'month', '2028-02-01', '2028-02-29'],
    ['2027-06-15', 'year', '2027-01-01', '2027-12-31'],
  ])(
    'puts %s in the %s from %s to %s',
    (localDate, period, startDate, endDate) => {
      expect(getPeriodRange(localDate, period)).toEqual({startDate, endDate});
    },
  );
});

describe('calendar arithmetic', () => {
  it.each([
    ['2027-01-03', -1, 'week', '2026-12-27'],
    ['2026-12-15', 1, 'month', '2027-01-15'],
    ['2027-03-31', -1, 'month', '2027-02-28'],
    ['2028-02-29', 1, 'year', '2029-02-28'],
  ])('moves %s by %i %s to %s', (localDate, count, period, expectedDate) => {
    expect(addPeriods(localDate, period, count)).toBe(expectedDate);
  });

  it('counts days across a year boundary', () => {
    expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
  });
});
