/** Restores the sentences of a text message, which a screenshot wraps at the edge of its bubble. */
import {isPaymentNotice} from './documentKind';

/** In Latin characters. A Han character is as wide as two. */
const MIN_FULL_LINE_WIDTH = 24;
const COLUMN_GAP = /\S(?: {2}|\t)/;
const FIELD_LABEL = /^[^\d:：,，.。]{1,24}[:：]/;
/** A sender and at least three words, which a field does not have: `HSBC: your card was used`. */
const SENDER_PREFIX = /^[^:]{1,24}: (?:\S{1,20} ){3}/;
const SENTENCE_END = /[.。!！】]$/;
const INNER_PUNCTUATION = /[，。]|[,.] |,\D/;

function isFullLine(line: string): boolean {
  return line.replace(/[\u3000-\uffef]/g, '__').length >= MIN_FULL_LINE_WIDTH;
}

function isProse(line: string): boolean {
  return !COLUMN_GAP.test(line) && !FIELD_LABEL.test(line);
}

function isWrapped(line: string, nextLine: string): boolean {
  return (
    isFullLine(line) &&
    !SENTENCE_END.test(line) &&
    (isProse(line) || SENDER_PREFIX.test(line)) &&
    isProse(nextLine)
  );
}

/** Lines are joined only where they then read as the prose of a notice. */
export function joinWrappedLines(text: string): string {
  const paragraphs: string[][] = [];
  let previousLine = '';
  for (const line of text.split('\n').map(untrimmed => untrimmed.trim())) {
    if (isWrapped(previousLine, line)) {
      paragraphs.at(-1)?.push(line);
    } else {
      paragraphs.push([line]);
    }
    previousLine = line;
  }
  return paragraphs
    .map(lines => {
      const paragraph = lines.join('\n');
      const prose = paragraph
        .replace(/([ -~])\n(?=[ -~])/g, '$1 ')
        .replaceAll('\n', '');
      return lines.length > 1 &&
        INNER_PUNCTUATION.test(prose) &&
        isPaymentNotice(prose)
        ? prose
        : paragraph;
    })
    .join('\n');
}
