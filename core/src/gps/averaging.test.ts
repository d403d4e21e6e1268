import {A, createFix, createPoint, START_MS} from '../../test/fixtures';
import {readStaticLogs} from '../../test/gnssLogs';
import {hasReferenceData} from '../../test/referenceData';
import {calculateDistance} from '../geometry';
import {convertToStereo70, type Stereo70Point} from '../stereo70';
import {averageFixes, type GpsFix} from '.';

const END_MS = START_MS + 10_000;

function createFixes(points: Stereo70Point[], accuracyM = 4) {
  return points.map((point, index) =>
    createFix(point, {accuracyM, timestampMs: START_MS + (index + 1) * 1000}),
  );
}

function getAverage(fixes: GpsFix[], endMs = END_MS) {
  const result = averageFixes(fixes, endMs);
  if (result.status !== 'averaged') {
    throw new Error(`Expected status "averaged", got "${result.status}"`);
  }
  return {
    ...result,
    errorM: calculateDistance(convertToStereo70(result.position), A),
  };
}

const nineFixesAtA = createFixes(Array(9).fill(A));

describe('averageFixes', () => {
  it('weights fixes by the inverse square of their accuracy', () => {
    const fixes = [
      createFix(A, {accuracyM: 2, timestampMs: END_MS - 1000}),
      createFix(createPoint(5, 0), {accuracyM: 4, timestampMs: END_MS}),
    ];
    expect(getAverage(fixes).errorM).toBeCloseTo(1, 3);
  });

  it('reports the mean accuracy, undivided by the fix count', () => {
    expect(getAverage(nineFixesAtA).accuracyM).toBe(4);
  });

  it('needs only one fix', () => {
    expect(getAverage(createFixes([A])).fixCount).toBe(1);
  });

  it.each([
    [
      'a cached fix, 10 minutes old and 2 km away',
      createFix(createPoint(2000, 0), {timestampMs: START_MS - 600_000}),
    ],
    [
      'a 60 m fix, 50 m away',
      createFix(createPoint(50, 0), {accuracyM: 60, timestampMs: END_MS}),
    ],
    [
      'a fresh fix that jumps 2 km',
      createFix(createPoint(2000, 0), {timestampMs: END_MS}),
    ],
    ['a fix with longitude 0', createFix(A, {lon: 0, timestampMs: END_MS})],
    [
      'a fix with a NaN latitude',
      createFix(A, {lat: NaN, timestampMs: END_MS}),
    ],
    [
      'a fix with accuracy 0',
      createFix(createPoint(5, 0), {accuracyM: 0, timestampMs: END_MS}),
    ],
    ['a repeated fix', nineFixesAtA[0]!],
  ])('excludes %s', (_, badFix) => {
    const average = getAverage([badFix, ...nineFixesAtA]);
    expect(average.fixCount).toBe(9);
    expect(average.errorM).toBeLessThan(0.001);
  });

  it('reports no fix when the only one is 60 s old', () => {
    expect(averageFixes([createFix(A)], START_MS + 60_000)).toEqual({
      status: 'no_fix',
    });
  });

  it.each([3, 15])(
    'reports walking at 1.4 m/s with %d m accuracy',
    accuracyM => {
      const points = Array.from({length: 10}, (_, second) =>
        createPoint(0, 1.4 * second),
      );
      expect(averageFixes(createFixes(points, accuracyM), END_MS)).toEqual({
        status: 'moved',
        distanceM: expect.closeTo(12.6, 1),
      });
    },
  );

  it('does not mistake scatter for movement', () => {
    const points = [-9, 4, -8, 6, -5, 9, -3, 10, -2, 11].map(eastM =>
      createPoint(0, eastM),
    );
    expect(averageFixes(createFixes(points, 12), END_MS).status).toBe(
      'averaged',
    );
  });
});

(hasReferenceData ? describe : describe.skip)(
  'every window of the static phone logs',
  () => {
    const averageWindows = () =>
      readStaticLogs(A).flatMap(log =>
        log
          .slice(10)
          .map((lastFix, index) =>
            getAverage(log.slice(index, index + 11), lastFix.timestampMs),
          ),
      );

    it('averages to a point within twice the reported accuracy', () => {
      const ratios = averageWindows().map(
        ({errorM, accuracyM}) => errorM / accuracyM,
      );
      expect(ratios.length).toBeGreaterThan(400);
      expect(Math.max(...ratios)).toBeLessThan(2);
    });

    it('never claims a better accuracy than the phone reported', () => {
      const reportedAccuracies = readStaticLogs(A).flatMap(log =>
        log.map(fix => fix.accuracyM),
      );
      const averagedAccuracies = averageWindows().map(
        average => average.accuracyM,
      );
      expect(Math.min(...averagedAccuracies)).toBeGreaterThanOrEqual(
        Math.min(...reportedAccuracies),
      );
    });
  },
);
