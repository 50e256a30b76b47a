/** Recognizes the price of one unit, and finds its count: `3 nights at 42 EUR each`, `4杯 每杯22元`, `2 x 15`. */
import type {Decimal} from '../../decimals';
import {
  areAdjacent,
  isDescriptive,
  isLabel,
  isSmallInteger,
  isWordOf,
  matchTypes,
  skipTokens,
  type Token,
} from '../tokens';
import type {Price, RoleAssignment} from './types';

/** How many tokens may stand between a unit price and its count. */
const MAX_COUNT_DISTANCE = 14;

const isFiller = matchTypes('filler');

/** With `unit`, only a count of that unit is returned. */
function getCountAt(
  tokens: readonly Token[],
  index: number,
  unit: Token | undefined,
): Decimal | null {
  const previous = tokens[index - 1];
  const token = tokens[index];
  const noun = tokens[index + 1];
  if (
    token?.type !== 'number' ||
    token.numeral.value === '1' ||
    isLabel(previous)
  ) {
    return null;
  }
  const hasCountContext =
    isDescriptive(noun) ||
    isWordOf(noun, 'rate') ||
    previous?.type === 'times' ||
    isWordOf(previous, 'headCount');
  const isCount = unit
    ? previous?.type === 'times' || noun?.foldedText.includes(unit.foldedText)
    : noun?.type === 'countUnit' || (isSmallInteger(token) && hasCountContext);
  return isCount ? token.numeral.value : null;
}

/** Returns the nearest count before `price`, or else after it. */
function findCount(
  tokens: readonly Token[],
  {firstIndex, lastIndex}: Price,
  unit?: Token,
): Decimal | undefined {
  let countBefore: Decimal | null = null;
  let countAfter: Decimal | null = null;
  for (let distance = 1; distance <= MAX_COUNT_DISTANCE; distance++) {
    countBefore ??= getCountAt(tokens, firstIndex - distance, unit);
    countAfter ??= getCountAt(tokens, lastIndex + distance, unit);
  }
  return countBefore ?? countAfter ?? undefined;
}

/** Locates the token on the other side of a multiplication sign next to `price`. */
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
  const value = Number(price.value);
  const otherValue = Number(other.numeral.value);
  return (
    Number.isInteger(value) &&
    (!Number.isInteger(otherValue) ||
      value < otherValue ||
      (value === otherValue && factor.step > 0))
  );
}

function isPriceAt(tokens: readonly Token[], index: number): boolean {
  return (
    tokens[index]?.type === 'number' && tokens[index + 1]?.type !== 'countUnit'
  );
}

function createUnitPrice(
  firstIndex: number,
  lastIndex: number,
  count: Decimal | undefined,
): RoleAssignment {
  return {role: 'unitPrice', firstIndex, lastIndex, count};
}

/** Reads a cue at `index` that names its unit: `每杯`, `/kg`. `a night` and `一杯` are cues only with a count of that unit. */
function readNamedUnit(
  tokens: readonly Token[],
  price: Price,
  index: number,
): RoleAssignment | null {
  const cue = tokens[index];
  const unit = tokens[index + 1];
  if (
    !unit ||
    unit.type === 'number' ||
    (cue?.type !== 'per' && !isWordOf(cue, 'one'))
  ) {
    return null;
  }
  const count = findCount(tokens, price, unit);
  const isExplicit =
    cue?.text === '/'
      ? index > price.lastIndex && isDescriptive(unit) && areAdjacent(cue, unit)
      : cue?.type === 'per';
  return count || isExplicit
    ? createUnitPrice(
        Math.min(price.firstIndex, index),
        Math.max(price.lastIndex, index + 1),
        count,
      )
    : null;
}

/** Returns null unless `price` is for one unit. The range includes the cue, and starts at `minIndex` or later. */
export function readUnitPrice(
  tokens: readonly Token[],
  price: Price,
  minIndex: number,
): RoleAssignment | null {
  const {firstIndex, lastIndex} = price;
  const factor = getOtherFactor(tokens, price);
  const multiplier = factor && tokens[factor.index];
  if (multiplier?.type === 'number') {
    return createUnitPrice(
      firstIndex,
      lastIndex,
      multiplier.numeral.value ?? undefined,
    );
  }
  const cueIndex = skipTokens(tokens, firstIndex - 1, -1, isFiller);
  if (cueIndex >= minIndex && tokens[cueIndex]?.type === 'each') {
    return createUnitPrice(cueIndex, lastIndex, findCount(tokens, price));
  }
  if (
    tokens[lastIndex + 1]?.type === 'each' &&
    !isPriceAt(tokens, lastIndex + 2)
  ) {
    return createUnitPrice(firstIndex, lastIndex + 1, findCount(tokens, price));
  }
  const count =
    isWordOf(tokens[firstIndex - 1], 'rate') && findCount(tokens, price);
  return (
    (cueIndex > minIndex ? readNamedUnit(tokens, price, cueIndex - 1) : null) ??
    (isPriceAt(tokens, lastIndex + 3)
      ? null
      : readNamedUnit(tokens, price, lastIndex + 1)) ??
    (count ? createUnitPrice(firstIndex, lastIndex, count) : null)
  );
}
