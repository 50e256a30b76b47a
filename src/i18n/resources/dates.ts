import type {Translation} from '../translation';

export const en = {
  today: 'Today',
  yesterday: 'Yesterday',
  patterns: {
    day: 'd MMM',
    dayWithYear: 'd MMM yyyy',
    weekday: 'EEE',
    dayOfMonth: 'd',
    month: 'MMMM',
    shortMonth: 'MMM',
    monthWithYear: 'MMMM yyyy',
    year: 'yyyy',
  },
};

export const zh: Translation<typeof en> = {
  today: '今天',
  yesterday: '昨天',
  patterns: {
    day: 'M月d日',
    dayWithYear: 'yyyy年M月d日',
    weekday: 'EEE',
    dayOfMonth: 'd日',
    month: 'M月',
    shortMonth: 'M月',
    monthWithYear: 'yyyy年M月',
    year: 'yyyy年',
  },
};
