import {LIMITS, type LatLonBounds} from '@hotar/core';
import {v4 as generateUuid} from 'uuid';

import {ReasonError, type ReasonCode} from '@/api/reasonCode';
import {createEmitter} from '@/services/emitter';

import {
  buildItem,
  getItemContent,
  type Item,
  type ItemContent,
  type LocalItem,
  type NewItem,
  type PickedCity,
  type SyncState,
  type UnversionedItem,
} from './item';
import {getEffectiveChanges, hasOverlappingChanges} from './itemChanges';
import {
  createPendingWrite,
  isUnknownToServer,
  type ItemRecord,
  type PendingWrite,
} from './itemRecord';
import type {RecordTable} from './recordTable';

/** The part of the items' sync state that does not outlive the process. */
export interface SyncActivity {
  inFlightWriteIds: ReadonlySet<string>;
  /** Set after repeated failures; it applies to every pending write. */
  errorCode: ReasonCode | null;
}

/** The items of one account, as the UI reads and edits them. */
export class ItemStore {
  private readonly changes = createEmitter<void>();
  private readonly localWrites = createEmitter<void>();
  private readonly localItems = new WeakMap<Item, LocalItem>();
  private sortedItems: LocalItem[] | undefined;
  private activity: SyncActivity = {
    inFlightWriteIds: new Set(),
    errorCode: null,
  };

  /** Reports every change of an item or of its sync state. */
  readonly subscribe = this.changes.subscribe;
  /** Reports the user's saves and deletions. */
  readonly subscribeToLocalWrites = this.localWrites.subscribe;

  constructor(
    private readonly records: RecordTable,
    private readonly getNowMs: () => number = () => Date.now(),
  ) {
    records.subscribe(() => this.reportChange());
  }

  get(id: string): LocalItem | undefined {
    return this.getLocalItem(this.records.get(id));
  }

  /** Newest first. The first call parses every stored item. */
  list(): LocalItem[] {
    this.sortedItems ??= this.getLocalItems(this.records.listAll()).sort(
      compareNewestFirst,
    );
    return this.sortedItems;
  }

  listInBounds(bounds: LatLonBounds, limit: number): LocalItem[] {
    return this.getLocalItems(this.records.listInBounds(bounds, limit));
  }

  getLatestParcel(): LocalItem | undefined {
    return this.getLocalItem(this.records.getLatestParcel());
  }

  countPending(): number {
    return this.records.countPendingItems();
  }

  /** With the `id` of a stored item, saves a new version of that item. */
  create({id = generateUuid(), ...content}: NewItem): LocalItem {
    if (
      !this.get(id) &&
      this.records.hasItemCountReached(LIMITS.itemsPerAccount)
    ) {
      throw new ReasonError('item_limit_reached');
    }
    return this.save(buildItem(id, getItemContent(content)));
  }

  /**
   * `editedItem` is the version that the user started from. If another has
   * arrived since, changes to different fields are merged. Otherwise the write
   * keeps `editedItem` as its base, and the server preserves both versions.
   */
  update(editedItem: Item, changes: Partial<ItemContent>): LocalItem {
    const effectiveChanges = getEffectiveChanges(editedItem, changes);
    const applyChanges = (item: Item) => ({
      ...buildItem(
        item.id,
        getItemContent({...item, ...effectiveChanges}),
        item,
      ),
      isCityPicked: item.isCityPicked && !effectiveChanges.vertices,
    });

    const current = this.records.get(editedItem.id)?.item;
    if (
      current &&
      !hasOverlappingChanges(editedItem, effectiveChanges, current)
    ) {
      return this.save(applyChanges(current));
    }
    if (this.records.get(editedItem.id)?.pendingWrite) {
      // The newer version is this phone's own, so the user has seen it.
      return this.save(applyChanges(current ?? editedItem));
    }
    return this.save(applyChanges(editedItem), {
      baseWriteId: editedItem.writeId,
    });
  }

  /** The choice holds until the item's vertices change. */
  pickCity(item: Item, {siruta, cityName, countyCode}: PickedCity): LocalItem {
    const current = this.records.get(item.id)?.item ?? item;
    return this.save({
      ...current,
      siruta,
      cityName,
      countyCode,
      isCityPicked: true,
    });
  }

  delete(id: string): void {
    const previous = this.records.get(id);
    if (!previous?.item) {
      return;
    }
    const pendingWrite = createPendingWrite(previous, this.getNowMs());
    if (isUnknownToServer(pendingWrite)) {
      this.records.remove(id);
    } else {
      this.records.write({id, item: null, pendingWrite});
    }
    this.localWrites.emit();
  }

  setSyncActivity(changes: Partial<SyncActivity>): void {
    this.activity = {...this.activity, ...changes};
    this.reportChange();
  }

  private save(
    unversionedItem: UnversionedItem,
    writeOverrides?: Partial<PendingWrite>,
  ): LocalItem {
    const {id} = unversionedItem;
    const pendingWrite = {
      ...createPendingWrite(this.records.get(id), this.getNowMs()),
      ...writeOverrides,
    };
    const item = {
      ...unversionedItem,
      writeId: pendingWrite.writeId,
      updatedAt: pendingWrite.writtenAt,
    };
    this.records.write({id, item, pendingWrite});
    this.localWrites.emit();
    return this.attachSyncState(item, pendingWrite);
  }

  private getLocalItems(records: ItemRecord[]): LocalItem[] {
    return records.flatMap(record => this.getLocalItem(record) ?? []);
  }

  private getLocalItem(record: ItemRecord | undefined): LocalItem | undefined {
    return record?.item
      ? this.attachSyncState(record.item, record.pendingWrite)
      : undefined;
  }

  /** Returns the same object until the item or its sync state changes. */
  private attachSyncState(item: Item, write: PendingWrite | null): LocalItem {
    const [syncState, syncErrorCode] = getSyncState(write, this.activity);
    const cached = this.localItems.get(item);
    if (
      cached?.syncState === syncState &&
      cached.syncErrorCode === syncErrorCode
    ) {
      return cached;
    }
    const localItem = {...item, syncState, syncErrorCode};
    this.localItems.set(item, localItem);
    return localItem;
  }

  private reportChange(): void {
    this.sortedItems = undefined;
    this.changes.emit();
  }
}

function getSyncState(
  write: PendingWrite | null,
  activity: SyncActivity,
): [SyncState, ReasonCode | null] {
  if (!write) {
    return ['synced', null];
  }
  if (activity.inFlightWriteIds.has(write.writeId)) {
    return ['syncing', null];
  }
  const errorCode = write.rejectionCode ?? activity.errorCode;
  return errorCode ? ['error', errorCode] : ['local', null];
}

function compareNewestFirst(first: Item, second: Item): number {
  if (first.updatedAt === second.updatedAt) {
    return first.id < second.id ? -1 : 1;
  }
  return first.updatedAt > second.updatedAt ? -1 : 1;
}
