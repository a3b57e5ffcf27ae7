export { HandicapScreen as default } from '@/features/history';
