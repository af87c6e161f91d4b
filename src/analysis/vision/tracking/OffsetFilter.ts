import { type Jacobian, KalmanFilter } from '../KalmanFilter';

const OFFSET = 0;
const RATE = 1;
const OFFSET_JACOBIAN: Jacobian = [[OFFSET, 1]];

/** A lane change peaks at about 1 m/s sideways, and crossing traffic is several times faster. */
const RATE_SIGMA_MPS = 2;
const RATE_DURATION_S = 4;
/** The box's centre wanders by about this much, and steering sways the path by this slope. */
const CENTRE_SIGMA_M = 0.1;
const SWAY_SLOPE = 0.005;

/** How far one vehicle's centre lies to the right of our predicted path, and how fast that changes. */
export class OffsetFilter {
  private readonly filter = new KalmanFilter(2);

  constructor(offsetM: number, distanceM: number) {
    this.filter.reset(OFFSET, offsetM, getMeasurementSigmaM(distanceM));
    this.filter.reset(RATE, 0, RATE_SIGMA_MPS);
  }

  get offsetM(): number {
    return this.filter.getValue(OFFSET);
  }

  get rateMps(): number {
    return this.filter.getValue(RATE);
  }

  predict(elapsedS: number): void {
    this.filter.decay(RATE, Math.exp(-elapsedS / RATE_DURATION_S), RATE_SIGMA_MPS);
    this.filter.integrate(OFFSET, RATE, elapsedS);
  }

  shift(offsetM: number): void {
    this.filter.shift(OFFSET, offsetM);
  }

  update(offsetM: number, distanceM: number): void {
    this.filter.update(OFFSET_JACOBIAN, offsetM - this.offsetM, getMeasurementSigmaM(distanceM));
  }
}

function getMeasurementSigmaM(distanceM: number): number {
  return CENTRE_SIGMA_M + SWAY_SLOPE * distanceM;
}
