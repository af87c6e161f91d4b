import { AlertArbiter } from './AlertArbiter';
import type { AlertType } from './alertTable';

function createArbiterPlaying(type: AlertType) {
  const arbiter = new AlertArbiter();
  arbiter.raise(type, 0);
  arbiter.startAnnouncement(0);
  return arbiter;
}

test('a collision interrupts a following warning', () => {
  const arbiter = createArbiterPlaying('closeFollow');
  arbiter.raise('collision', 100);
  expect(arbiter.startAnnouncement(100)).toBe('collision');
});

test('a following warning does not interrupt a collision', () => {
  const arbiter = createArbiterPlaying('collision');
  arbiter.raise('closeFollow', 100);
  expect(arbiter.startAnnouncement(100)).toBeNull();
});

test('notices of equal priority play in the order raised', () => {
  const arbiter = new AlertArbiter();
  arbiter.raise('driveStarted', 0);
  arbiter.raise('lowStorage', 0);
  expect(arbiter.startAnnouncement(0)).toBe('driveStarted');
});

test('an interrupted notice plays again afterwards', () => {
  const arbiter = createArbiterPlaying('heatSerious');
  arbiter.raise('collision', 100);
  arbiter.startAnnouncement(100);
  arbiter.finishAnnouncement();
  expect(arbiter.startAnnouncement(1500)).toBe('heatSerious');
});

test.each([
  [1000, 'leadDeparture'],
  [1001, null],
])('a vehicle alert that waited %i ms gives %s', (waitMs, expected) => {
  const arbiter = new AlertArbiter();
  arbiter.raise('leadDeparture', 0);
  expect(arbiter.startAnnouncement(waitMs)).toBe(expected);
});

test('a withdrawn alert is not announced', () => {
  const arbiter = new AlertArbiter();
  arbiter.raise('paused', 0);
  arbiter.withdraw('paused');
  expect(arbiter.startAnnouncement(0)).toBeNull();
});

test.each([
  [9999, null],
  [10_000, 'closeFollow'],
])('a following warning raised again after %i ms gives %s', (timestampMs, expected) => {
  const arbiter = createArbiterPlaying('closeFollow');
  arbiter.finishAnnouncement();
  arbiter.raise('closeFollow', timestampMs);
  expect(arbiter.startAnnouncement(timestampMs)).toBe(expected);
});

test.each([
  [1999, 'closeFollow'],
  [2000, null],
])('%i ms after a warning the display shows %s', (timestampMs, expected) => {
  expect(createArbiterPlaying('closeFollow').getDisplayedAlert(timestampMs)).toBe(expected);
});

test('the display shows the highest priority', () => {
  const arbiter = createArbiterPlaying('collision');
  arbiter.raise('closeFollow', 100);
  expect(arbiter.getDisplayedAlert(100)).toBe('collision');
});
