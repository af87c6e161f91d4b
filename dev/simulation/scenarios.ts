import type { Phase } from './SimulatedDrive';

interface Scenario {
  title: string;
  phases: Phase[];
}

const CLOSE_IN_AND_DROP_BACK: Phase[] = [
  { durationS: 7, leadDistanceM: 8 },
  { durationS: 6 },
  { durationS: 7, leadDistanceM: 28 },
  { durationS: 10 },
];

/** Brakes at 0.57 g, then accelerates at 0.2 g back to 72 km/h. */
const HARD_BRAKE_AND_RECOVER: Phase[] = [
  { durationS: 2, speedKmh: 32 },
  { durationS: 4 },
  { durationS: 6, speedKmh: 72 },
];

/** Each starts from rest. */
export const SCENARIOS = {
  following: {
    title: 'Following too closely',
    phases: [
      { durationS: 1, leadDistanceM: 9 },
      { durationS: 6, speedKmh: 40, leadDistanceM: 26 },
      { durationS: 3 },
      ...Array.from({ length: 20 }, () => CLOSE_IN_AND_DROP_BACK).flat(),
    ],
  },
  departure: {
    title: 'Car ahead moves off',
    phases: [
      { durationS: 8, speedKmh: 0, leadDistanceM: 6 },
      { durationS: 1, leadDistanceM: 7 },
      { durationS: 1, leadDistanceM: 10 },
      { durationS: 2, leadDistanceM: 21 },
      { durationS: 10, leadDistanceM: 120 },
      { durationS: 0, leadDistanceM: null },
    ],
  },
  collision: {
    title: 'Car ahead brakes hard',
    phases: [
      { durationS: 1, leadDistanceM: 12 },
      { durationS: 8, speedKmh: 50, leadDistanceM: 32 },
      { durationS: 4 },
      { durationS: 1, leadDistanceM: 28 },
      { durationS: 1.3, leadDistanceM: 15 },
      { durationS: 1, speedKmh: 25, leadDistanceM: 6.5 },
      { durationS: 1, speedKmh: 0, leadDistanceM: 3.5 },
    ],
  },
  hardBraking: {
    title: '5 km, two hard brakes',
    phases: [
      { durationS: 12, speedKmh: 72, leadDistanceM: null },
      { durationS: 40 },
      { durationS: 15, turnDeg: 60 },
      { durationS: 15 },
      ...HARD_BRAKE_AND_RECOVER,
      { durationS: 30 },
      { durationS: 20, turnDeg: -90 },
      { durationS: 30 },
      ...HARD_BRAKE_AND_RECOVER,
      { durationS: 25 },
      { durationS: 12, turnDeg: 45 },
      { durationS: 36 },
      { durationS: 12, speedKmh: 0 },
    ],
  },
  shortTrip: {
    title: '0.8 km errand',
    phases: [
      { durationS: 8, speedKmh: 36, leadDistanceM: null },
      { durationS: 36 },
      { durationS: 10, turnDeg: 90 },
      { durationS: 26 },
      { durationS: 8, speedKmh: 0 },
    ],
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
