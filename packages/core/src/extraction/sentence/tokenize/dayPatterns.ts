/** The conversational ways to name a day: weekdays, `3 days ago`, `15号`. */
import {MONTH_NAME_SOURCE, parseInteger} from '../../datePatterns';
import {matchPatternAt, type PatternRule} from '../../textMatch';
import {createRelativeDay, type TimeExpression} from '../timeExpressions';
import {COUNT_SOURCE, ORDINAL_SOURCE, parseCount, parseOrdinal} from './counts';

const ENGLISH_WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const CHINESE_WEEKDAYS = ['一1', '二2', '三3', '四4', '五5', '六6末', '日天'];
const SATURDAY = 5;
/** `sun cream`, `sat nav` */
const WEEKDAY_HOMOGRAPH =
  /(?:sat|sun)[ -](?!morn|aftern|even|night|last)[a-z]/y;
const PERIOD_OFFSETS: Partial<Record<string, number>> = {
  上上: -2,
  上: -1,
  last: -1,
  这: 0,
  本: 0,
  this: 0,
  下: 1,
  next: 1,
};

function createDayOfMonth(day: number, period = ''): TimeExpression | null {
  const monthOffset = PERIOD_OFFSETS[period] ?? null;
  return day >= 1 && day <= 31
    ? {day: {type: 'dayOfMonth', day, monthOffset}}
    : null;
}

function createPastMonth(monthCount: number): TimeExpression {
  return {
    day: {type: 'dayOfMonth', day: null, monthOffset: -monthCount},
    isUncertain: true,
  };
}

function parseEnglishWeekday(match: RegExpExecArray): TimeExpression | null {
  const [, leadingWeek, modifier = '', name = '', trailingWeek] = match;
  if (matchPatternAt(WEEKDAY_HOMOGRAPH, match.input, match.index)) {
    return null;
  }
  const isWeekend = name === 'weekend';
  const week =
    PERIOD_OFFSETS[leadingWeek ?? trailingWeek ?? ''] ??
    (modifier.endsWith('ast')
      ? 'beforeToday'
      : (PERIOD_OFFSETS[modifier] ?? 'latest'));
  const weekday = isWeekend
    ? SATURDAY
    : ENGLISH_WEEKDAYS.indexOf(name.slice(0, 3));
  return {day: {type: 'weekday', weekday, week}, isUncertain: isWeekend};
}

export const DAY_RULES: PatternRule<TimeExpression>[] = [
  {
    // last Friday, Tue last week
    pattern:
      /\b(?:(last|this|next) week,? (?:on )?|(last|this past|past|this|next|on|over the) )?((?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu|thurs?|fri|sat|sun|(?<=(?:ast|this|the) )weekend)(?:'s)?(?![a-z])(?: (?:of )?(last|this|next) week)?/g,
    parseMatch: parseEnglishWeekday,
  },
  {
    // 上周五, 礼拜天
    pattern:
      /(?:((?<![早晚])上上|(?<![早晚])上|这|本|(?<!一)下)个?|(?<![每一两\d]))(?:周|星期|礼拜)([一二三四五六日天末]|[1-6](?![\d.]))/g,
    parseMatch: ([, period = '', name = '']) => ({
      day: {
        type: 'weekday',
        weekday: CHINESE_WEEKDAYS.findIndex(names => names.includes(name)),
        week: PERIOD_OFFSETS[period] ?? 'latest',
      },
      isUncertain: name === '末',
    }),
  },
  {
    // 3 days ago, 两周前
    pattern: new RegExp(
      `${COUNT_SOURCE} ?(?:(day|night|week)s? (?:ago|back)\\b|个?(天|周|星期|礼拜)[之以]?前)`,
      'g',
    ),
    parseMatch: ([, count, englishUnit, chineseUnit]) => {
      const isDayCount = chineseUnit
        ? chineseUnit === '天'
        : englishUnit !== 'week';
      return {
        ...createRelativeDay(-parseCount(count) * (isDayCount ? 1 : 7)),
        dayPart: englishUnit === 'night' ? 'night' : undefined,
      };
    },
  },
  {
    // 15号, 上个月3号, but not 2号线 or 5号电池
    pattern:
      /(?:(上上|上|这|本|下)个?月 ?)?(?<![\d.a-z一二三四五六七八九十路街])(\d\d?|[一二三四五六七八九十]{1,3}) ?(?:号(?!线|楼|房[^租贷]|桌|门[^票诊]|店|馆|厅|院|床|口|位|车[^险贷费票]|窗|柜|仓|码头|出口|航站|站台|登机|包[间厢]|电池|公[路馆]|[汽柴]油)|日(?![元币圆游券票料用租]))/g,
    parseMatch: ([, period, day]) =>
      createDayOfMonth(parseInteger(day), period),
  },
  {
    // on the 15th, the 3rd of last month, but not on the 2nd floor
    pattern: new RegExp(
      `\\b(?:on the |on (?=\\d)|the (?=\\d))${ORDINAL_SOURCE}(?: (?:of )?(last|this|next) month|(?! (?:of|floor|ave|avenue|st|street|day|night|time|try|leg|birthday|anniversary)\\b))`,
      'g',
    ),
    parseMatch: ([, day, period]) =>
      createDayOfMonth(parseOrdinal(day), period),
  },
  {
    // last month, but not the period of a bill: last month's rent, 上个月电费
    pattern:
      /(?<!for )\blast month(?!'?s)|上个?月(?!的?[^\d ]{0,3}[费租贷单])/g,
    parseMatch: () => createPastMonth(1),
  },
  {
    // 2 months ago, 三个月前
    pattern: new RegExp(
      `${COUNT_SOURCE} ?(?:months? ago\\b|个月[之以]?前)`,
      'g',
    ),
    parseMatch: ([, count]) => createPastMonth(parseCount(count)),
  },
  {
    // in March, 月初, 3月份买的: no day can be derived
    pattern: new RegExp(
      `\\bin ${MONTH_NAME_SOURCE}(?! \\d\\d?\\b)|(?<![\\d按每])\\d{0,2}月(?:[初底末]|份?(?=[买交订付办]的))`,
      'g',
    ),
    parseMatch: () => ({isUncertain: true}),
  },
];
