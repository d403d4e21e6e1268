import {A, B, C, createCircle, createPoint, D} from '../../test/fixtures';
import type {Stereo70Point} from '../stereo70';
import {compareWithDeedArea, estimateAreaUncertainty, isNarrowStrip} from '.';

const addAccuracy = (ring: Stereo70Point[]) =>
  ring.map(point => ({...point, accuracyM: 3}));

const rectangle = addAccuracy([A, B, C, D]);
const strip = addAccuracy([
  A,
  createPoint(0, 600),
  createPoint(12, 600),
  createPoint(12, 0),
]);

describe('estimateAreaUncertainty', () => {
  it('is 127 m² for 50 × 40 m at 3 m accuracy', () => {
    expect(estimateAreaUncertainty(rectangle)).toBeCloseTo(127, 0);
  });

  it('is about 1,200 m² for a 12 × 600 m strip', () => {
    expect(estimateAreaUncertainty(strip)).toBeCloseTo(1200, -2);
  });

  it('does not shrink as vertices are added to the same outline', () => {
    const sparseUncertainty = estimateAreaUncertainty(
      addAccuracy(createCircle(50, 100)),
    );
    expect(
      estimateAreaUncertainty(addAccuracy(createCircle(50, 2000))),
    ).toBeCloseTo(sparseUncertainty, 0);
  });
});

describe('isNarrowStrip', () => {
  it('distinguishes a strip from a compact parcel', () => {
    expect([strip, rectangle].map(isNarrowStrip)).toEqual([true, false]);
  });
});

describe('compareWithDeedArea', () => {
  it('accepts a difference within twice the uncertainty', () => {
    expect(compareWithDeedArea(rectangle, 2250)).toMatchObject({
      differenceM2: -250,
      isWithinTolerance: true,
    });
  });

  it('flags a larger difference', () => {
    expect(compareWithDeedArea(rectangle, 1740)).toMatchObject({
      differenceM2: 260,
      isWithinTolerance: false,
    });
  });
});
