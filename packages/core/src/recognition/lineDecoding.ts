import type {LineStep} from './models';
import {getMean} from './statistics';

export interface DecodedLine {
  text: string;
  /** Mean probability of the characters, or 0 without any. */
  confidence: number;
}

interface Glyph {
  character: string;
  probability: number;
  /** Steps since the previous glyph. */
  advance: number;
  /** Highest probability of a space since the previous glyph. */
  spaceProbability: number;
}

/** Greedy CTC decoding: collapses repeated steps, then drops blanks and spaces. */
function collapseSteps(steps: readonly LineStep[]): Glyph[] {
  const glyphs: Glyph[] = [];
  let previousIndex = 0;
  let spaceProbability = 0;
  steps.forEach((step, index) => {
    const {character, probability} = step;
    spaceProbability = Math.max(spaceProbability, step.spaceProbability);
    if (character.trim() && character !== steps[index - 1]?.character) {
      const advance = index - previousIndex;
      glyphs.push({character, probability, advance, spaceProbability});
      previousIndex = index;
      spaceProbability = 0;
    }
  });
  return glyphs;
}

export function decodeLine(steps: readonly LineStep[]): DecodedLine {
  const glyphs = collapseSteps(steps);
  let text = '';
  for (const g of glyphs) {
    if (
      g.spaceProbability > 0.45 ||
      (g.spaceProbability > 0.05 &&
        /^([A-Za-z][!-~]|[!-~][A-Za-z])$/.test(text.slice(-1) + g.character))
    )
      text += ' ';
    text += g.character;
  }
  return {
    text: text.trim(),
    confidence: getMean(glyphs.map(glyph => glyph.probability)),
  };
}
