import type {ImageSource} from '@tallygoose/core/recognition';
import {
  decodeOnWhite,
  disposeAfter,
  getImageSize,
  readPixels,
  resampleRegion,
  type SkiaApi,
} from './skiaImages';

/** Decodes `bytes`, passes the image to `operation`, and frees it when the returned promise settles. */
export async function withImageSource<Result>(
  skia: SkiaApi,
  bytes: Uint8Array,
  operation: (source: ImageSource) => Promise<Result>,
): Promise<Result> {
  const image = decodeOnWhite(skia, bytes);
  try {
    return await operation({
      ...getImageSize(image),
      readPixels: () => readPixels(image),
      renderRegion: (region, size) =>
        disposeAfter(resampleRegion(skia, image, region, size), readPixels),
    });
  } finally {
    image.dispose();
  }
}
