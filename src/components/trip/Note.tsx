import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TONES = {
  neutral: { background: 'fill', icon: 'text' },
  caution: { background: 'fill', icon: 'caution' },
  accent: { background: 'accentSoft', icon: 'accent' },
} as const satisfies Record<string, { background: ColorToken; icon: ColorToken }>;

interface NoteProps {
  icon: LucideIcon;
  tone: keyof typeof TONES;
  title?: string;
  message: string;
}

/** A tip or a remark about the record, set apart from its figures. */
export function Note({ icon, tone, title, message }: NoteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.note, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon icon={icon} color={TONES[tone].icon} size={20} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="callout" weight="600" color={TONES[tone].icon}>
            {title}
          </Text>
        )}
        <Text variant="callout">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADIUS.button },
  texts: { flex: 1, gap: 2 },
});
