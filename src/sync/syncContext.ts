import type {ConflictLog} from './conflictLog';
import type {ItemStore} from './itemStore';
import type {ItemTransport} from './itemTransport';
import type {RecordTable} from './recordTable';
import type {JsonStorage} from './storage';

/** What a sync run works on. All of it belongs to one account. */
export interface SyncContext {
  conflicts: ConflictLog;
  items: ItemStore;
  records: RecordTable;
  storage: JsonStorage;
  transport: ItemTransport;
}
