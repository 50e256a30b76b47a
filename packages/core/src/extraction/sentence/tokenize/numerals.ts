/** Reads one number at a position, in digits, Chinese numerals or English words. */
import {parseChineseNumber} from '../../chineseNumerals';
import {type Decimal, multiplyDecimals, parseDecimal} from '../../decimals';
import {isDigitAt, isHanAt, isLetterAt} from '../../normalize';
import {findSegmentEnd} from '../../phraseMatcher';
import {combinePatterns, matchPatternAt, type TextMatch} from '../../textMatch';
import {matchEnglishNumber} from './englishNumerals';

export interface Numeral {
  /** Null when the number is malformed, such as `1.2.3`. */
  value: Decimal | null;
  isSpelledOut: boolean;
  /** The number is approximate (`三十多`), or has a second reading (`2 150`). */
  isUncertain: boolean;
}

const SCALES: Record<string, string> = {
  hundred: '100',
  k: '1000',
  thousand: '1000',
  grand: '1000',
  w: '10000',
  lakh: '100000',
  m: '1000000',
  mil: '1000000',
  million: '1000000',
  crore: '10000000',
};

/** `1,234.50`, `1'250`, or only the cents: `$.99`. */
const DIGITS = /\d+(?:[.,']\d+)*|(?<![^ $€£])\.\d\d?(?!\d)/y;
/** `1 234,56`, but not the count and size of `2 500ml`. */
const SPACE_GROUPED_DIGITS =
  /[1-9]\d{0,2}(?: \d{3}){1,3}(?:[.,]\d\d?)?(?![.,]?\d|ml|g\b)/y;
const SCALE_SUFFIX = combinePatterns(
  {
    // 1w2
    infixScale: /([kw])([1-9])(?![\d.])/,
    // 1.2k, 2kusd, but not 2kg
    letterScale: /([kwm])(?!\d|[a-z]{1,2}\b|[a-z]{4})/,
    // 1.2 million
    wordScale:
      / ?(k|hundred|thousand|grand|lakh|million|mil|crore)s?(?![a-z-])/,
    // 45,-
    dashForNoCents: /[,./]-(?!\d)/,
  },
  'y',
);

const ARTICLE_AS_ONE =
  /a (?:dollar|buck|euro|quid|pound|riyal|dirham)\b(?! of| store| shop)/y;
/** `Grand Hyatt`, but not `a grand`. */
const GRAND_AS_ADJECTIVE = /(?<!\b(?:a|couple|few) )grand/y;
const QUANTIFIER = /(?<=(half a) |(couple|couple of|few|several) )/y;

const CHINESE_DIGIT = '[零〇一二两三四五六七八九壹贰叁肆伍陆柒捌玖]';
const CHINESE_SCALE = '[十廿卅百千万亿拾佰仟]';
/** Makes the preceding scale character the start of a unit or a name: `千克`, `万达`, `百果园`. */
const WORD_CONTINUATION =
  '(?<!万)(?:[米瓦]|克(?!朗)|卡(?!塔尔))|(?<=万)(?:[达豪象宁]|事达)|(?<=百)(?:货|果园)';
/** Two digits join only through a scale (`1万2`), so that `张三50` and the `五一` of `两块五一斤` stay apart. */
const CHINESE_NUMBER = new RegExp(
  // 1.5万, 1万2, 3千多
  `(?:\\d{1,12}(?:\\.\\d{1,4})?(?: ?万|多?[百千万亿])(?:多?[万亿])?(?!${WORD_CONTINUATION}))+(?:\\d{1,4}|${CHINESE_DIGIT})?[多来]?|` +
    // The first character, the further digits and scales, and the ending: 三十五点五, 两百50, 三十多
    `(?:${CHINESE_DIGIT}|[十拾廿卅]|几(?=${CHINESE_SCALE}))` +
    `(?:多?${CHINESE_SCALE}|(?<=${CHINESE_SCALE}|[零〇])${CHINESE_DIGIT}|${CHINESE_DIGIT}(?=${CHINESE_SCALE}))*` +
    `(?:点${CHINESE_DIGIT}+万?|(?<=[百千万])\\d{1,3}(?![\\d.]))?(?:(?<=${CHINESE_SCALE})[多来几])?|` +
    // 9点9, 100多, 20来块
    '\\d{1,12}点\\d\\d?(?!\\d)|\\d{1,11}0(?:多|来(?=块))',
  'y',
);
const APPROXIMATION = /[多来几]/g;
/** Two digits in a row give a range: `两三百`. */
const DIGIT_RANGE = /([一二两三四五六七八])[二两三四五六七八九](?=[十百千万])/;
const DIGIT_SEQUENCE = /^[^点]*[一二两三四五六七八九]{2}/;

function matchChineseNumber(
  foldedText: string,
  start: number,
): TextMatch<Numeral> | null {
  const text = matchPatternAt(CHINESE_NUMBER, foldedText, start)?.[0];
  if (!text) {
    return null;
  }
  const exactText = text.replace(APPROXIMATION, '').replace(DIGIT_RANGE, '$1');
  const numeral = {
    value: text.startsWith('几')
      ? null
      : parseChineseNumber(exactText.replace(' ', '')),
    isSpelledOut: !isDigitAt(text, 0),
    isUncertain: exactText !== text || DIGIT_SEQUENCE.test(text),
  };
  return {start, end: start + text.length, value: numeral};
}

function matchDigits(
  foldedText: string,
  start: number,
  allowsSpaceGrouping: boolean,
): TextMatch<Numeral> | null {
  const groupedMatch = allowsSpaceGrouping
    ? matchPatternAt(SPACE_GROUPED_DIGITS, foldedText, start)
    : null;
  const text = (groupedMatch ?? matchPatternAt(DIGITS, foldedText, start))?.[0];
  if (!text) {
    return null;
  }
  const [suffix = '', infixScale, tenths, letterScale, wordScale] =
    matchPatternAt(SCALE_SUFFIX, foldedText, start + text.length) ?? [];
  const scale = SCALES[infixScale ?? letterScale ?? wordScale ?? ''];
  const decimal =
    scale && /^\d+\.\d+$/.test(text)
      ? text
      : parseDecimal(tenths ? `${text}.${tenths}` : text, null);
  const numeral = {
    value: decimal && scale ? multiplyDecimals(decimal, scale) : decimal,
    isSpelledOut: false,
    // A group with a leading zero, or a decimal comma, rules out two separate numbers.
    isUncertain: groupedMatch !== null && !/ 0|,/.test(text),
  };
  return {start, end: start + text.length + suffix.length, value: numeral};
}

function matchNumberWords(
  foldedText: string,
  start: number,
): TextMatch<Numeral> | null {
  if (matchPatternAt(GRAND_AS_ADJECTIVE, foldedText, start)) {
    return null;
  }
  // With its space, the article is a longer match than the filler `a`.
  const match = matchPatternAt(ARTICLE_AS_ONE, foldedText, start)
    ? {start, end: start + 'a '.length, value: '1'}
    : matchEnglishNumber(foldedText, start, findSegmentEnd(foldedText, start));
  if (!match) {
    return null;
  }
  const [, half, vagueCount] =
    matchPatternAt(QUANTIFIER, foldedText, start) ?? [];
  const value = half ? multiplyDecimals(match.value, '0.5') : match.value;
  return {
    ...match,
    value: {value, isSpelledOut: true, isUncertain: Boolean(vagueCount)},
  };
}

/** `start` is the start of a segment. Without `allowsSpaceGrouping`, `4 120` is two numbers. */
export function matchNumeral(
  foldedText: string,
  start: number,
  allowsSpaceGrouping: boolean,
): TextMatch<Numeral> | null {
  if (isLetterAt(foldedText, start)) {
    return matchNumberWords(foldedText, start);
  }
  const chineseMatch = matchChineseNumber(foldedText, start);
  return chineseMatch || isHanAt(foldedText, start)
    ? chineseMatch
    : matchDigits(foldedText, start, allowsSpaceGrouping);
}
