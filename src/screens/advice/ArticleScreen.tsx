import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { CONTACT_NUMBERS } from '../../content/advice/AdviceArticle';
import { getArticle } from '../../content/advice/getArticle';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ArticleListItem, PARAGRAPH_LINE_HEIGHT_DP } from './ArticleListItem';
import { ArticleSection } from './ArticleSection';
import { ArticleSources } from './ArticleSources';
import { CallCard } from './CallCard';
import { getArticleIcon } from './getArticleIcon';

export function ArticleScreen({ articleId }: { articleId: string }): ReactElement {
  const styles = useStyles();
  const messages = useMessages(adviceMessages);
  const language = useLanguage();
  const article = getArticle(articleId);
  const { firstAction, steps, warnings } = article.body[language];
  // When the first step is to dial, nobody should have to scroll for the button.
  const urgentCall = article.calls.find(
    ({ contact }) => contact !== 'insurer' && firstAction.includes(CONTACT_NUMBERS[contact]),
  );
  return (
    <Screen header={<ScreenHeader />} contentStyle={styles.content}>
      <View style={styles.titles}>
        <Text variant="title2" role="heading">
          {article.title[language]}
        </Text>
        <Text variant="callout" color="textSecondary">
          {article.summary[language]}
        </Text>
      </View>
      <View style={styles.firstAction}>
        <View style={styles.firstActionHeading}>
          <Icon icon={getArticleIcon(article)} color="accent" size={20} />
          <Text variant="callout" weight="600" color="accent" role="heading">
            {messages.firstAction}
          </Text>
        </View>
        <Text variant="headline" style={styles.firstActionText}>
          {firstAction}
        </Text>
      </View>
      {urgentCall && <CallCard call={urgentCall} />}
      <ArticleSection title={messages.steps}>
        {steps.map((step, index) => (
          <ArticleListItem key={step} stepNumber={index + 1} text={step} />
        ))}
      </ArticleSection>
      <ArticleSection title={messages.warnings}>
        {warnings.map((warning) => (
          <ArticleListItem key={warning} text={warning} />
        ))}
      </ArticleSection>
      <ArticleSection title={messages.calls}>
        {article.calls.map((call) => (
          <CallCard key={call.contact} call={call} />
        ))}
      </ArticleSection>
      <ArticleSources article={article} />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: SPACING.xxl, paddingTop: SPACING.xs },
  titles: { gap: SPACING.xs },
  firstAction: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentSoft,
  },
  firstActionHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  firstActionText: { lineHeight: PARAGRAPH_LINE_HEIGHT_DP },
}));
