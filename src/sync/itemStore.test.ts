import {calculateLatLonBounds, LIMITS, ROMANIA_BOUNDS} from '@hotar/core';
import fc from 'fast-check';

import {createMemoryStorage} from '../../dev/fakes';
import {
  createNewParcel,
  createNewPoint,
  createRectangle,
  createVertices,
  PARCEL_ORIGIN,
} from '../../test/itemFixtures';
import type {KeyValueStorage} from '../services';
import type {Item} from './item';
import {ItemStore} from './itemStore';
import {RecordTable} from './recordTable';
import {JsonStorage} from './storage';

function openStore(backend = createMemoryStorage(), getNowMs?: () => number) {
  const records = new RecordTable(new JsonStorage(backend, ''));
  const items = new ItemStore(records, getNowMs);
  /** Stores `item` as a version that came from the server. */
  const receiveItem = (item: Item) =>
    records.write({id: item.id, item, pendingWrite: null});
  return {backend, items, records, receiveItem};
}

describe('creating an item', () => {
  it('stores it as local and private, with its measurements', () => {
    const {backend, items} = openStore();

    const {id} = items.create(createNewParcel());

    expect(openStore(backend).items.get(id)).toMatchObject({
      areaM2: expect.closeTo(2000),
      perimeterM: expect.closeTo(180),
      visibility: 'private',
      syncState: 'local',
    });
  });

  it('stores one item when the same ID is saved twice', () => {
    const {items} = openStore();
    const {id} = items.create(createNewParcel());

    items.create(createNewParcel({id}));

    expect(items.list()).toHaveLength(1);
  });
});

describe('updating an item', () => {
  it('writes a later time when the clock has gone back', () => {
    let nowMs = Date.UTC(2027, 0, 1);
    const {items} = openStore(undefined, () => nowMs);
    const created = items.create(createNewParcel());
    nowMs = Date.UTC(2020, 0, 1);

    const updated = items.update(created, {name: 'Meadow'});

    expect(updated.updatedAt).toBe('2027-01-01T00:00:00.001Z');
  });

  it('keeps the identity of the other items', () => {
    const {items} = openStore();
    const untouched = items.create(createNewPoint());

    items.update(items.create(createNewParcel()), {name: 'Meadow'});

    expect(items.get(untouched.id)).toBe(untouched);
  });

  it('merges with a version that changed another field during the edit', () => {
    const {items, receiveItem} = openStore();
    const edited = items.create(createNewParcel());
    receiveItem({...edited, writeId: 'remote', note: 'From the other phone'});

    const saved = items.update(edited, {name: 'Meadow', note: edited.note});

    expect(saved).toMatchObject({name: 'Meadow', note: 'From the other phone'});
  });

  it('keeps its base when a version changed the same field during the edit', () => {
    const {items, records, receiveItem} = openStore();
    const edited = items.create(createNewParcel());
    receiveItem({...edited, writeId: 'remote', name: 'Pasture'});

    items.update(edited, {name: 'Meadow'});

    expect(records.get(edited.id)?.pendingWrite?.baseWriteId).toBe(
      edited.writeId,
    );
  });

  it('saves the edit of an item that was deleted during the edit', () => {
    const {items, records} = openStore();
    const edited = items.create(createNewParcel());
    records.remove(edited.id);

    items.update(edited, {name: 'Meadow'});

    expect(items.get(edited.id)?.name).toBe('Meadow');
  });
});

describe('deleting an item', () => {
  it('leaves no record of an item that was never sent', () => {
    const {items, records} = openStore();

    items.delete(items.create(createNewParcel()).id);

    expect(records.listAll()).toEqual([]);
  });

  it('keeps a pending deletion without content for a synced item', () => {
    const {items, records, receiveItem} = openStore();
    const item = items.create(createNewParcel());
    receiveItem(item);

    items.delete(item.id);

    expect(records.listPending()).toMatchObject([
      {item: null, pendingWrite: {baseWriteId: item.writeId}},
    ]);
  });
});

describe('the latest parcel', () => {
  it('ignores points and falls back after a deletion', () => {
    let nowMs = 0;
    const {items} = openStore(undefined, () => (nowMs += 1000));
    const first = items.create(createNewParcel());
    const second = items.create(createNewParcel());
    items.create(createNewPoint());
    expect(items.getLatestParcel()).toBe(second);

    items.delete(second.id);

    expect(items.getLatestParcel()).toBe(first);
  });
});

