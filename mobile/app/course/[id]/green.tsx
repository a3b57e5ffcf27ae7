export { GreenViewScreen as default } from '@/features/green-view';
