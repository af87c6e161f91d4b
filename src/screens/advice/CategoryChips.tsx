import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ADVICE_CATEGORIES, type AdviceCategory } from '../../content/advice/AdviceArticle';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';

interface CategoryChipsProps {
  /** Null is "All". */
  selectedCategory: AdviceCategory | null;
  onSelect(category: AdviceCategory | null): void;
}

export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps): ReactElement {
  const messages = useMessages(adviceMessages);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={messages.allCategories}
        isSelected={selectedCategory === null}
        onPress={() => onSelect(null)}
      />
      {ADVICE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={messages.categories[category]}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category === selectedCategory ? null : category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.screenMargin, marginVertical: SPACING.sm },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screenMargin },
});
