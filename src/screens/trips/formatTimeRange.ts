import { formatTime } from '../../i18n/dateFormatters';
import type { TimeRange } from './readTrip';

/** `14:05–14:16` */
export function formatTimeRange({ startEpochMs, endEpochMs }: TimeRange): string {
  return `${formatTime(startEpochMs)}–${formatTime(endEpochMs)}`;
}
