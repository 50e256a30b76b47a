import {createDateFormat} from './dateFormat';
import {resolveLocale} from './resolveLocale';
import * as resources from './resources';

const listEntries = (value, path) =>
  typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        listEntries(child, `${path}.${key}`),
      );

const listPlaceholders = text =>
  [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();

it.each(Object.keys(resources))(
  'has the same keys and placeholders of %s in both languages',
  name => {
    const describeResource = locale =>
      Object.fromEntries(
        listEntries(resources[name][locale], name)
          .filter(([path]) => !path.endsWith('_one'))
          .map(([path, text]) => [path, listPlaceholders(text)]),
      );
    expect(describeResource('zh')).toEqual(describeResource('en'));
  },
);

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

it.each([
  ['2027-01-06T21:30:00.000Z', 'Today 00:30', '今天 00:30'],
  ['2027-01-06T18:00:00.000Z', 'Yesterday 21:00', '昨天 21:00'],
  ['2027-01-08T06:00:00.000Z', '8 Jan 09:00', '1月8日 09:00'],
  ['2026-12-31T06:00:00.000Z', '31 Dec 2026 09:00', '2026年12月31日 09:00'],
])(
  'formats %s on the clock of Riyadh',
  (instant, expectedEnglish, expectedChinese) => {
    expect(
      createDateFormat('en', '2027-01-07').formatDateTime(instant, 180),
    ).toBe(expectedEnglish);
    expect(
      createDateFormat('zh', '2027-01-07').formatDateTime(instant, 180),
    ).toBe(expectedChinese);
  },
);
