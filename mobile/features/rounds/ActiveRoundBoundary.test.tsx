import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRoundApp, startTestRound, waitUntilSent } from '@/test/round-app';

import { ActiveRoundBoundary, deleteRound, finishRound } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

/** Resolves to the id of the round that is shown. */
async function renderActiveRound() {
  const app = await createRoundApp();
  const roundId = await startTestRound();
  await waitUntilSent();
  app.setOnline(false);
  app.render(<ActiveRoundBoundary>{() => null}</ActiveRoundBoundary>);
  return roundId;
}

test('a round that ends while it is shown leads to its review', async () => {
  const roundId = await renderActiveRound();
  await act(() => finishRound(roundId));

  fireEvent.press(screen.getByRole('button', { name: 'Review round' }));

  expect(router.push).toHaveBeenCalledWith(`/rounds/${roundId}`);
});

test('a round that is deleted while it is shown leads to the courses', async () => {
  const roundId = await renderActiveRound();

  await act(() => deleteRound(roundId));

  expect(screen.getByRole('button', { name: 'Find a course' })).toBeVisible();
});
