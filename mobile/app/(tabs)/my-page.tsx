export { MyPageScreen as default } from '@/features/account';
