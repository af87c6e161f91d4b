import { type ReactElement, useState } from 'react';
import { createServices, type Services } from './app/createServices';
import { AppProviders } from './AppProviders';
import { AppRoot } from './AppRoot';
import { FailureScreen } from './components/FailureScreen';
import type { Devices } from './devices/Devices';

type Launch = { services: Services } | { error: unknown };

/**
 * Android remounts the app in the same JavaScript runtime when it recreates the activity, as after a change of
 * text size. New services would leave a drive running without a screen, and recover its trip as interrupted.
 */
const servicesByDevices = new WeakMap<Devices, Services>();

/** Creating the services opens storage, which throws when it is unreadable or from a newer version. */
function launchServices(devices: Devices): Launch {
  try {
    const services = servicesByDevices.get(devices) ?? createServices(devices);
    servicesByDevices.set(devices, services);
    return { services };
  } catch (error) {
    return { error };
  }
}

export function App({ devices }: { devices: Devices }): ReactElement {
  const [launch, setLaunch] = useState(() => launchServices(devices));
  if ('services' in launch) return <AppRoot services={launch.services} />;
  return (
    <AppProviders language={devices.language}>
      <FailureScreen
        kind="storageFailure"
        error={launch.error}
        onRetry={() => setLaunch(launchServices(devices))}
      />
    </AppProviders>
  );
}
