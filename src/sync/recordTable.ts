import {calculateLatLonBounds, type LatLonBounds} from '@hotar/core';

import {createEmitter} from '@/services/emitter';

import type {Item} from './item';
import {
  isPendingRecord,
  type ItemRecord,
  type PendingRecord,
} from './itemRecord';
import {PendingIndex} from './pendingIndex';
import {SpatialIndex} from './spatialIndex';
import type {JsonStorage} from './storage';

const RECORD_KEY_PREFIX = 'item/';
const LATEST_PARCEL_KEY = 'index/latest-parcel';
const ITEM_COUNT_KEY = 'index/item-count';

/**
 * The item records of one account, each parsed on first use.
 *
 * The storage has no transactions. Index entries are therefore added before a
 * record is written and removed after it: an interrupted write leaves at most
 * an extra entry, which readers skip.
 */
export class RecordTable {
  private readonly cache = new Map<string, ItemRecord | undefined>();
  private readonly changes = createEmitter<void>();
  private readonly pendingIndex: PendingIndex;
  private readonly spatialIndex: SpatialIndex;
  private isFullyCached = false;
  private isLatestParcelDeleted = false;
  private itemCountChange = 0;
  private batchDepth = 0;
  private hasUnreportedChange = false;

  readonly subscribe = this.changes.subscribe;

  constructor(private readonly storage: JsonStorage) {
    this.pendingIndex = new PendingIndex(storage);
    this.spatialIndex = new SpatialIndex(storage);
  }

  get(id: string): ItemRecord | undefined {
    if (!this.cache.has(id)) {
      this.cache.set(id, this.storage.read<ItemRecord>(RECORD_KEY_PREFIX + id));
    }
    return this.cache.get(id);
  }

  listAll(): ItemRecord[] {
    if (!this.isFullyCached) {
      for (const key of this.storage.listKeys(RECORD_KEY_PREFIX)) {
        this.get(key.slice(RECORD_KEY_PREFIX.length));
      }
      this.isFullyCached = true;
    }
    return [...this.cache.values()].filter(record => record !== undefined);
  }

  listPending(): PendingRecord[] {
    return this.pendingIndex
      .listIds()
      .map(id => this.get(id))
      .filter(isPendingRecord);
  }

  /** The number of saved items that the server does not have yet. */
  countPendingItems(): number {
    return this.listPending().filter(({item}) => item).length;
  }

  hasPendingDeletion(): boolean {
    return this.listPending().some(({item}) => !item);
  }

  /** The stored count can drift after an interrupted write, so a positive answer is verified. */
  hasItemCountReached(limit: number): boolean {
    return (
      this.readItemCount() >= limit &&
      this.listAll().filter(({item}) => item).length >= limit
    );
  }

  listInBounds(bounds: LatLonBounds, limit: number): ItemRecord[] {
    const records = new Set<ItemRecord>();
    for (const id of this.spatialIndex.findIds(bounds)) {
      if (records.size >= limit) {
        break;
      }
      const record = this.get(id);
      if (record?.item) {
        records.add(record);
      }
    }
    return [...records];
  }

  getLatestParcel(): ItemRecord | undefined {
    const id = this.storage.read<string>(LATEST_PARCEL_KEY);
    return id === undefined ? undefined : this.get(id);
  }

  write(record: ItemRecord): void {
    const {id, item, pendingWrite} = record;
    const previousItem = this.get(id)?.item;
    if (pendingWrite) {
      this.pendingIndex.add(id);
    }
    if (item && item !== previousItem) {
      this.spatialIndex.add(id, calculateLatLonBounds(item.vertices));
    }
    this.storage.write(RECORD_KEY_PREFIX + id, record);
    this.completeWrite(id, record, previousItem);
  }

  remove(id: string): void {
    const previous = this.get(id);
    if (previous) {
      this.storage.remove(RECORD_KEY_PREFIX + id);
      this.completeWrite(id, undefined, previous.item);
    }
  }

  /** Reports all the writes of `run` to subscribers as one change. */
  runBatch(run: () => void): void {
    this.batchDepth += 1;
    try {
      run();
    } finally {
      this.batchDepth -= 1;
      this.completeBatch();
    }
  }

  private completeWrite(
    id: string,
    record: ItemRecord | undefined,
    previousItem: Item | null | undefined,
  ): void {
    this.cache.set(id, record);
    this.itemCountChange += (record?.item ? 1 : 0) - (previousItem ? 1 : 0);
    runBestEffort(() => this.updateIndexesAfterWrite(id, record, previousItem));
    this.hasUnreportedChange = true;
    this.completeBatch();
  }

  private updateIndexesAfterWrite(
    id: string,
    record: ItemRecord | undefined,
    previousItem: Item | null | undefined,
  ): void {
    const item = record?.item;
    if (!record?.pendingWrite) {
      this.pendingIndex.remove(id);
    }
    if (item === previousItem) {
      return;
    }
    if (previousItem) {
      this.spatialIndex.remove(
        id,
        calculateLatLonBounds(previousItem.vertices),
        item ? calculateLatLonBounds(item.vertices) : undefined,
      );
    }
    if (item) {
      this.offerLatestParcel(item);
    } else if (this.storage.read(LATEST_PARCEL_KEY) === id) {
      this.isLatestParcelDeleted = true;
    }
  }

  private offerLatestParcel(item: Item): void {
    if (isLaterParcel(item, this.getLatestParcel()?.item)) {
      this.storage.write(LATEST_PARCEL_KEY, item.id);
    }
  }

  private rebuildLatestParcel(): void {
    let latest: Item | undefined;
    for (const {item} of this.listAll()) {
      if (item && isLaterParcel(item, latest)) {
        latest = item;
      }
    }
    if (latest) {
      this.storage.write(LATEST_PARCEL_KEY, latest.id);
    } else {
      this.storage.remove(LATEST_PARCEL_KEY);
    }
  }

  private readItemCount(): number {
    return this.storage.read<number>(ITEM_COUNT_KEY) ?? 0;
  }

  private storeItemCount(): void {
    this.storage.write(
      ITEM_COUNT_KEY,
      this.readItemCount() + this.itemCountChange,
    );
    this.itemCountChange = 0;
  }

  private completeBatch(): void {
    if (this.batchDepth > 0 || !this.hasUnreportedChange) {
      return;
    }
    if (this.isLatestParcelDeleted) {
      this.isLatestParcelDeleted = false;
      runBestEffort(() => this.rebuildLatestParcel());
    }
    if (this.itemCountChange !== 0) {
      runBestEffort(() => this.storeItemCount());
    }
    this.hasUnreportedChange = false;
    this.changes.emit();
  }
}

/** For index upkeep after the record is stored, when the write has already succeeded. */
function runBestEffort(updateIndex: () => void): void {
  try {
    updateIndex();
  } catch {
    // Readers skip stale entries, and the latest parcel and the item count are only hints.
  }
}

function isLaterParcel(item: Item, other: Item | null | undefined): boolean {
  return item.kind === 'parcel' && item.updatedAt > (other?.updatedAt ?? '');
}
