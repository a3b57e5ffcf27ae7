import { waitFor } from '@testing-library/react-native';

import { useCoursePins } from '@/features/pins';
import { createTestApp, createUser } from '@/test';
import {
  createCourseDetail,
  createCoursePackage,
  createHoleMap,
} from '@/test/factories/course-package';
import { createPin } from '@/test/factories/pin';

import { getDownloader, MAX_STORAGE_BYTES } from './downloader';
import { useAssetUri, useCoursePackage } from './hooks';

const user = createUser();
const COURSE_ID = 'course-1';

async function setUp() {
  const app = await createTestApp({ user });
  app.server.route('get', '/courses/{course_id}/package', ({ path }) =>
    createCoursePackage({ course: createCourseDetail({ id: path.course_id }) }),
  );
  app.server.route('get', '/courses/{course_id}/pins', () => ({
    pins: [createPin()],
    serverTime: new Date().toISOString(),
  }));
  const downloader = getDownloader(app.services, user.id);
  const download = jest.spyOn(app.services.fileStore, 'download');
  const listDownloadedNames = () => download.mock.calls.map(([url]) => url.split('/').at(-1));
  const getStoredCourses = () => downloader.store.getState().storedCourses;
  return { app, downloader, download, listDownloadedNames, getStoredCourses };
}

test('the start hole is downloaded first', async () => {
  const { downloader, listDownloadedNames } = await setUp();

  await downloader.downloadCourse(COURSE_ID, [{ layoutId: 'layout-out', holeNumber: 3 }]);

  expect(listDownloadedNames().slice(0, 2)).toEqual(['fairway-3.webp', 'green-3.webp']);
});

test('a download with a failed file is incomplete', async () => {
  const { downloader, download, getStoredCourses } = await setUp();
  download.mockRejectedValueOnce(new Error('connection lost'));

  await expect(downloader.downloadCourse(COURSE_ID)).rejects.toThrow('connection lost');

  expect(getStoredCourses()).toMatchObject([{ isComplete: false }]);
});

test('an interrupted download resumes with the missing file only', async () => {
  const { downloader, download, listDownloadedNames, getStoredCourses } = await setUp();
  download.mockRejectedValueOnce(new Error('connection lost'));
  await downloader.downloadCourse(COURSE_ID).catch(() => {});
  download.mockClear();

  await downloader.downloadCourse(COURSE_ID);

  expect(listDownloadedNames()).toEqual(['fairway-1.webp']);
  expect(getStoredCourses()).toMatchObject([{ isComplete: true }]);
});

test('a downloaded course opens offline after a restart', async () => {
  const { app, downloader } = await setUp();
  await downloader.downloadCourse(COURSE_ID);
  app.queryClient.clear();
  app.setOnline(false);

  const { result } = app.renderHook(() => ({
    name: useCoursePackage(COURSE_ID).coursePackage?.course.name,
    uri: useAssetUri('/assets/fairway-1.webp'),
  }));

  await waitFor(() =>
    expect(result.current).toEqual({ name: 'Cedar Hill', uri: expect.stringMatching(/^file:/) }),
  );
});

test('a download includes the pins, for a round that starts offline', async () => {
  const { app, downloader } = await setUp();
  await downloader.downloadCourse(COURSE_ID);
  app.setOnline(false);

  const { result } = app.renderHook(() => useCoursePins(COURSE_ID));

  expect(result.current.pins).toHaveLength(1);
});

test('a new version on the server replaces the stored package on screen', async () => {
  const { app, downloader } = await setUp();
  await downloader.downloadCourse(COURSE_ID);
  app.queryClient.clear();
  app.server.route('get', '/courses/{course_id}/package', () =>
    createCoursePackage({ course: createCourseDetail({ version: 2 }) }),
  );

  const { result } = app.renderHook(() => useCoursePackage(COURSE_ID));

  await waitFor(() => expect(result.current.coursePackage?.course.version).toBe(2));
});

test('assets that a new version no longer uses are deleted', async () => {
  const { app, downloader } = await setUp();
  await downloader.downloadCourse(COURSE_ID);
  app.queryClient.clear();
  app.server.route('get', '/courses/{course_id}/package', () =>
    createCoursePackage({ holeMaps: [createHoleMap(1)] }),
  );

  await downloader.downloadCourse(COURSE_ID);

  const files = await app.services.fileStore.list('users');
  expect(files.filter(({ path }) => path.endsWith('.webp'))).toHaveLength(2);
});

test('removing a course deletes all of its files', async () => {
  const { app, downloader } = await setUp();
  await downloader.downloadCourse(COURSE_ID);

  await downloader.removeCourses([COURSE_ID]);

  expect(await app.services.fileStore.list('users')).toEqual([]);
});

test('the least recently used course is removed when storage is over its limit', async () => {
  const { app, downloader, getStoredCourses } = await setUp();
  const { list } = app.services.fileStore;
  app.services.fileStore.list = async (directory) =>
    (await list(directory)).map((file) =>
      file.path.endsWith('package.json') ? { ...file, sizeBytes: 0.4 * MAX_STORAGE_BYTES } : file,
    );

  for (const courseId of ['first', 'second', 'third']) await downloader.downloadCourse(courseId);

  expect(getStoredCourses()?.map(({ courseId }) => courseId)).toEqual(['third', 'second']);
});

test('another account on the phone has no downloads', async () => {
  const { app, downloader } = await setUp();
  await downloader.downloadCourse(COURSE_ID);

  expect(await getDownloader(app.services, 'another-user').refreshStoredCourses()).toEqual([]);
});
