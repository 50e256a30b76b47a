/** Splits the words of an expense into phrases, and reduces a phrase to the part that describes the purchase. */
import {PURCHASE_VERB, SHOP_SUFFIX} from '../../vocabulary/wordClasses';
import {
  areAdjacent,
  isDescriptive,
  isHanToken,
  isKnownPurchase,
  isNumeralInName,
  isWordOf,
  joinTokens,
  matchTypes,
  skipTokens,
  type Token,
} from '../tokens';
import {isDetachedCurrency} from './resolveExpenseCurrency';

export type Phrase = readonly Token[];

/** Within how many tokens after `not` or `plus` a description must follow for that word to be a part of it. */
const MAX_MODIFIER_DISTANCE = 3;
const MAX_DESCRIPTION_TOKENS = 4;

const isPhraseBreak = matchTypes(
  'separator',
  'time',
  'business',
  'personal',
  'paymentMethod',
  'refund',
  'possibleRefund',
  'listPrice',
);
export const isTerm = matchTypes('term');
const isInNounPhrase = (token: Token | undefined) =>
  token?.type !== 'filler' || isHanToken(token);
const isModifier = matchTypes('negation', 'plus');
const isQuantityEnd = matchTypes('countUnit', 'percent', 'times', 'currency');

export const isFunctionWord = matchTypes(
  'filler',
  'conjunction',
  'symbol',
  'paid',
  'total',
  'correction',
  'times',
  'per',
  'each',
  'included',
);

export function isPurchaseVerb(token: Token | undefined): boolean {
  return token !== undefined && PURCHASE_VERB.test(token.foldedText);
}

/** Chinese has no spaces between words, so a space between two characters also ends a phrase. */
export function groupPhrases(tokens: readonly Token[]): Phrase[] {
  const phrases: Token[][] = [[]];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (
      isPhraseBreak(token) ||
      '()'.includes(token.text) ||
      isDetachedCurrency(tokens, index)
    ) {
      phrases.push([]);
    } else if (
      isHanToken(token) &&
      isHanToken(previous) &&
      !areAdjacent(previous, token)
    ) {
      phrases.push([token]);
    } else {
      phrases.at(-1)?.push(token);
    }
  });
  return phrases.filter(phrase => phrase.length > 0);
}

function canDelimitDescription(
  token: Token,
  index: number,
  phrase: Phrase,
): boolean {
  const previous = phrase[index - 1];
  const next = phrase[index + 1];
  if (token.type === 'number') {
    const continuesName =
      previous?.type === 'word' || previous?.type === 'shortLabel';
    return (
      !isQuantityEnd(next) &&
      (continuesName ||
        isNumeralInName(token, next) ||
        next?.type === 'measureUnit' ||
        areAdjacent(token, next))
    );
  }
  if (isModifier(token)) {
    return (
      token.text !== '+' &&
      phrase
        .slice(index + 1, index + 1 + MAX_MODIFIER_DISTANCE)
        .some(isDescriptive)
    );
  }
  if (token.type === 'per') {
    return isHanToken(token) && next !== undefined;
  }
  // After the goods, 花 means "to spend" and 满 "to spend at least". Elsewhere they are parts of words.
  const isSpendingVerb =
    '花满'.includes(token.text) && isKnownPurchase(previous);
  return (
    !isFunctionWord(token) &&
    !isSpendingVerb &&
    !(isQuantityEnd(token) && previous?.type === 'number')
  );
}

/** Drops function words and counts from both ends: `um, 2 cups of karak tea for` gives `karak tea`. */
export function trimPhrase(phrase: Phrase): Phrase {
  const firstIndex = phrase.findIndex(canDelimitDescription);
  const hasCompanion =
    isWordOf(phrase[firstIndex - 1], 'companion') &&
    phrase[firstIndex]?.type !== 'term';
  return firstIndex < 0
    ? []
    : phrase.slice(
        firstIndex - (hasCompanion ? 1 : 0),
        phrase.findLastIndex(canDelimitDescription) + 1,
      );
}

/** Of a Chinese clause, keeps the shop (`五金店买螺丝刀`), or the goods (`给老婆买了条项链`, `在香港吃早茶`). */
function reduceClause(untrimmedPhrase: Phrase): Phrase {
  const phrase = trimPhrase(untrimmedPhrase);
  const verbIndex = phrase.findIndex(
    (token, index) => index > 0 && isPurchaseVerb(token),
  );
  if (verbIndex < 0) {
    return phrase;
  }
  const subject = trimPhrase(phrase.slice(0, verbIndex));
  const isClause =
    phrase[verbIndex]?.type === 'filler' ||
    untrimmedPhrase.some(token => token.text === '在');
  if (
    SHOP_SUFFIX.test(joinTokens(subject)) ||
    (isClause && subject.some(isTerm))
  ) {
    return subject;
  }
  return isClause ? trimPhrase(phrase.slice(verbIndex)) : phrase;
}

/** Of a long phrase, or one that opens with other words, keeps the part that names the goods: `kids to the zoo`. */
function selectGoods(phrase: Phrase): Phrase {
  const head = phrase.slice(
    phrase.findLastIndex(({text}) => text === '的') + 1,
  );
  const termIndex = head.findIndex(
    token => isTerm(token) || token.type === 'surcharge',
  );
  if (termIndex < 0) {
    return phrase;
  }
  const startIndex = skipTokens(head, termIndex, -1, isInNounPhrase) + 1;
  const endIndex = skipTokens(head, termIndex, 1, isInNounPhrase);
  return startIndex > 0 || head.length > MAX_DESCRIPTION_TOKENS
    ? trimPhrase(head.slice(startIndex, endIndex))
    : head;
}

export function getDescription(phrase: Phrase): Phrase {
  return selectGoods(reduceClause(phrase));
}
