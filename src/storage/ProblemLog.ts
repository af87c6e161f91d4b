/** Bounds memory when a failing disk rejects writes to ever new paths for hours. */
const MAX_PROBLEM_COUNT = 200;

interface StorageProblem {
  /** `damaged`: stored data failed validation and was left in place. `failed`: an operation threw. */
  type: 'damaged' | 'failed';
  /** The key or path. */
  location: string;
  message: string;
}

/** The latest problem at each key or path since launch, for those that no caller can be told about. */
export class ProblemLog {
  private readonly problems = new Map<string, StorageProblem>();

  list(): StorageProblem[] {
    return Array.from(this.problems.values());
  }

  isDamaged(location: string): boolean {
    return this.problems.get(location)?.type === 'damaged';
  }

  reportDamage(location: string, message: string): void {
    this.add({ type: 'damaged', location, message });
  }

  reportFailure(location: string, error: unknown): void {
    this.add({ type: 'failed', location, message: String(error) });
  }

  /** Runs an operation whose failure must not stop the caller. Returns whether it succeeded. */
  attempt(location: string, operation: () => void): boolean {
    try {
      operation();
      return true;
    } catch (error) {
      this.reportFailure(location, error);
      return false;
    }
  }

  private add(problem: StorageProblem): void {
    this.problems.delete(problem.location);
    this.problems.set(problem.location, problem);
    const [oldestLocation] = this.problems.keys();
    if (this.problems.size > MAX_PROBLEM_COUNT && oldestLocation) this.problems.delete(oldestLocation);
  }
}
