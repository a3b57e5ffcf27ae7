import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  CachedNotice,
  CoverImage,
  Divider,
  Header,
  QueryView,
  Screen,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { radii, spacing } from '@/lib/theme';

import { ArticleBody } from './ArticleBody';
import { ARTICLE_IMAGE_RATIO, ArticleByline, COMPACT_ARTICLE_CARD_HEIGHT } from './ArticleCard';
import { useArticle } from './queries';

export function ArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation('articles');
  const query = useArticle(id);
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<ArticleSkeleton />}>
          {(article) => (
            <>
              {query.isError && <CachedNotice updatedAt={query.dataUpdatedAt} />}
              {article.imageUrl ? (
                <CoverImage url={article.imageUrl} seed={article.id} style={styles.image} />
              ) : null}
              <ArticleByline article={article} />
              <Text role="heading" variant="title">
                {article.title}
              </Text>
              <Text color="textSecondary">{article.summary}</Text>
              <Divider />
              <ArticleBody markdown={article.bodyMarkdown} />
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function ArticleSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={COMPACT_ARTICLE_CARD_HEIGHT} />
      <Skeleton height={spacing.xxl} width="80%" />
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: ARTICLE_IMAGE_RATIO, borderRadius: radii.md },
});
