import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ServicesContext } from '../app/ServicesContext';
import { AppProviders } from '../AppProviders';
import { ScreenControlsContext } from '../navigation/ScreenContext';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';
import { TestWindow } from './TestWindow';

/** Renders one screen or component on fake devices, without the navigator and without starting the services. */
export async function renderScreen(element: ReactElement, options: TestOptions = {}): Promise<TestServices> {
  const services = createTestServices(options);
  const controls = { goBack: services.navigation.pop, setBackGuard: () => undefined };
  render(
    <AppProviders language={services.devices.language}>
      <ServicesContext value={services}>
        <ScreenControlsContext value={controls}>{element}</ScreenControlsContext>
      </ServicesContext>
    </AppProviders>,
    { wrapper: TestWindow },
  );
  await act(() => services.devices.clock.advanceBy(0));
  return services;
}
