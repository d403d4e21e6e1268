import type {ReasonCode} from '@/api/reasonCode';

import type {Item} from './item';
import type {PendingWrite} from './itemRecord';

export interface ItemWrite {
  item: Item;
  write: PendingWrite;
}

export type WriteResult =
  | {
      status: 'acknowledged';
      /** The server's current version; `null` when the item is deleted. */
      item: Item | null;
      /** Whether the write prevailed over another phone's deletion. */
      isRestored: boolean;
    }
  | {status: 'rejected'; code: ReasonCode};

export interface ChangePage {
  items: Item[];
  deletedIds: string[];
  cursor: string;
  hasMore: boolean;
}

/** The server's item routes. A method rejects unless it got a whole response. */
export interface ItemTransport {
  /** Resolves to one result for each item ID of `writes`. */
  pushItems(writes: ItemWrite[]): Promise<Map<string, WriteResult>>;
  pushDeletion(id: string, write: PendingWrite): Promise<WriteResult>;
  pullChanges(cursor: string | undefined): Promise<ChangePage>;
}
