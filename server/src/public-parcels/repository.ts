import {LIMITS, type LatLonBounds} from '@hotar/core';

import type {Queryable} from '../database/pool';
import type {PublicParcel} from './schemas';

/** Bounds a response to about 2.5 MB; 300 typical parcels have 3,300 vertices. */
export const MAX_VERTICES_PER_VIEWPORT = 50_000;
const MAX_LOOKUP_RESULTS = 10;
const UUID_DIGIT_COUNT = 32;

/**
 * Returns the JSON text of `{parcels, isTruncated}`. The stored JSON of each
 * parcel is concatenated, never parsed. A truncated result keeps the parcels
 * nearest to the center, so the part that is drawn has no gaps.
 */
export async function serializeViewport(
  database: Queryable,
  {west, south, east, north}: LatLonBounds,
): Promise<string> {
  // A row past either limit has a null `json`, so its text is never transferred.
  const {rows} = await database.query<{json: string | null}>(
    `SELECT CASE WHEN count(*) OVER running <= $7 AND sum(vertex_count) OVER running <= $8
              THEN response_json END AS json
     FROM (
       SELECT response_json, vertex_count FROM public_parcels
       WHERE geometry && ST_MakeEnvelope($1, $2, $3, $4, 4326)
       ORDER BY geometry <#> ST_Point($5, $6, 4326)
       LIMIT $7 + 1
     ) AS nearest
     WINDOW running AS (ROWS UNBOUNDED PRECEDING)`,
    [
      west,
      south,
      east,
      north,
      (west + east) / 2,
      (south + north) / 2,
      LIMITS.publicParcelsPerViewport,
      MAX_VERTICES_PER_VIEWPORT,
    ],
  );
  const parcels = rows.map(row => row.json).filter(json => json !== null);
  const isTruncated = parcels.length < rows.length;
  return `{"parcels":[${parcels.join(',')}],"isTruncated":${isTruncated}}`;
}

/** `idDigits` is a result of `parseParcelId`. Two parcels can share a short ID. */
export async function findPublicParcels(
  database: Queryable,
  idDigits: string,
): Promise<PublicParcel[]> {
  const {rows} = await database.query<{parcel: PublicParcel}>(
    `SELECT response_json::json AS parcel FROM public_parcels
     WHERE id BETWEEN $1 AND $2 ORDER BY id LIMIT $3`,
    [
      idDigits.padEnd(UUID_DIGIT_COUNT, '0'),
      idDigits.padEnd(UUID_DIGIT_COUNT, 'f'),
      MAX_LOOKUP_RESULTS,
    ],
  );
  return rows.map(row => row.parcel);
}
