/** Finds the numbers in a row that can be amounts of money. */
import type {CurrencyTerm} from '../../currency';
import {findTimes} from '../../datePatterns';
import {
  findPatternMatches,
  maskSpans,
  type PatternRule,
  type TextMatch,
  type TextSpan,
} from '../../textMatch';
import type {DocumentRow} from '../documentText';

export interface AmountToken extends TextSpan {
  /** The number as printed. The span also covers its currency term. */
  digits: string;
  term: CurrencyTerm | null;
  hasMinusSign: boolean;
}

/** Not inside another number or a masked card number. Asterisks also pad an amount: `***283.00`. */
const NUMBER_START = /(?=[\d.])(?<!\d|\d[.,']|[*#x]{2}(?![\d,]{1,9}\.\d\d\b))/;
/** `1,234.50`, or only the cents: `$.99`. */
const NUMBER_DIGITS =
  /\d{1,13}(?:[.,']\d{1,4}){0,5}|(?<=^|[\s$(-]|aed|eur|gbp|sar|usd)\.\d\d/;
/** Not followed by more digits, a percent sign or a unit of measure. */
const NUMBER_END =
  /(?![.,']?\d| ?%|(?: ?(?:kg|km|ml|ltr)|g|l)\b| ?(?:公里|升|折|积分))/;
const NUMBER = new RegExp(
  `${NUMBER_START.source}(?:${NUMBER_DIGITS.source})${NUMBER_END.source}`,
  'g',
);
const NUMBER_RULES: PatternRule<string>[] = [
  {pattern: NUMBER, parseMatch: ([digits]) => digits},
];
/** What can stand between a currency term and the number after it: `SAR: 5`, `(RM) 5`, `SAR ***5`. */
const PREFIX_GAP = /^[ :.)=-]{0,4}\*{0,9}$/;
/** What can stand between a number and the currency term after it: `5 SAR`, `5 (SAR)`. */
const SUFFIX_GAP = /^ ?\(?$/;
const AMOUNT_FIELD = /(?:金额|amount|مبلغ) ?: ?-?$/;
/** Makes the integer after it an identifier: `#41`, `A-12`. */
const IDENTIFIER_PREFIX = /[#*/(]$|\w-$/;
/** Nothing, a tax code (`120 A`) or a dash for no cents (`120,-`). The recognition model reads 円 as 月. */
const BARE_AMOUNT_SUFFIX = /^(?: ?[a-z月]|[.,/]-)?$/;
const MAX_BARE_INTEGER_LENGTH = 7;

export function hasSeparator({digits}: AmountToken): boolean {
  return /\D/.test(digits);
}

export function isMonetary(token: AmountToken): boolean {
  return token.term !== null || hasSeparator(token);
}

/** A run of dashes is a leader, not a sign. */
function isMinusSignAt(row: string, index: number): boolean {
  return row[index] === '-' && row[index - 1] !== '-' && row[index + 1] !== '-';
}

const maskText = ({length}: string) => '_'.repeat(length);

function maskDatesAndTimes({foldedText, dates}: DocumentRow): string {
  const rowWithoutDates = maskSpans(foldedText, dates, maskText);
  return maskSpans(rowWithoutDates, findTimes(rowWithoutDates), maskText);
}

function findNumberTokens(
  row: string,
  terms: TextMatch<CurrencyTerm>[],
): AmountToken[] {
  let termIndex = 0;
  return findPatternMatches(row, NUMBER_RULES).map(
    ({start, end, value: digits}) => {
      while ((terms[termIndex]?.start ?? Infinity) < start) {
        termIndex++;
      }
      const [previous, next] = [terms[termIndex - 1], terms[termIndex]];
      const prefix =
        previous && PREFIX_GAP.test(row.slice(previous.end, start))
          ? previous
          : null;
      // In `card 1234 SAR 55.00` the term belongs to the second number.
      const suffix =
        next &&
        SUFFIX_GAP.test(row.slice(end, next.start)) &&
        (next.start === end ||
          !/^[ :.-]{0,2}\d/.test(row.slice(next.end, next.end + 3)))
          ? next
          : null;
      const isSuffixMoreSpecific =
        (suffix?.value.currencies.length ?? Infinity) <
        (prefix?.value.currencies.length ?? Infinity);
      const tokenStart = prefix?.start ?? start;
      return {
        digits,
        start: tokenStart,
        end: suffix?.end ?? end,
        term: (isSuffixMoreSpecific ? suffix : prefix)?.value ?? null,
        hasMinusSign:
          isMinusSignAt(row, start - 1) ||
          isMinusSignAt(row, tokenStart - 1) ||
          (tokenStart === 2 && row.startsWith('- ')) ||
          (end === row.length - 1 &&
            isMinusSignAt(row, end) &&
            digits.includes('.')),
      };
    },
  );
}

/**
 * Returns the numbers with a separator or a currency term. A row without one can have a bare integer in an amount field
 * or at its end, which is an amount only if its label says so.
 */
export function findAmountTokens(
  documentRow: DocumentRow,
  terms: TextMatch<CurrencyTerm>[],
): AmountToken[] {
  const row = maskDatesAndTimes(documentRow);
  // A longer run of digits is an identifier, even after a currency code.
  const tokens = findNumberTokens(row, terms).filter(
    token =>
      hasSeparator(token) || token.digits.length <= MAX_BARE_INTEGER_LENGTH,
  );
  const monetaryTokens = tokens.filter(isMonetary);
  if (monetaryTokens.length > 0) {
    return monetaryTokens;
  }
  const [firstToken] = tokens;
  return firstToken && AMOUNT_FIELD.test(row.slice(0, firstToken.start))
    ? [firstToken]
    : tokens
        .slice(-1)
        .filter(
          ({digits, start, end}) =>
            !/^0\d/.test(digits) &&
            !IDENTIFIER_PREFIX.test(row.slice(Math.max(0, start - 2), start)) &&
            BARE_AMOUNT_SUFFIX.test(row.slice(end)),
        );
}
