/** Pairs each amount of a document with the role that its label gives it. */
import {
  createDecimal,
  type Decimal,
  parseDecimal,
  splitDecimal,
} from '../../decimals';
import {findPlausibleTerms} from '../documentCurrency';
import type {DocumentRow} from '../documentText';
import type {ParsedDocument} from '../types';
import type {AmountRole} from '../vocabulary/amountLabels';
import {type AmountToken, findAmountTokens, isMonetary} from './amountTokens';
import {
  classifyLabel,
  classifyLabelAbove,
  classifyLabelBelow,
  classifySuffix,
  MAX_LABEL_LENGTH,
} from './labelRole';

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

const MAX_COLUMN_COUNT = 8;
/** Countries that never group thousands with a dot. A Kuwaiti bank prints 20 dollars as `USD 20.000`. */
const DECIMAL_POINT_CURRENCIES =
  'AED CNY GBP HKD INR MYR QAR SAR SGD THB USD'.split(' ');
const WORD = /\p{L}{2}|[\u4e00-\u9fff]/u;

export function toThousandths(decimal: Decimal): Thousandths {
  const [integerDigits, fractionDigits] = splitDecimal(decimal);
  return BigInt(integerDigits + `${fractionDigits}000`.slice(0, 3));
}

export function fromThousandths(value: Thousandths): Decimal {
  const digits = String(value).padStart(4, '0');
  return createDecimal(digits.slice(0, -3), digits.slice(-3));
}

/** `documentCurrency` applies unless the token's own term rules it out. */
function parseToken(
  {digits, term}: AmountToken,
  documentCurrency: string | null,
): Decimal | null {
  const currency =
    !term || term.currencies.includes(documentCurrency ?? '')
      ? documentCurrency
      : term.defaultCurrency;
  const [, integerDigits, fractionDigits] =
    /^([\d,]+)\.(\d{3})$/.exec(digits) ?? [];
  return integerDigits &&
    fractionDigits &&
    DECIMAL_POINT_CURRENCIES.includes(currency ?? '')
    ? createDecimal(integerDigits, fractionDigits)
    : parseDecimal(digits, currency);
}

const getFractionLength = ({digits}: AmountToken) =>
  /[.,](\d+)$/.exec(digits)?.[1]?.length;

/** Adds the next column of a row to the amount under the same label. A second currency only restates that amount. */
function addColumn(
  amount: LabelledAmount,
  token: AmountToken,
  value: Thousandths,
): LabelledAmount {
  if (
    token.term &&
    amount.term &&
    token.term.defaultCurrency !== amount.term.defaultCurrency
  ) {
    return amount;
  }
  const isAfterQuantity =
    amount.term === null &&
    getFractionLength(amount) !== getFractionLength(token);
  return isAfterQuantity
    ? {...amount, ...token, value, furtherValues: []}
    : {
        ...amount,
        furtherValues: [
          ...amount.furtherValues.slice(-MAX_COLUMN_COUNT),
          value,
        ],
      };
}

function classifyToken(
  precedingText: string,
  followingText: string,
): AmountRole | null {
  // Right-to-left layouts put the label after the amount.
  const [followingClause = ''] = followingText.split(
    /[,;。]|\d{3}|\. |\([^)]*\d/,
  );
  return classifyLabel(
    WORD.test(precedingText) ? precedingText : followingClause,
  );
}

function findRowAmounts(
  document: ParsedDocument,
  documentRow: DocumentRow,
  rowIndex: number,
  currency: string | null,
): LabelledAmount[] {
  const row = documentRow.foldedText;
  const tokens = /\d/.test(row)
    ? findAmountTokens(documentRow, findPlausibleTerms(row, document))
    : [];
  const amounts: LabelledAmount[] = [];
  for (const [index, token] of tokens.entries()) {
    const decimal = parseToken(token, currency);
    if (decimal === null) {
      continue;
    }
    const value = toThousandths(decimal);
    const precedingText = row.slice(tokens[index - 1]?.end ?? 0, token.start);
    const previousAmount =
      WORD.test(precedingText) || (token.term && precedingText === ': ')
        ? undefined
        : amounts.pop();
    if (previousAmount) {
      amounts.push(addColumn(previousAmount, token, value));
      continue;
    }
    const suffix = row.slice(token.end, token.end + MAX_LABEL_LENGTH);
    const followingText = index === tokens.length - 1 ? suffix : '';
    const isAlone =
      !WORD.test(precedingText) &&
      !WORD.test(followingText) &&
      tokens.length === 1;
    const role = isAlone
      ? (classifyLabelAbove(document.rows, rowIndex, currency) ??
        classifyLabelBelow(document.rows, rowIndex))
      : classifyToken(precedingText, followingText);
    const {digits, start, end, term, hasMinusSign} = token;
    amounts.push({
      digits,
      start,
      end,
      term,
      hasMinusSign,
      value,
      role: classifySuffix(suffix, role),
      rowIndex,
      isAlone,
      furtherValues: [],
    });
  }
  return amounts;
}

/** `currency` decides whether three digits after a dot are a fraction. */
export function findLabelledAmounts(
  document: ParsedDocument,
  currency: string | null,
): LabelledAmount[] {
  return document.rows
    .flatMap((row, rowIndex) =>
      findRowAmounts(document, row, rowIndex, currency),
    )
    .filter(
      amount =>
        amount.role !== 'unrelated' &&
        (amount.role !== null || isMonetary(amount)),
    );
}
