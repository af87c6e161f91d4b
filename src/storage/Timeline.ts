/**
 * Labels a trip's monotonic timestamps with wall-clock times. Every label derives from one origin, so a
 * correction of the wall clock during the trip cannot reorder them.
 */
export class Timeline {
  constructor(
    private readonly originTimestampMs: number,
    private readonly originEpochMs: number,
  ) {}

  toEpochMs(timestampMs: number): number {
    return Math.round(this.originEpochMs + timestampMs - this.originTimestampMs);
  }

  toIso(timestampMs: number): string {
    return formatIso(this.toEpochMs(timestampMs));
  }

  toTimestampMs(isoTime: string): number {
    return Date.parse(isoTime) - this.originEpochMs + this.originTimestampMs;
  }
}

export function formatIso(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
