/**
 * Decides whether a sentence says that the sender spent an amount. It does when the last verb before the amount is one
 * of spending, or when the amount stands in a plain entry without a verb.
 */
import {
  hasWordOf,
  isDescriptive,
  isKnownPurchase,
  isWordOf,
  type Token,
} from '../tokens';
import {hasListedVerb, hasOtherVerb} from './otherVerbs';
import {findRefundWords} from './resolveSign';
import {isCompletedSpending, isDisclaimedSpending} from './spendingVerbs';
import {findStatement, type Statement} from './statement';

/** True for `Zaatar w Zeit 48`, but not for `the phone is 4299`, `dividend 340` or `500 from Sarah`. */
function isPlainEntry({opening, closing}: Statement): boolean {
  const words = [...opening, ...closing];
  const precedingToken = opening.at(-1);
  const isReceived =
    isWordOf(closing[0], 'origin') && !words.some(isKnownPurchase);
  // `expecting 300 from the airline`
  const followsGerund =
    precedingToken?.type === 'word' &&
    precedingToken === opening[0] &&
    precedingToken.foldedText.endsWith('ing') &&
    closing.some(isDescriptive);
  return !(
    isReceived ||
    followsGerund ||
    isWordOf(precedingToken, 'stativeVerb') ||
    isWordOf(closing[0], 'copula') ||
    hasWordOf(words, 'nonExpenseNoun') ||
    hasOtherVerb(opening) ||
    hasOtherVerb(closing)
  );
}

/** These outweigh any evidence: `paid out`, `haven't paid yet`, `Tom paid`, `发了工资`. */
function isContradicted({tokens}: Statement, isRefund: boolean): boolean {
  return (
    hasWordOf(tokens, 'denial') ||
    tokens.some(isDisclaimedSpending) ||
    (hasWordOf(tokens, 'wage') && !hasWordOf(tokens, 'employee')) ||
    (hasWordOf(tokens, 'cancellation') && !isRefund)
  );
}

/** `tokens` are all those of one expense, and `numberToken` is its amount. `resolveSign` flags an uncertain refund. */
export function isStatedAsSpent(
  tokens: readonly Token[],
  numberToken: Token,
): boolean {
  const statement = findStatement(tokens, numberToken);
  const isRefund = findRefundWords(statement.tokens).length > 0;
  const verbIndex = statement.opening.findLastIndex(isCompletedSpending);
  const hasEvidence =
    isRefund ||
    (verbIndex < 0
      ? isPlainEntry(statement)
      : !hasListedVerb(statement.opening.slice(verbIndex + 1), 'predicate'));
  return hasEvidence && !isContradicted(statement, isRefund);
}
