/** Reads the words around a price that say what it is: a total, a discount, a tip, the price of one unit. */
import {
  areAdjacent,
  getLastClause,
  isDescriptive,
  isHanToken,
  isWordOf,
  matchTypes,
  skipTokens,
  type Token,
} from '../tokens';
import {
  type AmountRole,
  type Cue,
  CUES,
  type Price,
  type RoleAssignment,
} from './types';
import {readUnitPrice} from './unitPrices';

/** These cues can be the whole description: `tip 5 USD`. */
const isNounCue = matchTypes('surcharge', 'discount', 'change', 'unrelated');
/** These cues reach across other keywords: `balance is now 63`, `不对，是18`. */
const isDistantCue = matchTypes('correction', 'unrelated');
const needsPreviousPrice = matchTypes('correction', 'conversion');
const isPriceStart = matchTypes('number', 'currency');
const canContinueWord = matchTypes('word', 'conjunction');

function getCue(token: Token | undefined): Cue | undefined {
  return CUES.find(cue => cue === token?.type);
}

/** True for a token that can stand between a cue and its price. */
function isTransparent(token: Token | undefined): boolean {
  return token?.type === 'filler'
    ? !isWordOf(token, 'preposition')
    : token?.type === 'paymentMethod' || token?.text === ':';
}

/** Returns the role that `price` has in relation to the `previous` one. `gap` holds the tokens between them. */
function findDependentRole(
  gap: readonly Token[],
  price: Price,
  previous: Price,
): AmountRole | undefined {
  const last = gap.at(-1);
  const clause = getLastClause(gap);
  const opening = clause.find(
    token => isDescriptive(token) || token.type === 'included',
  );
  if (opening?.type === 'included' || last?.foldedText === 'after') {
    return 'included';
  }
  const changesCurrency =
    price.term &&
    previous.term &&
    price.term.defaultCurrency !== previous.term.defaultCurrency;
  if (changesCurrency && !opening && isWordOf(last, 'approximation')) {
    return 'conversion';
  }
  const nearestWord = gap.findLast(
    token => isDescriptive(token) || isDistantCue(token),
  );
  if (isDistantCue(nearestWord)) {
    return getCue(nearestWord);
  }
  if (
    gap.findLast(({text}) => '()'.includes(text))?.text === '(' &&
    !gap.some(token => getCue(token) || token.type === 'plus')
  ) {
    return 'included';
  }
  if (last?.type === 'negation') {
    return last.foldedText === 'no' ? 'correction' : 'unrelated';
  }
  if (last?.foldedText === 'was' && !nearestWord && !gap.some(getCue)) {
    return 'listPrice';
  }
  if (last?.type === 'plus') {
    return 'surcharge';
  }
  return last?.text === '=' ? 'total' : undefined;
}

/** The cue at `index` belongs to the price before it, unless it introduces another or starts a Chinese word. */
function findTrailingRole(
  tokens: readonly Token[],
  index: number,
): Cue | undefined {
  const cue = tokens[index];
  const following = tokens[index + 1];
  if (!isNounCue(cue) && cue?.type !== 'total') {
    return undefined;
  }
  const nextIndex = skipTokens(
    tokens,
    index + 1,
    1,
    token => isTransparent(token) && !isWordOf(token, 'purpose'),
  );
  const startsWord =
    isHanToken(cue) &&
    canContinueWord(following) &&
    areAdjacent(cue, following);
  return startsWord || isPriceStart(tokens[nextIndex])
    ? undefined
    : getCue(cue);
}

/** A one-character cue that touches the word before it is the end of that word: `购物券 500`. */
function findLeadingRole(
  tokens: readonly Token[],
  index: number,
): Cue | undefined {
  const previous = tokens[index - 1];
  const cue = tokens[index];
  const endsWord =
    cue?.text.length === 1 &&
    cue.type !== 'total' &&
    isDescriptive(previous) &&
    areAdjacent(previous, cue);
  return endsWord ? undefined : getCue(cue);
}

/** The range of the result starts at `minIndex` or later, and includes the cue unless it can describe the expense. */
export function assignRole(
  tokens: readonly Token[],
  price: Price,
  previous: Price | undefined,
  minIndex: number,
): RoleAssignment {
  const {firstIndex, lastIndex} = price;
  const unitPrice = readUnitPrice(tokens, price, minIndex);
  if (unitPrice) {
    return unitPrice;
  }
  const next = tokens[lastIndex + 1];
  if (
    previous &&
    next?.foldedText === 'included' &&
    !isDescriptive(tokens[lastIndex + 2])
  ) {
    return {role: 'included', firstIndex, lastIndex};
  }

  const trailingRole = findTrailingRole(tokens, lastIndex + 1);
  const role =
    (previous &&
      findDependentRole(tokens.slice(minIndex, firstIndex), price, previous)) ??
    trailingRole;
  if (role) {
    const includesCue = trailingRole && (previous || !isNounCue(next));
    return {role, firstIndex, lastIndex: lastIndex + (includesCue ? 1 : 0)};
  }

  const cueIndex = skipTokens(tokens, firstIndex - 1, -1, isTransparent);
  const cue = tokens[cueIndex];
  const leadingRole = cueIndex >= minIndex && findLeadingRole(tokens, cueIndex);
  return {
    role:
      leadingRole && (previous || !needsPreviousPrice(cue))
        ? leadingRole
        : 'plain',
    firstIndex: leadingRole && !isNounCue(cue) ? cueIndex : firstIndex,
    lastIndex,
  };
}
