import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import type { AdviceArticle, AdviceCategory } from '../../content/advice/AdviceArticle';
import { getArticles } from '../../content/advice/getArticles';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { ArticlePlaceholders } from './ArticlePlaceholders';
import { ArticleRow, ArticleSeparator } from './ArticleRow';
import { CategoryChips } from './CategoryChips';
import { SearchField } from './SearchField';
import { useAdviceIndex } from './useAdviceIndex';

const renderRow = ({ item }: { item: AdviceArticle }): ReactElement => <ArticleRow article={item} />;

export function AdviceScreen(): ReactElement {
  const messages = useMessages(adviceMessages);
  const { tabs } = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  const index = useAdviceIndex();
  const [typedQuery, setTypedQuery] = useState('');
  const [category, setCategory] = useState<AdviceCategory | null>(null);
  const query = useDeferredValue(typedQuery.trim());
  const articles = useMemo(
    () => (query === '' ? getArticles(category) : (index?.search(query, category) ?? [])),
    [category, index, query],
  );

  function announceResults(): void {
    AccessibilityInfo.announceForAccessibility(
      articles.length === 0 ? messages.noResults : messages.getResultCount(articles.length),
    );
  }

  function renderEmptyState(): ReactElement {
    if (!index) return <ArticlePlaceholders />;
    const hasMatchElsewhere = category !== null && index.search(query).length > 0;
    return (
      <EmptyState
        icon={Search}
        title={messages.noResults}
        message={
          hasMatchElsewhere
            ? messages.getOtherMatchesHint(messages.categories[category])
            : messages.noResultsHint
        }
        action={
          hasMatchElsewhere
            ? { label: messages.searchAll, onPress: () => setCategory(null) }
            : { label: messages.clearSearch, onPress: () => setTypedQuery('') }
        }
      />
    );
  }

  // The controls scroll with the list: in landscape or at large text sizes they would leave it no room.
  return (
    <Screen isScrollable={false}>
      <FlatList
        data={articles}
        renderItem={renderRow}
        ItemSeparatorComponent={ArticleSeparator}
        ListHeaderComponent={
          <>
            <ScreenTitle title={tabs.advice} />
            <SearchField query={typedQuery} onChange={setTypedQuery} onSubmit={announceResults} />
            <CategoryChips selectedCategory={category} onSelect={setCategory} />
          </>
        }
        ListEmptyComponent={articles.length === 0 ? renderEmptyState() : null}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screenMargin },
});
