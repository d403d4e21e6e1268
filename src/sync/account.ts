import type {ApiClient} from '@/api/client';
import type {Services} from '@/services';

import {openAccountData, type AccountData} from './accountData';
import {ConflictLog} from './conflictLog';
import {createHttpItemTransport} from './httpItemTransport';
import {ItemStore} from './itemStore';
import type {SessionStore} from './session';
import {SyncEngine} from './syncEngine';

export {ANONYMOUS_ACCOUNT_ID} from './accountData';

/** The open account: its data, and what syncs it. */
export interface Account extends AccountData {
  /** The user's ID, or `ANONYMOUS_ACCOUNT_ID`. */
  id: string;
  /** Sends only this account's token: `close` cancels all of its requests. */
  api: ApiClient;
  conflicts: ConflictLog;
  items: ItemStore;
  sync: SyncEngine;
  close(): void;
}

export interface AccountOptions {
  id: string;
  services: Services;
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
  const conflicts = new ConflictLog(data.storage);
  const sync = new SyncEngine({
    ...services,
    context: {
      ...data,
      conflicts,
      items,
      transport: createHttpItemTransport(api),
    },
    isAuthorized: () =>
      !abortController.signal.aborted && session.get().status === 'signedIn',
  });

  return {
    ...data,
    id,
    api,
    conflicts,
    items,
    sync,
    close() {
      sync.stop();
      abortController.abort();
    },
  };
}
