import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into the options of an infinite query whose `pageParam` is the server's cursor. */
export const PAGED_QUERY = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** An insertion between two requests can repeat an item on the next page; it is listed once. */
export function listPageItems<Item extends { id: string }>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
