import {A, B, C, createCircle, createPoint, D} from '../../test/fixtures';
import {hasReferenceData, readReferenceParcels} from '../../test/referenceData';
import {convertToLatLon, convertToStereo70} from '../stereo70';
import {findCrossingEdgePairs, findPolygonError} from '.';

describe('findPolygonError', () => {
  it.each([
    ['a rectangle', [A, B, C, D]],
    ['a concave ring', [A, B, C, createPoint(10, 25), D]],
    [
      'a vertex in the middle of a straight side',
      [A, createPoint(0, 25), B, C, D],
    ],
    ['repeated consecutive vertices', [A, A, B, C, D, A]],
    ['exactly 1 m²', [A, createPoint(0, 2), createPoint(1, 0)]],
    ['2,000 vertices', createCircle(500, 2000)],
  ])('accepts %s', (_, ring) => {
    expect(findPolygonError(ring)).toBeNull();
  });

  it.each([
    ['two vertices', [A, B], 'too_few_vertices'],
    ['three collinear vertices', [A, createPoint(0, 25), B], 'area_too_small'],
    [
      'less than 1 m²',
      [A, createPoint(0, 1), createPoint(1, 0)],
      'area_too_small',
    ],
    ['one vertex repeated four times', [A, A, A, A], 'area_too_small'],
    ['a NaN coordinate', [A, B, createPoint(NaN, 0)], 'area_too_small'],
    ['a crossing closing edge', [A, B, D, C], 'edges_cross'],
    [
      'a vertex that touches another edge',
      [A, B, C, createPoint(0, 25), D],
      'edges_cross',
    ],
    [
      'an edge that runs back along the previous one',
      [A, B, createPoint(0, 25), C, D],
      'edges_cross',
    ],
    [
      'a vertex visited twice',
      [A, B, C, A, D, createPoint(40, -10)],
      'edges_cross',
    ],
  ])('rejects %s', (_, ring, expectedCode) => {
    expect(findPolygonError(ring)).toBe(expectedCode);
  });
});

describe('findCrossingEdgePairs', () => {
  it('identifies each edge by its first vertex', () => {
    expect(findCrossingEdgePairs([A, B, D, C], 10)).toEqual([[1, 3]]);
  });

  it('stops at maxPairCount', () => {
    const pentagram = createCircle(20, 5).map(
      (_, index, ring) => ring[(index * 2) % 5]!,
    );
    expect(findCrossingEdgePairs(pentagram, 2)).toHaveLength(2);
  });
});

(hasReferenceData ? describe : describe.skip)('real Bucharest parcels', () => {
  const readRings = () =>
    readReferenceParcels('bucharest_sector2').map(parcel => parcel.ring);

  it('are all valid', () => {
    expect(readRings().map(findPolygonError)).toEqual(Array(1000).fill(null));
  });

  it('stay valid after conversion to latitude and longitude and back', () => {
    const rings = readRings().map(ring =>
      ring.map(point => convertToStereo70(convertToLatLon(point))),
    );
    expect(rings.map(findPolygonError)).toEqual(Array(1000).fill(null));
  });
});
