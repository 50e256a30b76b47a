/** Splits a document into rows and repairs the faults that text recognition introduces. */
import type {CalendarDate} from '../datePatterns';
import {foldText, normalizeText} from '../normalize';
import type {TextMatch} from '../textMatch';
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

const CELL = /\S(?:[^\t]*\S)?/g;

/** `1O.5O`, `2O26-l2-O5`, `RMO.55`. */
const LETTERS_IN_NUMBER =
  /(?=[oil])(?:(?<=\d[-/.,:年月]?)[oil]{1,3}(?=[-/.,:]?\d|[年月日])|(?<=\d[.,]?)o{1,3}(?![a-z])|(?:\b|(?<=\brm|sar|aed))[oil](?=\d{1,3}[-/.,:][\doil]|[.,]\d\d\b)|(?<=\d\.\d)i\b)/g;
const LETTER_SPACED_WORD = /\b[a-z](?: [a-z]){3,15}\b/g;
/** Any one wrong letter inside the word, or the usual confusions at its ends. */
const MISREAD_TOTAL =
  /[ti1][o0]ta[l1i!]|t[o0][il1]al|totl|\bt(?:\wtal|o\wal|ot\wl)\b/g;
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
      .replace(
        /(total|amount|amt|cash|change|paid|due)(?=(?:r[mp]|sa?r|aed|usd|eur)(?![a-z]))/g,
        '$1 ',
      )
      .replace(/([\u4e00-\u9fff]) (?=[\u4e00-\u9fff])/g, '$1')
      .replace(LETTERS_IN_NUMBER, letters =>
        letters.replace(/o/g, '0').replace(/[il]/g, '1'),
      )
      // 12. 50
      .replace(
        /(\d)(?<!\.\d{1,3})(?: ([.,]) ?|([.,]) )(?=\d\d(?: ?[^\s\d]{1,3})?(?:$|\t))/gm,
        '$1$2$3',
      )
      .replace(/(\d)元(\d)角(?:(\d)分)?/g, '$1.$2$3元')
      .replace(
        TEN_THOUSANDS,
        (_match, integer: string, fraction = '') =>
          `${Number(integer + fraction.padEnd(4, '0'))}`,
      )
      // 13 : 49
      .replace(/\b(\d\d?)(?: ?: | :)(?=[0-5]\d(?![\d.,/-]))/g, '$1:')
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
