import type { Schemas } from '@/lib/api';

import { createHoleGeometry, createPosition, HOLE_BEARING_DEG } from './geometry';

export function createHoleMap(
  holeNumber: number,
  overrides: Partial<Schemas['HoleMap']> = {},
): Schemas['HoleMap'] {
  const createImage = (name: string, y: number, sizeM: number): Schemas['HoleImage'] => ({
    url: `/assets/${name}-${holeNumber}.webp`,
    kind: 'map',
    frame: {
      centre: createPosition(0, y),
      bearingDeg: HOLE_BEARING_DEG,
      widthM: sizeM,
      heightM: sizeM,
    },
  });
  return {
    layoutId: 'layout-out',
    holeNumber,
    geometry: createHoleGeometry(),
    assets: {
      fairwayImage: createImage('fairway', 150, 400),
      greenImage: createImage('green', 300, 100),
      terrainGridUrl: null,
      slopeGrids: [],
    },
    ...overrides,
  };
}

export function createCourseDetail(
  overrides: Partial<Schemas['CourseDetail']> = {},
): Schemas['CourseDetail'] {
  const createLayout = (name: string): Schemas['LayoutSummary'] => ({
    id: `layout-${name.toLowerCase()}`,
    name,
    teeRatings: [{ tee: 'White', courseRating: 36.5, slopeRating: 125 }],
    holes: [4, 3, 5, 4, 4, 3, 4, 5, 4].map((par, index) => ({
      number: index + 1,
      par,
      strokeIndex: index + 1,
      teeLengths: [
        { tee: 'Blue', lengthM: 300 },
        { tee: 'White', lengthM: 270 },
      ],
    })),
  });
  return {
    id: 'course-1',
    name: 'Cedar Hill',
    alternateNames: [],
    country: 'KR',
    region: 'Gyeonggi',
    ...createPosition(0, 150),
    holeCount: 18,
    hasGpsMaps: true,
    ratingAvg: null,
    reviewCount: 0,
    thumbnailUrl: null,
    version: 1,
    timeZone: 'Asia/Seoul',
    boundary: null,
    attribution: 'Test data',
    coverUrl: null,
    bookingUrl: null,
    bookingPhone: null,
    tripNotes: null,
    hasElevation: true,
    hasGreenSlopes: false,
    hasSatelliteImages: false,
    latestPinAt: null,
    layouts: [createLayout('Out'), createLayout('In')],
    ...overrides,
  };
}

/** Returns a package in which the first three holes are mapped. */
export function createCoursePackage(
  overrides: Partial<Schemas['CoursePackage']> = {},
): Schemas['CoursePackage'] {
  const holeMaps = [1, 2, 3].map((holeNumber) => createHoleMap(holeNumber));
  return { course: createCourseDetail(), holeMaps, ...overrides };
}
