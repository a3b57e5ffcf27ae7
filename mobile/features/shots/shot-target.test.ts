import { createGreen, createHoleGeometry, createPosition } from '@/test/factories/geometry';
import { createPin } from '@/test/factories/pin';

import { findShotTarget } from './shot-target';

const RIGHT_GREEN = createGreen(40, 300, 'right');
const HOLE_MAP = {
  layoutId: 'layout-1',
  holeNumber: 1,
  geometry: createHoleGeometry({ greens: [createGreen(), RIGHT_GREEN] }),
};
const LAST_MARK = { ...createPosition(35, 280), recordedAt: '2020-05-01T03:00:00Z' };
const LATER_PIN = createPin({ id: 'later', effectiveFrom: '2020-05-01T04:00:00Z' });

test('the target is the pin in effect at the last mark, not a later one', () => {
  const pin = createPin();

  expect(findShotTarget(HOLE_MAP, LAST_MARK, [pin, LATER_PIN])).toEqual({
    position: pin,
    isPin: true,
  });
});

test('without a pin, the target is the centre of the nearest green', () => {
  expect(findShotTarget(HOLE_MAP, LAST_MARK, [LATER_PIN])).toEqual({
    position: RIGHT_GREEN.centre,
    isPin: false,
  });
});
