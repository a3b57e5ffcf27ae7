export { ShotEditorScreen as default } from '@/features/shots';
