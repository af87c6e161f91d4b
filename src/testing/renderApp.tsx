import { act, render } from '@testing-library/react-native';
import { AppRoot } from '../AppRoot';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';
import { TestWindow } from './TestWindow';

/** Renders the whole app on fake devices and lets its launch work settle. */
export async function renderApp(options: TestOptions = {}): Promise<TestServices> {
  const services = createTestServices(options);
  render(<AppRoot services={services} />, { wrapper: TestWindow });
  await act(() => services.devices.clock.advanceBy(0));
  return services;
}
