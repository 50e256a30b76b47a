/** Reads whether the text calls an expense business or personal. */
import type {ExpenseKind} from '../../../classification';
import {isNegated, isWordOf, matchTypes, type Token} from '../tokens';

const isKindWord = matchTypes('personal', 'business', 'businessContext');
const isTagBoundary = matchTypes('separator', 'symbol', 'label', 'time');

function readKind(
  token: Token,
  index: number,
  tokens: readonly Token[],
): ExpenseKind | null {
  if (isKindWord(token)) {
    return (token.type === 'personal') === isNegated(tokens, index)
      ? 'business'
      : 'personal';
  }
  const isOwnClause = [tokens[index - 1], tokens[index + 1]].every(
    neighbor => !neighbor || isTagBoundary(neighbor),
  );
  if (isOwnClause && isWordOf(token, 'businessTag')) {
    return 'business';
  }
  return isOwnClause && isWordOf(token, 'personalTag') ? 'personal' : null;
}

/** Personal outranks business, because it states the exception: `出差 自费`, `work trip, not reimbursable`. */
export function resolveKind(tokens: readonly Token[]): ExpenseKind | null {
  const kinds = tokens.map(readKind);
  return kinds.includes('personal')
    ? 'personal'
    : (kinds.find(Boolean) ?? null);
}
