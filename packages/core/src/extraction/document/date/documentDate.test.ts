import {extractRows} from '../../../../../../test/extraction/documents';

describe("a document's date", () => {
  it.each([
    ['a date joined to its time', '2026-10-2118:42:07', '2026-10-21 18:42'],
    [
      'a year joined to a one-digit hour',
      '20/10/20263:08:19 PM',
      '2026-10-20 15:08',
    ],
    ['letters in place of digits', '2O26-l2-O5 O9:3O', '2026-12-05 09:30'],
    ['spaces in the time', '16-12-26  13 : 49', '2026-12-16 13:49'],
    [
      'a time in another row',
      'Date: 25/12/2026|Cashier: 1|Time: 16:32',
      '2026-12-25 16:32',
    ],
    [
      'opening hours beside the date',
      'Cafe|25/12/2026|Open 09:00-22:00',
      '2026-12-25 12:00',
    ],
    [
      'a due date before the issue date',
      'Due date 2026-12-31|Date 2026-12-01',
      '2026-12-01 12:00',
    ],
    [
      'a return deadline',
      'Return by 2027-01-05|2026-12-06',
      '2026-12-06 12:00',
    ],
    ['the order of the currency', 'Total $5.00|11/12/2026', '2026-11-12 12:00'],
    [
      'the order of another date',
      'Arrival 10/30/2026|Date 11/02/2026|Total SAR 5.00',
      '2026-11-02 12:00',
    ],
    [
      'a Chinese year of two digits',
      '收银员 01|26-11-08 10:00',
      '2026-11-08 10:00',
    ],
    ['a Portuguese month', '5 de março de 2026', '2026-03-05 12:00'],
    ['an apostrophe before the year', "Jun22'26 07:59P", '2026-06-22 19:59'],
    ['a month, a day and a short year', 'Dec 14, 25 10:00', '2025-12-14 10:00'],
    ['a year after the time', 'Sun Dec 14 10:00:05 2025', '2025-12-14 10:00'],
    ['digits without separators', 'Date: 20261108', '2026-11-08 12:00'],
    ['a Japanese era', '令和8年11月8日', '2026-11-08 12:00'],
    ['a Taiwanese era', '民國115年11月8日', '2026-11-08 12:00'],
    ['a Chinese afternoon', '2026年11月8日 下午3:20', '2026-11-08 15:20'],
    ['a payment without a date', '11:58|支付成功|¥25.50', '2027-01-07 12:00'],
    [
      'a payment made yesterday',
      '支付成功|¥25.50|昨天 18:30',
      '2027-01-06 18:30',
    ],
    [
      'a payment with only a day of the month',
      '您尾号4412的卡于19日19时10分消费20元',
      '2026-12-19 19:10',
    ],
  ])('is read from %s', (_name, rows, expectedDateTime) => {
    const draft = extractRows(rows);
    expect(draft.localDateTime).toBe(expectedDateTime);
    expect(draft.flaggedFields).not.toContain('occurredAt');
  });

  it.each([
    ['a bill without a date', 'Total 5.00', '2027-01-07 12:00'],
    ['an ambiguous order of day and month', '11/12/2026', '2026-12-11 12:00'],
    ['a future date', '2027-03-15', '2027-03-15 12:00'],
    [
      'an order that gives a future date',
      'Total SAR 5.00|01/05/2027',
      '2027-01-05 12:00',
    ],
    [
      'a recent date with the year first',
      'Total €5.00|27-01-05 10:00',
      '2027-01-05 10:00',
    ],
    [
      'one time with two dates',
      '18/12/2026 10:00|13/12/2026 10:00',
      '2026-12-18 10:00',
    ],
    [
      'two dates with equal scores',
      '14/12/2026|17/12/2026',
      '2026-12-14 12:00',
    ],
    [
      'a payment with an unreadable date field',
      '交易提醒|交易日期：0915|交易金额：88.00元',
      '2027-01-07 12:00',
    ],
    [
      'a payment whose only date can be a deadline',
      '支付成功|¥25.50|1月20日 17:20起飞',
      '2026-01-20 17:20',
    ],
    [
      'a refund with two dates and no refund label',
      '退款成功|¥25.50|支付时间 2026-12-14 10:00|处理于 2026-12-17',
      '2026-12-14 10:00',
    ],
    ['a misread year', '18/12/2006 10:00', '2006-12-18 10:00'],
    [
      'a payment with an impossible date',
      '支付成功|¥25.50|2026-19-45',
      '2027-01-07 12:00',
    ],
  ])('is flagged for %s', (_name, rows, expectedDateTime) => {
    const draft = extractRows(rows);
    expect(draft.localDateTime).toBe(expectedDateTime);
    expect(draft.flaggedFields).toContain('occurredAt');
  });
});
