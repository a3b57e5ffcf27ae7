export { ExportVideoButton } from './ExportVideoButton';
export { VideoScreen } from './VideoScreen';
