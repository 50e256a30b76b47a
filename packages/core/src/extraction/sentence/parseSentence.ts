/** The sentence parser: tokenize, find the amounts, split into expenses, and resolve each field. */
import {createSenderClock, type DateOrder, getDateOrder} from '../calendar';
import {classifyCategory} from '../classifyCategory';
import {
  type ExtractedDraft,
  type ExtractionInput,
  FLAGGABLE_FIELDS,
} from '../types';
import {findAmounts} from './candidates/findAmounts';
import {resolveAmount} from './resolve/resolveAmount';
import {
  findDetachedTerm,
  findPlaces,
  resolveExpenseCurrency,
} from './resolve/resolveExpenseCurrency';
import {resolveKind} from './resolve/resolveKind';
import {resolveMerchant} from './resolve/resolveMerchant';
import {findRefundWords} from './resolve/resolveSign';
import {resolveTime} from './resolve/resolveTime';
import {shareValues} from './resolve/shareValues';
import {splitExpenses} from './resolve/splitExpenses';
import type {TimeExpression} from './timeExpressions';
import {isJourneyCategory} from './tokenize/lexicon';
import {tokenize} from './tokenize/tokenize';
import {isHanToken, joinTokens, matchTypes, type Token} from './tokens';

export interface ParsedExpense {
  draft: ExtractedDraft;
  /** False when `occurredAt` is only the time of sending. */
  hasStatedTime: boolean;
  /** False when `merchant` is only a description. */
  hasNamedPayee: boolean;
  /** True also when no amount is stated. */
  isRefund: boolean;
}

const isOutsideDescription = matchTypes(
  'time',
  'paymentMethod',
  'business',
  'personal',
);

function findTimeTokens(tokens: readonly Token[]): TimeExpression[] | null {
  const expressions = tokens
    .filter(token => token.type === 'time')
    .map(token => token.expression);
  return expressions.length > 0 ? expressions : null;
}

/** Returns the expenses of `text` in order, and at least one. */
export function parseSentence(
  input: Pick<ExtractionInput, 'text' | 'sentAt' | 'timeZone'>,
): ParsedExpense[] {
  const {text, timeZone} = input;
  const clock = createSenderClock(input);
  const sentenceTokens = tokenize(text);
  const places = findPlaces(sentenceTokens, timeZone);
  const languageOrder: DateOrder | null = sentenceTokens.some(isHanToken)
    ? 'monthFirst'
    : null;
  const expenses = splitExpenses(
    sentenceTokens,
    findAmounts(sentenceTokens),
  ).map(({amounts, tokens}) => {
    const amount = resolveAmount(amounts, tokens);
    const term =
      amount.source?.term ??
      amounts.find(candidate => candidate.term)?.term ??
      findDetachedTerm(tokens);
    return {tokens, amount, term};
  });
  const terms = shareValues(expenses.map(({term}) => term));
  const kinds = shareValues(expenses.map(({tokens}) => resolveKind(tokens)));
  const times = shareValues(expenses.map(({tokens}) => findTimeTokens(tokens)));

  return expenses.map(({tokens, amount}, index) => {
    const description = joinTokens(
      tokens.filter(token => !isOutsideDescription(token)),
    );
    const category = classifyCategory(description);
    const currency = resolveExpenseCurrency(
      terms[index]?.value ?? null,
      places,
      timeZone,
    );
    const order =
      languageOrder ??
      getDateOrder(currency.currency ?? places.mentions[0] ?? null);
    const time = resolveTime(
      times[index]?.value ?? [],
      description,
      order,
      clock,
    );
    const isFlagged = {
      amount: amount.isFlagged,
      currency: currency.isFlagged || terms[index]?.isContested,
      occurredAt: time.isFlagged,
    };
    const {merchant, isPayee} = resolveMerchant(
      tokens,
      isJourneyCategory(category),
    );
    const draft = {
      amount: amount.amount,
      currency: currency.currency,
      occurredAt: time.occurredAt,
      merchant,
      category,
      kind: kinds[index]?.value ?? null,
      flaggedFields: FLAGGABLE_FIELDS.filter(field => isFlagged[field]),
    };
    return {
      draft,
      hasStatedTime: Boolean(times[index]?.value),
      hasNamedPayee: isPayee,
      isRefund: findRefundWords(tokens).some(({type}) => type === 'refund'),
    };
  });
}
