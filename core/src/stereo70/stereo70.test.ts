import fc from 'fast-check';

import {hasReferenceData, readNumericCsv} from '../../test/referenceData';
import {calculateDistance} from '../geometry';
import {
  calculateMeridianConvergence,
  convertToLatLon,
  convertToStereo70,
  hasGridCoverage,
  isLatLonInRomania,
  isStereo70InRomania,
} from '.';

const MILLIMETER = 0.001;
const METERS_PER_DEGREE = 111_200;

describe('convertToStereo70', () => {
  it.each([
    ['Bucharest', 44.4268, 26.1025, 325824.539, 587904.092],
    ['Cluj-Napoca', 46.7712, 23.6236, 586651.384, 395015.477],
    ['Timișoara', 45.7489, 21.2087, 479134.098, 205238.726],
    ['Sulina', 45.156, 29.653, 416859.112, 865819.47],
    ['Beba Veche', 46.12, 20.31, 524049.213, 137805.235],
  ])('matches TransDatRO within 1 mm in %s', (_, lat, lon, x70, y70) => {
    expect(
      calculateDistance(convertToStereo70({lat, lon}), {x70, y70}),
    ).toBeLessThan(MILLIMETER);
  });

  it('throws on a non-finite coordinate', () => {
    expect(() => convertToStereo70({lat: NaN, lon: 25})).toThrow();
  });
});

describe('convertToLatLon', () => {
  it('treats X as northing', () => {
    const {lat, lon} = convertToLatLon({x70: 330_000, y70: 590_000});
    expect(lat).toBeCloseTo(44.4641122, 7);
    expect(lon).toBeCloseTo(26.1295523, 7);
  });

  it('round-trips within 0.01 mm over the whole Stereo 70 range', () => {
    const points = fc.record({
      x70: fc.integer({min: 200_000, max: 800_000}),
      y70: fc.integer({min: 100_000, max: 900_000}),
    });
    fc.assert(
      fc.property(points, point => {
        const roundTrip = convertToStereo70(convertToLatLon(point));
        expect(calculateDistance(point, roundTrip)).toBeLessThan(
          0.01 * MILLIMETER,
        );
      }),
      {seed: 1},
    );
  });
});

describe('range checks', () => {
  it('rejects Paris', () => {
    expect(isLatLonInRomania({lat: 48.85, lon: 2.35})).toBe(false);
  });

  it('finds Belgrade inside the bounding box but outside the grid', () => {
    const belgrade = {lat: 44.81, lon: 20.46};
    expect(isLatLonInRomania(belgrade)).toBe(true);
    expect(hasGridCoverage(convertToStereo70(belgrade))).toBe(false);
  });

  it.each([
    [200_000, 100_000, true],
    [800_000, 900_000, true],
    [199_999, 500_000, false],
    [500_000, 900_001, false],
    [NaN, 500_000, false],
  ])('reports X %d, Y %d in range: %s', (x70, y70, expected) => {
    expect(isStereo70InRomania({x70, y70})).toBe(expected);
  });
});

describe('calculateMeridianConvergence', () => {
  it('is negative west of the central meridian', () => {
    expect(
      calculateMeridianConvergence({lat: 45.7489, lon: 21.2087}),
    ).toBeCloseTo(-2.7, 1);
  });
});

(hasReferenceData ? describe : describe.skip)(
  'official TransDatRO points',
  () => {
    const readPoints = () =>
      readNumericCsv<'lat' | 'lon' | 'x70' | 'y70'>(
        'stereo70/official_points.csv',
      );

    it('all agree within 1 mm from latitude and longitude', () => {
      const errors = readPoints().map(point =>
        calculateDistance(convertToStereo70(point), point),
      );
      expect(errors).toHaveLength(4523);
      expect(Math.max(...errors)).toBeLessThan(MILLIMETER);
    });

    it('all agree within 1 mm from Stereo 70', () => {
      const errors = readPoints().map(point => {
        const {lat, lon} = convertToLatLon(point);
        const eastDegrees = (lon - point.lon) * Math.cos((lat * Math.PI) / 180);
        return Math.hypot(lat - point.lat, eastDegrees) * METERS_PER_DEGREE;
      });
      expect(Math.max(...errors)).toBeLessThan(MILLIMETER);
    });

    it('all have grid coverage', () => {
      expect(readPoints().filter(point => !hasGridCoverage(point))).toEqual([]);
    });
  },
);
