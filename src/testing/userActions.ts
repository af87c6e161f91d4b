import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeAppDevices } from '../../dev/fakes/createFakeAppDevices';

/** Presses a control and lets the promises that it starts settle. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = screen.getByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** The user leaves the app, runs `changeSettings` in the system settings, and comes back. */
export async function visitSystemSettings(
  devices: FakeAppDevices,
  changeSettings: () => void,
): Promise<void> {
  await act(async () => devices.status.isInForeground.set(false));
  changeSettings();
  await act(async () => devices.status.isInForeground.set(true));
}
