import { ALERT_TABLE, type AlertType } from './alertTable';

interface RaisedAlert {
  type: AlertType;
  raisedMs: number;
}

/** Decides which one alert the driver sees, and which one they hear, by the rules of the alert table. */
export class AlertArbiter {
  private readonly displayedUntilMs = new Map<AlertType, number>();
  private readonly announcedMs = new Map<AlertType, number>();
  private queue: RaisedAlert[] = [];
  private playing: RaisedAlert | null = null;

  /** Call for as long as the alert's condition holds. */
  raise(type: AlertType, timestampMs: number): void {
    const rule = ALERT_TABLE[type];
    this.displayedUntilMs.set(type, timestampMs + rule.displayMs);
    if (timestampMs - (this.announcedMs.get(type) ?? -Infinity) < rule.repeatMs) return;
    this.withdraw(type);
    this.queue.push({ type, raisedMs: timestampMs });
  }

  /** Drops a queued announcement that has stopped being true. */
  withdraw(type: AlertType): void {
    this.queue = this.queue.filter((alert) => alert.type !== type);
  }

  getDisplayedAlert(timestampMs: number): AlertType | null {
    let displayed: AlertType | null = null;
    for (const [type, untilMs] of this.displayedUntilMs) {
      if (untilMs <= timestampMs) this.displayedUntilMs.delete(type);
      else if (displayed === null || getPriority(type) > getPriority(displayed)) displayed = type;
    }
    return displayed;
  }

  /** The alert to play now, if any. An announcement that it interrupts goes back to the queue. */
  startAnnouncement(timestampMs: number): AlertType | null {
    this.queue = this.queue.filter(
      (alert) => timestampMs - alert.raisedMs <= ALERT_TABLE[alert.type].maxDelayMs,
    );
    const highestPriority = Math.max(...this.queue.map((alert) => getPriority(alert.type)));
    const next = this.queue.find((alert) => getPriority(alert.type) === highestPriority);
    if (!next || (this.playing && getPriority(this.playing.type) >= highestPriority)) return null;

    this.withdraw(next.type);
    if (this.playing) this.queue.unshift(this.playing);
    this.playing = next;
    this.announcedMs.set(next.type, timestampMs);
    return next.type;
  }

  finishAnnouncement(): void {
    this.playing = null;
  }
}

function getPriority(type: AlertType): number {
  return ALERT_TABLE[type].priority;
}
