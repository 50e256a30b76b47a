/** Finds the payee that an expense names, or else the short description that the user gave. */
import {LIMITS} from '../../limits';
import {sanitizeText, truncateText} from '../../text';
import {isDetachedCurrency} from './resolveExpenseCurrency';
import {
  areAdjacent,
  isDescriptive,
  isHanToken,
  isKnownPurchase,
  joinTokens,
  matchTexts,
  matchTypes,
  skipTokens,
  type Token,
} from './tokens';

type Phrase = readonly Token[];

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
const isFunctionWord = matchTypes(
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
const isName = matchTypes('word', 'chain');
const isVenueWord = matchTexts('at', '@', 'from', '在');
const isDirectionWord = matchTexts('to', 'near', '去', '到', '回');
const isNameConnector = matchTexts('&', 'and', 'of', 'the', '-', "'", '.');
const isPurchaseVerb = (token: Token | undefined) =>
  /^[买吃喝点订住看加充交打剪做办修洗理请给花]/.test(token?.foldedText ?? '');
const isCapitalized = (token: Token | undefined) =>
  token !== undefined &&
  token.text.charAt(0) !== token.text.charAt(0).toLowerCase();

/** Drops function words and counts from both ends: `um, 2 cups of karak tea for` gives `karak tea`. */
function trimPhrase(phrase: Phrase): Phrase {
  const isKept = phrase.map((token, index) => {
    const next = phrase[index + 1];
    if (token.type === 'number') {
      const isInName =
        next?.type === 'measureUnit' ||
        areAdjacent(token, next) ||
        (index > 0 && !isFunctionWord(phrase[index - 1]));
      return (
        isInName &&
        next?.type !== 'countUnit' &&
        next?.type !== 'times' &&
        next?.type !== 'currency'
      );
    }
    const isMeasure =
      token.type === 'countUnit' ||
      (token.type === 'currency' && phrase[index - 1]?.type === 'number');
    const isDangling =
      (token.type === 'negation' ||
        token.type === 'plus' ||
        token.foldedText === 'all') &&
      !phrase.slice(index + 1, index + 4).some(isDescriptive);
    return (
      !isFunctionWord(token) && !isMeasure && !isDangling && token.text !== '+'
    );
  });
  return phrase.slice(
    Math.max(isKept.indexOf(true), 0),
    isKept.lastIndexOf(true) + 1,
  );
}

function splitPhrases(tokens: readonly Token[]): Phrase[] {
  const phrases: Token[][] = [[]];
  tokens.forEach((token, index) => {
    if (
      isPhraseBreak(token) ||
      /^[()]$/.test(token.text) ||
      isDetachedCurrency(tokens, index)
    ) {
      phrases.push([]);
    } else if (
      isHanToken(token) &&
      isHanToken(tokens[index - 1]) &&
      !areAdjacent(tokens[index - 1], token)
    ) {
      phrases.push([token]);
    } else {
      phrases.at(-1)?.push(token);
    }
  });
  return phrases.filter(phrase => phrase.length > 0);
}

/** `lunch at Najd Village`, `在老王面馆吃饭`, but not `at the airport` or `在多哈`. */
function findVenue(phrase: Phrase, isJourney: boolean): Phrase | null {
  const cueIndex = phrase.findIndex(
    token => isVenueWord(token) && !(isJourney && token.foldedText !== '@'),
  );
  if (cueIndex < 0) {
    return null;
  }
  const rest = phrase.slice(cueIndex + 1);
  const endIndex = rest.findIndex((token, index) =>
    isHanToken(token)
      ? isFunctionWord(token) || (index > 0 && isPurchaseVerb(token))
      : isFunctionWord(token)
        ? !(
            isNameConnector(token) &&
            (isCapitalized(rest[index + 1]) ||
              areAdjacent(token, rest[index + 1]))
          )
        : index > 0 &&
          isCapitalized(rest[0]) &&
          token.type === 'term' &&
          !isCapitalized(token),
  );
  const venue = endIndex < 0 ? rest : rest.slice(0, endIndex);
  const isCommonNoun =
    /^(?:work|home|school|office|airport|mall|station|机场|公司|家|楼下|路边|网上|路上|外面|学校|商场)/.test(
      joinTokens(venue),
    );
  return !isCommonNoun &&
    venue.some(
      token => isName(token) || (token.type === 'term' && isCapitalized(token)),
    )
    ? venue.slice(venue[0]?.text === 'the' ? 1 : 0)
    : null;
}

/** A known chain is the payee, unless the journey merely starts or ends there. */
function findChain(phrase: Phrase, isJourney: boolean): Phrase | null {
  const directionIndex = isJourney
    ? phrase.findIndex(token => isDirectionWord(token) || isVenueWord(token))
    : -1;
  const chain = phrase.find(
    (token, index) =>
      token.type === 'chain' &&
      !(
        directionIndex > 0 &&
        index > directionIndex &&
        !/rent|hire|book|ticket/.test(
          joinTokens(phrase.slice(0, directionIndex)),
        )
      ),
  );
  return chain ? [chain] : null;
}

/** A Latin name that opens a Chinese phrase: `Grab打车`, `Danube买菜`. */
function findLatinName(phrase: Phrase): Phrase | null {
  const trimmed = trimPhrase(phrase);
  const endIndex = skipTokens(
    trimmed,
    0,
    1,
    token => token?.type === 'word' && /^[a-z]{2}/.test(token.foldedText),
  );
  const next = trimmed[endIndex];
  return endIndex > 0 && isHanToken(next) && isPurchaseVerb(next)
    ? trimmed.slice(0, endIndex)
    : null;
}

function formatMerchant(phrase: Phrase): string | null {
  return (
    sanitizeText(truncateText(joinTokens(phrase), LIMITS.merchantLength)) ||
    null
  );
}

/** In a journey (`isJourney`), the names after `from` and `to` are places, not payees. */
export function resolveMerchant(
  tokens: readonly Token[],
  isJourney: boolean,
): {merchant: string | null; isPayee: boolean} {
  const phrases = splitPhrases(tokens);
  for (const findPayee of [findVenue, findChain, findLatinName]) {
    for (const phrase of phrases) {
      const payee = findPayee(phrase, isJourney);
      if (payee) {
        return {merchant: formatMerchant(payee), isPayee: true};
      }
    }
  }
  const descriptions = phrases
    .map(trimPhrase)
    .filter(phrase => phrase.length > 0);
  const description =
    descriptions.find(phrase => phrase.some(isKnownPurchase)) ??
    descriptions[0] ??
    [];
  return {
    merchant: formatMerchant(description),
    isPayee: description.length > 1 && description.every(isCapitalized),
  };
}
