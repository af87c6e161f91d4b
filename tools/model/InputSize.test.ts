import { parseSizePx } from './InputSize';

test.each(['32', '320', '1920'])('accepts the size %s', (text) => {
  expect(parseSizePx('width', text)).toBe(Number(text));
});

test.each(['0', '-32', '300', '1952', 'wide', ''])('rejects the size "%s" and names the option', (text) => {
  expect(() => parseSizePx('width', text)).toThrow('--width must be a multiple of 32');
});
