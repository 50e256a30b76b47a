import type {Translation} from '../translation';

export const en = {
  title: 'Settings',
  general: 'General',
  about: 'About',
  credits:
    'Text recognition on Android uses PaddleOCR (Apache 2.0). Inter and Noto are used under the SIL Open Font License.',
  device: 'This device',
  language: 'Language',
  deviceLanguage: 'Same as device',
  defaultCategory: 'Default category',
};

export const zh: Translation<typeof en> = {
  title: '设置',
  general: '通用',
  about: '关于',
  credits:
    'Android 版的文字识别使用 PaddleOCR（Apache 2.0）。Inter 和 Noto 字体依据 SIL 开源字体许可使用。',
  device: '本机',
  language: '语言',
  deviceLanguage: '跟随系统',
  defaultCategory: '默认分类',
};
