/** Moves ascending `positions` until they are `spacing` apart and, where they fit, between `min` and `max`. */
export function spreadPositions(positions: number[], spacing: number, min: number, max: number): number[] {
  let previous = min - spacing;
  return positions.map((position, index) => {
    const latest = max - (positions.length - 1 - index) * spacing;
    previous = Math.max(previous + spacing, Math.min(position, latest));
    return previous;
  });
}
