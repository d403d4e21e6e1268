import {formatCoordinate, LIMITS} from '@hotar/core';
import {describe, expect, test} from 'vitest';

import type {ItemWrite} from '../src/items/schemas';
import {extractPdfPages, hasPoppler} from './support/documentTools';
import {
  createItem,
  createRectangle,
  createRegularPolygon,
} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser} from './support/users';

const app = useTestApp();

async function downloadPdf(overrides: Partial<ItemWrite>, language = 'ro') {
  const user = await createUser(app);
  const item = await createItem(user, overrides);
  const response = await user.api
    .get(`/items/${item.id}/pdf`)
    .query({language})
    .responseType('blob')
    .expect(200);
  return {item, response, readPages: () => extractPdfPages(response.body)};
}

test('the PDF is a download with an ASCII file name', async () => {
  const {response} = await downloadPdf({name: 'Pășune "Țânțăreni"'});

  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="Pasune-Tantareni.pdf"',
  });
});

describe.skipIf(!hasPoppler)('the text of the PDF', () => {
  test('keeps diacritics', async () => {
    const {readPages} = await downloadPdf({name: 'Pășune Țânțăreni'});

    expect(readPages()[0]).toContain('Pășune Țânțăreni');
  });

  test('has the sketch, inventory and notice of a small parcel on one page', async () => {
    const {readPages} = await downloadPdf({});

    expect(readPages()).toEqual([
      expect.stringMatching(
        /2\.000 m².*Schiță orientativă.*Inventar de coordonate.*Măsurătoare orientativă/,
      ),
    ]);
  });

  test('describes a point without an area', async () => {
    const {readPages} = await downloadPdf(
      {kind: 'point', vertices: createRectangle().slice(0, 1)},
      'en',
    );

    const [page] = readPages();

    expect(page).toContain('45.7225000° 25.6405000°');
    expect(page).not.toContain('m²');
  });

  test('lists every vertex of a long inventory', async () => {
    const {item, readPages} = await downloadPdf({
      vertices: createRegularPolygon(418),
    });

    const text = readPages().join(' ');

    const expectedRows = item.vertices.map(
      ({x70, y70}, index) =>
        ` ${index + 1} ${formatCoordinate(x70, 'ro')} ${formatCoordinate(y70, 'ro')} `,
    );
    expect(expectedRows.filter(row => !text.includes(row))).toEqual([]);
  });
});

test('the worker has enough memory for the largest PDF three times in a row', async () => {
  const vertices = createRegularPolygon(LIMITS.verticesPerParcel);
  const statuses = [];

  for (let round = 0; round < 3; round++) {
    statuses.push((await downloadPdf({vertices})).response.status);
  }

  expect(statuses).toEqual([200, 200, 200]);
});
