/** Tells the items of a list (`coffee 22, parking 10 AED`) from numbers inside a description (`Pier 39 lunch 45 USD`). */
import {
  areAdjacent,
  getFirstClause,
  getLastClause,
  isClauseBreak,
  isDescriptive,
  isHanToken,
  isKnownPurchase,
  isPluralNoun,
  isSmallInteger,
  isWordOf,
  sliceBetween,
  type Token,
} from '../tokens';
import type {AmountCandidate} from './types';

/** Three or more digits that do not end in 0 or 5 (`1208`), or five or more digits. */
const UNROUNDED_NUMBER = /^\d{2,}[1-46-9]$|^\d{5,}$/;
const YEAR = /^20[23]\d$/;

/** An `ambiguous` number is rejected, but could be money. */
type Classification = 'amount' | 'ambiguous' | 'description';

/** A bare number has neither a currency nor a cue. */
interface BareNumber {
  token: Token;
  /** The tokens back to the previous candidate, and on to the next. */
  before: readonly Token[];
  after: readonly Token[];
  next: AmountCandidate | undefined;
  /** No other candidate precedes, or follows, it in its clause. */
  isFirstInClause: boolean;
  isLastInClause: boolean;
  /** The next candidate is followed by its own description. */
  isNextAmountFirst: boolean;
}

const hasDecimals = ({text}: Token) => /\.\d/.test(text);

function getPrecedingWord({before}: BareNumber): Token | undefined {
  return before.findLast(({type}) => type !== 'filler' && type !== 'symbol');
}

function resemblesPrice(number: BareNumber): boolean {
  const {token, after} = number;
  const word = getPrecedingWord(number);
  const startsWord = isDescriptive(after[0]) && areAdjacent(token, after[0]);
  return (
    isKnownPurchase(word) ||
    hasDecimals(token) ||
    (isHanToken(word) && !startsWord)
  );
}

/** `coffee 22, parking 10`, but not `Studio 54, 40 USD`, which would leave the second amount without a description. */
function classifyTrailingNumber(number: BareNumber): Classification {
  const {token, before, after, next, isFirstInClause, isLastInClause} = number;
  const isNextDescribed =
    !next ||
    next.role === 'unitPrice' ||
    after.some(isDescriptive) ||
    (isLastInClause && number.isNextAmountFirst);
  if (isNextDescribed && before.some(isDescriptive)) {
    return isFirstInClause || resemblesPrice(number) ? 'amount' : 'description';
  }
  const hasOtherReading =
    getPrecedingWord(number)?.type === 'possibleLabel' ||
    isWordOf(before.at(-1), 'headCount');
  const competesWithNext =
    next && (isLastInClause || hasDecimals(token)) && resemblesPrice(number);
  return competesWithNext && !hasOtherReading ? 'ambiguous' : 'description';
}

/** `coffee 22 parking 10`, but not `Pier 39 lunch 45`. */
function classifyInnerNumber(number: BareNumber): Classification {
  const {after, isFirstInClause, isLastInClause} = number;
  const isChinese = isHanToken(getPrecedingWord(number));
  const precedesPurchase = after.some(isKnownPurchase);
  if (isSmallInteger(number.token) && isPluralNoun(after[0])) {
    return 'ambiguous';
  }
  if (isFirstInClause && isLastInClause) {
    return 'amount';
  }
  if (resemblesPrice(number)) {
    return isLastInClause || isChinese || precedesPurchase
      ? 'amount'
      : 'ambiguous';
  }
  return isChinese && precedesPurchase ? 'ambiguous' : 'description';
}

/** `30 on taxi, 45 lunch`, but not `24 eggs 15 SAR`. */
function classifyLeadingNumber({
  token,
  after: [word],
  isLastInClause,
}: BareNumber): Classification {
  const namesPurchase =
    isKnownPurchase(word) && !word?.foldedText.endsWith('s');
  return isWordOf(word, 'purpose') ||
    (namesPurchase && (isLastInClause || hasDecimals(token)))
    ? 'amount'
    : 'description';
}

function classifyBareNumber(number: BareNumber): Classification {
  const {token, before, after, next, isFirstInClause, isLastInClause} = number;
  if (
    isWordOf(before.at(-1), 'numberedItem') &&
    UNROUNDED_NUMBER.test(token.text)
  ) {
    return 'description';
  }
  if (YEAR.test(token.text) && !(isFirstInClause && isLastInClause)) {
    return isKnownPurchase(getPrecedingWord(number)) &&
      after.some(isKnownPurchase)
      ? 'ambiguous'
      : 'description';
  }
  const isAdjustedByNext =
    next &&
    next.role !== 'plain' &&
    next.role !== 'unitPrice' &&
    !after.some(isDescriptive);
  if (isAdjustedByNext) {
    return 'amount';
  }
  if (!getFirstClause(after).some(isDescriptive)) {
    return classifyTrailingNumber(number);
  }
  return getLastClause(before).some(isDescriptive)
    ? classifyInnerNumber(number)
    : classifyLeadingNumber(number);
}

const isBare = ({term, role}: AmountCandidate) => !term && role === 'plain';

/** Drops the bare numbers that belong to a description. Where that is ambiguous, their neighbors become uncertain. */
export function selectListedAmounts(
  tokens: readonly Token[],
  candidates: AmountCandidate[],
): AmountCandidate[] {
  if (candidates.length < 2) {
    return candidates;
  }
  const classifications = candidates.map((candidate, index) => {
    if (!isBare(candidate)) {
      return 'amount';
    }
    const previous = candidates[index - 1];
    const next = candidates[index + 1];
    const before = sliceBetween(tokens, previous, candidate);
    const after = sliceBetween(tokens, candidate, next);
    const afterNext = next
      ? sliceBetween(tokens, next, candidates[index + 2])
      : [];
    return classifyBareNumber({
      token: candidate.numberToken,
      before,
      after,
      next,
      isFirstInClause: !previous || before.some(isClauseBreak),
      isLastInClause: !next || after.some(isClauseBreak),
      isNextAmountFirst: getFirstClause(afterNext).some(isDescriptive),
    });
  });
  if (!classifications.includes('amount')) {
    classifications[classifications.length - 1] = 'amount';
  }
  return candidates.flatMap((candidate, index) => {
    const neighbors = [classifications[index - 1], classifications[index + 1]];
    const isAmbiguous =
      neighbors.includes('ambiguous') ||
      (isBare(candidate) && neighbors.includes('description'));
    return classifications[index] === 'amount'
      ? {...candidate, isUncertain: candidate.isUncertain || isAmbiguous}
      : [];
  });
}
