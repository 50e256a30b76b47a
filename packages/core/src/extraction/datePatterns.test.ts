import {findDates, findTimes} from './datePatterns';

it('finds no nonexistent date or time', () => {
  expect(findDates('2026-02-30 31/31/2026 1.234.56')).toEqual([]);
  expect(findTimes('25:10 12:60')).toEqual([]);
});
