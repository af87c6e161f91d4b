import { startPhone } from '../testing/startPhone';

async function openRecorder() {
  const started = startPhone('ios');
  const listener = { onFrame: jest.fn(), onInterrupted: jest.fn() };
  const session = await started.waitFor(started.devices.camera.open(listener));
  started.devices.files.createDirectory('buffer');
  const onFinished = jest.fn();
  const startRecording = (name = 'first') =>
    started.waitFor(session.recorder.startRecording(`buffer/${name}.mp4`, onFinished));
  return { ...started, session, onFinished, startRecording };
}

test('records straight into the file store’s path', async () => {
  const { devices, startRecording, advanceBy } = await openRecorder();
  await startRecording();
  await advanceBy(2_000);
  expect(devices.files.getSizeBytes('buffer/first.mp4')).toBeGreaterThan(0);
});

test('a recording starts when the library confirms it', async () => {
  const { devices, startRecording } = await openRecorder();
  const requestMs = devices.clock.getTimestampMs();
  expect((await startRecording()).startTimestampMs).toBe(requestMs + 100);
});

test('reports the finish only once the file is final', async () => {
  const { onFinished, startRecording, advanceBy } = await openRecorder();
  (await startRecording()).stop();
  await advanceBy(100);
  expect(onFinished).not.toHaveBeenCalled();
  await advanceBy(100);
  expect(onFinished.mock.calls).toEqual([[null]]);
});

test('disposes the library’s recorder when its file is final', async () => {
  const { phone, startRecording, advanceBy } = await openRecorder();
  (await startRecording()).stop();
  await advanceBy(200);
  expect(phone.camera.videoOutput.undisposedRecorderCount).toBe(0);
});

test('passes on the error that ends a recording', async () => {
  const { phone, onFinished, startRecording, advanceBy } = await openRecorder();
  await startRecording();
  phone.hardware.files.writeError = new Error('Disk full');
  await advanceBy(2_000);
  expect(onFinished.mock.calls).toEqual([[new Error('Disk full')]]);
});

test('refuses a second recording until the first has finished', async () => {
  const { startRecording, advanceBy } = await openRecorder();
  (await startRecording()).stop();
  await expect(startRecording('second')).rejects.toThrow('has not finished');
  await advanceBy(200);
  await expect(startRecording('second')).resolves.toBeDefined();
});

test('refuses to record once the camera is interrupted', async () => {
  const { phone, startRecording, advanceBy } = await openRecorder();
  phone.camera.interruptions.emit('video-device-not-available-in-background');
  await advanceBy(0);
  await expect(startRecording()).rejects.toThrow('closed or interrupted');
});

test('rejects a recording that ends before it starts', async () => {
  const { phone, onFinished, startRecording } = await openRecorder();
  phone.camera.videoOutput.createRecorder.mockResolvedValueOnce({
    startRecording: (onRecordingFinished) => new Promise(() => onRecordingFinished()),
    stopRecording: jest.fn(),
    dispose: jest.fn(),
  });
  await expect(startRecording()).rejects.toThrow('ended before it started');
  expect(onFinished).not.toHaveBeenCalled();
});

test('closing the session finishes the recording before the camera stops', async () => {
  const { phone, session, onFinished, startRecording, waitFor } = await openRecorder();
  await startRecording();
  onFinished.mockImplementation(() => phone.camera.isRunning);
  await waitFor(session.close());
  expect(onFinished.mock.results).toEqual([{ type: 'return', value: true }]);
});

test('a recorder that never finishes does not keep the camera open', async () => {
  const { phone, session, startRecording, waitFor } = await openRecorder();
  await startRecording();
  await phone.camera.videoOutput.encoder.kill('unreadable');
  await waitFor(session.close());
  expect(phone.camera.isRunning).toBe(false);
});
