import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useCurrentUser, type Schemas } from '@/lib/api';
import { useServices } from '@/lib/services';

import { getDownloader, type CourseDownloader } from './downloader';

export function useDownloader(): CourseDownloader {
  return getDownloader(useServices(), useCurrentUser().id);
}

/** The stored package at once, replaced by the server's when that can be reached. */
export function useCoursePackage(courseId: string | null) {
  const { queries } = useDownloader();
  const enabled = courseId !== null;
  useQuery({ ...queries.describeLatestPackage(courseId ?? ''), enabled, notifyOnChangeProps: [] });
  const query = useQuery({ ...queries.describePackage(courseId ?? ''), enabled });
  return {
    coursePackage: query.data,
    isLoading: query.isLoading,
    error: query.error,
    refetch: query.refetch,
  };
}

/** The asset's file if it is downloaded, else its address on the server. Null until known. */
export function useAssetUri(url: string | null): string | null {
  const { queries } = useDownloader();
  return useQuery({ ...queries.describeAssetUri(url ?? ''), enabled: url !== null }).data ?? null;
}

export function useGrid<Grid extends Schemas['ElevationGrid']>(url: string | null) {
  const { queries } = useDownloader();
  return useQuery({ ...queries.describeGrid<Grid>(url ?? ''), enabled: url !== null });
}

export function useTerrainGrid(url: string | null): Schemas['ElevationGrid'] | null {
  return useGrid(url).data ?? null;
}

/** A render for each file would keep interrupting Hole View's low-priority render of the map. */
const PROGRESS_STEP_COUNT = 10;

type DownloadStatus = 'none' | 'downloading' | 'interrupted' | 'complete';

export function useCourseDownload(courseId: string) {
  const { store } = useDownloader();
  const progress = useStore(store, (state) => {
    const fraction = state.progress[courseId];
    return fraction && Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
  });
  const storedCourse = useStore(store, (state) =>
    state.storedCourses?.find((course) => course.courseId === courseId),
  );
  let status: DownloadStatus = 'none';
  if (storedCourse?.isComplete) status = 'complete';
  else if (progress !== undefined) status = 'downloading';
  else if (storedCourse) status = 'interrupted';
  return { status, progress: progress ?? 0, sizeBytes: storedCourse?.sizeBytes ?? 0 };
}

/** The course as its stored package describes it. Undefined unless the course is downloaded. */
export function useDownloadedCourse(courseId: string): Schemas['CourseDetail'] | undefined {
  const { store, queries } = useDownloader();
  const isStored = useStore(store, ({ storedCourses }) =>
    (storedCourses ?? []).some((course) => course.courseId === courseId),
  );
  return useQuery({ ...queries.describePackage(courseId), enabled: isStored }).data?.course;
}
