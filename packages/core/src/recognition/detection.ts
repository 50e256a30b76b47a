import {findComponents} from './components';
import {
  estimatePageAngle,
  fitBox,
  getArea,
  getDeviation,
  padBox,
  toImagePoint,
} from './geometry';
import type {RecognitionModels} from './models';
import {computeTextMap} from './textMap';
import type {ImageSource, Point, RotatedBox} from './types';

export interface Detection {
  /** In descending order of width. */
  boxes: RotatedBox[];
  /** The reading direction or its opposite: the detector cannot tell them apart. */
  pageAngle: number;
  /** Image pixels per pixel of the detector's input. */
  pixelSize: number;
}

const MIN_MEAN_PROBABILITY = 0.5;
/** In map pixels. */
const MIN_CORE_HEIGHT = 3;
const MAX_BOX_COUNT = 500;
/** PP-OCR's factor for growing a line's core back to the whole line. */
const UNCLIP_RATIO = 1.6;
/** A line keeps its own direction, as on curved paper, when it is this elongated and this close to the page's. */
const OWN_ANGLE_MIN_ASPECT_RATIO = 6;
const OWN_ANGLE_MAX_DEVIATION = Math.PI / 6;

/** Returns the direction of a component's long axis, from the second moments of its area. */
function getPrincipalAngle(outline: readonly Point[]): number {
  let area = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  for (let index = 0; index < outline.length; index += 2) {
    const start = outline[index]!;
    const length = outline[index + 1]!.x - start.x;
    const x = start.x + length / 2;
    const {y} = start;
    area += length;
    sumX += length * x;
    sumY += length * y;
    sumXY += length * x * y;
    sumSquareDifference += length * (x * x + (length * length) / 12 - y * y);
  }
  const covariance = sumXY - (sumX * sumY) / area;
  const varianceDifference =
    sumSquareDifference - (sumX * sumX - sumY * sumY) / area;
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function getLineAngle(core: RotatedBox, pageAngle: number): number {
  const deviation = getDeviation(core.angle, pageAngle);
  const hasOwnAngle =
    core.width > OWN_ANGLE_MIN_ASPECT_RATIO * core.height &&
    Math.abs(deviation) < OWN_ANGLE_MAX_DEVIATION;
  return hasOwnAngle ? pageAngle + deviation : pageAngle;
}

function unclipBox(core: RotatedBox): RotatedBox {
  const perimeter = 2 * (core.width + core.height);
  return padBox(core, (UNCLIP_RATIO * getArea(core)) / perimeter);
}

/** Finds the text lines inside `region`. The results are in image coordinates. */
export async function detectLines(
  models: RecognitionModels,
  source: ImageSource,
  region: RotatedBox,
): Promise<Detection> {
  const map = await computeTextMap(models, source, region);
  const pixelSize = region.height / map.height;
  const toRegionOffset = ({x, y}: Point) => ({
    x: (x / map.width - 0.5) * region.width,
    y: (y / map.height - 0.5) * region.height,
  });
  const lines = findComponents(map)
    .filter(({meanProbability}) => meanProbability >= MIN_MEAN_PROBABILITY)
    .map(component => {
      const outline = component.outline.map(toRegionOffset);
      return {outline, core: fitBox(outline, getPrincipalAngle(outline))};
    })
    .filter(({core}) => core.height >= MIN_CORE_HEIGHT * pixelSize)
    .sort((left, right) => right.core.width - left.core.width)
    .slice(0, MAX_BOX_COUNT);
  const pageAngle = estimatePageAngle(lines.map(({core}) => core));
  const boxes = lines.map(({outline, core}) => {
    const box = unclipBox(fitBox(outline, getLineAngle(core, pageAngle)));
    return {
      ...box,
      center: toImagePoint(region, box.center),
      angle: region.angle + box.angle,
    };
  });
  return {boxes, pageAngle: region.angle + pageAngle, pixelSize};
}
