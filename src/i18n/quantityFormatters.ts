import { Duration } from 'luxon';
import type { Language } from '../devices/Speaker';

const DURATION_UNITS = {
  en: { hour: ' h', minute: ' min', second: ' s', separator: ' ' },
  ja: { hour: '時間', minute: '分', second: '秒', separator: '' },
};

/** Phones report their storage in decimal units. */
const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;

/** `45 s`, `11 min`, `1 h 5 min`; `45秒`, `11分`, `1時間5分` */
export function formatDuration(durationS: number, language: Language): string {
  const units = DURATION_UNITS[language];
  if (Math.round(durationS) < 60) return `${Math.round(durationS)}${units.second}`;
  const { hours, minutes } = Duration.fromObject(
    { minutes: Math.round(durationS / 60) },
    { locale: 'en-US' },
  ).shiftTo('hours', 'minutes');
  const parts = [];
  if (hours > 0) parts.push(`${hours}${units.hour}`);
  if (minutes > 0) parts.push(`${minutes}${units.minute}`);
  return parts.join(units.separator);
}

/** `5,000` */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `5.0`, without the unit. Rounds down, so that a trip too short for a diagnosis never reads 1.0 km. */
export function formatKilometres(distanceM: number): string {
  const tenths = Math.floor(distanceM / 100);
  return `${formatCount(Math.floor(tenths / 10))}.${tenths % 10}`;
}

/** `0.4 MB`, `84 MB`, `1.2 GB` */
export function formatBytes(byteCount: number): string {
  const sizeMb = byteCount / BYTES_PER_MB;
  if (Math.round(sizeMb) >= 1000) return `${(byteCount / BYTES_PER_GB).toFixed(1)} GB`;
  return `${sizeMb > 0 && sizeMb < 10 ? Math.max(sizeMb, 0.1).toFixed(1) : Math.round(sizeMb)} MB`;
}
