import {LAND_USES, parseParcelId, type LatLonBounds} from '@hotar/core';
import {z} from 'zod';

/** Wider than Romania, which spans under 10° of longitude. */
const MAX_BBOX_SPAN_DEGREES = 20;

const positionSchema = z.object({lat: z.number(), lon: z.number()});

/** The SQL function `serialize_public_parcel` produces these fields. */
export const publicParcelSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    landUse: z.enum(LAND_USES).nullable(),
    areaM2: z.number(),
    vertices: z.array(positionSchema).describe('An open ring.'),
  })
  .meta({id: 'PublicParcel'});

export type PublicParcel = z.infer<typeof publicParcelSchema>;

export const overlapSchema = z
  .object({
    parcel: publicParcelSchema,
    areaM2: z.number(),
    rings: z
      .array(z.array(positionSchema))
      .describe('The open ring of each part of the shared area.'),
  })
  .meta({id: 'Overlap'});

export type Overlap = z.infer<typeof overlapSchema>;

function isValidRange(min: number, max: number, limit: number): boolean {
  return (
    -limit <= min &&
    min < max &&
    max <= limit &&
    max - min <= MAX_BBOX_SPAN_DEGREES
  );
}

function parseBounds(text: string): LatLonBounds | null {
  const values = text
    .split(',')
    .map(part => (part.trim() === '' ? NaN : Number(part)));
  const [west = NaN, south = NaN, east = NaN, north = NaN] = values;
  const isValid =
    values.length === 4 &&
    isValidRange(west, east, 180) &&
    isValidRange(south, north, 90);
  return isValid ? {west, south, east, north} : null;
}

function createParsedTextSchema<Value>(
  parse: (text: string) => Value | null,
  expectedFormat: string,
) {
  return z
    .string()
    .describe(expectedFormat)
    .transform((text, context) => {
      const value = parse(text);
      if (value === null) {
        context.addIssue(`expected ${expectedFormat}`);
        return z.NEVER;
      }
      return value;
    });
}

export const bboxSchema = createParsedTextSchema(
  parseBounds,
  `west,south,east,north in degrees, spanning at most ${MAX_BBOX_SPAN_DEGREES}° on each axis`,
);

export const parcelIdSchema = createParsedTextSchema(
  parseParcelId,
  'a UUID or its first 12 hex digits',
);
