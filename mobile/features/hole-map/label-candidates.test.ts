import { isNearestToAnchor, listCandidatesOnArc } from './label-candidates';

const LABEL_SIZE = { width: 40, height: 40 };

test.each([
  ['beside its own hazard is accepted', 100, true],
  ['beside another hazard is rejected', 60, false],
])('a label %s', (_, y, expected) => {
  const [ownHazard, otherHazard] = [
    { x: 100, y: 100 },
    { x: 100, y: 70 },
  ];

  expect(isNearestToAnchor({ x: 70, y }, LABEL_SIZE, ownHazard, [otherHazard])).toBe(expected);
});

test('an arc is labelled within 45° of the direction of play', () => {
  const centre = { x: 200, y: 300 };

  const anglesDeg = listCandidatesOnArc(centre, 150, LABEL_SIZE, { width: 400, height: 400 }).map(
    ({ x, y }) => Math.round((Math.atan2(Math.abs(x - centre.x), centre.y - y) * 180) / Math.PI),
  );

  expect(Math.max(...anglesDeg)).toBe(45);
});
