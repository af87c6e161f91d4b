/** All values are in dp. */
export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screenMargin: 20,
  /** Around camera views and large controls. */
  controlMargin: 16,
  buttonGap: 10,
} as const;

export const RADIUS = {
  segment: 10,
  /** Fields and thumbnails. */
  field: 14,
  /** Buttons and groups. */
  button: 18,
  driveControl: 24,
  /** Camera views, sheets and large buttons. */
  large: 28,
  round: 999,
} as const;

export const SIZE = {
  icon: 24,
  touchTarget: 44,
  /** Drive, Mount check and Emergency contacts are used at arm's length. */
  driveTouchTarget: 76,
  button: 56,
  settingsRow: 48,
  tripRow: 72,
  /** Keeps lines readable in landscape. */
  maxContentWidth: 600,
} as const;
