import { Fragment, startTransition, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui';
import type { Schemas } from '@/lib/api';
import type { Size } from '@/lib/golf/label-layout';
import type { Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { imageryColors, ThemeProvider } from '@/lib/theme';

import { createMapPlane } from './camera';
import { listCornerRectangles, type Corner, type CornerSizes } from './framing';
import { HoleOutlines } from './HoleOutlines';
import { ImageStatus, type ImageState } from './ImageStatus';
import { MapContext } from './map-context';
import { MapAttribution } from './MapAttribution';
import { MapBackdrop, MapImage } from './MapImage';
import { MapOverlays } from './MapOverlays';
import { useMapCamera } from './use-map-camera';
import { useMapGestures, type MapInteractions } from './use-map-gestures';

interface HoleMapProps extends MapInteractions {
  holeMap: Schemas['HoleMap'];
  attribution: string;
  /** Kept in view, clear of the overlays, until the user moves the camera. */
  framedPositions: readonly Position[];
  /** Framed by the zoom button, which does with one hand what a pinch does with two. */
  greenPositions: readonly Position[];
  overlays?: Partial<Record<Corner, ReactNode>>;
  /** `MapShapes`, `MapMarker` and `MapLabels` elements. */
  children?: ReactNode;
}

/** A hole's images with the tee at the bottom. Give it a `key` per hole to reset the camera. */
export function HoleMap(props: HoleMapProps) {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <ThemeProvider mode="dark">
      <View
        style={styles.container}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that another one covers can be laid out with no size.
          if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
        }}
      >
        {viewport && <MeasuredMap viewport={viewport} {...props} />}
      </View>
    </ThemeProvider>
  );
}

function MeasuredMap(props: HoleMapProps & { viewport: Size }) {
  const { viewport, holeMap, attribution, framedPositions, greenPositions, overlays } = props;
  const { assets, geometry } = holeMap;
  const { t } = useTranslation('holeMap');
  const { frame, kind } = assets.fairwayImage;
  const plane = useMemo(() => createMapPlane(frame), [frame]);
  const [cornerSizes, setCornerSizes] = useState<CornerSizes>({});
  const [imageState, setImageState] = useState<ImageState>('loading');
  const [attemptCount, setAttemptCount] = useState(0);
  const { camera, liveCamera, isGestureActive, isFitted, setUserCamera, zoomTo } = useMapCamera({
    plane,
    viewport,
    cornerSizes,
    framedPositions,
  });
  const map = useMemo(() => {
    const obstacles = listCornerRectangles(cornerSizes, viewport);
    return { plane, viewport, camera, liveCamera, isGestureActive, obstacles };
  }, [camera, cornerSizes, isGestureActive, liveCamera, plane, viewport]);
  const gesture = useMapGestures({ ...props, map, frame, isFitted, onCameraChange: setUserCamera });

  function reloadImages(): void {
    setImageState('loading');
    setAttemptCount(attemptCount + 1);
  }

  const bottomLeft = (
    <>
      <ImageStatus state={imageState} onRetry={reloadImages} />
      {overlays?.bottomLeft}
    </>
  );
  const bottomRight = (
    <>
      {overlays?.bottomRight}
      <IconButton
        icon={isFitted ? 'scan-outline' : 'navigate'}
        color={isFitted ? 'text' : 'accent'}
        label={t(isFitted ? 'zoomToGreen' : 'recentre')}
        onPress={() => (isFitted ? zoomTo(greenPositions) : setUserCamera(null))}
      />
    </>
  );

  return (
    <MapContext value={map}>
      <GestureDetector gesture={gesture}>
        <View testID="hole-map" collapsable={false} style={styles.canvas}>
          <Fragment key={attemptCount}>
            <MapBackdrop url={assets.fairwayImage.url} />
            {imageState !== 'loaded' && <HoleOutlines geometry={geometry} />}
            <MapImage
              testID="fairway-image"
              image={assets.fairwayImage}
              mapBearingDeg={frame.bearingDeg}
              onLoad={() => setImageState('loaded')}
              onError={() => setImageState('failed')}
            />
            <MapImage
              testID="green-image"
              image={assets.greenImage}
              mapBearingDeg={frame.bearingDeg}
            />
          </Fragment>
          {props.children}
        </View>
      </GestureDetector>
      <MapAttribution kind={kind} attribution={attribution} />
      <MapOverlays
        content={{ ...overlays, bottomLeft, bottomRight }}
        onCornerResize={(corner, size) =>
          startTransition(() => setCornerSizes((sizes) => ({ ...sizes, [corner]: size })))
        }
      />
    </MapContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: imageryColors.turf },
  canvas: { flex: 1, overflow: 'hidden' },
});
