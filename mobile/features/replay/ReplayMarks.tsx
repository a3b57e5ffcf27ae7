import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { FlagMarker, MapLabels, MapMarker, MapShapes } from '@/features/hole-map';
import type { Shot } from '@/features/rounds';
import { ShotMarker, useShotLabels, type ShotTarget } from '@/features/shots';
import { useTranslation } from '@/lib/i18n';
import { imageryColors, mapSizes, radii, spacing } from '@/lib/theme';

import { findArcPoint, findShortGameIndex, type Flight } from './timeline';
import { Tracer } from './Tracer';

const DOT_SIZE = { width: mapSizes.targetDot, height: mapSizes.targetDot };

interface ReplayMarksProps {
  shots: Shot[];
  flights: Flight[];
  target: ShotTarget | undefined;
  timeMs: SharedValue<number>;
  step: number;
}

/**
 * Returns how many shots get a number and a label. In the final view of the whole hole, those of
 * the short game would cover each other and the flag.
 */
function countNumberedShots(flights: Flight[], step: number): number {
  const shortGameIndex = findShortGameIndex(flights);
  const hasLongAndShortShots = shortGameIndex > 0 && shortGameIndex < flights.length;
  return step > flights.length && hasLongAndShortShots ? shortGameIndex : step + 1;
}

export function ReplayMarks({ shots, flights, target, timeMs, step }: ReplayMarksProps) {
  const { t } = useTranslation(['holeView', 'shots']);
  const numberedCount = countNumberedShots(flights, step);
  const labelProps = useShotLabels({
    shots: flights.slice(0, Math.min(step, numberedCount)),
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
      {shots.slice(numberedCount, step + 1).map((shot) => (
        <MapMarker
          key={shot.id}
          position={shot}
          label={t('shots:shot', { number: shot.seq })}
          {...DOT_SIZE}
        >
          <View style={styles.dot} />
        </MapMarker>
      ))}
      {target && (
        <FlagMarker {...target} label={t(target.isPin ? 'markers.pin' : 'markers.centre')} />
      )}
      {shots.slice(0, numberedCount).map((shot) => (
        <ShotMarker key={shot.id} position={shot} number={shot.seq} />
      ))}
      <MapLabels {...labelProps} />
    </>
  );
}

const styles = StyleSheet.create({
  dot: { ...DOT_SIZE, backgroundColor: imageryColors.line, borderRadius: radii.full },
});
