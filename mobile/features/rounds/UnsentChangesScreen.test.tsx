import { fireEvent, screen } from '@testing-library/react-native';

import { createRoundApp, startTestRound, waitUntilSent } from '@/test/round-app';

import { flushRoundWrites, saveGuest, UnsentChangesScreen, updateScore } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

const GUEST_ID = 'guest-id';

/** Adds and scores a guest offline, in a round that has filled by the time the signal returns. */
async function renderRefusedGuest() {
  const app = await createRoundApp();
  const roundId = await startTestRound();
  await waitUntilSent();
  app.server.isReachable = false;
  await saveGuest(roundId, 'Jun', GUEST_ID);
  await updateScore(roundId, GUEST_ID, 3, { strokes: 6 });
  await flushRoundWrites();
  app.server.fail('put', '/rounds/{round_id}/guests/{guest_id}', 409, 'round_full');
  app.server.isReachable = true;
  await flushRoundWrites();
  app.render(<UnsentChangesScreen />);
  return { ...app, roundId };
}

test('a guest who was refused by a full round is listed with the cause', async () => {
  await renderRefusedGuest();

  expect(await screen.findByText(/^The round filled up with four players/)).toBeVisible();
});

test('a refused guest’s score is listed under their name', async () => {
  await renderRefusedGuest();

  expect(await screen.findByText('Hole 3: 6 strokes')).toBeVisible();
  expect(screen.getByText(/^Jun\b/)).toBeVisible();
});

test('a refused guest’s score is sent once the server accepts the guest', async () => {
  const { server, rounds, roundId } = await renderRefusedGuest();
  server.route('put', '/rounds/{round_id}/guests/{guest_id}', () => rounds.getRound(roundId));

  fireEvent.press(await screen.findByRole('button', { name: 'Send now' }));

  expect(await screen.findByText('Everything is sent')).toBeVisible();
  expect(rounds.getRound(roundId).scores).toMatchObject([{ playerId: GUEST_ID, strokes: 6 }]);
});
