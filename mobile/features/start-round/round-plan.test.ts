import { createCourse } from '@/test/factories/course';

import { resolvePlan } from './round-plan';

test('the default is the first two layouts from the white tee', () => {
  expect(resolvePlan(createCourse(), {})).toMatchObject({
    layoutIds: ['layout-out', 'layout-in'],
    tee: 'White',
    startHole: 1,
  });
});

test.each([
  [9, [null]],
  [null, [null, null]],
])('a course without layouts and a hole count of %s plans %j', (holeCount, expected) => {
  expect(resolvePlan(createCourse({ layouts: [], holeCount }), {}).layoutIds).toEqual(expected);
});

test('a start hole beyond a nine-hole plan returns to hole 1', () => {
  const choices = { layoutIds: ['layout-in'], startHole: 12 };

  expect(resolvePlan(createCourse(), choices).startHole).toBe(1);
});

test('a layout that a course update removed is replaced by the default', () => {
  expect(resolvePlan(createCourse(), { layoutIds: ['removed'] }).holeCount).toBe(18);
});
