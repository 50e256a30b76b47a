import {createDateFormat} from './dateFormat';

it.each([
  ['2027-01-06T21:30:00.000Z', 'Today 00:30', '今天 00:30'],
  ['2027-01-06T18:00:00.000Z', 'Yesterday 21:00', '昨天 21:00'],
  ['2027-01-08T06:00:00.000Z', '8 Jan 09:00', '1月8日 09:00'],
  ['2026-12-31T06:00:00.000Z', '31 Dec 2026 09:00', '2026年12月31日 09:00'],
])(
  'formats %s at UTC offset +03:00',
  (instant, expectedEnglish, expectedChinese) => {
    expect(
      createDateFormat('en', '2027-01-07').formatDateTime(instant, 180),
    ).toBe(expectedEnglish);
    expect(
      createDateFormat('zh', '2027-01-07').formatDateTime(instant, 180),
    ).toBe(expectedChinese);
  },
);
