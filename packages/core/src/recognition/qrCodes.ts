import {decodeQRBatch} from 'qr/decode.js';
import {getImageBox} from './geometry';
import type {ImageSource} from './types';

export async function decodeQrCodes(source: ImageSource): Promise<string[]> {
  const size = {width: source.width, height: source.height};
  const results = await decodeQRBatch(
    [source.renderRegion(getImageBox(source), size)],
    {maxSize: size, effort: Infinity, timeLimit: Infinity},
  );
  return [
    ...new Set(results.flat().filter(result => typeof result === 'string')),
  ];
}
