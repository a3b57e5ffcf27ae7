/** Draws the map editor's shapes. `data-` attributes tell the editor what a pointer is on. */

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const RADII_PX = { position: 8, corner: 6, midpoint: 4, touch: 14, holeNumber: 12 };

function createElement(tagName, attributes, ...children) {
  const element = document.createElementNS(SVG_NAMESPACE, tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

function formatPoints(points) {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function averagePoints(points) {
  const sum = (axis) => points.reduce((total, point) => total + point[axis], 0);
  return { x: sum('x') / points.length, y: sum('y') / points.length };
}

function drawMarker({ x, y }, radius, attributes, ...children) {
  const touchArea = createElement('circle', { class: 'touch-area', r: RADII_PX.touch });
  const dot = createElement('circle', { r: radius });
  const marker = createElement('g', attributes, touchArea, dot, ...children);
  marker.classList.add('marker');
  return createElement('g', { transform: `translate(${x} ${y})` }, marker);
}

/** Returns the route from the back tee through the doglegs to the green, as the server builds it. */
function listLineOfPlay(shapes, project) {
  const listCentres = (kind) =>
    shapes
      .filter((shape) => shape.kind === kind)
      .map(({ points }) => averagePoints(points.map(project)));
  const sortByDistance = (points, origin) => {
    const measure = ({ x, y }) => Math.hypot(x - origin.x, y - origin.y);
    return points.sort((first, second) => measure(first) - measure(second));
  };
  const [green] = listCentres('green');
  const tee = green && sortByDistance(listCentres('tee'), green).at(-1);
  return tee ? [tee, ...sortByDistance(listCentres('bend'), tee), green] : [];
}

function drawLineOfPlay(route) {
  return createElement('polyline', { class: 'line-of-play', points: formatPoints(route) });
}

function drawShape({ kind, name, points }, index, project, isSelected) {
  const projected = points.map(project);
  const caption = createElement('text', { class: 'caption', x: RADII_PX.touch }, name ?? '');
  const state = isSelected ? 'selected' : '';
  const body =
    projected.length === 1
      ? drawMarker(projected[0], RADII_PX.position, { 'data-point': 0, class: state }, caption)
      : createElement('polygon', { points: formatPoints(projected) });
  return createElement('g', { class: `shape ${kind} ${state}`, 'data-shape': index }, body);
}

function drawHandles(shape, { shapeIndex, pointIndex, isDrawing }, project) {
  const corners = shape.points.map(project);
  const midpoints = isDrawing
    ? []
    : corners.map((corner, index) =>
        averagePoints([corner, corners[(index + 1) % corners.length]]),
      );
  return createElement(
    'g',
    { 'data-shape': shapeIndex },
    ...midpoints.map((point, index) =>
      drawMarker(point, RADII_PX.midpoint, { class: 'midpoint', 'data-edge': index }),
    ),
    ...corners.map((point, index) =>
      drawMarker(point, RADII_PX.corner, {
        class: index === pointIndex ? 'selected' : '',
        'data-point': index,
      }),
    ),
  );
}

export function drawEditedLayer(shapes, selection, project) {
  const selected = shapes[selection?.shapeIndex];
  const elements = shapes.map((shape, index) =>
    drawShape(shape, index, project, shape === selected),
  );
  const isPosition = (index) => shapes[index].points.length === 1;
  return [
    ...elements.filter((_, index) => !isPosition(index)),
    drawLineOfPlay(listLineOfPlay(shapes, project)),
    ...elements.filter((_, index) => isPosition(index)),
    ...(selected?.points.length > 1 ? [drawHandles(selected, selection, project)] : []),
  ];
}

export function drawOtherLayer({ shapes, holeNumber }, project) {
  const route = listLineOfPlay(shapes, project);
  const outlines = shapes.filter(({ kind }) => kind === 'green' || kind === 'boundary');
  const number = createElement('text', {}, String(holeNumber));
  return [
    ...outlines.map((shape, index) => drawShape(shape, index, project, false)),
    drawLineOfPlay(route),
    ...route.slice(0, 1).map((tee) => drawMarker(tee, RADII_PX.holeNumber, {}, number)),
  ];
}
