import { act } from '@testing-library/react-native';
import { type Phase, SimulatedDrive } from '../../../../dev/simulation/SimulatedDrive';
import type { TestOptions, TestServices } from '../../../testing/createTestServices';
import { renderApp } from '../../../testing/renderApp';

interface RenderedDrive extends TestServices {
  car: SimulatedDrive;
  runPhases(...phases: Phase[]): Promise<void>;
}

/** The whole app with a calibrated mount, just after Start drive. */
export async function renderDrive(options: TestOptions = {}): Promise<RenderedDrive> {
  const settings = { calibration: { horizonY: 0.5, bonnetY: 1 }, ...options.settings };
  const services = await renderApp({ ...options, settings });
  const car = new SimulatedDrive(services.devices, { motionRateHz: 50 });
  await act(() => services.drive.requestStart());
  return { ...services, car, runPhases: (...phases) => act(() => car.run(phases)) };
}
