/** Arranges text segments as the rows that a reader sees. PP-OCR and Apple Vision both feed it. */
import {estimatePageAngle, getDeviation, rotatePoint} from './geometry';
import {getMean, getSum} from './statistics';
import type {RotatedBox, Size, TextSegment} from './types';

/** A segment in the upright page. `x` and `y` are its center, and `slope` is its line's rise per pixel. */
interface Cell extends Size {
  text: string;
  x: number;
  y: number;
  slope: number;
}

// The next four are in line heights.
const MAX_ROW_OFFSET = 0.5;
const MAX_CELL_OVERLAP = 1;
const MIN_COLUMN_GAP = 0.5;
const SLOPE_RADIUS = 3;

const MIN_SLOPE_ASPECT_RATIO = 5;
const MAX_SLOPE = 0.25;

function getReadingAngle(boxes: RotatedBox[]): number {
  const angle = estimatePageAngle(boxes);
  const agreement = getSum(
    boxes.map(box => box.width * Math.cos(box.angle - angle)),
  );
  return agreement < 0 ? angle + Math.PI : angle;
}

function createCells(segments: readonly TextSegment[]): Cell[] {
  const angle = getReadingAngle(segments.map(({box}) => box));
  return segments.map(({text, box}) => ({
    text,
    ...rotatePoint(box.center, -angle),
    width: box.width,
    height: box.height,
    slope: Math.tan(getDeviation(box.angle, angle)),
  }));
}

/**
 * Perspective and curled paper tilt each row differently. This moves each cell along the slope of the long lines
 * near it to the page's center line, so that a label and its distant amount get the same `y`.
 */
function levelCells(cells: Cell[]): Cell[] {
  const centerX = getMean(cells.map(({x}) => x));
  const longLines = cells.filter(
    ({width, height, slope}) =>
      width > MIN_SLOPE_ASPECT_RATIO * height && Math.abs(slope) < MAX_SLOPE,
  );
  return cells.map(cell => {
    // The initial weight favors the page's own direction where no long line is near.
    let weightSum = MIN_SLOPE_ASPECT_RATIO ** 2;
    let slopeSum = 0;
    for (const line of longLines) {
      const distance = (line.y - cell.y) / (SLOPE_RADIUS * line.height);
      const weight = (line.width / line.height) ** 2 / (1 + distance ** 4);
      weightSum += weight;
      slopeSum += weight * line.slope;
    }
    return {...cell, y: cell.y - ((cell.x - centerX) * slopeSum) / weightSum};
  });
}

/** Returns the horizontal distance between two cells in line heights. It is negative when they overlap. */
function getGap(first: Cell, second: Cell): number {
  const gap = Math.abs(first.x - second.x) - (first.width + second.width) / 2;
  return gap / Math.min(first.height, second.height);
}

/** Returns the vertical distance between two cells in line heights. */
function getOffset(first: Cell, second: Cell): number {
  return (2 * Math.abs(first.y - second.y)) / (first.height + second.height);
}

function isRow(cells: Cell[]): boolean {
  return cells.every((cell, index) =>
    cells
      .slice(index + 1)
      .every(
        other =>
          getOffset(cell, other) < MAX_ROW_OFFSET &&
          getGap(cell, other) > -MAX_CELL_OVERLAP,
      ),
  );
}

/** Splits `cells`, which are sorted by `y`, at their widest vertical gap until each part is one row. */
function splitRows(cells: Cell[]): Cell[][] {
  if (isRow(cells)) {
    return [cells];
  }
  const gaps = cells.slice(1).map(({y}, index) => y - (cells[index]?.y ?? y));
  const splitIndex = gaps.indexOf(Math.max(...gaps)) + 1;
  return [
    ...splitRows(cells.slice(0, splitIndex)),
    ...splitRows(cells.slice(splitIndex)),
  ];
}

function formatRow(cells: Cell[]): string {
  return cells
    .sort((left, right) => left.x - right.x)
    .map((cell, index) => {
      const previousCell = cells[index - 1];
      const startsColumn =
        previousCell && getGap(previousCell, cell) >= MIN_COLUMN_GAP;
      return startsColumn ? ` ${cell.text}` : cell.text;
    })
    .join(' ');
}

/** Returns one line per visual row, top to bottom, with two spaces between columns. The page may have any rotation. */
export function formatRows(segments: readonly TextSegment[]): string {
  const cells = levelCells(createCells(segments));
  return splitRows(cells.sort((upper, lower) => upper.y - lower.y))
    .map(formatRow)
    .join('\n');
}
