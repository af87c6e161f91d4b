import { palette } from './palette';

export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  cautionFill: palette.amber400,
  onCaution: palette.amber950,
  dangerFill: palette.red600,
  onDanger: palette.white,
  cameraChip: 'rgba(8, 11, 11, 0.8)',
  onCameraChip: palette.grey25,
};

const lightColors = {
  ...sharedColors,
  background: palette.grey50,
  surface: palette.white,
  fill: palette.grey100,
  separator: palette.grey200,
  text: palette.grey900,
  textSecondary: palette.grey600,
  /** For borders and marks only: its contrast is too low for text. */
  outline: palette.grey400,
  accent: palette.teal700,
  onAccent: palette.white,
  accentSoft: palette.teal100,
  caution: palette.amber700,
  /** For bars and arcs only: its contrast is too low for text. */
  cautionMark: palette.amber600,
  danger: palette.red700,
  dangerSoft: palette.red100,
  scrim: 'rgba(8, 11, 11, 0.2)',
  mapLand: palette.grey75,
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  ...sharedColors,
  background: palette.grey950,
  surface: palette.grey800,
  fill: palette.grey750,
  separator: palette.grey700,
  text: palette.grey25,
  textSecondary: palette.grey300,
  outline: palette.grey500,
  accent: palette.teal300,
  onAccent: palette.teal950,
  accentSoft: palette.teal900,
  caution: palette.amber300,
  cautionMark: palette.amber400,
  danger: palette.red300,
  dangerSoft: palette.red900,
  scrim: 'rgba(0, 0, 0, 0.6)',
  mapLand: palette.grey850,
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
