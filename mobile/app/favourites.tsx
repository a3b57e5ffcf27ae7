export { FavouritesScreen as default } from '@/features/courses';
