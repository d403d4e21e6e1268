import type {LatLonBounds} from '@hotar/core';

import type {Queryable} from '../../src/database/pool';

export interface TestCity {
  siruta: string;
  name: string;
  countyCode: string;
  bounds: LatLonBounds;
}

/** Contains the default test parcel. */
export const SANPETRU: TestCity = {
  siruta: '41925',
  name: 'Sânpetru',
  countyCode: 'BV',
  bounds: {west: 25.6, south: 45.7, east: 25.66, north: 45.76},
};

/** Shares Sânpetru's eastern border. */
export const HARMAN: TestCity = {
  siruta: '41088',
  name: 'Hărman',
  countyCode: 'BV',
  bounds: {west: 25.66, south: 45.7, east: 25.72, north: 45.76},
};

/** Inserts cities with rectangular boundaries. */
export async function insertCities(
  database: Queryable,
  cities: TestCity[] = [SANPETRU, HARMAN],
): Promise<void> {
  for (const {siruta, name, countyCode, bounds} of cities) {
    await database.query(
      'INSERT INTO cities (siruta, name, county_code) VALUES ($1, $2, $3)',
      [siruta, name, countyCode],
    );
    await database.query(
      'INSERT INTO city_boundary_parts (siruta, geometry) VALUES ($1, ST_MakeEnvelope($2, $3, $4, $5, 4326))',
      [siruta, bounds.west, bounds.south, bounds.east, bounds.north],
    );
  }
}

/** Inserts the default cities, with a confirmed office address for Sânpetru. */
export async function insertCitiesWithOffice(
  database: Queryable,
): Promise<void> {
  await insertCities(database);
  await database.query(
    `INSERT INTO town_halls (siruta, email, is_confirmed) VALUES ($1, 'office@hotar.example', true)`,
    [SANPETRU.siruta],
  );
}
