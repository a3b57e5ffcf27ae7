/** The flag and the approach marker, which keep their size on screen. */

import { formatPolygon, projectVertex, type Camera } from './camera';
import type { Vertex } from './slope-map';

const STAFF_HEIGHT = 34;
const FLAG_WIDTH = 22;
const FLAG_HEIGHT = 15;
const CUP_RADIUS = 5;

export function formatCup(vertex: Vertex, camera: Camera): string {
  'worklet';
  const { x, y } = projectVertex(vertex, camera);
  const radii = `${CUP_RADIUS} ${CUP_RADIUS * Math.cos(camera.tiltRad)}`;
  const halfEllipse = (offset: number) => `a${radii} 0 1 0 ${offset} 0`;
  return `M${x - CUP_RADIUS} ${y}${halfEllipse(2 * CUP_RADIUS)}${halfEllipse(-2 * CUP_RADIUS)}`;
}

export function formatStaff(vertex: Vertex, camera: Camera): string {
  'worklet';
  const { x, y } = projectVertex(vertex, camera);
  return `M${x} ${y}v${-STAFF_HEIGHT}`;
}

export function formatFlag(vertex: Vertex, camera: Camera): string {
  'worklet';
  const { x, y } = projectVertex(vertex, camera);
  const top = y - STAFF_HEIGHT;
  return formatPolygon([
    { x, y: top },
    { x: x + FLAG_WIDTH, y: top + FLAG_HEIGHT / 2 },
    { x, y: top + FLAG_HEIGHT },
  ]);
}

/** A triangle at the green's `front`, pointing along the approach. */
export function formatApproachMarker(front: Vertex, camera: Camera): string {
  'worklet';
  const sizeM = 9 / camera.pointsPerMetre;
  const corners = [
    { ...front, x: front.x - sizeM, y: front.y - sizeM },
    { ...front, y: front.y + sizeM },
    { ...front, x: front.x + sizeM, y: front.y - sizeM },
  ];
  return formatPolygon(corners.map((corner) => projectVertex(corner, camera)));
}
