/** Reads the words around a price that say what it is: a total, a discount, a tip, the price of one unit. */
import type {Decimal} from '../decimals';
import type {Price} from './prices';
import {
  areAdjacent,
  getLastClause,
  isDescriptive,
  isHanToken,
  isWordOf,
  matchTypes,
  skipTokens,
  type Token,
  type TokenType,
} from './tokens';
import {readUnitPrice} from './unitPrices';

const LEADING_CUES = [
  'total',
  'paid',
  'correction',
  'listPrice',
  'discount',
  'surcharge',
  'change',
  'unrelated',
  'conversion',
] as const satisfies TokenType[];

type Cue = (typeof LEADING_CUES)[number];

/** A `plain` amount has no cue. An `included` one is a part of the amount before it. */
export type AmountRole = Cue | 'plain' | 'unitPrice' | 'included';

export interface AmountCandidate extends Price {
  role: AmountRole;
  /** The count that multiplies a `unitPrice`. */
  count?: Decimal;
}

const isLeadingCue = matchTypes(...LEADING_CUES);
const isTrailingCue = matchTypes(
  'total',
  'discount',
  'surcharge',
  'change',
  'unrelated',
);
/** These cues can be the whole description: `tip 5 USD`. */
const isNounCue = matchTypes('surcharge', 'discount', 'change', 'unrelated');
/** These cues reach across other keywords: `balance is now 63`, `不对，是18`. */
const isDistantCue = matchTypes('correction', 'unrelated');
const isPriceStart = matchTypes('number', 'currency');

const isTransparent = (token: Token | undefined) =>
  (token?.type === 'filler' && !isWordOf(token, 'preposition')) ||
  token?.type === 'paymentMethod' ||
  token?.text === ':';

function isIncluded(precedingTokens: readonly Token[]): boolean {
  const clause = getLastClause(precedingTokens);
  const cueIndex = clause.findIndex(token => token.type === 'included');
  return cueIndex >= 0 && !clause.slice(0, cueIndex).some(isDescriptive);
}

/** The roles that a price has only in relation to the one before it. */
function findDependentRole(
  precedingTokens: readonly Token[],
  price: Price,
  previous: Price,
): AmountRole | null {
  const last = precedingTokens.at(-1);
  const changesCurrency =
    price.term &&
    previous.term &&
    price.term.likeliest !== previous.term.likeliest;
  if (isIncluded(precedingTokens) || last?.foldedText === 'after') {
    return 'included';
  }
  if (
    changesCurrency &&
    isWordOf(last, 'approximation') &&
    !getLastClause(precedingTokens).some(isDescriptive)
  ) {
    return 'conversion';
  }
  const distantCue = precedingTokens.findLast(
    token => isDescriptive(token) || isDistantCue(token),
  );
  if (isDistantCue(distantCue)) {
    return distantCue?.type as Cue;
  }
  if (last?.type === 'negation') {
    return last.foldedText === 'no' ? 'correction' : 'unrelated';
  }
  if (
    last?.foldedText === 'was' &&
    !precedingTokens.some(token => isDescriptive(token) || isLeadingCue(token))
  ) {
    return 'listPrice';
  }
  return last?.text === '='
    ? 'total'
    : last?.type === 'plus'
      ? 'surcharge'
      : null;
}

/** The range of the result starts at `minIndex` or later, and includes the cue unless it can describe the expense. */
export function assignRole(
  tokens: readonly Token[],
  price: Price,
  previous: Price | undefined,
  minIndex: number,
): AmountCandidate {
  const {firstIndex, lastIndex} = price;
  const unitPrice = readUnitPrice(tokens, price, minIndex);
  if (unitPrice) {
    return {...price, ...unitPrice, role: 'unitPrice'};
  }

  const [trailingCue, following] = [
    tokens[lastIndex + 1],
    tokens[lastIndex + 2],
  ];
  const hasTrailingCue =
    isTrailingCue(trailingCue) &&
    !isPriceStart(
      tokens[
        skipTokens(
          tokens,
          lastIndex + 2,
          1,
          token => isTransparent(token) && token?.foldedText !== 'for',
        )
      ],
    ) &&
    !(
      isHanToken(trailingCue) &&
      (following?.type === 'word' || following?.type === 'conjunction') &&
      areAdjacent(trailingCue, following)
    );
  const dependentRole =
    previous &&
    (trailingCue?.foldedText === 'included' && !isDescriptive(following)
      ? 'included'
      : findDependentRole(tokens.slice(minIndex, firstIndex), price, previous));
  if (dependentRole || hasTrailingCue) {
    const consumesCue =
      hasTrailingCue && (previous !== undefined || !isNounCue(trailingCue));
    return {
      ...price,
      role: dependentRole ?? (trailingCue?.type as Cue),
      lastIndex: lastIndex + (consumesCue ? 1 : 0),
    };
  }

  const cueIndex = skipTokens(tokens, firstIndex - 1, -1, isTransparent);
  const cue = tokens[cueIndex];
  const endsHanWord =
    cue?.text.length === 1 &&
    cue.type !== 'total' &&
    isDescriptive(tokens[cueIndex - 1]) &&
    areAdjacent(tokens[cueIndex - 1], cue);
  const needsPrevious =
    cue?.type === 'conversion' || cue?.type === 'correction';
  if (cueIndex < minIndex || !isLeadingCue(cue) || endsHanWord) {
    return {...price, role: 'plain'};
  }
  return {
    ...price,
    role: needsPrevious && !previous ? 'plain' : (cue?.type as Cue),
    firstIndex: isNounCue(cue) ? firstIndex : cueIndex,
  };
}
