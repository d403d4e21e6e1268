import {
  deedAreaSchema,
  ITEM_KINDS,
  itemNameSchema,
  LAND_USES,
  landReferenceSchema,
  LIMITS,
  MAX_DEVICE_DISTANCE_M,
  noteSchema,
  ownerNamesSchema,
  VERTEX_SOURCES,
  VISIBILITIES,
} from '@hotar/core';
import {z} from 'zod';

import {sirutaSchema} from '../cities/schemas';
import {errorCodeSchema, timestampSchema, uuidSchema} from '../http/schemas';

const vertexSchema = z
  .object({
    seq: z.int(),
    lat: z.number(),
    lon: z.number(),
    x70: z.number(),
    y70: z.number(),
    source: z.enum(VERTEX_SOURCES),
    accuracyM: z.number().nullable(),
    deviceDistM: z.number(),
    capturedAt: z.iso.datetime(),
  })
  .meta({id: 'Vertex'});

export const itemSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    revision: z
      .int()
      .describe('Grows with every change to one of the owner’s items.'),
    writeId: z.uuid(),
    conflictOfId: z
      .uuid()
      .nullable()
      .describe(
        'On the losing version of a conflict: the ID of the original item.',
      ),
    kind: z.enum(ITEM_KINDS),
    name: z.string(),
    note: z.string(),
    landUse: z.enum(LAND_USES).nullable(),
    ownerNames: z.string().nullable(),
    blockNumber: z.string().nullable(),
    plotNumber: z.string().nullable(),
    cadastralNumber: z.string().nullable(),
    deedAreaM2: z.number().nullable(),
    vertices: z.array(vertexSchema),
    areaM2: z.number().nullable(),
    perimeterM: z.number().nullable(),
    countyCode: z.string().nullable(),
    cityName: z.string().nullable(),
    siruta: z.string().nullable(),
    isCityPicked: z.boolean(),
    visibility: z.enum(VISIBILITIES),
    hidden: z.boolean(),
    hiddenReason: z.enum(['reports', 'moderator']).nullable(),
    updatedAt: z.iso.datetime(),
  })
  .meta({id: 'Item'});

export type Item = z.infer<typeof itemSchema>;

/** The array order numbers the vertices, and the server computes X and Y. */
const vertexWriteSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    source: z.enum(VERTEX_SOURCES),
    accuracyM: z.number().min(0).max(100_000).nullable().default(null),
    deviceDistM: z
      .number()
      .min(0, 'vertex_too_far')
      .max(MAX_DEVICE_DISTANCE_M, 'vertex_too_far'),
    capturedAt: timestampSchema,
  })
  .meta({id: 'VertexWrite'});

const unacknowledgedWriteIdsSchema = z
  .array(uuidSchema)
  .max(LIMITS.unacknowledgedWritesPerItem)
  .describe(
    'Earlier writes of this item that the same phone sent without getting an answer.',
  );

/** Fields that the server owns or derives are not listed, and are ignored when sent. */
export const itemWriteSchema = z
  .object({
    id: uuidSchema,
    writeId: uuidSchema,
    baseWriteId: uuidSchema.nullable(),
    unacknowledgedWriteIds: unacknowledgedWriteIdsSchema.default([]),
    kind: z.enum(ITEM_KINDS),
    name: itemNameSchema,
    note: noteSchema.default(''),
    landUse: z.enum(LAND_USES).nullable().default(null),
    ownerNames: ownerNamesSchema.nullable().default(null),
    blockNumber: landReferenceSchema.nullable().default(null),
    plotNumber: landReferenceSchema.nullable().default(null),
    cadastralNumber: landReferenceSchema.nullable().default(null),
    deedAreaM2: deedAreaSchema.nullable().default(null),
    // The length is checked first, so that an oversized list is refused without reading its elements.
    vertices: z
      .preprocess((value, context) => {
        if (Array.isArray(value) && value.length > LIMITS.verticesPerParcel) {
          context.addIssue({code: 'custom', message: 'too_many_vertices'});
        }
        return value;
      }, z.array(vertexWriteSchema).max(LIMITS.verticesPerParcel))
      .nonoptional(),
    pickedSiruta: sirutaSchema
      .nullable()
      .default(null)
      .describe(
        'The city that the user picked for this geometry. With null, an earlier pick stays until the geometry changes.',
      ),
    visibility: z.enum(VISIBILITIES).default('private'),
    updatedAt: timestampSchema,
  })
  .meta({id: 'ItemWrite'});

export type ItemWrite = z.output<typeof itemWriteSchema>;

/** Each item is validated separately, so that an invalid one blocks no other. */
export const pushEnvelopeSchema = z.object({
  items: z
    .array(z.unknown())
    .max(LIMITS.itemsPerPush, 'too_many_items_in_push')
    .pipe(z.array(z.looseObject({id: uuidSchema}))),
});

export const pushRequestSchema = z.object({
  items: z.array(itemWriteSchema).max(LIMITS.itemsPerPush),
});

const writeResultSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    code: errorCodeSchema.optional(),
    isRestored: z
      .boolean()
      .optional()
      .describe('The write prevailed over a deletion made on another phone.'),
    item: itemSchema
      .optional()
      .describe(
        'The current version. Absent when the write was rejected or the item is deleted.',
      ),
  })
  .meta({id: 'WriteResult'});

export type WriteResult = z.infer<typeof writeResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(writeResultSchema),
});

export const deletionQuerySchema = z.object({
  deletedAt: timestampSchema.optional(),
  writeId: uuidSchema.optional(),
  baseWriteId: uuidSchema.optional(),
  unacknowledgedWriteIds: z
    .preprocess(
      value =>
        typeof value === 'string' ? value.split(',').filter(Boolean) : value,
      unacknowledgedWriteIdsSchema,
    )
    .optional(),
});

export type DeletionRequest = z.output<typeof deletionQuerySchema>;

export const deletionResponseSchema = writeResultSchema;

const deletionSchema = z
  .object({id: z.uuid(), revision: z.int(), deletedAt: z.iso.datetime()})
  .meta({id: 'ItemDeletion'});

export type ItemDeletion = z.infer<typeof deletionSchema>;

export const pullQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});

export const pullResponseSchema = z
  .object({
    items: z.array(itemSchema),
    deletions: z.array(deletionSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
  })
  .meta({id: 'ItemPage'});

export type ItemPage = z.infer<typeof pullResponseSchema>;
