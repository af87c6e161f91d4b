import { createGpsReading, predictSpeedMps, type GpsReading } from './GpsReading';

function createReading(timestampMs: number, speedMps: number, previous: GpsReading | null = null) {
  const fix = { timestampMs, lat: 35, lon: 139, speedMps, headingDeg: 0, accuracyM: 5 };
  return createGpsReading(fix, { speedMps, source: 'receiver' }, null, previous);
}

test.each([
  { change: 'braking is carried forward', fromMps: 12, toMps: 10, expectedMps: 7 },
  { change: 'braking ends at rest', fromMps: 4, toMps: 2, expectedMps: 0 },
  { change: 'noise is not carried forward', fromMps: 10.9, toMps: 10, expectedMps: 10 },
  {
    change: 'a drop beyond the grip of tyres is not carried forward',
    fromMps: 21,
    toMps: 10,
    expectedMps: 10,
  },
  { change: 'acceleration is not carried forward', fromMps: 8, toMps: 10, expectedMps: 10 },
])('half a second after a reading, $change', ({ fromMps, toMps, expectedMps }) => {
  const reading = createReading(1000, toMps, createReading(0, fromMps));
  expect(predictSpeedMps(reading, 1500)).toBeCloseTo(expectedMps);
});
