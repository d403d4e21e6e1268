import {getCountyName} from '@hotar/core';

interface CityFields {
  cityName: string | null;
  countyCode: string | null;
}

/** "Sânpetru, Brașov", but "Brașov" and "București Sectorul 2"; `null` while unknown. */
export function formatCity({cityName, countyCode}: CityFields): string | null {
  if (!cityName || !countyCode) {
    return null;
  }
  const countyName = getCountyName(countyCode);
  const isCountyRedundant = `${cityName} `.startsWith(`${countyName} `);
  return isCountyRedundant ? cityName : `${cityName}, ${countyName}`;
}
