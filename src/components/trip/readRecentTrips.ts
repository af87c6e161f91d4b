import type { Storage } from '../../storage/openStorage';
import { formatIso } from '../../storage/Timeline';
import type { TripSummary } from '../../storage/TripSummary';

const PERIOD_MS = 30 * 86_400_000;
const LATEST_TRIP_COUNT = 3;
/** As many dots as the trend line has room for. */
const TREND_TRIP_COUNT = 10;

interface RecentTripsData {
  tripCount: number;
  meanScore: number | null;
  /** The scores of the period's latest trips, oldest first. */
  trendScores: number[];
  /** Newest first, however old. */
  latestTrips: TripSummary[];
}

/** The figures of the 30 days before `nowEpochMs`. */
export function readRecentTrips({ trips }: Storage, nowEpochMs: number): RecentTripsData {
  const { tripCount, meanScore } = trips.getTotals({ startAt: formatIso(nowEpochMs - PERIOD_MS) });
  const summaries = trips.listSummaries({ limit: TREND_TRIP_COUNT });
  const trendScores = summaries
    .slice(0, tripCount)
    .flatMap(({ score }) => score ?? [])
    .reverse();
  return { tripCount, meanScore, trendScores, latestTrips: summaries.slice(0, LATEST_TRIP_COUNT) };
}
