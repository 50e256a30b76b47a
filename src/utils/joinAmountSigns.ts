const WORD_JOINER = '\u2060';

/**
 * Keeps a line from breaking between `−` and `¥`, which would show a refund as a payment. An amount at the start of
 * `text` needs no joiner, because `limitFontScale` makes it fit on the first line.
 */
export function joinAmountSigns(text: string): string {
  return text.replace(/(?!^)−(?=¥)/g, `$&${WORD_JOINER}`);
}
