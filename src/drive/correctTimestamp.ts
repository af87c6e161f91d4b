/** Longer than a busy JavaScript thread keeps inputs waiting. */
const MAX_AGE_MS = 5_000;
/** More than the error of converting a sensor's time to the clock's. */
const MAX_ADVANCE_MS = 500;

/**
 * Gives an input whose timestamp cannot be right the time of its arrival. Dropping it instead would switch off
 * impact detection or the warnings on a phone whose sensor or camera counts from another origin.
 */
export function correctTimestamp<Input extends { timestampMs: number }>(
  input: Input,
  arrivalMs: number,
): Input {
  const ageMs = arrivalMs - input.timestampMs;
  return ageMs <= MAX_AGE_MS && ageMs >= -MAX_ADVANCE_MS ? input : { ...input, timestampMs: arrivalMs };
}
