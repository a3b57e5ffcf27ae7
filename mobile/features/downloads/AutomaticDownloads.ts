import { useEffect, useEffectEvent } from 'react';

import { useActiveRound, type Round } from '@/features/rounds';
import { useIsOnline } from '@/lib/api';
import type { HoleReference } from '@/lib/golf/pins';

import { useDownloader } from './hooks';

/** With a weak signal a download can fail although the phone never reports being offline. */
const RESUME_INTERVAL_MS = 30_000;

function listHolesInPlayOrder({ holes, playOrder }: Round): HoleReference[] {
  return playOrder
    .flatMap((number) => holes.filter((hole) => hole.number === number))
    .flatMap(({ layoutId, layoutHoleNumber }) =>
      layoutId ? [{ layoutId, holeNumber: layoutHoleNumber }] : [],
    );
}

/** Keeps the active round's course downloaded and current, and resumes interrupted downloads. */
export function AutomaticDownloads(): null {
  const downloader = useDownloader();
  const round = useActiveRound();
  const isOnline = useIsOnline();

  // A failure shows as an interrupted download, and the next attempt follows by itself.
  const resumeDownloads = useEffectEvent(async (isRetry: boolean) => {
    const courses = downloader.store.getState().storedCourses ?? [];
    const isActiveCourseStored = courses.some(
      ({ courseId, isComplete }) => courseId === round?.courseId && isComplete,
    );
    if (round && !(isRetry && isActiveCourseStored)) {
      await downloader.downloadCourse(round.courseId, listHolesInPlayOrder(round)).catch(() => {});
    }
    for (const { courseId } of courses.filter(({ isComplete }) => !isComplete)) {
      await downloader.downloadCourse(courseId).catch(() => {});
    }
  });

  useEffect(() => {
    void downloader.refreshStoredCourses().then(() => (isOnline ? resumeDownloads(false) : null));
    if (!isOnline) return;
    const interval = setInterval(() => void resumeDownloads(true), RESUME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [downloader, isOnline, round?.id]);
  return null;
}
