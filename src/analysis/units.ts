export const GRAVITY_MPS2 = 9.80665;
export const KMH_PER_MPS = 3.6;
export const RADIANS_PER_DEGREE = Math.PI / 180;
