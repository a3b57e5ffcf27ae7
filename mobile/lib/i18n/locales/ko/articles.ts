import type { Translation } from '../../translation';
import type { articles as english } from '../en/articles';

export const articles: Translation<typeof english> = {
  title: '골프 매거진',
  seeAll: '매거진 전체 보기',
  readingTime: '{{minutes, number}}분 분량',
  emptyTitle: '아직 글이 없어요',
  emptyMessage: '새 글이 올라오면 여기에 보여 드려요. 아래로 당겨 새로고침해 보세요.',
};
