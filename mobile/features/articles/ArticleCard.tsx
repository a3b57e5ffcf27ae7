import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card, Column, CoverImage, Text } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import type { ArticleSummary } from './queries';

export const ARTICLE_IMAGE_RATIO = 16 / 9;
export const ARTICLE_CARD_HEIGHT = 300;
export const COMPACT_ARTICLE_CARD_HEIGHT = 208;

const COMPACT_CARD_WIDTH = 216;

export function ArticleByline({ article }: { article: ArticleSummary }) {
  const { t } = useTranslation('articles');
  const { formatDate } = useFormat();
  return (
    <Text variant="small" color="textSecondary">
      {joinDetails(
        formatDate(article.publishedAt, 'fullDate'),
        t('readingTime', { minutes: article.readingMinutes }),
      )}
    </Text>
  );
}

export function ArticleCard({ article, compact }: { article: ArticleSummary; compact?: boolean }) {
  return (
    <Card
      label={article.title}
      onPress={() => router.push(`/article/${article.id}`)}
      style={[styles.card, compact && styles.compact]}
    >
      <CoverImage url={article.imageUrl} seed={article.id} style={styles.image} />
      <Column gap="xs" justify="space-between" style={styles.text}>
        <Text variant={compact ? 'subheading' : 'heading'} numberOfLines={3}>
          {article.title}
        </Text>
        {!compact && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {article.summary}
          </Text>
        )}
        <ArticleByline article={article} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  compact: { width: COMPACT_CARD_WIDTH },
  image: { aspectRatio: ARTICLE_IMAGE_RATIO },
  text: { flexGrow: 1, padding: spacing.md },
});
