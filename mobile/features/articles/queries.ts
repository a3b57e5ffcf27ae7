import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi, type Schemas } from '@/lib/api';
import { PAGED_QUERY } from '@/lib/api/pagination';
import { useLanguage } from '@/lib/i18n';

export type ArticleSummary = Schemas['ArticleSummary'];

export function useArticles() {
  const api = useApi();
  const language = useLanguage();
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    ...PAGED_QUERY,
    queryKey: ['articles', 'list', language],
    queryFn: ({ pageParam, signal }) =>
      api.get('/articles', { query: { language, cursor: pageParam }, signal }),
  });
}

export function useArticle(articleId: string) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['articles', 'detail', articleId],
    queryFn: ({ signal }) =>
      api.get('/articles/{article_id}', { path: { article_id: articleId }, signal }),
  });
}
