/** Selects the clauses of an expense that say what its amount is. */
import {
  areAdjacent,
  isDescriptive,
  isHanToken,
  isWordOf,
  matchTypes,
  type Token,
} from '../tokens';

export interface Statement {
  /** The tokens before the price, from the start of the last clause that describes anything. */
  opening: Token[];
  /** The rest of the price's clause. */
  closing: Token[];
  /** The opening, the amount and every later token. Earlier clauses only give the reason for the expense. */
  tokens: Token[];
}

/** `won` is a currency token and also a verb. */
const isOutsidePrice = (token: Token) =>
  (token.type !== 'currency' || isWordOf(token, 'predicate')) &&
  !isWordOf(token, 'approximation');
const isKind = matchTypes('business', 'personal');
const isTopic = (token: Token) =>
  isDescriptive(token) && !isWordOf(token, 'thirdParty');

/** Chinese has no spaces between words, so a space ends a clause. */
function startsClause(
  token: Token,
  index: number,
  tokens: readonly Token[],
): boolean {
  const previous = tokens[index - 1];
  return (
    previous?.type === 'separator' ||
    isWordOf(token, 'consequence') ||
    (isHanToken(token) &&
      token.type !== 'currency' &&
      !areAdjacent(previous, token) &&
      (isHanToken(previous) || !isDescriptive(previous)))
  );
}

/** `tokens` are all those of one expense, and `numberToken` is its amount. */
export function findStatement(
  tokens: readonly Token[],
  numberToken: Token,
): Statement {
  const amountIndex = tokens.indexOf(numberToken);
  const before = tokens.slice(0, amountIndex);
  const startIndex = Math.max(
    0,
    before
      .slice(0, before.findLastIndex(isTopic) + 1)
      .findLastIndex(startsClause),
  );
  const endIndex = tokens.findIndex(
    (token, index) =>
      index > amountIndex &&
      (token.type === 'conjunction' ||
        isWordOf(token, 'remarkOpener') ||
        startsClause(token, index, tokens)),
  );
  const closing = tokens.slice(
    amountIndex + 1,
    endIndex < 0 ? undefined : endIndex,
  );
  return {
    opening: before.slice(startIndex).filter(isOutsidePrice),
    // Dictation appends the kind without a comma: `45 riyals need to claim it`.
    closing: closing.some(isKind) ? [] : closing.filter(isOutsidePrice),
    tokens: tokens.slice(startIndex),
  };
}
