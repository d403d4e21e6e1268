import {getCountyName} from '@hotar/core';

interface CityFields {
  cityName: string | null;
  countyCode: string | null;
}

/** "Sânpetru, Brașov", or `null` while the city is unknown. */
export function formatCity({cityName, countyCode}: CityFields): string | null {
  return cityName && countyCode
    ? `${cityName}, ${getCountyName(countyCode)}`
    : null;
}
