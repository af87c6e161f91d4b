/** What the alert rules know of a vehicle. */
export interface TrackedVehicle {
  readonly id: number;
  /** From the camera to the rear face. */
  readonly distanceM: number;
  /** Inversely proportional to the box's size; unlike `distanceM`, unaffected by learning the true size. */
  readonly nominalDistanceM: number;
  /** Positive while the distance shrinks. */
  readonly closingSpeedMps: number;
  readonly closingSpeedSigmaMps: number;
  /** The error of each frame's measured distance, relative to the distance. */
  readonly jitter: number;
  /** Over the road when our own acceleration is known, otherwise relative to us. */
  readonly accelerationMps2: number;
  /** From our predicted path to the vehicle's centre; right is positive. */
  readonly offsetM: number;
  /** How far off `offsetM` can be through the error in the mount's heading. */
  readonly offsetSigmaM: number;
  readonly offsetRateMps: number;
  /** True when it has been detected often, recently and confidently enough to alert on. */
  readonly isReliable: boolean;
  /** True when a nearer vehicle has lately covered a part of it. */
  readonly isOccluded: boolean;
}
