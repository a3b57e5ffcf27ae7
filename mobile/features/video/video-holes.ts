import type { Round } from '@/features/rounds';

/** The holes that a video can show, in playing order: those with shots and a layout. */
export function listVideoHoles({ playOrder, holes, shots }: Round): number[] {
  return playOrder.filter(
    (number) =>
      shots.some(({ hole }) => hole === number) &&
      holes.some((hole) => hole.number === number && hole.layoutId !== null),
  );
}
