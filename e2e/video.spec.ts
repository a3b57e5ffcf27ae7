import { writeFile } from 'node:fs/promises';

import { expect, getHole, test } from './support';
import { runPythonOnServerData } from './support/python';
import {
  EXPORT_TIMEOUT_MS,
  finishTrackedRound,
  locateMarks,
  type MarkedHole,
} from './support/video';

const FIVE_OFFSETS = [
  [0, 0],
  [25, 0.3],
  [-10, 0.5],
  [15, 0.7],
  [-5, 0.88],
] as const;
const MARKER_TOLERANCE_PX = 3;

interface VideoReport {
  format: object;
  markers: [number, number][];
}

/** Returns each marker's distance from its mark, with the scale set by the first and last. */
function measureMarkerErrors(markers: VideoReport['markers'], marked: MarkedHole): number[] {
  const marks = locateMarks(marked);
  const [teeX, teeY] = markers[0]!;
  const pixelsPerMetre = (teeY - markers.at(-1)![1]) / marks.at(-1)!.y;
  return marks.map(({ x, y }, index) => {
    const [markerX, markerY] = markers[index]!;
    return Math.hypot(teeX + x * pixelsPerMetre - markerX, teeY - y * pixelsPerMetre - markerY);
  });
}

test('acceptance 10: exporting a finished round with 5 shots opens the share sheet with an MP4', async ({
  launchApp,
  golfer,
  course,
}, testInfo) => {
  test.slow();
  const marked = { hole: getHole(course, 1), offsets: FIVE_OFFSETS };
  const roundId = await finishTrackedRound(golfer, course, [marked]);
  const phone = await launchApp({ path: `/rounds/${roundId}` });

  await phone.page.getByRole('button', { name: 'Export video' }).click();

  const listSharedFiles = async () => (await phone.getLog()).sharedFiles;
  await expect
    .poll(listSharedFiles, { timeout: EXPORT_TIMEOUT_MS })
    .toMatchObject([{ mimeType: 'video/mp4' }]);
  const [sharedFile] = await listSharedFiles();
  const videoPath = testInfo.outputPath('shared.mp4');
  await writeFile(videoPath, await phone.readFile(sharedFile!.uri));
  const report: VideoReport = JSON.parse(
    await runPythonOnServerData(['-m', 'tests.support.videos', videoPath]),
  );
  expect(report.format).toEqual({
    codec: 'h264',
    pixelFormat: 'yuv420p',
    size: [720, 1280],
    frameRate: 30,
    isFastStart: true,
  });
  expect(report.markers).toHaveLength(5);
  expect(Math.max(...measureMarkerErrors(report.markers, marked))).toBeLessThan(
    MARKER_TOLERANCE_PX,
  );
});
