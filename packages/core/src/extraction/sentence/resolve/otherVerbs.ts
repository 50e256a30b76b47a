/** Finds the verbs that are not known to mean spending. Most are recognized by their form or position, not by a list. */
import type {WordClass} from '../../vocabulary/wordClasses';
import {
  hasWordOf,
  isCapitalized,
  isClauseBreak,
  isDescriptive,
  isKnownPurchase,
  isWordOf,
  type Token,
} from '../tokens';

const PAST_TENSE = /^[a-z]{2,}[^e]ed$/;

const isUnknownWord = (token: Token | undefined) =>
  token?.type === 'word' && !token.wordClasses;

/** True for `raised to` and `loaned Ali`, but not for `grilled fish`, `Air United` or, of a service, `oil changed`. */
function isPastTenseVerb(
  token: Token,
  next: Token | undefined,
  namesService: boolean,
): boolean {
  if (
    !PAST_TENSE.test(token.foldedText) ||
    (token.start > 0 && isCapitalized(token))
  ) {
    return false;
  }
  if (isDescriptive(next)) {
    return next?.type === 'word' && isCapitalized(next);
  }
  return !(namesService && (!next || isClauseBreak(next)));
}

/** A Chinese character can also start a word (收纳盒) or a modifier (要的彩笔). */
export function hasListedVerb(
  tokens: readonly Token[],
  wordClass: WordClass,
): boolean {
  return tokens.some((token, index) => {
    const next = tokens[index + 1];
    return (
      isWordOf(token, wordClass) &&
      (token.text.length > 1 || !(isUnknownWord(next) || next?.text === '的'))
    );
  });
}

/** Known goods after an unknown verb account for it: `抢了张门票`, `popped to Tesco`. */
function hasUnknownVerb(tokens: readonly Token[]): boolean {
  const goodsIndex = tokens.findLastIndex(isKnownPurchase);
  const namesService = goodsIndex >= 0 || hasWordOf(tokens, 'causative');
  return tokens.some(
    (token, index) =>
      index > goodsIndex &&
      isUnknownWord(token) &&
      (isWordOf(tokens[index + 1], 'verbComplement') ||
        isPastTenseVerb(token, tokens[index + 1], namesService)),
  );
}

export function hasOtherVerb(tokens: readonly Token[]): boolean {
  return (
    hasUnknownVerb(tokens) ||
    hasListedVerb(tokens, 'predicate') ||
    hasListedVerb(tokens, 'modal')
  );
}
