import type { Coordinates } from '../../devices/LocationProvider';

/** An expressway parking area (PA), an expressway service area (SA) and a michi-no-eki. */
export const FACILITY_TYPES = ['restArea', 'serviceArea', 'roadsideStation'] as const;

export type FacilityType = (typeof FACILITY_TYPES)[number];

/** One site. A facility with a site on each carriageway has an entry for each. */
export interface Facility extends Coordinates {
  id: string;
  /** In Japanese, as on the road signs. */
  name: string;
  /** Absent when the source has none; show `name` then. */
  englishName?: string;
  type: FacilityType;
  /** Where the coordinates were looked up. */
  sourceUrl: string;
}
