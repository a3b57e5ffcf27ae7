import { readFileSync } from 'node:fs';

import { measureDistanceM } from '@/lib/golf/distance';
import { simulateRounds } from '@/test/round-simulation';

import { expect, test } from '../support';
import { getRealDataPath, importDeerRun, importRealCourse } from '../support/real-data';

const ROUND_COUNT = 200;
/** The rule's constants were tuned on seeds 1–200. */
const FIRST_SEED = 100_001;

// The simulation processes about two million fixes.
test.describe.configure({ timeout: 300_000 });

test('the distance is within 0.6% of all 897 WGS 84 geodesics', () => {
  const text = readFileSync(getRealDataPath('geodesic/GeodTest-short_under_1km.dat'), 'utf8');
  const relativeErrors = text
    .trim()
    .split('\n')
    .map((line) => {
      const [lat1, lng1, , lat2, lng2, , expectedM] = line.trim().split(/\s+/).map(Number);
      const distanceM = measureDistanceM({ lat: lat1!, lng: lng1! }, { lat: lat2!, lng: lng2! });
      return Math.abs(distanceM / expectedM! - 1);
    });

  expect(relativeErrors).toHaveLength(897);
  expect(Math.max(...relativeErrors)).toBeLessThan(0.006);
});

for (const [name, importCourse] of [
  ['Deer Run', importDeerRun],
  ['Bondi', () => importRealCourse('Bondi', 'au_bondi.geojson')],
] as const) {
  test(`simulated rounds on ${name} never advance early, and 95% of holes advance in time`, async () => {
    const { holes } = await importCourse();

    const result = simulateRounds(
      holes.map(({ geometry }) => geometry),
      ROUND_COUNT,
      FIRST_SEED,
    );

    console.info(name, result);
    expect(result.earlyCount).toBe(0);
    expect(result.onTimeRate).toBeGreaterThanOrEqual(0.95);
  });
}
