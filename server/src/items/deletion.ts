import {randomUUID} from 'node:crypto';

import {runInTransaction, type Pool} from '../database/pool';
import {ApiError} from '../http/errors';
import {ChangeSet} from './changeSet';
import {advanceTimestamp, clampTimestamp, resolveDeletion} from './conflicts';
import type {StoredItem} from './repository';
import type {DeletionRequest, WriteResult} from './schemas';

function applyDeletion(
  changeSet: ChangeSet,
  current: StoredItem,
  request: DeletionRequest,
): void {
  const {baseWriteId, unacknowledgedWriteIds = []} = request;
  const now = new Date();
  const deletedAt = clampTimestamp(request.deletedAt ?? now.toISOString(), now);
  const ancestorWriteIds = [baseWriteId, ...unacknowledgedWriteIds].filter(
    writeId => writeId !== undefined,
  );
  const isUnconditional =
    request.deletedAt === undefined && ancestorWriteIds.length === 0;

  const resolution = resolveDeletion(
    current,
    deletedAt,
    isUnconditional ? [current.writeId] : ancestorWriteIds,
  );
  changeSet.applyResolution(resolution);
  if (resolution.status === 'applied') {
    changeSet.deleteItem(
      current.id,
      advanceTimestamp(deletedAt, current.updatedAt),
    );
  }
}

export async function deleteItem(
  pool: Pool,
  ownerId: string,
  itemId: string,
  request: DeletionRequest,
): Promise<WriteResult> {
  const {writeId = randomUUID(), unacknowledgedWriteIds = []} = request;

  const {isKnown, item} = await runInTransaction(pool, async transaction => {
    const changeSet = await ChangeSet.load(transaction, ownerId, [
      {itemId, writeId},
    ]);
    const state = changeSet.getState(itemId);
    if (state?.item && !changeSet.isWriteRecorded({itemId, writeId})) {
      applyDeletion(changeSet, state.item, request);
    }
    // Recorded for an unknown ID too: its creation may still be in flight and must not take effect.
    changeSet.recordWrites(itemId, [writeId, ...unacknowledgedWriteIds]);
    await changeSet.save();
    return {
      isKnown: Boolean(state?.item ?? state?.deletion),
      item: changeSet.getItem(itemId),
    };
  });

  if (!isKnown) {
    throw new ApiError('item_not_found');
  }
  return {id: itemId, status: item ? 'superseded' : 'applied', item};
}
