import {Skia} from '@shopify/react-native-skia';
import {createTestExpense} from '@tallygoose/core/testing';
import {readFontFiles} from '../../../test/support/exportServices';
import {createImageBytes} from '../../../test/support/importServices';
import {i18n} from '../../i18n';
import {
  decodeOnWhite,
  disposeAfter,
  readPixels,
} from '../../utils/images/skiaImages';
import {createClaimItems} from './claim';
import {createWatermarkRenderer, getWatermarkText} from './watermark';

const RECEIPT_SIZE = {width: 640, height: 96};

const renderWatermark = createWatermarkRenderer(
  Skia,
  readFontFiles().map(bytes => Skia.Data.fromBytes(bytes)),
);

/** Watermarks a grey receipt, and returns the green channel of the receipt's area and of the band. */
async function renderAreas(text) {
  const receiptBytes = createImageBytes('jpeg', RECEIPT_SIZE, canvas =>
    canvas.clear(Skia.Color('gray')),
  );
  const {data} = disposeAfter(
    decodeOnWhite(Skia, await renderWatermark(receiptBytes, text)),
    readPixels,
  );
  const values = Buffer.from(data.filter((_, index) => index % 4 === 1));
  const receiptArea = RECEIPT_SIZE.width * RECEIPT_SIZE.height;
  return {
    receipt: values.subarray(0, receiptArea),
    band: values.subarray(receiptArea),
  };
}

it.each([
  [
    'en',
    {merchant: 'البيك'},
    'No. 1 · 2027-01-06 · البيك\n56.75 SAR · ¥108.96 · Transport',
  ],
  [
    'zh',
    {merchant: '海底捞', settledCnyAmount: '110.20'},
    '序号 1 · 2027-01-06 · 海底捞\n56.75 SAR · ¥108.96 · 银行实扣 ¥110.20 · 交通',
  ],
  [
    'en',
    {merchant: '=1+1\n\u0007A', currency: 'CNY', rateToCny: '1'},
    'No. 1 · 2027-01-06 · =1+1 A\n¥56.75 · Transport',
  ],
])('describes an expense in %s: %j', (locale, overrides, expectedText) => {
  const t = i18n.getFixedT(locale);
  const [item] = createClaimItems(t, 'primary', [
    {...createTestExpense(overrides), attachments: []},
  ]);
  expect(getWatermarkText(t, item)).toBe(expectedText);
});

it('draws below the receipt, in a band that grows with its text', async () => {
  const {receipt, band} = await renderAreas('海'.repeat(120));
  expect(receipt.every(value => Math.abs(value - 128) < 8)).toBe(true);
  expect(band.some(value => value < 80)).toBe(true);
  expect(band.length).toBeGreaterThan(
    3 * (await renderAreas('海')).band.length,
  );
});

it.each([
  ['Chinese', '海底捞', '肯德基'],
  ['Arabic', 'البيك', 'كريما'],
  ['Turkish', 'şğ', 'ğş'],
  ['joined Arabic', 'بيك', 'ب\u200cي\u200cك'],
])('has glyphs for %s', async (_script, text, otherText) => {
  const {band} = await renderAreas(text);
  expect(band.equals((await renderAreas(otherText)).band)).toBe(false);
});
