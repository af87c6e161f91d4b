import { ErrorLog } from './ErrorLog';

beforeEach(() =>
  jest
    .spyOn(console, 'warn')
    .mockClear()
    .mockImplementation(() => undefined),
);

test('keeps the ten newest errors, newest first', () => {
  const log = new ErrorLog();
  for (let index = 0; index <= 10; index++) log.add('Step', index);
  expect(log.getEntries()).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map((index) => `Step: ${index}`));
});

test('a repeated error is listed and printed once', () => {
  const log = new ErrorLog();
  log.add('Detector', new Error('Device lost'));
  log.add('Detector', new Error('Device lost'));
  expect(log.getEntries()).toEqual(['Detector: Device lost']);
  expect(console.warn).toHaveBeenCalledTimes(1);
});
