import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { MapLine, MapMarker, MapShapes } from '@/features/hole-map';
import type { Shot } from '@/features/rounds';
import { listConsecutivePairs } from '@/lib/golf/plane';
import type { Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { imageryColors, mapSizes, radii } from '@/lib/theme';

interface ShotMarkerProps {
  position: Position;
  number: number;
  isSelected?: boolean;
}

export function ShotMarker({ position, number, isSelected }: ShotMarkerProps) {
  const { t } = useTranslation('shots');
  const size = { width: mapSizes.target, height: mapSizes.target };
  return (
    <MapMarker position={position} label={t('shot', { number })} {...size}>
      {isSelected && <View style={styles.ring} />}
      <View style={styles.dot}>
        <Text variant="smallStrong" color="onAccent" allowFontScaling={false}>
          {number}
        </Text>
      </View>
    </MapMarker>
  );
}

/** A hole's marks, numbered and joined. It must be inside a map. */
export function ShotMarks({ shots, selectedId }: { shots: readonly Shot[]; selectedId?: string }) {
  if (shots.length === 0) return null;
  return (
    <>
      <MapShapes>
        {listConsecutivePairs(shots).map(([start, end]) => (
          <MapLine
            key={start.id}
            start={start}
            end={end}
            stroke={imageryColors.target}
            strokeWidth={mapSizes.trail}
          />
        ))}
      </MapShapes>
      {shots.map((shot) => (
        <ShotMarker
          key={shot.id}
          position={shot}
          number={shot.seq}
          isSelected={shot.id === selectedId}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: mapSizes.shot,
    height: mapSizes.shot,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: imageryColors.target,
    borderColor: imageryColors.line,
    borderRadius: radii.full,
    borderWidth: mapSizes.line,
  },
  ring: {
    ...StyleSheet.absoluteFill,
    backgroundColor: imageryColors.scrim,
    borderColor: imageryColors.line,
    borderRadius: radii.full,
    borderWidth: mapSizes.line,
  },
});
