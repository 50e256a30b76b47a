import {CATEGORIES, sumAmounts} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import type {Claim, ClaimItem} from '../claim';
import type {ClaimColumns} from './claimColumns';
import {type Cell, createLabelCell, createSumCell, mergeColumns} from './sheet';
import type {Column, Table} from './table';

export interface FormSource {
  claim: Claim;
  expenseTable: Table<ClaimItem>;
  columns: ClaimColumns;
  hasSettledAmount: boolean;
}

/** The expenses that have `label` in `column`. */
interface Group {
  column: Column<ClaimItem>;
  label: string;
  items: ClaimItem[];
}

export function createSubtotals(
  t: TFunction,
  {
    claim: {items},
    expenseTable: {getRange},
    columns,
    hasSettledAmount,
  }: FormSource,
): Record<'categoryRows' | 'currencyRows', Cell[][]> {
  const amountColumns = hasSettledAmount
    ? [columns.cnyAmount, columns.claimedAmount]
    : [columns.cnyAmount];
  const mapAmountColumns = (
    createCell: (column: Required<Column<ClaimItem>>) => Cell,
  ) =>
    amountColumns.flatMap(column =>
      mergeColumns(2 / amountColumns.length, createCell(column)),
    );
  const getCondition = ({column, label}: Group) =>
    `${getRange(column)},"${label}"`;

  const headerCells = [
    createLabelCell(t('workbook.form.expenseCount')),
    ...mapAmountColumns(({header}) => createLabelCell(header)),
  ];
  const createSubtotalCells = (group: Group): Cell[] => [
    {
      value: group.items.length,
      formula: `COUNTIF(${getCondition(group)})`,
      align: 'center',
    },
    ...mapAmountColumns(column =>
      createSumCell(
        `SUMIF(${getCondition(group)},${getRange(column)})`,
        sumAmounts(group.items.map(column.getAmount)),
      ),
    ),
  ];
  const totalCells: Cell[] = [
    ...mergeColumns(3, {value: t('workbook.total')}),
    {
      value: items.length,
      formula: `COUNT(${getRange(columns.number)})`,
      align: 'center',
    },
    ...mapAmountColumns(column =>
      createSumCell(
        `SUM(${getRange(column)})`,
        sumAmounts(items.map(column.getAmount)),
      ),
    ),
  ];

  const categoryGroups = CATEGORIES.map(category => ({
    column: columns.category,
    label: t(`categories.${category}`),
    items: items.filter(item => item.category === category),
  })).filter(group => group.items.length > 0);
  const currencyGroups = [...new Set(items.map(item => item.currency))]
    .sort()
    .map(currency => ({
      column: columns.currency,
      label: currency,
      items: items.filter(item => item.currency === currency),
    }));

  return {
    categoryRows: [
      [
        ...mergeColumns(3, createLabelCell(columns.category.header)),
        ...headerCells,
      ],
      ...categoryGroups.map(group => [
        ...mergeColumns(3, {value: group.label}),
        ...createSubtotalCells(group),
      ]),
      totalCells.map(cell => ({...cell, font: 'bold'})),
    ],
    currencyRows: [
      [
        createLabelCell(columns.currency.header),
        ...mergeColumns(2, createLabelCell(columns.amount.header)),
        ...headerCells,
      ],
      ...currencyGroups.map((group): Cell[] => [
        {value: group.label, align: 'center'},
        ...mergeColumns(
          2,
          createSumCell(
            `SUMIF(${getCondition(group)},${getRange(columns.amount)})`,
            sumAmounts(group.items.map(({amount}) => amount)),
            group.label,
          ),
        ),
        ...createSubtotalCells(group),
      ]),
    ],
  };
}
