import MapPin from 'lucide-react-native/icons/map-pin';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import type { Region } from '../../content/regions/Region';
import { getSlogan } from '../../content/slogans/getSlogan';
import { formatLongDay } from '../../i18n/dateFormatters';
import { homeMessages } from '../../i18n/messages/homeMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { SloganBlock } from './SloganBlock';

function RegionName({ region }: { region: Region }): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.region}>
      <Icon icon={MapPin} color="accent" size={20} />
      <View style={styles.regionNames}>
        <Text variant="headline">{region.name[language]}</Text>
        {language === 'en' && (
          <Text color="textSecondary" accessibilityLanguage="ja">
            {region.name.ja}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The region and its slogan. Without a slogan, today's date heads the screen. */
export function HomeHeading({ widthDp }: { widthDp: number }): ReactElement {
  const { devices, slogans, locationMonitor } = useServices();
  const messages = useMessages(homeMessages).slogan;
  const language = useLanguage();
  const region = useStore(locationMonitor.store, (state) => state.region);
  const [hasSpeechFailed, setHasSpeechFailed] = useState(false);
  const slogan = region && getSlogan(region.code);

  // Also renders the date again when the app returns on another day.
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? slogans.speakOnceRegionIsKnown() : undefined), [isVisible, slogans]);

  async function replaySlogan(): Promise<void> {
    setHasSpeechFailed(!(await slogans.speak()));
  }

  if (!region || !slogan) {
    return (
      <View style={[styles.heading, styles.dateHeading]}>
        <Text variant="title2" role="heading">
          {formatLongDay(devices.clock.getEpochMs(), language)}
        </Text>
        {region && <RegionName region={region} />}
      </View>
    );
  }
  return (
    <View style={styles.heading}>
      <View style={styles.topLine}>
        <RegionName region={region} />
        <IconButton icon={Volume2} label={messages.play} onPress={replaySlogan} />
      </View>
      <SloganBlock slogan={slogan} widthDp={widthDp} />
      {hasSpeechFailed && <InlineError message={messages.speechFailed} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  dateHeading: { paddingTop: SPACING.sm },
  topLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  region: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  regionNames: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: 6 },
});
