import type {TFunction} from 'i18next';
import {type ClaimItem, countPages} from '../claim';
import {createExpenseColumns, createStatusColumn} from './expenseColumns';
import {createAmountCell} from './sheet';
import type {Column} from './table';

export type ClaimColumns = ReturnType<typeof createClaimColumns>;

/** In their order. */
export function createClaimColumns(t: TFunction) {
  const expenseColumns = createExpenseColumns(t);
  const settledAmount: Column<ClaimItem> = {
    header: t('workbook.columns.settledAmount'),
    createCell: ({settledCnyAmount}) =>
      settledCnyAmount ? createAmountCell(settledCnyAmount) : {value: ''},
  };
  return {
    number: {
      header: t('workbook.columns.number'),
      createCell: ({number}) => ({value: number, align: 'center'}),
    },
    ...expenseColumns,
    settledAmount,
    claimedAmount: {
      header: t('workbook.columns.claimedAmount'),
      createCell({claimedAmount}, getAddress) {
        const settledCell = getAddress(settledAmount);
        return {
          ...createAmountCell(claimedAmount),
          formula: `IF(ISNUMBER(${settledCell}),${settledCell},${getAddress(expenseColumns.cnyAmount)})`,
        };
      },
      getAmount: ({claimedAmount}) => claimedAmount,
    },
    status: createStatusColumn(t),
    pageCount: {
      header: t('workbook.columns.pageCount'),
      createCell: ({files}) => ({value: countPages(files), align: 'center'}),
    },
  } satisfies Record<string, Column<ClaimItem>>;
}

/** A cell holds one link, so each of an expense's files has its own column. */
export function createFileColumns(
  t: TFunction,
  items: readonly ClaimItem[],
): Column<ClaimItem>[] {
  const length = Math.max(1, ...items.map(({files}) => files.length));
  return Array.from({length}, (_, fileIndex) => ({
    header: t('workbook.columns.file', {number: fileIndex + 1}),
    createCell({files}) {
      const linkedFileName = files[fileIndex]?.name;
      return {value: linkedFileName ?? '', linkedFileName, font: 'link'};
    },
  }));
}
