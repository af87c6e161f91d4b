import type { Orientation } from '../../src/devices/Camera';
import type { Coordinates } from '../../src/devices/LocationProvider';
import type { Language } from '../../src/devices/Speaker';
import { SCENARIOS, type ScenarioName } from '../simulation/scenarios';

/** The choices for each launch option, with their titles. The first is the default. */
export const OPTION_CHOICES = {
  start: { drive: 'Drive', home: 'Home', firstLaunch: 'First launch' },
  scenario: Object.fromEntries(Object.entries(SCENARIOS).map(([name, { title }]) => [name, title])) as Record<
    ScenarioName,
    string
  >,
  language: { en: 'English', ja: '日本語' } satisfies Record<Language, string>,
  orientation: { portrait: 'Portrait', landscape: 'Landscape' } satisfies Record<Orientation, string>,
  position: { nagoya: 'Nagoya', serviceArea: 'Ebina service area', abroad: 'Outside Japan' },
  access: {
    granted: 'Everything allowed',
    locationDenied: 'Location refused',
    locationApproximate: 'Approximate location only',
    locationOff: 'Location switched off',
    noGpsHardware: 'No GPS hardware',
    cameraDenied: 'Camera refused',
    motionDenied: 'Motion refused',
  },
};

export type OptionName = keyof typeof OPTION_CHOICES;
export type PreviewOptions = { [Name in OptionName]: keyof (typeof OPTION_CHOICES)[Name] };

export const POSITIONS: Record<PreviewOptions['position'], Coordinates> = {
  nagoya: { lat: 35.1709, lon: 136.8815 },
  serviceArea: { lat: 35.4312, lon: 139.4003 },
  abroad: { lat: 51.5072, lon: -0.1276 },
};

/** The options live in the page's query string, so a reload or a link gives the same launch. */
export function parseOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  const entries = Object.entries(OPTION_CHOICES).map(([name, choices]) => {
    const values = Object.keys(choices);
    return [name, values.find((value) => value === parameters.get(name)) ?? values[0]];
  });
  return Object.fromEntries(entries) as PreviewOptions;
}
