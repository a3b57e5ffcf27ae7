import type { Pin } from '@/lib/golf/types';

import { createPosition } from './geometry';

export function createPin(overrides: Partial<Pin> = {}): Pin {
  return {
    id: 'pin-1',
    courseId: 'course-1',
    layoutId: 'layout-1',
    holeNumber: 1,
    greenKey: 'green',
    ...createPosition(0, 305),
    elevM: 110,
    effectiveFrom: '2020-05-01T00:00:00Z',
    publishedAt: '2020-05-01T00:00:00Z',
    ...overrides,
  };
}
