import {getScaleForArea, toImagePoint} from './geometry';
import type {RecognitionModels, TextMap} from './models';
import type {ImageSource, RotatedBox, Size} from './types';

/** The detector's strides require both sides of its input to be multiples of this. */
const BLOCK_SIZE = 32;
const TARGET_PIXEL_COUNT = 1_000_000;
/** Bounds the detector's memory, which grows with its input. */
const MAX_TILE_PIXEL_COUNT = 1_200_000;
const MAX_PIXEL_COUNT = 8_000_000;
/** A long screenshot or receipt exceeds the target pixel count instead of becoming narrower than this. */
const MIN_WIDTH = 576;
const MAX_WIDTH = 2560;
const MAX_SCALE = 2;
/** Rows of context that are detected above and below a tile, then discarded. */
const TILE_MARGIN = 2 * BLOCK_SIZE;

function roundToBlocks(length: number): number {
  return Math.max(1, Math.round(length / BLOCK_SIZE)) * BLOCK_SIZE;
}

function getMapSize(region: Size): Size {
  const scale = Math.min(
    Math.max(
      getScaleForArea(region, TARGET_PIXEL_COUNT),
      MIN_WIDTH / region.width,
    ),
    getScaleForArea(region, MAX_PIXEL_COUNT),
    MAX_WIDTH / region.width,
    MAX_SCALE,
  );
  return {
    width: roundToBlocks(region.width * scale),
    height: roundToBlocks(region.height * scale),
  };
}

/** Returns the horizontal band of `region` between two fractions of its height. */
function getBand(region: RotatedBox, top: number, bottom: number): RotatedBox {
  const y = ((top + bottom - 1) / 2) * region.height;
  return {
    ...region,
    center: toImagePoint(region, {x: 0, y}),
    height: (bottom - top) * region.height,
  };
}

/** Runs the detector over `region`. A tall region is detected in tiles, whose maps are joined. */
export async function computeTextMap(
  models: RecognitionModels,
  source: ImageSource,
  region: RotatedBox,
): Promise<TextMap> {
  const {width, height} = getMapSize(region);
  const mask = new Uint8Array(width * height);
  const probabilities = new Float32Array(width * height);
  const tileHeight = roundToBlocks(MAX_TILE_PIXEL_COUNT / width);
  for (let top = 0; top < height; top += tileHeight) {
    const inputTop = Math.max(0, top - TILE_MARGIN);
    const inputBottom = Math.min(height, top + tileHeight + TILE_MARGIN);
    const tile = await models.detectText(
      source.renderRegion(
        getBand(region, inputTop / height, inputBottom / height),
        {width, height: inputBottom - inputTop},
      ),
    );
    const start = (top - inputTop) * width;
    const end = start + tileHeight * width;
    mask.set(tile.mask.subarray(start, end), top * width);
    probabilities.set(tile.probabilities.subarray(start, end), top * width);
  }
  return {width, height, mask, probabilities};
}
