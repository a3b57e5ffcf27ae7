export { EnterCodeScreen as default } from '@/features/invitations';
