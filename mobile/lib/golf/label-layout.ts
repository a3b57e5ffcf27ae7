import type { Point } from './plane';

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export interface LabelRequest extends Size {
  /** Requests with the same key are forms of one label; only the first that fits is used. */
  key: string;
  /** Returns positions for the label's centre, best first. */
  listCandidates: (size: Size) => readonly Point[];
}

export function createCentredRectangle(centre: Point, { width, height }: Size): Rectangle {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function areOverlapping(first: Rectangle, second: Rectangle, gap: number): boolean {
  return (
    first.x < second.x + second.width + gap &&
    second.x < first.x + first.width + gap &&
    first.y < second.y + second.height + gap &&
    second.y < first.y + first.height + gap
  );
}

function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/**
 * Gives each label, in order of priority, its first candidate that lies inside `bounds` and is
 * `gap` away from the obstacles and the earlier labels. A label without one is omitted.
 */
export function layOutLabels<Request extends LabelRequest>(
  requests: readonly Request[],
  bounds: Rectangle,
  obstacles: readonly Rectangle[],
  gap: number,
): (Request & { centre: Point })[] {
  const occupied = [...obstacles];
  const usedKeys = new Set<string>();
  return requests.flatMap((request) => {
    if (usedKeys.has(request.key)) return [];
    const centre = request.listCandidates(request).find((candidate) => {
      const rectangle = createCentredRectangle(candidate, request);
      return (
        containsRectangle(bounds, rectangle) &&
        !occupied.some((other) => areOverlapping(rectangle, other, gap))
      );
    });
    if (!centre) return [];
    usedKeys.add(request.key);
    occupied.push(createCentredRectangle(centre, request));
    return [{ ...request, centre }];
  });
}
