import {
  RECOGNIZED_DOCUMENTS,
  TRANSCRIBED_DOCUMENTS,
} from '../../../../../test/extraction/documents';
import {classifyAttachmentKind, isPaymentNotice} from './documentKind';

const documents = [...TRANSCRIBED_DOCUMENTS, ...RECOGNIZED_DOCUMENTS];

describe('classifyAttachmentKind', () => {
  it.each(documents.filter(({input}) => input.source === 'ocr'))(
    'returns $attachmentKind for $id',
    ({input, attachmentKind}) => {
      expect(classifyAttachmentKind(input.text, [])).toBe(attachmentKind);
    },
  );

  it('returns receipt for an unreadable image', () => {
    expect(classifyAttachmentKind('', [])).toBe('receipt');
  });

  it('returns invoice for an unreadable image with a fapiao code', () => {
    expect(
      classifyAttachmentKind('', [
        '01,32,,26312000000123456789,80.00,20261108,,A6A1',
      ]),
    ).toBe('invoice');
  });
});

describe('isPaymentNotice', () => {
  it.each(documents.filter(({input}) => input.source === 'message'))(
    'accepts $id',
    ({input}) => {
      expect(isPaymentNotice(input.text)).toBe(true);
    },
  );

  it.each([
    'Dinner 80 USD, card ending 1234',
    'online purchase of shoes 80 EUR',
    'car payment of 400 USD was debited',
    'Transfer 500 SAR to maid, account balance low',
    'Merchant: Jarir\nAmount: 249 SAR\nDate: yesterday',
    '用尾号1234的卡刷了200块买衣服',
    '充了地铁卡100元 余额120',
    '收到扣款通知 昨天房贷5000元',
  ])('rejects the typed %p', text => {
    expect(isPaymentNotice(text)).toBe(false);
  });
});
