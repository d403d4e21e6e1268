import {findPolygonError, type Stereo70Point} from '@hotar/core';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {useTestApp} from './support/testApp';

const app = useTestApp();
const RING_COUNT = 4000;

function createPoint(northM: number, eastM: number): Stereo70Point {
  return {x70: 330_000 + northM, y70: 590_000 + eastM};
}

/** Few distinct positions make repeated vertices, touching edges and overlapping edges common. */
function generateLatticeRings(maxCoordinate: number, spacingM: number) {
  const coordinate = fc.nat(maxCoordinate).map(step => step * spacingM);
  const point = fc
    .tuple(coordinate, coordinate)
    .map(([northM, eastM]) => createPoint(northM, eastM));
  return fc.array(point, {minLength: 3, maxLength: 7});
}

/** Star-shaped rings, half of them with one vertex moved to the centre of a distant edge. */
const starRings = fc
  .tuple(
    fc.array(fc.integer({min: 20, max: 90}), {
      minLength: 8,
      maxLength: 60,
      size: 'max',
    }),
    fc.boolean(),
  )
  .map(([radiiM, isTouching]) => {
    const ring = radiiM.map((radiusM, index) => {
      const angle = (2 * Math.PI * index) / radiiM.length;
      return createPoint(radiusM * Math.cos(angle), radiusM * Math.sin(angle));
    });
    const [start, end] = [ring[3]!, ring[4]!];
    const midpoint = {
      x70: (start.x70 + end.x70) / 2,
      y70: (start.y70 + end.y70) / 2,
    };
    return isTouching ? [midpoint, ...ring.slice(1)] : ring;
  });

async function queryValidity(rings: Stereo70Point[][]): Promise<boolean[]> {
  const polygons = rings.map(
    ring =>
      `POLYGON((${[...ring, ring[0]!].map(({x70, y70}) => `${y70} ${x70}`)}))`,
  );
  const {rows} = await app.pool.query<{is_valid: boolean}>(
    `SELECT ST_IsValid(ST_GeomFromText(wkt), 0) AND ST_Area(ST_GeomFromText(wkt)) >= 1 AS is_valid
     FROM unnest($1::text[]) WITH ORDINALITY AS polygons (wkt, row_index)
     ORDER BY row_index`,
    [polygons],
  );
  return rows.map(row => row.is_valid);
}

describe('findPolygonError', () => {
  it.each([
    ['a coarse lattice', generateLatticeRings(3, 10)],
    [
      'a lattice whose spacing is not exact in binary',
      generateLatticeRings(5, 7.3),
    ],
    ['a fine lattice', generateLatticeRings(100_000, 0.001)],
    ['star shapes with a vertex on or next to an edge', starRings],
  ])('agrees with ST_IsValid on random rings from %s', async (_, arbitrary) => {
    const rings = fc.sample(arbitrary, {seed: 1, numRuns: RING_COUNT});

    const validity = await queryValidity(rings);

    expect(
      rings.filter(
        (ring, index) => (findPolygonError(ring) === null) !== validity[index],
      ),
    ).toEqual([]);
    const validCount = validity.filter(Boolean).length;
    expect(Math.min(validCount, RING_COUNT - validCount)).toBeGreaterThan(
      RING_COUNT / 10,
    );
  });
});
