import {LIMITS} from '@hotar/core';
import {v4 as generateUuid} from 'uuid';

import type {ReasonCode} from '@/api/reasonCode';

import type {Item} from './item';

/** A save or deletion that the server has not acknowledged. */
export interface PendingWrite {
  writeId: string;
  /** The server version that the write was made from; `null` for a new item. */
  baseWriteId: string | null;
  /** Earlier writes of this phone that were sent and never answered. */
  unacknowledgedWriteIds: string[];
  writtenAt: string;
  /** Stored before the request leaves, because its response can be lost. */
  isSent: boolean;
  /** A rejected write is not sent again until the user retries or edits. */
  rejectionCode: ReasonCode | null;
}

/** One stored value: an item with its sync state. */
export interface ItemRecord {
  id: string;
  /** `null` while a deletion is pending. */
  item: Item | null;
  pendingWrite: PendingWrite | null;
}

export interface PendingRecord extends ItemRecord {
  pendingWrite: PendingWrite;
}

export function isPendingRecord(
  record: ItemRecord | undefined,
): record is PendingRecord {
  return record?.pendingWrite != null;
}

/** The write that follows `previous`, with a later time whatever `nowMs` is. */
export function createPendingWrite(
  previous: ItemRecord | undefined,
  nowMs: number,
): PendingWrite {
  const previousWrite = previous?.pendingWrite;
  const previousTime = previousWrite?.writtenAt ?? previous?.item?.updatedAt;
  const earliestMs = previousTime ? Date.parse(previousTime) + 1 : 0;
  return {
    writeId: generateUuid(),
    baseWriteId: previousWrite
      ? previousWrite.baseWriteId
      : (previous?.item?.writeId ?? null),
    unacknowledgedWriteIds: previousWrite ? getSentWriteIds(previousWrite) : [],
    writtenAt: new Date(Math.max(nowMs, earliestMs)).toISOString(),
    isSent: false,
    rejectionCode: null,
  };
}

export function isUnknownToServer(write: PendingWrite): boolean {
  return write.baseWriteId === null && getSentWriteIds(write).length === 0;
}

export function updatePendingWrite(
  record: PendingRecord,
  changes: Partial<PendingWrite>,
): PendingRecord {
  return {...record, pendingWrite: {...record.pendingWrite, ...changes}};
}

function getSentWriteIds(write: PendingWrite): string[] {
  return [
    ...write.unacknowledgedWriteIds,
    ...(write.isSent ? [write.writeId] : []),
  ].slice(-LIMITS.unacknowledgedWritesPerItem);
}
