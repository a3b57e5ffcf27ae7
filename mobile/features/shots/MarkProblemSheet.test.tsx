import { act, screen, waitFor } from '@testing-library/react-native';

import { addCleanup, createTestApp } from '@/test';
import { createHoleGeometry, createPosition } from '@/test/factories/geometry';

import { MarkProblemSheet } from './MarkProblemSheet';

const BALL_POSITION = createPosition(0, 100);

/** Opens the sheet without a fix, and delivers a good one `delayMs` later. */
async function emitFixAfter(delayMs: number) {
  const app = await createTestApp();
  const onMark = jest.fn();
  const { locationProvider } = app.services;
  app.render(
    <MarkProblemSheet
      hole={1}
      geometry={createHoleGeometry()}
      onMark={onMark}
      onOpenEditor={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  await waitFor(() => expect(locationProvider.watchers.size).toBe(1));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + delayMs);
  addCleanup(() => clock.mockRestore());
  act(() => locationProvider.emitFix(BALL_POSITION));
  return onMark;
}

test('a fix that arrives after 10 s marks the shot', async () => {
  const onMark = await emitFixAfter(10_000);

  expect(onMark).toHaveBeenCalledWith(expect.objectContaining(BALL_POSITION));
});

test('a fix that arrives after 31 s needs a confirmation', async () => {
  const onMark = await emitFixAfter(31_000);

  expect(onMark).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Mark here anyway' })).toBeEnabled();
});
