import { DateTime } from 'luxon';
import type { Language } from '../devices/Speaker';

const JAPANESE_WEEKDAYS = '月火水木金土日';

/**
 * Hermes has only part of Intl (no ListFormat, RelativeTimeFormat or Locale), and its DateTimeFormat differs
 * between Android and iOS. With the locale en-US, luxon's `toFormat` uses its own tables and no Intl at all.
 */
const LUXON_OPTIONS = { locale: 'en-US' };

/** An ISO 8601 time with its offset, or milliseconds since the epoch. It is shown in the phone's time zone. */
export type Instant = string | number;

function toDateTime(instant: Instant): DateTime {
  // `DateTime.fromISO` takes several times as long on Hermes, and a list formats dozens of times at once.
  return DateTime.fromMillis(new Date(instant).getTime(), LUXON_OPTIONS);
}

function formatJapaneseDay(date: DateTime): string {
  return `${date.month}月${date.day}日(${JAPANESE_WEEKDAYS[date.weekday - 1]})`;
}

/** `14:05` */
export function formatTime(instant: Instant): string {
  return toDateTime(instant).toFormat('HH:mm');
}

/** `14:05:09` */
export function formatTimeWithSeconds(instant: Instant): string {
  return toDateTime(instant).toFormat('HH:mm:ss');
}

/** `Sun 10 Jan`, `1月10日(日)` */
export function formatDay(instant: Instant, language: Language): string {
  const date = toDateTime(instant);
  return language === 'ja' ? formatJapaneseDay(date) : date.toFormat('ccc d LLL');
}

/** `Sunday 10 January`, `1月10日(日)` */
export function formatLongDay(instant: Instant, language: Language): string {
  const date = toDateTime(instant);
  return language === 'ja' ? formatJapaneseDay(date) : date.toFormat('cccc d LLLL');
}

/** `Sun 10 Jan 2027`, `2027年1月10日(日)` */
export function formatDate(instant: Instant, language: Language): string {
  const date = toDateTime(instant);
  return language === 'ja' ? `${date.year}年${formatJapaneseDay(date)}` : date.toFormat('ccc d LLL yyyy');
}

/** `January 2027`, `2027年1月` */
export function formatMonth(instant: Instant, language: Language): string {
  return toDateTime(instant).toFormat(language === 'ja' ? 'yyyy年L月' : 'LLLL yyyy');
}

/** `Today`, `Yesterday`, otherwise as `formatDay`. */
export function formatRelativeDay(instant: Instant, nowEpochMs: number, language: Language): string {
  const date = toDateTime(instant).toISODate();
  const now = toDateTime(nowEpochMs);
  const yesterday = toDateTime(now.startOf('day').toMillis() - 1);
  if (date === now.toISODate()) return language === 'ja' ? '今日' : 'Today';
  if (date === yesterday.toISODate()) return language === 'ja' ? '昨日' : 'Yesterday';
  return formatDay(instant, language);
}
