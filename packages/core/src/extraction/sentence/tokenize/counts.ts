/** The small numbers inside time expressions, as pattern sources, and their parsers. */
import {matchNumeral} from './numerals';

export const HOUR_WORD_SOURCE =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve';

/** Has one capture group, for `parseCount`: `3`, `两`, `an`, `twenty`. */
export const COUNT_SOURCE = `((?<![\\d.])\\d{1,3}|[一二两三四五六七八九十]{1,3}|\\b(?:an?|${HOUR_WORD_SOURCE}|fifteen|twenty|thirty|forty))`;

const ORDINAL_WORDS =
  'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|eleventh|twelfth|thirteenth|fourteenth|fifteenth|sixteenth|seventeenth|eighteenth|nineteenth|twentieth';

/** Has one capture group, for `parseOrdinal`: `3rd`, `twenty-first`. */
export const ORDINAL_SOURCE = `(\\d\\d?(?:st|nd|rd|th)|(?:twenty[ -]|thirty[ -])?(?:${ORDINAL_WORDS})|thirtieth)\\b`;

/** Reads the number at the start of `foldedText`. An article, or any other word, counts as one. */
export function parseCount(foldedText = ''): number {
  return Number(matchNumeral(foldedText, 0, false)?.value.value ?? 1);
}

export function parseOrdinal(foldedText = ''): number {
  const [lastWord = '', tensWord] = foldedText.split(/[ -]/).reverse();
  const value =
    lastWord === 'thirtieth'
      ? 30
      : ORDINAL_WORDS.split('|').indexOf(lastWord) + 1 || parseCount(lastWord);
  return value + (tensWord ? parseCount(tensWord) : 0);
}
