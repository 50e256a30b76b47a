/** Sizes amounts without measuring them, which Inter's tabular figures allow. */

/** Upper bounds, relative to the font size. A sign and `¥` are no wider than a digit. */
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.3;
const CAPITAL_WIDTH = 0.86;

/** Of the narrowest column that holds an amount, on a screen of 320 points. */
const MIN_COLUMN_WIDTH = 168;

const AMOUNT_PATTERN = /−?¥?\d[\d,]*\.\d\d/g;

/** Returns the width of `amountText` at a font size of 1. */
export function estimateAmountWidth(amountText: string): number {
  let width = 0;
  for (const character of amountText) {
    if (',. '.includes(character)) {
      width += SEPARATOR_WIDTH;
    } else {
      width += /[A-Z]/.test(character) ? CAPITAL_WIDTH : DIGIT_WIDTH;
    }
  }
  return width;
}

/** Lowers `maxFontScale`, but not below 1, until every amount in `text` fits on one line of any column. */
export function limitFontScale(
  text: string,
  fontSize: number,
  maxFontScale: number,
): number {
  const fittingScales = (text.match(AMOUNT_PATTERN) ?? []).map(
    amountText =>
      MIN_COLUMN_WIDTH / (fontSize * estimateAmountWidth(amountText)),
  );
  return Math.max(1, Math.min(maxFontScale, ...fittingScales));
}
