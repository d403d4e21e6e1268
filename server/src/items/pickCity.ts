import {findCity} from '../cities/repository';
import {runInTransaction, type Pool} from '../database/pool';
import {ApiError} from '../http/errors';
import {getOwnedItem} from './repository';
import {lockOwner, reserveRevisions} from './revisions';
import type {Item} from './schemas';

/** A server-side change: it advances the revision and keeps `updatedAt` and `writeId`. */
export function pickItemCity(
  pool: Pool,
  ownerId: string,
  itemId: string,
  pick: {siruta: string; writeId: string},
): Promise<Item> {
  return runInTransaction(pool, async transaction => {
    await lockOwner(transaction, ownerId);
    const item = await getOwnedItem(transaction, ownerId, itemId);
    if (item.writeId !== pick.writeId) {
      throw new ApiError('item_changed');
    }
    const city = await findCity(transaction, pick.siruta);
    if (!city) {
      throw new ApiError('city_not_found');
    }
    if (item.siruta === city.siruta) {
      return item;
    }
    await transaction.query(
      `UPDATE items SET siruta = $2, city_name = $3, county_code = $4, is_city_picked = true, revision = $5
       WHERE id = $1`,
      [
        itemId,
        city.siruta,
        city.name,
        city.countyCode,
        await reserveRevisions(transaction, ownerId, 1),
      ],
    );
    return getOwnedItem(transaction, ownerId, itemId);
  });
}
