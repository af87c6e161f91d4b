import type { Orientation } from '../../src/devices/Camera';
import type { Language } from '../../src/devices/Speaker';

export const LANGUAGES: Language[] = ['en', 'ja'];
export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const PHONE_SIZES = ['small', 'large'] as const;
export const ORIENTATIONS: Orientation[] = ['portrait', 'landscape'];

export type ColorScheme = (typeof COLOR_SCHEMES)[number];
export type PhoneSize = (typeof PHONE_SIZES)[number];

/** What needs a launch of its own. The colour scheme is switched in the running app. */
export interface Launch {
  stateId: string;
  language: Language;
  size: PhoneSize;
  orientation: Orientation;
  colorSchemes: ColorScheme[];
  /** Whether the system's text size is 200%. */
  hasLargeText: boolean;
}

export function getVariantName(launch: Launch, colorScheme: ColorScheme): string {
  const { language, size, orientation, hasLargeText } = launch;
  return [language, colorScheme, size, orientation === 'landscape' && orientation, hasLargeText && 'text200']
    .filter(Boolean)
    .join('-');
}

interface Screen {
  viewport: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
}

/** A small Android phone with gesture navigation, and an iPhone Pro Max. */
export const SCREENS: Record<PhoneSize, Record<Orientation, Screen>> = {
  small: {
    portrait: { viewport: { width: 360, height: 640 }, insets: { top: 24, right: 0, bottom: 24, left: 0 } },
    landscape: { viewport: { width: 640, height: 360 }, insets: { top: 24, right: 0, bottom: 24, left: 0 } },
  },
  large: {
    portrait: { viewport: { width: 430, height: 932 }, insets: { top: 59, right: 0, bottom: 34, left: 0 } },
    landscape: { viewport: { width: 932, height: 430 }, insets: { top: 0, right: 59, bottom: 21, left: 59 } },
  },
};
