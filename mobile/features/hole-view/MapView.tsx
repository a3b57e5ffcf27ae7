import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useState } from 'react';

import { IconButton } from '@/components/ui';
import { DownloadProgress } from '@/features/downloads';
import { HoleMap, MapPanel, type SwipeStep } from '@/features/hole-map';
import { SyncStatus, type Shot } from '@/features/rounds';
import { listGreenPositions } from '@/lib/golf/green-distances';
import { buildRemainingRoute } from '@/lib/golf/hazards';
import type { Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';

import { CompetitionBadge } from './CompetitionBadge';
import { DistancePanel } from './DistancePanel';
import { GreenSwitch } from './GreenSwitch';
import { useHole } from './hole-context';
import { HoleAdvice } from './HoleAdvice';
import { HoleMarks } from './HoleMarks';
import { HoleStatus } from './HoleStatus';
import { useIsCompact } from './use-is-compact';
import { useFramedOrigin } from './use-origin';
import { HoleWeatherChip } from './WeatherChip';

interface MapViewProps {
  shots?: readonly Shot[];
  onSwipe: (step: SwipeStep) => void;
}

function HoleMapView({ shots = [], onSwipe }: MapViewProps) {
  const { t } = useTranslation('holeView');
  const { course, holeMap, green, usesGps } = useHole();
  const { greens, lineOfPlay } = holeMap.geometry;
  const framedOrigin = useFramedOrigin();
  const [measuredPosition, setMeasuredPosition] = useState<Position | null>(null);

  // A short screen has no room below the distance panel, so two controls become icons at the right.
  const isCompact = useIsCompact();
  const controls = (
    <>
      {usesGps && <SyncStatus isIconOnly={isCompact} />}
      <GreenSwitch isIconOnly={isCompact} />
    </>
  );
  const downloadProgress = <DownloadProgress courseId={course.id} />;
  const topLeft = (
    <>
      <DistancePanel />
      <HoleAdvice variant="panel" />
      <CompetitionBadge />
    </>
  );
  const topRight = (
    <>
      <HoleWeatherChip />
      {isCompact && downloadProgress}
    </>
  );
  const bottomLeft = (
    <>
      {!isCompact && downloadProgress}
      {!isCompact && controls}
      <MapPanel>
        <HoleStatus />
      </MapPanel>
    </>
  );
  const bottomRight = (
    <>
      {measuredPosition && (
        <IconButton
          icon="close"
          label={t('measure.clear')}
          onPress={() => setMeasuredPosition(null)}
        />
      )}
      {isCompact && controls}
    </>
  );

  return (
    <HoleMap
      holeMap={holeMap}
      attribution={course.attribution}
      framedPositions={[
        ...buildRemainingRoute(framedOrigin, green.centre, lineOfPlay),
        ...greens.flatMap(listGreenPositions),
      ]}
      greenPositions={listGreenPositions(green)}
      overlays={{ topLeft, topRight, bottomLeft, bottomRight }}
      draggablePosition={measuredPosition}
      onDrag={setMeasuredPosition}
      onTap={setMeasuredPosition}
      onSwipe={onSwipe}
    >
      <HoleMarks shots={shots} measuredPosition={measuredPosition} />
    </HoleMap>
  );
}

/** Every change to the round, such as a score, rebuilds `shots`, so they are compared by value. */
export const MapView = memo(
  HoleMapView,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);
