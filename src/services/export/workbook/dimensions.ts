/** Estimates the column widths and row heights that fit a sheet's content. No viewer does so for merged cells. */
import {type Cell, DATE_FORMAT, type Sheet} from './sheet';

/** Widths are in digits of the default font, and heights in points. */
const MIN_COLUMN_WIDTHS = {form: 15, table: 6};
const MAX_TEXT_WIDTH = 32;
/** LibreOffice does not wrap a link. */
const MAX_LINK_WIDTH = 60;
/** Room for a cell's indent, or a header's filter button. */
const CELL_PADDING = 3;
const LINE_HEIGHT = 15;
const ROW_PADDING = 6;
const MAX_ROW_HEIGHT = 409;

/** A surrogate pair, such as an emoji, already has a length of two. */
const DOUBLE_WIDTH_CHARACTERS = /[\u2e80-\ud7ff\ue000-\uffff]/g;
const WIDE_LETTERS = /[A-Zmw\u0370-\u052f]/g;

function measureText(text: string): number {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return (
    text.length +
    countMatches(DOUBLE_WIDTH_CHARACTERS) +
    0.3 * countMatches(WIDE_LETTERS)
  );
}

function measureLines({value, numberFormat}: Cell): number[] {
  if (typeof value === 'string') {
    return value.split('\n').map(measureText);
  }
  if (numberFormat === DATE_FORMAT) {
    return [DATE_FORMAT.length];
  }
  // An amount has a separator for every three digits.
  const amountWidth = numberFormat ? (value.toFixed(2).length * 4) / 3 : 0;
  return [Math.max(amountWidth, String(value).length)];
}

const sumNumbers = (numbers: number[]) =>
  numbers.reduce((sum, number) => sum + number, 0);

/** A wrapped line ends early, at a word boundary. */
function countLines(cell: Cell, width: number): number {
  return sumNumbers(
    measureLines(cell).map(lineWidth =>
      lineWidth <= width ? 1 : Math.ceil(lineWidth / (0.95 * width)),
    ),
  );
}

export function measureSheet({layout, rows}: Sheet) {
  const columnWidths: number[] = [];
  for (const row of rows) {
    row.forEach(({columnSpan = 1, ...cell}, columnIndex) => {
      const maxWidth = cell.linkedFileName ? MAX_LINK_WIDTH : MAX_TEXT_WIDTH;
      const textWidth =
        columnSpan > 1
          ? 0
          : Math.min(Math.max(...measureLines(cell)), maxWidth);
      columnWidths[columnIndex] = Math.max(
        columnWidths[columnIndex] ?? MIN_COLUMN_WIDTHS[layout],
        Math.ceil(textWidth) + CELL_PADDING,
      );
    });
  }
  const rowHeights = rows.map(row => {
    const lineCounts = row.map((cell, columnIndex) => {
      const {columnSpan = 1, minLineCount = 1} = cell;
      const width = sumNumbers(
        columnWidths.slice(columnIndex, columnIndex + columnSpan),
      );
      return Math.max(minLineCount, countLines(cell, width - CELL_PADDING));
    });
    return Math.min(
      Math.max(...lineCounts) * LINE_HEIGHT + ROW_PADDING,
      MAX_ROW_HEIGHT,
    );
  });
  return {columnWidths, rowHeights};
}
