import type { SharedValue } from 'react-native-reanimated';

import { FlagMarker, MapLabels, MapShapes } from '@/features/hole-map';
import type { Shot } from '@/features/rounds';
import { ShotMarker, useShotLabels, type ShotTarget } from '@/features/shots';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import { findArcPoint, type Flight } from './timeline';
import { Tracer } from './Tracer';

interface ReplayMarksProps {
  shots: Shot[];
  flights: Flight[];
  target: ShotTarget | undefined;
  timeMs: SharedValue<number>;
  step: number;
}

export function ReplayMarks({ shots, flights, target, timeMs, step }: ReplayMarksProps) {
  const { t } = useTranslation('holeView');
  const labelProps = useShotLabels({
    shots: flights.slice(0, step),
    markPositions: shots,
    flagPosition: target?.position,
    findLabelCentre: (start, end, { isPutt }, height) => {
      const apex = findArcPoint(start, end, isPutt, 0.5);
      return { x: apex.x, y: apex.y - height / 2 - spacing.sm };
    },
  });
  return (
    <>
      <MapShapes>
        {flights.map((flight, index) => (
          <Tracer key={index} flight={flight} timeMs={timeMs} />
        ))}
      </MapShapes>
      {target && (
        <FlagMarker {...target} label={t(target.isPin ? 'markers.pin' : 'markers.centre')} />
      )}
      {shots.slice(0, step + 1).map((shot) => (
        <ShotMarker key={shot.id} position={shot} number={shot.seq} />
      ))}
      <MapLabels {...labelProps} />
    </>
  );
}
