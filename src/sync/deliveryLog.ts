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

  /** Adds `updates`, replacing the deliveries that have the same IDs. */
  merge(updates: readonly Delivery[]): void {
    const previous = this.deliveries.get();
    const byId = new Map(
      [...previous, ...updates].map(delivery => [delivery.id, delivery]),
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
