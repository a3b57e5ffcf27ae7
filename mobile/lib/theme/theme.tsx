import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export type ThemeMode = 'dark' | 'light';

interface Theme {
  mode: ThemeMode;
  colors: Colors;
}

const themes: Record<ThemeMode, Theme> = {
  dark: { mode: 'dark', colors: darkColors },
  light: { mode: 'light', colors: lightColors },
};

const ThemeContext = createContext(themes.dark);
const RootThemeContext = createContext<Theme | null>(null);

/** Sets the theme of its subtree. Content on imagery is wrapped in `mode="dark"` in both themes. */
export function ThemeProvider({ mode, children }: { mode: ThemeMode; children: ReactNode }) {
  return (
    <RootThemeContext value={use(RootThemeContext) ?? themes[mode]}>
      <ThemeContext value={themes[mode]}>{children}</ThemeContext>
    </RootThemeContext>
  );
}

/** Restores the outermost theme, for a surface that is opened from imagery and covers it. */
export function RootThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeContext value={use(RootThemeContext) ?? themes.dark}>{children}</ThemeContext>;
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
