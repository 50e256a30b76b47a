import {extractRows} from '../../../../../../test/extraction/documents';

describe("a payment's amount", () => {
  it.each([
    [
      'a balance before it',
      'Available balance SAR 900.00|Purchase of SAR 45.00|Card *4412',
      '45.00',
      false,
    ],
    [
      'a hint about refunds',
      '小卖部|-8.00|当前状态  支付成功|商户单号  可在支持的商户扫码退款',
      '8.00',
      false,
    ],
    [
      'a returns promise',
      '订单详情|交易成功|7天无理由退货|实付款  ¥59.00|退款/售后',
      '59.00',
      false,
    ],
    [
      'a payee named like a label',
      '账单详情|中国税务|-120.00|交易成功',
      '120.00',
      false,
    ],
    [
      'a fee as the payment',
      'Annual fee of AED 300.00 was debited from your card ending 4412',
      '300.00',
      false,
    ],
    ['a refunded payment', '小卖部|-8.00|当前状态  已全额退款', '-8.00', true],
    [
      'two notices',
      'Purchase of SAR 45.00, card *4412|Purchase of SAR 12.00, card *4412',
      '45.00',
      true,
    ],
    [
      'a one-time password',
      'Your OTP is 481203 for a purchase of SAR 99.00 with card *4412',
      '99.00',
      true,
    ],
    [
      'a discount below its list price',
      '小卖部|-90.00|等待发货|订单金额  100.00|周三活动  -10.00',
      '90.00',
      false,
    ],
    [
      'a card number after an integer',
      '消费提醒|交易金额：5（尾号4412借记卡）',
      '5.00',
      false,
    ],
    [
      'its fields in one row',
      'Your card was used. Card number: 4412 Amount: USD 58',
      '58.00',
      false,
    ],
    ['only its discount legible', '付款成功|抵扣金额：红包 1.00', '1.00', true],
    [
      'a cancellation',
      'Purchase Cancellation|Amount: SAR 45|Card *4412',
      '-45.00',
      true,
    ],
    [
      'an unknown type of transaction',
      '交易提醒|交易类型：调账|交易金额：80.00元',
      '80.00',
      true,
    ],
    [
      'a plus sign',
      '账单详情|小卖部|+8.00|交易成功|支付时间  2027-01-06 10:00',
      '8.00',
      true,
    ],
    [
      'a refund of a part',
      '小卖部|-8.00|当前状态  已退款(¥3.00)',
      '8.00',
      true,
    ],
    [
      'a list price before an unknown label',
      '交易提醒|订单金额：8.00元|冻结：99.00元',
      '99.00',
      true,
    ],
    ['a balance alone', 'Your available balance is SAR 900.00', null, true],
  ])(
    'has the expected value and flag with %s',
    (_name, rows, expectedAmount, expectedFlag) => {
      const draft = extractRows(rows);
      expect(draft.amount).toBe(expectedAmount);
      expect(draft.flaggedFields.includes('amount')).toBe(expectedFlag);
    },
  );
});