describe('the indexes', () => {
  const pointArbitrary = fc
    .record({
      northM: fc.integer({min: 0, max: 3000}),
      eastM: fc.integer({min: 0, max: 3000}),
    })
    .map(({northM, eastM}) => ({
      x70: PARCEL_ORIGIN.x70 + northM,
      y70: PARCEL_ORIGIN.y70 + eastM,
    }));
  const verticesArbitrary = fc.oneof(
    pointArbitrary.map(createRectangle),
    fc.array(pointArbitrary, {minLength: 1, maxLength: 3}).map(createVertices),
  );

  it('find every item that intersects the bounds, also after it has moved', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(verticesArbitrary, verticesArbitrary), {
          maxLength: 20,
        }),
        verticesArbitrary.map(calculateLatLonBounds),
        (geometries, bounds) => {
          const {backend, items} = openStore();
          for (const [vertices, movedVertices] of geometries) {
            const item = items.create(createNewParcel({vertices}));
            items.update(item, {vertices: movedVertices});
          }
          const expectedIds = items
            .list()
            .filter(({vertices}) => {
              const {west, south, east, north} =
                calculateLatLonBounds(vertices);
              return (
                west <= bounds.east &&
                east >= bounds.west &&
                south <= bounds.north &&
                north >= bounds.south
              );
            })
            .map(({id}) => id);

          const foundItems = openStore(backend).items.listInBounds(bounds, 100);

          expect(foundItems.map(({id}) => id)).toEqual(
            expect.arrayContaining(expectedIds),
          );
        },
      ),
      {seed: 4, numRuns: 50},
    );
  });

  it('let a bounds query and a save read no distant item', () => {
    const {backend, items} = openStore();
    const nearItem = items.create(createNewPoint());
    const vertices = createVertices([{x70: 330_000, y70: 590_000}]);
    const distantItem = items.create(createNewPoint({vertices}));
    const getString = jest.spyOn(backend, 'getString');

    const reopened = openStore(backend).items;
    const foundItems = reopened.listInBounds(
      calculateLatLonBounds(nearItem.vertices),
      100,
    );
    reopened.create(createNewParcel());

    expect(foundItems).toEqual([nearItem]);
    expect(getString).not.toHaveBeenCalledWith(`item/${distantItem.id}`);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'agree with the records when storage fails after %i writes of a save',
    writeCount => {
      const backend = createMemoryStorage();
      let remainingCount = writeCount;
      const failingBackend: KeyValueStorage = {
        ...backend,
        set(key, value) {
          if (remainingCount-- <= 0) {
            throw new Error('Storage is full');
          }
          backend.set(key, value);
        },
      };
      let expectedCount = 1;
      try {
        openStore(failingBackend).items.create(createNewParcel());
      } catch {
        expectedCount = 0;
      }

      const {items} = openStore(backend);
      expect(items.list()).toHaveLength(expectedCount);
      expect(items.listInBounds(ROMANIA_BOUNDS, 9)).toHaveLength(expectedCount);
      expect(items.countPending()).toBe(expectedCount);
    },
  );
});

describe('an account at the item limit', () => {
  function openFullStore() {
    const {backend, items, records, receiveItem} = openStore();
    const item = items.create(createNewPoint());
    records.runBatch(() => {
      for (let count = 1; count < LIMITS.itemsPerAccount; count++) {
        const vertices = createVertices([
          {x70: PARCEL_ORIGIN.x70 + count * 5, y70: PARCEL_ORIGIN.y70},
        ]);
        receiveItem({...item, id: `item-${count}`, vertices});
      }
    });
    return {items: openStore(backend).items, item};
  }

  it('refuses a new item', () => {
    const {items} = openFullStore();

    expect(() => items.create(createNewPoint())).toThrow('item_limit_reached');
  });

  it('saves an edit', () => {
    const {items, item} = openFullStore();

    expect(items.update(item, {name: 'Renamed'}).name).toBe('Renamed');
  });

  it('saves a new item after a deletion', () => {
    const {items} = openFullStore();

    items.delete('item-1');

    expect(items.create(createNewPoint()).syncState).toBe('local');
  });
});
