import { act } from '@testing-library/react-native';
import type { FakeAppDevices } from '../../dev/fakes/createFakeAppDevices';
import { SimulatedDrive } from '../../dev/simulation/SimulatedDrive';
import type { Coordinates } from '../devices/LocationProvider';

/** Parks a simulated car at `position` and waits for its first fixes. */
export async function parkCar(devices: FakeAppDevices, position?: Coordinates): Promise<SimulatedDrive> {
  const car = new SimulatedDrive(devices, position && { position });
  await act(() => car.run([{ durationS: 3 }]));
  return car;
}
