import { createGreen } from '@/test/factories/geometry';

import vectors from '../../../test-vectors/pins.json';
import { findNextPinChangeMs, selectGreen, selectPin } from './pins';

describe('selectPin', () => {
  it.each(vectors.cases)('returns $expectedPinId for $name', ({ now, expectedPinId, ...hole }) => {
    expect(selectPin(vectors.pins, hole, Date.parse(now))?.id ?? null).toBe(expectedPinId);
  });
});

describe('findNextPinChangeMs', () => {
  it('returns the earliest time that is still ahead', () => {
    expect(findNextPinChangeMs(vectors.pins, Date.parse('2026-05-02T06:00:00Z'))).toBe(
      Date.parse('2026-05-02T08:00:00Z'),
    );
  });

  it('returns null when no pin is scheduled', () => {
    expect(findNextPinChangeMs(vectors.pins, Date.parse('2026-05-03T00:00:00Z'))).toBeNull();
  });
});

describe('selectGreen', () => {
  const geometry = { greens: [createGreen(-20, 300, 'left'), createGreen(20, 300, 'right')] };

  it('prefers the green of the pin to the chosen green', () => {
    expect(selectGreen(geometry, { ...vectors.pins[0]!, greenKey: 'right' }, 'left').key).toBe(
      'right',
    );
  });

  it('returns the chosen green without a pin', () => {
    expect(selectGreen(geometry, null, 'right').key).toBe('right');
  });

  it('returns the first green when the chosen one belongs to another hole', () => {
    expect(selectGreen(geometry, null, 'other').key).toBe('left');
  });
});
