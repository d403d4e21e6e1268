import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import fc from 'fast-check';
import Papa from 'papaparse';

import {convertToLatLon} from '../stereo70';
import {
  createCoordinateText,
  createExportFile,
  createExportFileName,
  type ExportFormat,
  type ExportItem,
  type ExportVertex,
} from '.';

function createVertex(x70: number, y70: number): ExportVertex {
  return {
    ...convertToLatLon({x70, y70}),
    x70,
    y70,
    source: 'gps',
    accuracyM: 3,
  };
}

const PARCEL: ExportItem = {
  id: '7f3a91c2-04be-4000-8000-000000000000',
  kind: 'parcel',
  name: 'Pășune Țânțăreni',
  landUse: 'pasture',
  note: '',
  vertices: [
    createVertex(330000, 590000),
    createVertex(330000, 590050),
    createVertex(330040, 590050),
    createVertex(330040, 590000),
  ],
};

const POINT: ExportItem = {
  id: '00000000-0001-4000-8000-000000000000',
  kind: 'point',
  name: 'Bornă',
  vertices: [createVertex(330100, 590200)],
};

function parseCsv(item: ExportItem): string[][] {
  const {content} = createExportFile([item], 'csv', 'en');
  return Papa.parse<string[]>(content, {delimiter: ',', skipEmptyLines: true})
    .data;
}

describe('CSV export', () => {
  it('has a byte order mark, semicolons and decimal commas in Romanian', () => {
    const {content} = createExportFile([PARCEL], 'csv', 'ro');
    expect(content.split('\r\n').slice(0, 2)).toEqual([
      '\ufeffNr. pct.;X (Nord) [m];Y (Est) [m];Latitudine;Longitudine;Sursă;Precizie [m];Denumire;ID',
      '1;330000,00;590000,00;44,4641122;26,1295523;GPS;3,0;Pășune Țânțăreni;7F3A-91C2-04BE',
    ]);
  });

  it('has commas and decimal points in English', () => {
    const {content} = createExportFile([PARCEL], 'csv', 'en');
    expect(content.split('\r\n')[1]).toBe(
      '1,330000.00,590000.00,44.4641122,26.1295523,GPS,3.0,Pășune Țânțăreni,7F3A-91C2-04BE',
    );
  });

  it.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    ['\n@cmd\nx', "'@cmd x"],
    ['a, "b"', 'a, "b"'],
  ])('keeps the name %j as text', (name, expectedCell) => {
    expect(parseCsv({...POINT, name})[1]?.[7]).toBe(expectedCell);
  });

  it('has one row of nine cells per vertex for any name', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), name => {
        const cellCounts = parseCsv({...PARCEL, name}).map(row => row.length);
        expect(cellCounts).toEqual([9, 9, 9, 9, 9]);
      }),
      {seed: 1},
    );
  });
});

it('creates a tab-separated table for the clipboard', () => {
  const lines = createCoordinateText(PARCEL.vertices, 'en').split('\n');
  expect(lines[1]).toBe('1\t330000.00\t590000.00\t44.4641122\t26.1295523');
});

it('writes the same counterclockwise GeoJSON ring for either vertex order', () => {
  const clockwise = {
    ...PARCEL,
    vertices: [
      ...PARCEL.vertices.slice(0, 1),
      ...PARCEL.vertices.slice(1).reverse(),
    ],
  };
  const {content} = createExportFile([clockwise], 'geojson', 'en');
  expect(JSON.parse(content).features[0].geometry.coordinates[0]).toEqual(
    [...PARCEL.vertices, ...PARCEL.vertices.slice(0, 1)].map(({lon, lat}) => [
      lon,
      lat,
    ]),
  );
});

it.each([
  [['Pășune Țânțăreni'], 'Pasune-Tantareni.pdf'],
  [['../a\r\n"b"'], 'a-b.pdf'],
  [['???'], 'Hotar.pdf'],
  [['a', 'b'], 'Hotar.pdf'],
])('names the file of %j %s', (names, expectedFileName) => {
  const items = names.map(name => ({name}));
  expect(createExportFileName(items, 'pdf')).toBe(expectedFileName);
});

