import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { insurerPhoneMessages } from '../../i18n/messages/insurerPhoneMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface PhoneNumberFieldProps {
  text: string;
  hint: string;
  /** Replaces the hint. */
  errorMessage: string | null;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function PhoneNumberField({
  text,
  hint,
  errorMessage,
  onChangeText,
  onSubmit,
}: PhoneNumberFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const messages = useMessages(insurerPhoneMessages);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="600" color="textSecondary">
        {messages.label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, errorMessage !== null && styles.invalidBox]}>
        <TextInput
          autoFocus
          aria-label={messages.label}
          inputMode="tel"
          // Autofill would offer the user's own number.
          autoComplete="off"
          disableFullscreenUI
          submitBehavior="submit"
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE.title2}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon={CircleX}
            label={messages.clear}
            color="textSecondary"
            background={null}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {errorMessage === null ? (
        <Text variant="callout" color="textSecondary">
          {hint}
        </Text>
      ) : (
        <InlineError message={errorMessage} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.cautionMark },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    fontSize: TYPOGRAPHY.title2.fontSize,
    fontWeight: '500',
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
