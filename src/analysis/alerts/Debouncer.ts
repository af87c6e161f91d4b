/** Follows a condition once it has held its new value for a delay, counted from the first such sample. */
export class Debouncer {
  isActive = false;
  private contradictedS: number | null = null;

  constructor(
    private readonly onsetDelayS: number,
    private readonly releaseDelayS: number,
  ) {}

  reset(): void {
    this.isActive = false;
    this.contradictedS = null;
  }

  update(condition: boolean, elapsedS: number): boolean {
    if (condition === this.isActive) {
      this.contradictedS = null;
      return this.isActive;
    }
    this.contradictedS = this.contradictedS === null ? 0 : this.contradictedS + elapsedS;
    if (this.contradictedS >= (condition ? this.onsetDelayS : this.releaseDelayS)) {
      this.isActive = condition;
      this.contradictedS = null;
    }
    return this.isActive;
  }
}
