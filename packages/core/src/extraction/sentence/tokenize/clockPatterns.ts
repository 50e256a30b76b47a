/** The conversational ways to name a time of day: `三点半`, `at 8`, `2 hours ago`, `Friday night`. */
import {HOUR_MS, MINUTE_MS} from '../../calendar';
import {createClockTime, parseInteger} from '../../datePatterns';
import type {PatternRule} from '../../textMatch';
import type {DayPart} from '../../vocabulary/timeWords';
import type {TimeExpression} from '../timeExpressions';
import {COUNT_SOURCE, HOUR_WORD_SOURCE, parseCount} from './counts';

const MINUTES_BY_WORD: Partial<Record<string, number>> = {
  半: 30,
  一刻: 15,
  三刻: 45,
  half: 30,
  quarter: 15,
};

const MINUTE_WORD_SOURCE = `ten|fifteen|(?:twenty|thirty|forty|fifty)(?:[ -]five)?`;
const OFFSET_WORD_SOURCE = 'five|ten|twenty(?:[ -]five)?';
/** Without `at`, `20 past 6` can start with an amount, and `ten to six` can be a range. */
const HOUR_OFFSET_SOURCE = `quarter|(?:half|${OFFSET_WORD_SOURCE})(?= past)|(?<=\\bat )(?:${OFFSET_WORD_SOURCE}|[12]?\\d(?= past))`;

function createSpokenTime(
  hourText: string | undefined,
  minute: number,
  meridiem?: string,
): TimeExpression | null {
  const clockTime = createClockTime(hourText, minute, 0, meridiem);
  return clockTime && {clockTime, isSpokenTime: true};
}

function parseChineseTime(match: RegExpExecArray): TimeExpression | null {
  const [text, hour, minuteWord = '', minute, bareMinute] = match;
  const {index, input} = match;
  const followsDayPart = /[早午晚晨夜上里] ?$/.test(
    input.slice(Math.max(0, index - 2), index),
  );
  // 一点 also means "a little", and 点 "to order".
  const isOtherMeaning =
    text === '一点' ||
    (text.endsWith('点') &&
      /[心外了餐菜个]/.test(input.charAt(index + text.length)));
  return isOtherMeaning && !followsDayPart
    ? null
    : createSpokenTime(
        hour,
        MINUTES_BY_WORD[minuteWord] ??
          parseInteger(minute ?? bareMinute ?? '0'),
      );
}

function parseOffsetFromHour([
  ,
  offsetText = '',
  direction,
  hourText,
  meridiem,
]: RegExpExecArray): TimeExpression | null {
  const hour = parseCount(hourText);
  const offsetMinutes = MINUTES_BY_WORD[offsetText] ?? parseCount(offsetText);
  const isBeforeHour = direction === 'to';
  // `meridiem` belongs to the stated hour: `quarter to 12 pm` is 11:45 am.
  const oppositeMeridiem = meridiem && (meridiem === 'a' ? 'p' : 'a');
  return createSpokenTime(
    String(hour - (isBeforeHour ? 1 : 0) || 12),
    isBeforeHour ? 60 - offsetMinutes : offsetMinutes,
    isBeforeHour && hour === 12 ? oppositeMeridiem : meridiem,
  );
}

export const CLOCK_RULES: PatternRule<TimeExpression>[] = [
  {
    // 3点半, 八点二十, but not the decimals 九点九 and 12点50元
    pattern:
      /(?<![\d.百千万]|(?<![周期拜])[一二三四五六七八九十])(\d\d?|二?十[一二三四五六七八九]?|[零一二两三四五六七八九]) ?点(?:(半|一刻|三刻)|(\d\d?|[零一二三四五六七八九十]{1,3})分|(\d\d|[二三四五]?十[一二三四五六七八九]?|零[一二三四五六七八九])(?![\d.一二三四五六七八九元块])|钟|多|整|(?![\d零一二三四五六七八九十]))/g,
    parseMatch: parseChineseTime,
  },
  {
    // seven thirty pm, 8 o'clock
    pattern: new RegExp(
      `\\b(${HOUR_WORD_SOURCE}|\\d\\d?)(?: (${MINUTE_WORD_SOURCE}))? (?:([ap])\\.?m\\b\\.?|o'?clock)`,
      'g',
    ),
    parseMatch: ([, hour, minute, meridiem]) =>
      createSpokenTime(
        String(parseCount(hour)),
        minute ? parseCount(minute) : 0,
        meridiem,
      ),
  },
  {
    // half past six, quarter to 9 pm, at 10 past 6
    pattern: new RegExp(
      `\\b(?:at )?(${HOUR_OFFSET_SOURCE}) (past|to) (${HOUR_WORD_SOURCE}|\\d\\d?)(?: ?([ap])\\.?m\\b\\.?|\\b)`,
      'g',
    ),
    parseMatch: parseOffsetFromHour,
  },
  {
    // at 8, where no noun or price follows
    pattern: new RegExp(
      `\\b(?:at|(?:around|about)(?= \\w+ (?:last night|this|tonight|in the)\\D{1,40}[\\d#])) (${HOUR_WORD_SOURCE}|1[0-2]|[1-9])(?=$|, | [\\d#$€£]| (?:in the|at night|this|last|yesterday|today|tonight|on|for|to|with)\\b)`,
      'g',
    ),
    parseMatch: ([, hour]) => createSpokenTime(String(parseCount(hour)), 0),
  },
  {
    pattern: /\b(?:at|around) midnight\b/g,
    parseMatch: () => ({...createSpokenTime('12', 0), dayPart: 'night'}),
  },
  {
    // The part of a named day. Alone, these words describe the goods: `morning coffee`, `night market`.
    pattern:
      /\b(?=[maen])(?<=(?:day|tomorrow|\b(?:mon|tues?|wed|thu|thurs|fri|sat|sun)|\d(?:st|nd|rd|th)) )(morning|noon|afternoon|evening|night)\b(?! (?:tea|market))/g,
    parseMatch: ([, dayPart]) => ({dayPart: dayPart as DayPart}),
  },
  {
    // 2 hours ago, 半小时前, 一个半小时前
    pattern: new RegExp(
      `(?:(half an|半个?)|${COUNT_SOURCE} ?个?(半)?) ?(?:(hours?|hrs?|h|小时|钟头)|minutes?|mins?|分钟)(?: ago\\b|[之以]?前)`,
      'g',
    ),
    parseMatch: ([, onlyHalf, count, extraHalf, hourUnit]) => ({
      elapsedMs:
        (onlyHalf ? 0.5 : parseCount(count) + (extraHalf ? 0.5 : 0)) *
        (hourUnit ? HOUR_MS : MINUTE_MS),
    }),
  },
];
