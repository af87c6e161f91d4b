import type { SystemStatus, ThermalState } from '../../src/devices/SystemStatus';
import { FakeObservableValue } from './FakeObservableValue';

export class FakeSystemStatus implements SystemStatus {
  readonly thermalState = new FakeObservableValue<ThermalState>('nominal');
  readonly isInCall = new FakeObservableValue<boolean>(false);
  readonly isInForeground = new FakeObservableValue<boolean>(true);
  readonly isOnline = new FakeObservableValue<boolean>(true);
}
