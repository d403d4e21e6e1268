import {convertToLatLon, createGeoPoint} from '../stereo70';
import {isOnFinalLeg, shouldRequestRoute} from './rerouting';
import {calculateRouteProgress, type RoadRoute} from './routeProgress';

const createPoint = (northM: number, eastM: number) =>
  createGeoPoint(convertToLatLon({x70: 460000 + northM, y70: 545000 + eastM}));

/** 1,000 m north in 100 s, then 500 m east in 80 s. */
const ROUTE: RoadRoute = {
  shape: [
    createPoint(0, 0),
    createPoint(400, 0),
    createPoint(1000, 0),
    createPoint(1000, 500),
  ],
  maneuvers: [
    {
      type: 'depart',
      instruction: 'Drive north.',
      shapeIndex: 0,
      durationS: 100,
    },
    {type: 'right', instruction: 'Turn right.', shapeIndex: 2, durationS: 80},
    {
      type: 'arrive',
      instruction: 'You have arrived.',
      shapeIndex: 3,
      durationS: 0,
    },
  ],
};

describe('calculateRouteProgress', () => {
  it('measures what remains from a position beside the route', () => {
    expect(calculateRouteProgress(ROUTE, createPoint(250, 10))).toMatchObject({
      distanceFromRouteM: expect.closeTo(10, 0),
      remainingDistanceM: expect.closeTo(1250, -1),
      remainingDurationS: expect.closeTo(155, 0),
      nextManeuver: {type: 'right'},
      nextManeuverDistanceM: expect.closeTo(750, -1),
    });
  });

  it('advances to the next maneuver after a turn', () => {
    expect(
      calculateRouteProgress(ROUTE, createPoint(1000, 10)).nextManeuver?.type,
    ).toBe('arrive');
  });

  it.each([
    [0, 0],
    [2, 2],
  ])(
    'on a route that doubles back continues from segment %d',
    (previousIndex, expected) => {
      const shape = [
        createPoint(0, 0),
        createPoint(500, 0),
        createPoint(500, 15),
        createPoint(0, 15),
      ];
      expect(
        calculateRouteProgress(
          {shape, maneuvers: []},
          createPoint(200, 8),
          previousIndex,
        ).segmentIndex,
      ).toBe(expected);
    },
  );
});

describe('isOnFinalLeg', () => {
  it.each([
    ['between the road and the destination', createPoint(1200, 520), true],
    ['still on the road', createPoint(1000, 400), false],
    [
      'past the end of the road, away from the destination',
      createPoint(1000, 900),
      false,
    ],
  ])('for a user %s', (_description, origin, expected) => {
    const endpoints = {origin, destination: createPoint(1400, 500)};
    expect(
      isOnFinalLeg(
        endpoints,
        createPoint(1000, 500),
        calculateRouteProgress(ROUTE, origin),
      ),
    ).toBe(expected);
  });
});

describe('shouldRequestRoute', () => {
  const requested = {
    origin: createPoint(0, -80),
    destination: createPoint(1400, 500),
  };

  it.each([
    ['on the route', createPoint(500, 20), false],
    ['off the route', createPoint(500, 80), true],
    [
      'still at an origin that is far from any road',
      createPoint(5, -85),
      false,
    ],
  ])('for a user %s', (_description, origin, expected) => {
    expect(
      shouldRequestRoute(
        requested,
        {...requested, origin},
        calculateRouteProgress(ROUTE, origin),
      ),
    ).toBe(expected);
  });

  it('requests a route to a new destination', () => {
    expect(
      shouldRequestRoute(
        requested,
        {...requested, destination: createPoint(5000, 0)},
        null,
      ),
    ).toBe(true);
  });

  it.each([
    [500, false],
    [1500, true],
  ])('without a route, after %d m is %s', (northM, expected) => {
    expect(
      shouldRequestRoute(
        requested,
        {...requested, origin: createPoint(northM, -80)},
        null,
      ),
    ).toBe(expected);
  });
});
