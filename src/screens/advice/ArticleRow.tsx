import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { Icon } from '../../components/Icon';
import { Separator } from '../../components/Separator';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { AdviceArticle } from '../../content/advice/AdviceArticle';
import { useLanguage } from '../../i18n/useLanguage';
import { SIZE, SPACING } from '../../theme/metrics';
import { getArticleIcon } from './getArticleIcon';

interface ArticleRowProps {
  article: AdviceArticle;
  /** Shows the title alone. */
  isCompact?: boolean;
}

export const ArticleRow = memo(function ArticleRow({ article, isCompact = false }: ArticleRowProps) {
  const { navigation } = useServices();
  const language = useLanguage();

  function openArticle(): void {
    Keyboard.dismiss();
    navigation.push({ name: 'article', articleId: article.id });
  }

  return (
    <Touchable onPress={openArticle} style={styles.row}>
      <Icon icon={getArticleIcon(article)} color="accent" />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'body' : 'headline'}>{article.title[language]}</Text>
        {!isCompact && (
          <Text variant="caption" color="textSecondary">
            {article.summary[language]}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="outline" size={18} />
    </Touchable>
  );
});

export function ArticleSeparator(): ReactElement {
  return <Separator insetDp={SIZE.icon + SPACING.lg} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: SIZE.button,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
