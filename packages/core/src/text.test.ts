import {sanitizeText} from './text';

it.each([
  ['a decomposed accent', 'Cafe\u0301', 'Café'],
  ['a no-break space', 'Dubai,\u00a0January', 'Dubai, January'],
  ['Windows and old Mac line endings', 'a\r\nb\rc', 'a\nb\nc'],
  ['nothing but invisible characters', '\u200b \ufeff\u2060', ''],
  ['U+0000 and an unpaired surrogate', ' a\0b\ud83d ', 'ab'],
  ['full-width punctuation and a joined emoji', '好，👩‍🔬！', '好，👩‍🔬！'],
])('sanitizes text with %s', (_, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});
