import type { HoleReference } from '@/lib/golf/pins';

import type { CoursePackage } from './course-files';

/** Lists each asset once: those of `priorityHoles` in their order, then the other holes'. */
export function listAssetUrls(
  { holeMaps }: CoursePackage,
  priorityHoles: readonly HoleReference[],
): string[] {
  const priorityMaps = priorityHoles.flatMap((hole) =>
    holeMaps.filter((map) => map.layoutId === hole.layoutId && map.holeNumber === hole.holeNumber),
  );
  const urls = [...priorityMaps, ...holeMaps].flatMap(({ assets }) => [
    assets.fairwayImage.url,
    assets.terrainGridUrl,
    assets.greenImage.url,
    ...assets.slopeGrids.map(({ url }) => url),
  ]);
  return [...new Set(urls.filter((url) => url !== null))];
}
