/**
 * Turns the recognizer's steps into text. The model often ranks the CTC blank above a space or a faint decimal point,
 * so both are restored from their probabilities.
 */
import type {LineStep} from './models';
import {getMean, getMedian} from './statistics';

export interface DecodedLine {
  text: string;
  /** Mean probability of the characters, or 0 without any. */
  confidence: number;
}

/** The probabilities of the separators are the highest since the previous glyph. */
interface Glyph extends LineStep {
  /** The previous character, followed by this one. */
  pair: string;
  /** Steps since the previous glyph. */
  advance: number;
}

/** The probability that a space needs, by its neighbors. A wrong space costs most inside a number. */
const SPACE_THRESHOLDS: Array<[pair: RegExp, threshold: number]> = [
  [/^[\d.,:/-]{2}$/, 0.45],
  [/^[a-z']{2}$/, 0.15],
  [/^[!-~]{2}$/, 0.05],
];
const DEFAULT_SPACE_THRESHOLD = 0.45;
/** For two digits whose advance is at least `WIDE_ADVANCE_RATIO` times the line's median. */
const WIDE_ADVANCE_SPACE_THRESHOLD = 0.03;
const WIDE_ADVANCE_RATIO = 1.4;
const POINT_THRESHOLD = 0.03;

/** Greedy CTC decoding: collapses repeated steps, then drops blanks and spaces. */
function collapseSteps(steps: readonly LineStep[]): Glyph[] {
  const glyphs: Glyph[] = [];
  let advance = 0;
  let spaceProbability = 0;
  let pointProbability = 0;
  steps.forEach((step, index) => {
    const {character} = step;
    advance++;
    spaceProbability = Math.max(spaceProbability, step.spaceProbability);
    pointProbability = Math.max(pointProbability, step.pointProbability);
    if (character.trim() && character !== steps[index - 1]?.character) {
      const pair = `${glyphs.at(-1)?.character ?? ''}${character}`;
      glyphs.push({...step, spaceProbability, pointProbability, pair, advance});
      advance = spaceProbability = pointProbability = 0;
    }
  });
  return glyphs;
}

function getSpaceThreshold(
  {pair, advance}: Glyph,
  medianAdvance: number,
): number {
  if (/^\d\d$/.test(pair) && advance >= WIDE_ADVANCE_RATIO * medianAdvance) {
    return WIDE_ADVANCE_SPACE_THRESHOLD;
  }
  return (
    SPACE_THRESHOLDS.find(([pattern]) => pattern.test(pair))?.[1] ??
    DEFAULT_SPACE_THRESHOLD
  );
}

/** Tests whether `index` is that of the second to last digit of a whole number. */
function canStartFraction(characters: string[], index: number): boolean {
  return (
    /(^|[^\d.:/])\d+$/.test(characters.slice(0, index).join('')) &&
    /^\d\d(?![\d.,:/])/.test(characters.slice(index).join(''))
  );
}

export function decodeLine(steps: readonly LineStep[]): DecodedLine {
  const glyphs = collapseSteps(steps);
  const characters = glyphs.map(({character}) => character);
  const medianAdvance = getMedian(
    glyphs.filter(({pair}) => /^\w\w$/.test(pair)).map(({advance}) => advance),
  );
  const getSeparator = (glyph: Glyph, index: number) => {
    if (
      glyph.pointProbability > POINT_THRESHOLD &&
      canStartFraction(characters, index)
    ) {
      return '.';
    }
    return glyph.spaceProbability > getSpaceThreshold(glyph, medianAdvance)
      ? ' '
      : '';
  };
  return {
    text: glyphs
      .map((glyph, index) => getSeparator(glyph, index) + glyph.character)
      .join('')
      .trim(),
    confidence: getMean(glyphs.map(({probability}) => probability)),
  };
}
