import {OperatorError} from '../command';
import {runInTransaction, type Pool, type Transaction} from '../database/pool';
import {createDetectionSql} from './repository';

export interface CityBoundary {
  siruta: string;
  name: string;
  countyCode: string;
  /** A polygon or multipolygon in WGS84; it may be invalid. */
  geoJson: string;
}

const BATCH_SIZE = 200;
const MAX_PART_VERTICES = 128;

async function insertBoundaries(
  transaction: Transaction,
  boundaries: CityBoundary[],
): Promise<void> {
  const sirutaCodes = boundaries.map(boundary => boundary.siruta);
  await transaction.query(
    'INSERT INTO cities (siruta, name, county_code) SELECT * FROM unnest($1::text[], $2::text[], $3::text[])',
    [
      sirutaCodes,
      boundaries.map(boundary => boundary.name),
      boundaries.map(boundary => boundary.countyCode),
    ],
  );
  await transaction.query(
    `INSERT INTO city_boundary_parts (siruta, geometry)
     SELECT siruta, ST_Subdivide(ST_CollectionExtract(ST_MakeValid(ST_GeomFromGeoJSON(geo_json)), 3), $3)
     FROM unnest($1::text[], $2::text[]) AS boundaries (siruta, geo_json)`,
    [
      sirutaCodes,
      boundaries.map(boundary => boundary.geoJson),
      MAX_PART_VERTICES,
    ],
  );
}

/** Updates the items whose city differs under the new boundaries, and advances their revisions. */
async function redetectItemCities(transaction: Transaction): Promise<number> {
  // Blocks item writes, but not reads, for the rest of the import.
  await transaction.query('LOCK TABLE users IN EXCLUSIVE MODE');
  const {rowCount} = await transaction.query(
    `WITH detections AS MATERIALIZED (
       SELECT items.id, picked.siruta IS NOT NULL AS is_city_picked,
         coalesce(picked.siruta, ${createDetectionSql('items.geometry')}) AS siruta
       FROM items LEFT JOIN cities AS picked ON items.is_city_picked AND picked.siruta = items.siruta
     ), changes AS (
       SELECT items.id, owner_id, detections.is_city_picked, cities.*,
         item_revision + row_number() OVER (PARTITION BY owner_id) AS revision
       FROM detections JOIN items USING (id) JOIN users ON users.id = owner_id
         LEFT JOIN cities ON cities.siruta = detections.siruta
       WHERE (items.siruta, city_name, items.county_code) IS DISTINCT FROM (cities.siruta, cities.name, cities.county_code)
     ), owners AS (
       UPDATE users SET item_revision = latest.revision
       FROM (SELECT owner_id, max(revision) AS revision FROM changes GROUP BY owner_id) AS latest
       WHERE users.id = latest.owner_id
     )
     UPDATE items SET siruta = changes.siruta, city_name = changes.name, county_code = changes.county_code,
       is_city_picked = changes.is_city_picked, revision = changes.revision
     FROM changes WHERE items.id = changes.id`,
  );
  return rowCount ?? 0;
}

function checkUniqueCodes(boundaries: CityBoundary[]): void {
  const sirutaCodes = new Set<string>();
  for (const {siruta} of boundaries) {
    if (sirutaCodes.has(siruta)) {
      throw new OperatorError(
        `SIRUTA code ${siruta} occurs twice. Nothing was imported.`,
      );
    }
    sirutaCodes.add(siruta);
  }
}

/** Replaces all cities in one transaction; lookups use the old ones until it commits. */
export async function importBoundaries(
  pool: Pool,
  boundaries: CityBoundary[],
  onProgress: (importedCount: number) => void = () => {},
): Promise<{changedItemCount: number}> {
  checkUniqueCodes(boundaries);
  return runInTransaction(pool, async transaction => {
    await transaction.query('LOCK TABLE cities IN EXCLUSIVE MODE');
    await transaction.query(
      'DELETE FROM city_boundary_parts; DELETE FROM cities',
    );
    for (let start = 0; start < boundaries.length; start += BATCH_SIZE) {
      const batch = boundaries.slice(start, start + BATCH_SIZE);
      await insertBoundaries(transaction, batch);
      onProgress(start + batch.length);
    }
    await transaction.query('ANALYZE cities, city_boundary_parts');
    return {changedItemCount: await redetectItemCities(transaction)};
  });
}
