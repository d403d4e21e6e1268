import fc from 'fast-check';

import {A, B, C, createCircle, createPoint, D} from '../../test/fixtures';
import {calculateArea, fixVertexOrder} from '.';

describe('fixVertexOrder', () => {
  it('swaps two vertices that were recorded out of order', () => {
    expect(fixVertexOrder([A, B, D, C])).toEqual([A, B, C, D]);
  });

  it('keeps a concave part that was recorded in order', () => {
    const notch = createPoint(5, 25);
    expect(fixVertexOrder([A, notch, B, D, C])).toEqual([A, notch, B, C, D]);
  });

  it('returns null when no order is valid', () => {
    expect(
      fixVertexOrder([A, B, createPoint(0, 10), createPoint(0, 30)]),
    ).toBeNull();
  });

  it('restores a convex ring from any order', () => {
    const ring = createCircle(40, 12);
    fc.assert(
      fc.property(
        fc.shuffledSubarray(ring, {minLength: ring.length}),
        shuffled => {
          expect(calculateArea(fixVertexOrder(shuffled) ?? [])).toBeCloseTo(
            calculateArea(ring),
            4,
          );
        },
      ),
      {seed: 1},
    );
  });
});
