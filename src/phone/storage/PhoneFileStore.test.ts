import { startPhone } from '../testing/startPhone';

function createStore() {
  const { phone, devices } = startPhone('ios');
  devices.files.createDirectory('clips/nested');
  devices.files.append('clips/a.mp4', new Uint8Array([1, 2]));
  return { disk: phone.hardware.files, files: devices.files };
}

test('appends to a file and reads a range of it', () => {
  const { files } = createStore();
  files.append('clips/a.mp4', new Uint8Array([3, 4]));
  const reader = files.openReader('clips/a.mp4');
  expect([reader.sizeBytes, ...reader.read(1, 2)]).toEqual([4, 2, 3]);
});

test('appending nothing creates an empty file', () => {
  const { files } = createStore();
  files.append('clips/marker', new Uint8Array());
  expect(files.getSizeBytes('clips/marker')).toBe(0);
});

test('a failed append throws and closes its handle', () => {
  const { disk, files } = createStore();
  disk.freeBytes = 0;
  expect(() => files.append('clips/a.mp4', new Uint8Array([3]))).toThrow('No space');
  expect(disk.openReaderCount).toBe(0);
});

test('a missing file has no size', () => {
  expect(createStore().files.getSizeBytes('clips/b.mp4')).toBeNull();
});

test('a missing directory has no names', () => {
  expect(createStore().files.listNames('routes')).toEqual([]);
});

test('creating an existing directory keeps its contents', () => {
  const { files } = createStore();
  files.createDirectory('clips');
  expect(files.listNames('clips').sort()).toEqual(['a.mp4', 'nested']);
});

test.each([
  ['a file', 'clips/a.mp4', ['nested']],
  ['a directory with its contents', 'clips', []],
  ['nothing at a missing path', 'clips/b.mp4', ['a.mp4', 'nested']],
])('deletes %s', (_, path, remainingNames) => {
  const { files } = createStore();
  files.delete(path);
  expect(files.listNames('clips').sort()).toEqual(remainingNames);
});
