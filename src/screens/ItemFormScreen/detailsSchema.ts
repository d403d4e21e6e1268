import {
  deedAreaSchema,
  itemNameSchema,
  LAND_USES,
  landReferenceSchema,
  noteSchema,
  ownerNamesSchema,
  parseNumberReadings,
} from '@hotar/core';
import type {Control} from 'react-hook-form';
import {z} from 'zod';

import type {DraftDetails} from '@/sync/draft';

const convertEmptyToNull = (text: string) => text || null;

/** Returns `null` for blank text and `NaN` for text that is not a number. `2.500` is 2,500 m². */
export function parseDeedArea(text: string): number | null {
  return text.trim() === '' ? null : (parseNumberReadings(text).at(-1) ?? NaN);
}

/** Converts the typed `DraftDetails` to the fields of an item. */
export const detailsSchema = z.object({
  name: itemNameSchema,
  note: noteSchema,
  landUse: z.enum(LAND_USES).nullable(),
  ownerNames: ownerNamesSchema.transform(convertEmptyToNull),
  blockNumber: landReferenceSchema.transform(convertEmptyToNull),
  plotNumber: landReferenceSchema.transform(convertEmptyToNull),
  cadastralNumber: landReferenceSchema.transform(convertEmptyToNull),
  deedArea: z.string().transform(parseDeedArea).pipe(deedAreaSchema.nullable()),
});

export type ValidDetails = z.output<typeof detailsSchema>;
export type DetailsControl = Control<DraftDetails, unknown, ValidDetails>;
