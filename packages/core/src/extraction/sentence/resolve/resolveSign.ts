/** Decides whether an amount is a refund. */
import {UNREALIZED_REFUND_PATTERNS} from '../../vocabulary/caveatPatterns';
import type {AmountCandidate} from '../candidates/types';
import {isNegated, isWordOf, matchTypes, type Token} from '../tokens';

/** A refund word further after the amount may be a remark: `will ask for a refund`. */
const MAX_CERTAIN_DISTANCE = 4;
const MAX_BACK_DISTANCE = 2;

const isRefundWord = matchTypes('refund', 'possibleRefund');

export function findRefundWords(tokens: readonly Token[]): Token[] {
  return tokens.filter(
    (token, index) => isRefundWord(token) && !isNegated(tokens, index),
  );
}

/** `tokens` are those of one expense, in which a separator stands for `source`. */
export function resolveSign(
  source: AmountCandidate,
  tokens: readonly Token[],
  template: string,
): {isNegative: boolean; isFlagged: boolean} {
  const refundWords = findRefundWords(tokens);
  if (refundWords.length > 0 && UNREALIZED_REFUND_PATTERNS.test(template)) {
    return {isNegative: false, isFlagged: true};
  }
  const amountIndex = tokens.findIndex(
    ({start}) => start === source.numberToken.start,
  );
  const isReceivedBack =
    tokens.slice(0, amountIndex).some(token => isWordOf(token, 'receiving')) &&
    tokens
      .slice(amountIndex - 1, amountIndex + 1 + MAX_BACK_DISTANCE)
      .some(({foldedText}) => foldedText === 'back');
  // `Zara return`, but not `Ryanair return`
  const isShopReturn = tokens.some(
    (token, index) =>
      token.type === 'chain' &&
      !token.isCarrier &&
      tokens[index + 1]?.foldedText === 'return',
  );
  const isNegative =
    isShopReturn ||
    refundWords.length > 0 ||
    isReceivedBack ||
    source.hasMinusSign;

  const certainEnd =
    tokens[amountIndex + MAX_CERTAIN_DISTANCE]?.end ?? Infinity;
  // Some people write every expense with a minus sign, so only a refund word settles the sign.
  const isCertain =
    source.role !== 'paid' &&
    refundWords.some(({type, end}) => type === 'refund' && end <= certainEnd);
  return {isNegative, isFlagged: isNegative && !isCertain};
}
