import type {Point, RotatedBox, Size} from './types';

/** Below this ratio of width to height, a box is too short to show the direction of its line. */
const MIN_LINE_ASPECT_RATIO = 3;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the angle of the vector from `start` to `end`. */
export function getDirection(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function rotatePoint({x, y}: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

/** Converts `offset`, measured from the center of `box` along its sides, to image coordinates. */
export function toImagePoint(box: RotatedBox, offset: Point): Point {
  const {x, y} = rotatePoint(offset, box.angle);
  return {x: box.center.x + x, y: box.center.y + y};
}

export function getImageBox({width, height}: Size): RotatedBox {
  return {center: {x: width / 2, y: height / 2}, width, height, angle: 0};
}

export function getArea({width, height}: Size): number {
  return width * height;
}

/** Returns the factor for both sides of `size` that gives it `pixelCount` pixels. */
export function getScaleForArea(size: Size, pixelCount: number): number {
  return Math.sqrt(pixelCount / getArea(size));
}

/** Multiplies both sides by `scale` and rounds them to whole pixels. */
export function scaleSize({width, height}: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function padBox(box: RotatedBox, padding: number): RotatedBox {
  return {
    ...box,
    width: box.width + 2 * padding,
    height: box.height + 2 * padding,
  };
}

export function getCorners(box: RotatedBox): Point[] {
  return [-0.5, 0.5].flatMap(x =>
    [-0.5, 0.5].map(y =>
      toImagePoint(box, {x: x * box.width, y: y * box.height}),
    ),
  );
}

/** Returns the smallest box with direction `angle` that contains `points`. */
export function fitBox(points: readonly Point[], angle: number): RotatedBox {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let left = Infinity;
  let right = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  for (const point of points) {
    const x = point.x * cos + point.y * sin;
    const y = point.y * cos - point.x * sin;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return {
    center: rotatePoint({x: (left + right) / 2, y: (top + bottom) / 2}, angle),
    width: right - left,
    height: bottom - top,
    angle,
  };
}

/** Returns the angle between two undirected lines, from -π/2 to π/2. */
export function getDeviation(angle: number, referenceAngle: number): number {
  return Math.atan(Math.tan(angle - referenceAngle));
}

/**
 * Returns the direction of most text lines, or its opposite. It is their width-weighted circular median, which a
 * minority of stamps and vertical labels does not shift.
 */
export function estimatePageAngle(boxes: readonly RotatedBox[]): number {
  const lineBoxes = boxes.filter(
    box => box.width > MIN_LINE_ASPECT_RATIO * box.height,
  );
  let pageAngle = 0;
  let minCost = Infinity;
  for (const {angle} of lineBoxes) {
    let cost = 0;
    for (const box of lineBoxes) {
      cost += box.width * Math.abs(Math.sin(box.angle - angle));
    }
    if (cost < minCost) {
      minCost = cost;
      pageAngle = angle;
    }
  }
  return pageAngle;
}
