import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { IconButton, Row } from '@/components/ui';
import type { Point } from '@/lib/golf/plane';
import type { Green, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { greenColors, imageryColors, sizes, slopeColors, useTheme } from '@/lib/theme';

import { formatArrows, formatRings, formatSideFaces, listSideFaces, type Camera } from './camera';
import { CameraPath } from './CameraPath';
import { formatApproachMarker, formatCup, formatFlag, formatStaff } from './markers';
import { smoothOutline } from './outline';
import { createVertexLookup, type SlopeGrid, type SlopeMap, type Vertex } from './slope-map';
import { useGreenCamera } from './use-green-camera';

interface GreenCanvasProps {
  green: Green;
  outline: Position[];
  pin: Position | null;
  grid: SlopeGrid | null;
  slopeMap: SlopeMap | null;
  size: Point;
  isTilted: boolean;
}

interface LayerProps {
  camera: DerivedValue<Camera>;
}

/** Covers the whole canvas except the green, which clips the slope layers to its outline. */
function formatSurround(rings: Vertex[][], camera: Camera): string {
  'worklet';
  const { x, y } = camera.screenCentre;
  return `M0 0h${2 * x}v${2 * y}H0Z${formatRings(rings, camera)}`;
}

const MOWING_WIDTH = 22;

/** Stripes in both diagonal directions, for a green that shows no slopes. */
function MowingPattern({ size: { x: width, y: height } }: { size: Point }) {
  const spacing = 2 * Math.SQRT2 * MOWING_WIDTH;
  const stripeCount = Math.ceil((width + 2 * height) / spacing);
  const offsets = Array.from({ length: stripeCount }, (_, index) => index * spacing - height);
  return [height, -height].map((run) => (
    <Path
      key={run}
      d={offsets.map((x) => `M${x} 0l${run} ${height}`).join('')}
      stroke={greenColors.mowingLine}
      strokeWidth={MOWING_WIDTH}
    />
  ));
}

export function GreenCanvas(props: GreenCanvasProps) {
  const { green, outline, pin, grid, slopeMap, size, isTilted } = props;
  const { t } = useTranslation('green');
  const { colors } = useTheme();
  const getVertex = useMemo(() => createVertexLookup(green, grid), [green, grid]);
  const ring = useMemo(() => smoothOutline(outline).map(getVertex), [outline, getVertex]);
  const { camera, gesture, turnCamera } = useGreenCamera(ring, size, isTilted);

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t(slopeMap ? 'slopeMap' : 'outline')}>
          <Svg width={size.x} height={size.y}>
            <CameraPath
              camera={camera}
              shape={[ring]}
              formatShape={formatRings}
              fill={slopeMap ? greenColors.noData : greenColors.turf}
            />
            {slopeMap ? (
              <SlopeLayers camera={camera} slopeMap={slopeMap} />
            ) : (
              <MowingPattern size={size} />
            )}
            <CameraPath
              camera={camera}
              shape={[ring]}
              formatShape={formatSurround}
              fill={colors.background}
              fillRule="evenodd"
            />
            <CameraPath
              camera={camera}
              shape={listSideFaces(ring)}
              formatShape={formatSideFaces}
              fill={greenColors.side}
              stroke={greenColors.side}
            />
            <CameraPath
              camera={camera}
              shape={[ring]}
              formatShape={formatRings}
              fill="none"
              stroke={greenColors.fringe}
              strokeWidth={2 * sizes.borderStrong}
            />
            <CameraPath
              camera={camera}
              shape={getVertex(green.front)}
              formatShape={formatApproachMarker}
              fill={colors.text}
              stroke={colors.background}
              strokeWidth={sizes.borderStrong}
            />
            <Target camera={camera} vertex={getVertex(pin ?? green.centre)} hasFlag={!!pin} />
          </Svg>
        </View>
      </GestureDetector>
      {isTilted && (
        <Row justify="space-between" style={styles.turnButtons}>
          <IconButton icon="arrow-undo" label={t('turnLeft')} onPress={() => turnCamera(-1)} />
          <IconButton icon="arrow-redo" label={t('turnRight')} onPress={() => turnCamera(1)} />
        </Row>
      )}
    </View>
  );
}

function SlopeLayers({ camera, slopeMap }: LayerProps & { slopeMap: SlopeMap }) {
  return (
    <>
      {slopeMap.bands.map((rings, index) => (
        <CameraPath
          key={index}
          camera={camera}
          shape={rings}
          formatShape={formatRings}
          fill={slopeColors[index]}
          fillRule="evenodd"
        />
      ))}
      <CameraPath
        camera={camera}
        shape={slopeMap.contourLines}
        formatShape={formatRings}
        fill="none"
        stroke={greenColors.contour}
      />
      <CameraPath
        camera={camera}
        shape={slopeMap.arrows}
        formatShape={formatArrows}
        fill={greenColors.arrow}
        stroke={greenColors.arrow}
        strokeWidth={sizes.borderStrong}
      />
    </>
  );
}

function Target({ camera, vertex, hasFlag }: LayerProps & { vertex: Vertex; hasFlag: boolean }) {
  const placement = { camera, shape: vertex, strokeLinecap: 'round' } as const;
  const { black, flag, line } = imageryColors;
  return (
    <>
      <CameraPath {...placement} formatShape={formatCup} fill={black} stroke={line} />
      {hasFlag && (
        <>
          <CameraPath
            {...placement}
            formatShape={formatStaff}
            stroke={black}
            strokeWidth={2 * sizes.borderStrong}
          />
          <CameraPath {...placement} formatShape={formatFlag} fill={flag} stroke={line} />
          <CameraPath
            {...placement}
            formatShape={formatStaff}
            stroke={line}
            strokeWidth={sizes.borderStrong}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  turnButtons: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
