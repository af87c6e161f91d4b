import type { ObservableValue } from './Subscription';

export type ThermalState = 'nominal' | 'fair' | 'serious' | 'critical';

export interface SystemStatus {
  thermalState: ObservableValue<ThermalState>;
  /** True from the first ring until the call ends. */
  isInCall: ObservableValue<boolean>;
  /** False while another app is in front or the screen is off. */
  isInForeground: ObservableValue<boolean>;
  isOnline: ObservableValue<boolean>;
}
