import type {ExportItem} from '../export';
import {convertToLatLon} from '../stereo70';
import {
  createRequestLetter,
  formatTownHallName,
  maskCnp,
  type Applicant,
} from './requestLetter';

const PARCEL: ExportItem = {
  id: '7f3a91c2-04be-4000-8000-000000000000',
  kind: 'parcel',
  name: 'Livada',
  note: 'private remark',
  landUse: 'pasture',
  blockNumber: '42',
  plotNumber: '',
  cityName: 'Sânpetru',
  countyCode: 'BV',
  vertices: [
    {x70: 330000, y70: 590000},
    {x70: 330000, y70: 590050},
    {x70: 330040, y70: 590050},
    {x70: 330040, y70: 590000},
  ].map(point => ({
    ...point,
    ...convertToLatLon(point),
    source: 'gps',
    accuracyM: 3,
  })),
};

const APPLICANT: Applicant = {
  name: 'Ion Țăranu',
  cnp: '1800101120017',
  phone: '0700000000',
  email: 'ion@hotar.example',
};

function createLetter(
  applicant: Partial<Applicant> = {},
  item: Partial<ExportItem> = {},
) {
  return createRequestLetter({
    item: {...PARCEL, ...item},
    applicant: {...APPLICANT, ...applicant},
  });
}

test('identifies the parcel by the fields that are given, without the note', () => {
  expect(
    createLetter().facts.map(({label, value}) => `${label}: ${value}`),
  ).toEqual([
    'Denumire: Livada',
    'Localitate (UAT): Sânpetru, județul Brașov',
    'Categoria de folosință: Pășune (P)',
    'Tarla: 42',
    'Suprafața măsurată: 2.000 m² (0,20 ha)',
    'Incertitudinea suprafeței: estimată la ±130 m²',
    'Perimetru: 180,0 m',
  ]);
});

test('mentions the postal address only when there is one', () => {
  expect(createLetter().introduction).not.toContain('adresa');
  expect(
    createLetter({postalAddress: 'Str. Mică 1\nBod'}).introduction,
  ).toContain('cu adresa de corespondență Str. Mică 1 Bod,');
});

test('leaves lines for the CNP and the postal address on a printable copy', () => {
  expect(createLetter({cnp: null}).introduction).toMatch(
    /CNP\s_+, cu adresa de corespondență\s_+,/,
  );
});

test('leaves lines for an unknown city', () => {
  expect(
    createLetter({}, {cityName: null, countyCode: null}).addresseeLines,
  ).toEqual([
    expect.stringMatching(/^Primăria _+$/),
    expect.stringMatching(/^județul _+$/),
  ]);
});

test('uses no cedilla letters', () => {
  expect(JSON.stringify(createLetter())).not.toMatch(/[şţ]/i);
});

test('names the town hall of a Bucharest sector in the genitive', () => {
  expect(formatTownHallName('București Sectorul 2', 'B')).toBe(
    'Primăria Sectorului 2',
  );
});

test('masks all but the last three digits of a CNP', () => {
  expect(maskCnp('1800101120017')).toBe('**********017');
});
