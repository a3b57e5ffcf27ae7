/** Colours that text and icons can take. Each has a 4.5:1 contrast on every background. */
interface ForegroundColors {
  text: string;
  textSecondary: string;
  textTertiary: string;
  accent: string;
  success: string;
  warning: string;
  danger: string;
  info: string;
  scoreEagle: string;
  scoreBirdie: string;
  scorePar: string;
  scoreBogey: string;
  scoreDoubleBogey: string;
}

export interface Colors extends ForegroundColors {
  background: string;
  surface: string;
  card: string;
  raised: string;
  placeholder: string;
  border: string;
  accentBorder: string;
  onAccent: string;
  backdrop: string;
  /** Each fill is an opaque tint of its tone, so that contrast is the same on any background. */
  accentFill: string;
  successFill: string;
  warningFill: string;
  dangerFill: string;
  infoFill: string;
}

export type ForegroundColor = keyof ForegroundColors | 'onAccent';
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info';

export const darkColors: Colors = {
  background: '#000000',
  surface: '#050507',
  card: '#0e0e12',
  raised: '#17171b',
  placeholder: '#19191e',
  border: '#2a2922',
  accentBorder: '#5d4c24',
  onAccent: '#000000',
  backdrop: '#000000a6',
  text: '#ebe9df',
  textSecondary: '#9a978a',
  textTertiary: '#858276',
  accent: '#d4a93f',
  success: '#7aab78',
  warning: '#ffb454',
  danger: '#e0605a',
  info: '#7a96b8',
  scoreEagle: '#4caf50',
  scoreBirdie: '#81c784',
  scorePar: '#ebe9df',
  scoreBogey: '#ff9800',
  scoreDoubleBogey: '#e0605a',
  accentFill: '#241e12',
  successFill: '#1c221f',
  warningFill: '#2d241b',
  dangerFill: '#29191b',
  infoFill: '#1c2028',
};

export const lightColors: Colors = {
  background: '#eef0f3',
  surface: '#e7eaee',
  card: '#ffffff',
  raised: '#e7eaee',
  placeholder: '#dde1e6',
  border: '#d3d8de',
  accentBorder: '#cbbf9f',
  onAccent: '#ffffff',
  backdrop: '#00000080',
  text: '#16181c',
  textSecondary: '#5d6570',
  textTertiary: '#626a75',
  accent: '#7d5f10',
  success: '#256f46',
  warning: '#934f00',
  danger: '#c03038',
  info: '#35679f',
  scoreEagle: '#14602f',
  scoreBirdie: '#256f46',
  scorePar: '#16181c',
  scoreBogey: '#934f00',
  scoreDoubleBogey: '#c03038',
  accentFill: '#f4e8c6',
  successFill: '#e3ece7',
  warningFill: '#f1e8de',
  dangerFill: '#f7e4e5',
  infoFill: '#e5ebf3',
};

/** Colours for marks and panels on course imagery, which is the same in both themes. */
export const imageryColors = {
  overlay: '#000000e6',
  scrim: '#000000b3',
  transparent: '#00000000',
  black: '#000000',
  turf: '#1d3a1f',
  turfLight: '#35602f',
  line: '#ffffff',
  arc: '#ffffff8c',
  player: '#4a9eff',
  playerHalo: '#4a9eff40',
  flag: '#e5483f',
  target: '#f0c95a',
  glow: '#f0c95a45',
  shadow: '#00000059',
  green: '#5fa34e',
  pond: '#1d4a63',
  sand: '#ecdcb0',
  water: '#9fd0f5',
} as const;

/** Skies of the illustration that stands in for a missing image. */
export const skyColors = [
  { zenith: '#141c33', horizon: '#b9773f' },
  { zenith: '#10283d', horizon: '#5d8f9c' },
  { zenith: '#221a33', horizon: '#a85a58' },
  { zenith: '#0c1c1c', horizon: '#6f8a62' },
  { zenith: '#0b1226', horizon: '#44598c' },
] as const;

/** Kakao's design guide prescribes it for the login button. */
export const KAKAO_YELLOW = '#fee500';
