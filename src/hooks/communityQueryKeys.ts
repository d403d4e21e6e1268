/** The first element of each key is the prefix that a change invalidates. */
export const communityQueryKeys = {
  publicParcels: ['publicParcels'],
  viewport: (bbox: string | null) => ['publicParcels', 'viewport', bbox],
  parcelLookup: (parcelId: string | null) => ['publicParcels', 'id', parcelId],
  overlaps: (itemId: string, writeId: string) => [
    'publicParcels',
    'overlaps',
    itemId,
    writeId,
  ],
  hiddenStatus: (itemId: string, hiddenReason: string | null) => [
    'hiddenStatus',
    itemId,
    hiddenReason,
  ],

  experts: ['experts'],
  activeExperts: (filter: object) => ['experts', 'active', filter],

  moderation: ['moderation'],
  cases: (listName: string) => ['moderation', 'cases', listName],
  moderationCase: (itemId: string) => ['moderation', 'case', itemId],
  allExperts: (filter: object) => ['moderation', 'experts', filter],
  townHalls: (search: string) => ['moderation', 'townHalls', search],
  actions: ['moderation', 'actions'],
};
