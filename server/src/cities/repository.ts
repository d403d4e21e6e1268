import type {LatLon} from '@hotar/core';

import type {Queryable} from '../database/pool';
import type {City} from './schemas';

const NEIGHBOR_DISTANCE_M = 50;
/** More than NEIGHBOR_DISTANCE_M in both axes throughout Romania; it lets the query use the index. */
const NEIGHBOR_SEARCH_DEGREES = 0.001;

const SELECT_CITIES = `SELECT cities.siruta, cities.name, cities.county_code AS "countyCode", town_halls.email AS "officeEmail"
  FROM cities LEFT JOIN town_halls ON town_halls.siruta = cities.siruta AND town_halls.is_confirmed`;

/** A subquery for the SIRUTA code at the centroid of `geometrySql`. A point on a border gets the lower code. */
export function createDetectionSql(geometrySql: string): string {
  return `(SELECT min(parts.siruta) FROM city_boundary_parts AS parts
           WHERE ST_Intersects(parts.geometry, ST_Centroid(${geometrySql})))`;
}

export async function listCities(
  database: Queryable,
  countyCode?: string,
): Promise<City[]> {
  const {rows} = await database.query<City>(
    `${SELECT_CITIES} WHERE $1::text IS NULL OR cities.county_code = $1`,
    [countyCode],
  );
  const collator = new Intl.Collator('ro');
  return rows.sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

export async function findCity(
  database: Queryable,
  siruta: string | null,
): Promise<City | undefined> {
  const {rows} = await database.query<City>(
    `${SELECT_CITIES} WHERE cities.siruta = $1`,
    [siruta],
  );
  return rows[0];
}

export async function findCityAt(
  database: Queryable,
  {lat, lon}: LatLon,
): Promise<City | undefined> {
  const {rows} = await database.query<City>(
    `${SELECT_CITIES} WHERE cities.siruta = ${createDetectionSql('ST_SetSRID(ST_MakePoint($1, $2), 4326)')}`,
    [lon, lat],
  );
  return rows[0];
}

/** Lists the cities within 50 m of the item, other than its own. */
export async function listNeighborCities(
  database: Queryable,
  itemId: string,
): Promise<City[]> {
  const {rows} = await database.query<City>(
    `${SELECT_CITIES} WHERE cities.siruta IN (
       SELECT parts.siruta FROM items JOIN city_boundary_parts AS parts
         ON parts.geometry && ST_Expand(items.geometry, $2)
         AND ST_DWithin(parts.geometry::geography, items.geometry::geography, $3)
       WHERE items.id = $1 AND parts.siruta IS DISTINCT FROM items.siruta)
     ORDER BY cities.name`,
    [itemId, NEIGHBOR_SEARCH_DEGREES, NEIGHBOR_DISTANCE_M],
  );
  return rows;
}

export interface CityMatch {
  siruta: string;
  cityName: string;
  countyCode: string;
  isCityPicked: boolean;
}

/** Returns, for each query in order, its picked city when that exists, else the city at its centroid, else undefined. */
export async function resolveCities(
  database: Queryable,
  queries: {wkt: string; pickedSiruta: string | null}[],
): Promise<(CityMatch | undefined)[]> {
  const {rows} = await database.query<CityMatch & {index: number}>(
    `SELECT number::int - 1 AS index, siruta, name AS "cityName", county_code AS "countyCode",
       siruta IS NOT DISTINCT FROM picked_siruta AS "isCityPicked"
     FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS queries (wkt, picked_siruta, number),
       LATERAL (SELECT * FROM cities WHERE siruta = coalesce(
         (SELECT siruta FROM cities WHERE siruta = picked_siruta),
         ${createDetectionSql('ST_GeomFromText(wkt, 4326)')}) LIMIT 1) AS city`,
    [queries.map(query => query.wkt), queries.map(query => query.pickedSiruta)],
  );
  const matches = new Map(rows.map(({index, ...match}) => [index, match]));
  return queries.map((_, index) => matches.get(index));
}
