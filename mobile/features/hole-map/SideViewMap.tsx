import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Schemas } from '@/lib/api';
import type { Size } from '@/lib/golf/label-layout';
import { measureBearingDeg } from '@/lib/golf/projection';
import type { Position } from '@/lib/golf/types';
import { durations, imageryColors, mapSizes, radii, spacing, ThemeProvider } from '@/lib/theme';

import { createMapPlane, fitCamera } from './camera';
import { listCornerRectangles, OVERLAY_BOTTOM_MARGIN, type CornerSizes } from './framing';
import { HoleOutlines } from './HoleOutlines';
import { MapContext } from './map-context';
import { MapAttribution } from './MapAttribution';
import { MapImage } from './MapImage';
import { MapOverlays } from './MapOverlays';

const SIDE_MARGIN = spacing.xxl;
/** The share of the height that is kept free for the caption, ball flights and their labels. */
const TOP_MARGIN_RATIO = 0.45;
const MAX_SCALE = 4;

interface SideViewMapProps {
  /** Without it, `children` are drawn on plain turf. */
  holeMap: Schemas['HoleMap'] | undefined;
  attribution: string | undefined;
  /** Runs from left to right. It must not be empty. */
  route: readonly Position[];
  framedPositions: readonly Position[];
  caption: ReactNode;
  /** `MapShapes`, `MapMarker` and `MapLabels` elements. */
  children: ReactNode;
}

/** A card that shows a hole with the tee at the left. It takes no gestures, so its page scrolls. */
export function SideViewMap(props: SideViewMapProps) {
  const [width, setWidth] = useState(0);
  return (
    <ThemeProvider mode="dark">
      <View
        testID="side-view-map"
        style={styles.card}
        // A screen that another one covers can be laid out with no size.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {width > 0 && (
          <MeasuredMap viewport={{ width, height: mapSizes.sideViewHeight }} {...props} />
        )}
      </View>
    </ThemeProvider>
  );
}

function orientRoute(route: readonly Position[]): { centre: Position; bearingDeg: number } {
  const [start, end] = [route[0], route.at(-1)];
  if (!start || !end) throw new RangeError('route is empty');
  return { centre: start, bearingDeg: measureBearingDeg(start, end) - 90 };
}

function MeasuredMap(props: SideViewMapProps & { viewport: Size }) {
  const { holeMap, attribution, route, framedPositions, caption, viewport, children } = props;
  const [cornerSizes, setCornerSizes] = useState<CornerSizes>({});
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const orientation = orientRoute(route);
  const plane = createMapPlane(orientation);

  const top = viewport.height * TOP_MARGIN_RATIO;
  const area = {
    x: SIDE_MARGIN,
    y: top,
    width: viewport.width - 2 * SIDE_MARGIN,
    height: viewport.height - top - OVERLAY_BOTTOM_MARGIN - spacing.lg,
  };
  const { x, y, scale } = fitCamera(framedPositions.map(plane.convertToPoint), area, MAX_SCALE);
  const camera = useMemo(() => ({ x, y, scale }), [x, y, scale]);
  const liveCamera = useSharedValue(camera);
  const isGestureActive = useSharedValue(false);
  useEffect(
    () => liveCamera.set(withTiming(camera, { duration: durations.slow })),
    [camera, liveCamera],
  );
  const obstacles = listCornerRectangles(cornerSizes, viewport);

  return (
    <MapContext value={{ plane, viewport, camera, liveCamera, isGestureActive, obstacles }}>
      {holeMap && (
        <>
          {!isImageLoaded && <HoleOutlines geometry={holeMap.geometry} />}
          <MapImage
            testID="fairway-image"
            image={holeMap.assets.fairwayImage}
            mapBearingDeg={orientation.bearingDeg}
            onLoad={() => setIsImageLoaded(true)}
          />
          {isImageLoaded && (
            <MapImage
              testID="green-image"
              image={holeMap.assets.greenImage}
              mapBearingDeg={orientation.bearingDeg}
            />
          )}
        </>
      )}
      {children}
      {holeMap && (
        <MapAttribution kind={holeMap.assets.fairwayImage.kind} attribution={attribution} />
      )}
      <MapOverlays
        content={{ topLeft: caption }}
        onCornerResize={(corner, size) => setCornerSizes((sizes) => ({ ...sizes, [corner]: size }))}
      />
    </MapContext>
  );
}

const styles = StyleSheet.create({
  card: {
    height: mapSizes.sideViewHeight,
    overflow: 'hidden',
    backgroundColor: imageryColors.turf,
    borderRadius: radii.md,
  },
});
