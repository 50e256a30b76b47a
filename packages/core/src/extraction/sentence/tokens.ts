/** The tokens of a sentence. White space is not a token: it shows as a gap between two spans. */
import {createLazyGetter} from '../../lazy';
import type {CurrencyTerm} from '../currency';
import {isHanAt} from '../normalize';
import {splitPhrases} from '../phraseMatcher';
import type {TextSpan} from '../textMatch';
import type {KeywordType} from '../vocabulary/keywords';
import type {UnitType} from '../vocabulary/units';
import {WORD_CLASSES, type WordClass} from '../vocabulary/wordClasses';
import type {TimeExpression} from './timeExpressions';
import type {Numeral} from './tokenize/numerals';

/** A `term` names goods or a service, a `chain` is a known payee, and a `word` is any other word or Han character. */
export type Lexeme =
  | {type: KeywordType | UnitType}
  | {type: 'term' | 'word' | 'separator' | 'symbol'}
  | {type: 'chain'; isCarrier: boolean}
  | {type: 'place'; currency: string}
  | {type: 'currency'; term: CurrencyTerm}
  | {type: 'number'; numeral: Numeral}
  | {type: 'time'; expression: TimeExpression};

export type Token = Lexeme &
  TextSpan & {
    text: string;
    foldedText: string;
    wordClasses?: readonly string[];
  };

export type TokenType = Token['type'];

export type NumberToken = Extract<Token, {type: 'number'}>;

type TokenPredicate = (token: Token | undefined) => boolean;

/** Indexes into a token array. Both are inclusive. */
export interface TokenRange {
  firstIndex: number;
  lastIndex: number;
}

export function matchTypes(...types: TokenType[]): TokenPredicate {
  return token => token !== undefined && types.includes(token.type);
}

const getClassesByWord = createLazyGetter(() => {
  const classesByWord = new Map<string, string[]>();
  for (const [wordClass, words] of Object.entries(WORD_CLASSES)) {
    for (const word of splitPhrases(words)) {
      classesByWord.set(word, [...(classesByWord.get(word) ?? []), wordClass]);
    }
  }
  return classesByWord;
});

/** Every token has every field, because property access is fastest when objects share one shape. */
export function createToken(
  lexeme: Lexeme,
  {start, end}: TextSpan,
  text: string,
  foldedText: string,
): Token {
  const fields: Partial<Record<string, unknown>> = lexeme;
  const {type, isCarrier, currency, term, numeral, expression} = fields;
  return {
    type,
    start,
    end,
    text,
    foldedText,
    wordClasses: getClassesByWord().get(foldedText),
    isCarrier,
    currency,
    term,
    numeral,
    expression,
  } as Token;
}

export function isWordOf(
  token: Token | undefined,
  wordClass: WordClass,
): boolean {
  return token?.wordClasses?.includes(wordClass) === true;
}

export function hasWordOf(
  tokens: readonly Token[],
  wordClass: WordClass,
): boolean {
  return tokens.some(token => isWordOf(token, wordClass));
}

export const isClauseBreak = matchTypes('separator', 'conjunction', 'plus');

export const isUnit = matchTypes('countUnit', 'measureUnit', 'percent', 'cent');

export const isLabel = matchTypes('label', 'shortLabel');

export const isKnownPurchase = matchTypes(
  'term',
  'chain',
  'possibleLabel',
  'businessContext',
);

/** True for a token that can tell one expense from another. */
export const isDescriptive = matchTypes(
  'word',
  'term',
  'chain',
  'place',
  'shortLabel',
  'possibleLabel',
  'businessContext',
  'refund',
  'possibleRefund',
);

export function isHanToken(token: Token | undefined): boolean {
  return token !== undefined && isHanAt(token.foldedText, 0);
}

/** True for a number that is more likely a count than a price when a noun follows it. */
export function isSmallInteger(token: Token | undefined): boolean {
  return (
    token?.type === 'number' &&
    /^(?:\d|1[0-2])$/.test(token.numeral.value ?? '')
  );
}

export function isPluralNoun(token: Token | undefined): boolean {
  return isDescriptive(token) && /[^su]s$/.test(token?.foldedText ?? '');
}

export function isCapitalized(token: Token | undefined): boolean {
  const initial = token?.text.charAt(0) ?? '';
  return initial !== initial.toLowerCase();
}

/** True when a number word and the token after it form a name: `Nine West`. */
export function isNumeralInName(
  number: Token,
  next: Token | undefined,
): boolean {
  return (
    isCapitalized(number) &&
    next?.type !== 'currency' &&
    /^[A-Z][a-z]/.test(next?.text ?? '')
  );
}

export function areAdjacent(
  left: TextSpan | undefined,
  right: TextSpan | undefined,
): boolean {
  return left !== undefined && left.end === right?.start;
}

/** Returns the index of the nearest token from `index` on, in the direction of `step`, that is not `isSkipped`. */
export function skipTokens(
  tokens: readonly Token[],
  index: number,
  step: 1 | -1,
  isSkipped: TokenPredicate,
): number {
  let currentIndex = index;
  while (tokens[currentIndex] && isSkipped(tokens[currentIndex])) {
    currentIndex += step;
  }
  return currentIndex;
}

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

/** Returns the tokens between two ranges. An absent range stands for that end of the sentence. */
export function sliceBetween(
  tokens: readonly Token[],
  left: TokenRange | undefined,
  right: TokenRange | undefined,
): Token[] {
  return tokens.slice(left ? left.lastIndex + 1 : 0, right?.firstIndex);
}

export function getFirstClause(tokens: readonly Token[]): readonly Token[] {
  const breakIndex = tokens.findIndex(isClauseBreak);
  return breakIndex < 0 ? tokens : tokens.slice(0, breakIndex);
}

export function getLastClause(tokens: readonly Token[]): readonly Token[] {
  return tokens.slice(tokens.findLastIndex(isClauseBreak) + 1);
}

/** Restores the text of `tokens`, with one space for each gap. */
export function joinTokens(tokens: readonly Token[]): string {
  return tokens.reduce(
    (text, token, index) =>
      index === 0 || areAdjacent(tokens[index - 1], token)
        ? text + token.text
        : `${text} ${token.text}`,
    '',
  );
}
