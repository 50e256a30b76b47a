import {type Amount, sumAmounts} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import {utils} from 'xlsx';
import {type Cell, createLabelCell, createSumCell, type Sheet} from './sheet';

export interface Column<Row> {
  header: string;
  /** `getAddress` returns the address of another column's cell in the same row. */
  createCell(row: Row, getAddress: (column: Column<Row>) => string): Cell;
  /** Gives the column a total. */
  getAmount?(row: Row): Amount;
}

export interface Table<Row> extends Sheet {
  /** Returns a reference to the column's data cells, for a formula on another sheet. */
  getRange(column: Column<Row>): string;
}

interface TableDefinition<Row> {
  name: string;
  columns: Column<Row>[];
  /** At least one. */
  rows: readonly Row[];
  printedColumnCount?: number;
}

/** xlsx writes a workbook in one synchronous call, which this limit keeps short. */
export const MAX_TABLE_ROW_COUNT = 5_000;

const FIRST_ROW_NUMBER = 2;

export function createTable<Row>(
  t: TFunction,
  {
    name,
    columns,
    rows,
    printedColumnCount = columns.length,
  }: TableDefinition<Row>,
): Table<Row> {
  const totalRowNumber = FIRST_ROW_NUMBER + rows.length;
  const getLetter = (column: Column<Row>) =>
    utils.encode_col(columns.indexOf(column));
  const getLocalRange = (column: Column<Row>) =>
    `$${getLetter(column)}$${FIRST_ROW_NUMBER}:$${getLetter(column)}$${totalRowNumber - 1}`;

  // SUBTOTAL sums the rows that the header's filters leave visible.
  const createTotalCell = (column: Column<Row>): Cell =>
    column.getAmount
      ? createSumCell(
          `SUBTOTAL(9,${getLocalRange(column)})`,
          sumAmounts(rows.map(column.getAmount)),
        )
      : {value: ''};

  return {
    name,
    layout: 'table',
    rows: [
      columns.map(({header}) => createLabelCell(header)),
      ...rows.map((row, rowIndex) =>
        columns.map(({createCell}) =>
          createCell(
            row,
            column => getLetter(column) + (FIRST_ROW_NUMBER + rowIndex),
          ),
        ),
      ),
      [
        createLabelCell(t('workbook.total')),
        ...columns.slice(1).map((column): Cell => ({
          ...createTotalCell(column),
          font: 'bold',
          isShaded: true,
        })),
      ],
    ],
    printArea: `$A$1:$${utils.encode_col(printedColumnCount - 1)}$${totalRowNumber}`,
    getRange: column => `'${name}'!${getLocalRange(column)}`,
  };
}
