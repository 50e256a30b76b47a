/** Splits a document into rows and repairs the faults that text recognition introduces. */
import type {CalendarDate} from '../datePatterns';
import {foldText, normalizeText} from '../normalize';
import {combinePatterns, type TextMatch} from '../textMatch';
import {findPrintedDates} from './date/printedDates';

export interface DocumentRow {
  /** The row's columns, fit for display. */
  cells: string[];
  /** `cells` after `foldText`, so that an index applies to both. */
  foldedCells: string[];
  /** The whole row, folded and repaired. */
  foldedText: string;
  /** The dates in `foldedText`. */
  dates: TextMatch<CalendarDate>[];
}

export interface DocumentText {
  /** No row is empty. */
  rows: DocumentRow[];
  foldedText: string;
}

/** The ASCII unit separator marks a column gap, because `normalizeText` collapses spaces and tabs. */
const COLUMN_SEPARATOR = '\x1f';

/** The text between two tabs, without its surrounding spaces. */
const CELL = /\S(?:[^\t]*\S)?/g;

const MISREAD_DIGITS = combinePatterns({
  // 2O26-l2-O5
  betweenDigits: /(?<=\d[-/.,:年月]?)[oil]{1,3}(?=[-/.,:]?\d|[年月日])/,
  // 10.5O
  trailingZeros: /(?<=\d[.,]?)o{1,3}(?![a-z])/,
  // O9:30, RMO.55
  leadingDigit:
    /(?:\b|(?<=\brm|sar|aed))[oil](?=\d{1,3}[-/.,:][\doil]|[.,]\d\d\b)/,
  // 4.5I
  trailingOne: /(?<=\d\.\d)i\b/,
});
/** The lookahead skips the lookbehinds at most positions. */
const LETTERS_IN_NUMBER = new RegExp(
  `(?=[oil])(?:${MISREAD_DIGITS.source})`,
  'g',
);
/** `t o t a l`. */
const LETTER_SPACED_WORD = /\b[a-z](?: [a-z]){3,15}\b/g;
/** Any one wrong letter inside the word, or the usual confusions at its ends. */
const MISREAD_TOTAL =
  /[ti1][o0]ta[l1i!]|t[o0][il1]al|totl|\bt(?:\wtal|o\wal|ot\wl)\b/g;
/** `totalrm5.00`. */
const LABEL_JOINED_TO_CURRENCY =
  /(total|amount|amt|cash|change|paid|due)(?=(?:r[mp]|sa?r|aed|usd|eur)(?![a-z]))/g;
/** `12. 50` or `12 ,50 €` at the end of a cell. */
const SPACED_DECIMAL_SEPARATOR =
  /(\d)(?<!\.\d{1,3})(?: ([.,]) ?|([.,]) )(?=\d\d(?: ?[^\s\d]{1,3})?(?:$|\t))/gm;
/** `13 : 49`. */
const SPACED_TIME_COLON = /\b(\d\d?)(?: ?: | :)(?=[0-5]\d(?![\d.,/-]))/g;
/** `1 234,56`, `12 500 Ft`. */
const SPACE_GROUPED_NUMBER =
  /[1-9](?<![\d.,:/*#-].|\d .)\d{0,2}(?: \d{3}){1,3}(?=[.,]\d\d(?!\d)| ?[р₽₸]|(?: ?[^\s\d.,]{1,3})?(?:$|\t))/gm;
/** `1.2万元`. */
const TEN_THOUSANDS =
  /(?<!\d[.,]?)(\d{1,3})(?:\.(\d{1,4}))?万(?=[美欧日韩港]?[元币]|[,。]|$)/gm;

/** A tab separates the columns of `foldedText`. */
function repairText(foldedText: string): string {
  return (
    foldedText
      // The Arabic tatweel joins a preposition to a currency code.
      .replace(/\u0640/g, ' ')
      .replace(LETTER_SPACED_WORD, word => word.replace(/ /g, ''))
      .replace(MISREAD_TOTAL, 'total')
      .replace(LABEL_JOINED_TO_CURRENCY, '$1 ')
      .replace(/([\u4e00-\u9fff]) (?=[\u4e00-\u9fff])/g, '$1')
      .replace(LETTERS_IN_NUMBER, letters =>
        letters.replace(/o/g, '0').replace(/[il]/g, '1'),
      )
      .replace(SPACED_DECIMAL_SEPARATOR, '$1$2$3')
      .replace(/(\d)元(\d)角(?:(\d)分)?/g, '$1.$2$3元')
      .replace(
        TEN_THOUSANDS,
        (_match, integer: string, fraction = '') =>
          `${Number(integer + fraction.padEnd(4, '0'))}`,
      )
      .replace(SPACED_TIME_COLON, '$1:')
      .replace(SPACE_GROUPED_NUMBER, digits => digits.replace(/ /g, ''))
  );
}

const splitCells = (line = ''): string[] => line.match(CELL) ?? [];

export function parseDocumentText(text: string): DocumentText {
  const displayText = normalizeText(
    text.replace(/[ \t\u3000]{2,}|\t/g, COLUMN_SEPARATOR),
  ).replaceAll(COLUMN_SEPARATOR, '\t');
  const foldedText = foldText(displayText);
  const foldedLines = foldedText.split('\n');
  const repairedLines = repairText(foldedText).replace(/\t/g, ' ').split('\n');
  const rows = displayText
    .split('\n')
    .map((line, index) => {
      const repairedLine = repairedLines[index]?.trim() ?? '';
      return {
        cells: splitCells(line),
        foldedCells: splitCells(foldedLines[index]),
        foldedText: repairedLine,
        dates: findPrintedDates(repairedLine),
      };
    })
    .filter(({cells}) => cells.length > 0);
  return {rows, foldedText: rows.map(row => row.foldedText).join('\n')};
}

/** Returns the rows' text, fit for display, with single spaces between columns. */
export function joinRows(rows: DocumentRow[]): string {
  return rows.map(({cells}) => cells.join(' ')).join('\n');
}
