export { ArticleListScreen } from './ArticleListScreen';
export { ArticleScreen } from './ArticleScreen';
export { ArticlesSection } from './ArticlesSection';
