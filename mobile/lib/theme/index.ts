export { imageryColors, KAKAO_YELLOW, skyColors, type ForegroundColor, type Tone } from './colors';
export { fontSources } from './fonts';
export { selectHangulFont } from './hangul';
export { greenColors, slopeColors } from './green-colors';
export { createStyles, RootThemeProvider, ThemeProvider, useTheme, type ThemeMode } from './theme';
export * from './tokens';
export { distancePanelSizes, mapSizes } from './map';
