import type { FileStore } from '@/lib/services';

import { useSimulator } from '../simulator';

const CACHE_NAME = 'pinward-files';

const objectUrls = new Map<string, string>();

function findResponse(path: string): Promise<Response | undefined> {
  return caches.match(`/${path}`, { cacheName: CACHE_NAME });
}

async function readBlob(path: string): Promise<Blob | undefined> {
  return (await findResponse(path))?.blob();
}

/** As on a phone, the size is read without the content. */
async function readSizeBytes(path: string): Promise<number> {
  return Number((await findResponse(path))?.headers.get('Content-Length') ?? 0);
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(
    `/${path}`,
    new Response(blob, { headers: { 'Content-Length': String(blob.size) } }),
  );
  objectUrls.delete(path);
}

/** Lists `path` itself and the paths under it. */
async function listPaths(path: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.keys())
    .map((request) => decodeURI(new URL(request.url).pathname.slice(1)))
    .filter((storedPath) => `${storedPath}/`.startsWith(`${path}/`));
}

/** Files in the Cache API, which survive a page reload as a phone's files survive a restart. */
export const browserFileStore: FileStore = {
  async download(url, path, options) {
    if (!useSimulator.getState().isOnline) throw new Error('The simulated network is offline');
    const response = await fetch(url, options);
    if (!response.ok) throw new Error(`Download of ${url} returned status ${response.status}`);
    await writeBlob(path, await response.blob());
  },

  async getUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, objectUrl);
    return objectUrl;
  },

  readText: async (path) => (await readBlob(path))?.text() ?? null,

  writeText: (path, text) =>
    writeBlob(path, new Blob([text], { type: 'text/plain;charset=utf-8' })),

  async list(directory) {
    const paths = await listPaths(directory);
    return Promise.all(paths.map(async (path) => ({ path, sizeBytes: await readSizeBytes(path) })));
  },

  async delete(path) {
    const cache = await caches.open(CACHE_NAME);
    await Promise.all((await listPaths(path)).map((storedPath) => cache.delete(`/${storedPath}`)));
  },
};
