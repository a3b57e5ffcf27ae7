import { expect, getHole, test } from '../support';
import { captureLargeTextScreenshots } from '../support/screenshots';
import { EXPORT_TIMEOUT_MS, finishTrackedRound } from '../support/video';

const OFFSETS = [
  [0, 0],
  [8, 0.6],
] as const;

test('Video export', async ({ launchApp, golfer, course }) => {
  test.slow();
  const markedHoles = [1, 2, 4].map((number) => ({
    hole: getHole(course, number),
    offsets: OFFSETS,
  }));
  const roundId = await finishTrackedRound(golfer, course, markedHoles);
  const phone = await launchApp({ path: `/rounds/${roundId}` });
  const { page } = phone;
  await page.getByRole('button', { name: 'Export one hole' }).click();
  await phone.screenshot('video-holes');

  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Hole 4', exact: true }).last().click();
  await expect(page.getByText('Videos need a connection')).toBeVisible();
  await phone.screenshot('video-offline');

  const statusUrl = /\/videos\/[^/]+$/;
  const headers = { 'Access-Control-Allow-Origin': '*' };
  let status = { state: 'rendering', progress: 0.42 };
  await phone.setOnline(true);
  await page.route(statusUrl, (route) =>
    route.fulfill({ json: { id: 'video', ...status }, headers }),
  );
  await expect(page.getByText('42%')).toBeVisible();
  await phone.screenshot('video-rendering');
  await captureLargeTextScreenshots(page, 'video-rendering');

  status = { state: 'failed', progress: 0 };
  await expect(page.getByText('Your video isn’t ready')).toBeVisible();
  await phone.screenshot('video-failed', { variants: false });

  await page.unroute(statusUrl);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Share video' })).toBeVisible({
    timeout: EXPORT_TIMEOUT_MS,
  });
  await phone.screenshot('video-ready');
});
