import type { Schemas } from '@/lib/api';

export function createCourseSummary(
  overrides: Partial<Schemas['CourseSearchResult']> = {},
): Schemas['CourseSearchResult'] {
  return {
    id: 'course-1',
    name: 'Pine Lake',
    alternateNames: [],
    country: 'KR',
    region: 'Gyeonggi',
    lat: 37.2,
    lng: 127.2,
    holeCount: 18,
    hasGpsMaps: true,
    ratingAvg: null,
    reviewCount: 0,
    thumbnailUrl: null,
    distanceM: null,
    ...overrides,
  };
}

/** Nine par 4 holes of 350 m from the blue tee and 320 m from the white tee. */
export function createLayout(
  overrides: Partial<Schemas['LayoutSummary']> = {},
): Schemas['LayoutSummary'] {
  const holes = Array.from({ length: 9 }, (_, index) => ({
    number: index + 1,
    par: 4,
    strokeIndex: index + 1,
    teeLengths: [
      { tee: 'Blue', lengthM: 350 },
      { tee: 'White', lengthM: 320 },
    ],
  }));
  return { id: 'layout-out', name: 'Out', teeRatings: [], holes, ...overrides };
}

export function createCourse(
  overrides: Partial<Schemas['CourseDetail']> = {},
): Schemas['CourseDetail'] {
  return {
    ...createCourseSummary(),
    version: 1,
    timeZone: 'Asia/Seoul',
    boundary: null,
    attribution: 'Pinward',
    coverUrl: null,
    bookingUrl: null,
    bookingPhone: null,
    tripNotes: null,
    hasElevation: false,
    hasGreenSlopes: false,
    hasSatelliteImages: false,
    latestPinAt: null,
    layouts: [createLayout(), createLayout({ id: 'layout-in', name: 'In' })],
    ...overrides,
  };
}
