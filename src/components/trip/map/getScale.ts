const MAX_LENGTH_DP = 90;

interface Scale {
  lengthDp: number;
  label: string;
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits a scale bar. */
export function getScale(metresPerDp: number): Scale {
  const maxDistanceM = metresPerDp * MAX_LENGTH_DP;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = ([5, 2].find((factor) => factor * powerOfTen <= maxDistanceM) ?? 1) * powerOfTen;
  return {
    lengthDp: distanceM / metresPerDp,
    label: distanceM >= 1000 ? `${distanceM / 1000} km` : `${distanceM} m`,
  };
}
