import { hoursToMilliseconds } from 'date-fns';

import { downloadCourse, loadCoursePackage } from '@/features/downloads';
import { canCoverRound, findValidPass } from '@/features/passes';
import { getActiveRound, getRound, startRound, type Round } from '@/features/rounds';
import { isOnCourse } from '@/lib/golf/boundary';

import type { LinkContext } from './link-context';
import type { StartFailure, WatchMessages } from './protocol';

const REMEMBERED_ROUND_COUNT = 20;
/** A round that this phone first sees later than this was not started with the watch connected. */
const MAX_NEW_ROUND_AGE_MS = 60_000;
/** Joining an older, forgotten round would use a day pass whose 24 hours are mostly over. */
const MAX_JOINABLE_ROUND_AGE_MS = hoursToMilliseconds(12);

function findActiveRoundWithin(maxAgeMs: number): Round | null {
  const round = getActiveRound();
  return round && Date.now() - Date.parse(round.startedAt) <= maxAgeMs ? round : null;
}

export function findJoinableRound(): Round | null {
  return findActiveRoundWithin(MAX_JOINABLE_ROUND_AGE_MS);
}

/** True if a pass covers the joinable round, or else a round that starts now. */
export function hasPass({ passStore }: LinkContext): boolean {
  const { status } = passStore.state.getState();
  const round = findJoinableRound();
  return status !== null && canCoverRound(status, round ? Date.parse(round.startedAt) : Date.now());
}

/** Returns the active round if the watch is used in it and its pass has not been refunded. */
export async function findWatchRound({
  passStore,
  watchRoundIds,
}: LinkContext): Promise<Round | null> {
  const roundIds = await watchRoundIds.read();
  const round = getActiveRound();
  const { status } = passStore.state.getState();
  const isCovered = round && status && findValidPass(status, Date.parse(round.startedAt));
  return isCovered && roundIds?.includes(round.id) ? round : null;
}

async function admitWatch(
  { passStore, watchRoundIds }: LinkContext,
  round: Round,
): Promise<boolean> {
  if (!(await passStore.coverRound(round))) return false;
  const otherIds = ((await watchRoundIds.read()) ?? []).filter((id) => id !== round.id);
  await watchRoundIds.write([round.id, ...otherIds].slice(0, REMEMBERED_ROUND_COUNT));
  return true;
}

/** Brings a connected watch into a round that has just started on the phone. */
export async function admitWatchToNewRound(context: LinkContext): Promise<void> {
  const round = findActiveRoundWithin(MAX_NEW_ROUND_AGE_MS);
  if (!round) return;
  if ((await context.services.watchTransport.getStatus()) !== 'connected') return;
  // A round without GPS maps gives the watch nothing to show, so it uses no pass.
  const { holeMaps } = await loadCoursePackage(context.services, round.courseId);
  const isMapped = holeMaps.some((map) =>
    round.nines.some((nine) => nine.layoutId === map.layoutId),
  );
  if (isMapped) await admitWatch(context, round);
}

/** Prefers the joinable round, so a repeated request never starts a second round. */
export async function startWatchRound(
  context: LinkContext,
  { choice, position }: WatchMessages['startRequest'],
): Promise<StartFailure | null> {
  const courseId = findJoinableRound()?.courseId ?? choice?.courseId;
  if (!courseId) return 'phoneError';
  const { course } = await loadCoursePackage(context.services, courseId);
  if (!isOnCourse(position, course)) return 'offCourse';
  if (!hasPass(context)) return 'noPass';

  const round =
    findJoinableRound() ?? (choice && getRound(await startRound({ ...choice, course, position })));
  if (!round) return 'phoneError';
  // No screen may be open to start the download. The app resumes an interrupted one.
  downloadCourse(context.services, courseId).catch(() => {});
  return (await admitWatch(context, round)) ? null : 'noPass';
}
