import {extractRows} from '../../../../../../test/extraction/documents';

describe("a bill's amount", () => {
  it.each([
    [
      'totals by tax rate that add up',
      'Bread  3.10  4  12.40|Total zero-rated:  12.40|Cake  4.00  5  20.00|Total standard-rated (excl. GST):  20.00|GST:  1.20|Total standard-rated (Inc. GST):  21.20|Total zero-rated:  12.40|Total Payable:  33.60',
      '33.60',
    ],
    [
      'a total reduced by returned goods',
      'Bread  2.13  -2  -4.26|Total zero-rated:  -4.26|Cake  4.00  5  20.00|Total standard-rated (excl. GST):  20.00|GST:  1.20|Total standard-rated (Inc. GST):  21.20|Total zero-rated:  -4.26|Total Payable:  16.94',
      '16.94',
    ],
    [
      'totals by section',
      'Steak  40.00|Food Total  40.00|Wine  20.00|Drinks Total  20.00|Tax  6.00|Total  66.00',
      '66.00',
    ],
    [
      'totals by seat',
      'Seat 1|Soup  10.00|Subtotal  10.00|Tax  1.00|Total  11.00|Seat 2|Fish  20.00|Subtotal  20.00|Tax  2.00|Total  22.00|Grand Total  33.00',
      '33.00',
    ],
    [
      'a voucher before the amount due',
      'Shirt  50.00|Total  50.00|Voucher  -10.00|Amount Due  40.00|Cash  50.00|Change  10.00',
      '40.00',
    ],
    [
      'a total after a discount',
      'Shoes  100.00|Total  100.00|Discount  10.00|Total after discount  90.00',
      '90.00',
    ],
    [
      'an unlabelled total below the rounding',
      'Paint  60.31|TOTAL  60.31|ROUNDING ADJ  -0.01|RM 60.30',
      '60.30',
    ],
    [
      'an illegible total label after a subtotal and tax',
      'Lamp  100.00|Sub Total  100.00|GST 6%  6.00|T0  106.00',
      '106.00',
    ],
    [
      'an illegible label after a first total',
      'Lamp  100.00|Total  100.00|GST 6%  6.00|Grnd  106.00',
      '106.00',
    ],
    [
      'a total printed above its label',
      'Bag  15.00|Box  16.00|31.00|TOTAL :|Thank you',
      '31.00',
    ],
    [
      'included tax labelled as a total',
      'Parking|Total  15.00|Total GST Included  0.85|SR 6%  14.15  0.85',
      '15.00',
    ],
    [
      'a payment split between cash and a card',
      'Total  100.00|Cash  40.00|Visa  60.00',
      '100.00',
    ],
    [
      'a split payment with change',
      'Total  100.00|Gift Card  30.00|Cash  80.00|Change  10.00',
      '100.00',
    ],
    [
      'cash without a change row',
      'Lunch  18.50|Total  18.50|Cash  20.00',
      '18.50',
    ],
    [
      'a tip charged to the card',
      'Dinner  50.00|Total  50.00|Tip  7.50|Visa  57.50',
      '57.50',
    ],
    [
      'a product named Total',
      'Colgate Total  8.90|Soap  3.50|Total  12.40',
      '12.40',
    ],
    [
      'a product named Total, paid by card',
      'Colgate Total  8.90|Soap  3.50|Subtotal  12.40|Visa  12.40',
      '12.40',
    ],
    [
      'products named like labels',
      'Cashew nuts  9.00|Q-Tips  3.00|Birthday card  4.00|Oil change kit  5.00|Total  21.00|Cash  50.00|Change  29.00',
      '21.00',
    ],
    [
      'a service named change',
      'Oil change  50.00|Subtotal  50.00|Tax  4.00|Total  54.00|Visa  54.00',
      '54.00',
    ],
    [
      "a gift card's balance",
      'Latte  5.45|Total  5.45|Gift Card  5.45|Change Due  0.00|Card x1234 New Balance  14.55',
      '5.45',
    ],
    [
      'savings and loyalty totals',
      'Total  42.10|Debit  42.10|Total Savings  6.00|Total Points  120.00|Year to date total  1,204.55',
      '42.10',
    ],
    [
      'a coupon in the footer',
      'Burger  $8.00|Total  $8.00|Get $5.00 off a purchase total of $25.00',
      '8.00',
    ],
    [
      'a parking fee',
      'Entry 10:02|Parking fee  RM2.83|Add GST  RM0.17|Total  RM3.00|Paid  RM5.00|Refund  RM2.00',
      '3.00',
    ],
    [
      'a fee as the only amount',
      'City Parking|Parking Fee: AED 12.00',
      '12.00',
    ],
    ['a fee with its payment', 'Fee:  4.00|Paid:  5.00|Change:  1.00', '4.00'],
    [
      'a rounded total without a rounding row',
      'Total incl. tax  23.26|Total  23.25',
      '23.25',
    ],
    [
      'letter-spaced labels',
      'Tea  3.50|Bun  2.40|T O T A L  5.90|C A S H  10.00',
      '5.90',
    ],
    [
      'an illegible total label before cash and change',
      'Tea  15.90|Xqzv  15.90|Cash  50.00|Change  34.10',
      '15.90',
    ],
    [
      'an illegible cash label',
      'Tea  15.90|Subtotal  15.90|Xqzv  50.00|Change  34.10',
      '15.90',
    ],
    [
      'an illegible change label',
      'Tea  15.90|Subtotal  15.90|Cash  50.00|Xqzv  34.10',
      '15.90',
    ],
    [
      'cash of twice the total',
      'Total qty 1  25.00|Subtotal  23.58|Tax  1.42|Total  25.00|Cash  50.00',
      '25.00',
    ],
    [
      'an item named like a total',
      'Colgate Total  12.00|Soap  12.00|Rice  17.00|Subtotal  41.00|Tax  4.10|Total  45.10',
      '45.10',
    ],
    ['an amount padded with asterisks', 'Total  SAR ***283.00', '283.00'],
    [
      'a total in a second currency',
      'Total  AED 367.00|Total in USD  USD 100.00',
      '367.00',
    ],
    [
      'a card conversion to the home currency',
      'Subtotal  EUR 100.00|Total  EUR 100.00|Exchange rate 8.1234|Transaction amount  CNY 812.34',
      '100.00',
    ],
    [
      'a net total before tax',
      'Net Amount  100.00|VAT 15%  15.00|Gross Amount  115.00',
      '115.00',
    ],
    [
      'a payment label as the total',
      'Rice  33.90|Total Payment  33.90|Cash  50.00|Change  16.10',
      '33.90',
    ],
    [
      'change labelled as the balance',
      'Rice  33.90|Total  33.90|Paid  50.00|Balance  16.10',
      '33.90',
    ],
    [
      'labels without spaces',
      'TOTALSALES(EXCLUDINGGST):76.32|TOTALGST:4.58|TOTALSALES(INCLUSIVEOFGST):RM8O.9O',
      '80.90',
    ],
    [
      'a dropped decimal point',
      'Milk  49.90|Fruit  32.55|Total  8245',
      '82.45',
    ],
    [
      'a space after the decimal point',
      'Fish  65.20|T0TAL  RM 65. 20',
      '65.20',
    ],
    [
      'an amount in words with a fraction',
      '价税合计(大写)  壹佰零陆圆零伍分',
      '106.05',
    ],
    [
      'a refund policy',
      'Shirt  25.00|Total  25.00|No refund|Refund within 7 days|GOODS SOLD ARE NOT FOR|REFUND',
      '25.00',
    ],
    [
      'figures beside misread words',
      '价税合计(大写)  壶仟贰佰捌拾圆整  (小写)¥1280.00',
      '1280.00',
    ],
    ['a credit note', 'CREDIT NOTE|Total  SAR 230.00', '-230.00'],
  ])('is read from %s', (_name, rows, expectedAmount) => {
    const draft = extractRows(rows);
    expect(draft.amount).toBe(expectedAmount);
    expect(draft.flaggedFields).not.toContain('amount');
  });

  it.each([
    [
      'a subtotal and tax that disagree',
      'Subtotal  100.00|VAT 15%  15.00|Total  175.00',
      '175.00',
    ],
    [
      'cash and change that disagree',
      'Subtotal  100.00|VAT 15%  15.00|Total  115.00|Cash  200.00|Change  25.00',
      '115.00',
    ],
    [
      'change that is rounded without a rounding row',
      'Subtotal  41.43|Total  41.43|Cash  50.00|Change  8.55',
      '41.43',
    ],
    [
      'a service charge without a new total',
      'Dinner  50.00|Total  50.00|Service charge  5.00',
      '50.00',
    ],
    [
      'a larger total without an adjustment',
      'Subtotal  22.25|Tax  2.11|Total  24.36|Total  33.26',
      '24.36',
    ],
    ['a card payment that disagrees', 'Total  58.00|Visa  53.00', '58.00'],
    ['items that disagree', 'Soup  10.00|Fish  25.00|Total  75.00', '75.00'],
    [
      'a tip without a new total',
      'Dinner  50.00|Total  50.00|Tip  7.50',
      '50.00',
    ],
    [
      'two receipts in one image',
      'Cafe A|Total  12.00|Cafe B|Total  20.00',
      '20.00',
    ],
    [
      'two itemized receipts in one image',
      'Tea  12.00|Total  12.00|Cash  12.00|Cafe B|Cake  20.00|Total  20.00|Cash  20.00',
      '12.00',
    ],
    ['a receipt cut off above its total', 'Soup  10.00|Fish  25.00', '25.00'],
    [
      'a receipt cut off below its tax',
      'Soup  10.00|Fish  25.00|Subtotal  35.00|Tax  3.50',
      '35.00',
    ],
    [
      'a dropped decimal point without evidence',
      'Milk  2 x 24.95|Total  8245',
      '82.45',
    ],
    [
      'an amount in words that disagrees',
      '价税合计(大写)  壹仟贰佰捌拾圆整  (小写)¥1230.00',
      '1230.00',
    ],
    [
      'a negative total without a refund title',
      'Shirt  -25.00|Total  -25.00',
      '25.00',
    ],
    [
      'three decimal places in a two-decimal currency',
      'Total  SAR 115.000',
      '115.00',
    ],
    ['an amount above the limit', 'Total  9,999,999,999,999.00', null],
    [
      'a tax below the sum paid',
      'Fare  210.00|Total paid  241.50|VAT  31.50',
      '241.50',
    ],
    ['a total of zero', 'Total  0.00', null],
  ])('is flagged for %s', (_name, rows, expectedAmount) => {
    const draft = extractRows(rows);
    expect(draft.amount).toBe(expectedAmount);
    expect(draft.flaggedFields).toContain('amount');
  });
});
