import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import type { FrameLayout } from '../../components/camera/getFrameLayout';
import type { Size } from '../../components/trip/geometry';
import { mountCheckMessages } from '../../i18n/messages/mountCheckMessages';
import { useMessages } from '../../i18n/useMessages';
import type { Calibration } from '../../storage/settingsSchema';
import { useTheme } from '../../theme/useTheme';
import { GuideLine } from './GuideLine';

/** Keeps a handle inside the view. */
const EDGE_MARGIN = 30;
/** Keeps the two handles apart, and the bonnet below the horizon. */
const MIN_SEPARATION = 44;
const BONNET_OUT_OF_VIEW = 1;

interface GuideLinesProps {
  view: Size;
  frame: FrameLayout;
  calibration: Calibration;
  onChange(calibration: Calibration): void;
}

/** The horizon and bonnet lines. A bonnet line at the bottom edge means that the bonnet is out of view. */
export function GuideLines({ view, frame, calibration, onChange }: GuideLinesProps): ReactElement {
  const messages = useMessages(mountCheckMessages);
  const { colors } = useTheme();
  const toViewY = (fraction: number): number => frame.top + fraction * frame.height;
  const toFraction = (y: number): number => (y - frame.top) / frame.height;
  const getValueText = (fraction: number): string => messages.getPositionText(Math.round(fraction * 100));

  const lowestY = view.height - EDGE_MARGIN;
  const bonnetY = Math.min(toViewY(calibration.bonnetY), lowestY);
  const clampHorizon = (y: number): number => Math.max(EDGE_MARGIN, Math.min(y, bonnetY - MIN_SEPARATION));
  const horizonY = clampHorizon(toViewY(calibration.horizonY));

  function moveBonnet(y: number): void {
    const fraction = y >= lowestY ? BONNET_OUT_OF_VIEW : toFraction(Math.max(y, horizonY + MIN_SEPARATION));
    onChange({ ...calibration, bonnetY: fraction });
  }

  return (
    <>
      <Svg {...view} style={{ position: 'absolute' }}>
        <Line
          x1="50%"
          x2="50%"
          y1={horizonY - MIN_SEPARATION}
          y2={bonnetY}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray={[2, 6]}
        />
      </Svg>
      <GuideLine
        kind="horizon"
        label={messages.horizon}
        valueText={getValueText(calibration.horizonY)}
        y={horizonY}
        onMove={(y) => onChange({ ...calibration, horizonY: toFraction(clampHorizon(y)) })}
      />
      <GuideLine
        kind="bonnet"
        label={calibration.bonnetY === BONNET_OUT_OF_VIEW ? messages.bonnetOutOfView : messages.bonnet}
        valueText={getValueText(calibration.bonnetY)}
        y={bonnetY}
        onMove={moveBonnet}
      />
    </>
  );
}
