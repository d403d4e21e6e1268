import {IMAGERY_ACCURACY_M, LIMITS, type LatLon} from '@hotar/core';

import type {Queryable} from '../database/pool';
import type {Item} from '../items/schemas';
import type {Overlap, PublicParcel} from './schemas';

/** Assumed for the other parcel, because its recorded accuracy is not public. */
const NEIGHBOR_ACCURACY_M = 3;
const MAX_OVERLAP_COUNT = 20;
const STEREO_70_SRID = 3844;

type GeoJsonRing = [lon: number, lat: number][];

interface OverlapRow {
  parcel: PublicParcel;
  areaM2: number;
  multiPolygon: {coordinates: [GeoJsonRing, ...GeoJsonRing[]][]};
}

/** How far two measurements of one boundary can lie apart through GPS error. */
function calculateToleranceM({vertices}: Item): number {
  const accuracySum = vertices.reduce(
    (sum, vertex) => sum + (vertex.accuracyM ?? IMAGERY_ACCURACY_M),
    0,
  );
  return accuracySum / vertices.length + NEIGHBOR_ACCURACY_M;
}

function convertToOpenRing(ring: GeoJsonRing): LatLon[] {
  return ring.slice(0, -1).map(([lon, lat]) => ({lat, lon}));
}

/**
 * Lists other users' public parcels that overlap `item`, largest overlap first.
 * An overlap counts when it is wider than the tolerance, or when it reaches
 * farther than the tolerance into either parcel, as a narrow strip can.
 */
export async function findOverlaps(
  database: Queryable,
  item: Item,
): Promise<Overlap[]> {
  if (item.kind !== 'parcel') {
    return [];
  }
  const {rows} = await database.query<OverlapRow>(
    `WITH own AS MATERIALIZED (
       SELECT owner_id, geometry, ST_MakeValid(ST_Transform(geometry, ${STEREO_70_SRID})) AS shape
       FROM items WHERE id = $1
     ), candidates AS MATERIALIZED (
       SELECT other.response_json, ST_MakeValid(ST_Transform(other.geometry, ${STEREO_70_SRID})) AS shape
       FROM public_parcels AS other JOIN items USING (id)
       WHERE ST_Intersects(other.geometry, (SELECT geometry FROM own))
         AND items.owner_id <> (SELECT owner_id FROM own)
       LIMIT $3
     ), intersections AS MATERIALIZED (
       SELECT candidates.*, ST_Multi(ST_CollectionExtract(ST_Intersection(own.shape, candidates.shape), 3)) AS shared
       FROM own, candidates
     )
     SELECT response_json::json AS parcel, ST_Area(shared) AS "areaM2",
       ST_AsGeoJSON(ST_Transform(shared, 4326))::json AS "multiPolygon"
     FROM intersections
     WHERE NOT ST_IsEmpty(ST_Buffer(shared, -$2::float8 / 2))
       OR ST_Intersects(shared, (SELECT ST_Buffer(shape, -$2::float8) FROM own))
       OR ST_Intersects(shared, ST_Buffer(shape, -$2::float8))
     ORDER BY "areaM2" DESC LIMIT $4`,
    [
      item.id,
      calculateToleranceM(item),
      LIMITS.publicParcelsPerViewport,
      MAX_OVERLAP_COUNT,
    ],
  );
  return rows.map(({parcel, areaM2, multiPolygon}) => ({
    parcel,
    areaM2,
    rings: multiPolygon.coordinates.map(([ring]) => convertToOpenRing(ring)),
  }));
}
