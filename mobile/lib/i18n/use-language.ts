import { useLocales } from 'expo-localization';

import { resolveLanguage, type Language } from './instance';
import { useTranslation } from './use-translation';

/** The language that the app is shown in. */
export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}

/** Android changes it without restarting the app. */
export function useDeviceLanguage(): Language {
  return resolveLanguage(useLocales()[0].languageCode);
}
