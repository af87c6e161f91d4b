import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MAX_QUERY_LENGTH } from '../../content/advice/search/AdviceIndex';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
  onSubmit(): void;
}

export function SearchField({ query, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const messages = useMessages(adviceMessages);
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" size={20} />
      <TextInput
        role="searchbox"
        aria-label={messages.searchPlaceholder}
        placeholder={messages.searchPlaceholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.title2}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          label={messages.clearSearch}
          color="textSecondary"
          background={null}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.settingsRow,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
