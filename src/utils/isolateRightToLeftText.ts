const LEFT_TO_RIGHT_MARK = '\u200e';
/** The Hebrew and Arabic blocks, with their presentation forms. */
const LETTER = '[\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc]';
const PHRASE = new RegExp(`${LETTER}+(?:[ &.-]+${LETTER}+)*`, 'g');

/**
 * Keeps an Arabic or Hebrew name from reordering the amounts and punctuation around it. A line with several such
 * phrases is right-to-left prose, such as a bank's notice, and stays as it is.
 */
export function isolateRightToLeftText(text: string): string {
  return text.replace(/.+/g, line =>
    line.match(PHRASE)?.length === 1
      ? line.replace(PHRASE, `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`)
      : line,
  );
}
