/** Recognizes the price of one unit, and finds its count: `3 nights at 42 EUR each`, `4杯 每杯22元`, `2 x 15`. */
import type {Decimal} from '../decimals';
import {MAX_LIKELY_COUNT} from './attachCurrency';
import type {Price} from './prices';
import {
  areAdjacent,
  isDescriptive,
  isLabel,
  isWordOf,
  skipTokens,
  type Token,
  type TokenPredicate,
  type TokenRange,
} from './tokens';

interface UnitPrice extends TokenRange {
  count?: Decimal;
}

/** How many tokens may stand between a unit price and its count. */
const MAX_COUNT_DISTANCE = 14;

const isFiller: TokenPredicate = token => token?.type === 'filler';

/** Returns the nearest count before `price`, or else after it. With `unit`, only a count of that unit. */
function findCount(
  tokens: readonly Token[],
  price: Price,
  unit?: Token,
): Decimal | undefined {
  const getCountAt = (index: number) => {
    const [previous, token, noun] = [
      tokens[index - 1],
      tokens[index],
      tokens[index + 1],
    ];
    if (token?.type !== 'number' || token.numeral.value === '1') {
      return null;
    }
    const isCount = unit
      ? noun?.foldedText.includes(unit.foldedText)
      : noun?.type === 'countUnit' ||
        (Number(token.numeral.value) <= MAX_LIKELY_COUNT &&
          !isLabel(previous) &&
          (isDescriptive(noun) ||
            isWordOf(noun, 'rate') ||
            previous?.type === 'times' ||
            isWordOf(previous, 'headCount')));
    return isCount ? token.numeral.value : null;
  };
  for (const [origin, step] of [
    [price.firstIndex, -1],
    [price.lastIndex, 1],
  ] as const) {
    for (let distance = 1; distance <= MAX_COUNT_DISTANCE; distance++) {
      const count = getCountAt(origin + step * distance);
      if (count) {
        return count;
      }
    }
  }
  return undefined;
}

/** Returns the number or currency on the other side of a multiplication sign next to `price`. */
function getOtherFactor(
  tokens: readonly Token[],
  {firstIndex, lastIndex}: Price,
): {index: number; step: number} | null {
  if (tokens[lastIndex + 1]?.type === 'times') {
    return {index: lastIndex + 2, step: 1};
  }
  return tokens[firstIndex - 1]?.type === 'times'
    ? {index: firstIndex - 2, step: -1}
    : null;
}

/** True for the count of a multiplication. Of two numbers without a currency, it is the smaller integer. */
export function isMultiplier(tokens: readonly Token[], price: Price): boolean {
  const factor = getOtherFactor(tokens, price);
  if (!factor || price.term) {
    return false;
  }
  const other = tokens[factor.index];
  if (
    other?.type !== 'number' ||
    tokens[factor.index + factor.step]?.type === 'currency'
  ) {
    return true;
  }
  const [value, otherValue] = [
    Number(price.value),
    Number(other.numeral.value),
  ];
  return (
    Number.isInteger(value) &&
    (!Number.isInteger(otherValue) ||
      value < otherValue ||
      (value === otherValue && factor.step > 0))
  );
}

/** Returns null unless `price` is for one unit. The range includes the cue, and starts at `minIndex` or later. */
export function readUnitPrice(
  tokens: readonly Token[],
  price: Price,
  minIndex: number,
): UnitPrice | null {
  const {firstIndex, lastIndex} = price;
  const multiplier = tokens[getOtherFactor(tokens, price)?.index ?? -1];
  if (multiplier?.type === 'number') {
    return {
      firstIndex,
      lastIndex,
      count: multiplier.numeral.value ?? undefined,
    };
  }

  const cueIndex = skipTokens(tokens, firstIndex - 1, -1, isFiller);
  if (cueIndex >= minIndex && tokens[cueIndex]?.type === 'each') {
    return {firstIndex: cueIndex, lastIndex, count: findCount(tokens, price)};
  }
  if (
    tokens[lastIndex + 1]?.type === 'each' &&
    (tokens[lastIndex + 2]?.type !== 'number' ||
      tokens[lastIndex + 3]?.type === 'countUnit')
  ) {
    return {
      firstIndex,
      lastIndex: lastIndex + 1,
      count: findCount(tokens, price),
    };
  }

  for (const perIndex of [cueIndex - 1, lastIndex + 1]) {
    const [per, unit] = [tokens[perIndex], tokens[perIndex + 1]];
    const startsNextPrice =
      perIndex > lastIndex &&
      tokens[perIndex + 2]?.type === 'number' &&
      tokens[perIndex + 3]?.type !== 'countUnit';
    if (
      perIndex >= minIndex &&
      unit &&
      unit.type !== 'number' &&
      !startsNextPrice &&
      (per?.type === 'per' || isWordOf(per, 'one'))
    ) {
      const count = findCount(tokens, price, unit);
      if (
        count ||
        (per?.type === 'per' &&
          (per.text !== '/' ||
            (areAdjacent(per, unit) && perIndex > lastIndex)))
      ) {
        return {
          firstIndex: Math.min(firstIndex, perIndex),
          lastIndex: Math.max(lastIndex, perIndex + 1),
          count,
        };
      }
    }
  }

  const count =
    isWordOf(tokens[firstIndex - 1], 'rate') && findCount(tokens, price);
  return count ? {firstIndex, lastIndex, count} : null;
}
