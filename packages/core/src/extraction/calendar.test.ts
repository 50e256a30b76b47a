import {
  createSenderClock,
  HOUR_MS,
  resolveDate,
  toOccurredAt,
} from './calendar';
import {findDates} from './datePatterns';

describe('resolveDate', () => {
  const clock = createSenderClock({
    sentAt: '2027-01-07T09:30:00Z',
    timeZone: 'UTC',
  });

  it.each([
    ['2026-12-22', null, '2026-12-22', false],
    ['十二月二十八号', null, '2026-12-28', false],
    ['14th of october 2026', null, '2026-10-14', false],
    ['15-nov-26', null, '2026-11-15', false],
    ['jan 7', null, '2027-01-07', false],
    ['feb 29', null, '2024-02-29', false],
    ['5/16/26', 'dayFirst', '2026-05-16', false],
    ['03/04/2026', 'monthFirst', '2026-03-04', false],
    ['03/04/2026', null, '2026-04-03', true],
    ['2027-01-08', null, '2027-01-08', true],
  ])('reads %s in the order %s', (text, order, expectedDate, expectedFlag) => {
    const {epochDay, isFlagged} = resolveDate(
      findDates(text)[0].value,
      order,
      clock,
    );
    expect([toOccurredAt(epochDay, 0, clock).slice(0, 10), isFlagged]).toEqual([
      expectedDate,
      expectedFlag,
    ]);
  });
});

describe('toOccurredAt', () => {
  it.each([
    [
      'applies the offset before a daylight saving change',
      'America/New_York',
      '2026-03-07T15:00:00.000Z',
    ],
    [
      'keeps the offset of sentAt in an unknown zone',
      'Invalid/Zone',
      '2026-03-07T14:00:00.000Z',
    ],
    [
      'keeps the offset of sentAt when the zone contradicts it',
      'Asia/Tokyo',
      '2026-03-07T14:00:00.000Z',
    ],
  ])('%s', (_title, timeZone, expected) => {
    const clock = createSenderClock({
      sentAt: '2026-03-08T10:15:00-04:00',
      timeZone,
    });
    expect(toOccurredAt(clock.today - 1, 10 * HOUR_MS, clock)).toBe(expected);
  });
});
