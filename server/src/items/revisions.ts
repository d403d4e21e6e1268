import {queryOne, type Transaction} from '../database/pool';
import {ApiError} from '../http/errors';
import {findStoredItems} from './repository';
import type {Item} from './schemas';

/**
 * Serializes changes to one user's items until the transaction ends, so that
 * revisions commit in order and a pull cannot skip one. Take it before any
 * other row lock.
 */
export async function lockOwner(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  const {rowCount} = await transaction.query(
    'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [ownerId],
  );
  if (rowCount === 0) {
    throw new ApiError('account_deleted');
  }
}

/** Returns the first of `count` consecutive revisions. */
export async function reserveRevisions(
  transaction: Transaction,
  ownerId: string,
  count: number,
): Promise<number> {
  const {lastRevision} = await queryOne<{lastRevision: number}>(
    transaction,
    'UPDATE users SET item_revision = item_revision + $2 WHERE id = $1 RETURNING item_revision::float8 AS "lastRevision"',
    [ownerId, count],
  );
  return lastRevision - count + 1;
}

/** Takes the lock of the item's owner, whoever that is, and returns the item. */
export async function lockItem(
  transaction: Transaction,
  itemId: string,
): Promise<Item | undefined> {
  await transaction.query(
    'SELECT FROM users WHERE id = (SELECT owner_id FROM items WHERE id = $1) FOR NO KEY UPDATE',
    [itemId],
  );
  const [item] = await findStoredItems(transaction, [itemId]);
  return item;
}

/**
 * Hides the item, or shows it again when `reason` is null. The owner's phones
 * pull the change; `updatedAt` and `writeId` stay. Call `lockItem` first.
 */
export async function setItemHidden(
  transaction: Transaction,
  item: Pick<Item, 'id' | 'ownerId'>,
  reason: Item['hiddenReason'],
): Promise<void> {
  const revision = await reserveRevisions(transaction, item.ownerId, 1);
  await transaction.query(
    'UPDATE items SET hidden = $2, hidden_reason = $3, revision = $4 WHERE id = $1',
    [item.id, reason !== null, reason, revision],
  );
}
