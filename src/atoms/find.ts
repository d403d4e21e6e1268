import {atom} from 'jotai';
import {z} from 'zod';

import {CoordinateListStore} from '@/sync/coordinateListStore';

import {createAccountAtom} from './persistedAtom';
import {accountAtom} from './runtime';

const findQuerySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('coordinate'),
    north: z.number(),
    east: z.number(),
  }),
  z.object({type: z.literal('parcelId'), digits: z.string()}),
]);

export type FindQuery = z.infer<typeof findQuerySchema>;

/** Newest first. */
export const recentSearchesAtom = createAccountAtom<FindQuery[]>(
  'find/recent-searches',
  [],
  z.array(findQuerySchema),
);

/** The reached vertices of recent navigation targets, newest first. */
export const stakeOutProgressAtom = createAccountAtom(
  'find/stake-out-progress',
  [],
  z.array(z.object({targetKey: z.string(), vertexKeys: z.array(z.string())})),
);

export const coordinateListStoreAtom = atom(
  get => new CoordinateListStore(get(accountAtom).storage),
);
