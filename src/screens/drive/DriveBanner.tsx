import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlertType } from '../../analysis/alerts/alertTable';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { type DisplayedAlert, driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ALERT_APPEARANCES, type BannerAppearance, NOTICE_APPEARANCES } from './bannerAppearances';
import { useDriveState } from './DriveSessionContext';
import { GapLabel } from './GapLabel';

export const BANNER_HEIGHT = { regular: 80, short: 60 };

const TONES = {
  danger: { background: 'dangerFill', content: 'onDanger', variant: 'title1', shortVariant: 'title2' },
  good: { background: 'accent', content: 'onAccent', variant: 'title2', shortVariant: 'title3' },
  caution: { background: 'cautionFill', content: 'onCaution', variant: 'headline', shortVariant: 'headline' },
} as const;

/** The one banner: the current alert, otherwise the most important notice. */
export function DriveBanner({ isShort }: { isShort: boolean }): ReactElement | null {
  const messages = useMessages(driveMessages);
  const alert = useDriveState((state) => state.alert);
  const notice = useDriveState((state) => state.notice);
  const timeGapS = useDriveState((state) =>
    isShort && state.alert === 'closeFollow' ? state.timeGapS : null,
  );
  if (isDisplayedAlert(alert)) {
    return (
      <Banner
        {...ALERT_APPEARANCES[alert]}
        label={messages.alerts[alert]}
        isShort={isShort}
        timeGapS={timeGapS}
      />
    );
  }
  return (
    notice && (
      <Banner
        {...NOTICE_APPEARANCES[notice]}
        label={messages.notices[notice]}
        isShort={isShort}
        timeGapS={null}
      />
    )
  );
}

function isDisplayedAlert(alert: AlertType | null): alert is DisplayedAlert {
  return alert !== null && alert in ALERT_APPEARANCES;
}

interface BannerProps extends BannerAppearance {
  label: string;
  isShort: boolean;
  timeGapS: number | null;
}

function Banner({ icon, tone, label, isShort, timeGapS }: BannerProps): ReactElement {
  const { colors } = useTheme();
  if (tone === 'quiet') {
    return (
      <View role="status" style={styles.chipRow}>
        <Badge tone="camera" icon={icon} iconColor="caution" label={label} />
      </View>
    );
  }
  const { background, content, variant, shortVariant } = TONES[tone];
  const minHeight = BANNER_HEIGHT[isShort ? 'short' : 'regular'];
  return (
    <View role="alert" style={[styles.banner, { minHeight, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={content} size={tone === 'caution' || isShort ? 28 : 34} />
      <Text
        variant={isShort ? shortVariant : variant}
        color={content}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
      {timeGapS !== null && <GapLabel timeGapS={timeGapS} isLarge={false} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  chipRow: { flexDirection: 'row', justifyContent: 'center', margin: SPACING.md },
  label: { flexShrink: 1 },
});
