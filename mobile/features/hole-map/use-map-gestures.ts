import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/golf/plane';
import type { Frame, Position } from '@/lib/golf/types';
import { durations, sizes, spacing } from '@/lib/theme';

import { panCamera, projectToScreen, unprojectFromScreen, zoomCamera, type Camera } from './camera';
import type { MapContextValue } from './map-context';
import { classifySwipe, type SwipeStep } from './swipe';

const SWIPE_RESISTANCE = 0.25;
const HANDLE_RADIUS = sizes.control * 0.75;

export interface MapInteractions {
  /** `touchRadiusM` is the radius of a touch target, in metres at the current zoom. */
  onTap?: (position: Position, touchRadiusM: number) => void;
  /** A horizontal drag is a swipe until the user zooms or pans; after that it pans. */
  onSwipe?: (step: SwipeStep) => void;
  /** A drag that starts on this position calls `onDrag` instead of moving the map. */
  draggablePosition?: Position | null;
  onDrag?: (position: Position) => void;
  onDragEnd?: (position: Position) => void;
}

export interface GestureOptions extends MapInteractions {
  map: MapContextValue;
  frame: Frame;
  isFitted: boolean;
  onCameraChange: (camera: Camera) => void;
}

type DragMode = 'handle' | 'swipe' | 'pan';

export function useMapGestures(options: GestureOptions): ComposedGesture {
  const { map, frame, isFitted, draggablePosition, onCameraChange } = options;
  const { onTap, onSwipe, onDrag, onDragEnd } = options;
  const { plane, viewport, camera, liveCamera, isGestureActive } = map;
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  const handleOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const dragMode = useSharedValue<DragMode>('pan');
  const isPinching = useSharedValue(false);

  const handle = draggablePosition ? plane.convertToPoint(draggablePosition) : null;
  const canSwipe = isFitted && !!onSwipe;
  const minScale = Math.max(viewport.height / frame.heightM, viewport.width / frame.widthM);
  const reportTap = (point: Point) =>
    onTap?.(plane.convertToPosition(point), sizes.touchTarget / 2 / camera.scale);
  const reportDrag = (point: Point) => onDrag?.(plane.convertToPosition(point));
  const reportDragEnd = (point: Point) => onDragEnd?.(plane.convertToPosition(point));
  const reportSwipe = (step: SwipeStep) => onSwipe?.(step);

  const findDraggedPoint = ({ x, y }: Point): Point => {
    'worklet';
    const offset = handleOffset.get();
    return unprojectFromScreen(liveCamera.get(), { x: x + offset.x, y: y + offset.y });
  };

  const commitCamera = () => {
    'worklet';
    isGestureActive.set(false);
    scheduleOnRN(onCameraChange, liveCamera.get());
  };

  const pan = Gesture.Pan()
    .minDistance(spacing.sm)
    .averageTouches(true)
    .onBegin(({ x, y }) => touchStart.set({ x, y }))
    .onStart(({ x, y, numberOfPointers }) => {
      const start = touchStart.get();
      const handlePoint = handle && projectToScreen(liveCamera.get(), handle);
      const offset = handlePoint && { x: handlePoint.x - start.x, y: handlePoint.y - start.y };
      const isOneFinger = numberOfPointers === 1 && !isPinching.get();
      if (isOneFinger && offset && Math.hypot(offset.x, offset.y) <= HANDLE_RADIUS) {
        handleOffset.set(offset);
        dragMode.set('handle');
        return;
      }
      const isHorizontal = Math.abs(x - start.x) > Math.abs(y - start.y);
      dragMode.set(isOneFinger && canSwipe && isHorizontal ? 'swipe' : 'pan');
      isGestureActive.set(true);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const current = liveCamera.get();
      if (dragMode.get() === 'handle') {
        scheduleOnRN(reportDrag, findDraggedPoint({ x, y }));
      } else if (dragMode.get() === 'swipe') {
        liveCamera.set({ ...current, x: current.x + changeX * SWIPE_RESISTANCE });
      } else {
        // A pinch can end, and commit the camera, while one finger goes on panning.
        isGestureActive.set(true);
        liveCamera.set(panCamera(current, { x: changeX, y: changeY }, frame, viewport));
      }
    })
    .onEnd((event, isSuccess) => {
      if (dragMode.get() === 'handle') scheduleOnRN(reportDragEnd, findDraggedPoint(event));
      if (dragMode.get() === 'pan') commitCamera();
      if (dragMode.get() !== 'swipe') return;
      isGestureActive.set(false);
      liveCamera.set(withTiming(camera, { duration: durations.normal }));
      const step = isSuccess ? classifySwipe(event) : null;
      if (step) scheduleOnRN(reportSwipe, step);
    });

  const pinch = Gesture.Pinch()
    .onStart(() => {
      isPinching.set(true);
      isGestureActive.set(true);
      dragMode.set('pan');
    })
    .onChange(({ focalX, focalY, scaleChange }) => {
      liveCamera.set(zoomCamera(liveCamera.get(), { x: focalX, y: focalY }, scaleChange, minScale));
    })
    .onEnd(() => {
      isPinching.set(false);
      commitCamera();
    });

  const tap = Gesture.Tap()
    .maxDistance(spacing.sm)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) scheduleOnRN(reportTap, unprojectFromScreen(liveCamera.get(), { x, y }));
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
