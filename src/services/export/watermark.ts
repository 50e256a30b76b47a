/** Adds a band of text below a receipt, so that no part of the receipt is covered. */
import type {SkData, Skia, SkImage} from '@shopify/react-native-skia';
import {BASE_CURRENCY, formatCny, formatMoney} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import {lightTheme} from '../../styles/theme';
import {
  decodeImage,
  disposeAfter,
  drawOnWhite,
  encodeJpeg,
  getImageSize,
  type SkiaApi,
} from '../../utils/images/skiaImages';
import {joinDetails} from '../../utils/joinDetails';
import type {ClaimItem} from './claim';
import {yieldToEventLoop} from './scheduling';

export type WatermarkRenderer = (
  jpegBytes: Uint8Array,
  text: string,
) => Promise<Uint8Array>;

type TextApi = Pick<
  typeof Skia,
  'ParagraphBuilder' | 'Typeface' | 'TypefaceFontProvider'
>;

export const WATERMARK_JPEG_QUALITY = 0.85;
/** A narrower receipt is centred, so that the text stays legible. */
const MIN_WIDTH = 640;
const CHARACTERS_PER_LINE = 28;

export function getWatermarkText(t: TFunction, item: ClaimItem): string {
  const {number, amount, currency, cnyAmount, settledCnyAmount} = item;
  const merchant = item.merchant.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  // The merchant ends its line, so that right-to-left text has nothing to reorder.
  return [
    joinDetails(
      t('workbook.watermark.number', {number}),
      item.localDate,
      merchant,
    ),
    joinDetails(
      currency !== BASE_CURRENCY && formatMoney(amount, currency),
      formatCny(cnyAmount),
      settledCnyAmount &&
        t('workbook.watermark.settled', {amount: formatCny(settledCnyAmount)}),
      t(`categories.${item.category}`),
    ),
  ].join('\n');
}

/** Each character is drawn in the first of `fonts` that has it. */
export function createWatermarkRenderer(
  skia: SkiaApi & TextApi,
  fonts: readonly SkData[],
): WatermarkRenderer {
  const {colors} = lightTheme;
  const fontProvider = skia.TypefaceFontProvider.Make();
  const fontFamilies = fonts.map((data, fontIndex) => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) {
      throw new Error(`fonts[${fontIndex}] is not a font file`);
    }
    const fontFamily = `Watermark${fontIndex}`;
    fontProvider.registerFont(typeface, fontFamily);
    return fontFamily;
  });
  // It is reused, because on a phone a builder has no dispose method.
  const builder = skia.ParagraphBuilder.Make({}, fontProvider);

  function createParagraph(text: string, fontSize: number) {
    builder.reset();
    builder.pushStyle({
      color: skia.Color(colors.text),
      fontFamilies,
      fontSize,
      heightMultiplier: 1.5,
    });
    builder.addText(text);
    return builder.build();
  }

  function appendBand(image: SkImage, text: string): SkImage {
    const imageSize = getImageSize(image);
    const width = Math.max(imageSize.width, MIN_WIDTH);
    // The shorter side sets the size, so that the band of a landscape invoice stays in proportion.
    const fontSize =
      Math.max(Math.min(width, imageSize.height), MIN_WIDTH) /
      CHARACTERS_PER_LINE;
    return disposeAfter(createParagraph(text, fontSize), paragraph => {
      paragraph.layout(width - 2 * fontSize);
      const height = Math.ceil(
        imageSize.height + paragraph.getHeight() + fontSize,
      );
      return drawOnWhite(skia, {width, height}, canvas => {
        canvas.clear(skia.Color(colors.accentTint));
        canvas.drawImage(image, Math.floor((width - imageSize.width) / 2), 0);
        paragraph.paint(canvas, fontSize, imageSize.height + fontSize / 2);
      });
    });
  }

  return async (jpegBytes, text) => {
    const image = disposeAfter(decodeImage(skia, jpegBytes), receipt =>
      appendBand(receipt, text),
    );
    await yieldToEventLoop();
    return disposeAfter(image, () => encodeJpeg(image, WATERMARK_JPEG_QUALITY));
  };
}
