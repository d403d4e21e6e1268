import {execFileSync} from 'node:child_process';
import {
  convertToStereo70,
  createExportFile,
  type ExportFormat,
  type ExportItem,
} from '@hotar/core';
import {describe, expect, test} from 'vitest';

import {hasGdal} from './support/documentTools';
import {createRectangle} from './support/items';
import {writeTemporaryFile} from './support/temporaryFile';

const VERTICES = createRectangle().map(vertex => ({
  ...vertex,
  ...convertToStereo70(vertex),
}));
const PARCEL: ExportItem = {
  id: '7f3a91c2-04be-4000-8000-000000000000',
  kind: 'parcel',
  name: 'Pășune Țânțăreni',
  vertices: VERTICES,
};
const POINT: ExportItem = {
  ...PARCEL,
  kind: 'point',
  vertices: VERTICES.slice(0, 1),
};
const SPECIAL_NAMES = ['=SUM(A1)', '<b>x</b> & "y"', 'Lot\n0\nEOF'];

interface Feature {
  properties: Record<string, unknown>;
  geometry: {type: string; coordinates: unknown} | null;
}

/** Exports `item` and returns the features that GDAL reads from the file. */
async function readFeatures(
  item: ExportItem,
  format: ExportFormat,
  options: string[] = [],
): Promise<Feature[]> {
  const filePath = await writeTemporaryFile(
    createExportFile([item], format, 'ro').content,
    `item.${format}`,
  );
  const output = execFileSync(
    'ogr2ogr',
    ['-f', 'GeoJSON', '-dim', 'XY', ...options, '/vsistdout/', filePath],
    {encoding: 'utf8'},
  );
  return JSON.parse(output).features;
}

async function queryArea(format: ExportFormat, sql: string): Promise<unknown> {
  const [feature] = await readFeatures(PARCEL, format, [
    '-dialect',
    'sqlite',
    '-sql',
    sql,
  ]);
  return feature?.properties.area;
}

function expectPosition(east: number, north: number, digitCount: number) {
  return [expect.closeTo(east, digitCount), expect.closeTo(north, digitCount)];
}

describe.skipIf(!hasGdal)('GDAL', () => {
  test('reads the DXF outline in Stereo 70, east first', async () => {
    const [outline] = await readFeatures(PARCEL, 'dxf', [
      '-where',
      "Layer = 'BOUNDARY'",
    ]);

    expect(outline?.geometry?.coordinates).toEqual(
      [...VERTICES, ...VERTICES.slice(0, 1)].map(({x70, y70}) =>
        expectPosition(y70, x70, 2),
      ),
    );
  });

  test('measures 2,000 m² in the DXF', async () => {
    const area = await queryArea(
      'dxf',
      "SELECT ST_Area(ST_MakePolygon(geometry)) AS area FROM entities WHERE Layer = 'BOUNDARY'",
    );

    expect(area).toBeCloseTo(2000, 0);
  });

  test('reads the vertex numbers of the DXF', async () => {
    const features = await readFeatures(PARCEL, 'dxf', [
      '-where',
      "Layer = 'POINT_NUMBERS'",
    ]);

    expect(features.map(({properties}) => properties.Text)).toEqual([
      '1',
      '2',
      '3',
      '4',
    ]);
  });

  test.each(SPECIAL_NAMES)(
    'reads the name %j from the DXF as one text',
    async name => {
      const features = await readFeatures({...PARCEL, name}, 'dxf', [
        '-where',
        "Layer = 'NAMES'",
      ]);

      expect(features.map(({properties}) => properties.Text)).toEqual([
        name.replaceAll('\n', ' '),
      ]);
    },
  );

  describe.each([
    {format: 'kml', nameField: 'Name'},
    {format: 'geojson', nameField: 'name'},
  ] as const)('in $format', ({format, nameField}) => {
    test('reads the outline, longitude first', async () => {
      const [feature] = await readFeatures(PARCEL, format);

      expect(feature?.geometry?.coordinates).toEqual([
        expect.arrayContaining(
          VERTICES.map(({lat, lon}) => expectPosition(lon, lat, 7)),
        ),
      ]);
    });

    test('measures 2,000 m² after its own projection to Stereo 70', async () => {
      const [feature] = await readFeatures(PARCEL, format, [
        '-t_srs',
        'EPSG:3844',
      ]);
      const filePath = await writeTemporaryFile(
        JSON.stringify(feature),
        'projected.geojson',
      );

      const report = execFileSync(
        'ogrinfo',
        ['-q', '-sql', 'SELECT OGR_GEOM_AREA FROM projected', filePath],
        {encoding: 'utf8'},
      );

      expect(Number(/= ([\d.]+)/.exec(report)?.[1])).toBeCloseTo(2000, 0);
    });

    test('reads the position of a point', async () => {
      const [feature] = await readFeatures(POINT, format);

      expect(feature?.geometry).toEqual({
        type: 'Point',
        coordinates: expectPosition(25.6405, 45.7225, 7),
      });
    });

    test.each([PARCEL.name, '=SUM(A1)', '<b>x</b> & "y"'])(
      'reads the name %j unchanged',
      async name => {
        const [feature] = await readFeatures({...PARCEL, name}, format);

        expect(feature?.properties[nameField]).toBe(name);
      },
    );
  });

  test('reads the Romanian CSV with its diacritics', async () => {
    const features = await readFeatures(PARCEL, 'csv');

    expect(features.map(({properties}) => properties.Denumire)).toEqual(
      VERTICES.map(() => PARCEL.name),
    );
  });
});
