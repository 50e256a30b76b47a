/** Decides the currency of one expense from its term and the places that the sentence names. */
import {
  type CurrencyTerm,
  getLocalCurrency,
  resolveCurrency,
  type ResolvedCurrency,
} from '../../currency';
import {isDescriptive, isHanToken, isWordOf, type Token} from '../tokens';

/** The currencies of the places in a sentence. */
export interface PlaceCurrencies {
  /** Where the money was spent: `in Toronto`, or a place in the sender's own currency area. */
  locations: string[];
  /** The locations, and places that may only describe the goods: `Tokyo hotel`. Destinations are in neither. */
  mentions: string[];
}

export function findPlaces(
  tokens: readonly Token[],
  timeZone: string,
): PlaceCurrencies {
  const places: PlaceCurrencies = {locations: [], mentions: []};
  tokens.forEach((token, index) => {
    if (token.type !== 'place') {
      return;
    }
    const isLocation =
      isWordOf(tokens[index - 1], 'locative') ||
      (tokens[index - 1]?.type === 'number' &&
        tokens[index + 1]?.type === 'currency') ||
      token.currency === getLocalCurrency(timeZone);
    if (isLocation) {
      places.locations.push(token.currency);
    }
    if (isLocation || !isWordOf(tokens[index - 1], 'destination')) {
      places.mentions.push(token.currency);
    }
  });
  return places;
}

/** True for a currency that is stated apart from its number: `45, paid in euros`, `都是里亚尔`, but not `剪刀` or `pounds of`. */
export function isDetachedCurrency(
  tokens: readonly Token[],
  index: number,
): boolean {
  const token = tokens[index];
  return (
    token?.type === 'currency' &&
    !token.term.isHomograph &&
    token.text.length >= (isHanToken(token) ? 2 : 3) &&
    !isDescriptive(tokens[index + 1]) &&
    tokens[index + 1]?.foldedText !== 'of' &&
    (tokens[index - 1]?.type !== 'word' ||
      token.text === token.term.defaultCurrency)
  );
}

export function findDetachedTerm(
  tokens: readonly Token[],
): CurrencyTerm | null {
  const token = tokens.find((_, index) => isDetachedCurrency(tokens, index));
  return token?.type === 'currency' ? token.term : null;
}

export function resolveExpenseCurrency(
  term: CurrencyTerm | null,
  {locations, mentions}: PlaceCurrencies,
  timeZone: string,
): ResolvedCurrency {
  if (!term) {
    return {currency: null, isFlagged: true};
  }
  const {currency, isFlagged} = resolveCurrency(term, mentions, timeZone);
  const dependsOnMention =
    term.defaultCurrency !== null &&
    mentions.length > locations.length &&
    currency !== resolveCurrency(term, locations, timeZone).currency;
  // `200 bob` is in bolivianos only where a place or the time zone says so.
  const mayBeOrdinaryWord =
    term.isHomograph &&
    ![...mentions, getLocalCurrency(timeZone)].includes(currency);
  return {
    currency,
    isFlagged: isFlagged || dependsOnMention || mayBeOrdinaryWord,
  };
}
