import type {TFunction} from 'i18next';
import {hasReceipt} from '../../../utils/hasReceipt';
import type {Claim, ClaimItem} from '../claim';
import {createClaimColumns, createFileColumns} from './claimColumns';
import {createClaimForm} from './claimForm';
import {createAmountCell, type Sheet} from './sheet';
import {createTable} from './table';

/** Returns the form, the expenses and, when there are any, those without a receipt. */
export function createClaimSheets(t: TFunction, claim: Claim): Sheet[] {
  const {items} = claim;
  const columns = createClaimColumns(t);
  const {settledAmount, claimedAmount, ...basicColumns} = columns;
  const hasSettledAmount = items.some(item => item.settledCnyAmount !== null);
  const expenseColumns = Object.values(
    hasSettledAmount ? columns : basicColumns,
  );
  const expenseTable = createTable(t, {
    name: t('workbook.sheets.expenses'),
    columns: [...expenseColumns, ...createFileColumns(t, items)],
    rows: items,
    // More file columns would shrink the print. An expense's pages are numbered consecutively from its first.
    printedColumnCount: expenseColumns.length + 1,
  });
  const sheets = [
    createClaimForm(t, {claim, expenseTable, columns, hasSettledAmount}),
    expenseTable,
  ];

  const uncoveredItems = items.filter(item => !hasReceipt(item));
  if (uncoveredItems.length === 0) {
    return sheets;
  }
  const missingTable = createTable<ClaimItem>(t, {
    name: t('workbook.sheets.missing'),
    rows: uncoveredItems,
    columns: [
      columns.number,
      columns.date,
      columns.category,
      columns.merchant,
      columns.amount,
      columns.currency,
      {
        ...claimedAmount,
        createCell: item => createAmountCell(item.claimedAmount),
      },
      {
        header: t('workbook.columns.evidence'),
        createCell: ({attachments}) => ({
          value: t(
            `workbook.evidence.${attachments.length > 0 ? 'screenshot' : 'none'}`,
          ),
        }),
      },
      {
        header: t('workbook.columns.explanation'),
        createCell: () => ({value: '', minLineCount: 2}),
      },
    ],
  });
  return [...sheets, missingTable];
}
