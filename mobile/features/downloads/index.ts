export type { CoursePackage } from './course-files';
export { CourseDownloadRow } from './CourseDownloadRow';
export { DownloadProgress } from './DownloadProgress';
export {
  useAssetUri,
  useCoursePackage,
  useDownloadedCourse,
  useGrid,
  useTerrainGrid,
} from './hooks';
export { downloadCourse, listDownloadedCourseIds, loadCoursePackage, loadGrid } from './loaders';
export { DownloadsScreen } from './DownloadsScreen';
export { AutomaticDownloads } from './AutomaticDownloads';
