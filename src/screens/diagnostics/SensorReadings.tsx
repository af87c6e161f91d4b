import type { ReactElement } from 'react';
import { Group } from '../../components/Group';
import type { Vector3 } from '../../devices/MotionSensor';
import { diagnosticsMessages } from '../../i18n/messages/diagnosticsMessages';
import { useMessages } from '../../i18n/useMessages';
import type { DiagnosticsState } from './DiagnosticsSession';
import { Reading } from './Reading';

/** Below this, a 50 ms impact spans fewer than three samples. */
const MIN_MOTION_RATE_HZ = 50;

function formatVector({ x, y, z }: Vector3): string {
  return [x, y, z].map((value) => `${value < 0 ? '−' : '+'}${Math.abs(value).toFixed(1)}`).join(', ');
}

export function SensorReadings({ state: { motion, location } }: { state: DiagnosticsState }): ReactElement {
  const messages = useMessages(diagnosticsMessages).sensors;
  const hasGyroscope = Boolean(motion?.sample.gyroRadps);
  return (
    <Group title={messages.title} footnote={messages.hint}>
      <Reading
        title={messages.accelerometer}
        value={motion ? `${Math.round(motion.rateHz)} Hz` : messages.noSignal}
        isAbnormal={!motion || Math.round(motion.rateHz) < MIN_MOTION_RATE_HZ}
      />
      <Reading title={messages.gravity} value={motion && formatVector(motion.sample.accelMps2)} />
      <Reading
        title={messages.gyroscope}
        value={hasGyroscope ? messages.working : messages.noSignal}
        isAbnormal={!hasGyroscope}
      />
      <Reading
        title="GPS"
        value={
          location
            ? `${location.rateHz.toFixed(1)} Hz, ±${Math.round(location.fix.accuracyM)} m`
            : messages.noSignal
        }
        isAbnormal={!location}
      />
    </Group>
  );
}
