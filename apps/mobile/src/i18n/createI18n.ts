// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';

import * as en from './en';
import * as es from './es';
import * as pt from './pt';
import type { Language } from '../api/types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, pt: { translation: pt } },
    // Text components do not interpret markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
