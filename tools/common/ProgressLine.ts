/** One line of progress that rewrites itself. It is silent unless standard error is a terminal. */
export class ProgressLine {
  private readonly runningFractions = new Map<string, number>();
  private doneCount = 0;

  constructor(private readonly totalCount: number) {}

  /** A `doneFraction` of 1 completes the job. */
  update(name: string, doneFraction: number): void {
    if (doneFraction < 1) {
      this.runningFractions.set(name, doneFraction);
    } else {
      this.runningFractions.delete(name);
      this.doneCount += 1;
    }
    const running = Array.from(
      this.runningFractions,
      ([job, fraction]) => `${job} ${Math.floor(fraction * 100)}%`,
    );
    this.write([`${this.doneCount} of ${this.totalCount} done`, ...running].join(', '));
  }

  clear(): void {
    this.write('');
  }

  private write(text: string): void {
    const { stderr } = process;
    if (!stderr.isTTY) return;
    stderr.cursorTo(0);
    stderr.write(text.slice(0, stderr.columns - 1));
    stderr.clearLine(1);
  }
}
