import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlagMarker, MapCircle, MapLine, MapMarker, MapShapes } from '@/features/hole-map';
import { selectAccuracyM, useLocation } from '@/features/location';
import type { Shot } from '@/features/rounds';
import { useSettings } from '@/features/settings';
import { ShotMarks } from '@/features/shots';
import { listArcs } from '@/lib/golf/arcs';
import type { ElevatedPosition, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { imageryColors, mapSizes, radii } from '@/lib/theme';

import { useHole } from './hole-context';
import { HoleLabels } from './HoleLabels';
import { useOrigin } from './use-origin';

const SOLID_LINE = { stroke: imageryColors.line, strokeWidth: mapSizes.line };
const DASHED_LINE = { ...SOLID_LINE, strokeDasharray: mapSizes.lineDash };
const ARC_LINE = {
  stroke: imageryColors.arc,
  strokeWidth: mapSizes.thinLine,
  strokeDasharray: mapSizes.arcDash,
};

function AccuracyCircle({ centre }: { centre: Position }) {
  const radiusM = useLocation(selectAccuracyM) ?? 0;
  return <MapCircle centre={centre} radiusM={radiusM} fill={imageryColors.playerHalo} />;
}

function OriginMarker({ position, kind }: { position: Position; kind: 'player' | 'tee' }) {
  const { t } = useTranslation('holeView');
  const size = { width: mapSizes[kind], height: mapSizes[kind] };
  return (
    <MapMarker position={position} label={t(`markers.${kind}`)} {...size}>
      <View style={[styles[kind], size]} />
    </MapMarker>
  );
}

interface HoleMarksProps {
  shots: readonly Shot[];
  /** The point that the golfer tapped. */
  measuredPosition: Position | null;
}

/** Everything that is drawn on the hole. It is rendered after the distances have been shown. */
export function HoleMarks(props: HoleMarksProps) {
  const origin = useDeferredValue(useOrigin(), null);
  return <MemoizedMarks origin={origin} {...props} />;
}

function Marks(props: HoleMarksProps & { origin: ElevatedPosition | null }) {
  const { shots, measuredPosition, origin } = props;
  const { t } = useTranslation('holeView');
  const { pin, target, tee } = useHole();
  const unit = useSettings((settings) => settings.unit);
  const kind = origin === tee ? 'tee' : 'player';

  return (
    <>
      <MapShapes>
        {origin &&
          listArcs(unit).map(({ distance, radiusM }) => (
            <MapCircle key={distance} centre={origin} radiusM={radiusM} {...ARC_LINE} />
          ))}
        {origin && kind === 'player' && <AccuracyCircle centre={origin} />}
        {origin && <MapLine start={origin} end={measuredPosition ?? target} {...SOLID_LINE} />}
        {measuredPosition && <MapLine start={measuredPosition} end={target} {...DASHED_LINE} />}
      </MapShapes>
      <ShotMarks shots={shots} />
      <FlagMarker
        position={target}
        isPin={!!pin}
        label={t(pin ? 'markers.pin' : 'markers.centre')}
      />
      {measuredPosition && (
        <MapMarker
          position={measuredPosition}
          label={t('markers.target')}
          width={mapSizes.target}
          height={mapSizes.target}
        >
          <View style={styles.targetRing} />
          <View style={styles.targetDot} />
        </MapMarker>
      )}
      {origin && <OriginMarker position={origin} kind={kind} />}
      <HoleLabels shotPositions={shots} origin={origin} measuredPosition={measuredPosition} />
    </>
  );
}

const MemoizedMarks = memo(Marks);

const styles = StyleSheet.create({
  player: {
    backgroundColor: imageryColors.player,
    borderColor: imageryColors.line,
    borderRadius: radii.full,
    borderWidth: mapSizes.playerRing,
  },
  tee: {
    backgroundColor: imageryColors.line,
    borderColor: imageryColors.black,
    borderRadius: mapSizes.playerRing,
    borderWidth: mapSizes.line,
  },
  targetRing: {
    ...StyleSheet.absoluteFill,
    borderColor: imageryColors.target,
    borderRadius: radii.full,
    borderWidth: mapSizes.line,
  },
  targetDot: {
    width: mapSizes.targetDot,
    height: mapSizes.targetDot,
    backgroundColor: imageryColors.line,
    borderRadius: radii.full,
  },
});
