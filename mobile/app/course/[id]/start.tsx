export { StartRoundScreen as default } from '@/features/start-round';
