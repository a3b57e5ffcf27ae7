import { createLayout } from '@/test/factories/course';

import { listTees, sumTeeLength } from './layouts';

function createLayoutWithoutFirstBlueTee() {
  const layout = createLayout();
  layout.holes[0]?.teeLengths.shift();
  return layout;
}

test('the back tee is listed first when the first hole lacks it', () => {
  expect(listTees(createLayoutWithoutFirstBlueTee())).toEqual(['Blue', 'White']);
});

test('a tee that a hole lacks has no total', () => {
  expect(sumTeeLength(createLayoutWithoutFirstBlueTee(), 'Blue', 'metres')).toBeNull();
});

test('the total in yards is the sum of the rounded holes', () => {
  expect(sumTeeLength(createLayout(), 'Blue', 'yards')).toBe(9 * 383);
});
