import {expertFieldsSchema} from '@hotar/core';
import {z} from 'zod';

export const expertSchema = expertFieldsSchema
  .extend({id: z.string()})
  .meta({id: 'Expert'});

export type Expert = z.infer<typeof expertSchema>;
