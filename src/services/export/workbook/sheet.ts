/** A worksheet as plain data, before it is written. */
import {
  type Amount,
  isZeroDecimalCurrency,
  type LocalDate,
} from '@tallygoose/core';
import {millisecondsInDay} from 'date-fns/constants';

interface CellStyle {
  font?: 'body' | 'bold' | 'title' | 'link';
  /** By default, text is on the left and numbers are on the right. */
  align?: 'left' | 'center' | 'right';
  numberFormat?: string;
  isShaded?: boolean;
  isBorderless?: boolean;
}

export interface Cell extends CellStyle {
  /** A string is always text. With `formula` this is the cached result, which previews show without calculating. */
  value: string | number;
  formula?: string;
  /** A file in the workbook's directory. */
  linkedFileName?: string;
  columnSpan?: number;
  minLineCount?: number;
}

export interface Sheet {
  name: string;
  /** A form prints on one portrait page. A table prints in landscape, and keeps its header row in view. */
  layout: 'form' | 'table';
  /** The first row of a table is its header, and the last one has its totals. */
  rows: Cell[][];
  /** An absolute range. By default all cells print. */
  printArea?: string;
}

export const AMOUNT_FORMAT = '#,##0.00';
export const DATE_FORMAT = 'yyyy-mm-dd';

const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

export function createLabelCell(value: string): Cell {
  return {value, font: 'bold', align: 'center', isShaded: true};
}

/** A serial number, because xlsx converts a `Date` in the device's time zone. */
export function createDateCell(date: LocalDate): Cell {
  return {
    value: (Date.parse(date) - SERIAL_EPOCH_MS) / millisecondsInDay,
    numberFormat: DATE_FORMAT,
    align: 'center',
  };
}

export function createAmountCell(amount: Amount, currency = ''): Cell {
  const isWhole = isZeroDecimalCurrency(currency) && amount.endsWith('.00');
  return {
    value: Number(amount),
    numberFormat: isWhole ? '#,##0' : AMOUNT_FORMAT,
  };
}

/** Rounding removes the floating-point error of a sum, so that a recalculation gives exactly `amount`. */
export function createSumCell(
  sumFormula: string,
  amount: Amount,
  currency?: string,
): Cell {
  return {
    ...createAmountCell(amount, currency),
    formula: `ROUND(${sumFormula},2)`,
  };
}

/** Returns `cell` merged over `columnSpan` columns. The covered cells carry the rest of its border. */
export function mergeColumns(columnSpan: number, cell: Cell): Cell[] {
  const coveredCell: Cell = {value: '', isBorderless: cell.isBorderless};
  return [
    {...cell, columnSpan},
    ...Array<Cell>(columnSpan - 1).fill(coveredCell),
  ];
}
