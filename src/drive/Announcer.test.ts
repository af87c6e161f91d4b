import { createFakeDevices } from '../../dev/fakes/createFakeDevices';
import { Announcer } from './Announcer';

test('the tone comes before the speech', async () => {
  const devices = createFakeDevices();
  new Announcer(devices).raise('closeFollow');
  await devices.clock.advanceBy(1000);
  expect(devices.speaker.tones[0]!.timestampMs).toBeLessThan(devices.speaker.utterances[0]!.timestampMs);
});

test('speech follows the language of the phone', async () => {
  const devices = createFakeDevices({ language: 'ja' });
  new Announcer(devices).raise('leadDeparture');
  await devices.clock.advanceBy(1000);
  expect(devices.speaker.utterances).toMatchObject([{ text: '前の車が発進しました。', language: 'ja' }]);
});

test('an alert that is interrupted during its tone is not spoken late', async () => {
  const devices = createFakeDevices();
  const announcer = new Announcer(devices);
  announcer.raise('leadDeparture');
  await devices.clock.advanceBy(290);
  announcer.raise('collision');
  await devices.clock.advanceBy(0);
  expect(devices.speaker.spokenTexts).toEqual([]);
});

test('the speech plays even when the tone fails', async () => {
  const devices = createFakeDevices();
  devices.speaker.playTone = () => Promise.reject(new Error('No audio session.'));
  new Announcer(devices).raise('collision');
  await devices.clock.advanceBy(1000);
  expect(devices.speaker.spokenTexts).toEqual(['Brake!']);
});

test('speech that never ends does not block the next notice', async () => {
  const devices = createFakeDevices();
  devices.speaker.speak = () => new Promise(() => {});
  const announcer = new Announcer(devices);
  announcer.raise('driveStarted');
  announcer.raise('lowStorage');
  await devices.clock.advanceBy(10_000);
  expect(devices.speaker.tones).toHaveLength(2);
});
