import { RADIANS_PER_DEGREE } from '../../../analysis/units';

export const GAUGE_SIZE_DP = 140;
export const GAUGE_STROKE_DP = 11;
const SWEEP_DEG = 270;
const RADIUS_DP = (GAUGE_SIZE_DP - GAUGE_STROKE_DP) / 2;

/** The SVG path of the first `fraction` of the gauge, clockwise from its lower left end. */
export function createGaugeArc(fraction: number): string {
  const sweepDeg = fraction * SWEEP_DEG;
  const isLargeArc = sweepDeg > 180;
  return `M${formatPoint(0)}A${RADIUS_DP} ${RADIUS_DP} 0 ${Number(isLargeArc)} 1 ${formatPoint(sweepDeg)}`;
}

function formatPoint(sweepDeg: number): string {
  const angleRad = (sweepDeg - SWEEP_DEG / 2) * RADIANS_PER_DEGREE;
  const x = GAUGE_SIZE_DP / 2 + RADIUS_DP * Math.sin(angleRad);
  const y = GAUGE_SIZE_DP / 2 - RADIUS_DP * Math.cos(angleRad);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
