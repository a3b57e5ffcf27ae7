import { createStore } from 'zustand';

import { refreshCoursePins } from '@/features/pins';
import { getConnection, selectUserId } from '@/lib/api';
import type { HoleReference } from '@/lib/golf/pins';
import { cachePerUser, type Services } from '@/lib/services';

import { listAssetUrls } from './asset-order';
import { CourseFiles, type CourseManifest } from './course-files';
import { CourseQueries } from './queries';

export const MAX_STORAGE_BYTES = 200_000_000;
const PARALLEL_DOWNLOAD_COUNT = 2;

export interface StoredCourse {
  courseId: string;
  name: string;
  sizeBytes: number;
  isComplete: boolean;
}

interface DownloadState {
  /** Most recently used first. Null until the files have been listed. */
  storedCourses: StoredCourse[] | null;
  /** The fraction done of each running download, by course id. */
  progress: Record<string, number | undefined>;
}

/** Keeps whole courses on the phone for one user. A download resumes file by file. */
export class CourseDownloader {
  readonly store = createStore<DownloadState>(() => ({ storedCourses: null, progress: {} }));
  readonly queries: CourseQueries;
  private readonly files: CourseFiles;
  private readonly downloads = new Map<string, { done: Promise<void>; abort: () => void }>();

  constructor(
    private readonly services: Services,
    private readonly userId: string,
  ) {
    this.files = new CourseFiles(services.fileStore, userId);
    this.queries = new CourseQueries(services, this.files);
  }

  /** Stores the course's latest package and its missing assets, or joins a running download. */
  downloadCourse(courseId: string, priorityHoles: readonly HoleReference[] = []): Promise<void> {
    const running = this.downloads.get(courseId);
    if (running) return running.done;

    const controller = new AbortController();
    this.setProgress(courseId, 0);
    const done = this.storeCourse(courseId, priorityHoles, controller.signal)
      .finally(() => this.refreshStoredCourses())
      .finally(() => {
        this.downloads.delete(courseId);
        this.setProgress(courseId, undefined);
      });
    this.downloads.set(courseId, { done, abort: () => controller.abort() });
    return done;
  }

  async removeCourses(courseIds: readonly string[]): Promise<void> {
    for (const courseId of courseIds) {
      const running = this.downloads.get(courseId);
      running?.abort();
      await Promise.allSettled([running?.done]);
      await this.services.fileStore.delete(this.files.getCourseDirectory(courseId));
    }
    await this.files.deleteUnusedAssets();
    this.queries.invalidateAssetUris();
    await this.refreshStoredCourses();
  }

  async refreshStoredCourses(): Promise<StoredCourse[]> {
    const { sizes, manifests } = await this.files.readInventory();
    const storedCourses = manifests.map((manifest) => {
      const paths = this.files.listPaths(manifest);
      return {
        courseId: manifest.courseId,
        name: manifest.name,
        sizeBytes: paths.reduce((total, path) => total + (sizes.get(path) ?? 0), 0),
        isComplete: paths.every((path) => sizes.has(path)),
      };
    });
    this.store.setState({ storedCourses });
    return storedCourses;
  }

  private async storeCourse(
    courseId: string,
    priorityHoles: readonly HoleReference[],
    signal: AbortSignal,
  ): Promise<void> {
    const { queryClient, session } = getConnection(this.services);
    const isStopped = () => signal.aborted || selectUserId(session.getState()) !== this.userId;

    const coursePackage = await queryClient.fetchQuery(
      this.queries.describeLatestPackage(courseId),
    );
    if (isStopped()) return;
    const manifest: CourseManifest = {
      courseId,
      name: coursePackage.course.name,
      assetUrls: listAssetUrls(coursePackage, priorityHoles),
      lastUsedAtMs: Date.now(),
    };
    await this.files.writeCourse(manifest, coursePackage);
    await Promise.all([
      refreshCoursePins(this.services, courseId),
      this.storeAssets(manifest, isStopped),
    ]);
    if (!isStopped()) await this.enforceStorageLimit();
  }

  private async storeAssets(manifest: CourseManifest, isStopped: () => boolean): Promise<void> {
    const pendingUrls = [...manifest.assetUrls];
    let storedCount = 0;
    const storePendingAssets = async (): Promise<void> => {
      for (let url = pendingUrls.shift(); url && !isStopped(); url = pendingUrls.shift()) {
        await this.queries.storeAsset(url);
        storedCount += 1;
        this.setProgress(manifest.courseId, storedCount / manifest.assetUrls.length);
      }
    };
    const results = await Promise.allSettled(
      Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, storePendingAssets),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  /** Removes the least recently used courses beyond the limit, and assets of old versions. */
  private async enforceStorageLimit(): Promise<void> {
    let totalBytes = 0;
    const excessCourseIds: string[] = [];
    for (const { courseId, sizeBytes } of await this.refreshStoredCourses()) {
      totalBytes += sizeBytes;
      const isExcess = totalBytes > MAX_STORAGE_BYTES && !this.downloads.has(courseId);
      if (isExcess) excessCourseIds.push(courseId);
    }
    await this.removeCourses(excessCourseIds);
  }

  private setProgress(courseId: string, fraction: number | undefined): void {
    this.store.setState(({ progress }) => ({ progress: { ...progress, [courseId]: fraction } }));
  }
}

export const getDownloader = cachePerUser(
  (services, userId) => new CourseDownloader(services, userId),
);
