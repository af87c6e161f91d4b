import { DateTime } from 'luxon';
import { hasVideo } from '../../components/trip/getClipStatus';
import { formatCoordinates } from '../../components/trip/map/formatCoordinates';
import { findRegion } from '../../content/regions/findRegion';
import type { Coordinates } from '../../devices/LocationProvider';
import type { Language } from '../../devices/Speaker';
import { formatDate, formatTimeWithSeconds } from '../../i18n/dateFormatters';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { getPosition } from '../../storage/getPosition';
import { findPeakForceG, findReading } from './findReading';
import { formatPlaybackTime } from './formatPlaybackTime';
import type { ClipRecording } from './readClipRecording';

/** The clip's time, location, speed and force as plain text, for the insurer or the police. */
export function createClipReport(recording: ClipRecording, language: Language): string {
  const { clip, readings, triggerMs } = recording;
  const messages = clipMessages[language].report;
  const position = getPosition(clip);
  const speedKmh = findReading(readings, triggerMs)?.speedKmh ?? null;
  const peakForceG = findPeakForceG(readings);
  const utcOffset = DateTime.fromISO(clip.triggerAt, { locale: 'en-US' }).toFormat('ZZ');
  const time = `${formatDate(clip.triggerAt, language)} ${formatTimeWithSeconds(clip.triggerAt)} (UTC${utcOffset})`;
  const formatLine = (label: string, value: string | null): string =>
    messages.formatLine(label, value ?? messages.unknown);
  return [
    messages.getTitle(tripMessages[language].clipTitles[clip.cause]),
    formatLine(messages.time, time),
    formatLine(messages.location, position && describeLocation(position, language)),
    ...(position ? [formatLine(messages.map, createMapUrl(position))] : []),
    formatLine(messages.speed, speedKmh === null ? null : messages.formatSpeed(Math.round(speedKmh))),
    formatLine(messages.force, peakForceG === null ? null : `${peakForceG.toFixed(2)} g`),
    formatLine(messages.video, describeVideo(recording, language)),
    messages.disclaimer,
  ].join('\n');
}

function describeLocation(position: Coordinates, language: Language): string {
  const region = findRegion(position);
  return formatCoordinates(position) + (region ? ` (${region.name[language]})` : '');
}

function createMapUrl({ lat, lon }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lon.toFixed(5)}`;
}

/** The shared file starts `fileOffsetMs` before the clip, so the trigger's position counts from there. */
function describeVideo(
  { clip, status, triggerMs, durationMs }: ClipRecording,
  language: Language,
): string | null {
  if (!hasVideo(status)) return null;
  const messages = clipMessages[language].report;
  const range = `${formatTimeWithSeconds(clip.startAt)}–${formatTimeWithSeconds(clip.endAt)}`;
  if (triggerMs > durationMs) return messages.formatEarlierVideo(range);
  return messages.formatVideo(range, formatPlaybackTime(clip.fileOffsetMs + Math.max(0, triggerMs)));
}
