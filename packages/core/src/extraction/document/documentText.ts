/** Splits a document into rows and repairs the faults that text recognition introduces. */
import {foldText, normalizeText} from '../normalize';

export interface DocumentRow {
  /** The row's columns, fit for display. */
  cells: string[];
  /** The whole row, folded and repaired. Its indexes do not apply to `cells`. */
  foldedText: string;
}

export interface DocumentText {
  /** No row is empty. */
  rows: DocumentRow[];
  foldedText: string;
}

const replaceLettersWithDigits = (text: string) =>
  text.replace(/o/g, '0').replace(/[il]/g, '1');

function repairCell(foldedCell: string): string {
  const cell = foldedCell
    // The Arabic tatweel joins a preposition to a currency code.
    .replace(/\u0640/g, ' ')
    .replace(/[ti1][o0]ta[l1i!]|t[o0][il1]al|totl/g, 'total')
    .replace(
      /(?<=total|amount|amt|cash|change)(?=(?:r[mp]|sa?r|aed|usd|eur)(?![a-z]))/g,
      ' ',
    )
    .replace(/(?<=[\u4e00-\u9fff]) (?=[\u4e00-\u9fff])/g, '');
  if (!/\d/.test(cell)) {
    return cell;
  }
  return (
    cell
      // 1O.5O, 2O26-l2-O5
      .replace(
        /(?<=\d[-/.,:年月]?)[oil]{1,3}(?=[-/.,:]?\d|[年月日])|(?<=\d[.,]?)o{1,3}(?![a-z])|(?:\b|(?<=\brm|sar|aed))[oil](?=\d{1,3}[-/.,:][\doil]|[.,]\d\d\b)|(?<=\d\.\d)i\b/g,
        replaceLettersWithDigits,
      )
      // 12. 50, 13 : 49
      .replace(
        /(?<=(?:^|[^\d.])\d{1,9})(?: ([.,]) ?|([.,]) )(?=\d\d(?: ?[^\s\d]{1,3})?$)/g,
        '$1$2',
      )
      .replace(
        /(?<=\b\d\d?) ?: (?=[0-5]\d(?![\d.,/-]))|(?<=\b\d\d) :(?=\d\d)/g,
        ':',
      )
      // 1 234,56, 12 500 Ft
      .replace(
        /(?<![\d.,:/*#-]|\d )[1-9]\d{0,2}(?: \d{3}){1,3}(?=[.,]\d\d(?!\d)|(?: ?[^\s\d.,]{1,3})?$)/g,
        digits => digits.replace(/ /g, ''),
      )
  );
}

export function parseDocumentText(text: string): DocumentText {
  const rows = text
    .split(/[\n\r\u0085\u2028\u2029]/)
    .map(line =>
      line
        .split(/\s{2,}|\t/)
        .map(normalizeText)
        .filter(Boolean),
    )
    .filter(cells => cells.length > 0)
    .map(cells => ({
      cells,
      foldedText: cells.map(cell => repairCell(foldText(cell))).join(' '),
    }));
  return {rows, foldedText: rows.map(row => row.foldedText).join('\n')};
}
