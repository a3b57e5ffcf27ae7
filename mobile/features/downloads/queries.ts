import { queryOptions } from '@tanstack/react-query';

import { getConnection, type Schemas } from '@/lib/api';
import type { Services } from '@/lib/services';

import type { CourseFiles, CoursePackage } from './course-files';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const PACKAGE_CHECK_INTERVAL_MS = 5 * 60_000;

/** The queries that read a course from its files, and from the server when it has none. */
export class CourseQueries {
  constructor(
    private readonly services: Services,
    private readonly files: CourseFiles,
  ) {}

  /** The package to show. A stored one is used without waiting for the network. */
  describePackage(courseId: string) {
    return queryOptions({
      queryKey: ['course-package', courseId],
      queryFn: async (): Promise<CoursePackage> =>
        (await this.files.readJson<CoursePackage>(this.files.getPackagePath(courseId))) ??
        getConnection(this.services).queryClient.fetchQuery(this.describeLatestPackage(courseId)),
      staleTime: Infinity,
    });
  }

  /** The server's package, which replaces the shown one when it arrives. */
  describeLatestPackage(courseId: string) {
    const { api, queryClient } = getConnection(this.services);
    return queryOptions({
      queryKey: ['latest-course-package', courseId],
      queryFn: async (): Promise<CoursePackage> => {
        const path = { course_id: courseId };
        const coursePackage = await api.get('/courses/{course_id}/package', { path });
        queryClient.setQueryData(this.describePackage(courseId).queryKey, coursePackage);
        return coursePackage;
      },
      staleTime: PACKAGE_CHECK_INTERVAL_MS,
      retry: false,
    });
  }

  describeAssetUri(url: string) {
    return queryOptions({
      queryKey: ['asset-uri', url],
      queryFn: async (): Promise<string> =>
        (await this.services.fileStore.getUri(this.files.getAssetPath(url))) ??
        getConnection(this.services).api.resolveUrl(url),
      staleTime: Infinity,
    });
  }

  describeGrid<Grid extends Schemas['ElevationGrid']>(url: string) {
    return queryOptions({
      queryKey: ['asset-grid', url],
      queryFn: async (): Promise<Grid> => {
        await this.storeAsset(url);
        const grid = await this.files.readJson<Grid>(this.files.getAssetPath(url));
        if (!grid) throw new Error(`the grid at url ${url} is not JSON`);
        return grid;
      },
      staleTime: Infinity,
    });
  }

  /** Downloads the asset unless it is stored, and lets the screens that wait for it load it. */
  async storeAsset(url: string): Promise<void> {
    const { api, queryClient } = getConnection(this.services);
    const { fileStore } = this.services;
    const path = this.files.getAssetPath(url);
    if (await fileStore.getUri(path)) return;

    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      await fileStore.download(api.resolveUrl(url), path, { signal: controller.signal });
    } finally {
      clearTimeout(timeout);
    }
    for (const { queryKey } of [this.describeAssetUri(url), this.describeGrid(url)]) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  /** Forgets the URIs of files, after files were deleted. */
  invalidateAssetUris(): void {
    void getConnection(this.services).queryClient.invalidateQueries({ queryKey: ['asset-uri'] });
  }
}
