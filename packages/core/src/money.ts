/** Exact money arithmetic on decimal strings and BigInt. No value passes through a float. */
import {LIMITS} from './limits';

/** A decimal string with exactly two fraction digits, such as `56.75` or `-200.00`. */
export type Amount = string;

/** CNY per one unit of a currency: a positive decimal string without trailing zeros, such as `1.92`. */
export type Rate = string;

const MINOR_UNITS_LIMIT = BigInt(10 ** (LIMITS.amountIntegerDigits + 2));

const getMagnitude = (value: bigint) => (value < 0n ? -value : value);

export function toMinorUnits(amount: Amount): bigint {
  return BigInt(amount.replace('.', ''));
}

/** `minorUnits` is an integer count of hundredths, in any of the forms that a SQL driver returns. */
export function fromMinorUnits(minorUnits: bigint | number | string): Amount {
  const value = BigInt(minorUnits);
  const digits = getMagnitude(value).toString().padStart(3, '0');
  return `${value < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Divides by a positive `divisor` and rounds half away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const quotient = (2n * getMagnitude(dividend) + divisor) / (2n * divisor);
  return dividend < 0n ? -quotient : quotient;
}

/** Returns a decimal string as an exact fraction whose denominator is a power of ten. */
export function toFraction(decimal: string): {
  numerator: bigint;
  denominator: bigint;
} {
  const [integerDigits = '', fractionDigits = ''] = decimal.split('.');
  return {
    numerator: BigInt(integerDigits + fractionDigits),
    denominator: BigInt(`1${'0'.repeat(fractionDigits.length)}`),
  };
}

/** `round(amount × rateToCny, 2)`, half away from zero, so that a refund exactly cancels its expense. */
export function convertToCny(amount: Amount, rateToCny: Rate): Amount {
  const {numerator, denominator} = toFraction(rateToCny);
  return fromMinorUnits(
    divideRounded(toMinorUnits(amount) * numerator, denominator),
  );
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return fromMinorUnits(
    amounts.reduce((sum, amount) => sum + toMinorUnits(amount), 0n),
  );
}

export function negateAmount(amount: Amount): Amount {
  return fromMinorUnits(-toMinorUnits(amount));
}

export function getAbsoluteAmount(amount: Amount): Amount {
  return amount.replace('-', '');
}

export function isNegativeAmount(amount: Amount): boolean {
  return amount.startsWith('-');
}

export function isWithinAmountLimit(amount: Amount): boolean {
  return getMagnitude(toMinorUnits(amount)) < MINOR_UNITS_LIMIT;
}
