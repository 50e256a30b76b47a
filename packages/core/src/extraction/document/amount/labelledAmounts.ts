/** Pairs each amount of a document with the role that its label gives it. */
import {toFraction} from '../../../money';
import {createDecimal, type Decimal, parseDecimal} from '../../decimals';
import {findPlausibleTerms} from '../documentCurrency';
import type {ParsedDocument} from '../types';
import {
  AMOUNT_LABELS,
  type AmountRole,
  ITEM_COUNTS,
} from '../vocabulary/amountLabels';
import {type AmountToken, findAmountTokens, hasSeparator} from './amountTokens';

/** An unsigned count of thousandths, the smallest minor unit of any currency. */
export type Thousandths = bigint;

export interface LabelledAmount extends AmountToken {
  value: Thousandths;
  /** Null for an item's price, and for any other amount without a known label. */
  role: AmountRole | null;
  rowIndex: number;
  /** The row has no words, so the role comes from the row above. */
  isAlone: boolean;
  /** The values in the further columns under the same label. */
  furtherValues: Thousandths[];
}

const MAX_LABEL_LENGTH = 48;
const WORD = /\p{L}{2}|[\u4e00-\u9fff]/u;

export function toThousandths(decimal: Decimal): Thousandths {
  const {numerator, denominator} = toFraction(decimal);
  return (numerator * 1000n) / denominator;
}

export function fromThousandths(value: Thousandths): Decimal {
  const digits = String(value).padStart(4, '0');
  return createDecimal(digits.slice(0, -3), digits.slice(-3));
}

function classifyLabel(text: string): AmountRole | null {
  const clause =
    text
      .slice(-MAX_LABEL_LENGTH)
      .split(/[,;。!](?=.*\p{L})/u)
      .pop() ?? '';
  const itemCount = ITEM_COUNTS.findFirst(clause)?.[0];
  const label = clause
    .replace(itemCount ?? '', '')
    .replace(/^\P{L}+|\P{L}+$/gu, '');
  if (label === '') {
    return null;
  }
  // The sum of the item column precedes discounts and rounding.
  return itemCount && /^tot(?:al)?$/.test(label)
    ? 'subtotal'
    : (AMOUNT_LABELS.find(([keywords]) => keywords.test(label))?.[1] ?? null);
}

function findRowAmounts(
  document: ParsedDocument,
  rowIndex: number,
  currency: string | null,
): LabelledAmount[] {
  const row = document.rows[rowIndex]?.foldedText ?? '';
  const tokens = /\d/.test(row)
    ? findAmountTokens(row, findPlausibleTerms(row, document))
    : [];
  const amounts: LabelledAmount[] = [];
  tokens.forEach((token, index) => {
    const decimal = parseDecimal(
      token.digits,
      token.term?.likeliest ?? currency,
    );
    if (decimal === null) {
      return;
    }
    const value = toThousandths(decimal);
    const precedingText = row.slice(tokens[index - 1]?.end ?? 0, token.start);
    const previousAmount = amounts[amounts.length - 1];
    if (previousAmount && !WORD.test(precedingText)) {
      // A second currency restates the amount.
      if (
        !token.term ||
        !previousAmount.term ||
        token.term.likeliest === previousAmount.term.likeliest
      ) {
        previousAmount.furtherValues.push(value);
      }
      return;
    }
    // Right-to-left layouts put the label after the amount.
    const label = WORD.test(precedingText)
      ? precedingText
      : row
          .slice(token.end, tokens[index + 1]?.start)
          .slice(0, MAX_LABEL_LENGTH);
    const hasLabel = WORD.test(label);
    amounts.push({
      ...token,
      value,
      role:
        hasLabel && (label === precedingText || tokens.length === 1)
          ? classifyLabel(label)
          : null,
      rowIndex,
      isAlone: !hasLabel,
      furtherValues: [],
    });
  });
  return amounts;
}

/** `currency` decides whether three digits after a dot are a fraction. */
export function findLabelledAmounts(
  document: ParsedDocument,
  currency: string | null,
): LabelledAmount[] {
  const amountsByRow = document.rows.map((_row, rowIndex) =>
    findRowAmounts(document, rowIndex, currency),
  );
  const classifyLabelRow = (rowIndex: number) =>
    amountsByRow[rowIndex]?.length === 0
      ? classifyLabel(document.rows[rowIndex]?.foldedText ?? '')
      : null;
  return amountsByRow
    .flat()
    .map(amount =>
      amount.isAlone
        ? {...amount, role: classifyLabelRow(amount.rowIndex - 1)}
        : amount,
    )
    .filter(
      amount =>
        amount.role !== null || amount.term !== null || hasSeparator(amount),
    );
}
