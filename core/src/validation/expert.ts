import {z} from 'zod';

import {COUNTY_CODES} from './counties';
import {EXPERT_TYPES} from './enums';
import {emailSchema, personNameSchema, phoneSchema} from './fields';

/** The fields of a directory entry, for the editor, the API and the import. */
export const expertFieldsSchema = z.object({
  type: z.enum(EXPERT_TYPES),
  name: personNameSchema,
  countyCode: z.enum(COUNTY_CODES),
  phone: phoneSchema,
  email: emailSchema,
  active: z.boolean(),
});

export type ExpertFields = z.infer<typeof expertFieldsSchema>;
