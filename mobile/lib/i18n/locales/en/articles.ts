export const articles = {
  title: 'Reading',
  seeAll: 'See all articles',
  readingTime: '{{minutes, number}} min read',
  emptyTitle: 'Nothing to read yet',
  emptyMessage: 'New articles will appear here. Pull down to check again.',
} as const;
