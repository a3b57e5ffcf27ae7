export { AttributionsScreen as default } from '@/features/account';
