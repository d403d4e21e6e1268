import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {COUNTIES} from '@hotar/core';
import Papa from 'papaparse';
import {describe, expect, it} from 'vitest';

import {BOUNDARY_FILE, getBoundariesTemplate} from '../dev/boundaryTemplates';
import {hasReferenceData, resolveReferencePath} from '../dev/referenceData';
import {BOUNDARY_SOURCE} from '../src/cities/boundaryFile';
import {findCityAt, listCities} from '../src/cities/repository';
import {createItem} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser} from './support/users';

function readReferenceCsv<Column extends string>(
  fileName: string,
): Record<Column, string>[] {
  const text = readFileSync(
    resolveReferencePath(`boundaries/${fileName}`),
    'utf8',
  );
  return Papa.parse<Record<Column, string>>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

describe.skipIf(!hasReferenceData)('ANCPI’s boundaries', () => {
  const app = useTestApp(() => ({template: getBoundariesTemplate()}));

  it('have the pinned SHA-256', () => {
    const content = readFileSync(resolveReferencePath(BOUNDARY_FILE));

    expect(createHash('sha256').update(content).digest('hex')).toBe(
      BOUNDARY_SOURCE.sha256,
    );
  });

  it('resolve at least 2,096 of 2,120 villages to their unit', async () => {
    const villages = readReferenceCsv<'lat' | 'lon' | 'expectedSiruta'>(
      'village_points.csv',
    );
    let matchCount = 0;

    for (const {lat, lon, expectedSiruta} of villages) {
      const city = await findCityAt(app.pool, {
        lat: Number(lat),
        lon: Number(lon),
      });
      matchCount += city?.siruta === expectedSiruta ? 1 : 0;
    }

    expect(villages).toHaveLength(2120);
    expect(matchCount).toBeGreaterThanOrEqual(2096);
  });

  it('have the names and counties of the SIRUTA register, but for one name that ANCPI spells differently', async () => {
    const units = readReferenceCsv<'siruta' | 'name' | 'countyCode'>(
      'uats.csv',
    );
    const registerKeys = new Set(
      units.map(unit => `${unit.siruta} ${unit.name} ${unit.countyCode}`),
    );

    const cities = await listCities(app.pool);

    expect(cities).toHaveLength(3186);
    expect(
      cities.filter(
        city =>
          !registerKeys.has(`${city.siruta} ${city.name} ${city.countyCode}`),
      ),
    ).toMatchObject([{name: 'Silivaișu de Câmpie'}]);
  });

  it('use the counties that the app lists', () => {
    const counties = readReferenceCsv<'code' | 'name'>('counties.csv').map(
      ({code, name}) => ({code, name}),
    );

    expect(new Set(COUNTIES)).toEqual(new Set(counties));
  });

  it('put a synced parcel in Sânpetru, Brașov', async () => {
    const item = await createItem(await createUser(app));

    expect(item).toMatchObject({
      cityName: 'Sânpetru',
      countyCode: 'BV',
      siruta: '41925',
    });
  });
});
