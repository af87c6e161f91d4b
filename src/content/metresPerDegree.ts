/** On the mean sphere. */
export const METRES_PER_DEGREE_LATITUDE = 111_195;
