/**
 * Finds the concentric squares in three corners of a QR code. Any line through the center of one crosses dark and
 * light runs of 1, 1, 3, 1 and 1 modules.
 */
import {getDistance} from './geometry';
import {clampValue} from './statistics';
import type {Point, RgbaImage} from './types';

export interface FinderPattern extends Point {
  moduleSize: number;
}

/** A sequence of runs with the proportions of a finder pattern, in pixels along its scan line. */
interface Crossing {
  center: number;
  moduleSize: number;
}

/** The central square of the smallest decodable pattern is higher than this. */
const ROW_STRIDE = 5;
const MIN_MODULE_SIZE = 1.8;
/** Perspective makes the same module size measure differently. */
const MAX_SIZE_RATIO = 1.5;
const MAX_PATTERN_COUNT = 40;
/** In modules. */
const RUN_TOLERANCE = 0.6;
/** The brightness change that makes an edge: above sensor noise, and below the contrast of faded print. */
const MIN_EDGE_CONTRAST = 20;
const MAX_EDGE_CONTRAST = 48;

export function areSimilarSizes(first: number, second: number): boolean {
  return Math.max(first, second) < MAX_SIZE_RATIO * Math.min(first, second);
}

/** Returns where dark and light runs start, alternately, among `count` pixels that are `stride` pixels apart. */
function findEdges(
  data: Uint8Array,
  pixelIndex: number,
  stride: number,
  count: number,
): number[] {
  const edges = [];
  const byteStride = 4 * stride;
  // Values in a dark run are negated, so that each run ends when they fall from its peak.
  let sign = 1;
  let peak = 0;
  let previousPeak = 0;
  let edgeContrast = MIN_EDGE_CONTRAST;
  for (
    let index = 0, greenOffset = 4 * pixelIndex + 1;
    index < count;
    index++, greenOffset += byteStride
  ) {
    const value = sign * data[greenOffset]!;
    if (value > peak) {
      peak = value;
    } else if (peak - value > edgeContrast) {
      edges.push(index);
      edgeContrast = clampValue(
        (peak + previousPeak) / 2,
        MIN_EDGE_CONTRAST,
        MAX_EDGE_CONTRAST,
      );
      previousPeak = peak;
      peak = -value;
      sign = -sign;
    }
  }
  return edges;
}

/** Measures pairs of runs, whose length does not change when ink spreads. */
function findCrossings(edges: number[]): Crossing[] {
  const hasPairLength = (
    index: number,
    moduleCount: number,
    moduleSize: number,
  ) =>
    Math.abs((edges[index + 2]! - edges[index]!) / moduleSize - moduleCount) <
    RUN_TOLERANCE;
  const crossings = [];
  for (let index = 0; index + 5 < edges.length; index += 2) {
    const moduleSize = (edges[index + 5]! - edges[index]!) / 7;
    if (
      moduleSize >= MIN_MODULE_SIZE &&
      hasPairLength(index + 1, 4, moduleSize) &&
      hasPairLength(index + 2, 4, moduleSize) &&
      hasPairLength(index, 2, moduleSize) &&
      hasPairLength(index + 3, 2, moduleSize)
    ) {
      crossings.push({center: edges[index]! + 3.5 * moduleSize, moduleSize});
    }
  }
  return crossings;
}

/** Returns the pattern that `rowCrossing` belongs to, if the column through its center crosses one too. */
function confirmInColumn(
  {data, width, height}: RgbaImage,
  rowCrossing: Crossing,
  y: number,
): FinderPattern | undefined {
  const x = Math.floor(rowCrossing.center);
  const radius = Math.ceil(8 * rowCrossing.moduleSize);
  const top = Math.max(0, y - radius);
  const edges = findEdges(
    data,
    top * width + x,
    width,
    Math.min(height, y + radius) - top,
  );
  const crossing = findCrossings(edges).find(
    ({center, moduleSize}) =>
      Math.abs(top + center - y) < 2 * moduleSize &&
      areSimilarSizes(moduleSize, rowCrossing.moduleSize),
  );
  return (
    crossing && {
      x,
      y: top + crossing.center,
      moduleSize: (crossing.moduleSize + rowCrossing.moduleSize) / 2,
    }
  );
}

/** The result also has some patterns that a code's data modules form by chance. */
export function findFinderPatterns(image: RgbaImage): FinderPattern[] {
  const {data, width, height} = image;
  const patterns: FinderPattern[] = [];
  for (let y = 0; y < height; y += ROW_STRIDE) {
    for (const crossing of findCrossings(
      findEdges(data, y * width, 1, width),
    )) {
      const pattern = confirmInColumn(image, crossing, y);
      if (
        pattern &&
        patterns.every(
          other => getDistance(other, pattern) > 3 * pattern.moduleSize,
        )
      ) {
        patterns.push(pattern);
      }
      if (patterns.length === MAX_PATTERN_COUNT) {
        return patterns;
      }
    }
  }
  return patterns;
}
