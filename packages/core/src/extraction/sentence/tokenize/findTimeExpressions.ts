/** Finds the dates and times of a sentence before its numbers are read, so that none of them becomes an amount. */
import {findCurrencyTerms} from '../../currency';
import {findDates, findTimes} from '../../datePatterns';
import {isDigitAt, isHanAt} from '../../normalize';
import {
  findPatternMatches,
  removeOverlaps,
  type TextMatch,
  type TextSpan,
} from '../../textMatch';
import type {TimeExpression} from '../timeExpressions';
import {CLOCK_RULES} from './clockPatterns';
import {DAY_RULES} from './dayPatterns';
import {lexicon} from './lexicon';
import {SHORT_DATE_RULES} from './shortDatePatterns';

const CONTEXT_LENGTH = 16;
const TRAILING_NUMBER = /(?<![\d:/.])\d+(?:\.\d+)? ?$/;
const LEADING_NUMBER = /^ ?\d+/;
const MAX_PREFIX_TERM_LENGTH = 3;

const CONVERSATIONAL_RULES = [
  ...SHORT_DATE_RULES,
  ...DAY_RULES,
  ...CLOCK_RULES,
];

/** Replaces the digits of the only number beside a currency with `#`: `June 15 USD` and `$15 May 3` have no 15th. */
function maskPrices(foldedText: string): string {
  let maskedText = '';
  for (const {start, end, value} of findCurrencyTerms(foldedText)) {
    const isHanTerm = isHanAt(foldedText, start);
    const [before] = TRAILING_NUMBER.exec(
      foldedText.slice(
        Math.max(maskedText.length, start - CONTEXT_LENGTH),
        start,
      ),
    ) ?? [''];
    const [after] = (!isHanTerm &&
      end - start <= MAX_PREFIX_TERM_LENGTH &&
      LEADING_NUMBER.exec(foldedText.slice(end, end + CONTEXT_LENGTH))) || [''];
    const startsHanWord =
      isHanTerm && before.endsWith(' ') && isHanAt(foldedText, end);
    if (!value.isHomograph && !startsHanWord && !(before && after)) {
      const priceStart = start - before.length;
      maskedText +=
        foldedText.slice(maskedText.length, priceStart) +
        foldedText.slice(priceStart, end + after.length).replace(/\d/g, '#');
    }
  }
  return maskedText + foldedText.slice(maskedText.length);
}

/** `7-11` is a shop. */
function isNumericName(foldedText: string, {start, end}: TextSpan): boolean {
  return (
    isDigitAt(foldedText, start) &&
    lexicon.matchAt(foldedText, start)?.end === end
  );
}

/** Returns disjoint matches in order. Fixed phrases such as `yesterday` are left to the lexicon. */
export function findTimeExpressions(
  foldedText: string,
): TextMatch<TimeExpression>[] {
  const maskedText = maskPrices(foldedText);
  return removeOverlaps<TextMatch<TimeExpression>>([
    ...findDates(maskedText).map(match => ({
      ...match,
      value: {day: {type: 'date', date: match.value} as const},
    })),
    ...findTimes(maskedText).map(match => ({
      ...match,
      value: {clockTime: match.value},
    })),
    ...findPatternMatches(maskedText, CONVERSATIONAL_RULES).filter(
      span => !isNumericName(foldedText, span),
    ),
  ]);
}
