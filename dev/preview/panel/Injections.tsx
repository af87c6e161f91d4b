import type { ReactElement } from 'react';
import type { ThermalState } from '../../../src/devices/SystemStatus';
import type { PreviewPhone } from '../PreviewPhone';
import { Select } from './Select';

const SKIP_DURATION_MS = 30_000;
const LOW_FREE_BYTES = 300e6;
const NORMAL_FREE_BYTES = 32e9;
const THERMAL_STATES: Record<ThermalState, string> = {
  nominal: 'Nominal',
  fair: 'Fair',
  serious: 'Serious',
  critical: 'Critical',
};

export function Injections({ phone }: { phone: PreviewPhone }): ReactElement {
  const { drive, clockDriver } = phone;
  const { status, files } = phone.devices;
  const conditions: Record<string, (isOn: boolean) => void> = {
    'Phone call': (isOn) => status.isInCall.set(isOn),
    'Lost GPS': (isOn) => (drive.hasFixes = !isOn),
    'Low storage': (isOn) => (files.freeBytes = isOn ? LOW_FREE_BYTES : NORMAL_FREE_BYTES),
    'Another app in front': (isOn) => status.isInForeground.set(!isOn),
    Offline: (isOn) => status.isOnline.set(!isOn),
  };
  return (
    <fieldset>
      <legend>Inject</legend>
      <button onClick={() => drive.injectImpact()}>3 g impact</button>
      <button onClick={() => void clockDriver.skip(SKIP_DURATION_MS)}>Skip 30 s</button>
      {Object.entries(conditions).map(([label, setCondition]) => (
        <label key={label} className="checkbox">
          <input type="checkbox" onChange={(event) => setCondition(event.target.checked)} />
          {label}
        </label>
      ))}
      <Select
        label="Heat"
        choices={THERMAL_STATES}
        onChange={(value) => status.thermalState.set(value as ThermalState)}
      />
    </fieldset>
  );
}
