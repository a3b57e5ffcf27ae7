import type { TextStyle } from 'react-native';

import { fontFamilies } from './tokens';

const HANGUL = /[ㄱ-ㅣ가-힣]/;

const SYSTEM_FONTS: Record<string, TextStyle> = {
  [fontFamilies.regular]: { fontFamily: 'System', fontWeight: '400' },
  [fontFamilies.semibold]: { fontFamily: 'System', fontWeight: '600' },
  // Labels use this family, and their tracking would separate the syllables of a word.
  [fontFamilies.bold]: { fontFamily: 'System', fontWeight: '700', letterSpacing: 0 },
  [fontFamilies.numeral]: { fontFamily: 'System', fontWeight: '700' },
};

/**
 * Returns the system font that replaces `fontFamily` when `text` contains Hangul. The bundled fonts
 * have no Hangul, and a fallback font would lose their weight.
 */
export function selectHangulFont(fontFamily: string, text: string): TextStyle | undefined {
  return HANGUL.test(text) ? SYSTEM_FONTS[fontFamily] : undefined;
}
