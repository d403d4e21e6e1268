import {convertToLatLon, createGeoPoint} from '../stereo70';
import {
  calculateGuidance,
  calculateRotation,
  getCompassPoint,
  selectHeading,
} from './bearings';

describe('calculateGuidance', () => {
  const timisoara = createGeoPoint({lat: 45.7489, lon: 21.2087});
  const createTarget = (northM: number, eastM: number) =>
    createGeoPoint(
      convertToLatLon({
        x70: timisoara.x70 + northM,
        y70: timisoara.y70 + eastM,
      }),
    );

  it('corrects the grid bearing by the meridian convergence', () => {
    expect(
      calculateGuidance(timisoara, createTarget(100, 0)).trueBearingDeg,
    ).toBeCloseTo(357.3, 1);
  });

  it('returns the distance and the signed offsets', () => {
    expect(calculateGuidance(timisoara, createTarget(-30, 40))).toMatchObject({
      distanceM: expect.closeTo(50),
      northOffsetM: expect.closeTo(-30),
      eastOffsetM: expect.closeTo(40),
    });
  });
});

describe('getCompassPoint', () => {
  it.each([
    [357, 'north'],
    [53, 'northEast'],
    [180, 'south'],
    [-80, 'west'],
  ])('names %d° %s', (bearingDeg, expected) => {
    expect(getCompassPoint(bearingDeg)).toBe(expected);
  });
});

describe('calculateRotation', () => {
  it.each([
    [350, 10, 20],
    [10, 350, -20],
    [725, 0, -5],
  ])('rotates from %d° to %d° by %d°', (fromDeg, toDeg, expected) => {
    expect(calculateRotation(fromDeg, toDeg)).toBe(expected);
  });
});

describe('selectHeading', () => {
  const sensors = {
    magneticHeadingDeg: 358,
    declinationDeg: 6,
    courseDeg: 90,
    speedMps: 1.4,
  };

  it('adds the declination to a compass heading', () => {
    expect(selectHeading(sensors)).toEqual({
      source: 'compass',
      trueHeadingDeg: 4,
    });
  });

  it('uses the course without a compass', () => {
    expect(selectHeading({...sensors, magneticHeadingDeg: null})).toEqual({
      source: 'course',
      trueHeadingDeg: 90,
    });
  });

  it('is north-up when standing without a compass', () => {
    expect(
      selectHeading({...sensors, magneticHeadingDeg: null, speedMps: 0.2}),
    ).toEqual({source: 'north_up', trueHeadingDeg: 0});
  });
});
