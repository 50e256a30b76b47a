/** English number words: `forty five`, `a hundred and twenty`, `two and a half grand`, `nine point five`. */
import {createLazyGetter} from '../../../lazy';
import {createDecimal, type Decimal, multiplyDecimals} from '../../decimals';
import type {TextMatch} from '../../textMatch';

const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const MAX_NUMERAL_LENGTH = 160;

const getValueByWord = createLazyGetter(
  () =>
    new Map([
      ...SMALL_NUMBERS.split(' ').map((word, index) => [word, index] as const),
      ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
      ...Object.entries({fourty: 40, fiver: 5, tenner: 10, hundred: 100}),
      ...Object.entries({thousand: 1e3, grand: 1e3, lakh: 1e5, million: 1e6}),
    ]),
);

/** `k` is a scale, but does not start a number: `vitamin k`. */
const getWordValue = (word = '') =>
  getValueByWord().get(word === 'k' ? 'thousand' : word) ?? NaN;

/** Reads the longest cardinal number at the start of `words`. */
function readCardinal(words: string[]): {value: number; wordCount: number} {
  let completedGroups = 0;
  let group = 0;
  // The next word below a hundred must be less than this: `forty` admits `five`, but not `twenty`.
  let addendLimit = 100;
  let wordCount = 0;
  for (let index = 0; index < words.length; index++) {
    const value = getWordValue(words[index]);
    if (value < addendLimit) {
      group += value;
      addendLimit = value >= 20 ? 10 : 0;
    } else if (value === 100 && group < 100) {
      group = (group || 1) * value;
      addendLimit = 100;
    } else if (value > 100 && (group > 0 || completedGroups === 0)) {
      completedGroups += (group || 1) * value;
      group = 0;
      addendLimit = 100;
    } else if (words.slice(index, index + 3).join(' ') === 'and a half') {
      // `a grand and a half` is 1500.
      const previousValue = getWordValue(words[index - 1]);
      group += previousValue > 100 ? previousValue / 2 : 0.5;
      addendLimit = 0;
      index += 2;
    } else if (words[index] === 'and' && addendLimit === 100) {
      continue;
    } else {
      break;
    }
    wordCount = index + 1;
  }
  return {value: completedGroups + group, wordCount};
}

/** Reads `point` and the digits after it: `point seven five` or `point seventy five`. */
function readFraction(words: string[]): {digits: string; wordCount: number} {
  let digits = '';
  let index = 1;
  for (; words[0] === 'point'; index++) {
    const value = words[index] === 'oh' ? 0 : getWordValue(words[index]);
    if (!(value < 100)) {
      break;
    }
    const isTensDigit = value >= 20 && getWordValue(words[index + 1]) < 10;
    digits += isTensDigit ? value / 10 : value;
  }
  return {digits, wordCount: digits ? index : 0};
}

/** Returns the number whose first word spans `start` to `firstWordEnd`, or null. */
export function matchEnglishNumber(
  foldedText: string,
  start: number,
  firstWordEnd: number,
): TextMatch<Decimal> | null {
  if (!getValueByWord().has(foldedText.slice(start, firstWordEnd))) {
    return null;
  }
  const [phrase = ''] = foldedText
    .slice(start, start + MAX_NUMERAL_LENGTH)
    .split(/[^a-z -]/, 1);
  const words = phrase.split(/[ -]/);
  const cardinal = readCardinal(words);
  const fraction = readFraction(words.slice(cardinal.wordCount));
  let wordCount = cardinal.wordCount + fraction.wordCount;
  let value = String(cardinal.value);
  if (fraction.digits) {
    value = createDecimal(value, fraction.digits);
    const scale = getWordValue(words[wordCount]);
    if (scale > 100) {
      value = multiplyDecimals(value, String(scale));
      wordCount++;
    }
  }
  const {length} = words.slice(0, wordCount).join(' ');
  return {start, end: start + length, value};
}
