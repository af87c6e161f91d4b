/** The same everywhere in Japan. */
export const EMERGENCY_NUMBERS = { police: '110', fireAndAmbulance: '119' };
