import { RADIANS_PER_DEGREE } from '../units';
import { getMountTilt } from './getMountTilt';

function createUpVector(pitchDeg: number, rollDeg: number) {
  const [pitch, roll] = [pitchDeg * RADIANS_PER_DEGREE, rollDeg * RADIANS_PER_DEGREE];
  return { x: Math.cos(pitch) * Math.sin(roll), y: Math.cos(pitch) * Math.cos(roll), z: -Math.sin(pitch) };
}

test.each([
  [10, 0, 'level'],
  [11, 0, 'tiltDown'],
  [-11, 0, 'tiltUp'],
  [0, 4, 'level'],
  [0, 6, 'straighten'],
  [0, -90, 'level'],
  [0, 84, 'straighten'],
])('a pitch of %i° and a roll of %i° give %s', (pitchDeg, rollDeg, expected) => {
  expect(getMountTilt(createUpVector(pitchDeg, rollDeg)).advice).toBe(expected);
});
