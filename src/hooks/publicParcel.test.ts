import fc from 'fast-check';

import {
  formatViewportBbox,
  reuseUnchangedParcels,
  type PublicParcel,
} from './publicParcel';

function createParcel(id: string, name = 'Orchard'): PublicParcel {
  return {
    id,
    name,
    landUse: 'arable',
    areaM2: 2000,
    vertices: [{lat: 45.7, lon: 25.6}],
  };
}

const BOUNDS = {west: 25.6401, south: 45.7201, east: 25.6432, north: 45.7252};

test('the bbox covers the viewport', () => {
  const createRange = (min: number, max: number) =>
    fc.double({min, max, noNaN: true});

  fc.assert(
    fc.property(
      createRange(20, 30),
      createRange(43, 49),
      createRange(1e-5, 0.029),
      (west, south, span) => {
        const bbox = formatViewportBbox({
          west,
          south,
          east: west + span,
          north: south + span,
        });
        const [bboxWest, bboxSouth, bboxEast, bboxNorth] = String(bbox)
          .split(',')
          .map(Number);
        const margins = [
          west - bboxWest!,
          south - bboxSouth!,
          bboxEast! - west - span,
          bboxNorth! - south - span,
        ];
        expect(Math.min(...margins)).toBeGreaterThan(-1e-12);
      },
    ),
    {seed: 1970},
  );
});

test('a move of a few metres keeps the bbox', () => {
  expect(formatViewportBbox({...BOUNDS, west: 25.6402, east: 25.6433})).toBe(
    formatViewportBbox(BOUNDS),
  );
});

test.each([
  ['is too wide', {...BOUNDS, east: 25.7}],
  ['crosses the antimeridian', {...BOUNDS, west: 179.99, east: -179.99}],
])('a viewport that %s has no bbox', (_description, bounds) => {
  expect(formatViewportBbox(bounds)).toBeNull();
});

test('an unchanged parcel keeps its object and its order', () => {
  const previous = [createParcel('a'), createParcel('b')];

  const next = reuseUnchangedParcels(previous, [
    createParcel('c'),
    createParcel('b'),
    createParcel('a'),
  ]);

  expect(next[0]).toBe(previous[0]);
  expect(next[1]).toBe(previous[1]);
});

test('a changed parcel replaces its previous version', () => {
  const renamed = createParcel('a', 'Vineyard');

  expect(
    reuseUnchangedParcels([createParcel('a'), createParcel('b')], [renamed]),
  ).toEqual([renamed]);
});
