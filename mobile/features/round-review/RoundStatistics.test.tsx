import { screen } from '@testing-library/react-native';

import { EMPTY_SCORE } from '@/lib/golf/scoring';
import type { CardHole } from '@/lib/golf/statistics';
import { createTestApp } from '@/test';

import { RoundStatistics } from './RoundStatistics';

const CARD: CardHole[] = [
  { ...EMPTY_SCORE, par: 4, strokes: 4, putts: 1, fairwayHit: 'no', missDirection: 'right' },
  { ...EMPTY_SCORE, par: 4, strokes: 7, putts: 2, fairwayHit: 'yes', penalties: 2 },
  { ...EMPTY_SCORE, par: 3, strokes: 2, putts: 1 },
  { ...EMPTY_SCORE, par: 5 },
];

test.each([
  'Scrambling, 50%, 1 of 2',
  'Penalties, 2, 3 holes',
  'Par 4 avg, 5.5, 2 holes',
  'Par 5 avg, —, 0 holes',
  'Right, 50%, 1',
  'Birdie+, 33%, 1',
])('three scored holes show "%s"', async (label) => {
  (await createTestApp()).render(<RoundStatistics card={CARD} />);

  expect(screen.getByLabelText(label)).toBeVisible();
});

test('a card without scores shows no percentage', async () => {
  (await createTestApp()).render(<RoundStatistics card={[{ ...EMPTY_SCORE, par: 4 }]} />);

  expect(screen.queryByText(/%/)).toBeNull();
});
