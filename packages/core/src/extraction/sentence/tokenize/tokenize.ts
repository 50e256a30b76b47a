/** Splits a sentence into typed tokens in one pass. At each position, the longest reading wins. */
import {isCurrencyCode} from '../../../currencies';
import {foldText, isHanAt, normalizeText} from '../../normalize';
import {findSegmentEnd} from '../../phraseMatcher';
import {matchPatternAt, type TextMatch} from '../../textMatch';
import {
  createToken,
  type Lexeme,
  isWordOf,
  isDescriptive,
  isLabel,
  type Token,
} from '../tokens';
import {findTimeExpressions} from './findTimeExpressions';
import {lexicon, unitLexicon} from './lexicon';
import {matchNumeral} from './numerals';

type LexemeMatch = TextMatch<Lexeme>;

/** A full-width comma between digits ends a clause, unless it groups thousands. NFKC would make it a decimal comma. */
const CLAUSE_COMMA =
  /(?<=\d)，(?!\d{3}(?!\d))(?=\d)|(?<=\d{4}|\.\d\d?)，(?=\d)/g;
/** A Chinese keyboard types `28。5` for 28.5. */
const IDEOGRAPHIC_DECIMAL_POINT = /(?<=\d)。(?=\d\d?(?:[ 元块]|$))/g;
/** A full stop ends a clause unless it is inside a name or follows an abbreviation. */
const SEPARATOR =
  /[,;!?\n。、|،]|(?<!\b(?:[a-z]|dr|mr|st|rs|rp|dhs?|sr|kr|incl?|approx))\.(?![a-z])/y;
const LETTER = /[\p{L}\p{M}]/uy;
/** `joe's`, `we'll`. */
const WORD_SUFFIX = /'[a-z]{1,2}(?![a-z])/y;

/** `1. tea`, `(2) tea`, `3、茶`. */
const LIST_MARKER = /(?<![^ \n])\(?(\d\d?)[.、)](?![\d\n]|$)/g;

/** Replaces the markers of a numbered list, which count up from 1 at the start of a line, with line breaks. */
function removeListMarkers(text: string): string {
  let expectedNumber = 1;
  return text.replace(LIST_MARKER, (marker, digits: string, index: number) => {
    const startsLine = index === 0 || text[index - 1] === '\n';
    if (
      Number(digits) !== expectedNumber ||
      (expectedNumber === 1 && !startsLine)
    ) {
      return marker;
    }
    expectedNumber++;
    return '\n';
  });
}

function selectLonger(
  preferred: LexemeMatch | null,
  other: LexemeMatch | null,
): LexemeMatch | null {
  return other && (!preferred || other.end > preferred.end) ? other : preferred;
}

function matchNumber(
  foldedText: string,
  start: number,
  previous: Token | undefined,
): LexemeMatch | null {
  const allowsSpaceGrouping =
    !isLabel(previous) &&
    previous?.type !== 'times' &&
    previous?.foldedText !== 'room' &&
    !isWordOf(previous, 'headCount') &&
    (previous?.end !== start || !isDescriptive(previous));
  const match = matchNumeral(foldedText, start, allowsSpaceGrouping);
  return (
    match && {
      start,
      end: match.end,
      value: {type: 'number', numeral: match.value},
    }
  );
}

function matchUnit(
  text: string,
  foldedText: string,
  start: number,
  previous: Token | undefined,
): LexemeMatch | null {
  if (previous?.type !== 'number') {
    return null;
  }
  const match = unitLexicon.matchAt(foldedText, start);
  // `cup` and `kgs` are currencies in upper case.
  if (!match || isCurrencyCode(text.slice(start, match.end))) {
    return null;
  }
  if (previous.end === start || !isHanAt(foldedText, start)) {
    return match;
  }
  // After a space, the character may start another word (`35 份量大`), and `个人` alone means personal.
  const isPlausible = isHanAt(foldedText, match.end)
    ? previous.text.length === 1
    : !foldedText.startsWith('个人', start);
  return isPlausible ? match : null;
}

function isPluralTerm(word: string): boolean {
  return (
    word.endsWith('s') &&
    [word.slice(0, -1), word.replace(/es$/, '')].some(
      singular => lexicon.matchAt(singular, 0)?.value.type === 'term',
    )
  );
}

function matchUnknown(foldedText: string, start: number): LexemeMatch {
  if (!matchPatternAt(LETTER, foldedText, start)) {
    const isSeparator = matchPatternAt(SEPARATOR, foldedText, start);
    return {
      start,
      end: start + 1,
      value: {type: isSeparator ? 'separator' : 'symbol'},
    };
  }
  const end = findSegmentEnd(foldedText, start);
  const [suffix = ''] = matchPatternAt(WORD_SUFFIX, foldedText, end) ?? [];
  const type = isPluralTerm(foldedText.slice(start, end)) ? 'term' : 'word';
  return {start, end: end + suffix.length, value: {type}};
}

export function tokenizeSentence(sentence: string): Token[] {
  const text = removeListMarkers(
    normalizeText(
      sentence
        .replace(CLAUSE_COMMA, ', ')
        .replace(IDEOGRAPHIC_DECIMAL_POINT, '.'),
    ),
  );
  const foldedText = foldText(text);
  const timeMatchByStart = new Map<number, LexemeMatch>();
  for (const {start, end, value} of findTimeExpressions(foldedText)) {
    timeMatchByStart.set(start, {
      start,
      end,
      value: {type: 'time', expression: value},
    });
  }

  const tokens: Token[] = [];
  for (let start = 0; start < text.length;) {
    const previous = tokens.at(-1);
    const timeMatch = timeMatchByStart.get(start) ?? null;
    const unitMatch = matchUnit(text, foldedText, start, previous);
    // The `GB` of `20GB data` is a unit, although `GB data` is a term.
    const isLatinMeasure =
      unitMatch?.value.type === 'measureUnit' && !isHanAt(foldedText, start);
    const {end, value} =
      [
        timeMatch,
        unitMatch,
        isLatinMeasure ? null : lexicon.matchAt(foldedText, start),
        timeMatch ? null : matchNumber(foldedText, start, previous),
      ].reduce(selectLonger) ?? matchUnknown(foldedText, start);
    tokens.push(
      createToken(
        value,
        {start, end},
        text.slice(start, end),
        foldedText.slice(start, end),
      ),
    );
    start = text[end] === ' ' ? end + 1 : end;
  }
  return tokens;
}
