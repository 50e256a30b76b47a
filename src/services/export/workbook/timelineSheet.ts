import type {Expense} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import {getMemberName, getTagLabel} from '../../../i18n/labels';
import type {LedgerSummary} from '../../../types/ledger';
import {joinDetails} from '../../../utils/joinDetails';
import {createExpenseColumns, createStatusColumn} from './expenseColumns';
import type {Sheet} from './sheet';
import {createTable} from './table';

export function createTimelineSheet(
  t: TFunction,
  expenses: readonly Expense[],
  ledgers: readonly LedgerSummary[],
): Sheet {
  const ledgersById = new Map(ledgers.map(ledger => [ledger.id, ledger]));

  // A file has other readers, so the user's own name is preferred to "You".
  function getAuthorName({ledgerId, createdBy}: Expense): string {
    const ledger = ledgersById.get(ledgerId);
    const author = ledger?.participants.find(({id}) => id === createdBy);
    return (
      author?.displayName || (ledger ? getMemberName(t, ledger, createdBy) : '')
    );
  }

  return createTable<Expense>(t, {
    name: t('workbook.fileNames.expenses'),
    rows: expenses,
    columns: [
      ...Object.values(createExpenseColumns(t)),
      {
        header: t('workbook.columns.kind'),
        createCell: ({kind}) => ({
          value: t(`expense.kinds.${kind}`),
          align: 'center',
        }),
      },
      createStatusColumn(t),
      {
        header: t('workbook.columns.tags'),
        createCell: ({tags}) => ({
          value: joinDetails(...tags.map(tag => getTagLabel(t, tag))),
        }),
      },
      {
        header: t('workbook.columns.ledger'),
        createCell: ({ledgerId}) => ({
          value: ledgersById.get(ledgerId)?.name ?? '',
        }),
      },
      {
        header: t('workbook.columns.author'),
        createCell: expense => ({value: getAuthorName(expense)}),
      },
    ],
  });
}
