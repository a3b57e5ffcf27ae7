export { RoundScreen as default } from '@/features/hole-view';
