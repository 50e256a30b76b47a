/** Exact unsigned numbers of any precision, and their conversion to amounts. */
import {LIMITS} from '../limits';
import {type Amount, toFraction} from '../money';

/** Digits with an optional `.` and fraction, without leading or trailing zeros, such as `1234.5`. */
export type Decimal = string;

const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** Western (`1,234,567`), Indian (`12,34,567`) and Chinese (`1,2345`) grouping, with one kind of separator. */
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$|^[1-9]\d{0,3}(?:,\d{4})+$/;

/** Grouping separators in `integerDigits` are ignored. */
export function createDecimal(
  integerDigits: string,
  fractionDigits: string,
): Decimal {
  let fractionLength = fractionDigits.length;
  while (fractionDigits[fractionLength - 1] === '0') {
    fractionLength--;
  }
  const integerPart = integerDigits.replace(/^[^1-9]+|\D/g, '') || '0';
  return fractionLength > 0
    ? `${integerPart}.${fractionDigits.slice(0, fractionLength)}`
    : integerPart;
}

export function splitDecimal(
  decimal: Decimal,
): [integerDigits: string, fractionDigits: string] {
  const pointIndex = decimal.indexOf('.');
  return pointIndex < 0
    ? [decimal, '']
    : [decimal.slice(0, pointIndex), decimal.slice(pointIndex + 1)];
}

function fromFraction(numerator: bigint, denominator: bigint): Decimal {
  return createDecimal(
    String(numerator / denominator),
    String(denominator + (numerator % denominator)).slice(1),
  );
}

export function isThreeDecimalCurrency(currency: string | null): boolean {
  return currency !== null && THREE_DECIMAL_CURRENCIES.includes(currency);
}

/**
 * Reads digits with any common grouping and decimal separators, or returns null. A single dot before three digits
 * groups thousands (`45.000`), unless `currency` has three decimal places (`1.250 KWD`).
 */
export function parseDecimal(
  text: string,
  currency: string | null,
): Decimal | null {
  if (/^\d+(?:\.\d\d?)?$/.test(text)) {
    return createDecimal(...splitDecimal(text));
  }
  const hasThreeDecimals =
    isThreeDecimalCurrency(currency) && /^\d+\.\d{3}$/.test(text);
  if (!hasThreeDecimals && GROUPED_INTEGER.test(text)) {
    return createDecimal(text, '');
  }
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const integerPart = text.slice(0, separatorIndex);
  const fractionDigits = text.slice(separatorIndex + 1);
  const hasValidIntegerPart =
    /^\d*$/.test(integerPart) ||
    (GROUPED_INTEGER.test(integerPart) &&
      !integerPart.includes(text.charAt(separatorIndex)));
  return hasValidIntegerPart && /^\d+$/.test(fractionDigits)
    ? createDecimal(integerPart, fractionDigits)
    : null;
}

export function multiplyDecimals(left: Decimal, right: Decimal): Decimal {
  const [first, second] = [toFraction(left), toFraction(right)];
  return fromFraction(
    first.numerator * second.numerator,
    first.denominator * second.denominator,
  );
}

function toCommonDenominator(left: Decimal, right: Decimal) {
  const [first, second] = [toFraction(left), toFraction(right)];
  return [
    first.numerator * second.denominator,
    second.numerator * first.denominator,
    first.denominator * second.denominator,
  ] as const;
}

export function addDecimals(left: Decimal, right: Decimal): Decimal {
  const [first, second, denominator] = toCommonDenominator(left, right);
  return fromFraction(first + second, denominator);
}

/** Returns null when the difference is negative. */
export function subtractDecimals(
  left: Decimal,
  right: Decimal,
): Decimal | null {
  const [first, second, denominator] = toCommonDenominator(left, right);
  return first < second ? null : fromFraction(first - second, denominator);
}

export function exceedsAmountLimit(decimal: Decimal): boolean {
  return splitDecimal(decimal)[0].length > LIMITS.amountIntegerDigits;
}

/** Returns null when `decimal` is null or zero, needs a third decimal place, or exceeds the amount limit. */
export function toAmount(decimal: Decimal | null): Amount | null {
  if (decimal === null || decimal === '0') {
    return null;
  }
  const [integerDigits, fractionDigits] = splitDecimal(decimal);
  return fractionDigits.length > 2 || exceedsAmountLimit(decimal)
    ? null
    : `${integerDigits}.${fractionDigits.padEnd(2, '0')}`;
}
