import {LIMITS} from '@hotar/core';

import type {Transaction} from '../database/pool';
import type {ItemState, Resolution} from './conflicts';
import {
  countItems,
  findRecordedWrites,
  findStoredDeletions,
  findStoredItems,
  recordWrites,
  replaceItemWithDeletion,
  upsertItems,
  type StoredDeletion,
  type StoredItem,
  type WriteKey,
} from './repository';
import {lockOwner, reserveRevisions} from './revisions';
import type {Item} from './schemas';

function formatWriteKey({itemId, writeId}: WriteKey): string {
  return `${itemId}/${writeId}`;
}

/**
 * A unit of work over one user's items. It loads the affected rows under the
 * owner's lock, collects changes in memory and saves them, with a number of
 * queries that does not depend on the number of written items.
 */
export class ChangeSet {
  private readonly states = new Map<string, ItemState>();
  private readonly recordedWrites = new Set<string>();
  private readonly newWrites: WriteKey[] = [];
  private readonly changedItems = new Map<string, StoredItem>();
  private readonly newDeletions: StoredDeletion[] = [];
  private itemCount = 0;

  private constructor(
    private readonly transaction: Transaction,
    readonly ownerId: string,
  ) {}

  static async load(
    transaction: Transaction,
    ownerId: string,
    writes: WriteKey[],
  ): Promise<ChangeSet> {
    const changeSet = new ChangeSet(transaction, ownerId);
    const itemIds = writes.map(write => write.itemId);
    await lockOwner(transaction, ownerId);
    for (const item of await findStoredItems(transaction, itemIds)) {
      changeSet.states.set(item.id, {item});
    }
    for (const deletion of await findStoredDeletions(transaction, itemIds)) {
      changeSet.states.set(deletion.id, {deletion});
    }
    for (const write of await findRecordedWrites(
      transaction,
      ownerId,
      writes,
    )) {
      changeSet.recordedWrites.add(formatWriteKey(write));
    }
    changeSet.itemCount = await countItems(transaction, ownerId);
    return changeSet;
  }

  /** Returns undefined when another account owns the ID. */
  getState(itemId: string): ItemState | undefined {
    const state = this.states.get(itemId) ?? {};
    const ownerId = (state.item ?? state.deletion)?.ownerId ?? this.ownerId;
    return ownerId === this.ownerId ? state : undefined;
  }

  /** Returns the item as the API shows it. Its revision is final after `save`. */
  getItem(itemId: string): Item | undefined {
    const storedItem = this.getState(itemId)?.item;
    if (!storedItem) {
      return undefined;
    }
    const {contentWriteId: _contentWriteId, ...item} = storedItem;
    return item;
  }

  isWriteRecorded(write: WriteKey): boolean {
    return this.recordedWrites.has(formatWriteKey(write));
  }

  recordWrites(itemId: string, writeIds: string[]): void {
    for (const writeId of writeIds) {
      this.recordedWrites.add(formatWriteKey({itemId, writeId}));
      this.newWrites.push({itemId, writeId});
    }
  }

  exceedsItemLimit({item, conflictCopy}: Resolution): boolean {
    const addsItem =
      conflictCopy !== undefined ||
      (item !== undefined && !this.states.get(item.id)?.item);
    return addsItem && this.itemCount >= LIMITS.itemsPerAccount;
  }

  applyResolution({item, conflictCopy}: Resolution): void {
    for (const changedItem of [item, conflictCopy].filter(
      candidate => candidate !== undefined,
    )) {
      this.itemCount += this.states.get(changedItem.id)?.item ? 0 : 1;
      this.states.set(changedItem.id, {item: changedItem});
      this.changedItems.set(changedItem.id, changedItem);
    }
  }

  deleteItem(itemId: string, deletedAt: string): void {
    const deletion = {
      id: itemId,
      ownerId: this.ownerId,
      revision: 0,
      deletedAt,
      hiddenReason: this.states.get(itemId)?.item?.hiddenReason ?? null,
    };
    this.states.set(itemId, {deletion});
    this.newDeletions.push(deletion);
  }

  async save(): Promise<void> {
    const items = [...this.changedItems.values()];
    const changes = [...items, ...this.newDeletions];
    if (changes.length > 0) {
      const firstRevision = await reserveRevisions(
        this.transaction,
        this.ownerId,
        changes.length,
      );
      changes.forEach((change, index) => {
        change.revision = firstRevision + index;
      });
      await upsertItems(this.transaction, items);
    }
    for (const deletion of this.newDeletions) {
      await replaceItemWithDeletion(this.transaction, deletion);
    }
    await recordWrites(this.transaction, this.ownerId, this.newWrites);
  }
}
