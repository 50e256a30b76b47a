import {extractRows} from '../../../../../test/extraction/documents';
import {findInvoiceQr} from './invoiceQr';

function createZatcaQr({
  seller = 'مطعم الرياض',
  timestamp = '2026-12-25T15:30:00',
  total = '115.00',
} = {}) {
  const signature = [0xff, 0xfe, 0x00, 0x80];
  const fields = [
    seller,
    '310122393500003',
    timestamp,
    total,
    '15.00',
    signature,
  ].map(value => Buffer.from(value));
  return Buffer.concat(
    fields.flatMap((bytes, index) => [
      Buffer.from([index + 1, bytes.length]),
      bytes,
    ]),
  ).toString('base64');
}

const createFapiaoQr = (type, amount) =>
  `01,${type},051002600111,44123987,${amount},20261009,12345678901234567890,A6A1,`;

describe('a ZATCA code', () => {
  it('gives every field of a receipt whose Arabic is misread', () => {
    expect(
      extractRows('oul aebo|lo,.  11.0|Ce. o.,', {
        qrPayloads: ['https://example.com/menu', createZatcaQr()],
      }),
    ).toMatchObject({
      amount: '115.00',
      currency: 'SAR',
      localDateTime: '2026-12-25 15:30',
      merchant: 'مطعم الرياض',
      category: 'food',
      flaggedFields: [],
    });
  });

  it('flags a printed total that differs', () => {
    expect(
      extractRows('Total  175.00', {qrPayloads: [createZatcaQr()]}),
    ).toMatchObject({amount: '115.00', flaggedFields: ['amount']});
  });

  it('has lower precedence than the English name of a bilingual receipt', () => {
    expect(
      extractRows('Riyadh Restaurant', {qrPayloads: [createZatcaQr()]})
        .merchant,
    ).toBe('Riyadh Restaurant');
  });

  it.each([
    ['2026-12-25T15:30:00Z', '', '2026-12-25 18:30', []],
    ['2026-12-25T15:30:00.000+03:00', '', '2026-12-25 15:30', []],
    ['2026-12-25T15:30:00Z', '25/12/2026 15:30', '2026-12-25 15:30', []],
    ['2026-12-25T22:30:00Z', '26/12/2026 01:30', '2026-12-26 01:30', []],
    ['2026-12-25T22:30:00Z', '', '2026-12-26 01:30', ['occurredAt']],
    ['unknown', '', '2027-01-07 12:00', ['occurredAt']],
  ])(
    'with the timestamp %s and the text %p gives %s',
    (timestamp, rows, localDateTime, flaggedFields) => {
      expect(
        extractRows(rows, {qrPayloads: [createZatcaQr({timestamp})]}),
      ).toMatchObject({localDateTime, flaggedFields});
    },
  );
});

describe('a fapiao code', () => {
  it.each([
    ['10', '441.51', '合计  ¥441.51  ¥26.49|价税合计  ¥468.00', '468.00', []],
    [
      '10',
      '441.51',
      '合计  ¥441.51  ¥26.49|价税合计  ¥488.00',
      '488.00',
      ['amount'],
    ],
    ['10', '441.51', '价税合计  ¥968.00', '968.00', ['amount']],
    ['10', '441.51', '合计  ¥441.51', '441.51', ['amount']],
    ['10', '441.51', '', '441.51', ['amount']],
    ['10', '200.00', '免税|价税合计  ¥200.00', '200.00', []],
    ['32', '468.00', '', '468.00', []],
    ['32', '468.00', '价税合计  ¥488.00', '468.00', ['amount']],
    ['32', '441.51', '合计  ¥441.51  ¥26.49|价税合计  ¥468.00', '468.00', []],
    ['32', '-468.00', '', '-468.00', []],
  ])(
    'of type %s and amount %s, with the text %p, gives %s',
    (type, qrAmount, rows, amount, flaggedFields) => {
      expect(
        extractRows(rows, {qrPayloads: [createFapiaoQr(type, qrAmount)]}),
      ).toMatchObject({
        amount,
        currency: 'CNY',
        localDateTime: '2026-10-09 12:00',
        flaggedFields,
      });
    },
  );
});

describe('findInvoiceQr', () => {
  it.each([
    ['a URL', 'https://example.com/invoice?id=1'],
    ['an empty payload', ''],
    ['Base64 of other data', btoa('hello world')],
    ['a truncated code', createZatcaQr().slice(0, 88)],
    ['invalid UTF-8', createZatcaQr({seller: [0xff, 0xfe]})],
    ['a total that is no number', createZatcaQr({total: '1e5'})],
    ['a fapiao code without an amount', createFapiaoQr('10', '')],
  ])('ignores %s', (_name, payload) => {
    expect(findInvoiceQr([payload])).toBeNull();
  });
});
