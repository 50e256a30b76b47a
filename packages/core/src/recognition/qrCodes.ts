/**
 * The QR decoder makes several passes over every pixel, which takes seconds for a whole photo without a JIT. It
 * therefore gets only the regions where three finder patterns form the corners of a square.
 */
import {decodeQRBatch} from 'qr/decode.js';
import {
  areSimilarSizes,
  type FinderPattern,
  findFinderPatterns,
} from './finderPatterns';
import {getDirection, getDistance, scaleSize} from './geometry';
import type {ImageSource, RotatedBox} from './types';

interface CodeRegion extends RotatedBox {
  moduleSize: number;
  /** 0 when the patterns form an isosceles right triangle. */
  distortion: number;
}

const MAX_REGION_COUNT = 8;
const MAX_DISTORTION = 0.5;
// The next three are in modules, measured from the centers of the finder patterns.
const MIN_PATTERN_DISTANCE = 9;
const MAX_PATTERN_DISTANCE = 180;
const REGION_MARGIN = 8;
const PIXELS_PER_MODULE = 4;
const MAX_SIDE_LENGTH = 800;

/** `corner` is the pattern between the other two. */
function getCodeRegion(
  corner: FinderPattern,
  first: FinderPattern,
  second: FinderPattern,
): CodeRegion {
  const angle = getDirection(corner, first);
  const secondAngle = getDirection(corner, second);
  const distances = [getDistance(corner, first), getDistance(corner, second)];
  const distance = Math.max(...distances);
  const distortion =
    1 -
    Math.min(...distances) / distance +
    Math.abs(Math.cos(secondAngle - angle));
  // Rows and columns cross a rotated pattern obliquely, which lengthens its runs.
  const moduleSize =
    corner.moduleSize *
    Math.max(Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle)));
  const sideLength =
    (distance + 2 * REGION_MARGIN * moduleSize) * (1 + distortion);
  return {
    center: {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2},
    width: sideLength,
    height: sideLength,
    angle,
    moduleSize,
    distortion,
  };
}

function locateQrCodes(source: ImageSource): CodeRegion[] {
  const patterns = findFinderPatterns(source.readPixels());
  return patterns
    .flatMap(corner => {
      const neighbors = patterns.filter(pattern => {
        const distance = getDistance(corner, pattern) / corner.moduleSize;
        return (
          areSimilarSizes(corner.moduleSize, pattern.moduleSize) &&
          distance > MIN_PATTERN_DISTANCE &&
          distance < MAX_PATTERN_DISTANCE
        );
      });
      return neighbors.flatMap((first, index) =>
        neighbors
          .slice(index + 1)
          .map(second => getCodeRegion(corner, first, second)),
      );
    })
    .filter(({distortion}) => distortion < MAX_DISTORTION)
    .sort((left, right) => left.distortion - right.distortion)
    .slice(0, MAX_REGION_COUNT);
}

async function decodeRegion(
  source: ImageSource,
  region: CodeRegion,
): Promise<string | undefined> {
  const size = scaleSize(
    region,
    Math.min(
      PIXELS_PER_MODULE / region.moduleSize,
      MAX_SIDE_LENGTH / region.width,
    ),
  );
  // Unlike decodeQR, the batch function yields to the event loop while it works.
  const results = await decodeQRBatch([source.renderRegion(region, size)], {
    maxSize: size,
    effort: Infinity,
    timeLimit: Infinity,
  });
  return results.flat().find(result => typeof result === 'string');
}

export async function decodeQrCodes(source: ImageSource): Promise<string[]> {
  const decodedRegions = new Map<string, CodeRegion>();
  for (const region of locateQrCodes(source)) {
    const isDecoded = [...decodedRegions.values()].some(
      ({center, width}) => getDistance(center, region.center) < width / 2,
    );
    const payload = !isDecoded && (await decodeRegion(source, region));
    if (payload) {
      decodedRegions.set(payload, region);
    }
  }
  return [...decodedRegions.keys()];
}
