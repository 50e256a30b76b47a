import type {TextMap} from './models';
import type {Point} from './types';

/** A connected area of a text map's mask. */
interface Component {
  /** Both ends of each horizontal run, in map pixels. */
  outline: Point[];
  meanProbability: number;
}

/** Consecutive set pixels of one row, and a node of a union-find forest. `end` is exclusive. */
interface PixelRun {
  y: number;
  start: number;
  end: number;
  parent: PixelRun | null;
}

const PROBABILITY_SAMPLE_STRIDE = 4;

function findRuns({mask, width}: TextMap, y: number): PixelRun[] {
  const row = mask.subarray(y * width, (y + 1) * width);
  const runs: PixelRun[] = [];
  // indexOf scans natively, so the loop's cost depends on the run count instead of the pixel count.
  let start = row.indexOf(1);
  while (start >= 0) {
    const gapIndex = row.indexOf(0, start);
    const end = gapIndex < 0 ? width : gapIndex;
    runs.push({y, start, end, parent: null});
    start = row.indexOf(1, end);
  }
  return runs;
}

function findRoot(run: PixelRun): PixelRun {
  let node = run;
  while (node.parent) {
    node.parent = node.parent.parent ?? node.parent;
    node = node.parent;
  }
  return node;
}

function linkToPreviousRow(run: PixelRun, previousRuns: PixelRun[]): void {
  for (const previousRun of previousRuns) {
    if (previousRun.start <= run.end && previousRun.end >= run.start) {
      const root = findRoot(previousRun);
      if (root !== run) {
        root.parent = run;
      }
    }
  }
}

function createComponent(map: TextMap, runs: PixelRun[]): Component {
  const outline: Point[] = [];
  let probabilitySum = 0;
  let sampleCount = 0;
  for (const {y, start, end} of runs) {
    outline.push({x: start, y: y + 0.5}, {x: end, y: y + 0.5});
    for (let x = start; x < end; x += PROBABILITY_SAMPLE_STRIDE) {
      probabilitySum += map.probabilities[y * map.width + x] ?? 0;
      sampleCount++;
    }
  }
  return {outline, meanProbability: probabilitySum / sampleCount};
}

/** Returns the 8-connected components of the mask. */
export function findComponents(map: TextMap): Component[] {
  const rows: PixelRun[][] = [];
  for (let y = 0; y < map.height; y++) {
    const runs = findRuns(map, y);
    runs.forEach(run => linkToPreviousRow(run, rows[y - 1] ?? []));
    rows.push(runs);
  }
  const runsByRoot = new Map<PixelRun, PixelRun[]>();
  for (const run of rows.flat()) {
    const root = findRoot(run);
    const runs = runsByRoot.get(root) ?? [];
    runs.push(run);
    runsByRoot.set(root, runs);
  }
  return Array.from(runsByRoot.values(), runs => createComponent(map, runs));
}
