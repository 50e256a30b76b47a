/** Adds the numbers after a price that are its tenths and hundredths: `六毛五`, `and 50 cents`, the `5` of `7块5`. */
import type {CurrencyTerm} from '../../currency';
import {addDecimals, type Decimal, multiplyDecimals} from '../../decimals';
import {
  areAdjacent,
  isPluralNoun,
  isUnit,
  isWordOf,
  type Token,
  type TokenType,
} from '../tokens';
import type {Price} from './types';

const TENTH = '0.1';
const HUNDREDTH = '0.01';
const SCALE_BY_UNIT: Partial<Record<TokenType, Decimal>> = {
  jiao: TENTH,
  cent: HUNDREDTH,
};
const CURRENCY_NAME = /^[a-z]{4,}$/;

export function getMinorUnitScale(
  token: Token | undefined,
): Decimal | undefined {
  return token && SCALE_BY_UNIT[token.type];
}

/** Returns the currency that `following` names for a price in 块: the `新币` of `二十八块六新币`. */
function getSpecifiedTerm(
  last: Token,
  number: Token,
  following: Token | undefined,
): CurrencyTerm | null {
  const continuesPrice =
    last.type === 'currency' &&
    last.term.localCurrencies &&
    areAdjacent(last, number);
  return continuesPrice &&
    following?.type === 'currency' &&
    !following.term.localCurrencies
    ? following.term
    : null;
}

/** Returns the scale of a `number` without a unit that directly follows the unit `last`: `7块5`, `3 pounds 99`. */
function getImpliedScale(
  last: Token,
  number: Token,
  following: Token | undefined,
): Decimal | null {
  // In `30块5毛` and `30块 5块钱` the number has a unit of its own, but in `7块5美金` it does not.
  const hasOwnUnit =
    isUnit(following) ||
    (following?.type === 'currency' &&
      !getSpecifiedTerm(last, number, following));
  if (last.type === 'number' || hasOwnUnit) {
    return null;
  }
  if (areAdjacent(last, number)) {
    return number.text.length === 1 && last.type === 'currency'
      ? TENTH
      : HUNDREDTH;
  }
  return CURRENCY_NAME.test(last.foldedText) &&
    number.text.length > 1 &&
    !isPluralNoun(following)
    ? HUNDREDTH
    : null;
}

/** True for `two dollars and a half`, but not for `30 dollars and a half chicken`. `index` is that of `and`. */
function isEnglishHalf(tokens: readonly Token[], index: number): boolean {
  const following = tokens[index + 3];
  return (
    tokens[index]?.foldedText === 'and' &&
    tokens[index + 1]?.foldedText === 'a' &&
    tokens[index + 2]?.foldedText === 'half' &&
    (!following ||
      following.type === 'separator' ||
      following.type === 'time' ||
      isWordOf(following, 'purpose'))
  );
}

function addFraction(
  price: Price,
  fraction: Decimal,
  lastIndex: number,
): Price {
  return {
    ...price,
    value: price.value && addDecimals(price.value, fraction),
    lastIndex,
  };
}

export function readMinorUnits(tokens: readonly Token[], price: Price): Price {
  const last = tokens[price.lastIndex];
  const next = tokens[price.lastIndex + 1];
  if (!price.term || !last || !next || last.type === 'cent') {
    return price;
  }
  const index = price.lastIndex + (next.foldedText === 'and' ? 2 : 1);
  if (
    next.text === '半' &&
    last.type === 'currency' &&
    areAdjacent(last, next)
  ) {
    return addFraction(price, '0.5', index);
  }
  if (last.type === 'currency' && isEnglishHalf(tokens, price.lastIndex + 1)) {
    return addFraction(price, '0.5', price.lastIndex + 3);
  }
  const number = tokens[index];
  const unit = tokens[index + 1];
  const value = number?.type === 'number' ? number.numeral.value : null;
  if (!value || !/^\d\d?$/.test(value)) {
    return price;
  }
  const statedScale = getMinorUnitScale(unit);
  if (statedScale) {
    return last.type === unit?.type
      ? price
      : readMinorUnits(
          tokens,
          addFraction(price, multiplyDecimals(value, statedScale), index + 1),
        );
  }
  const impliedScale = number === next && getImpliedScale(last, next, unit);
  if (!impliedScale) {
    return price;
  }
  const term = getSpecifiedTerm(last, next, unit);
  return addFraction(
    {...price, term: term ?? price.term},
    multiplyDecimals(value, impliedScale),
    index + (term ? 1 : 0),
  );
}
