import vectors from '../../../test-vectors/fix-quality.json';
import { classifyFix } from './fix';

describe('classifyFix', () => {
  it.each(vectors.cases)('returns $expected for $name', ({ fix, expected }) => {
    expect(classifyFix(fix, vectors.nowMs)).toBe(expected);
  });

  it.each(['lat', 'lng', 'accuracyM', 'timestampMs'])('returns none when %s is NaN', (field) => {
    const fix = { lat: 37, lng: 127, accuracyM: 5, timestampMs: 0, [field]: NaN };
    expect(classifyFix(fix, 0)).toBe('none');
  });
});
