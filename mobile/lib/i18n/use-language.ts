import { useLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';

import { i18n, resolveLanguage, type Language } from './instance';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => void i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return resolveLanguage(i18n.language);
}

/** The language that the app is shown in. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

/** Android changes it without restarting the app. */
export function useDeviceLanguage(): Language {
  return resolveLanguage(useLocales()[0].languageCode);
}
