import { formatIso } from '../../storage/Timeline';
import type { TripRepository } from '../../storage/TripRepository';
import type { TripSummary, TripTotals } from '../../storage/TripSummary';

/** A little more than fills the tallest phone. */
export const PAGE_SIZE = 20;

export interface MonthItem {
  type: 'month';
  key: string;
  /** Null for the damaged trips that have lost their date. */
  startEpochMs: number | null;
  /** Of the whole month, including the trips that are not read yet. */
  totals: TripTotals;
}

export interface TripItem {
  type: 'trip';
  key: string;
  trip: TripSummary;
  hasDate: boolean;
  isFirstOfMonth: boolean;
}

type HistoryItem = MonthItem | TripItem;

/** Reads the trips newest first, each page once, with a heading before each month of the phone's time zone. */
export class HistoryPager {
  hasMore = true;
  private items: HistoryItem[] = [];
  private pageCount = 0;
  private monthStartEpochMs = Infinity;

  constructor(
    private readonly trips: TripRepository,
    private readonly hasClips: boolean,
  ) {}

  /** The items of at least the first `pageCount` pages. */
  getItems(pageCount: number): HistoryItem[] {
    while (this.hasMore && this.pageCount < pageCount) {
      const page = this.trips.listSummaries({
        limit: PAGE_SIZE,
        offset: this.pageCount * PAGE_SIZE,
        hasClips: this.hasClips,
      });
      this.items = this.items.concat(page.flatMap((trip) => this.createItems(trip)));
      this.hasMore = page.length === PAGE_SIZE;
      this.pageCount += 1;
    }
    return this.items;
  }

  private createItems(trip: TripSummary): HistoryItem[] {
    const epochMs = Date.parse(trip.startedAt);
    const hasDate = epochMs !== 0;
    const isFirstOfMonth = epochMs < this.monthStartEpochMs;
    const tripItem: TripItem = { type: 'trip', key: trip.id, trip, hasDate, isFirstOfMonth };
    if (!isFirstOfMonth) return [tripItem];

    const date = new Date(epochMs);
    this.monthStartEpochMs = new Date(date.getFullYear(), date.getMonth()).getTime();
    const startAt = formatIso(this.monthStartEpochMs);
    const endAt = formatIso(new Date(date.getFullYear(), date.getMonth() + 1).getTime());
    const totals = this.trips.getTotals({ startAt, endAt, hasClips: this.hasClips });
    return [
      { type: 'month', key: startAt, startEpochMs: hasDate ? this.monthStartEpochMs : null, totals },
      tripItem,
    ];
  }
}
