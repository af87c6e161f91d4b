import { SPEECH_DURATION_MS, TONE_DURATION_MS } from '../testing/libraries/MockAudio';
import { startPhone } from '../testing/startPhone';

test.each(['collision', 'warning', 'notice', 'record'] as const)(
  'plays the %s tone to its end',
  async (tone) => {
    const { phone, devices, waitFor } = startPhone('android');
    const startMs = devices.clock.getTimestampMs();
    await waitFor(devices.speaker.playTone(tone));
    expect(phone.audio.playedTones).toEqual([tone]);
    expect(devices.clock.getTimestampMs() - startMs).toBe(TONE_DURATION_MS);
  },
);

test('rewinds a tone to play it again', async () => {
  const { phone, devices, waitFor } = startPhone('android');
  await waitFor(devices.speaker.playTone('warning'));
  await waitFor(devices.speaker.playTone('warning'));
  expect(phone.audio.playedTones).toEqual(['warning', 'warning']);
});

test('rejects a tone that never ends', async () => {
  const { devices, waitFor } = startPhone('android', ({ audio }) => (audio.isToneEndReported = false));
  await expect(waitFor(devices.speaker.playTone('warning'))).rejects.toThrow('Timed out');
});

test('plays in silent mode, over lowered music', async () => {
  const { phone, devices, waitFor } = startPhone('ios');
  await waitFor(devices.speaker.speak('Brake!', 'en'));
  expect(phone.audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
  );
});

test.each([
  ['android', 1],
  ['ios', 2],
] as const)('on %s two sounds set the audio mode %i times', async (platform, callCount) => {
  const { phone, devices, waitFor } = startPhone(platform);
  await waitFor(devices.speaker.playTone('warning'));
  await waitFor(devices.speaker.speak('Brake!', 'en'));
  expect(phone.audio.setAudioModeAsync).toHaveBeenCalledTimes(callCount);
});

test('still speaks when the audio mode cannot be set', async () => {
  const { phone, devices, waitFor } = startPhone('ios');
  phone.audio.setAudioModeAsync.mockRejectedValue(new Error('In a call'));
  await waitFor(devices.speaker.speak('Brake!', 'en'));
  expect(phone.audio.spokenTexts).toEqual(['Brake!']);
});

test('speech resolves when the utterance ends', async () => {
  const { devices, waitFor } = startPhone('ios');
  const startMs = devices.clock.getTimestampMs();
  await waitFor(devices.speaker.speak('Brake!', 'en'));
  expect(devices.clock.getTimestampMs() - startMs).toBe(SPEECH_DURATION_MS);
});

test.each([
  ['android', { language: 'ja-JP', rate: 1, ducking: true }],
  ['ios', { language: 'ja-JP' }],
] as const)('speaks at normal speed on %s', async (platform, options) => {
  const { phone, devices, waitFor } = startPhone(platform);
  await waitFor(devices.speaker.speak('ブレーキ！', 'ja'));
  expect(phone.audio.default.speak).toHaveBeenCalledWith('ブレーキ！', options);
});

test('rejects speech in a language without a voice', async () => {
  const { devices, waitFor } = startPhone('android', ({ audio }) => {
    audio.voices = [{ name: 'Javanese', language: 'jav-ID' }];
  });
  await expect(waitFor(devices.speaker.speak('ブレーキ！', 'ja'))).rejects.toThrow('No voice');
});

test.each([
  ['names languages with three letters', [{ name: 'Japanese', language: 'jpn-x-lvariant-f00' }]],
  ['lists no voices', []],
])('speaks on an engine that %s', async (_, voices) => {
  const { phone, devices, waitFor } = startPhone('android', ({ audio }) => (audio.voices = voices));
  await waitFor(devices.speaker.speak('ブレーキ！', 'ja'));
  expect(phone.audio.spokenTexts).toHaveLength(1);
});

test('rejects when the engine reports an error for the utterance', async () => {
  const { phone, devices, advanceBy, waitFor } = startPhone('android');
  const speech = devices.speaker.speak('Brake!', 'en');
  await advanceBy(100);
  phone.audio.speechErrors.emit({ id: '1' });
  await expect(waitFor(speech)).rejects.toThrow('failed');
});

test('ignores an error of an earlier utterance', async () => {
  const { phone, devices, advanceBy, waitFor } = startPhone('android');
  const speech = devices.speaker.speak('Brake!', 'en');
  await advanceBy(100);
  phone.audio.speechErrors.emit({ id: 'earlier' });
  await expect(waitFor(speech)).resolves.toBeUndefined();
});

test('holds speech back until the engine is free', async () => {
  const { phone, devices, advanceBy } = startPhone('android', ({ audio }) => (audio.isEngineBusy = true));
  void devices.speaker.speak('Brake!', 'en');
  await advanceBy(500);
  expect(phone.audio.spokenTexts).toEqual([]);
  phone.audio.isEngineBusy = false;
  await advanceBy(100);
  expect(phone.audio.spokenTexts).toEqual(['Brake!']);
});

test('stop ends the speech in progress', async () => {
  const { phone, devices, advanceBy } = startPhone('android');
  const speech = devices.speaker.speak('Recording.', 'en');
  await advanceBy(100);
  devices.speaker.stop();
  await speech;
  expect(await phone.audio.default.isSpeaking()).toBe(false);
});

test('a sound that is stopped before it starts stays silent', async () => {
  const { phone, devices, advanceBy } = startPhone('android');
  void devices.speaker.speak('Recording.', 'en');
  devices.speaker.stop();
  await advanceBy(100);
  expect(phone.audio.spokenTexts).toEqual([]);
});

test('iOS keeps music lowered between a tone and its speech, and restores it afterwards', async () => {
  const { phone, devices, advanceBy, waitFor } = startPhone('ios');
  await waitFor(devices.speaker.playTone('warning'));
  await waitFor(devices.speaker.speak('Brake!', 'en'));
  expect(phone.audio.setIsAudioActiveAsync).not.toHaveBeenCalled();
  await advanceBy(500);
  expect(phone.audio.setIsAudioActiveAsync.mock.calls).toEqual([[false]]);
});

test('Android never deactivates audio, which would disable later tones', async () => {
  const { phone, devices, advanceBy, waitFor } = startPhone('android');
  await waitFor(devices.speaker.playTone('warning'));
  await advanceBy(1_000);
  expect(phone.audio.setIsAudioActiveAsync).not.toHaveBeenCalled();
});
