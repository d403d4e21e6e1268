import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {
  downloadBoundaryFile,
  parseBoundaryFile,
} from '../src/cities/boundaryFile';
import {normalizeCityName} from '../src/cities/cityName';
import {importBoundaries} from '../src/cities/importBoundaries';
import {findCityAt, listCities} from '../src/cities/repository';
import {
  createItem,
  createRectangle,
  pullPage,
  SANPETRU_FIELDS,
} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser} from './support/users';

const app = useTestApp();

const SQUARE_RING = [
  [25, 45],
  [26, 45],
  [26, 46],
  [25, 46],
  [25, 45],
];
const SELF_CROSSING_RING = [
  [25, 45],
  [26, 46],
  [26, 45],
  [25, 46],
  [25, 45],
];

function createBoundaryFile(
  properties: object = {},
  ring = SQUARE_RING,
): Buffer {
  const unit = {
    type: 'Polygon',
    arcs: [[0]],
    properties: {
      natCode: 41925,
      name: 'SâNpetru',
      countyMn: 'BV',
      ...properties,
    },
  };
  const objects = {
    ro_admin_lau_polygon: {type: 'GeometryCollection', geometries: [unit]},
  };
  return Buffer.from(JSON.stringify({type: 'Topology', arcs: [ring], objects}));
}

function importFile(content: Buffer) {
  return importBoundaries(app.pool, parseBoundaryFile(content));
}

describe('normalizeCityName', () => {
  it.each([
    ['NăSturelu', 'Năsturelu'],
    ['SâRbii - MăGura', 'Sârbii-Măgura'],
    ['I.C.BrăTianu', 'I. C. Brătianu'],
    ['Curtea De Argeş', 'Curtea de Argeș'],
  ])('turns %s into %s', (name, expectedName) => {
    expect(normalizeCityName(name)).toBe(expectedName);
  });
});

describe('parseBoundaryFile', () => {
  it('reads a file with a byte order mark', () => {
    const content = Buffer.concat([
      Buffer.from('\ufeff'),
      createBoundaryFile(),
    ]);

    expect(parseBoundaryFile(content)).toMatchObject([
      {siruta: '41925', name: 'Sânpetru', countyCode: 'BV'},
    ]);
  });

  it.each([
    ['a truncated file', createBoundaryFile().subarray(0, 50), 'not JSON'],
    [
      'a file in Latin-1',
      Buffer.from(createBoundaryFile().toString(), 'latin1'),
      'not JSON in UTF-8',
    ],
    [
      'GeoJSON',
      Buffer.from('{"type": "FeatureCollection"}'),
      'not the expected TopoJSON',
    ],
    [
      'an unknown county',
      createBoundaryFile({countyMn: 'XX'}),
      'geometries.0.properties.countyMn',
    ],
    [
      'a position without a number',
      createBoundaryFile({}, [[NaN, 45]]),
      'arcs.0',
    ],
  ])('refuses %s', (_description, content, expectedMessage) => {
    expect(() => parseBoundaryFile(content)).toThrow(expectedMessage);
  });
});

describe('importBoundaries', () => {
  beforeEach(async () => {
    await app.pool.query('DELETE FROM users');
    await importFile(createBoundaryFile());
  });

  it('changes no item when it is repeated', async () => {
    await createItem(await createUser(app));

    expect(await importFile(createBoundaryFile())).toEqual({
      changedItemCount: 0,
    });
  });

  it('repairs an invalid polygon', async () => {
    await importFile(createBoundaryFile({}, SELF_CROSSING_RING));

    expect(await findCityAt(app.pool, {lat: 45.5, lon: 25.9})).toMatchObject({
      name: 'Sânpetru',
    });
  });

  it('keeps the previous cities when it fails', async () => {
    const brokenBoundary = {
      siruta: '1',
      name: 'Broken',
      countyCode: 'BV',
      geoJson: '{}',
    };

    await expect(
      importBoundaries(app.pool, [brokenBoundary]),
    ).rejects.toThrow();

    expect(await listCities(app.pool)).toHaveLength(1);
    expect(await findCityAt(app.pool, SANPETRU_FIELDS)).toMatchObject({
      name: 'Sânpetru',
    });
  });

  it('keeps a picked city that still exists', async () => {
    await createItem(await createUser(app), {
      pickedSiruta: '41925',
      vertices: createRectangle({origin: {lat: 47, lon: 23}}),
    });

    expect(await importFile(createBoundaryFile())).toEqual({
      changedItemCount: 0,
    });
  });

  it('sends the new city of stored items to their owner', async () => {
    const user = await createUser(app);
    const items = [await createItem(user), await createItem(user)];
    const {cursor} = await pullPage(user);

    await importFile(createBoundaryFile({natCode: 41088, name: 'Hărman'}));

    const page = await pullPage(user, cursor);
    expect(page.items.map(item => item.cityName)).toEqual(['Hărman', 'Hărman']);
    expect(page.items.map(item => item.writeId).sort()).toEqual(
      items.map(item => item.writeId).sort(),
    );
    expect((await createItem(user)).revision).toBe(Number(page.cursor) + 1);
  });
});

describe('downloadBoundaryFile', () => {
  const content = createBoundaryFile();
  const sha256 = createHash('sha256').update(content).digest('hex');
  const server = createServer((request, response) =>
    response.writeHead(request.url === '/file' ? 200 : 404).end(content),
  );
  const getUrl = (path: string) =>
    `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });
  afterAll(() => server.close().closeAllConnections());

  it('returns a file with the expected SHA-256', async () => {
    expect(await downloadBoundaryFile({url: getUrl('/file'), sha256})).toEqual(
      content,
    );
  });

  it('refuses a file with another SHA-256', async () => {
    await expect(
      downloadBoundaryFile({url: getUrl('/file'), sha256: '0'.repeat(64)}),
    ).rejects.toThrow('SHA-256');
  });

  it('names the HTTP status of a failure', async () => {
    await expect(
      downloadBoundaryFile({url: getUrl('/missing'), sha256}),
    ).rejects.toThrow('404');
  });
});
