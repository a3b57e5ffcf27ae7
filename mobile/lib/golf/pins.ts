import type { Green, HoleGeometry, Pin } from './types';

export interface HoleReference {
  layoutId: string;
  holeNumber: number;
}

export function isSameHole(first: HoleReference, second: HoleReference): boolean {
  return first.layoutId === second.layoutId && first.holeNumber === second.holeNumber;
}

function comparePinAge(first: Pin, second: Pin): number {
  return (
    Date.parse(first.effectiveFrom) - Date.parse(second.effectiveFrom) ||
    Date.parse(first.publishedAt) - Date.parse(second.publishedAt)
  );
}

/** Returns the hole's newest pin with `effectiveFrom` ≤ `nowMs`. */
export function selectPin(pins: readonly Pin[], hole: HoleReference, nowMs: number): Pin | null {
  const effectivePins = pins.filter(
    (pin) => isSameHole(pin, hole) && Date.parse(pin.effectiveFrom) <= nowMs,
  );
  return effectivePins.sort(comparePinAge).at(-1) ?? null;
}

/** Returns the time at which the next scheduled pin takes effect. */
export function findNextPinChangeMs(pins: readonly Pin[], nowMs: number): number | null {
  const futureTimes = pins.map((pin) => Date.parse(pin.effectiveFrom)).filter((ms) => ms > nowMs);
  return futureTimes.length > 0 ? Math.min(...futureTimes) : null;
}

/** Returns the pin's green, else the green that the golfer chose, else the first. */
export function selectGreen(
  { greens }: Pick<HoleGeometry, 'greens'>,
  pin: Pin | null,
  chosenGreenKey: string | null,
): Green {
  const green =
    greens.find(({ key }) => key === pin?.greenKey) ??
    greens.find(({ key }) => key === chosenGreenKey) ??
    greens[0];
  if (!green) throw new RangeError('geometry.greens is empty');
  return green;
}
