import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { PermissionName } from '../../devices/Permissions';
import type { Colors } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

function RouteDrawing({ colors }: { colors: Colors }): ReactElement {
  const streets =
    'M-150 214H500M-150 126H500M-150 40H500M-20-100V360M70-100V360M168-100V360M266-100V360M364-100V360';
  return (
    <G transform="rotate(-12 175 130)">
      <Path d={streets} stroke={colors.accent} strokeOpacity={0.12} strokeWidth={16} />
      <Path d="M70 186V142Q70 126 86 126H250Q266 126 266 110V92" stroke={colors.accent} strokeWidth={7} />
      <Circle cx={70} cy={186} r={9} fill={colors.surface} stroke={colors.accent} strokeWidth={5} />
      <Circle cx={266} cy={92} r={44} fill={colors.accent} fillOpacity={0.16} />
      <Circle cx={266} cy={92} r={25} fill={colors.accent} />
      <Path
        d="M266 79L277 102L266 97L255 102Z"
        fill={colors.onAccent}
        stroke={colors.onAccent}
        strokeWidth={2}
      />
    </G>
  );
}

function LeadVehicleDrawing({ colors }: { colors: Colors }): ReactElement {
  return (
    <G>
      <Path d="M150 60H200L470 360H-120Z" fill={colors.accent} fillOpacity={0.12} />
      <Path
        d="M115 82V70Q115 58 127 58H139M211 58H223Q235 58 235 70V82M235 144V156Q235 168 223 168H211M139 168H127Q115 168 115 156V144"
        stroke={colors.accent}
        strokeWidth={4}
      />
      <Path
        d="M157 76H193Q201 76 204 84L210 101Q217 104 217 112V146Q217 151 212 151H203Q198 151 198 146V141H152V146Q152 151 147 151H138Q133 151 133 146V112Q133 104 140 101L146 84Q149 76 157 76Z"
        fill={colors.accent}
      />
      <Path
        d="M157 86H193L198 101H152Z"
        fill={colors.accentSoft}
        stroke={colors.accentSoft}
        strokeWidth={2}
      />
      <Rect x={141} y={114} width={18} height={8} rx={4} fill={colors.accentSoft} />
      <Rect x={191} y={114} width={18} height={8} rx={4} fill={colors.accentSoft} />
      <Path
        d="M175 188L205 212L175 204L145 212Z"
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={4}
      />
    </G>
  );
}

function ForceTraceDrawing({ colors }: { colors: Colors }): ReactElement {
  const trace =
    'M-150 168H0Q12 158 24 168T48 168T72 168T96 168T120 168Q140 184 150 160L168 84Q175 62 182 84L202 186Q208 210 216 186L226 158Q232 142 240 160T262 168T286 168T310 168T334 168T358 168H500';
  return (
    <G>
      <Path
        d="M-150 120H500"
        stroke={colors.accent}
        strokeOpacity={0.35}
        strokeWidth={2}
        strokeDasharray="2 8"
      />
      <Path d={trace} stroke={colors.accent} strokeWidth={6} />
      <Circle cx={175} cy={72} r={40} fill={colors.accent} fillOpacity={0.16} />
      <Circle cx={175} cy={72} r={24} fill={colors.accent} />
      <Path
        d="M177 59L165 75H174L173 85L185 69H176Z"
        fill={colors.onAccent}
        stroke={colors.onAccent}
        strokeWidth={2}
      />
    </G>
  );
}

const DRAWINGS = { location: RouteDrawing, camera: LeadVehicleDrawing, motion: ForceTraceDrawing };

/** The drawings extend beyond the view box, so that they fill a panel of any shape. */
export function PermissionIllustration({
  name,
  style,
}: {
  name: PermissionName;
  style: ViewStyle;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden style={[styles.panel, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 260" style={styles.drawing}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Drawing colors={colors} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    borderRadius: RADIUS.large,
    backgroundColor: colors.accentSoft,
    overflow: 'hidden',
  },
  drawing: { position: 'absolute' },
}));
