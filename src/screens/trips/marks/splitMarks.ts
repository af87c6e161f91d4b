import type { Clip } from '../../../storage/recordSchemas';
import type { TripMark } from './TripMark';

interface SplitMarks {
  /** Drawn as discs with their icon, the most important first. */
  discs: TripMark[];
  /** Drawn as dots, which leave a crowded route or chart readable. */
  dots: TripMark[];
}

/** Impacts come first, then clips, then harsh events. */
function getRank(mark: TripMark): number {
  if (mark.type === 'clip') return mark.clip.cause === 'impact' ? 0 : 1;
  return mark.type === 'event' && mark.event.type === 'impact' ? 0 : 2;
}

/** An impact and its clip share one disc. */
function isImpactWithClip(mark: TripMark, impactClips: Clip[]): boolean {
  if (mark.type !== 'event' || mark.event.type !== 'impact') return false;
  const { t } = mark.event;
  return impactClips.some(({ startAt, endAt }) => startAt <= t && t <= endAt);
}

/** Each rank gets discs as a whole while there is room; impacts get as many as fit. Interruptions get neither. */
export function splitMarks(marks: TripMark[], maxDiscCount: number): SplitMarks {
  const impactClips = marks.flatMap((mark) =>
    mark.type === 'clip' && mark.clip.cause === 'impact' ? mark.clip : [],
  );
  const drawn = marks.filter((mark) => mark.type !== 'interruption' && !isImpactWithClip(mark, impactClips));
  const ranked = [0, 1, 2].flatMap((rank) => drawn.filter((mark) => getRank(mark) === rank));
  const firstDot = ranked[maxDiscCount];
  const overflowRank = firstDot ? getRank(firstDot) : 0;
  const discCount =
    overflowRank > 0 ? ranked.findIndex((mark) => getRank(mark) === overflowRank) : maxDiscCount;
  return { discs: ranked.slice(0, discCount), dots: ranked.slice(discCount) };
}
