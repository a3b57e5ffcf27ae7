import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { ToastHost } from '@/components/ui';
import { SettingsProvider } from '@/features/settings';
import { fontSources, useTheme } from '@/lib/theme';

import { RootStack } from './RootStack';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...Ionicons.font });
  return <SettingsProvider>{(areFontsLoaded || fontError) && <ThemedRoot />}</SettingsProvider>;
}

function ThemedRoot() {
  const { mode, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      dark: mode === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [mode, colors],
  );

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.background), [colors]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <RootStack />
      <ToastHost />
    </NavigationThemeProvider>
  );
}
