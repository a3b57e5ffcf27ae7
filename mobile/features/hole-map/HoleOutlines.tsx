import type { HoleGeometry } from '@/lib/golf/types';
import { imageryColors } from '@/lib/theme';

import { MapPolygon, MapShapes } from './MapShapes';

/** The hole in flat colours, in place of an image that has not loaded. */
export function HoleOutlines({
  geometry: { fairways, hazards, greens },
}: {
  geometry: HoleGeometry;
}) {
  const areas = [
    ...fairways.map((outline) => ({ outline, fill: imageryColors.turfLight })),
    ...hazards.map(({ outline, type }) => ({
      outline,
      fill: type === 'water' ? imageryColors.pond : imageryColors.sand,
    })),
    ...greens.map(({ outline }) => ({ outline, fill: imageryColors.green })),
  ];
  return (
    <MapShapes>
      {areas.map(
        ({ outline, fill }, index) =>
          outline && <MapPolygon key={index} outline={outline} fill={fill} />,
      )}
    </MapShapes>
  );
}
