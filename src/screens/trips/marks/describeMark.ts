import { hasVideo } from '../../../components/trip/getClipStatus';
import { getClipTiming } from '../../../components/trip/getClipTiming';
import type { Language } from '../../../devices/Speaker';
import { formatTimeWithSeconds } from '../../../i18n/dateFormatters';
import { tripMessages } from '../../../i18n/messages/tripMessages';
import { formatDuration } from '../../../i18n/quantityFormatters';
import type { DrivingEvent } from '../../../storage/recordSchemas';
import type { TripMark } from './TripMark';

interface MarkDescription {
  title: string;
  /** The time, and the speed or length where there is one. */
  subtitle: string;
  /** An event's magnitude or an interruption's length. */
  value: string | null;
}

export function getMarkTitle(mark: TripMark, language: Language): string {
  const messages = tripMessages[language];
  if (mark.type === 'event') return messages.markTitles[mark.event.type];
  if (mark.type === 'clip') return messages.clipTitles[mark.clip.cause];
  return messages.interruptionTitles[mark.interruption.reason];
}

/** What a screen reader says for the mark's pin. */
export function getMarkLabel(mark: TripMark, language: Language): string {
  return `${getMarkTitle(mark, language)}, ${formatTimeWithSeconds(mark.epochMs)}`;
}

export function describeMark(mark: TripMark, language: Language): MarkDescription {
  const title = getMarkTitle(mark, language);
  const time = formatTimeWithSeconds(mark.epochMs);
  switch (mark.type) {
    case 'event': {
      const speed = formatEventSpeed(mark.event, language);
      return {
        title,
        subtitle: speed ? `${time} · ${speed}` : time,
        value: formatMagnitude(mark.event, language),
      };
    }
    case 'clip': {
      const hasLength = hasVideo(mark.clip.state);
      const length = formatDuration(getClipTiming(mark.clip).durationMs / 1000, language);
      return { title, subtitle: hasLength ? `${time} · ${length}` : time, value: null };
    }
    case 'interruption': {
      const { endAt } = mark.interruption;
      const value = endAt && formatDuration((Date.parse(endAt) - mark.epochMs) / 1000, language);
      return { title, subtitle: endAt ? `${time}–${formatTimeWithSeconds(endAt)}` : time, value };
    }
  }
}

function formatEventSpeed({ type, speedKmh }: DrivingEvent, language: Language): string | null {
  // The magnitude of speeding is its speed.
  if (speedKmh === null || type === 'speeding') return null;
  const isSpeedChange = type === 'hardBrake' || type === 'hardAccel';
  return isSpeedChange
    ? tripMessages[language].getInitialSpeed(Math.round(speedKmh))
    : `${Math.round(speedKmh)} km/h`;
}

function formatMagnitude({ type, magnitude }: DrivingEvent, language: Language): string {
  if (type === 'closeFollow') return tripMessages[language].formatSeconds(magnitude.toFixed(1));
  if (type === 'speeding') return `${Math.round(magnitude)} km/h`;
  return `${magnitude.toFixed(type === 'impact' ? 1 : 2)} g`;
}
