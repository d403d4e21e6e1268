import {createHash} from 'node:crypto';
import {COUNTY_CODES} from '@hotar/core';
import {feature} from 'topojson-client';
import type {GeometryObject, Topology} from 'topojson-specification';
import {z} from 'zod';

import {OperatorError} from '../command';
import {normalizeCityName} from './cityName';
import type {CityBoundary} from './importBoundaries';
import {sirutaSchema} from './schemas';

/** ANCPI's administrative units as processed by geo-spatial.org (2025-03-26, CC BY-SA 4.0). */
export const BOUNDARY_SOURCE = {
  url: 'https://raw.githubusercontent.com/National-Youth-Foundation/harta-romania-uat/e009c1a99d897d3c84bf777e4bfb79403e611040/data/lau/ro_admin_lau_polygon.topojson',
  sha256: 'b9619f945c988abbd5ea83d8eba24a33237e79a81cf733aac1d5f653abe9cd5b',
};

const DOWNLOAD_TIMEOUT_MS = 5 * 60 * 1000;

const unitSchema = z.object({
  type: z.enum(['Polygon', 'MultiPolygon']),
  arcs: z.array(z.unknown()).min(1),
  properties: z.object({
    natCode: z.coerce.string().pipe(sirutaSchema),
    name: z.string().trim().min(1),
    countyMn: z.enum(COUNTY_CODES),
  }),
});

/** Checks in place: a schema for each position would copy millions of them. */
function isArc(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every(
      position =>
        Number.isFinite(position?.[0]) && Number.isFinite(position?.[1]),
    )
  );
}

const topologySchema = z.object({
  type: z.literal('Topology'),
  arcs: z.array(
    z.custom(isArc, 'expected a list of [number, number] positions'),
  ),
  objects: z.object({
    ro_admin_lau_polygon: z.object({geometries: z.array(unitSchema).min(1)}),
  }),
});

export async function downloadBoundaryFile({
  url,
  sha256,
} = BOUNDARY_SOURCE): Promise<Buffer> {
  let content: Buffer;
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`HTTP status ${response.status}`);
    }
    content = Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new OperatorError(
      `Cannot download ${url} (${error}). Download it by other means and pass its path.`,
    );
  }
  const actualSha256 = createHash('sha256').update(content).digest('hex');
  if (actualSha256 !== sha256) {
    throw new OperatorError(
      `The download has SHA-256 ${actualSha256}; expected ${sha256}. Nothing was imported.`,
    );
  }
  return content;
}

function parseJson(content: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(content));
  } catch (error) {
    throw new OperatorError(
      `The boundary file is not JSON in UTF-8 (${error}).`,
    );
  }
}

export function parseBoundaryFile(content: Buffer): CityBoundary[] {
  const json = parseJson(content);
  const result = topologySchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new OperatorError(
      `The boundary file is not the expected TopoJSON: ${issue?.path.join('.')}: ${issue?.message}`,
    );
  }
  return result.data.objects.ro_admin_lau_polygon.geometries.map(unit => ({
    siruta: unit.properties.natCode,
    name: normalizeCityName(unit.properties.name),
    countyCode: unit.properties.countyMn,
    geoJson: JSON.stringify(
      feature(json as Topology, unit as GeometryObject & {type: 'Polygon'})
        .geometry,
    ),
  }));
}
