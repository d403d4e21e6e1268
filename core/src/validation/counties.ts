/** The 41 counties and Bucharest, in Romanian alphabetical order. */
export const COUNTIES = [
  {code: 'AB', name: 'Alba'},
  {code: 'AR', name: 'Arad'},
  {code: 'AG', name: 'Argeș'},
  {code: 'BC', name: 'Bacău'},
  {code: 'BH', name: 'Bihor'},
  {code: 'BN', name: 'Bistrița-Năsăud'},
  {code: 'BT', name: 'Botoșani'},
  {code: 'BV', name: 'Brașov'},
  {code: 'BR', name: 'Brăila'},
  {code: 'B', name: 'București'},
  {code: 'BZ', name: 'Buzău'},
  {code: 'CS', name: 'Caraș-Severin'},
  {code: 'CL', name: 'Călărași'},
  {code: 'CJ', name: 'Cluj'},
  {code: 'CT', name: 'Constanța'},
  {code: 'CV', name: 'Covasna'},
  {code: 'DB', name: 'Dâmbovița'},
  {code: 'DJ', name: 'Dolj'},
  {code: 'GL', name: 'Galați'},
  {code: 'GR', name: 'Giurgiu'},
  {code: 'GJ', name: 'Gorj'},
  {code: 'HR', name: 'Harghita'},
  {code: 'HD', name: 'Hunedoara'},
  {code: 'IL', name: 'Ialomița'},
  {code: 'IS', name: 'Iași'},
  {code: 'IF', name: 'Ilfov'},
  {code: 'MM', name: 'Maramureș'},
  {code: 'MH', name: 'Mehedinți'},
  {code: 'MS', name: 'Mureș'},
  {code: 'NT', name: 'Neamț'},
  {code: 'OT', name: 'Olt'},
  {code: 'PH', name: 'Prahova'},
  {code: 'SM', name: 'Satu Mare'},
  {code: 'SJ', name: 'Sălaj'},
  {code: 'SB', name: 'Sibiu'},
  {code: 'SV', name: 'Suceava'},
  {code: 'TR', name: 'Teleorman'},
  {code: 'TM', name: 'Timiș'},
  {code: 'TL', name: 'Tulcea'},
  {code: 'VS', name: 'Vaslui'},
  {code: 'VL', name: 'Vâlcea'},
  {code: 'VN', name: 'Vrancea'},
] as const;

export type County = (typeof COUNTIES)[number];
export type CountyCode = County['code'];

export const COUNTY_CODES: readonly CountyCode[] = COUNTIES.map(
  county => county.code,
);

/** Returns `countyCode` itself when it names no county. */
export function getCountyName(countyCode: string): string {
  return (
    COUNTIES.find(county => county.code === countyCode)?.name ?? countyCode
  );
}
