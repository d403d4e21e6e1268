import type {ExportItem} from '@hotar/core';

import type {Queryable} from '../database/pool';
import {ApiError} from '../http/errors';

/** The version of an item that documents are rendered from. Deliveries store it as JSON. */
export interface ItemSnapshot extends ExportItem {
  writeId: string;
  siruta: string | null;
}

export async function getItemSnapshot(
  database: Queryable,
  ownerId: string,
  itemId: string,
): Promise<ItemSnapshot> {
  const {rows} = await database.query<ItemSnapshot>(
    `SELECT id, write_id AS "writeId", kind, name, note, land_use AS "landUse", owner_names AS "ownerNames",
       block_number AS "blockNumber", plot_number AS "plotNumber", cadastral_number AS "cadastralNumber",
       deed_area_m2 AS "deedAreaM2", county_code AS "countyCode", city_name AS "cityName", siruta, vertices
     FROM items WHERE id = $1 AND owner_id = $2`,
    [itemId, ownerId],
  );
  if (!rows[0]) {
    throw new ApiError('item_not_found');
  }
  return rows[0];
}
