/** Finds the payee that an expense names, or else the short description that the user gave. */
import {LIMITS} from '../../../limits';
import {isStorableText, sanitizeText, truncateText} from '../../../text';
import {GENERIC_PLACE, SHOP_SUFFIX} from '../../vocabulary/wordClasses';
import {
  areAdjacent,
  isCapitalized,
  isDescriptive,
  isHanToken,
  isWordOf,
  joinTokens,
  matchTypes,
  skipTokens,
  type Token,
} from '../tokens';
import {
  getDescription,
  isFunctionWord,
  isPurchaseVerb,
  isTerm,
  type Phrase,
  groupPhrases,
  trimPhrase,
} from './descriptions';

interface ResolvedMerchant {
  merchant: string | null;
  /** False when `merchant` is only a description. */
  isPayee: boolean;
}

const isChain = matchTypes('chain');
const isName = matchTypes('word', 'chain');

function endsName(token: Token, index: number, name: Phrase): boolean {
  if (isHanToken(token)) {
    return isFunctionWord(token) || (index > 0 && isPurchaseVerb(token));
  }
  if (isFunctionWord(token)) {
    const next = name[index + 1];
    return !(
      isWordOf(token, 'nameConnector') &&
      (isCapitalized(next) || areAdjacent(token, next))
    );
  }
  return (
    isCapitalized(name[0]) && token.type === 'term' && !isCapitalized(token)
  );
}

/** `lunch at Najd Village`, `在老王面馆吃饭`, but not `at the airport`, `在多哈` or `Costa at Marina Walk`. */
function findVenue(phrase: Phrase, isJourney: boolean): Phrase | null {
  const cueIndex = phrase.findIndex(token => isWordOf(token, 'venue'));
  if (cueIndex < 0 || isJourney) {
    return null;
  }
  const rest = phrase.slice(cueIndex + 1);
  const endIndex = rest.findIndex(endsName);
  const venue = rest.slice(
    rest[0]?.text === 'the' ? 1 : 0,
    endIndex < 0 ? undefined : endIndex,
  );
  const isProperName = venue.some(
    token => isName(token) || (token.type === 'term' && isCapitalized(token)),
  );
  const name = joinTokens(venue);
  const isLocation =
    GENERIC_PLACE.test(name) ||
    (isChain(phrase[cueIndex - 1]) && !venue.some(isChain));
  return (isProperName || SHOP_SUFFIX.test(name)) && !isLocation ? venue : null;
}

/** A known chain is the payee, unless a journey merely starts or ends there: `taxi to IKEA`. */
function findChain(phrase: Phrase, isJourney: boolean): Phrase | null {
  const routeIndex = phrase.findIndex(
    token => isWordOf(token, 'destination') || isWordOf(token, 'origin'),
  );
  const chainIndex = phrase.findIndex(
    (token, index) =>
      token.type === 'chain' &&
      (token.isCarrier ||
        !(isJourney && routeIndex >= 0 && index > routeIndex)),
  );
  if (chainIndex < 0) {
    return null;
  }
  // `Holiday Inn Express`, but not `Starbucks Latte`
  const hasLongerName =
    isCapitalized(phrase[chainIndex]) &&
    phrase[chainIndex + 1]?.type === 'word';
  const endIndex = skipTokens(
    phrase,
    chainIndex + 1,
    1,
    token => hasLongerName && isCapitalized(token) && !isFunctionWord(token),
  );
  return phrase.slice(chainIndex, endIndex);
}

/** A Latin name before a Chinese verb (`Grab打车`), or several capitalized words before the goods (`Al Safadi dinner`). */
function findLeadingName(untrimmedPhrase: Phrase): Phrase | null {
  const phrase = trimPhrase(untrimmedPhrase);
  const latinCount = skipTokens(
    phrase,
    0,
    1,
    token => isDescriptive(token) && /^[a-z]{3}/.test(token?.foldedText ?? ''),
  );
  if (latinCount > 0 && isPurchaseVerb(phrase[latinCount])) {
    return phrase.slice(0, latinCount);
  }
  const name = phrase.slice(
    0,
    skipTokens(
      phrase,
      0,
      1,
      token =>
        isCapitalized(token) || token?.type === 'symbol' || token?.text === '&',
    ),
  );
  return name.filter(isCapitalized).length > 1 &&
    name.some(isName) &&
    isTerm(phrase[name.length])
    ? trimPhrase(name)
    : null;
}

function formatMerchant(phrase: Phrase): string | null {
  const name = truncateText(joinTokens(phrase), LIMITS.merchantLength);
  // A phrase can end between the two code units of one character.
  return (isStorableText(name) ? name : sanitizeText(name)).trim() || null;
}

/** In a journey (`isJourney`), the names after `from` and `to` are places, not payees. */
export function resolveMerchant(
  tokens: readonly Token[],
  isJourney: boolean,
): ResolvedMerchant {
  const phrases = groupPhrases(tokens);
  for (const findPayee of [findVenue, findChain, findLeadingName]) {
    for (const phrase of phrases) {
      const payee = findPayee(phrase, isJourney);
      if (payee) {
        return {merchant: formatMerchant(payee), isPayee: true};
      }
    }
  }
  const descriptions = phrases
    .map(getDescription)
    .filter(phrase => phrase.length > 0);
  const description =
    descriptions.find(phrase => phrase.some(isTerm)) ??
    descriptions.find(phrase => phrase.some(({type}) => type !== 'place')) ??
    descriptions[0] ??
    [];
  return {
    merchant: formatMerchant(description),
    isPayee: description.length > 1 && description.every(isCapitalized),
  };
}
