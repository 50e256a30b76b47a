import type {Translation} from '../translation';

export const en = {
  title: 'Settings',
  general: 'General',
  device: 'This device',
  language: 'Language',
  deviceLanguage: 'Same as device',
  defaultCategory: 'Default category',
};

export const zh: Translation<typeof en> = {
  title: '设置',
  general: '通用',
  device: '本机',
  language: '语言',
  deviceLanguage: '跟随系统',
  defaultCategory: '默认分类',
};
