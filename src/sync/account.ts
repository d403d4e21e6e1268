import type {ApiClient} from '@/api/client';
import type {Services} from '@/services';

import {openAccountData, type AccountData} from './accountData';
import {ConflictLog} from './conflictLog';
import {DeliveryLog} from './deliveryLog';
import {createHttpItemTransport} from './httpItemTransport';
import {ItemStore} from './itemStore';
import {Outbox} from './outbox';
import {postOutboxEntry} from './outboxEntry';
import type {SessionStore} from './session';
import {SyncEngine} from './syncEngine';

export type RuntimeServices = Pick<
  Services,
  | 'appState'
  | 'config'
  | 'crashReporter'
  | 'encryptedStorage'
  | 'network'
  | 'storage'
  | 'tokenStorage'
>;

/** The open account: its data, and what syncs it. */
export interface Account extends AccountData {
  /** The user's ID, or `ANONYMOUS_ACCOUNT_ID`. */
  id: string;
  /** Sends only this account's token: `close` cancels all of its requests. */
  api: ApiClient;
  conflicts: ConflictLog;
  deliveryLog: DeliveryLog;
  items: ItemStore;
  outbox: Outbox;
  sync: SyncEngine;
  close(): void;
}

export interface AccountOptions {
  id: string;
  services: RuntimeServices;
  session: SessionStore;
  createApi(signal: AbortSignal): ApiClient;
  getNowMs?: () => number;
}

export function openAccount(options: AccountOptions): Account {
  const {id, services, session} = options;
  const abortController = new AbortController();
  const api = options.createApi(abortController.signal);
  const data = openAccountData(services, id);
  const items = new ItemStore(data.records, options.getNowMs);
  const conflicts = new ConflictLog(data.syncStorage);
  const sync = new SyncEngine({
    ...services,
    context: {
      records: data.records,
      storage: data.syncStorage,
      conflicts,
      items,
      transport: createHttpItemTransport(api),
    },
    isAuthorized: () =>
      !abortController.signal.aborted && session.get().status === 'signedIn',
  });
  const deliveryLog = new DeliveryLog(data.encryptedStorage);
  const outbox = new Outbox({
    encryptedStorage: data.encryptedStorage,
    items,
    deliveryLog,
    postEntry: entry => postOutboxEntry(api, entry),
    requestSync: () => sync.requestSync(),
  });
  sync.addTask(() => outbox.flush());

  return {
    ...data,
    id,
    api,
    conflicts,
    deliveryLog,
    items,
    outbox,
    sync,
    close() {
      sync.stop();
      abortController.abort();
    },
  };
}
