import { readFileSync } from 'node:fs';
import { synthesizeTone, TONE_PATTERNS } from './synthesizeTone';

test.each(Object.entries(TONE_PATTERNS))('the committed %s tone matches its pattern', (tone, pattern) => {
  expect(readFileSync(`assets/tones/${tone}.wav`).equals(synthesizeTone(pattern))).toBe(true);
});
