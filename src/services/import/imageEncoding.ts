import {LIMITS} from '@tallygoose/core';
import {
  getArea,
  getScaleForArea,
  type Size,
} from '@tallygoose/core/recognition';
import type {ImageServices} from '../../platform';
import {
  decodeOnWhite,
  disposeAfter,
  encodeJpeg,
} from '../../utils/images/skiaImages';
import {createFailureHandler} from './importError';
import type {ImageFile} from './inspectFile';

export const JPEG_QUALITY = 0.85;
/** An A4 page at 250 dpi, which keeps small print and QR codes legible. */
const TARGET_PIXEL_COUNT = 6_000_000;
/** A long screenshot exceeds the target pixel count instead of becoming narrower than this. */
const MIN_SHORT_SIDE_LENGTH = 1080;
/** Android refuses to draw a bitmap of over 100 MB. */
const MAX_PIXEL_COUNT = 20_000_000;
const MAX_SIDE_LENGTH = 30_000;
const THUMBNAIL_PIXEL_COUNT = 400_000;

function getScaleWithinLimits(size: Size, pixelCount: number): number {
  return Math.min(
    1,
    getScaleForArea(size, Math.min(pixelCount, MAX_PIXEL_COUNT)),
    MAX_SIDE_LENGTH / Math.max(size.width, size.height),
  );
}

async function encodeOnWhite(
  {externalFiles, loadSkia}: ImageServices,
  {type, uri}: ImageFile,
  scale: number,
): Promise<Uint8Array> {
  // The system's JPEG encoders turn transparent pixels black, so only camera formats go to them directly.
  const format = type === 'jpeg' || type === 'heic' ? 'jpeg' : 'png';
  // Older systems lack these two codecs.
  const failure =
    type === 'heic' || type === 'avif' ? 'unsupported' : 'corrupt';
  const bytes = await externalFiles
    .transcodeImage(uri, {format, scale, quality: JPEG_QUALITY})
    .catch(createFailureHandler(failure));
  return format === 'jpeg'
    ? bytes
    : disposeAfter(decodeOnWhite(await loadSkia(), bytes), image =>
        encodeJpeg(image, JPEG_QUALITY),
      );
}

/** Returns `image` as an upright JPEG on white, without metadata and within the byte limit of an attachment. */
export async function encodeOriginal(
  imageServices: ImageServices,
  image: ImageFile,
): Promise<Uint8Array> {
  const minScale = MIN_SHORT_SIDE_LENGTH / Math.min(image.width, image.height);
  const pixelCount = Math.max(
    TARGET_PIXEL_COUNT,
    getArea(image) * minScale ** 2,
  );
  for (
    let scale = getScaleWithinLimits(image, pixelCount);
    ;
    scale *= Math.SQRT1_2
  ) {
    const bytes = await encodeOnWhite(imageServices, image, scale);
    if (bytes.length <= LIMITS.attachmentBytes) {
      return bytes;
    }
  }
}

export function encodeThumbnail(
  imageServices: ImageServices,
  image: ImageFile,
): Promise<Uint8Array> {
  return encodeOnWhite(
    imageServices,
    image,
    getScaleWithinLimits(image, THUMBNAIL_PIXEL_COUNT),
  );
}
