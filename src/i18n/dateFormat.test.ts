import {createDateFormat} from './dateFormat';

const WORD_JOINER = '\u2060';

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

it.each([
  ['2027-01-07', '2027-01-07', '7 Jan', '1月7日'],
  ['2027-01-01', '2027-01-07', '1 Jan – 7 Jan', '1月1日 – 1月7日'],
  [
    '2026-01-01',
    '2027-01-07',
    '1 Jan 2026 – 7 Jan 2027',
    '2026年1月1日 – 2027年1月7日',
  ],
  [
    '2027-01-01',
    '2028-01-07',
    '1 Jan 2027 – 7 Jan 2028',
    '2027年1月1日 – 2028年1月7日',
  ],
])(
  'formats the range from %s to %s',
  (startDate, endDate, expectedEnglish, expectedChinese) => {
    const formatRange = locale =>
      createDateFormat(locale, '2027-01-07').formatDateRange({
        startDate,
        endDate,
      });
    expect(formatRange('en')).toBe(expectedEnglish);
    expect(formatRange('zh').replaceAll(WORD_JOINER, '')).toBe(expectedChinese);
  },
);

it('prevents a line break inside each Chinese date of a range', () => {
  const text = createDateFormat('zh', '2027-01-07').formatDateRange({
    startDate: '2027-01-04',
    endDate: '2027-01-10',
  });
  expect(text.replaceAll(WORD_JOINER, '+')).toBe('1+月+4+日+ – 1+月+10+日+');
});
