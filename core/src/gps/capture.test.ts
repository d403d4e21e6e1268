import {A, createFix, createPoint, START_MS} from '../../test/fixtures';
import {convertToLatLon} from '../stereo70';
import {type CaptureRequest, captureVertex} from '.';

function captureAtDistance(
  distanceM: number,
  overrides: Partial<CaptureRequest> = {},
) {
  return captureVertex({
    position: convertToLatLon(createPoint(0, distanceM)),
    source: 'digitized',
    accuracyM: 2,
    deviceFix: createFix(A),
    nowMs: START_MS,
    ...overrides,
  });
}

describe('captureVertex', () => {
  it.each([0, 15, 19.99])(
    'accepts a position %d m from the device',
    distanceM => {
      expect(captureAtDistance(distanceM).vertex?.deviceDistM).toBeCloseTo(
        distanceM,
        3,
      );
    },
  );

  it.each([20.01, 35])(
    'rejects a position %d m away, with the distance',
    distanceM => {
      expect(captureAtDistance(distanceM).error).toEqual({
        code: 'too_far',
        distanceM: expect.closeTo(distanceM, 3),
      });
    },
  );

  it('rejects a fix that is 60 s old', () => {
    expect(captureAtDistance(5, {nowMs: START_MS + 60_000}).error).toEqual({
      code: 'no_fresh_fix',
    });
  });

  it('rejects a missing fix', () => {
    expect(captureAtDistance(5, {deviceFix: null}).error).toEqual({
      code: 'no_fresh_fix',
    });
  });

  it('accepts a fix that is too poor to record', () => {
    expect(
      captureAtDistance(5, {deviceFix: createFix(A, {accuracyM: 60})}).error,
    ).toBeUndefined();
  });

  it('rejects a position outside Romania', () => {
    const paris = {lat: 48.85, lon: 2.35};
    expect(
      captureAtDistance(0, {position: paris, deviceFix: createFix(A, paris)})
        .error,
    ).toEqual({code: 'outside_romania'});
  });
});
