/** Decides which of the currency tokens around a number belong to it. */
import type {CurrencyTerm} from '../../currency';
import {
  areAdjacent,
  isDescriptive,
  isHanToken,
  isSmallInteger,
  isUnit,
  isWordOf,
  type Token,
  type TokenRange,
} from '../tokens';

type CurrencyToken = Extract<Token, {type: 'currency'}>;

const MAX_CODE_LENGTH = 3;

const isUpperCase = ({text}: Token) => text === text.toUpperCase();

const isCodeOrSymbol = (token: Token) =>
  !isHanToken(token) &&
  (token.text.length <= MAX_CODE_LENGTH || token.text.endsWith('$'));

/** True when the currency at `index`, which stands between two numbers, is the prefix of the second: `for 2 AED 150`. */
function startsNextPrice(
  tokens: readonly Token[],
  token: Token,
  index: number,
): boolean {
  const number = tokens[index + 1];
  const following = tokens[index + 2];
  if (
    number?.type !== 'number' ||
    !isCodeOrSymbol(token) ||
    areAdjacent(tokens[index - 1], token)
  ) {
    return false;
  }
  const isCount =
    isUnit(following) || (isDescriptive(following) && isSmallInteger(number));
  return (
    areAdjacent(token, number) ||
    !(isCount || following?.type === 'currency' || following?.type === 'times')
  );
}

function getSuffix(
  tokens: readonly Token[],
  index: number,
): CurrencyToken | null {
  const previous = tokens[index - 1];
  const token = tokens[index];
  const next = tokens[index + 1];
  if (token?.type !== 'currency' || startsNextPrice(tokens, token, index)) {
    return null;
  }
  if (token.term.isHomograph) {
    // `1 cup of tea`, `48 all told`, but `kebab 250 try`
    const isOrdinaryWord =
      previous?.type !== 'number' ||
      (next && (isSmallInteger(previous) || token.foldedText === 'all'));
    return isOrdinaryWord && !isUpperCase(token) ? null : token;
  }
  // `199 欧莱雅`
  const startsWord =
    token.text.length === 1 &&
    isHanToken(token) &&
    !areAdjacent(previous, token) &&
    next?.type === 'word' &&
    areAdjacent(token, next);
  return startsWord && !token.term.localCurrencies ? null : token;
}

function getPrefix(
  tokens: readonly Token[],
  index: number,
): CurrencyToken | null {
  const token = tokens[index];
  if (token?.type !== 'currency') {
    return null;
  }
  const isOrdinaryWord = token.term.isHomograph
    ? !isUpperCase(token)
    : isHanToken(token) &&
      (token.text.length === 1 || token.term.localCurrencies !== undefined);
  return isOrdinaryWord ? null : token;
}

/** True when the token at `index` can stand between a number and its currency: `2个里亚尔`, `20 Qatar riyals`, `45, SAR`. */
function isSuffixLink(tokens: readonly Token[], index: number): boolean {
  const link = tokens[index];
  const currency = tokens[index + 1];
  const following = tokens[index + 2];
  if (link?.type === 'separator') {
    return link.text !== '\n' && (!following || following.type === 'separator');
  }
  return (
    ((isWordOf(link, 'suffixLink') && following?.type !== 'number') ||
      link?.type === 'place') &&
    currency?.text.length !== 1
  );
}

function isSpecific({term}: CurrencyToken): boolean {
  return term.currencies.length === 1 && !term.localCurrencies;
}

/** A code such as `BOB` is an ordinary word only when it is not in upper case. */
function getWrittenTerm(token: CurrencyToken): CurrencyTerm {
  const {term, text} = token;
  return term.isHomograph
    ? {
        ...term,
        isHomograph:
          !isUpperCase(token) && text.toUpperCase() === term.defaultCurrency,
      }
    : term;
}

/**
 * Returns the range of the number at `index` with its currency tokens, none of them before `minIndex`. Of several, the
 * most specific gives the term: `$64 CAD`, `20块美金`.
 */
export function attachCurrency(
  tokens: readonly Token[],
  index: number,
  minIndex: number,
): TokenRange & {term: CurrencyTerm | null} {
  const suffixIndex = index + (isSuffixLink(tokens, index + 1) ? 2 : 1);
  const suffix = getSuffix(tokens, suffixIndex);
  const secondSuffix =
    suffix && !isSpecific(suffix) && tokens[suffixIndex + 2]?.type !== 'number'
      ? getSuffix(tokens, suffixIndex + 1)
      : null;
  const prefixIndex =
    index - (isWordOf(tokens[index - 1], 'prefixPunctuation') ? 2 : 1);
  const candidatePrefix =
    prefixIndex >= minIndex ? getPrefix(tokens, prefixIndex) : null;
  const prefix =
    suffix && (isSpecific(suffix) || candidatePrefix?.term.isHomograph)
      ? null
      : candidatePrefix;
  const currencyTokens = [suffix, secondSuffix, prefix].filter(
    token => token !== null,
  );
  const termToken = currencyTokens.find(isSpecific) ?? currencyTokens[0];
  return {
    firstIndex: prefix ? prefixIndex : index,
    lastIndex: suffix ? suffixIndex + (secondSuffix ? 1 : 0) : index,
    term: termToken ? getWrittenTerm(termToken) : null,
  };
}
