import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import {
  Button,
  Card,
  Column,
  Dialog,
  EmptyState,
  Header,
  Icon,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  Screen,
  ScreenList,
  showToast,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useActiveRound } from '@/features/rounds';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { MAX_STORAGE_BYTES, type StoredCourse } from './downloader';
import { useDownloader } from './hooks';
import { useSizeFormat } from './use-size-format';

export function DownloadsScreen() {
  const { t } = useTranslation(['downloads', 'common']);
  const downloader = useDownloader();
  const courses = useStore(downloader.store, (state) => state.storedCourses);
  const activeCourseId = useActiveRound()?.courseId;
  const [coursesToRemove, setCoursesToRemove] = useState<StoredCourse[]>([]);
  const removableCourses = (courses ?? []).filter(({ courseId }) => courseId !== activeCourseId);

  const removeCourses = () => {
    setCoursesToRemove([]);
    downloader
      .removeCourses(coursesToRemove.map(({ courseId }) => courseId))
      .catch(() => showToast({ message: t('removeFailed'), tone: 'danger' }));
  };
  const removeAllButton = removableCourses.length > 1 && (
    <Button
      label={t('removeAll')}
      variant="neutral"
      onPress={() => setCoursesToRemove(removableCourses)}
    />
  );

  return (
    <Screen header={<Header title={t('title')} />} footer={removeAllButton}>
      <ScreenList
        data={courses}
        keyExtractor={({ courseId }) => courseId}
        ListHeaderComponent={courses?.length ? <StorageCard courses={courses} /> : null}
        ListEmptyComponent={
          courses ? <NoDownloads /> : <SkeletonList count={3} height={sizes.row} />
        }
        renderItem={({ item }) => (
          <StoredCourseRow
            course={item}
            isInUse={item.courseId === activeCourseId}
            onRemove={() => setCoursesToRemove([item])}
          />
        )}
      />
      <Dialog
        visible={coursesToRemove.length > 0}
        title={t('removeTitle', {
          count: coursesToRemove.length,
          name: coursesToRemove[0]?.name ?? '',
        })}
        message={t('removeMessage')}
        confirmLabel={t('remove')}
        destructive
        onConfirm={removeCourses}
        onCancel={() => setCoursesToRemove([])}
      />
    </Screen>
  );
}

function NoDownloads() {
  const { t } = useTranslation('downloads');
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('findCourse'), onPress: () => router.dismissTo('/courses') }}
    />
  );
}

function StorageCard({ courses }: { courses: StoredCourse[] }) {
  const { t } = useTranslation('downloads');
  const formatSize = useSizeFormat();
  const totalBytes = courses.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  return (
    <Card>
      <Column gap="md">
        <Row align="baseline" gap="sm" wrap>
          <Text variant="numeral" color="accent">
            {formatSize(totalBytes)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('limit', { size: formatSize(MAX_STORAGE_BYTES) })}
          </Text>
        </Row>
        <ProgressBar label={t('storageUsed')} progress={totalBytes / MAX_STORAGE_BYTES} />
        <Text variant="caption" color="textSecondary">
          {t('limitHint')}
        </Text>
      </Column>
    </Card>
  );
}

interface StoredCourseRowProps {
  course: StoredCourse;
  isInUse: boolean;
  onRemove: () => void;
}

function StoredCourseRow({ course, isInUse, onRemove }: StoredCourseRowProps) {
  const { t } = useTranslation('downloads');
  const formatSize = useSizeFormat();
  const status = isInUse ? 'inUse' : course.isComplete ? 'complete' : 'paused';
  return (
    <Row gap="sm">
      <Column fill>
        <ListRow
          leading={
            course.isComplete ? (
              <Icon name="checkmark-circle" color="success" />
            ) : (
              <Icon name="cloud-download-outline" color="warning" />
            )
          }
          title={course.name}
          subtitle={joinDetails(formatSize(course.sizeBytes), t(status))}
          onPress={() => router.push(`/course/${course.courseId}`)}
        />
      </Column>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('removeCourse', { name: course.name })}
        disabled={isInUse}
        onPress={onRemove}
      />
    </Row>
  );
}
