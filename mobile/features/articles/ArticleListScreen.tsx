import { EmptyState, Header, PagedList, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { ARTICLE_CARD_HEIGHT, ArticleCard } from './ArticleCard';
import { useArticles } from './queries';

export function ArticleListScreen() {
  const { t } = useTranslation('articles');
  const query = useArticles();
  return (
    <Screen header={<Header title={t('title')} />}>
      <PagedList
        query={query}
        skeletonHeight={ARTICLE_CARD_HEIGHT}
        renderItem={(article) => <ArticleCard article={article} />}
        empty={
          <EmptyState icon="book-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
