import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import * as en from './locales/en';
import * as ko from './locales/ko';
import { getNumberFormatter } from './number-format';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Language = 'en' | 'ko';

export const resources: Record<Language, Translation<typeof en>> = { en, ko };

/** Returns the supported language for an ISO 639 `languageCode`. */
export function resolveLanguage(languageCode: string | null): Language {
  return languageCode === 'ko' ? 'ko' : 'en';
}

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: resolveLanguage(getLocales()[0].languageCode),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

// The built-in format passes a text's values to `Intl.NumberFormat` as options. It keeps a formatter
// for every combination of them, and throws if one is named `unit`.
i18n.services.formatter?.add('number', (value: number, language = 'en') =>
  getNumberFormatter(language).format(value),
);
