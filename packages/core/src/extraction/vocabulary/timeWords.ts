/** `hour` is the time that a part of the day stands for, and `startHour` the earliest time that people call so. */
export const DAY_PARTS = {
  earlyMorning: {startHour: 0, hour: 2, phrases: '凌晨'},
  morning: {
    startHour: 4,
    hour: 8,
    phrases: 'in the morning|早上|早晨|上午|清晨|一早|一大早',
  },
  noon: {
    startHour: 10,
    hour: 12,
    phrases: 'at noon|around noon|midday|at lunchtime|中午',
  },
  afternoon: {startHour: 12, hour: 15, phrases: 'in the afternoon|下午|午后'},
  evening: {startHour: 16, hour: 19, phrases: 'in the evening|傍晚'},
  night: {
    startHour: 17,
    hour: 21,
    phrases: 'at night|晚上|夜里|夜晚|深夜|半夜',
  },
};

export type DayPart = keyof typeof DAY_PARTS;

/** Days relative to today, with the part of the day that the phrase names. */
export const RELATIVE_DAYS: readonly [
  phrases: string,
  dayOffset: number,
  dayPart?: DayPart,
][] = [
  ["today|today's|tdy|今天|今日|今儿|今儿个", 0],
  ["this morning|this morning's|今早|今早上|今晨", 0, 'morning'],
  ['this afternoon', 0, 'afternoon'],
  ['this evening', 0, 'evening'],
  ["tonight|tonight's|tonite|今晚|今晚上|今夜", 0, 'night'],
  [
    "yesterday|yesterday's|yesterdays|yday|y'day|ytd|yest|yesturday|yesteday|yestarday|昨天|昨日|昨儿|昨儿个|琴日|寻日",
    -1,
  ],
  ['昨早', -1, 'morning'],
  ["last night|last night's|last nite|lastnight|昨晚|昨晚上|昨夜", -1, 'night'],
  ['last evening', -1, 'evening'],
  ['day before yesterday|前天|前日', -2],
  ['night before last|前晚', -2, 'night'],
  ['大前天', -3],
  ["tomorrow|tomorrow's|tmr|tmrw|明天|明日|明儿", 1],
  ['明早', 1, 'morning'],
  ['明晚', 1, 'night'],
  ['day after tomorrow|后天', 2],
  ['大后天', 3],
];

/** Phrases that name no single day, with the offset of a likely one. */
export const VAGUE_DAYS: readonly [phrases: string, dayOffset: number][] = [
  ['the other day|couple of days ago|couple days ago|前两天', -2],
  ['few days ago|several days ago|前几天|几天前|前些天', -3],
  ['last week|上周|上星期|上个星期|上礼拜|上个礼拜', -7],
  ['a fortnight ago|上上周', -14],
  ['next week|下周|下星期|下个星期', 7],
];

export const RELATIVE_YEARS: readonly [phrases: string, yearOffset: number][] =
  [
    ['this year|今年', 0],
    ['last year|去年', -1],
    ['前年', -2],
  ];

/** A meal sets no time, but tells which half of the day a 12-hour time is in. */
export const MEALS: readonly [phrases: string, dayPart: DayPart][] = [
  ['breakfast|早餐|早饭|早点|早茶', 'morning'],
  ['lunch|brunch|午餐|午饭|中饭', 'noon'],
  ['dinner|supper|drinks|晚餐|晚饭|夜宵|宵夜', 'night'],
];
