import type { Language } from '../../devices/Speaker';
import type { FacilityType } from '../facilities/Facility';
import { EMERGENCY_NUMBERS } from '../phoneNumber/emergencyNumbers';

/** In the order of the chips. */
export const ADVICE_CATEGORIES = [
  'battery',
  'tyres',
  'engine',
  'keys',
  'accidents',
  'expressway',
  'warningLights',
  'fuel',
  'brakes',
  'road',
  'weather',
  'disasters',
  'health',
  'electric',
] as const;

export type AdviceCategory = (typeof ADVICE_CATEGORIES)[number];

export type Localized<Value> = Record<Language, Value>;

/** The insurer's number is a setting; the others are in `CONTACT_NUMBERS`. */
export type Contact = keyof typeof CONTACT_NUMBERS | 'insurer';

export const CONTACT_NUMBERS = {
  ...EMERGENCY_NUMBERS,
  roadEmergency: '#9910',
  /** Unlike JAF's short code #8139, it has no character that a dialler could refuse in a URL. */
  jaf: '0570-00-8139',
};

export interface ArticleBody {
  firstAction: string;
  steps: string[];
  /** What not to do. */
  warnings: string[];
}

export interface ArticleCall {
  contact: Contact;
  /** When to call. */
  reason: Localized<string>;
}

export interface AdviceArticle {
  id: string;
  /** The name of a Lucide icon. */
  icon: string;
  /** The first is the main category, and names the article's data file. */
  categories: AdviceCategory[];
  facilityTypes: FacilityType[];
  /** One of the most frequent troubles: it is listed first and ranks higher. */
  isCommon: boolean;
  title: Localized<string>;
  summary: Localized<string>;
  body: Localized<ArticleBody>;
  /** The most urgent first. */
  calls: ArticleCall[];
  /** English phrases separated by commas; Japanese words, stems and kana readings separated by spaces. */
  keywords: Localized<string>;
  /** Empty when the article has not been compared with published guidance. */
  sourceIds: string[];
}
