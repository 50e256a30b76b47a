/** Tells the items of a list (`coffee 22, parking 10 AED`) from numbers inside a description (`Pier 39 lunch 45 USD`). */
import type {AmountCandidate} from './amountRoles';
import {
  areAdjacent,
  getFirstClause,
  getLastClause,
  isClauseBreak,
  isDescriptive,
  isHanToken,
  isKnownPurchase,
  isWordOf,
  sliceBetween,
  type Token,
} from './tokens';

const YEAR = /^20[23]\d$/;

/** `rival` marks a rejected number that could still be money. */
type Verdict = 'amount' | 'rival' | 'description';

function judgeBareNumber(
  tokens: readonly Token[],
  candidates: readonly AmountCandidate[],
  candidate: AmountCandidate,
  index: number,
): Verdict {
  const [previous, next] = [candidates[index - 1], candidates[index + 1]];
  const before = sliceBetween(tokens, previous, candidate);
  const after = sliceBetween(tokens, candidate, next);
  const lastWord = before.findLast(
    token => token.type !== 'filler' && token.type !== 'symbol',
  );
  const {numberToken} = candidate;
  const hasDecimals = /\.\d/.test(numberToken.text);
  const followsPurchase = isKnownPurchase(lastWord);
  const looksLikePrice =
    followsPurchase ||
    hasDecimals ||
    (isHanToken(lastWord) &&
      !(isDescriptive(after[0]) && areAdjacent(numberToken, after[0])));
  const startsClause = !previous || before.some(isClauseBreak);
  const endsClause = !next || after.some(isClauseBreak);

  if (YEAR.test(numberToken.text) && !(startsClause && endsClause)) {
    return followsPurchase && after.some(isKnownPurchase)
      ? 'rival'
      : 'description';
  }
  if (
    next &&
    next.role !== 'plain' &&
    next.role !== 'unitPrice' &&
    !after.some(isDescriptive)
  ) {
    return 'amount';
  }
  if (!getFirstClause(after).some(isDescriptive)) {
    const isNextDescribed =
      !next ||
      after.some(isDescriptive) ||
      (endsClause &&
        getFirstClause(sliceBetween(tokens, next, candidates[index + 2])).some(
          isDescriptive,
        ));
    if (
      before.some(isDescriptive) &&
      (isNextDescribed || next.role === 'unitPrice')
    ) {
      return startsClause || looksLikePrice ? 'amount' : 'description';
    }
    return next &&
      (endsClause || hasDecimals) &&
      looksLikePrice &&
      lastWord?.type !== 'possibleLabel' &&
      !isWordOf(before.at(-1), 'headCount')
      ? 'rival'
      : 'description';
  }
  if (getLastClause(before).some(isDescriptive)) {
    const isListed =
      (startsClause && endsClause) ||
      (looksLikePrice &&
        (endsClause || isHanToken(lastWord) || after.some(isKnownPurchase)));
    return isListed
      ? 'amount'
      : looksLikePrice || (isHanToken(lastWord) && after.some(isKnownPurchase))
        ? 'rival'
        : 'description';
  }
  // The number opens its clause: `30 on taxi, 45 on lunch`, but not `24 eggs 15 SAR`.
  return isWordOf(after[0], 'purpose') ||
    (endsClause &&
      isKnownPurchase(after[0]) &&
      !/s$/.test(after[0]?.foldedText ?? ''))
    ? 'amount'
    : 'description';
}

/** Drops the numbers without a currency or a cue that belong to a description. Where that is a guess, the rest is uncertain. */
export function selectListedAmounts(
  tokens: readonly Token[],
  candidates: AmountCandidate[],
): AmountCandidate[] {
  if (candidates.length < 2) {
    return candidates;
  }
  const verdicts = candidates.map((candidate, index) =>
    candidate.term || candidate.role !== 'plain'
      ? 'amount'
      : judgeBareNumber(tokens, candidates, candidate, index),
  );
  if (!verdicts.includes('amount')) {
    verdicts[verdicts.length - 1] = 'amount';
  }
  return candidates.flatMap((candidate, index) => {
    const neighbors = [verdicts[index - 1], verdicts[index + 1]];
    const hasRival =
      neighbors.includes('rival') ||
      (!candidate.term &&
        candidate.role === 'plain' &&
        neighbors.includes('description'));
    return verdicts[index] === 'amount'
      ? {...candidate, isUncertain: candidate.isUncertain || hasRival}
      : [];
  });
}
