import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';

import type {StoredDeletion, StoredItem} from './repository';

/** What the server holds for one ID: an item, a tombstone or neither. */
export interface ItemState {
  item?: StoredItem;
  deletion?: StoredDeletion;
}

export interface Resolution {
  status: 'applied' | 'superseded';
  /** The version to store; absent when the stored state stays. */
  item?: StoredItem;
  /** The losing content, to store as a new item. */
  conflictCopy?: StoredItem;
}

const CONTENT_FIELDS = [
  'kind',
  'name',
  'note',
  'landUse',
  'ownerNames',
  'blockNumber',
  'plotNumber',
  'cadastralNumber',
  'deedAreaM2',
  'vertices',
  'siruta',
] as const;

function hasSameContent(first: StoredItem, second: StoredItem): boolean {
  return CONTENT_FIELDS.every(field =>
    isDeepStrictEqual(first[field], second[field]),
  );
}

/** Replaces a future time with the server's, so that a wrong clock cannot win later conflicts. */
export function clampTimestamp(timestamp: string, now: Date): string {
  return new Date(Math.min(Date.parse(timestamp), now.getTime())).toISOString();
}

/** Returns `timestamp`, moved to 1 ms after `previousTimestamp` when it is not later. */
export function advanceTimestamp(
  timestamp: string,
  previousTimestamp: string,
): string {
  return new Date(
    Math.max(Date.parse(timestamp), Date.parse(previousTimestamp) + 1),
  ).toISOString();
}

/**
 * The new `writeId` lets the server recognize a later write from a phone that
 * still has the public version, which would otherwise publish it again.
 */
function makePrivate(item: StoredItem): StoredItem {
  return item.visibility === 'private'
    ? item
    : {...item, visibility: 'private', writeId: randomUUID()};
}

function createConflictCopy(loser: StoredItem): StoredItem {
  const writeId = randomUUID();
  return {
    ...loser,
    id: randomUUID(),
    writeId,
    contentWriteId: writeId,
    conflictOfId: loser.id,
    visibility: 'private',
  };
}

function resolveConflict(
  current: StoredItem,
  incoming: StoredItem,
): Resolution {
  const isIncomingLater = incoming.updatedAt > current.updatedAt;
  const [winner, loser] = isIncomingLater
    ? [incoming, current]
    : [current, incoming];
  const item = loser.visibility === 'private' ? makePrivate(winner) : winner;
  return {
    status: isIncomingLater ? 'applied' : 'superseded',
    item: item === current ? undefined : item,
    conflictCopy: hasSameContent(winner, loser)
      ? undefined
      : createConflictCopy(loser),
  };
}

/** `ancestorWriteIds` are the versions that the phone had in view when it saved `incoming`. */
export function resolveWrite(
  {item: current, deletion}: ItemState,
  incoming: StoredItem,
  ancestorWriteIds: string[],
): Resolution {
  if (deletion) {
    return incoming.updatedAt > deletion.deletedAt
      ? {status: 'applied', item: makePrivate(incoming)}
      : {status: 'superseded', conflictCopy: createConflictCopy(incoming)};
  }
  if (!current) {
    return {status: 'applied', item: incoming};
  }
  const successor = {
    ...incoming,
    updatedAt: advanceTimestamp(incoming.updatedAt, current.updatedAt),
  };
  if (ancestorWriteIds.includes(current.writeId)) {
    return {status: 'applied', item: successor};
  }
  if (ancestorWriteIds.includes(current.contentWriteId)) {
    return {status: 'applied', item: makePrivate(successor)};
  }
  return resolveConflict(current, incoming);
}

/** The item is to be deleted when the status is `applied`. */
export function resolveDeletion(
  current: StoredItem,
  deletedAt: string,
  ancestorWriteIds: string[],
): Resolution {
  if (
    ancestorWriteIds.includes(current.writeId) ||
    ancestorWriteIds.includes(current.contentWriteId)
  ) {
    return {status: 'applied'};
  }
  if (deletedAt > current.updatedAt) {
    return {status: 'applied', conflictCopy: createConflictCopy(current)};
  }
  return {
    status: 'superseded',
    item: current.visibility === 'public' ? makePrivate(current) : undefined,
  };
}
