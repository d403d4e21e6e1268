import {z} from 'zod';

import {createQueryNumberSchema} from './schemas';

export const PAGE_SIZE = 30;
const MAX_OFFSET = 1_000_000;
const MAX_SEARCH_LENGTH = 200;

/** One row more than a page, which tells whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export const pageQuerySchema = z.object({
  offset: createQueryNumberSchema(0, MAX_OFFSET)
    .refine(Number.isInteger, 'expected an integer')
    .optional(),
});

export const searchSchema = z.string().max(MAX_SEARCH_LENGTH).optional();

export const nextOffsetSchema = z
  .number()
  .nullable()
  .describe('The offset of the next page; null on the last page.');

export interface Page<Row> {
  rows: Row[];
  nextOffset: number | null;
}

/** `rows` start at `offset` and run past the page when another page follows. */
export function createPage<Row>(rows: Row[], offset: number): Page<Row> {
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
