/** The claim form, on six columns. Its figures are formulas over the table of expenses. */
import {sumAmounts} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import {hasReceipt} from '../../../utils/hasReceipt';
import {countPages} from '../claim';
import {formatChineseCapitals} from './chineseCapitals';
import {createSubtotals, type FormSource} from './claimSubtotals';
import {
  AMOUNT_FORMAT,
  type Cell,
  createDateCell,
  createLabelCell,
  createSumCell,
  mergeColumns,
  type Sheet,
} from './sheet';

const COLUMN_COUNT = 6;

const createTextRow = (cell: Cell) =>
  mergeColumns(COLUMN_COUNT, {...cell, isBorderless: true});

const createHeadingRow = (value: string) =>
  createTextRow({value, font: 'bold', minLineCount: 1.5});

function createHeaderRows(
  t: TFunction,
  {claim, expenseTable, columns}: FormSource,
): Cell[][] {
  const {items} = claim;
  const createField = (label: string, cell: Cell, columnSpan = 2) => [
    createLabelCell(label),
    ...mergeColumns(columnSpan, {...cell, align: 'left'}),
  ];
  return [
    createTextRow({
      value: t('workbook.form.title'),
      font: 'title',
      align: 'center',
      minLineCount: 3,
    }),
    [
      ...createField(t('workbook.form.claimant'), {value: claim.claimant}),
      ...createField(t('workbook.form.department'), {value: claim.department}),
    ],
    createField(t('workbook.form.purpose'), {value: claim.purpose}, 5),
    [
      ...createField(
        t('workbook.form.startDate'),
        createDateCell(items[0]!.localDate),
      ),
      ...createField(
        t('workbook.form.endDate'),
        createDateCell(items.at(-1)!.localDate),
      ),
    ],
    [
      ...createField(t('workbook.form.date'), createDateCell(claim.date)),
      ...createField(t('workbook.form.attachmentCount'), {
        value: countPages(items.flatMap(({files}) => files)),
        formula: `SUM(${expenseTable.getRange(columns.pageCount)})`,
      }),
    ],
  ];
}

function createFooterRows(
  t: TFunction,
  {claim: {items}, expenseTable, columns, hasSettledAmount}: FormSource,
): Cell[][] {
  const total = sumAmounts(items.map(({claimedAmount}) => claimedAmount));
  const claimedRange = expenseTable.getRange(
    hasSettledAmount ? columns.claimedAmount : columns.cnyAmount,
  );
  const missingCount = items.filter(item => !hasReceipt(item)).length;
  const notes = [
    hasSettledAmount && t('workbook.form.settledNote'),
    missingCount > 0 &&
      t('workbook.form.missingNote', {
        count: missingCount,
        sheetName: t('workbook.sheets.missing'),
      }),
  ];
  const signers = Object.values(
    t('workbook.form.signers', {returnObjects: true}),
  );
  const createTotalRow = (label: string, cell: Cell) => [
    ...mergeColumns(2, createLabelCell(label)),
    ...mergeColumns(4, {
      ...cell,
      font: 'bold',
      align: 'left',
      minLineCount: 1.5,
    }),
  ];
  return [
    createTextRow({value: ''}),
    createTotalRow(t('workbook.form.totalInFigures'), {
      ...createSumCell(`SUM(${claimedRange})`, total),
      numberFormat: `\\¥${AMOUNT_FORMAT}`,
    }),
    createTotalRow(t('workbook.form.totalInWords'), {
      value: formatChineseCapitals(total),
    }),
    ...notes.flatMap(value => (value ? [createTextRow({value})] : [])),
    createHeadingRow(t('workbook.form.signatures')),
    signers.map(createLabelCell),
    signers.map(() => ({value: '', minLineCount: 3})),
  ];
}

export function createClaimForm(t: TFunction, source: FormSource): Sheet {
  const {categoryRows, currencyRows} = createSubtotals(t, source);
  return {
    name: t('workbook.sheets.form'),
    layout: 'form',
    rows: [
      ...createHeaderRows(t, source),
      createHeadingRow(t('workbook.form.byCategory')),
      ...categoryRows,
      createHeadingRow(t('workbook.form.byCurrency')),
      ...currencyRows,
      ...createFooterRows(t, source),
    ],
  };
}
