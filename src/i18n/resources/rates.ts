import type {Translation} from '../translation';

export const en = {
  title: 'Exchange rates',
  fromDate: 'Rates from {{date}}',
  missing: 'No exchange rates yet',
  current: 'Up to date · {{date}}',
  updating: 'Updating…',
  refresh: 'Update rates',
  refreshFailed: 'The rates could not be updated. Check your connection.',
  source:
    'Rates come from the European Central Bank and official currency pegs. Saved expenses keep their original rate.',
};

export const zh: Translation<typeof en> = {
  title: '汇率',
  fromDate: '正在使用 {{date}}的汇率',
  missing: '尚未获取汇率',
  current: '已是最新 · {{date}}',
  updating: '正在更新…',
  refresh: '更新汇率',
  refreshFailed: '汇率更新失败，请检查网络。',
  source: '汇率来自欧洲中央银行及官方联系汇率。账目始终沿用入账时的汇率。',
};
