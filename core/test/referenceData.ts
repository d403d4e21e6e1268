import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import type {Stereo70Point} from '../src/stereo70';

const referenceDataDirectory = process.env.REFERENCE_DATA_DIR;

export const hasReferenceData = Boolean(referenceDataDirectory);

export function readReferenceFile(path: string): string {
  if (!referenceDataDirectory) {
    throw new Error(`REFERENCE_DATA_DIR is not set, so ${path} cannot be read`);
  }
  return readFileSync(join(referenceDataDirectory, path), 'utf8');
}

/** Reads a CSV file that has a header row and only numeric cells. */
export function readNumericCsv<Column extends string>(
  path: string,
): Record<Column, number>[] {
  const [header = [], ...rows] = readReferenceFile(path)
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','));
  return rows.map(
    cells =>
      Object.fromEntries(
        header.map((column, index) => [column, Number(cells[index])]),
      ) as Record<Column, number>,
  );
}

export interface ReferenceParcel {
  ring: Stereo70Point[];
  holes: Stereo70Point[][];
  statedAreaM2?: number;
}

interface ParcelFeature {
  properties: {stated_area_m2?: number};
  geometry: {coordinates: [number, number][][]};
}

export function readReferenceParcels(
  locality: 'bucharest_sector2' | 'mihai_viteazu',
): ReferenceParcel[] {
  const {features}: {features: ParcelFeature[]} = JSON.parse(
    readReferenceFile(`parcels/${locality}_stereo70.geojson`),
  );
  return features.map(({properties, geometry}) => {
    const [ring = [], ...holes] = geometry.coordinates.map(closedRing =>
      closedRing.slice(0, -1).map(([y70, x70]) => ({x70, y70})),
    );
    return {ring, holes, statedAreaM2: properties.stated_area_m2};
  });
}
