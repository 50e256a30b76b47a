import {
  BASE_CURRENCY,
  divideRounded,
  type Rate,
  toFraction,
} from '@tallygoose/core';

type Fraction = ReturnType<typeof toFraction>;

const SIGNIFICANT_DIGITS = 8;

/** Official pegs of currencies that the feed lacks, in units per one unit of `anchor`. */
const PEGS = [
  {currency: 'AED', anchor: 'USD', quote: '3.6725'},
  {currency: 'BHD', anchor: 'USD', quote: '0.376'},
  {currency: 'JOD', anchor: 'USD', quote: '0.709'},
  {currency: 'MOP', anchor: 'HKD', quote: '1.03'},
  {currency: 'OMR', anchor: 'USD', quote: '0.3845'},
  {currency: 'QAR', anchor: 'USD', quote: '3.64'},
  {currency: 'SAR', anchor: 'USD', quote: '3.75'},
];

function divideFraction(dividend: Fraction, divisor: string): Fraction {
  const {numerator, denominator} = toFraction(divisor);
  return {
    numerator: dividend.numerator * denominator,
    denominator: dividend.denominator * numerator,
  };
}

/** Rounds a positive fraction to `SIGNIFICANT_DIGITS`. */
function formatRate({numerator, denominator}: Fraction): Rate {
  const minScaledNumerator =
    denominator * 10n ** BigInt(SIGNIFICANT_DIGITS - 1);
  let scale = 1n;
  while (numerator * scale < minScaledNumerator) {
    scale *= 10n;
  }
  const scaledRate = divideRounded(numerator * scale, denominator);
  // Adding `scale` preserves the fraction's leading zeros.
  const fractionDigits = String(scale + (scaledRate % scale)).slice(1);
  return `${scaledRate / scale}.${fractionDigits}`.replace(/\.?0*$/, '');
}

/** Converts units per euro to CNY per unit, rounding once. Throws if `euroQuotes` lacks CNY. */
export function deriveRates(
  euroQuotes: Record<string, string>,
): Record<string, Rate> {
  const cnyQuote = euroQuotes[BASE_CURRENCY];
  if (!cnyQuote) {
    throw new Error(`euroQuotes must include ${BASE_CURRENCY}`);
  }
  const exactRates = new Map(
    Object.entries({...euroQuotes, EUR: '1'}).map(([currency, quote]) => [
      currency,
      divideFraction(toFraction(cnyQuote), quote),
    ]),
  );
  for (const {currency, anchor, quote} of PEGS) {
    const anchorRate = exactRates.get(anchor);
    if (anchorRate && !exactRates.has(currency)) {
      exactRates.set(currency, divideFraction(anchorRate, quote));
    }
  }
  return Object.fromEntries(
    Array.from(exactRates, ([currency, rate]) => [currency, formatRate(rate)]),
  );
}