const hasGdal = spawnSync('ogr2ogr', ['--version']).status === 0;

(hasGdal ? describe : describe.skip)('read back by GDAL', () => {
  const LAYER_NAMES = {dxf: 'entities', kml: 'Hotar', geojson: 'export'};

  /** Returns the rows of `SELECT columns FROM the file WHERE condition`. */
  function queryExport(
    items: ExportItem[],
    format: Exclude<ExportFormat, 'csv'>,
    columns: string,
    condition = '1',
  ): Record<string, string | number>[] {
    const directory = mkdtempSync(join(tmpdir(), 'hotar-export-'));
    const path = join(directory, `export.${format}`);
    const sql = `SELECT ${columns} FROM ${LAYER_NAMES[format]} WHERE ${condition}`;
    try {
      writeFileSync(path, createExportFile(items, format, 'ro').content);
      const output = execFileSync(
        'ogr2ogr',
        [
          '-f',
          'GeoJSON',
          '/vsistdout/',
          path,
          '-dialect',
          'SQLite',
          '-sql',
          sql,
        ],
        {encoding: 'utf8'},
      );
      const {features}: {features: {properties: Record<string, string>}[]} =
        JSON.parse(output);
      return features.map(feature => feature.properties);
    } finally {
      rmSync(directory, {recursive: true});
    }
  }

  it('finds the DXF boundary at its Stereo 70 position, east first', () => {
    const rows = queryExport(
      [PARCEL, POINT],
      'dxf',
      'ST_Area(MakePolygon(geometry)) AS area, ST_MinX(geometry) AS east, ST_MinY(geometry) AS north',
      "Layer = 'BOUNDARY'",
    );
    expect(rows).toEqual([{area: 2000, east: 590000, north: 330000}]);
  });

  it('finds the DXF vertices numbered from 1', () => {
    const rows = queryExport(
      [PARCEL],
      'dxf',
      'Text',
      "Layer = 'POINT_NUMBERS'",
    );
    expect(rows.map(row => row.Text)).toEqual(['1', '2', '3', '4']);
  });

  it.each(['kml', 'geojson'] as const)(
    'finds the position and area of a %s parcel',
    format => {
      const [parcel, point] = queryExport(
        [PARCEL, POINT],
        format,
        'ST_Area(geometry, 1) AS area, ST_MinX(geometry) AS lon, ST_MaxY(geometry) AS lat',
      );
      expect(parcel?.area).toBeCloseTo(2000, -1);
      expect(parcel?.lon).toBeCloseTo(26.1295523, 6);
      expect(point?.lat).toBeCloseTo(POINT.vertices[0]?.lat ?? NaN, 9);
    },
  );

  const NAMES = ['Pășune Țânțăreni', '=SUM(A1)', '<b>x</b> &amp;', '5%%d ^J'];

  it('finds names as literal ASCII text in DXF', () => {
    const items = NAMES.map(name => ({...POINT, name}));
    const rows = queryExport(items, 'dxf', 'Text', "Layer = 'NAMES'");
    expect(rows.map(row => row.Text)).toEqual([
      'Pasune Tantareni',
      '=SUM(A1)',
      '<b>x</b> &amp;',
      '5% %d ^J',
    ]);
  });

  it.each(['kml', 'geojson'] as const)(
    'finds names unchanged in %s',
    format => {
      const items = NAMES.map(name => ({...POINT, name}));
      const rows = queryExport(items, format, 'name AS text');
      expect(rows.map(row => row.text)).toEqual(NAMES);
    },
  );

  it('finds a name with line breaks as one DXF text', () => {
    const item = {...POINT, name: 'a\r\n0\r\nEOF'};
    const rows = queryExport([item], 'dxf', 'Text', "Layer = 'NAMES'");
    expect(rows).toEqual([{Text: 'a 0 EOF'}]);
  });
});
