import { writeFileSync } from 'node:fs';
import { synthesizeTone, TONE_PATTERNS } from './synthesizeTone';

for (const [tone, pattern] of Object.entries(TONE_PATTERNS)) {
  const filePath = `assets/tones/${tone}.wav`;
  writeFileSync(filePath, synthesizeTone(pattern));
  console.log(filePath);
}
