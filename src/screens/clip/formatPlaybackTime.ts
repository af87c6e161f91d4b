/** `0:08`. Rounds to the nearest second, so that a clip of 19.97 s reads 0:20. */
export function formatPlaybackTime(timeMs: number): string {
  const totalS = Math.round(timeMs / 1000);
  return `${Math.floor(totalS / 60)}:${String(totalS % 60).padStart(2, '0')}`;
}
