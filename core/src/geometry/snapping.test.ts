import {createPoint} from '../../test/fixtures';
import {convertToLatLon} from '../stereo70';
import {findSnapTarget} from '.';

const createPosition = (northM: number, eastM: number) =>
  convertToLatLon(createPoint(northM, eastM));

describe('findSnapTarget', () => {
  it('returns the nearest candidate within 1.5 m', () => {
    const candidates = [
      createPosition(1.4, 0),
      createPosition(0, 1.2),
      createPosition(0, -1.3),
    ];
    expect(findSnapTarget(createPosition(0, 0), candidates)).toBe(
      candidates[1],
    );
  });

  it('ignores a candidate beyond 1.5 m', () => {
    expect(
      findSnapTarget(createPosition(0, 0), [createPosition(0, 1.6)]),
    ).toBeNull();
  });
});
