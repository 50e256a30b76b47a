/** Finds the numbers of a sentence that are money, and leaves out counts, measures and identifiers. */
import {type AmountCandidate, assignRole} from './amountRoles';
import {MAX_LIKELY_COUNT} from './attachCurrency';
import {selectListedAmounts} from './listedAmounts';
import {type Price, readPrice} from './prices';
import {
  areAdjacent,
  isDescriptive,
  isHanToken,
  isKnownPurchase,
  isUnit,
  isWordOf,
  type Token,
} from './tokens';
import {isMultiplier} from './unitPrices';

/** A leading zero, or more digits than anyone types without separators. */
const SERIAL_NUMBER = /^(?:0\d+|\d{8,})$/;
const MAX_CODE_PREFIX_LENGTH = 2;

const isLatinWord = (token: Token | undefined) =>
  token !== undefined && /^[a-z]+$/.test(token.foldedText);

function isIdentifier(
  tokens: readonly Token[],
  {firstIndex, numberToken}: Price,
): boolean {
  const [previous, next] = [tokens[firstIndex - 1], tokens[firstIndex + 1]];
  const label = previous?.text === ':' ? tokens[firstIndex - 2] : previous;
  if (/[.,]/.test(numberToken.text)) {
    return false;
  }
  return (
    SERIAL_NUMBER.test(numberToken.text) ||
    // `amazon order 43` has a price, but `order 88213` has none.
    (label?.type === 'label' &&
      !(
        isWordOf(label, 'orderLabel') &&
        !next &&
        numberToken.text.length < 4
      )) ||
    (label?.type === 'shortLabel' && numberToken.text.length <= 2) ||
    (label?.type === 'possibleLabel' &&
      numberToken.text.length > 1 &&
      (isDescriptive(next) || isWordOf(next, 'preposition'))) ||
    // EK306, 42A, 3-day, Oct 3-5
    (isLatinWord(previous) &&
      areAdjacent(previous, numberToken) &&
      (previous?.text.length ?? 0) <= MAX_CODE_PREFIX_LENGTH) ||
    (isLatinWord(next) &&
      areAdjacent(numberToken, next) &&
      !isKnownPurchase(next) &&
      next?.type !== 'times' &&
      next?.type !== 'each') ||
    (next?.text === '-' &&
      areAdjacent(numberToken, next) &&
      isLatinWord(tokens[firstIndex + 2]) &&
      areAdjacent(next, tokens[firstIndex + 2])) ||
    (previous?.text === '-' &&
      tokens[firstIndex - 2]?.type === 'time' &&
      areAdjacent(tokens[firstIndex - 2], previous))
  );
}

function isSmallInteger({value}: Price): boolean {
  return (
    Number.isInteger(Number(value ?? NaN)) && Number(value) <= MAX_LIKELY_COUNT
  );
}

/** `price` has no currency. */
function isNeverMoney(tokens: readonly Token[], price: Price): boolean {
  const {numberToken, lastIndex} = price;
  const next = tokens[lastIndex + 1];
  // Chinese digits without a scale are parts of names: 三里屯, 五道口.
  const isNamePart =
    isHanToken(numberToken) &&
    !/[十百千万拾佰仟点]/.test(numberToken.foldedText);
  const countsNoun =
    isSmallInteger(price) &&
    isDescriptive(next) &&
    !isKnownPurchase(tokens[price.firstIndex - 1]) &&
    (numberToken.numeral.isSpelledOut ||
      /[^su]s$/.test(next?.foldedText ?? ''));
  return (
    isUnit(next) ||
    isNamePart ||
    countsNoun ||
    isMultiplier(tokens, price) ||
    (tokens[price.firstIndex - 1]?.type !== 'times' &&
      isIdentifier(tokens, price))
  );
}

/** True for a candidate that is the amount only when the sentence has no other. */
function isUnlikely(
  tokens: readonly Token[],
  candidate: AmountCandidate,
): boolean {
  const {firstIndex, lastIndex, numberToken, term, role} = candidate;
  const [previous, last, next] = [
    tokens[firstIndex - 1],
    tokens[lastIndex],
    tokens[lastIndex + 1],
  ];
  if (role !== 'plain') {
    return false;
  }
  if (term) {
    const following = tokens[lastIndex + 2];
    const precedesPrice =
      next?.type === 'number' && (!following || following.type === 'currency');
    const precedesNoun =
      next?.foldedText === 'of' ||
      (isDescriptive(next) && (areAdjacent(last, next) || !isHanToken(last)));
    return (
      isSmallInteger(candidate) &&
      isWordOf(last, 'measuringCurrency') &&
      ((precedesNoun && !isKnownPurchase(previous)) || precedesPrice)
    );
  }
  return isHanToken(numberToken)
    ? next?.type === 'word' &&
        areAdjacent(numberToken, next) &&
        previous?.type !== 'filler' &&
        !isKnownPurchase(previous)
    : isSmallInteger(candidate) &&
        (isWordOf(previous, 'headCount') ||
          (isDescriptive(next) && !isDescriptive(previous)));
}

/** Returns the amounts in order. Their ranges are disjoint. */
export function findAmounts(tokens: readonly Token[]): AmountCandidate[] {
  const candidates: AmountCandidate[] = [];
  const unlikelyCandidates: AmountCandidate[] = [];
  let minIndex = 0;
  tokens.forEach((token, index) => {
    if (token.type !== 'number' || index < minIndex) {
      return;
    }
    const price = readPrice(tokens, token, index, minIndex);
    if (price.term || !isNeverMoney(tokens, price)) {
      const candidate = assignRole(tokens, price, candidates.at(-1), minIndex);
      (isUnlikely(tokens, candidate) ? unlikelyCandidates : candidates).push(
        candidate,
      );
      minIndex = candidate.lastIndex + 1;
    }
  });
  return selectListedAmounts(
    tokens,
    candidates.length > 0
      ? candidates
      : unlikelyCandidates.map(candidate => ({
          ...candidate,
          isUncertain: candidate.isUncertain || !candidate.term,
        })),
  );
}
