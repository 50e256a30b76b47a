/** Finds the words about time that no date expression consumed: `in my first week`, `搬家那会儿`. */
import {
  areAdjacent,
  isDescriptive,
  isHanToken,
  isWordOf,
  matchTypes,
  type Token,
} from '../tokens';
import {isPurchaseVerb} from './descriptions';

/** How many tokens before a period its preposition can stand: `in my first week`. */
const MAX_MARKER_DISTANCE = 3;

const isPhraseBoundary = matchTypes('separator', 'number', 'currency', 'per');

/** A Chinese time stands before its verb: `夏天买的`. A counted one is a duration: `住了一周花了`. */
function isChineseTime(token: Token, index: number, tokens: readonly Token[]) {
  const next = tokens[index + 1];
  return (
    token.type !== 'countUnit' &&
    areAdjacent(token, next) &&
    (isPurchaseVerb(next) ||
      isWordOf(next, 'spendingVerb') ||
      isWordOf(next, 'serviceVerb') ||
      isWordOf(next, 'objectMarker'))
  );
}

/** True for `over the holidays` and `the day I landed`, but not for `for the week` or `at Christmas market`. */
function isEnglishTime(index: number, tokens: readonly Token[]) {
  const next = tokens[index + 1];
  const opening = tokens.slice(Math.max(0, index - MAX_MARKER_DISTANCE), index);
  const marker = opening.findLast(
    word =>
      isWordOf(word, 'timeMarker') ||
      isWordOf(word, 'objectMarker') ||
      isPhraseBoundary(word),
  );
  return (
    !opening.some(({foldedText}) => foldedText === 'for') &&
    (isWordOf(next, 'timeComplement') ||
      (isWordOf(marker, 'timeMarker') &&
        next?.type !== 'symbol' &&
        (marker?.foldedText === 'last' || !isDescriptive(next))))
  );
}

export function hasResidualTime(tokens: readonly Token[]): boolean {
  return tokens.some(
    (token, index) =>
      isWordOf(token, 'timeAdverb') ||
      (isWordOf(token, 'countedPeriod') &&
        isWordOf(tokens[index - 2], 'ordinalPrefix')) ||
      (isWordOf(token, 'periodNoun') &&
        (isHanToken(token)
          ? isChineseTime(token, index, tokens)
          : isEnglishTime(index, tokens))),
  );
}
