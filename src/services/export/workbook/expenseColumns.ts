import type {Expense} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import {getExpenseDate} from '../../../utils/getExpenseDate';
import {createAmountCell, createDateCell} from './sheet';
import type {Column} from './table';

const RATE_FORMAT = '0.0000############';

/** The columns that every table of expenses has, in their order. */
export function createExpenseColumns(t: TFunction) {
  return {
    date: {
      header: t('workbook.columns.date'),
      createCell: expense => createDateCell(getExpenseDate(expense)),
    },
    category: {
      header: t('workbook.columns.category'),
      createCell: ({category}) => ({value: t(`categories.${category}`)}),
    },
    merchant: {
      header: t('workbook.columns.merchant'),
      createCell: ({merchant}) => ({value: merchant}),
    },
    note: {
      header: t('workbook.columns.note'),
      createCell: ({note}) => ({value: note}),
    },
    amount: {
      header: t('workbook.columns.amount'),
      createCell: ({amount, currency}) => createAmountCell(amount, currency),
    },
    currency: {
      header: t('workbook.columns.currency'),
      createCell: ({currency}) => ({value: currency, align: 'center'}),
    },
    rate: {
      header: t('workbook.columns.rate'),
      createCell: ({rateToCny}) => ({
        value: Number(rateToCny),
        numberFormat: RATE_FORMAT,
      }),
    },
    rateDate: {
      header: t('workbook.columns.rateDate'),
      createCell: ({rateDate}) => createDateCell(rateDate),
    },
    cnyAmount: {
      header: t('workbook.columns.cnyAmount'),
      createCell: ({cnyAmount}) => createAmountCell(cnyAmount),
      getAmount: ({cnyAmount}) => cnyAmount,
    },
  } satisfies Record<string, Column<Expense>>;
}

export function createStatusColumn(t: TFunction): Column<Expense> {
  return {
    header: t('workbook.columns.status'),
    createCell: ({status}) => ({
      value: status ? t(`expense.statuses.${status}`) : '',
      align: 'center',
    }),
  };
}
