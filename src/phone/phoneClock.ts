import { deviceStatus } from '../../modules/device-status/deviceStatus';
import type { Clock } from '../devices/Clock';

export const phoneClock: Clock = {
  getTimestampMs: () => deviceStatus.getElapsedTimeMs(),
  getEpochMs: () => Date.now(),
  setTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop: () => deviceStatus.yieldToEventLoop(),
};

/**
 * Moves a sample's time since boot onto `phoneClock`. iOS's sensors and many Android cameras do not count
 * sleep, and Android's other sensors do. A sample is recent, so the reading nearer to now is the right one.
 */
export function convertSensorTimestamp(sinceBootMs: number): number {
  const nowMs = deviceStatus.getElapsedTimeMs();
  const withSleepMs = sinceBootMs + deviceStatus.getSleepTimeMs();
  return Math.abs(nowMs - withSleepMs) < Math.abs(nowMs - sinceBootMs) ? withSleepMs : sinceBootMs;
}
