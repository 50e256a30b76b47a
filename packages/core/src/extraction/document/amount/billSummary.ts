/** Separates a bill's items from its summary. */
import type {DocumentRow} from '../documentText';
import {TAX_SUMMARY_HEADINGS} from '../vocabulary/amountLabels';
import {hasSeparator, isMonetary} from './amountTokens';
import {compareValues, hasRole, isTotal, sumSignedValues} from './arithmetic';
import {correctRoles} from './contextualRoles';
import type {LabelledAmount, Thousandths} from './labelledAmounts';
import {MAX_LABEL_LENGTH} from './labelRole';
import {labelSettlement} from './settlement';

export interface BillSummary {
  /** The amounts from the first subtotal, tax or total on. */
  summary: LabelledAmount[];
  itemSum: Thousandths;
  /** No item row has a unit price that could be mistaken for the item's amount. */
  isItemSumReliable: boolean;
  /** Most amounts have two decimal places. */
  hasFractions: boolean;
}

/** Bounds the work of comparing the summary's amounts with each other. */
const MAX_SUMMARY_LENGTH = 60;
const MAX_TOTAL_TO_PRICE_RATIO = 30n;
/** `2 x 24.95`, `2 @ 24.95`. */
const UNIT_PRICE = /\d ?[x*] ?\d|@/;
/** A percentage, its tip and the resulting total: `18%: 9.00 59.00`. */
const TIP_SUGGESTION =
  /^\W{0,4}(?:tip\W{0,3})?\d\d(?:\.\d\d?)? ?%.*\d[.,]\d\d.*\d[.,]\d\d/;

const isTotalOrSubtotal = (amount: LabelledAmount) =>
  isTotal(amount) || amount.role === 'subtotal';

/** Reduces a row of several columns to the one that its label names. */
function selectColumn(amount: LabelledAmount): LabelledAmount {
  if (amount.furtherValues.length === 0) {
    return amount;
  }
  const values = [amount.value, ...amount.furtherValues];
  if (!isTotal(amount) && amount.role !== 'subtotal') {
    const value =
      amount.role === 'tax'
        ? values.sort(compareValues)[0]
        : values.filter(Boolean).pop();
    return {...amount, value: value ?? 0n};
  }
  const [largest = 0n, ...others] = [...new Set(values)]
    .filter(Boolean)
    .sort(compareValues)
    .reverse();
  // Net and tax columns make a subtotal, unless a further column adds them up.
  const isComplete =
    others.length === 0 ||
    others.reduce((sum, value) => sum + value) === largest;
  return {
    ...amount,
    value: largest,
    role: isComplete ? amount.role : 'subtotal',
  };
}

/** Recognition drops decimal points: among prices such as 49.90, a total of 8245 is 82.45. */
function restoreDecimalPoint(
  amount: LabelledAmount,
  largestPrice: Thousandths,
): LabelledAmount {
  return !hasSeparator(amount) &&
    amount.digits.length > 2 &&
    amount.role !== 'cash' &&
    amount.value > largestPrice * MAX_TOTAL_TO_PRICE_RATIO
    ? {...amount, value: amount.value / 100n}
    : amount;
}

/** A total between unlabelled prices, and above a larger one, is an item: `Colgate Total`. */
function endsItems(
  amount: LabelledAmount,
  index: number,
  amounts: LabelledAmount[],
): boolean {
  if (!isTotalOrSubtotal(amount)) {
    return false;
  }
  const laterAmounts = amounts.slice(index + 1, index + MAX_SUMMARY_LENGTH);
  return !(
    amount.role === 'total' &&
    laterAmounts.slice(0, 2).every(({role}) => role === null) &&
    laterAmounts.some(
      later => isTotalOrSubtotal(later) && later.value > 2n * amount.value,
    )
  );
}

export function summarizeBill(
  amounts: LabelledAmount[],
  rows: DocumentRow[],
): BillSummary {
  const getRowStart = ({rowIndex}: LabelledAmount) =>
    rows[rowIndex]?.foldedText.slice(0, MAX_LABEL_LENGTH) ?? '';
  const prices = amounts.filter(({digits}) => /[.,]\d\d$/.test(digits));
  const hasFractions = prices.length * 2 >= amounts.length;
  const largestPrice = prices
    .filter(price => !hasRole(price, 'cash', 'change'))
    .map(({value}) => value)
    .sort(compareValues)
    .pop();
  const printedAmounts = amounts
    // Among prices with fractions, a bare integer is a card number or a count.
    .filter(
      amount =>
        !hasFractions ||
        isMonetary(amount) ||
        isTotal(amount) ||
        hasRole(amount, 'cash', 'change'),
    )
    .filter(amount => !TIP_SUGGESTION.test(getRowStart(amount)))
    .map(selectColumn)
    .map(amount =>
      hasFractions && largestPrice
        ? restoreDecimalPoint(amount, largestPrice)
        : amount,
    );
  const billAmounts = labelSettlement(printedAmounts);
  const firstTotalIndex = billAmounts.findIndex(endsItems);
  let summaryIndex =
    firstTotalIndex < 0
      ? billAmounts.findIndex(({role}) => role !== null)
      : firstTotalIndex;
  while (billAmounts[summaryIndex - 1]?.role) {
    summaryIndex--;
  }
  const items =
    summaryIndex < 0 ? billAmounts : billAmounts.slice(0, summaryIndex);
  const taxSummaryRowIndex = rows.findIndex(row =>
    TAX_SUMMARY_HEADINGS.test(row.foldedText),
  );
  const itemSum = sumSignedValues(items);
  return {
    summary: correctRoles(
      billAmounts.slice(items.length).slice(-MAX_SUMMARY_LENGTH),
      itemSum,
      taxSummaryRowIndex,
    ),
    itemSum,
    hasFractions,
    isItemSumReliable: items.every(
      item =>
        item.furtherValues.length === 0 &&
        !item.isAlone &&
        !UNIT_PRICE.test(getRowStart(item)),
    ),
  };
}
