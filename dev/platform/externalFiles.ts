import {scaleSize} from '@tallygoose/core/recognition';
import type {ExternalFiles} from '../../src/platform/externalFiles';

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Reads object URLs and the page's own assets. Chromium has no HEIC codec. */
export const externalFiles: ExternalFiles = {
  readFile: async (uri, maxByteCount) =>
    readBlob((await fetchBlob(uri)).slice(0, maxByteCount)),

  async transcodeImage(uri, {format, scale, quality}) {
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const {width, height} = scaleSize(bitmap, scale);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return readBlob(
      await canvas.convertToBlob({type: `image/${format}`, quality}),
    );
  },
};
