/** The server's `LocalProjection` with north up, in SVG coordinates: y grows southward. */

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
const COORDINATE_DECIMALS = 7;

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

export function createPlane(origin) {
  const metresPerLngDegree = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    project: ({ lat, lng }) => ({
      x: (lng - origin.lng) * metresPerLngDegree,
      y: (origin.lat - lat) * METRES_PER_DEGREE,
    }),
    unproject: ({ x, y }) => ({
      lat: roundCoordinate(origin.lat - y / METRES_PER_DEGREE),
      lng: roundCoordinate(origin.lng + x / metresPerLngDegree),
    }),
  };
}
