import { createFakeAppDevices, type FakeAppDevices } from '../../dev/fakes/createFakeAppDevices';
import { createServices, type Services } from '../app/createServices';
import type { Settings } from '../storage/settingsSchema';

export interface TestOptions {
  devices?: FakeAppDevices;
  /** Applied over the defaults, with the Safety notice accepted. */
  settings?: Partial<Settings>;
  /** Runs before the first render, to fill storage or open a route. */
  arrange?(services: TestServices): void;
}

export interface TestServices extends Services {
  devices: FakeAppDevices;
}

export function createTestServices({
  devices = createFakeAppDevices(),
  settings,
  arrange,
}: TestOptions): TestServices {
  const services = { ...createServices(devices), devices };
  services.storage.updateSettings({ safetyAccepted: true, ...settings });
  arrange?.(services);
  return services;
}
