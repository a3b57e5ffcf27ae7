import type { Schemas } from '@/lib/api';
import type { FileStore } from '@/lib/services';
import { getUserDirectory } from '@/lib/storage';

export type CoursePackage = Schemas['CoursePackage'];

/** What one downloaded course consists of. It is written before its assets are. */
export interface CourseManifest {
  courseId: string;
  name: string;
  assetUrls: string[];
  lastUsedAtMs: number;
}

/** Part of every path, so that files in another format are never misread. */
const FORMAT_VERSION = 1;
const MANIFEST_NAME = 'manifest.json';

/** The downloaded files of one user. An asset's URL changes whenever its content does. */
export class CourseFiles {
  readonly directory: string;

  constructor(
    private readonly fileStore: FileStore,
    userId: string,
  ) {
    this.directory = `${getUserDirectory(userId)}/downloads/v${FORMAT_VERSION}`;
  }

  getCourseDirectory(courseId: string): string {
    return `${this.directory}/courses/${courseId}`;
  }

  getPackagePath(courseId: string): string {
    return `${this.getCourseDirectory(courseId)}/package.json`;
  }

  getAssetPath(url: string): string {
    return `${this.directory}/assets/${url.replace(/[^\w.-]/g, '_')}`;
  }

  /** Resolves to null if the file is missing. A corrupt file is deleted, to be fetched again. */
  async readJson<Value>(path: string): Promise<Value | null> {
    const text = await this.fileStore.readText(path);
    try {
      return text === null ? null : (JSON.parse(text) as Value);
    } catch {
      await this.fileStore.delete(path);
      return null;
    }
  }

  async writeCourse(manifest: CourseManifest, coursePackage: CoursePackage): Promise<void> {
    const { courseId } = manifest;
    await this.fileStore.writeText(this.getPackagePath(courseId), JSON.stringify(coursePackage));
    const manifestPath = `${this.getCourseDirectory(courseId)}/${MANIFEST_NAME}`;
    await this.fileStore.writeText(manifestPath, JSON.stringify(manifest));
  }

  /** Returns the size of every file by path, and the manifests, most recently used first. */
  async readInventory(): Promise<{ sizes: Map<string, number>; manifests: CourseManifest[] }> {
    const files = await this.fileStore.list(this.directory);
    const manifests = await Promise.all(
      files
        .filter(({ path }) => path.endsWith(`/${MANIFEST_NAME}`))
        .map(({ path }) => this.readJson<CourseManifest>(path)),
    );
    return {
      sizes: new Map(files.map(({ path, sizeBytes }) => [path, sizeBytes])),
      manifests: manifests
        .filter((manifest) => manifest !== null)
        .sort((first, second) => second.lastUsedAtMs - first.lastUsedAtMs),
    };
  }

  listPaths({ courseId, assetUrls }: CourseManifest): string[] {
    return [this.getPackagePath(courseId), ...assetUrls.map((url) => this.getAssetPath(url))];
  }

  /** Deletes the assets that no downloaded course refers to. */
  async deleteUnusedAssets(): Promise<void> {
    const { sizes, manifests } = await this.readInventory();
    const usedPaths = new Set(manifests.flatMap((manifest) => this.listPaths(manifest)));
    for (const path of sizes.keys()) {
      const isAsset = path.startsWith(this.getAssetPath(''));
      if (isAsset && !usedPaths.has(path)) await this.fileStore.delete(path);
    }
  }
}
