import type {Services} from '@/services';

import {ConflictLog} from './conflictLog';
import type {Item} from './item';
import type {ItemRecord} from './itemRecord';
import {addKeyList} from './keyList';
import {RecordTable} from './recordTable';
import {JsonStorage} from './storage';

/** The account of whatever is measured while nobody is signed in. */
export const ANONYMOUS_ACCOUNT_ID = 'anonymous';

const DRAFT_KEY_PREFIX = 'draft';

export type StorageServices = Pick<Services, 'encryptedStorage' | 'storage'>;

/** Everything that the phone stores for one account. */
export interface AccountData {
  /** Drafts, caches and other values. They move with the items. */
  storage: JsonStorage;
  encryptedStorage: JsonStorage;
  /** The item records, their indexes and the state of sync. */
  syncStorage: JsonStorage;
  records: RecordTable;
}

/** `records` caches, so only one instance for an account may be written to. */
export function openAccountData(
  services: StorageServices,
  accountId: string,
): AccountData {
  const keyPrefix = getKeyPrefix(accountId);
  const listedStorage = addKeyList(services.storage, `${keyPrefix}value-keys`);
  const syncStorage = new JsonStorage(services.storage, `${keyPrefix}sync/`);
  return {
    storage: new JsonStorage(listedStorage, `${keyPrefix}value/`),
    encryptedStorage: new JsonStorage(services.encryptedStorage, keyPrefix),
    syncStorage,
    records: new RecordTable(syncStorage),
  };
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
  new ConflictLog(data.syncStorage).clear();
  for (const {id, item, pendingWrite} of data.records.listAll()) {
    if (!item || !pendingWrite) {
      data.records.remove(id);
    }
  }
  data.storage
    .listKeys()
    .filter(key => !key.startsWith(DRAFT_KEY_PREFIX))
    .forEach(key => data.storage.remove(key));
}

export function eraseAccountData(
  services: StorageServices,
  accountId: string,
): void {
  for (const storage of [services.encryptedStorage, services.storage]) {
    new JsonStorage(storage, getKeyPrefix(accountId)).clear();
  }
}

function getKeyPrefix(accountId: string): string {
  return `account/${accountId}/`;
}

function createUnsentRecord(item: Item): ItemRecord {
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

function moveValues(source: JsonStorage, target: JsonStorage): void {
  const targetKeys = new Set(target.listKeys());
  for (const key of source.listKeys()) {
    const value = source.read(key);
    if (value !== undefined && !targetKeys.has(key)) {
      target.write(key, value);
      source.remove(key);
    }
  }
}
