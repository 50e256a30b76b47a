/**
 * The form in which text is stored for search and compared, because SQLite folds only ASCII. It is part of the stored
 * format: a change needs a migration that rewrites the `search_text` columns.
 */
import {normalizeArabicDigits, sanitizeText} from '@tallygoose/core';

/** Accents, Arabic vowel signs and elongation, apostrophes, and invisible formatting characters. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u064b-\u065f\u0640'‘’\p{Cf}]/gu;

/** Splits at white space, and removes differences of case, width and accents. */
export function splitSearchWords(text: string): string[] {
  return (
    normalizeArabicDigits(sanitizeText(text).normalize('NFKD'))
      .replace(IGNORED_CHARACTERS, '')
      .normalize('NFC')
      // Upper case unifies ß with ss and ı with i. Lower case then picks the form of sigma by its position.
      .toUpperCase()
      .toLowerCase()
      .replace(/ς/g, 'σ')
      .match(/\S+/g) ?? []
  );
}

/** Returns the value of a `search_text` column. */
export function createSearchText(...texts: string[]): string {
  return [...new Set(splitSearchWords(texts.join(' ')))].join(' ');
}
