import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getActiveRound, type Round } from '@/features/rounds';
import { addCleanup } from '@/test';
import { createCourse, createLayout } from '@/test/factories/course';
import { createRoundApp, startTestRound, waitUntilSent } from '@/test/round-app';

import { DeleteRoundDialog, ScorecardGrid, ScorecardScreen, ScoreEntrySheet } from '.';

const PARTNER = { id: 'partner', name: 'Sora', isGuest: false };

async function openScoreSheet(par = 4) {
  const app = await createRoundApp();
  const layout = createLayout();
  const layouts = [{ ...layout, holes: layout.holes.map((hole) => ({ ...hole, par })) }];
  await startTestRound({ course: createCourse({ layouts }), layoutIds: [layout.id] });
  await waitUntilSent();
  app.render(<ScoreEntrySheet hole={1} onClose={jest.fn()} />);
  return app;
}

function getChoice(group: string, name: string) {
  return within(screen.getByLabelText(group)).getByRole('radio', { name });
}

async function createGroupRound(overrides: Partial<Round> = {}) {
  const app = await createRoundApp();
  await startTestRound({ guestNames: ['Jun'] });
  await waitUntilSent();
  const round = getActiveRound()!;
  return { app, round: { ...round, players: [...round.players, PARTNER], ...overrides } };
}

test('a par 3 has no fairway choice', async () => {
  await openScoreSheet(3);

  expect(screen.queryByLabelText('Fairway')).toBeNull();
});

test('"Other" offers up to 15 strokes and the total follows', async () => {
  await openScoreSheet();

  fireEvent.press(getChoice('Strokes', 'Other score'));
  fireEvent.press(getChoice('Strokes', '15'));

  expect(await screen.findByText('Total 15 (+11) thru 1')).toBeVisible();
});

test('putts that do not fit the strokes are disabled', async () => {
  await openScoreSheet();

  fireEvent.press(getChoice('Strokes', '3, Birdie'));
  await screen.findByText('Total 3 (−1) thru 1');

  expect(getChoice('Putts', '3')).toBeDisabled();
  expect(getChoice('Putts', '2')).toBeEnabled();
});

test('clearing a score makes the hole unscored', async () => {
  await openScoreSheet();
  fireEvent.press(getChoice('Strokes', '4, Par'));

  fireEvent.press(await screen.findByRole('button', { name: 'Clear score' }));

  expect(await screen.findByText('No holes scored yet')).toBeVisible();
});

test('undo restores a cleared score', async () => {
  await openScoreSheet();
  fireEvent.press(getChoice('Strokes', '5, Bogey'));
  fireEvent.press(await screen.findByRole('button', { name: 'Clear score' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Total 5 (+1) thru 1')).toBeVisible();
});

test('a score that cannot be stored is reported and not shown as entered', async () => {
  await openScoreSheet();
  const { setItem } = AsyncStorage;
  AsyncStorage.setItem = () => Promise.reject(new Error('Disk full'));
  addCleanup(() => (AsyncStorage.setItem = setItem));

  fireEvent.press(getChoice('Strokes', '4, Par'));

  expect(await screen.findByText(/^This wasn’t saved/)).toBeVisible();
  expect(getChoice('Strokes', '4, Par')).not.toBeChecked();
});

test('an invitee’s scorecard has only their own cells', async () => {
  const { app, round } = await createGroupRound({ isOwner: false });

  app.render(<ScorecardGrid round={round} />);

  expect(screen.getAllByRole('button', { name: /hole 1:/ })).toHaveLength(1);
});

test.each([
  ['partner', 'Leave round'],
  [null, 'Finish round'],
])('an invitee of a round whose owner is %s is offered "%s"', async (ownerId, expectedLabel) => {
  const app = await createRoundApp();
  const roundId = await startTestRound();
  await waitUntilSent();
  Object.assign(app.rounds.getRound(roundId), { ownerId, revision: 2 });

  app.render(<ScorecardScreen />);

  await waitFor(() => expect(getActiveRound()?.ownerId).toBe(ownerId));
  expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
});

test('the delete confirmation names the partners but not the guests', async () => {
  const { app, round } = await createGroupRound();

  app.render(<DeleteRoundDialog round={round} onDone={jest.fn()} onCancel={jest.fn()} />);

  expect(screen.getByText('It is also deleted for Sora.')).toBeVisible();
});
