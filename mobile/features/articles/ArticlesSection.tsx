import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, QueryView, SectionTitle, SkeletonList } from '@/components/ui';
import { listPageItems } from '@/lib/api/pagination';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import { ArticleCard, COMPACT_ARTICLE_CARD_HEIGHT } from './ArticleCard';
import { useArticles } from './queries';

const PREVIEW_COUNT = 5;

/** The latest articles, for Home. It is absent while none is published. */
export function ArticlesSection() {
  const { t } = useTranslation(['articles', 'common']);
  const query = useArticles();
  const articles = listPageItems(query.data).slice(0, PREVIEW_COUNT);
  if (query.data && articles.length === 0) return null;
  return (
    <Column>
      <SectionTitle
        title={t('title')}
        action={{
          label: t('common:seeAll'),
          accessibilityLabel: t('seeAll'),
          onPress: () => router.push('/articles'),
        }}
      />
      <QueryView
        compact
        query={query}
        skeleton={<SkeletonList count={1} height={COMPACT_ARTICLE_CARD_HEIGHT} />}
      >
        {() => (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.carousel}
            contentContainerStyle={styles.cards}
          >
            {articles.map((article) => (
              <ArticleCard key={article.id} article={article} compact />
            ))}
          </ScrollView>
        )}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
