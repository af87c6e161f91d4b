import type { FollowSensitivity } from '../../storage/settingsSchema';

/** The following warning sounds under these time gaps. */
export const WARNING_GAPS_S: Record<FollowSensitivity, number> = { low: 0.7, mid: 1, high: 1.5 };
/** The diagnosis counts close following under this gap, whatever the sensitivity. */
export const SCORED_GAP_S = 1;
