import { darkColors, lightColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const BACKGROUNDS = ['background', 'surface', 'card', 'raised'] as const;
const TONES = ['accent', 'success', 'warning', 'danger', 'info'] as const;
const FOREGROUNDS = [
  ...TONES,
  'text',
  'textSecondary',
  'textTertiary',
  'scoreEagle',
  'scoreBirdie',
  'scorePar',
  'scoreBogey',
  'scoreDoubleBogey',
] as const;

function getLuminance(hex: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...FOREGROUNDS.flatMap((foreground) =>
    BACKGROUNDS.map((background) => [foreground, background] as const),
  ),
  ...TONES.flatMap((tone) =>
    ([tone, 'text', 'textSecondary'] as const).map((text) => [text, `${tone}Fill`] as const),
  ),
  ['onAccent', 'accent'] as const,
];

test.each([
  ['dark', darkColors],
  ['light', lightColors],
])('every text pair of the %s theme has a contrast of at least 4.5:1', (_mode, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
