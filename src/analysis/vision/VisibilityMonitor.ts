import type { DetectionFrame } from '../../devices/Detection';
import { getSmoothingWeight } from '../statistics';
import type { Visibility } from './RoadObservation';

/** Auto-exposure holds a daylight scene at 0.25 to 0.5; it stays below this only when it runs out of light. */
const DARK_LUMINANCE = 0.18;
/** A road scene has edges even at night or in fog. A covered lens shows little more than sensor noise. */
const BLOCKED_CONTRAST = 0.02;
/** A vehicle detected this clearly proves that the lens is not covered. */
const CLEAR_CONFIDENCE = 0.6;
/** Outlasts a wiper stroke, a bridge's shadow and the exposure's reaction to it. */
const TIME_CONSTANT_S = 2.5;
/** The fraction of recent frames that must show a condition for it to be reported, and to stay reported. */
const ENTRY_FRACTION = 0.7;
const EXIT_FRACTION = 0.3;

/** Tells when the camera cannot be relied on. */
export class VisibilityMonitor {
  visibility: Visibility = 'clear';
  private darkFraction = 0;
  private blockedFraction = 0;

  update({ image, detections }: DetectionFrame, elapsedS: number): void {
    const hasClearVehicle = detections.some(({ confidence }) => confidence >= CLEAR_CONFIDENCE);
    const isDark = image !== null && image.meanLuminance < DARK_LUMINANCE;
    const isBlocked = image !== null && image.contrast < BLOCKED_CONTRAST && !hasClearVehicle;
    const gain = getSmoothingWeight(elapsedS, TIME_CONSTANT_S);
    this.darkFraction += gain * (Number(isDark) - this.darkFraction);
    this.blockedFraction += gain * (Number(isBlocked) - this.blockedFraction);

    if (this.blockedFraction > this.getThreshold('blocked')) this.visibility = 'blocked';
    else this.visibility = this.darkFraction > this.getThreshold('dark') ? 'dark' : 'clear';
  }

  private getThreshold(visibility: Visibility): number {
    return this.visibility === visibility ? EXIT_FRACTION : ENTRY_FRACTION;
  }
}
