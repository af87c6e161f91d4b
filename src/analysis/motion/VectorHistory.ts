import type { Vector3 } from '../../devices/MotionSensor';
import { clamp } from '../statistics';

/** Each entry is a timestamp and the integrals of x, y and z up to it. */
const ENTRY_LENGTH = 4;

/**
 * The recent course of a vector signal, kept as running integrals in a ring buffer, so that the mean over any
 * interval costs the same and adding a sample allocates nothing. A sample holds from the previous timestamp
 * to its own.
 */
export class VectorHistory {
  /** -Infinity while empty. */
  endMs = -Infinity;

  private readonly entries: Float64Array;
  private entryCount = 0;
  private writeOffset = 0;
  private integralX = 0;
  private integralY = 0;
  private integralZ = 0;

  constructor(private readonly capacity: number) {
    this.entries = new Float64Array(capacity * ENTRY_LENGTH);
  }

  /** `timestampMs` must be later than `endMs`. */
  addSample(timestampMs: number, { x, y, z }: Vector3): void {
    // The first sample has no predecessor to start from; it is given 1 ms so that a mean always exists.
    if (this.entryCount === 0) this.addEntry(timestampMs - 1);
    const durationMs = timestampMs - this.endMs;
    this.integralX += x * durationMs;
    this.integralY += y * durationMs;
    this.integralZ += z * durationMs;
    this.addEntry(timestampMs);
  }

  /**
   * The mean over the part of the interval that is held, or the nearest value if none is. Needs one sample.
   */
  getMean(startMs: number, endMs: number): Vector3 {
    const oldestMs = this.getField(this.getOldestIndex(), 0);
    const toMs = clamp(endMs, oldestMs + 1, this.endMs);
    const fromMs = Math.min(Math.max(startMs, oldestMs), toMs - 1);
    const from = this.getIntegral(fromMs);
    const to = this.getIntegral(toMs);
    const durationMs = toMs - fromMs;
    return {
      x: (to.x - from.x) / durationMs,
      y: (to.y - from.y) / durationMs,
      z: (to.z - from.z) / durationMs,
    };
  }

  /** The mean over the last `durationMs`. */
  getRecentMean(durationMs: number): Vector3 {
    return this.getMean(this.endMs - durationMs, this.endMs);
  }

  private addEntry(timestampMs: number): void {
    const { entries } = this;
    const offset = this.writeOffset;
    this.writeOffset = offset + ENTRY_LENGTH === entries.length ? 0 : offset + ENTRY_LENGTH;
    this.entryCount++;
    entries[offset] = timestampMs;
    entries[offset + 1] = this.integralX;
    entries[offset + 2] = this.integralY;
    entries[offset + 3] = this.integralZ;
    this.endMs = timestampMs;
  }

  private getIntegral(timestampMs: number): Vector3 {
    const { entries, capacity } = this;
    let lowIndex = this.getOldestIndex();
    let highIndex = this.entryCount - 1;
    while (highIndex - lowIndex > 1) {
      const middleIndex = lowIndex + ((highIndex - lowIndex) >> 1);
      if ((entries[(middleIndex % capacity) * ENTRY_LENGTH] ?? 0) < timestampMs) lowIndex = middleIndex;
      else highIndex = middleIndex;
    }
    const lowMs = this.getField(lowIndex, 0);
    const weight = (timestampMs - lowMs) / (this.getField(highIndex, 0) - lowMs);
    return {
      x: this.getField(lowIndex, 1) * (1 - weight) + this.getField(highIndex, 1) * weight,
      y: this.getField(lowIndex, 2) * (1 - weight) + this.getField(highIndex, 2) * weight,
      z: this.getField(lowIndex, 3) * (1 - weight) + this.getField(highIndex, 3) * weight,
    };
  }

  private getOldestIndex(): number {
    return Math.max(0, this.entryCount - this.capacity);
  }

  private getField(entryIndex: number, fieldIndex: number): number {
    return this.entries[(entryIndex % this.capacity) * ENTRY_LENGTH + fieldIndex] ?? 0;
  }
}
