import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { listPageItems, type Page } from '@/lib/api/pagination';

import { ScreenError, SectionError } from './QueryError';
import { ScreenList } from './Screen';
import { SkeletonList } from './Skeleton';
import { Column } from './Stack';
import { CachedNotice } from './States';

const SKELETON_COUNT = 5;

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Replaces the query's items, for a list that adds changes which are only on the phone. */
  items?: Item[];
  /** Replaces the query's refetch, for a `header` with queries of its own. */
  onRefresh?: () => Promise<unknown>;
  renderItem: (item: Item) => ReactElement;
  /** The usual height of an item. */
  skeletonHeight: number;
  empty: ReactElement;
  header?: ReactNode;
}

/** An infinitely scrolling list with pull to refresh and every loading and failure state. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, skeletonHeight, empty, header } = props;
  const items = useMemo(() => props.items ?? listPageItems(query.data), [props.items, query.data]);

  function renderEmpty(): ReactElement {
    // Placeholder data belongs to the previous query, and says nothing about this one.
    if (query.data && !query.isPlaceholderData) return empty;
    if (!query.isError) return <SkeletonList count={SKELETON_COUNT} height={skeletonHeight} />;
    return <ScreenError error={query.error} onRetry={() => void query.refetch()} />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <SkeletonList count={1} height={skeletonHeight} />;
    if (!query.isFetchNextPageError) return null;
    return <SectionError error={query.error} onRetry={() => void query.fetchNextPage()} />;
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      onRefresh={props.onRefresh ?? query.refetch}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
      }}
      ListHeaderComponent={
        header || query.isRefetchError ? (
          <Column gap="md">
            {query.isRefetchError && <CachedNotice updatedAt={query.dataUpdatedAt} />}
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
    />
  );
}
