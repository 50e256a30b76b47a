/** Recognizes the numbers that name something: orders, rooms, seats, flights and models. */
import {
  areAdjacent,
  isDescriptive,
  isKnownPurchase,
  isWordOf,
  matchTypes,
  type Token,
} from '../tokens';
import type {Price} from './types';

/** A leading zero, or more digits than anyone types without separators. */
const SERIAL_NUMBER = /^(?:0\d+|\d{8,})$/;
const CODE_PREFIX = /^[a-z]{1,2}$/;

const canFollowPrice = matchTypes('times', 'each');

const isLatinWord = (token: Token | undefined) =>
  /^[a-z]/.test(token?.foldedText ?? '');

function isLabelled(
  label: Token | undefined,
  number: Token,
  next: Token | undefined,
): boolean {
  const digitCount = number.text.length;
  switch (label?.type) {
    case 'label':
      // `amazon order 43` has a price, but `order 88213` has none.
      return (
        !isWordOf(label, 'orderLabel') || next !== undefined || digitCount > 3
      );
    case 'shortLabel':
      return digitCount <= 2;
    case 'possibleLabel':
      return (
        digitCount > 1 && (isDescriptive(next) || isWordOf(next, 'preposition'))
      );
    default:
      // `№` is normalized to `No`.
      return label?.text === 'No';
  }
}

/** `EK306`, `42A`, `3-day` */
function isPartOfCode(tokens: readonly Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const number = tokens[index];
  const next = tokens[index + 1];
  if (
    areAdjacent(previous, number) &&
    previous?.type !== 'times' &&
    CODE_PREFIX.test(previous?.foldedText ?? '')
  ) {
    return true;
  }
  if (!areAdjacent(number, next)) {
    return false;
  }
  return next?.text === '-'
    ? isLatinWord(tokens[index + 2]) && areAdjacent(next, tokens[index + 2])
    : isLatinWord(next) && !isKnownPurchase(next) && !canFollowPrice(next);
}

/** `price` is a bare number. */
export function isIdentifier(
  tokens: readonly Token[],
  {firstIndex, numberToken}: Price,
): boolean {
  const label =
    tokens[firstIndex - (tokens[firstIndex - 1]?.text === ':' ? 2 : 1)];
  return (
    !/[.,]/.test(numberToken.text) &&
    (SERIAL_NUMBER.test(numberToken.text) ||
      isLabelled(label, numberToken, tokens[firstIndex + 1]) ||
      isPartOfCode(tokens, firstIndex))
  );
}
