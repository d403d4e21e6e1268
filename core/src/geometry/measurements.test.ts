import fc from 'fast-check';

import {A, B, C, createCircle, createPoint, D} from '../../test/fixtures';
import {hasReferenceData, readReferenceParcels} from '../../test/referenceData';
import {
  calculateArea,
  calculateCentroid,
  calculateLatLonBounds,
  calculatePerimeter,
  calculateSegmentDistance,
  calculateSideLengths,
  calculateStereo70Bounds,
} from '.';

describe('calculateArea', () => {
  it('measures a 50 × 40 m rectangle', () => {
    expect(calculateArea([A, B, C, D])).toBe(2000);
  });

  it.each([[[]], [[A]], [[A, B]]])(
    'is 0 with fewer than 3 vertices (%#)',
    ring => {
      expect(calculateArea(ring)).toBe(0);
    },
  );

  it('does not depend on the first vertex or the direction', () => {
    const ring = createCircle(75, 40);
    fc.assert(
      fc.property(fc.nat(39), startIndex => {
        const rotated = [
          ...ring.slice(startIndex),
          ...ring.slice(0, startIndex),
        ].reverse();
        expect(calculateArea(rotated)).toBeCloseTo(calculateArea(ring), 6);
      }),
      {seed: 1},
    );
  });

  (hasReferenceData ? it : it.skip)(
    'matches the stated area of real properties within 0.01 m²',
    () => {
      const errors = readReferenceParcels('mihai_viteazu').map(
        ({ring, holes, statedAreaM2 = NaN}) => {
          const holeAreaM2 = holes.reduce(
            (sum, hole) => sum + calculateArea(hole),
            0,
          );
          return Math.abs(calculateArea(ring) - holeAreaM2 - statedAreaM2);
        },
      );
      expect(errors).toHaveLength(163);
      expect(Math.max(...errors)).toBeLessThanOrEqual(0.01);
    },
  );
});

describe('lengths', () => {
  it('includes the closing side in the perimeter', () => {
    expect(calculatePerimeter([A, B, C, D])).toBe(180);
  });

  it('lists the sides in ring order', () => {
    expect(calculateSideLengths([A, B, C, D])).toEqual([50, 40, 50, 40]);
  });

  it('measures to the end of a segment for a point beyond it', () => {
    expect(calculateSegmentDistance(createPoint(3, 54), A, B)).toBe(5);
  });
});

describe('calculateCentroid', () => {
  it('is not biased by extra vertices along a side', () => {
    const centroid = calculateCentroid([
      A,
      createPoint(0, 1),
      createPoint(0, 2),
      B,
      C,
      D,
    ]);
    expect(centroid.x70).toBeCloseTo(330_020, 6);
    expect(centroid.y70).toBeCloseTo(590_025, 6);
  });

  it('is the point itself for a single vertex', () => {
    expect(calculateCentroid([C])).toEqual(C);
  });
});

describe('bounds', () => {
  it('encloses Stereo 70 points', () => {
    expect(calculateStereo70Bounds([C, A])).toEqual({
      minX70: A.x70,
      minY70: A.y70,
      maxX70: C.x70,
      maxY70: C.y70,
    });
  });

  it('encloses geographic points', () => {
    expect(
      calculateLatLonBounds([
        {lat: 45, lon: 26},
        {lat: 46, lon: 25},
      ]),
    ).toEqual({west: 25, south: 45, east: 26, north: 46});
  });
});
