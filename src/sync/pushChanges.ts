import {LIMITS} from '@hotar/core';

import type {Item} from './item';
import {
  isPendingRecord,
  updatePendingWrite,
  type PendingRecord,
} from './itemRecord';
import type {ItemWrite, WriteResult} from './itemTransport';
import type {SyncContext} from './syncContext';

/**
 * Far below the server's limit, so that a batch fits the request timeout on a
 * weak connection. An item larger than this is sent alone.
 */
const MAX_BATCH_LENGTH = 250_000;

/** Sends the pending writes. Deletions go first, because they free quota. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const pendingRecords = context.records.listPending();
  for (const {id} of pendingRecords.filter(({item}) => !item)) {
    await pushDeletion(context, id);
  }
  const queuedIds = pendingRecords.filter(({item}) => item).map(({id}) => id);
  while (queuedIds.length > 0) {
    await pushBatch(context, takeBatch(context, queuedIds));
  }
}

/** Reads the record anew, because the user can edit during an earlier request. */
function getSendableRecord({records}: SyncContext, id: string) {
  const record = records.get(id);
  return isPendingRecord(record) && !record.pendingWrite.rejectionCode
    ? record
    : undefined;
}

async function pushDeletion(context: SyncContext, id: string): Promise<void> {
  const record = getSendableRecord(context, id);
  if (!record || record.item) {
    return;
  }
  markAsSent(context, id);
  const result = await context.transport.pushDeletion(id, record.pendingWrite);
  if (result.status === 'acknowledged') {
    logRestoredItem(context, result.item);
  }
  applyResult(context, id, record.pendingWrite.writeId, result);
}

/** Removes the IDs of the returned writes from `queuedIds`. */
function takeBatch(context: SyncContext, queuedIds: string[]): ItemWrite[] {
  const batch: ItemWrite[] = [];
  let batchLength = 0;
  let takenCount = 0;
  for (const id of queuedIds) {
    const record = getSendableRecord(context, id);
    if (record?.item) {
      batchLength += JSON.stringify(record).length;
      if (
        batch.length === LIMITS.itemsPerPush ||
        (batch.length > 0 && batchLength > MAX_BATCH_LENGTH)
      ) {
        break;
      }
      batch.push({item: record.item, write: record.pendingWrite});
    }
    takenCount += 1;
  }
  queuedIds.splice(0, takenCount);
  return batch;
}

async function pushBatch(
  context: SyncContext,
  batch: ItemWrite[],
): Promise<void> {
  if (batch.length === 0) {
    return;
  }
  const {items, records, transport} = context;
  records.runBatch(() =>
    batch.forEach(({item}) => markAsSent(context, item.id)),
  );
  items.setSyncActivity({
    inFlightWriteIds: new Set(batch.map(({write}) => write.writeId)),
  });
  try {
    const results = await transport.pushItems(batch);
    records.runBatch(() => {
      for (const {item, write} of batch) {
        const result = results.get(item.id);
        if (!result) {
          throw new Error(`Push response has no result for item ${item.id}`);
        }
        if (result.status === 'acknowledged' && result.isRestored) {
          logRestoredItem(context, result.item);
        }
        applyResult(context, item.id, write.writeId, result);
      }
    });
  } finally {
    items.setSyncActivity({inFlightWriteIds: new Set()});
  }
}

function logRestoredItem({conflicts}: SyncContext, item: Item | null): void {
  if (item) {
    conflicts.add({outcome: 'restored', itemId: item.id, itemName: item.name});
  }
}

function markAsSent({records}: SyncContext, id: string): void {
  const record = records.get(id);
  if (isPendingRecord(record) && !record.pendingWrite.isSent) {
    records.write(updatePendingWrite(record, {isSent: true}));
  }
}

function applyResult(
  {records}: SyncContext,
  id: string,
  sentWriteId: string,
  result: WriteResult,
): void {
  const record = records.get(id);
  if (!isPendingRecord(record)) {
    return;
  }
  if (record.pendingWrite.writeId !== sentWriteId) {
    if (result.status === 'acknowledged') {
      records.write(rebaseOnSentWrite(record, sentWriteId));
    }
  } else if (result.status === 'rejected') {
    records.write(updatePendingWrite(record, {rejectionCode: result.code}));
  } else if (result.item) {
    records.write({id, item: result.item, pendingWrite: null});
  } else {
    records.remove(id);
  }
}

/**
 * For a record that changed while its request was in flight. The base is the
 * version that was sent and not the server's current one, which the user has not
 * seen: if they differ, the next push must be a conflict.
 */
function rebaseOnSentWrite(record: PendingRecord, sentWriteId: string) {
  return updatePendingWrite(record, {
    baseWriteId: sentWriteId,
    unacknowledgedWriteIds: [],
  });
}
