export { UnsentChangesScreen as default } from '@/features/rounds';
