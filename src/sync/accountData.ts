import type {Services} from '@/services';

import type {ItemRecord} from './itemRecord';
import {RecordTable} from './recordTable';
import {JsonStorage} from './storage';

/** The account of whatever is measured while nobody is signed in. */
export const ANONYMOUS_ACCOUNT_ID = 'anonymous';

const DRAFT_KEY_PREFIX = 'draft';
/** These keys describe one account's items and are never copied as they are. */
const ITEM_STORE_KEY_PATTERN = /^(item|index|sync)\//;

export type StorageServices = Pick<Services, 'encryptedStorage' | 'storage'>;

/** Everything that the phone stores for one account. */
export interface AccountData {
  storage: JsonStorage;
  encryptedStorage: JsonStorage;
  records: RecordTable;
}

/** `records` caches, so only one instance for an account may be written to. */
export function openAccountData(
  services: StorageServices,
  accountId: string,
): AccountData {
  const keyPrefix = `account/${accountId}/`;
  const storage = new JsonStorage(services.storage, keyPrefix);
  return {
    storage,
    encryptedStorage: new JsonStorage(services.encryptedStorage, keyPrefix),
    records: new RecordTable(storage),
  };
}

export function countUnsyncedItems({records}: AccountData): number {
  return records.listPending().filter(({item}) => item).length;
}

export function countDrafts({storage}: AccountData): number {
  return storage.listKeys(DRAFT_KEY_PREFIX).length;
}

/**
 * Moves unsynced items and all other values. Each is copied before it is
 * removed, so an interrupted move loses nothing and can be repeated. A value
 * whose key `target` already has stays in `source`.
 */
export function moveAccountData(
  source: AccountData,
  target: AccountData,
): void {
  for (const {id, item} of source.records.listPending()) {
    if (item && !target.records.get(id)) {
      target.records.write(createUnsentRecord(item));
    }
    source.records.remove(id);
  }
  moveValues(source.storage, target.storage);
  moveValues(source.encryptedStorage, target.encryptedStorage);
}

/** Erases all but the measurements that exist only on this phone. */
export function eraseSyncedData(data: AccountData): void {
  data.encryptedStorage.clear();
  for (const {id, item, pendingWrite} of data.records.listAll()) {
    if (!item || !pendingWrite) {
      data.records.remove(id);
    }
  }
  listValueKeys(data.storage)
    .filter(key => !key.startsWith(DRAFT_KEY_PREFIX))
    .forEach(key => data.storage.remove(key));
}

export function eraseAccountData(data: AccountData): void {
  data.encryptedStorage.clear();
  data.storage.clear();
}

function createUnsentRecord(item: NonNullable<ItemRecord['item']>): ItemRecord {
  return {
    id: item.id,
    item: {...item, hidden: false, hiddenReason: null, conflictOfId: null},
    pendingWrite: {
      writeId: item.writeId,
      baseWriteId: null,
      unacknowledgedWriteIds: [],
      writtenAt: item.updatedAt,
      isSent: false,
      rejectionCode: null,
    },
  };
}

function listValueKeys(storage: JsonStorage): string[] {
  return storage.listKeys().filter(key => !ITEM_STORE_KEY_PATTERN.test(key));
}

function moveValues(source: JsonStorage, target: JsonStorage): void {
  const targetKeys = new Set(listValueKeys(target));
  for (const key of listValueKeys(source)) {
    const value = source.read(key);
    if (value !== undefined && !targetKeys.has(key)) {
      target.write(key, value);
      source.remove(key);
    }
  }
}
