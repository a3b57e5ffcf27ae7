import type { Schemas } from '@/lib/api';
import { listTees } from '@/lib/golf/layouts';
import { HOLES_PER_NINE } from '@/lib/golf/scoring';

export type Course = Schemas['CourseDetail'];
type Layout = Schemas['LayoutSummary'];

const PREFERRED_TEE = 'White';

/** What the golfer has chosen so far. Anything missing or no longer valid takes its default. */
export interface RoundChoices {
  layoutIds?: (string | null)[];
  tee?: string;
  startHole?: number;
}

export interface RoundPlan {
  /** One item for each nine; null on a course without layouts. */
  layoutIds: (string | null)[];
  layouts: Layout[];
  holeCount: number;
  tees: string[];
  tee: string | null;
  startHole: number;
}

function resolveLayoutIds({ layouts, holeCount }: Course, choices: RoundChoices) {
  const courseLayoutIds = layouts.length > 0 ? layouts.map(({ id }) => id) : [null];
  if (choices.layoutIds?.every((id) => courseLayoutIds.some((other) => other === id))) {
    return choices.layoutIds;
  }
  if (layouts.length > 0) return courseLayoutIds.slice(0, 2);
  return holeCount === HOLES_PER_NINE ? [null] : [null, null];
}

export function resolvePlan(course: Course, choices: RoundChoices): RoundPlan {
  const layoutIds = resolveLayoutIds(course, choices);
  const layouts = layoutIds.flatMap((id) => course.layouts.filter((layout) => layout.id === id));
  const holeCount = layoutIds.length * HOLES_PER_NINE;
  const ratedTees = layouts.flatMap(({ teeRatings }) => teeRatings.map(({ tee }) => tee));
  const tees = [...new Set([...layouts.flatMap(listTees), ...ratedTees])];
  const tee = [choices.tee, PREFERRED_TEE, ...tees].find((name) => name && tees.includes(name));
  const { startHole = 1 } = choices;
  return {
    layoutIds,
    layouts,
    holeCount,
    tees,
    tee: tee ?? null,
    startHole: startHole <= holeCount ? startHole : 1,
  };
}
