// The i18next instance, with typed keys and numbers written in the digits of each language.
import './pluralRules';
import { createInstance, type FormatterModule } from 'i18next';
import type { Language } from '../Rules/preferences';
import { ar } from './ar';
import { en } from './en';
import { formatNumber } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const numberFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, language) => (typeof value === 'number' ? formatNumber(value, language as Language) : value),
};

export const i18n = createInstance().use(numberFormatter);

void i18n.init({
  lng: 'en',
  resources: { ar: { translation: ar }, en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false, alwaysFormat: true },
});
