/** Reads a verb of spending in its context: whether it is completed, and who its subject is. */
import {
  areAdjacent,
  hasWordOf,
  isCapitalized,
  isDescriptive,
  isHanToken,
  isKnownPurchase,
  isWordOf,
  skipTokens,
  type Token,
} from '../tokens';

/** A keyword that joins a completed verb and a classifier: 买了个, 吃了顿. */
const VERB_WITH_CLASSIFIER = /^[买点吃喝订叫]了.$/;

function isSpentVerb(token: Token): boolean {
  return (
    isWordOf(token, 'spentVerb') ||
    (token.type === 'filler' && VERB_WITH_CLASSIFIER.test(token.foldedText))
  );
}

export function isCompletedSpending(
  token: Token,
  index: number,
  tokens: readonly Token[],
): boolean {
  return (
    isSpentVerb(token) ||
    isWordOf(token, 'chargedVerb') ||
    ((isWordOf(token, 'spendingVerb') || isWordOf(token, 'serviceVerb')) &&
      isWordOf(tokens[index + 1], 'completion'))
  );
}

const isDeterminer = (token: Token | undefined) =>
  isWordOf(token, 'determiner');
const isThirdParty = (token: Token | undefined) =>
  isDescriptive(token) && isWordOf(token, 'thirdParty');
const isAdverbial = (token: Token | undefined) =>
  isWordOf(token, 'adverb') || token?.type === 'time';

/**
 * True when the noun that ends at `endIndex` is the subject of `verb`, and not its goods: `Tom paid`, but not
 * `rent paid` or `with Tom paid`. Chinese also puts shops before the verb, so there only a known person counts.
 */
function hasOtherSubject(
  verb: Token,
  endIndex: number,
  tokens: readonly Token[],
): boolean {
  const isInSubject =
    !isHanToken(verb) && isWordOf(verb, 'spentVerb')
      ? isDescriptive
      : isThirdParty;
  const beforeIndex = skipTokens(
    tokens,
    endIndex,
    -1,
    token => isInSubject(token) && !isWordOf(token, 'spentVerb'),
  );
  const subject = tokens.slice(beforeIndex + 1, endIndex + 1);
  const marker = tokens[skipTokens(tokens, beforeIndex, -1, isDeterminer)];
  return (
    subject.length > 0 &&
    !isWordOf(marker, 'objectMarker') &&
    !isWordOf(marker, 'causative') &&
    (isThirdParty(subject.at(-1)) ||
      !(subject.some(isKnownPurchase) || hasWordOf(subject, 'billNoun')))
  );
}

/** True for `paid by Tom` and `paid by my sister`, but not for `paid by transfer`. */
function hasOtherAgent(verbIndex: number, tokens: readonly Token[]): boolean {
  const [preposition, agent] = tokens.slice(verbIndex + 1, verbIndex + 3);
  return (
    preposition?.foldedText === 'by' &&
    (isThirdParty(agent) ||
      isDeterminer(agent) ||
      (agent?.type === 'word' && isCapitalized(agent)))
  );
}

/** True for a verb of spending that is planned or negated, or whose subject is not the sender. */
export function isDisclaimedSpending(
  token: Token,
  index: number,
  tokens: readonly Token[],
): boolean {
  if (
    !isWordOf(token, 'spendingVerb') &&
    !isCompletedSpending(token, index, tokens)
  ) {
    return false;
  }
  const previousIndex = skipTokens(tokens, index - 1, -1, isAdverbial);
  const previous = tokens[previousIndex];
  if (isHanToken(token) && !areAdjacent(previous, tokens[previousIndex + 1])) {
    return false;
  }
  const isUnrealized =
    previous?.type === 'negation' ||
    isWordOf(previous, 'modal') ||
    isWordOf(previous, 'nearMiss');
  const hasOtherPayer =
    isWordOf(isHanToken(token) ? previous : tokens[index + 1], 'recipient') ||
    hasOtherAgent(index, tokens) ||
    hasOtherSubject(token, previousIndex, tokens);
  return isUnrealized || (hasOtherPayer && !isWordOf(token, 'chargedVerb'));
}
