/** The first stage: one spelling for each character, so that later stages compare plain strings. */
import {createLazyGetter} from '../lazy';
import {normalizeArabicDigits, sanitizeText} from '../text';
import {CHARACTER_VARIANT_PAIRS} from './vocabulary/characterVariants';

/** Soft hyphen, zero-width characters, bidirectional controls and the byte order mark. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Anything but printable ASCII, line feeds, common symbols and Han characters, with single spaces. */
const UNNORMALIZED_TEXT = /[^\n -~£¥€、。【】\u4e00-\u9fff]| {2}/;

const getSimplifiedCharacters = createLazyGetter(
  () =>
    new Map(
      CHARACTER_VARIANT_PAIRS.match(/\S\S/g)?.map(pair => [
        pair.charAt(0),
        pair.charAt(1),
      ]),
    ),
);

const getFoldableCharacters = createLazyGetter(() => {
  const variants = [...getSimplifiedCharacters().keys()].join('');
  return new RegExp(`[\\u00c0-\\u024f\\u1e00-\\u1eff${variants}]`, 'g');
});

/** Returns text that is fit for display: NFKC, ASCII digits, dashes and quotes, single spaces and `\n` line ends. */
export function normalizeText(text: string): string {
  if (!UNNORMALIZED_TEXT.test(text)) {
    return text.trim();
  }
  return normalizeArabicDigits(
    sanitizeText(text).replace(INVISIBLE_CHARACTERS, '').normalize('NFKC'),
  )
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .trim();
}

function foldCharacter(character: string): string {
  return (
    getSimplifiedCharacters().get(character) ??
    character.normalize('NFD').charAt(0)
  );
}

/** Lower case, no accents, simplified Chinese. The length is unchanged, so an index applies to both strings. */
export function foldText(normalizedText: string): string {
  if (!getFoldableCharacters().test(normalizedText)) {
    return normalizedText.toLowerCase();
  }
  // U+0130 is the only character whose lower case is longer than itself.
  return normalizedText
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(getFoldableCharacters(), foldCharacter);
}

export function isDigitAt(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 0x30 && code <= 0x39;
}

export function isHanAt(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 0x3400 && code <= 0x9fff;
}

/** True for a letter of folded text in a script that separates words: Latin, Greek, Cyrillic or Arabic. */
export function isLetterAt(foldedText: string, index: number): boolean {
  const code = foldedText.charCodeAt(index);
  return (
    (code >= 0x61 && code <= 0x7a) ||
    (code >= 0xdf && code <= 0x52f && code !== 0xf7) ||
    (code >= 0x621 && code <= 0x64a)
  );
}
