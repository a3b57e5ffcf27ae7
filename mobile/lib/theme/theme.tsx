import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export type ThemeMode = 'dark' | 'light';

export interface Theme {
  mode: ThemeMode;
  colors: Colors;
}

const themes: Record<ThemeMode, Theme> = {
  dark: { mode: 'dark', colors: darkColors },
  light: { mode: 'light', colors: lightColors },
};

const ThemeContext = createContext(themes.dark);

/** Sets the theme of its subtree. Content on imagery is wrapped in `mode="dark"` in both themes. */
export function ThemeProvider({ mode, children }: { mode: ThemeMode; children: ReactNode }) {
  return <ThemeContext value={themes[mode]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    light: StyleSheet.create(buildStyles(themes.light)),
  };
  return function useStyles() {
    return styleSheets[useTheme().mode];
  };
}
