/** The sentence parser: tokenize, find the amounts, split into expenses, and resolve each field. */
import type {ExpenseKind} from '../../classification';
import {
  createSenderClock,
  type DateOrder,
  getDateOrder,
  type SenderClock,
} from '../calendar';
import {classifyCategory} from '../classifyCategory';
import type {CurrencyTerm} from '../currency';
import type {Decimal} from '../decimals';
import {
  type ExtractedDraft,
  type ExtractionInput,
  FLAGGABLE_FIELDS,
} from '../types';
import {findAmounts} from './candidates/findAmounts';
import {findCaveats} from './resolve/caveats';
import {resolveAmount, type ResolvedAmount} from './resolve/resolveAmount';
import {
  findDetachedTerm,
  findPlaces,
  type PlaceCurrencies,
  resolveExpenseCurrency,
} from './resolve/resolveExpenseCurrency';
import {resolveKind} from './resolve/resolveKind';
import {resolveMerchant} from './resolve/resolveMerchant';
import {findRefundWords} from './resolve/resolveSign';
import {resolveTime} from './resolve/resolveTime';
import {type SharedValue, shareValues} from './resolve/shareValues';
import {type ExpensePhrase, splitExpenses} from './resolve/splitExpenses';
import type {TimeExpression} from './timeExpressions';
import {isJourneyCategory} from './tokenize/lexicon';
import {tokenizeSentence} from './tokenize/tokenize';
import {isHanToken, joinTokens, matchTypes, type Token} from './tokens';

export interface ParsedExpense {
  draft: ExtractedDraft;
  /** False when `occurredAt` is only the time of sending. */
  hasStatedTime: boolean;
  /** False when `merchant` is only a description. */
  hasNamedPayee: boolean;
  /** True also when no amount is stated. */
  isRefund: boolean;
  /** The stated value, if it is not a valid amount. */
  omittedValue: Decimal | null;
}

interface SentenceContext {
  clock: SenderClock;
  places: PlaceCurrencies;
  languageOrder: DateOrder | null;
}

interface ExpenseFields {
  phrase: ExpensePhrase;
  amount: ResolvedAmount;
  term: SharedValue<CurrencyTerm>;
  kind: SharedValue<ExpenseKind>;
  time: SharedValue<TimeExpression[]>;
  isListItem: boolean;
  /** This expense and a neighbor may be one. */
  isSplitUncertain: boolean;
}

const isOutsideDescription = matchTypes(
  'time',
  'paymentMethod',
  'business',
  'personal',
);

function listTimeExpressions(
  tokens: readonly Token[],
): TimeExpression[] | null {
  const expressions = tokens
    .filter(token => token.type === 'time')
    .map(token => token.expression);
  return expressions.length > 0 ? expressions : null;
}

function resolveExpense(
  expense: ExpenseFields,
  {clock, places, languageOrder}: SentenceContext,
): ParsedExpense {
  const {phrase, amount, term, time} = expense;
  const {tokens} = phrase;
  const description = joinTokens(
    tokens.filter(token => !isOutsideDescription(token)),
  );
  const category = classifyCategory(description);
  const {currency, isFlagged: isCurrencyFlagged} = resolveExpenseCurrency(
    term.value,
    places,
    clock.timeZone,
  );
  const order =
    languageOrder ?? getDateOrder(currency ?? places.mentions[0] ?? null);
  const {occurredAt, isFlagged: isTimeFlagged} = resolveTime(
    time.value ?? [],
    description,
    order,
    clock,
  );
  const {merchant, isPayee} = resolveMerchant(
    tokens,
    isJourneyCategory(category),
  );
  const caveats = findCaveats(
    phrase,
    amount.source,
    time.value?.filter(({day, elapsedMs}) => day ?? elapsedMs).length ?? 0,
  );
  const isFlagged = {
    // An item of a list that names nothing to buy may be a remark: `taxi 45 SAR, meter said 38`.
    amount:
      amount.isFlagged ||
      expense.isSplitUncertain ||
      (expense.isListItem && category === null),
    currency: isCurrencyFlagged || term.isContested,
    occurredAt: isTimeFlagged || time.isContested,
  };
  return {
    draft: {
      amount: amount.amount,
      currency,
      occurredAt,
      merchant,
      category,
      kind: expense.kind.isContested ? null : expense.kind.value,
      flaggedFields: FLAGGABLE_FIELDS.filter(
        field => isFlagged[field] || caveats[field],
      ),
    },
    hasStatedTime: time.value !== null,
    hasNamedPayee: isPayee,
    isRefund: findRefundWords(tokens).some(({type}) => type === 'refund'),
    omittedValue: amount.omittedValue ?? null,
  };
}

/** Returns the expenses of `text` in order, and at least one. */
export function parseSentence(
  input: Pick<ExtractionInput, 'text' | 'sentAt' | 'timeZone'>,
): ParsedExpense[] {
  const sentenceTokens = tokenizeSentence(input.text);
  const context: SentenceContext = {
    clock: createSenderClock(input),
    places: findPlaces(sentenceTokens, input.timeZone),
    languageOrder: sentenceTokens.some(isHanToken) ? 'monthFirst' : null,
  };
  const expenses = splitExpenses(
    sentenceTokens,
    findAmounts(sentenceTokens),
  ).map(phrase => {
    const {amounts, tokens, template} = phrase;
    const amount = resolveAmount(amounts, tokens, template);
    const term =
      amount.source?.term ??
      amounts.find(candidate => candidate.term)?.term ??
      findDetachedTerm(tokens);
    return {phrase, amount, term};
  });
  const openingType = sentenceTokens[0]?.type;
  const getTerm = shareValues(
    expenses.map(({term}) => term),
    false,
  );
  const getKind = shareValues(
    expenses.map(({phrase}) => resolveKind(phrase.tokens)),
    openingType === 'business' || openingType === 'personal',
  );
  const getTime = shareValues(
    expenses.map(({phrase}) => listTimeExpressions(phrase.tokens)),
    openingType === 'time',
  );

  return expenses.map(({phrase, amount}, index) =>
    resolveExpense(
      {
        phrase,
        amount,
        term: getTerm(index),
        kind: getKind(index),
        time: getTime(index),
        isListItem: expenses.length > 1,
        isSplitUncertain:
          phrase.mayContinuePrevious ||
          Boolean(expenses[index + 1]?.phrase.mayContinuePrevious),
      },
      context,
    ),
  );
}
