/**
 * A pin sheet gives the depth from the green's frontmost point and the distance from the nearer
 * side edge, which is the outermost one where the green has two lobes at that depth. Outlines are
 * [x, y] in metres, with y growing toward the golfer.
 */

function findFrontY(outline) {
  return Math.max(...outline.map(([, y]) => y));
}

/** Returns the x of each point where the outline crosses the level `y`, from left to right. */
function listCrossings(outline, y) {
  return outline
    .flatMap(([startX, startY], index) => {
      const [endX, endY] = outline[(index + 1) % outline.length];
      if (startY > y === endY > y) return [];
      return [startX + ((y - startY) / (endY - startY)) * (endX - startX)];
    })
    .sort((first, second) => first - second);
}

/** Returns null for a point that has no edge on both sides. */
export function measurePinSheet(outline, { x, y }) {
  const crossings = listCrossings(outline, y);
  const leftM = x - crossings[0];
  const rightM = crossings.at(-1) - x;
  if (!(leftM >= 0 && rightM >= 0)) return null;
  const side = leftM <= rightM ? 'left' : 'right';
  return { depthM: findFrontY(outline) - y, side, offsetM: Math.min(leftM, rightM) };
}

/** Returns null for a depth that is short of the green or beyond it. */
export function locatePinSheet(outline, { depthM, side, offsetM }) {
  const y = findFrontY(outline) - depthM;
  const crossings = listCrossings(outline, y);
  if (crossings.length === 0) return null;
  return { x: side === 'left' ? crossings[0] + offsetM : crossings.at(-1) - offsetM, y };
}
