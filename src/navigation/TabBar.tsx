import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/metrics';
import type { TabName } from './Route';
import { TAB_DEFINITIONS } from './tabDefinitions';

export const RAIL_WIDTH_DP = 84;

interface TabBarProps {
  /** Runs down the left edge, over the scene, which leaves a landscape screen its full height. */
  isRail: boolean;
  selectedTab: TabName;
  onSelect(tab: TabName): void;
}

export function TabBar({ isRail, selectedTab, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  const safeArea = isRail
    ? {
        width: insets.left + RAIL_WIDTH_DP,
        paddingTop: insets.top + SPACING.sm,
        paddingBottom: insets.bottom + SPACING.sm,
        paddingLeft: insets.left,
      }
    : {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + SPACING.sm,
        paddingRight: insets.right + SPACING.sm,
      };
  return (
    <View role="tablist" style={[isRail ? styles.rail : styles.bar, safeArea]}>
      {TAB_DEFINITIONS.map(({ key, glyph }) => {
        const isSelected = key === selectedTab;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <Icon icon={glyph} color={color} strokeWidth={isSelected ? 2.25 : 1.75} />
            <Text variant="micro" color={color} weight={isSelected ? '700' : '500'} numberOfLines={1}>
              {messages.tabs[key]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 3, paddingTop: 3 },
}));
