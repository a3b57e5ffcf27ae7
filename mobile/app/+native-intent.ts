export { redirectSystemPath } from '@/features/auth';
