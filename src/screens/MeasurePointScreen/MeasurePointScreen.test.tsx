import {calculateDistance, convertToLatLon} from '@hotar/core';
import {screen} from '@testing-library/react-native';

import {A, createPoint} from '../../../core/test/fixtures';
import {readStaticLogs} from '../../../core/test/gnssLogs';
import {hasReferenceData} from '../../../core/test/referenceData';
import {
  getButton,
  pressButton,
  runAction,
  startFieldSession,
} from '../../../test/measuring';
import {advanceTime} from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openMeasurePoint(state = {}) {
  const session = await startFieldSession({state});
  await pressButton('Measure point');
  return session;
}

it('shows the live fix with its accuracy and Stereo 70 coordinates', async () => {
  const {standAt} = await openMeasurePoint();

  await standAt(createPoint(12.5, 7.25));

  expect(screen.getByText('330012.50')).toBeOnTheScreen();
  expect(screen.getByText('590007.25')).toBeOnTheScreen();
  expect(screen.getByText('±3 m · Stereo 70')).toBeOnTheScreen();
});

it('disables measuring when only approximate location remains', async () => {
  const {setState} = await openMeasurePoint();

  await setState({isForeground: false});
  await setState({isForeground: true, permission: 'approximate'});

  expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
  expect(getButton('Open settings')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Record GPS|Digitize/}),
  ).toBeNull();
});

describe('Record GPS', () => {
  it('takes 10 s, then vibrates', async () => {
    const {device, readVertices} = await openMeasurePoint();

    await pressButton('Record GPS');
    await advanceTime(9000);
    expect(readVertices()).toEqual([]);

    await advanceTime(1000);
    expect(readVertices()).toMatchObject([{source: 'gps', accuracyM: 3}]);
    expect(device.log.vibrationCount).toBe(1);
  });

  it('records nothing after Cancel', async () => {
    const {readVertices} = await openMeasurePoint();

    await pressButton('Record GPS');
    await pressButton('Cancel');
    await advanceTime(10_000);

    expect(readVertices()).toEqual([]);
  });

  it('is blocked above 20 m accuracy, with Digitize suggested', async () => {
    await openMeasurePoint({accuracyM: 21});

    expect(getButton('Record GPS')).toBeDisabled();
    expect(screen.getByText(/use Digitize\.$/)).toBeOnTheScreen();
  });

  it('waits for a fresh fix when the only one is 60 s old', async () => {
    const {setState, readVertices} = await openMeasurePoint();
    await setState({gpsStatus: 'no_fix'});
    await advanceTime(60_000);

    await pressButton('Record GPS');
    await advanceTime(15_000);
    expect(screen.getByText('Recording starts by itself.')).toBeOnTheScreen();

    await setState({gpsStatus: 'on'});
    await advanceTime(11_000);
    expect(readVertices()).toHaveLength(1);
  });

  it.each([
    [
      'a cached fix 2 km away',
      {...convertToLatLon(createPoint(2000, 0)), ageMs: 600_000},
    ],
    [
      'a 60 m fix 50 m away',
      {...convertToLatLon(createPoint(50, 0)), accuracyM: 60},
    ],
  ])('leaves %s out of the average', async (_, badFix) => {
    const {device, readVertices} = await openMeasurePoint({accuracyM: 4});
    device.replayFixes([badFix]);

    await pressButton('Record GPS');
    await advanceTime(10_000);

    expect(readVertices()).toMatchObject([
      {x70: expect.closeTo(A.x70), accuracyM: 4},
    ]);
  });

  it('reports movement, and Retry records the point', async () => {
    const {device, readVertices} = await openMeasurePoint();
    device.walk([convertToLatLon(createPoint(14, 0))], 1.4);

    await pressButton('Record GPS');
    await advanceTime(10_000);
    expect(screen.getByText(/You moved while recording/)).toBeOnTheScreen();

    await pressButton('Retry');
    await advanceTime(10_000);
    expect(readVertices()).toMatchObject([
      {x70: expect.closeTo(A.x70 + 14, 0)},
    ]);
  });

  it('stops, with the GPS, when the app leaves the foreground', async () => {
    const {device, setState} = await openMeasurePoint();
    await pressButton('Record GPS');

    await setState({isForeground: false});

    expect(device.isWatchingLocation()).toBe(false);
    expect(screen.getByText(/Recording stopped/)).toBeOnTheScreen();
  });

  (hasReferenceData ? it : it.skip)(
    'gives sound points and the reported accuracy on the logs of a static phone',
    async () => {
      const {device, readVertices} = await openMeasurePoint();
      const recordedVertices = new Map();

      for (const log of readStaticLogs(A)) {
        await runAction(() =>
          device.replayFixes(log.map(({timestampMs, ...fix}) => fix)),
        );
        await advanceTime(1000);
        for (let windowIndex = 0; windowIndex < 20; windowIndex++) {
          await pressButton('Record GPS');
          await advanceTime(10_000);
          const [vertex] = readVertices();
          recordedVertices.set(vertex.capturedAt, vertex);
        }
      }

      expect(recordedVertices.size).toBe(40);
      for (const vertex of recordedVertices.values()) {
        expect(vertex.accuracyM).toBeGreaterThanOrEqual(3);
        expect(calculateDistance(vertex, A)).toBeLessThan(2 * vertex.accuracyM);
      }
    },
    120_000,
  );
});

describe('Digitize', () => {
  it('ignores a tap before it is switched on', async () => {
    const {tapMap, readVertices} = await openMeasurePoint();

    await tapMap(A);

    expect(screen.getByText(/tap Digitize first/)).toBeOnTheScreen();
    expect(readVertices()).toEqual([]);
  });

  it('refuses a tap when the only fix is 60 s old', async () => {
    const {setState, tapMap, readVertices} = await openMeasurePoint();
    await setState({gpsStatus: 'no_fix'});
    await advanceTime(60_000);

    await pressButton('Digitize');
    await tapMap(A);

    expect(screen.getByText(/no GPS position right now/)).toBeOnTheScreen();
    expect(readVertices()).toEqual([]);
  });

  it('warns on a poor fix', async () => {
    await openMeasurePoint({accuracyM: 35});

    await pressButton('Digitize');

    expect(screen.getByText(/^Weak GPS/)).toBeOnTheScreen();
  });

  it.each([
    ['online', false, 2],
    ['offline', true, 8],
  ])(
    'stores the accuracy of a tap made %s',
    async (_, isAirplaneMode, accuracyM) => {
      const {tapMap, readVertices} = await openMeasurePoint({
        accuracyM: 8,
        isAirplaneMode,
      });

      await pressButton('Digitize');
      await tapMap(createPoint(15, 0));

      expect(readVertices()).toMatchObject([
        {source: 'digitized', accuracyM, deviceDistM: expect.closeTo(15)},
      ]);
    },
  );
});
