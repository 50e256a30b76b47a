/** Parsers for the amount and rate fields of forms. */
import {LIMITS} from './limits';
import {
  type Amount,
  fromMinorUnits,
  isWithinAmountLimit,
  type Rate,
} from './money';
import {normalizeArabicDigits} from './text';

type AmountInputError =
  'missing' | 'malformed' | 'zero' | 'tooManyDecimals' | 'tooLarge';

type AmountInputResult =
  {amount: Amount; error: null} | {amount: null; error: AmountInputError};

/** Each pattern captures the integer and the fraction part. The first match wins, so `1,234` is 1234. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/, // 1234.5
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/, // 1,234.5 and 1,23,456
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d*))?$/, // 1 234,5 and 1'234.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,5 and 1.234.567
  /^(\d*),(\d*)$/, // 12,50
];

/** A number that was copied from right-to-left text carries invisible direction marks. */
function normalizeNumericInput(text: string): string {
  return normalizeArabicDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/。/g, '.')
    .replace(/’/g, "'")
    .replace(/[−–—]/g, '-')
    .trim();
}

/** Three fraction digits are an error even when they end in zero, because `1.250` may mean 1.25 or 1250. */
export function parseAmountInput(text: string): AmountInputResult {
  const normalizedText = normalizeNumericInput(text);
  if (normalizedText === '') {
    return {amount: null, error: 'missing'};
  }
  const unsignedText = normalizedText.replace(/^[+-]\s*/, '');
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(unsignedText)).find(
    Boolean,
  );
  if (!match || !/\d/.test(unsignedText)) {
    return {amount: null, error: 'malformed'};
  }
  const [, integerPart = '', fractionDigits = ''] = match;
  if (fractionDigits.length > 2) {
    return {amount: null, error: 'tooManyDecimals'};
  }
  const minorUnits = BigInt(
    integerPart.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'),
  );
  if (minorUnits === 0n) {
    return {amount: null, error: 'zero'};
  }
  const amount = fromMinorUnits(
    normalizedText.startsWith('-') ? -minorUnits : minorUnits,
  );
  return isWithinAmountLimit(amount)
    ? {amount, error: null}
    : {amount: null, error: 'tooLarge'};
}

const RATE_PATTERN = new RegExp(
  `^(0|[1-9]\\d{0,${LIMITS.rateIntegerDigits - 1}})(\\.\\d{0,${LIMITS.rateFractionDigits - 1}}[1-9])?$`,
);

export function isValidRate(text: string): boolean {
  return text !== '0' && RATE_PATTERN.test(text);
}

/** Returns null unless `text` is a positive number. A comma is a decimal separator: no currency is worth 1,000 CNY. */
export function parseRateInput(text: string): Rate | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(normalizeNumericInput(text));
  if (!match) {
    return null;
  }
  const [, integerDigits = '', fractionDigits = ''] = match;
  const rate = `${BigInt(integerDigits)}.${fractionDigits}`.replace(
    /\.?0*$/,
    '',
  );
  return isValidRate(rate) ? rate : null;
}
