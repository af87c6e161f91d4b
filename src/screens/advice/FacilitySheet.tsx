import type { LucideIcon } from 'lucide-react-native';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getArticlesForFacility } from '../../content/advice/getArticlesForFacility';
import type { Facility, FacilityType } from '../../content/facilities/Facility';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ArticleRow, ArticleSeparator } from './ArticleRow';

const FACILITY_ICONS: Record<FacilityType, LucideIcon> = {
  restArea: SquareParking,
  serviceArea: Utensils,
  roadsideStation: Store,
};

/** Neither the fix nor the facility's coordinates are more precise than this. */
const DISTANCE_STEP_M = 10;

interface FacilitySheetProps {
  facility: Facility;
  distanceM: number;
  onClose(): void;
}

/** Opening an article does not close the sheet, so its other articles are still offered on return. */
export function FacilitySheet({ facility, distanceM, onClose }: FacilitySheetProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(adviceMessages);
  const { notNow } = useMessages(commonMessages);
  const name = useLanguage() === 'en' ? (facility.englishName ?? facility.name) : facility.name;
  const roundedDistanceM = Math.max(1, Math.round(distanceM / DISTANCE_STEP_M)) * DISTANCE_STEP_M;
  const { width, height } = useWindowDimensions();
  // A landscape window is too short for a button under three articles.
  const isLandscape = width > height;
  return (
    <BottomSheet onClose={onClose}>
      <View style={styles.heading}>
        <View style={styles.iconTile}>
          <Icon icon={FACILITY_ICONS[facility.type]} color="accent" size={28} />
        </View>
        <View style={styles.titles}>
          <Text variant="title2" role="heading">
            {name}
          </Text>
          <Text variant="callout" color="textSecondary">
            {messages.facilityTypes[facility.type]} · {messages.getFacilityDistance(roundedDistanceM)}
          </Text>
        </View>
        {isLandscape && <Button variant="secondary" size="compact" label={notNow} onPress={onClose} />}
      </View>
      {getArticlesForFacility(facility.type).map((article, index) => (
        <Fragment key={article.id}>
          {index > 0 && <ArticleSeparator />}
          <ArticleRow article={article} isCompact />
        </Fragment>
      ))}
      {!isLandscape && <Button variant="secondary" label={notNow} onPress={onClose} style={styles.button} />}
    </BottomSheet>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
  iconTile: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.accentSoft },
  titles: { flex: 1 },
  button: { marginTop: SPACING.lg },
}));
