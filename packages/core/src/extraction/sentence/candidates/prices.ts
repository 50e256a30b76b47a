/** Reads a number together with its currency, minor units and sign: `-$20 USD`, `十八块五`, `4 dollars and 50 cents`. */
import type {CurrencyTerm} from '../../currency';
import {
  isThreeDecimalCurrency,
  multiplyDecimals,
  parseDecimal,
} from '../../decimals';
import {CONTINENTAL_CURRENCIES} from '../../vocabulary/currencyTerms';
import {impliedTermLexicon} from '../tokenize/lexicon';
import {
  areAdjacent,
  isHanToken,
  isWordOf,
  type NumberToken,
  type Token,
} from '../tokens';
import {attachCurrency} from './attachCurrency';
import {getMinorUnitScale, readMinorUnits} from './minorUnits';
import type {Price} from './types';

const SPACE_GROUPED = /^\d+ \d{3}/;
const AMBIGUOUS_DOT = /^[1-9]\d{0,2}\.\d{3}$/;

function findImpliedTerm(token: Token | undefined): CurrencyTerm | null {
  return impliedTermLexicon.matchAt(token?.foldedText ?? '', 0)?.value ?? null;
}

/** The currency decides whether `1.250` has a decimal point, and whether `4 500` is surely one number. */
function resolveSeparators(price: Price): Price {
  const {term, numberToken} = price;
  const currency = term?.currencies[0] ?? null;
  const isContinental =
    currency !== null && CONTINENTAL_CURRENCIES.includes(currency);
  if (isContinental && SPACE_GROUPED.test(numberToken.text)) {
    return {...price, isUncertain: false};
  }
  if (isContinental || !AMBIGUOUS_DOT.test(numberToken.text)) {
    return price;
  }
  if (isThreeDecimalCurrency(currency)) {
    const value = parseDecimal(numberToken.text, currency);
    return {...price, value, isUncertain: !term?.defaultCurrency};
  }

  const needsThirdDecimal =
    term?.defaultCurrency && !numberToken.text.endsWith('0');
  return {
    ...price,
    value: needsThirdDecimal ? null : price.value,
    isUncertain: true,
  };
}

/** `twelve fifty` is 12.50 or 1250. One digit before a currency name more often gives hundreds: `two fifty riyals`. */
function readSpokenPair(tokens: readonly Token[], price: Price): Price | null {
  const index = price.lastIndex + 1;
  const token = tokens[index];
  if (
    token?.type !== 'number' ||
    !token.numeral.isSpelledOut ||
    isHanToken(token) ||
    !/^\d\d? \d\d$/.test(`${price.value} ${token.numeral.value}`)
  ) {
    return null;
  }
  const {term, lastIndex} = attachCurrency(tokens, index, index);
  const separator = term && price.value?.length === 1 ? '' : '.';
  const value = parseDecimal(
    `${price.value}${separator}${token.numeral.value}`,
    null,
  );
  return {
    ...price,
    value,
    term: term ?? price.term,
    lastIndex,
    isUncertain: true,
  };
}

/** True when the number may continue what precedes it: `30-40`, `1o5`, `一二八块`, the `12` of `25 Oct 12`. */
function hasUncertainStart(
  tokens: readonly Token[],
  {firstIndex, term}: Price,
): boolean {
  const before = tokens[firstIndex - 2];
  const previous = tokens[firstIndex - 1];
  const first = tokens[firstIndex];
  if (previous?.type === 'time') {
    const {day, isUncertain = false} = previous.expression;
    return !term && day?.type === 'date' && isUncertain;
  }
  if (previous?.type === 'number') {
    return (
      isHanToken(previous) && isHanToken(first) && areAdjacent(previous, first)
    );
  }
  // One letter or a dot between two numbers. `x` is a multiplication sign.
  const isMistyped =
    /^[a-wyz.]$/.test(previous?.foldedText ?? '') &&
    areAdjacent(before, previous) &&
    areAdjacent(previous, first);
  const leftOperand = before?.text === '.' ? tokens[firstIndex - 3] : before;
  return (
    leftOperand?.type === 'number' &&
    (isMistyped || isWordOf(previous, 'range'))
  );
}

/** A dash that touches the price is a minus sign, unless it also touches the word or number before it. */
function readSign(
  tokens: readonly Token[],
  price: Price,
  isFirstPrice: boolean,
): Price {
  const markIndex = price.firstIndex - 1;
  const before = tokens[markIndex - 1];
  const mark = tokens[markIndex];
  if (isWordOf(mark, 'bound') || hasUncertainStart(tokens, price)) {
    return {...price, isUncertain: true};
  }
  if (isFirstPrice && isWordOf(mark, 'negativeSign')) {
    return {...price, firstIndex: markIndex, hasMinusSign: true};
  }
  if (mark?.text !== '-' || !areAdjacent(mark, tokens[price.firstIndex])) {
    return price;
  }
  return areAdjacent(before, mark) &&
    before?.type !== 'separator' &&
    before?.text !== ':'
    ? {...price, isUncertain: price.isUncertain || isHanToken(before)}
    : {...price, firstIndex: markIndex, hasMinusSign: true};
}

/** `numberToken` is at `index`. The tokens before `minIndex` belong to the previous price. */
export function readPrice(
  tokens: readonly Token[],
  numberToken: NumberToken,
  index: number,
  minIndex: number,
): Price {
  const {value, isSpelledOut, isUncertain} = numberToken.numeral;
  const {term, firstIndex, lastIndex} = attachCurrency(tokens, index, minIndex);
  const hasMinusSign =
    firstIndex < index &&
    tokens[index - 1]?.text === '-' &&
    areAdjacent(tokens[index - 1], numberToken);
  let price = resolveSeparators({
    firstIndex,
    lastIndex,
    numberToken,
    value,
    term,
    hasMinusSign,
    isUncertain,
  });

  const unit = tokens[index + 1];
  const scale = getMinorUnitScale(unit);
  const impliedTerm = term ? null : findImpliedTerm(scale ? unit : numberToken);
  if (impliedTerm && scale) {
    price = {
      ...price,
      value: value && multiplyDecimals(value, scale),
      lastIndex: index + 1,
    };
  } else if (isSpelledOut && lastIndex === index) {
    price = readSpokenPair(tokens, price) ?? price;
  }
  price.term ??= impliedTerm;
  return readSign(tokens, readMinorUnits(tokens, price), minIndex === 0);
}
