// Imported first, because it mocks the libraries that the adapters import.
import { MockPhone } from './MockPhone';

import type { Devices } from '../../devices/Devices';
import { createPhoneDevices } from '../createPhoneDevices';
import type { PlatformName } from './Hardware';

const MAX_WAIT_MS = 30_000;
const WAIT_STEP_MS = 50;

interface StartedPhone {
  phone: MockPhone;
  devices: Devices;
  advanceBy(durationMs: number): Promise<void>;
  /** Advances time until `promise` has settled, and returns it. */
  waitFor<Value>(promise: Promise<Value>): Promise<Value>;
}

/** The real adapters on mocked libraries. `arrange` runs before they are created. */
export function startPhone(platform: PlatformName, arrange?: (phone: MockPhone) => void): StartedPhone {
  const phone = MockPhone.install(platform);
  arrange?.(phone);
  const { clock } = phone.hardware;
  return {
    phone,
    devices: createPhoneDevices(),
    advanceBy: (durationMs) => clock.advanceBy(durationMs),
    async waitFor(promise) {
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      await clock.advanceBy(0);
      for (let waitedMs = 0; !isSettled; waitedMs += WAIT_STEP_MS) {
        if (waitedMs >= MAX_WAIT_MS) throw new Error(`The promise is still pending after ${MAX_WAIT_MS} ms`);
        await clock.advanceBy(WAIT_STEP_MS);
      }
      return promise;
    },
  };
}
