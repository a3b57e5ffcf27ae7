export { imageryColors, type ForegroundColor, type Tone } from './colors';
export { fontSources } from './fonts';
export { createStyles, ThemeProvider, useTheme, type Theme, type ThemeMode } from './theme';
export * from './tokens';
