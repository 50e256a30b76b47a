/** U+0000 and unpaired surrogates, which PostgreSQL rejects and SQLite drivers truncate or replace. */
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

const ZERO_WIDTH_SPACES = /[\u200b\u2060\ufeff]/g;

/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && Array.from(text).length > maxLength;
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? Array.from(text).slice(0, maxLength).join('')
    : text;
}

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) < 0;
}

/** Prepares typed, pasted or recognized text for storage, so that a pasted tag or merchant equals the typed one. */
export function sanitizeText(text: string): string {
  return text
    .replace(UNSTORABLE_CHARACTERS, '')
    .replace(ZERO_WIDTH_SPACES, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Maps Arabic-Indic and Persian digits and separators to ASCII, one character for one. */
export function normalizeArabicDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ',');
}
