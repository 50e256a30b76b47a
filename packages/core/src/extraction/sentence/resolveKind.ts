/** Reads whether the text calls an expense business or personal. */
import type {ExpenseKind} from '../../classification';
import {skipTokens, type Token} from './tokens';

/** True when a negation precedes the token at `index`: `not a business expense`, `non-reimbursable`, `不用报销`. */
export function isNegated(tokens: readonly Token[], index: number): boolean {
  const negationIndex = skipTokens(
    tokens,
    index - 1,
    -1,
    token => token?.type === 'filler' || token?.text === '-',
  );
  return tokens[negationIndex]?.type === 'negation';
}

/** Personal outranks business, because it states the exception: `出差 自费`, `work trip, not reimbursable`. */
export function resolveKind(tokens: readonly Token[]): ExpenseKind | null {
  let kind: ExpenseKind | null = null;
  tokens.forEach(({type}, index) => {
    if (
      kind !== 'personal' &&
      (type === 'personal' || type === 'business' || type === 'businessContext')
    ) {
      kind =
        (type === 'personal') === isNegated(tokens, index)
          ? 'business'
          : 'personal';
    }
  });
  return kind;
}
