import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  readout: { fontSize: 88, lineHeight: 88, fontWeight: '600', letterSpacing: -2 },
  display: { fontSize: 56, lineHeight: 60, fontWeight: '600', letterSpacing: -1 },
  slogan: { fontSize: 36, lineHeight: 48, fontWeight: '700' },
  title1: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title2: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  title3: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Reading text follows the system's text size up to 200%. Text that is already large grows less. */
export const MAX_FONT_SCALE: Record<TextVariant, number> = {
  readout: 1,
  display: 1.1,
  slogan: 1.3,
  title1: 1.4,
  title2: 1.6,
  title3: 1.8,
  headline: 2,
  body: 2,
  callout: 2,
  caption: 2,
  micro: 1.3,
};
