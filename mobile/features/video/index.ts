export { ExportVideoButton } from './ExportVideoButton';
export { listVideoHoles } from './video-holes';
export { VideoScreen } from './VideoScreen';
