/** Finds the numbers of a sentence that are money, and leaves out counts, measures and identifiers. */
import {
  areAdjacent,
  isDescriptive,
  isHanToken,
  isKnownPurchase,
  isNumeralInName,
  isPluralNoun,
  isSmallInteger,
  isUnit,
  isWordOf,
  type Token,
} from '../tokens';
import {assignRole} from './amountRoles';
import {isIdentifier} from './identifiers';
import {selectListedAmounts} from './listedAmounts';
import {readPrice} from './prices';
import type {AmountCandidate, Price} from './types';
import {isMultiplier} from './unitPrices';

const CHINESE_MAGNITUDE = /[十廿卅百千万拾佰仟点]/;

/** `price` is a bare number. */
function isNeverMoney(tokens: readonly Token[], price: Price): boolean {
  const {numberToken, firstIndex, lastIndex} = price;
  const previous = tokens[firstIndex - 1];
  const next = tokens[lastIndex + 1];
  // 三里屯, 五道口
  const isPartOfName = isHanToken(numberToken)
    ? !CHINESE_MAGNITUDE.test(numberToken.foldedText)
    : isNumeralInName(numberToken, next);
  // `Costa 2 lattes` has a count, but `bus 3 snacks 5` may have a price.
  const mayBePrice =
    isKnownPurchase(previous) &&
    previous?.type !== 'chain' &&
    price.value !== '1';
  const countsNoun =
    firstIndex === lastIndex &&
    isSmallInteger(numberToken) &&
    isDescriptive(next) &&
    !mayBePrice &&
    (numberToken.numeral.isSpelledOut ||
      (price.value === '1' && !isHanToken(next)) ||
      isPluralNoun(next));
  return (
    isUnit(next) ||
    isPartOfName ||
    countsNoun ||
    isMultiplier(tokens, price) ||
    isIdentifier(tokens, price)
  );
}

/** `一块蛋糕`, `蛋糕2块 56元`, `3 pounds of beef` */
function measuresGoods(
  tokens: readonly Token[],
  {firstIndex, lastIndex, numberToken}: Price,
): boolean {
  const unit = tokens[lastIndex];
  const next = tokens[lastIndex + 1];
  const following = tokens[lastIndex + 2];
  if (!isSmallInteger(numberToken) || !isWordOf(unit, 'measuringCurrency')) {
    return false;
  }
  if (next?.type === 'number') {
    return !following || following.type === 'currency';
  }
  const precedesNoun =
    next?.foldedText === 'of' ||
    (isDescriptive(next) && (areAdjacent(unit, next) || !isHanToken(unit)));
  return precedesNoun && !isKnownPurchase(tokens[firstIndex - 1]);
}

/** True for a candidate that is more likely a count or a part of a name: `dinner for 4`, `2 coffee`, `十里河`. */
function isUnlikely(
  tokens: readonly Token[],
  candidate: AmountCandidate,
): boolean {
  const {firstIndex, lastIndex, numberToken, term, role} = candidate;
  const previous = tokens[firstIndex - 1];
  const next = tokens[lastIndex + 1];
  if (role !== 'plain') {
    return false;
  }
  if (term) {
    return measuresGoods(tokens, candidate);
  }
  if (isHanToken(numberToken)) {
    return (
      next?.type === 'word' &&
      areAdjacent(numberToken, next) &&
      previous?.type !== 'filler' &&
      !isKnownPurchase(previous)
    );
  }
  return (
    isSmallInteger(numberToken) &&
    (isWordOf(previous, 'headCount') ||
      (isDescriptive(next) && !isDescriptive(previous)))
  );
}

/** Returns the amounts in order. Their ranges are disjoint. */
export function findAmounts(tokens: readonly Token[]): AmountCandidate[] {
  const candidates: AmountCandidate[] = [];
  const likelyCandidates: AmountCandidate[] = [];
  tokens.forEach((token, index) => {
    const minIndex = (candidates.at(-1)?.lastIndex ?? -1) + 1;
    if (token.type !== 'number' || index < minIndex) {
      return;
    }
    const price = readPrice(tokens, token, index, minIndex);
    if (price.term || !isNeverMoney(tokens, price)) {
      const {role, count, firstIndex, lastIndex} = assignRole(
        tokens,
        price,
        likelyCandidates.at(-1),
        minIndex,
      );
      const {numberToken, value, term, hasMinusSign, isUncertain} = price;
      const candidate = {
        role,
        count,
        firstIndex,
        lastIndex,
        numberToken,
        value,
        term,
        hasMinusSign,
        isUncertain,
      };
      candidates.push(candidate);
      if (!isUnlikely(tokens, candidate)) {
        likelyCandidates.push(candidate);
      }
    }
  });
  // In `5块矿泉水，20块打车` every number has a currency and then its goods, so none is a count.
  const isAmountFirstList = candidates.every(
    ({term, lastIndex}) => term && tokens[lastIndex + 1]?.type === 'term',
  );
  return selectListedAmounts(
    tokens,
    likelyCandidates.length > 0 && !isAmountFirstList
      ? likelyCandidates
      : candidates.map(candidate =>
          candidate.term ? candidate : {...candidate, isUncertain: true},
        ),
  );
}
