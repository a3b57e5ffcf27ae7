const MIN_SWIPE_DISTANCE = 64;
const MIN_SWIPE_VELOCITY = 600;

/** 1 is the next hole and -1 the previous one. */
export type SwipeStep = 1 | -1;

/** Returns null for a drag that is too short and too slow to be a swipe. */
export function classifySwipe(event: {
  translationX: number;
  velocityX: number;
}): SwipeStep | null {
  'worklet';
  const { translationX, velocityX } = event;
  const isFlick = Math.abs(velocityX) >= MIN_SWIPE_VELOCITY && velocityX * translationX > 0;
  if (!isFlick && Math.abs(translationX) < MIN_SWIPE_DISTANCE) return null;
  return translationX < 0 ? 1 : -1;
}
