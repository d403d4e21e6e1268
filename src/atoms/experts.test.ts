import {COUNTY_CODES, type CountyCode} from '@hotar/core';

import {addSavedResult, type SavedExpertResult} from './experts';

function createResult(
  county: CountyCode,
  name = 'Birou notarial',
): SavedExpertResult {
  return {
    filter: {type: 'notary', county},
    experts: [
      {
        id: name,
        type: 'notary',
        name,
        countyCode: county,
        phone: '0700000101',
        email: 'a@notar.example',
        active: true,
      },
    ],
  };
}

test('a new result replaces that of the same filter and comes first', () => {
  const newResult = createResult('CJ', 'Renamed');

  expect(
    addSavedResult([createResult('BV'), createResult('CJ')], newResult),
  ).toEqual([newResult, createResult('BV')]);
});

test('an empty result removes the saved experts of its filter', () => {
  const saved = createResult('CJ');

  expect(addSavedResult([saved], {...saved, experts: []})).toEqual([]);
});

test('only the 8 latest results are kept', () => {
  const results = COUNTY_CODES.map(county => createResult(county));

  expect(results.reduce(addSavedResult, [])).toEqual(
    results.slice(-8).reverse(),
  );
});
