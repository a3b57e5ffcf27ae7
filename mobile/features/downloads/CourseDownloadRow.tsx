import { router } from 'expo-router';

import { Column, Icon, ListRow, ProgressBar, showToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useCourseDownload, useDownloader } from './hooks';
import { useSizeFormat } from './use-size-format';

/** Downloads a course, and shows how far that has got. */
export function CourseDownloadRow({ courseId }: { courseId: string }) {
  const { t } = useTranslation('downloads');
  const formatSize = useSizeFormat();
  const downloader = useDownloader();
  const { status, progress, sizeBytes } = useCourseDownload(courseId);

  if (status === 'complete') {
    return (
      <ListRow
        leading={<Icon name="checkmark-circle" color="success" />}
        title={t('complete')}
        value={formatSize(sizeBytes)}
        onPress={() => router.push('/downloads')}
      />
    );
  }
  if (status === 'downloading') {
    return (
      <Column gap="xs">
        <ListRow
          icon="cloud-download-outline"
          title={t('downloading')}
          value={`${Math.round(progress * 100)}%`}
        />
        <ProgressBar label={t('downloading')} progress={progress} />
      </Column>
    );
  }
  const startDownload = () =>
    downloader
      .downloadCourse(courseId)
      .catch(() => showToast({ message: t('failed'), tone: 'danger' }));
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t(status === 'none' ? 'download' : 'resume')}
      subtitle={t(status === 'none' ? 'downloadHint' : 'interrupted')}
      onPress={() => void startDownload()}
    />
  );
}
