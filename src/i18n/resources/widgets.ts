import type {Translation} from '../translation';

export const en = {
  ledger: 'Widget ledger',
  lastOpened: 'Last opened',
  hint: 'To add a widget, touch and hold your home screen.',
  periods: {day: 'Today', week: 'This week', month: 'This month'},
};

export const zh: Translation<typeof en> = {
  ledger: '小组件账本',
  lastOpened: '最近打开',
  hint: '长按主屏幕即可添加小组件。',
  periods: {day: '今日', week: '本周', month: '本月'},
};
