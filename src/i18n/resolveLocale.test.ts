import {resolveLocale} from './resolveLocale';

it.each([
  [null, 'zh-Hant-HK', 'zh'],
  [null, 'ar-SA', 'en'],
  ['en', 'zh-CN', 'en'],
])(
  'resolves the setting %s on a %s device to %s',
  (setting, languageTag, expectedLocale) => {
    expect(resolveLocale(setting, languageTag)).toBe(expectedLocale);
  },
);
