/** The folded text of an expense with `AMOUNT`, `CURRENCY` and `TIME` in place of those values, for use in patterns. */
import type {AmountCandidate} from '../candidates/types';
import {areAdjacent, type Token, type TokenType} from '../tokens';

const PLACEHOLDER_BY_TYPE: Partial<Record<TokenType, string>> = {
  currency: 'CURRENCY',
  time: 'TIME',
};
const PRICE = /(?:CURRENCY ?)?AMOUNT(?: ?CURRENCY)?/g;

function getPlaceholder({type, foldedText}: Token): string | undefined {
  return type === 'time' && foldedText.endsWith("'s")
    ? "TIME's"
    : PLACEHOLDER_BY_TYPE[type];
}

/** `AMOUNT` covers the currency beside it: `Ali owes me $15` gives `ali owes me AMOUNT`. */
export function createTemplate(
  tokens: readonly Token[],
  amounts: readonly AmountCandidate[],
): string {
  let template = '';
  let amountIndex = 0;
  tokens.forEach((token, index) => {
    template += index === 0 || areAdjacent(tokens[index - 1], token) ? '' : ' ';
    if (token === amounts[amountIndex]?.numberToken) {
      template += 'AMOUNT';
      amountIndex++;
    } else {
      template += getPlaceholder(token) ?? token.foldedText;
    }
  });
  return template.replace(PRICE, 'AMOUNT');
}
