import { type ReactElement, useEffect } from 'react';
import type { Services } from './app/createServices';
import { ServicesContext } from './app/ServicesContext';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Navigator } from './navigation/Navigator';

/** The services run above the error boundary, so a drive keeps recording when a screen throws. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  useEffect(() => services.start(), [services]);

  function closeScreensExceptDrive(): void {
    services.navigation.setState(({ stack }) => ({
      tab: 'home',
      stack: stack.filter((route) => route.name === 'drive'),
    }));
  }

  return (
    <AppProviders language={services.devices.language}>
      <ServicesContext value={services}>
        <ErrorBoundary onRetry={closeScreensExceptDrive}>
          <Navigator />
        </ErrorBoundary>
      </ServicesContext>
    </AppProviders>
  );
}
