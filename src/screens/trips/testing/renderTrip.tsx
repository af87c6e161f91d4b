import type { ReactElement } from 'react';
import { seedTrip, type TripSeed } from '../../../../dev/trips/seedTrip';
import type { TestOptions, TestServices } from '../../../testing/createTestServices';
import { renderScreen } from '../../../testing/renderScreen';

/** Renders `element` with a stored trip whose id is `trip`. Animations stand still. */
export function renderTrip(
  element: ReactElement,
  trip: TripSeed,
  options: TestOptions = {},
): Promise<TestServices> {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  return renderScreen(element, {
    ...options,
    arrange(services) {
      seedTrip(services.storage, services.devices.files, trip);
      options.arrange?.(services);
    },
  });
}
