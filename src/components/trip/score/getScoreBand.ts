import type { ColorToken } from '../../../theme/colors';

interface ScoreBand {
  name: 'smooth' | 'fair' | 'needsCare';
  textColor: ColorToken;
  /** For bars and arcs. */
  markColor: ColorToken;
}

const MIN_SMOOTH_SCORE = 90;
const MIN_FAIR_SCORE = 70;

/** A score is never red, which means danger. */
export function getScoreBand(score: number): ScoreBand {
  if (score >= MIN_SMOOTH_SCORE) return { name: 'smooth', textColor: 'accent', markColor: 'accent' };
  return {
    name: score >= MIN_FAIR_SCORE ? 'fair' : 'needsCare',
    textColor: 'caution',
    markColor: 'cautionMark',
  };
}
