export const BUTTON_WIDTH_DP = 80;
/** Less than this is the wobble of a tap. */
const MIN_DRAG_DP = 10;
/** Over half of a small phone, so that it cannot happen by accident. */
const FULL_SWIPE_DP = 200;

/** False for a drag that the list should scroll with. */
export function isHorizontalDrag(dx: number, dy: number): boolean {
  return Math.abs(dx) > Math.max(MIN_DRAG_DP, 2 * Math.abs(dy));
}

/** What releasing a row at `offsetDp`, negative to the left, does. */
export function getSwipeOutcome(offsetDp: number): 'close' | 'open' | 'delete' {
  if (offsetDp <= -FULL_SWIPE_DP) return 'delete';
  return offsetDp <= -BUTTON_WIDTH_DP / 2 ? 'open' : 'close';
}
