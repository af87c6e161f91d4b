const MAX_ENTRY_COUNT = 10;

/** Keeps device errors for the diagnostics screen, since a release build has no console in view. */
export class ErrorLog {
  private entries: string[] = [];

  add(operation: string, error: unknown): void {
    const entry = `${operation}: ${error instanceof Error ? error.message : String(error)}`;
    // A failure that repeats on every frame must not flood the console or displace the other entries.
    if (!this.entries.includes(entry)) console.warn(entry);
    this.entries = [entry, ...this.entries.filter((other) => other !== entry)].slice(0, MAX_ENTRY_COUNT);
  }

  /** Newest first. */
  getEntries(): string[] {
    return this.entries;
  }
}
