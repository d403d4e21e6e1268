import {createDraft} from '@/sync/draft';
import {buildItem, getItemContent, type LocalItem} from '@/sync/item';

import {
  EMPTY_FILTER,
  filterDrafts,
  filterItems,
  type ItemFilter,
} from './filterItems';

function createItem(overrides: Partial<LocalItem>): LocalItem {
  const content = getItemContent({kind: 'point', name: '', vertices: []});
  return {
    ...buildItem('00000000-0000-4000-8000-000000000000', content),
    writeId: 'write',
    updatedAt: '2027-01-01T00:00:00.000Z',
    syncState: 'synced',
    syncErrorCode: null,
    ...overrides,
  };
}

const ITEMS = [
  createItem({
    kind: 'parcel',
    name: 'Pășune',
    cityName: 'Sânpetru',
    countyCode: 'BV',
  }),
  createItem({
    kind: 'parcel',
    name: 'Livadă',
    syncState: 'local',
    ownerNames: 'Țăranu',
  }),
  createItem({name: 'Bornă', id: '7f3a91c2-04be-4000-8000-000000000000'}),
];

it.each<[Partial<ItemFilter>, string[]]>([
  [{}, ['Pășune', 'Livadă', 'Bornă']],
  [{kind: 'point'}, ['Bornă']],
  [{kind: 'parcel', syncState: 'synced'}, ['Pășune']],
  [{query: 'pasune'}, ['Pășune']],
  [{query: 'brasov sanp'}, ['Pășune']],
  [{query: 'taranu'}, ['Livadă']],
  [{query: '7F3A-91C2'}, ['Bornă']],
  [{query: 'null'}, []],
])('filters items by %j', (filter, expectedNames) => {
  const items = filterItems(ITEMS, {...EMPTY_FILTER, ...filter});
  expect(items.map(item => item.name)).toEqual(expectedNames);
});

it('lists a draft as local and not as synced', () => {
  const drafts = [createDraft('draft', 'parcel')];
  expect(filterDrafts(drafts, {...EMPTY_FILTER, syncState: 'local'})).toEqual(
    drafts,
  );
  expect(filterDrafts(drafts, {...EMPTY_FILTER, syncState: 'synced'})).toEqual(
    [],
  );
});
