import {z} from 'zod';

export const sirutaSchema = z
  .string()
  .regex(/^\d{1,7}$/, 'expected 1 to 7 digits');

export const citySchema = z
  .object({
    siruta: z.string(),
    name: z.string(),
    countyCode: z.string(),
    officeEmail: z
      .string()
      .nullable()
      .describe('The town hall’s address, when an operator has confirmed one.'),
  })
  .meta({id: 'City'});

export type City = z.infer<typeof citySchema>;
