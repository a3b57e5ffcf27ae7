export { YardageScreen as default } from '@/features/hole-view';
