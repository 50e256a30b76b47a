import type {Locale} from '@tallygoose/core';

/** The language chosen in Settings, or else the device's. */
export function resolveLocale(
  chosenLocale: Locale | null,
  deviceLanguageTag: string,
): Locale {
  return chosenLocale ?? (/^zh\b/.test(deviceLanguageTag) ? 'zh' : 'en');
}
