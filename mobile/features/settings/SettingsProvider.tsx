import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { i18n, useDeviceLanguage } from '@/lib/i18n';
import { ThemeProvider } from '@/lib/theme';

import { loadSettings, useSettings } from './store';

/** Applies the chosen theme and language. Renders nothing until the stored settings are read. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const theme = useSettings((settings) => settings.theme);
  const language = useSettings((settings) => settings.language);
  const deviceLanguage = useDeviceLanguage();
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    void loadSettings().then(() => setIsLoaded(true));
  }, []);

  useEffect(() => {
    void i18n.changeLanguage(language === 'system' ? deviceLanguage : language);
  }, [deviceLanguage, language]);

  if (!isLoaded) return null;
  return <ThemeProvider mode={theme === 'system' ? systemMode : theme}>{children}</ThemeProvider>;
}
