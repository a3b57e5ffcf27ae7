import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api';
import { createTestApp } from '@/test';
import { router, useLocalSearchParams } from '@/test/mock-router';

import { VideoScreen } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

type VideoState = Schemas['VideoStatus']['state'];

const ROUND: Schemas['RoundDetail'] = {
  id: 'round',
  revision: 1,
  ownerId: null,
  courseId: 'course',
  courseName: 'Cedar Hill',
  timeZone: 'Asia/Seoul',
  nines: [],
  tee: null,
  startHole: 1,
  isCompetition: false,
  state: 'finished',
  startedAt: '2026-05-01T22:00:00Z',
  finishedAt: null,
  inviteCode: null,
  players: [],
  scores: [],
  shots: [],
};

async function createVideoApp(initialState: VideoState, hole?: string) {
  const app = await createTestApp();
  const status = { id: 'video', state: initialState, progress: 0.42 };
  const requestedOptions: unknown[] = [];
  const cancelVideo = jest.fn();
  useLocalSearchParams.mockReturnValue({ id: ROUND.id, hole });
  app.server.route('get', '/rounds/{round_id}', () => ROUND);
  app.server.route('post', '/rounds/{round_id}/videos', ({ body }) => {
    requestedOptions.push(body);
    return status;
  });
  app.server.route('get', '/videos/{video_id}', () => status);
  app.server.route('delete', '/videos/{video_id}', cancelVideo);
  return { app, status, requestedOptions, cancelVideo };
}

test('a finished rendering opens the share sheet with an MP4 named by the local day', async () => {
  const { app, status } = await createVideoApp('rendering');
  app.render(<VideoScreen />);
  await screen.findByText('42%');

  status.state = 'ready';

  await waitFor(() => expect(app.services.shareSheet.shareFile).toHaveBeenCalledTimes(1));
  expect(app.services.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      mimeType: 'video/mp4',
      uri: expect.stringMatching(/pinward-2026-05-02\.mp4$/),
    }),
  );
});

test('the request carries the chosen hole, the unit and the language', async () => {
  const { app, requestedOptions } = await createVideoApp('rendering', '7');

  app.render(<VideoScreen />);

  await screen.findByText('42%');
  expect(requestedOptions).toEqual([{ hole: 7, unit: 'metres', locale: 'en' }]);
});

test('Cancel deletes the export and leaves the screen', async () => {
  const { app, cancelVideo } = await createVideoApp('rendering');
  app.render(<VideoScreen />);
  await screen.findByText('42%');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(cancelVideo).toHaveBeenCalled());
  expect(router.back).toHaveBeenCalled();
});

test('Try again after a failed rendering requests the video again', async () => {
  const { app, status } = await createVideoApp('failed');
  app.render(<VideoScreen />);
  await screen.findByText(/We couldn’t make it/);
  status.state = 'ready';

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Share video' })).toBeOnTheScreen();
});

test('a failed download names the connection and the free space', async () => {
  const { app } = await createVideoApp('ready');
  jest.spyOn(app.services.fileStore, 'download').mockRejectedValue(new Error('disk full'));

  app.render(<VideoScreen />);

  expect(await screen.findByText(/connection and free space/)).toBeOnTheScreen();
});

test('an export that loses the network continues when it returns', async () => {
  const { app, status } = await createVideoApp('rendering');
  app.render(<VideoScreen />);
  await screen.findByText('42%');
  act(() => app.setOnline(false));
  await screen.findByText('Videos need a connection');
  status.state = 'ready';

  act(() => app.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Share video' })).toBeOnTheScreen();
});

test('a round without shots says how to get a video', async () => {
  const { app } = await createVideoApp('queued');
  app.server.fail('post', '/rounds/{round_id}/videos', 409, 'no_tracked_shots');

  app.render(<VideoScreen />);

  expect(await screen.findByText(/Add shots to this round/)).toBeOnTheScreen();
});
