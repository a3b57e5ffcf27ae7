import { startTransition, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { IconButton } from '@/components/ui';
import type { Schemas } from '@/lib/api';
import type { Size } from '@/lib/golf/label-layout';
import type { Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { imageryColors, ThemeProvider } from '@/lib/theme';

import { createMapPlane, type Camera } from './camera';
import { frameBetweenOverlays, type Corner, type CornerSizes } from './framing';
import { HoleOutlines } from './HoleOutlines';
import { ImageStatus, type ImageState } from './ImageStatus';
import { MapAttribution } from './MapAttribution';
import { MapCanvas } from './MapCanvas';
import { MapBackdrop, MapImage } from './MapImage';
import { MapOverlays } from './MapOverlays';
import type { MapInteractions } from './use-map-gestures';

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
  const {
    holeMap,
    attribution,
    framedPositions,
    greenPositions,
    overlays,
    children,
    ...interactions
  } = props;
  const { t } = useTranslation('holeMap');
  const { frame, kind } = holeMap.assets.fairwayImage;
  const plane = useMemo(() => createMapPlane(frame), [frame]);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [cornerSizes, setCornerSizes] = useState<CornerSizes>({});
  const [userCamera, setUserCamera] = useState<Camera | null>(null);
  const [imageState, setImageState] = useState<ImageState>('loading');
  const [attemptCount, setAttemptCount] = useState(0);
  const isFitted = userCamera === null;

  function fitPositions(positions: readonly Position[]): Camera | null {
    const points = positions.map(plane.convertToPoint);
    return viewport && frameBetweenOverlays(points, viewport, cornerSizes);
  }

  function updateViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can be laid out with no size.
    if (layout.width === 0) return;
    startTransition(() => setViewport({ width: layout.width, height: layout.height }));
  }

  function reloadImages(): void {
    setImageState('loading');
    setAttemptCount(attemptCount + 1);
  }

  const camera = userCamera ?? fitPositions(framedPositions);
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
        onPress={() => setUserCamera(isFitted ? fitPositions(greenPositions) : null)}
      />
    </>
  );

  // The overlays hold the distances, so they do not wait for the layout that the canvas needs.
  return (
    <ThemeProvider mode="dark">
      <View style={styles.container} onLayout={updateViewport}>
        {viewport && camera && (
          <MapCanvas
            {...interactions}
            frame={frame}
            plane={plane}
            viewport={viewport}
            camera={camera}
            cornerSizes={cornerSizes}
            isFitted={isFitted}
            onCameraChange={setUserCamera}
          >
            <HoleImages
              key={attemptCount}
              holeMap={holeMap}
              state={imageState}
              onStateChange={setImageState}
            />
            {children}
          </MapCanvas>
        )}
        <MapAttribution kind={kind} attribution={attribution} />
        <MapOverlays
          content={{ ...overlays, bottomLeft, bottomRight }}
          onCornerResize={(corner, size) =>
            startTransition(() => setCornerSizes((sizes) => ({ ...sizes, [corner]: size })))
          }
        />
      </View>
    </ThemeProvider>
  );
}

interface HoleImagesProps {
  holeMap: Schemas['HoleMap'];
  state: ImageState;
  onStateChange: (state: ImageState) => void;
}

function HoleImages({ holeMap: { assets, geometry }, state, onStateChange }: HoleImagesProps) {
  const { bearingDeg } = assets.fairwayImage.frame;
  return (
    <>
      <MapBackdrop url={assets.fairwayImage.url} />
      {state !== 'loaded' && <HoleOutlines geometry={geometry} />}
      <MapImage
        testID="fairway-image"
        image={assets.fairwayImage}
        mapBearingDeg={bearingDeg}
        onLoad={() => onStateChange('loaded')}
        onError={() => onStateChange('failed')}
      />
      <MapImage testID="green-image" image={assets.greenImage} mapBearingDeg={bearingDeg} />
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: imageryColors.turf },
});
