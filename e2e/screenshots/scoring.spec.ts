import { expect, getHole, test, type Account } from '../support';
import { findCourseId } from '../support/courses';
import { getButton } from '../support/locators';
import { addGuests, createStamp, startRound } from '../support/rounds';
import { addGuest, enterScore, fetchActiveRound, getCell, selectChoice } from '../support/scoring';

const GUEST_NAMES = ['김지훈', 'Christopher Featherstonehaugh'];
const SCORES_TO_PAR = [1, 0, 0, -1, 2, 0, 1, -2, 6, 0, 1];

async function playElevenHoles(golfer: Account, roundId: string, guestNames: string[]) {
  await addGuests(golfer, roundId, guestNames);
  const { players = [], nines = [] } = (await fetchActiveRound(golfer)) ?? {};
  const pars = nines.flatMap((nine) => nine.pars).slice(0, SCORES_TO_PAR.length);
  const scores = players.flatMap(({ id }, playerIndex) =>
    pars.map((par, index) => ({
      playerId: id,
      hole: index + 1,
      strokes: par + (SCORES_TO_PAR[(index + 3 * playerIndex) % pars.length] ?? 0),
      putts: null,
      penalties: 0,
      fairwayHit: 'na' as const,
      missDirection: null,
    })),
  );
  await golfer.api.put('/rounds/{round_id}/scores', {
    path: { round_id: roundId },
    body: { scores, stamp: createStamp() },
  });
}

test('start round', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: `/course/${course.id}/start` });
  await addGuest(phone.page, 'Jun');
  await phone.screenshot('start-round');
  await getButton(phone.page, 'Add guest').click();
  await getButton(phone.page, 'Add').click();
  await phone.screenshot('start-round-guest', { variants: false });
});

test('start round off a score-only course, during another round', async ({
  launchApp,
  course,
  golfer,
}) => {
  await startRound(golfer, course);
  const courseId = await findCourseId(golfer, 'Maple Hollow');
  const phone = await launchApp({ path: `/course/${courseId}/start` });
  await expect(phone.page.getByText('Move onto the course to start')).toBeVisible();
  await phone.screenshot('start-round-score-only');
});

test('score entry', async ({ launchApp, course, golfer }) => {
  await playElevenHoles(golfer, await startRound(golfer, course), GUEST_NAMES);
  const phone = await launchApp({ path: '/round' });
  await getButton(phone.page, 'Enter score').click();
  await selectChoice(phone.page, 'Strokes', getHole(course, 12).par);
  await selectChoice(phone.page, 'Putts', 2);
  await phone.screenshot('score-entry');
  await phone.page.getByRole('radio', { name: 'Other score' }).click();
  await phone.screenshot('score-entry-all-strokes', { variants: false });
});

test('scorecard of a group, and finishing', async ({ launchApp, course, golfer }) => {
  await playElevenHoles(golfer, await startRound(golfer, course), GUEST_NAMES);
  const phone = await launchApp({ path: '/round/scorecard' });
  await expect(getCell(phone.page, 'You', 1)).toBeVisible();
  await phone.screenshot('scorecard-group');
  await getButton(phone.page, 'Discard round').scrollIntoViewIfNeeded();
  await phone.screenshot('scorecard-options', { variants: false });
  await getButton(phone.page, 'Finish round').click();
  await phone.screenshot('finish-round');
});

test('waiting and refused changes', async ({ launchApp, course, golfer }) => {
  const roundId = await startRound(golfer, course);
  await playElevenHoles(golfer, roundId, []);
  const phone = await launchApp({ path: '/round/scorecard' });
  await expect(getCell(phone.page, 'You', 1)).toBeVisible();
  await phone.setOnline(false);
  await enterScore(phone.page, 12, getHole(course, 12).par);
  await enterScore(phone.page, 13, getHole(course, 13).par + 1);
  await phone.screenshot('scorecard-offline');
  await getButton(phone.page, '2 changes waiting').click();
  await phone.screenshot('unsent-changes', { variants: false });
  await golfer.api.delete('/rounds/{round_id}', { path: { round_id: roundId } });
  await phone.setOnline(true);
  await expect(phone.page.getByText('This round was deleted.')).toHaveCount(2);
  await phone.screenshot('unsent-changes-refused');
});
