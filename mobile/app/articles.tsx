export { ArticleListScreen as default } from '@/features/articles';
