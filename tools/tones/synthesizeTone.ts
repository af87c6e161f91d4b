import type { Tone } from '../../src/devices/Speaker';

const SAMPLE_RATE_HZ = 22_050;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.9 * 32_767;
/** A note that starts or ends within less than this clicks. */
const RAMP_S = 0.006;
/** The second harmonic carries a note over road noise on a phone's small speaker. */
const HARMONIC_FRACTION = 0.25;

interface Pattern {
  /** One note for each frequency. */
  frequenciesHz: number[];
  noteDurationS: number;
  gapS: number;
  /** Exponential decay of each note: 0 is a beep, higher values are a chime. */
  decayPerS: number;
}

/**
 * Urgency rises with pitch and pulse rate. Bluetooth can lose the first 0.5 s of a sound, so each tone that
 * precedes speech lasts longer than that.
 */
export const TONE_PATTERNS: Record<Tone, Pattern> = {
  collision: { frequenciesHz: Array(6).fill(2093), noteDurationS: 0.065, gapS: 0.035, decayPerS: 0 },
  warning: { frequenciesHz: [1319, 988, 1319], noteDurationS: 0.15, gapS: 0.04, decayPerS: 2 },
  notice: { frequenciesHz: [659, 880], noteDurationS: 0.28, gapS: 0, decayPerS: 8 },
  record: { frequenciesHz: [1047, 1319, 1568], noteDurationS: 0.09, gapS: 0, decayPerS: 6 },
};

function getAmplitude(pattern: Pattern, timeS: number): number {
  const periodS = pattern.noteDurationS + pattern.gapS;
  const noteTimeS = timeS % periodS;
  const phase = 2 * Math.PI * (pattern.frequenciesHz[Math.floor(timeS / periodS)] ?? 0) * noteTimeS;
  const ramp = Math.max(0, Math.min(1, noteTimeS / RAMP_S, (pattern.noteDurationS - noteTimeS) / RAMP_S));
  const wave = (1 - HARMONIC_FRACTION) * Math.sin(phase) + HARMONIC_FRACTION * Math.sin(2 * phase);
  return wave * ramp * Math.exp(-pattern.decayPerS * noteTimeS);
}

/** Returns a mono 16-bit PCM WAV file. */
export function synthesizeTone(pattern: Pattern): Buffer {
  const durationS = pattern.frequenciesHz.length * (pattern.noteDurationS + pattern.gapS);
  const sampleCount = Math.round(durationS * SAMPLE_RATE_HZ);
  const wav = Buffer.alloc(WAV_HEADER_BYTES + 2 * sampleCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes a second
  wav.writeUInt16LE(2, 32); // Bytes a sample
  wav.writeUInt16LE(16, 34); // Bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(2 * sampleCount, 40);
  for (let index = 0; index < sampleCount; index++) {
    const amplitude = getAmplitude(pattern, index / SAMPLE_RATE_HZ);
    wav.writeInt16LE(Math.round(PEAK_AMPLITUDE * amplitude), WAV_HEADER_BYTES + 2 * index);
  }
  return wav;
}
