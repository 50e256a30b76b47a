/** Groups the amounts of a sentence into expenses, and gives each expense its share of the tokens. */
import {addDecimals} from '../../decimals';
import type {AmountCandidate, AmountRole} from '../candidates/types';
import {
  createToken,
  getFirstClause,
  getLastClause,
  isClauseBreak,
  isDescriptive,
  isKnownPurchase,
  isWordOf,
  matchTypes,
  skipTokens,
  sliceBetween,
  type Token,
} from '../tokens';
import {calculateAmount} from './resolveAmount';
import {createTemplate} from './template';

export interface ExpensePhrase {
  amounts: AmountCandidate[];
  /** The tokens outside the amounts. Each amount is replaced by a separator. */
  tokens: Token[];
  /** Every token of the expense, with those of its amounts. */
  allTokens: Token[];
  /** The result of `createTemplate`. */
  template: string;
  /** A cue that no amount took suggests that this is a part of the previous expense. */
  mayContinuePrevious: boolean;
}

/** The roles that can state what an expense cost. */
const PRINCIPAL_ROLES: readonly AmountRole[] = [
  'plain',
  'total',
  'paid',
  'unitPrice',
];

const isPrincipal = ({role}: AmountCandidate) => PRINCIPAL_ROLES.includes(role);
const isSentenceEnd = ({type, text}: Token) =>
  type === 'separator' && ';。.'.includes(text);
const isRelationalCue = matchTypes(
  'total',
  'correction',
  'listPrice',
  'conversion',
  'unrelated',
  'surcharge',
  'discount',
);
const isAttribute = matchTypes('time', 'business', 'personal', 'negation');

function startsExpense(
  tokens: readonly Token[],
  amount: AmountCandidate,
  previous: AmountCandidate,
  next: AmountCandidate | undefined,
): boolean {
  const gap = sliceBetween(tokens, previous, amount);
  const before = gap.slice(gap.findIndex(isClauseBreak) + 1);
  const after = getFirstClause(sliceBetween(tokens, amount, next));
  const hasPurpose =
    isWordOf(after[0], 'purpose') && after.some(isKnownPurchase);
  switch (amount.role) {
    case 'plain':
      return (
        before.some(token => isDescriptive(token) || token.type === 'time') ||
        after.some(isDescriptive)
      );
    case 'paid':
      return (
        before.some(isKnownPurchase) ||
        getLastClause(before).some(isDescriptive) ||
        hasPurpose ||
        (previous.role === 'paid' && after.some(isDescriptive))
      );
    case 'total':
    case 'unitPrice':
    case 'listPrice':
      return before.some(isDescriptive);
    case 'surcharge':
      return before.some(isKnownPurchase) || hasPurpose;
    default:
      return false;
  }
}

function groupAmounts(
  tokens: readonly Token[],
  amounts: readonly AmountCandidate[],
): AmountCandidate[][] {
  const groups: AmountCandidate[][] = [];
  // The groups from this index on are not yet covered by a total.
  let openIndex = 0;
  let hasPrincipal = false;
  amounts.forEach((amount, index) => {
    const previous = amounts[index - 1];
    const isComplete = hasPrincipal || previous?.role === 'surcharge';
    if (
      !previous ||
      (isComplete &&
        startsExpense(tokens, amount, previous, amounts[index + 1]))
    ) {
      groups.push([amount]);
      hasPrincipal = false;
    } else if (amount.role === 'total' && groups.length - openIndex > 1) {
      const parts = groups.splice(openIndex);
      const sum = parts
        .map(part => calculateAmount(part).value ?? '0')
        .reduce(addDecimals);
      groups.push([
        ...parts.flat(),
        {...amount, isUncertain: sum !== amount.value},
      ]);
    } else {
      groups.at(-1)?.push(amount);
    }
    hasPrincipal ||= isPrincipal(amount);
    openIndex = amount.role === 'total' ? groups.length : openIndex;
  });
  return groups;
}

/** Returns how many of the tokens between two expenses belong to the first. `opening` precedes the first amount. */
function findBoundary(
  gap: readonly Token[],
  opening: {hasDescription: boolean; hasAttribute: boolean},
): number {
  const lineEndIndex = gap.findIndex(({text}) => text === '\n');
  const sentenceEndIndex =
    lineEndIndex >= 0 ? lineEndIndex : gap.findIndex(isSentenceEnd);
  if (sentenceEndIndex >= 0) {
    return sentenceEndIndex;
  }
  const separatorIndex = gap.findIndex(token => token.type === 'separator');
  const breakIndex =
    separatorIndex >= 0 ? separatorIndex : gap.findIndex(isClauseBreak);
  const descriptionIndex = gap.findIndex(
    (token, index) => index > breakIndex && isDescriptive(token),
  );
  if (breakIndex >= 0 && (descriptionIndex >= 0 || !opening.hasDescription)) {
    return opening.hasAttribute
      ? breakIndex
      : gap
          .slice(0, descriptionIndex < 0 ? undefined : descriptionIndex)
          .findLastIndex(isClauseBreak);
  }
  if (!opening.hasDescription) {
    return opening.hasAttribute
      ? skipTokens(gap, gap.length - 1, -1, token => !isDescriptive(token)) + 1
      : gap.length;
  }
  return opening.hasAttribute ? 0 : skipTokens(gap, 0, 1, isAttribute);
}

/** Returns at least one expense. */
export function splitExpenses(
  tokens: readonly Token[],
  amounts: readonly AmountCandidate[],
): ExpensePhrase[] {
  let pendingTokens = sliceBetween(tokens, undefined, amounts[0]);
  if (amounts.length === 0) {
    return [
      {
        amounts: [],
        tokens: pendingTokens,
        allTokens: pendingTokens,
        template: createTemplate(tokens, []),
        mayContinuePrevious: false,
      },
    ];
  }
  const opening = {
    hasDescription: pendingTokens.some(isDescriptive),
    hasAttribute: pendingTokens.some(isAttribute),
  };
  let endIndex = 0;
  return groupAmounts(tokens, amounts).map((group, groupIndex, groups) => {
    const expenseTokens = pendingTokens;
    const mayContinuePrevious =
      groupIndex > 0 &&
      (group[0]?.role === 'surcharge' || pendingTokens.some(isRelationalCue));
    const nextExpenseAmount = groups[groupIndex + 1]?.[0];
    group.forEach((amount, index) => {
      const nextAmount = group[index + 1];
      const gap = sliceBetween(tokens, amount, nextAmount ?? nextExpenseAmount);
      pendingTokens =
        !nextAmount && nextExpenseAmount
          ? gap.splice(findBoundary(gap, opening))
          : [];
      expenseTokens.push(
        createToken({type: 'separator'}, amount.numberToken, ',', ''),
        ...gap,
      );
    });
    const startIndex = endIndex;
    endIndex =
      (nextExpenseAmount?.firstIndex ?? tokens.length) - pendingTokens.length;
    const allTokens = tokens.slice(startIndex, endIndex);
    return {
      amounts: group,
      tokens: expenseTokens,
      allTokens,
      template: createTemplate(allTokens, group),
      mayContinuePrevious,
    };
  });
}
