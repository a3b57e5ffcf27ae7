import { loadCoursePackage, loadGrid, type CoursePackage } from '@/features/downloads';
import { getCurrentHole, type Round, type RoundHole } from '@/features/rounds';
import { useSettings } from '@/features/settings';
import type { Schemas } from '@/lib/api';

import { describeCourse } from './course-offer';
import type { LinkContext } from './link-context';
import { findJoinableRound, hasPass } from './round-start';

type MappedHole = RoundHole & { map: Schemas['HoleMap'] | undefined };

function listHolesInPlayOrder(round: Round, { holeMaps }: CoursePackage): MappedHole[] {
  return round.playOrder
    .flatMap((number) => round.holes.filter((hole) => hole.number === number))
    .map((hole) => ({
      ...hole,
      map: holeMaps.find(
        (map) => map.layoutId === hole.layoutId && map.holeNumber === hole.layoutHoleNumber,
      ),
    }));
}

/** Lists only the round's own layouts, so that the watch joins no round without maps. */
async function describeActiveRound({ services }: LinkContext, { id, courseId, nines }: Round) {
  const course = describeCourse(await loadCoursePackage(services, courseId));
  const layouts = course.layouts.filter((layout) =>
    nines.some((nine) => nine.layoutId === layout.id),
  );
  return { id, course: { ...course, layouts } };
}

export async function publishStatus(context: LinkContext): Promise<void> {
  const round = findJoinableRound();
  const activeRound = round && (await describeActiveRound(context, round));
  await context.publish('status', { isSignedIn: true, hasPass: hasPass(context), activeRound });
}

/** The watch shows no imagery, so it gets only the shapes that distances need. */
export async function publishRound(
  { services, publish }: LinkContext,
  round: Round | null,
): Promise<void> {
  if (!round) return publish('round', null);
  const holes = listHolesInPlayOrder(round, await loadCoursePackage(services, round.courseId));
  const { unit, autoAdvance } = useSettings.getState();
  await publish('round', {
    id: round.id,
    startedAtMs: Date.parse(round.startedAt),
    timeZone: round.timeZone,
    tee: round.tee,
    unit,
    isCompetition: round.isCompetition,
    isAutoAdvance: autoAdvance,
    currentHole: getCurrentHole(round),
    holes: holes.map(({ number, par, layoutId, layoutHoleNumber, map }) => ({
      number,
      par,
      layoutId,
      layoutHoleNumber,
      geometry: map
        ? {
            lineOfPlay: map.geometry.lineOfPlay,
            tees: map.geometry.tees,
            greens: map.geometry.greens,
          }
        : null,
    })),
  });
}

/** `publishedKeys` remembers the grids that were sent, so that they are not read again. */
export async function publishTerrain(
  { services, publish }: LinkContext,
  round: Round,
  publishedKeys: Set<string>,
): Promise<void> {
  if (round.isCompetition) return;
  const holes = listHolesInPlayOrder(round, await loadCoursePackage(services, round.courseId));
  for (const { number, map } of holes) {
    const url = map?.assets.terrainGridUrl;
    const key = `${round.id} ${number} ${url}`;
    if (!url || publishedKeys.has(key)) continue;
    // Until a later call succeeds, the watch interpolates the stored elevations, as the phone does.
    const grid = await loadGrid(services, url).catch(() => null);
    if (!grid) return;
    await publish(`terrain-${number}`, { roundId: round.id, grid });
    publishedKeys.add(key);
  }
}
