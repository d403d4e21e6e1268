import {v4 as generateUuid} from 'uuid';

import {
  getReasonCode,
  isTransientError,
  ReasonError,
  type ReasonCode,
} from '@/api/reasonCode';
import type {Delivery} from '@/generated';

import type {DeliveryLog} from './deliveryLog';
import type {Item} from './item';
import {serializeMailedContent} from './itemChanges';
import type {ItemStore} from './itemStore';
import {ObservableValue} from './observable';
import type {OutboxEntry, OutboxRequest} from './outboxEntry';
import type {JsonStorage} from './storage';

const STORAGE_KEY = 'outbox';

/** These come with status 429, but last for hours, so the user has to be told. */
export const DAILY_LIMIT_CODES: readonly ReasonCode[] = [
  'share_limit_reached',
  'submission_limit_reached',
  'pdf_limit_reached',
];

const SESSION_CODES: readonly ReasonCode[] = [
  'unauthorized',
  'account_deleted',
];

export interface OutboxOptions {
  /** A submission holds a CNP. */
  encryptedStorage: JsonStorage;
  items: Pick<ItemStore, 'get'>;
  deliveryLog: DeliveryLog;
  postEntry(entry: OutboxEntry): Promise<Delivery>;
  requestSync(): void;
}

/** Holds shares and submissions until their item is synced and the server accepts them. */
export class Outbox {
  /** Oldest first. */
  readonly entries: ObservableValue<readonly OutboxEntry[]>;

  constructor(private readonly options: OutboxOptions) {
    this.entries = new ObservableValue<readonly OutboxEntry[]>(
      options.encryptedStorage.read<OutboxEntry[]>(STORAGE_KEY) ?? [],
    );
  }

  find(id: string | undefined): OutboxEntry | undefined {
    return this.entries.get().find(entry => entry.id === id);
  }

  /** Returns the new entry's ID. `replacedId` names a refused entry that it corrects. */
  enqueue(item: Item, request: OutboxRequest, replacedId?: string): string {
    const entry: OutboxEntry = {
      id: generateUuid(),
      itemId: item.id,
      writeId: item.writeId,
      reviewedContent: serializeMailedContent(item),
      cityName: item.cityName,
      countyCode: item.countyCode,
      request,
      createdAt: new Date().toISOString(),
      isOutcomeUnknown: false,
      failureCode: null,
    };
    this.save([
      ...this.entries.get().filter(({id}) => id !== replacedId),
      entry,
    ]);
    this.options.requestSync();
    return entry.id;
  }

  retry(id: string): void {
    this.update(id, {failureCode: null});
    this.options.requestSync();
  }

  remove(id: string): void {
    this.save(this.entries.get().filter(entry => entry.id !== id));
  }

  removeByItem(itemId: string): void {
    this.save(this.entries.get().filter(entry => entry.itemId !== itemId));
  }

  /** Sends the entries in order. Rejects when a later run should try again. */
  async flush(): Promise<void> {
    for (const {id} of this.entries.get()) {
      // Read anew: the user can cancel an entry during an earlier request.
      const entry = this.find(id);
      const item = entry && this.options.items.get(entry.itemId);
      if (!item) {
        this.remove(id);
      } else if (item.syncState === 'synced' && !entry.failureCode) {
        await this.send(rebaseEntry(entry, item));
      }
    }
  }

  private async send(entry: OutboxEntry): Promise<void> {
    this.update(entry.id, {isOutcomeUnknown: true});
    try {
      const delivery = await this.options.postEntry(entry);
      if (delivery?.id !== entry.id) {
        // A captive portal can answer with status 200.
        throw new ReasonError('network_unreachable');
      }
      this.options.deliveryLog.merge([delivery]);
      this.remove(entry.id);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      this.update(entry.id, {
        isOutcomeUnknown: false,
        failureCode: getReasonCode(error),
      });
    }
  }

  private update(id: string, changes: Partial<OutboxEntry>): void {
    this.save(
      this.entries
        .get()
        .map(entry => (entry.id === id ? {...entry, ...changes} : entry)),
    );
  }

  private save(entries: readonly OutboxEntry[]): void {
    this.options.encryptedStorage.write(STORAGE_KEY, entries);
    this.entries.set(entries);
  }
}

/**
 * Names the current version of `item` when it still has the reviewed content, so
 * that publishing it or picking its city does not void the request.
 */
function rebaseEntry(entry: OutboxEntry, item: Item): OutboxEntry {
  return serializeMailedContent(item) === entry.reviewedContent
    ? {...entry, writeId: item.writeId}
    : entry;
}

/** Whether the server rejected the request itself, and has therefore sent nothing. */
function isRefusal(error: unknown): boolean {
  const code = getReasonCode(error);
  if (DAILY_LIMIT_CODES.includes(code)) {
    return true;
  }
  return (
    code !== 'unknown' &&
    !SESSION_CODES.includes(code) &&
    !isTransientError(error)
  );
}
