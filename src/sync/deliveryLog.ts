import type {Delivery} from '@/generated';

import {ObservableValue} from './observable';
import type {JsonStorage} from './storage';

const STORAGE_KEY = 'deliveries';
const MAX_DELIVERY_COUNT = 1000;

/** The last known state of the deliveries that the server has accepted. */
export class DeliveryLog {
  /** Newest first. */
  readonly deliveries: ObservableValue<readonly Delivery[]>;

  constructor(private readonly encryptedStorage: JsonStorage) {
    this.deliveries = new ObservableValue<readonly Delivery[]>(
      encryptedStorage.read<Delivery[]>(STORAGE_KEY) ?? [],
    );
  }

  /**
   * Call before requesting the server's list for `itemId`, or for all items, and
   * pass that list to the returned function. It drops the deliveries that the
   * server has erased, and keeps those accepted since this call.
   */
  startRefresh(itemId?: string): (listed: readonly Delivery[]) => void {
    const knownIds = this.deliveries
      .get()
      .filter(delivery => itemId === undefined || delivery.itemId === itemId)
      .map(({id}) => id);
    return listed => this.merge(listed, new Set(knownIds));
  }

  /** Adds `updates` in place of `replacedIds` and of the deliveries that have the same IDs. */
  merge(updates: readonly Delivery[], replacedIds?: ReadonlySet<string>): void {
    const previous = this.deliveries.get();
    const kept = previous.filter(({id}) => !replacedIds?.has(id));
    const byId = new Map(
      [...kept, ...updates].map(delivery => [delivery.id, delivery]),
    );
    const merged = [...byId.values()]
      .sort(compareByCreationDescending)
      .slice(0, MAX_DELIVERY_COUNT);
    if (JSON.stringify(merged) !== JSON.stringify(previous)) {
      this.encryptedStorage.write(STORAGE_KEY, merged);
      this.deliveries.set(merged);
    }
  }
}

export function compareByCreationDescending(
  first: {createdAt: string},
  second: {createdAt: string},
): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}
