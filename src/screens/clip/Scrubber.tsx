import { type ReactElement, useRef } from 'react';
import { type AccessibilityActionEvent, type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { clamp } from '../../analysis/statistics';
import { Text } from '../../components/Text';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { useMessages } from '../../i18n/useMessages';
import { ForceTrace, THUMB_RADIUS_DP } from './ForceTrace';
import { getTraceX } from './layoutTrace';
import type { ClipRecording } from './readClipRecording';
import type { Playback } from './usePlayback';

const STEP_MS = 1000;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const TRIGGER_LABEL_WIDTH_DP = 64;
/** An end's label gives way to the trigger's when that is closer than this. */
const MIN_LABEL_DISTANCE_DP = 68;

interface ScrubberProps {
  recording: ClipRecording;
  playback: Playback;
  widthDp: number;
  plotHeightDp: number;
}

/** The trace and its track are one slider. A screen reader moves it by a second at a time. */
export function Scrubber({ recording, playback, widthDp, plotHeightDp }: ScrubberProps): ReactElement {
  const messages = useMessages(clipMessages);
  const { clip, durationMs, triggerMs, nearestTriggerMs } = recording;
  const { positionMs, seek, setIsScrubbing } = playback;
  // On Android, locationX is relative to whichever view the finger has moved onto.
  const trackPageX = useRef(0);
  const seekToTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    seek(((nativeEvent.pageX - trackPageX.current) / widthDp) * durationMs);

  function startScrubbing(event: GestureResponderEvent): boolean {
    trackPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_RADIUS_DP;
    setIsScrubbing(true);
    seekToTouch(event);
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }

  function stepPlayhead({ nativeEvent }: AccessibilityActionEvent): void {
    seek(positionMs + (nativeEvent.actionName === 'increment' ? STEP_MS : -STEP_MS));
  }

  function formatOffset(timeMs: number): string {
    const offsetS = Math.round((timeMs - triggerMs) / 1000);
    return messages.formatOffset(`${offsetS < 0 ? '−' : '+'}${Math.abs(offsetS)}`);
  }

  const triggerX = triggerMs === nearestTriggerMs ? getTraceX(triggerMs, durationMs, widthDp) : null;
  const renderEndLabel = (timeMs: number, x: number): ReactElement => (
    <Text variant="micro" color="textSecondary">
      {triggerX === null || Math.abs(triggerX - x) >= MIN_LABEL_DISTANCE_DP ? formatOffset(timeMs) : ''}
    </Text>
  );
  const [positionS, durationS] = [Math.round(positionMs / 1000), Math.round(durationMs / 1000)];
  return (
    <View>
      <View
        accessible
        // iOS derives its adjustable trait from this name, and not from the role "slider".
        accessibilityRole="adjustable"
        aria-label={messages.position}
        aria-valuemin={0}
        aria-valuemax={durationS}
        aria-valuenow={positionS}
        aria-valuetext={messages.getPositionText(positionS, durationS)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={stepPlayhead}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startScrubbing}
        onResponderMove={seekToTouch}
        onResponderRelease={() => setIsScrubbing(false)}
        onResponderTerminate={() => setIsScrubbing(false)}
        style={styles.slider}
      >
        <ForceTrace
          recording={recording}
          positionMs={positionMs}
          widthDp={widthDp}
          plotHeightDp={plotHeightDp}
        />
      </View>
      <View aria-hidden style={styles.labels}>
        {renderEndLabel(0, 0)}
        {renderEndLabel(durationMs, widthDp)}
        {triggerX !== null && (
          <Text
            variant="micro"
            weight="600"
            color="danger"
            align="center"
            style={[
              styles.triggerLabel,
              { left: clamp(triggerX, 12, widthDp - 12) - TRIGGER_LABEL_WIDTH_DP / 2 },
            ]}
          >
            {clip.cause === 'manual' ? messages.trigger : messages.impact}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginHorizontal: -THUMB_RADIUS_DP, pointerEvents: 'box-only', userSelect: 'none' },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
  triggerLabel: { position: 'absolute', width: TRIGGER_LABEL_WIDTH_DP },
});
