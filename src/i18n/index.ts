import type {Locale} from '@tallygoose/core';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as resourceModules from './resources';

type ResourceModules = typeof resourceModules;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Name in keyof ResourceModules]: ResourceModules[Name]['en'];
      };
    };
  }
}

const collectResources = (locale: Locale) => ({
  translation: Object.fromEntries(
    Object.entries(resourceModules).map(([name, module]) => [
      name,
      module[locale],
    ]),
  ),
});

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: collectResources('en'), zh: collectResources('zh')},
  lng: 'en',
  initAsync: false,
  // Translations are rendered as text nodes, never as markup.
  interpolation: {escapeValue: false},
});
