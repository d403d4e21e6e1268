import {z} from 'zod';

import {ERROR_CODES} from './errors';

export const errorCodeSchema = z.enum(ERROR_CODES).meta({id: 'ErrorCode'});

export const errorBodySchema = z
  .object({code: errorCodeSchema, message: z.string()})
  .meta({id: 'ErrorBody'});

/** Lower-cased, so that it compares equal to the value that PostgreSQL returns. */
export const uuidSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({id: uuidSchema});

/** The year range keeps the value, in any offset, inside what PostgreSQL accepts. */
export const timestampSchema = z.iso
  .datetime({offset: true})
  .max(40)
  .refine(
    text => text >= '1900' && text < '9999',
    'expected a year from 1900 to 9998',
  );

/** A number in a query string. Unlike `z.coerce.number()`, it does not read '' as 0. */
export function createQueryNumberSchema(min: number, max: number) {
  return z.preprocess(
    value =>
      typeof value === 'string' && value.trim() !== '' ? Number(value) : value,
    z.number().min(min).max(max),
  );
}
