import {queryOne, type Queryable, type Transaction} from '../database/pool';
import {formatTimestampColumn} from '../database/sql';
import {ApiError} from '../http/errors';
import {formatWkt} from './geometry';
import type {Item, ItemDeletion} from './schemas';

export interface StoredItem extends Item {
  /** The write that supplied the content; see the `items` table. */
  contentWriteId: string;
}

export interface StoredDeletion extends ItemDeletion {
  ownerId: string;
  hiddenReason: Item['hiddenReason'];
}

// The driver returns bigint as text, and a revision is exact as a double.
const ITEM_COLUMNS = `id, owner_id AS "ownerId", revision::float8 AS revision, write_id AS "writeId",
  conflict_of_id AS "conflictOfId", kind, name, note, land_use AS "landUse", owner_names AS "ownerNames",
  block_number AS "blockNumber", plot_number AS "plotNumber", cadastral_number AS "cadastralNumber",
  deed_area_m2 AS "deedAreaM2", vertices, area_m2 AS "areaM2", perimeter_m AS "perimeterM",
  county_code AS "countyCode", city_name AS "cityName", siruta, is_city_picked AS "isCityPicked",
  visibility, hidden, hidden_reason AS "hiddenReason", ${formatTimestampColumn('updated_at')} AS "updatedAt"`;

const DELETION_COLUMNS = `id, revision::float8 AS revision, ${formatTimestampColumn('deleted_at')} AS "deletedAt"`;

/** Another user's item is reported exactly like a missing one. */
export async function getOwnedItem(
  database: Queryable,
  ownerId: string,
  itemId: string,
): Promise<Item> {
  const {rows} = await database.query<Item>(
    `SELECT ${ITEM_COLUMNS} FROM items WHERE id = $1 AND owner_id = $2`,
    [itemId, ownerId],
  );
  if (!rows[0]) {
    throw new ApiError('item_not_found');
  }
  return rows[0];
}

/** Returns the items of any owner. */
export async function findStoredItems(
  database: Queryable,
  itemIds: string[],
): Promise<StoredItem[]> {
  const {rows} = await database.query<StoredItem>(
    `SELECT ${ITEM_COLUMNS}, content_write_id AS "contentWriteId" FROM items WHERE id = ANY($1)`,
    [itemIds],
  );
  return rows;
}

/** Returns the tombstones of any owner. */
export async function findStoredDeletions(
  database: Queryable,
  itemIds: string[],
): Promise<StoredDeletion[]> {
  const {rows} = await database.query<StoredDeletion>(
    `SELECT ${DELETION_COLUMNS}, owner_id AS "ownerId", hidden_reason AS "hiddenReason"
     FROM item_deletions WHERE id = ANY($1)`,
    [itemIds],
  );
  return rows;
}

export async function countItems(
  database: Queryable,
  ownerId: string,
): Promise<number> {
  const {itemCount} = await queryOne<{itemCount: number}>(
    database,
    'SELECT count(*)::int AS "itemCount" FROM items WHERE owner_id = $1',
    [ownerId],
  );
  return itemCount;
}

/** Returns the changes with `afterRevision < revision <= lastRevision`. */
export async function listChanges(
  database: Queryable,
  ownerId: string,
  afterRevision: number,
  lastRevision: number,
) {
  const filter =
    'WHERE owner_id = $1 AND revision > $2 AND revision <= $3 ORDER BY revision';
  const values = [ownerId, afterRevision, lastRevision];
  const items = await database.query<Item>(
    `SELECT ${ITEM_COLUMNS} FROM items ${filter}`,
    values,
  );
  const deletions = await database.query<ItemDeletion>(
    `SELECT ${DELETION_COLUMNS} FROM item_deletions ${filter}`,
    values,
  );
  return {items: items.rows, deletions: deletions.rows};
}

export async function listChangeSizes(
  database: Queryable,
  ownerId: string,
  afterRevision: number,
  limit: number,
) {
  const filter =
    'WHERE owner_id = $1 AND revision > $2 ORDER BY revision LIMIT $3';
  const {rows} = await database.query<{revision: number; vertexCount: number}>(
    `SELECT revision::float8, vertex_count AS "vertexCount"
     FROM ((SELECT revision, vertex_count FROM items ${filter})
           UNION ALL (SELECT revision, 0 FROM item_deletions ${filter})) AS changes
     ORDER BY revision LIMIT $3`,
    [ownerId, afterRevision, limit],
  );
  return rows;
}

/** Stores all `items` in one statement and removes their tombstones. It writes `hidden` to new rows only. */
export async function upsertItems(
  transaction: Transaction,
  items: StoredItem[],
): Promise<void> {
  const records = items.map(item => ({...item, wkt: formatWkt(item.vertices)}));
  const {rowCount} = await transaction.query(
    `INSERT INTO items (id, owner_id, revision, write_id, content_write_id, conflict_of_id, kind, name, note,
       land_use, owner_names, block_number, plot_number, cadastral_number, deed_area_m2, vertices, geometry,
       area_m2, perimeter_m, county_code, city_name, siruta, is_city_picked, visibility, updated_at,
       hidden, hidden_reason)
     SELECT id, "ownerId", revision, "writeId", "contentWriteId", "conflictOfId", kind, name, note,
       "landUse", "ownerNames", "blockNumber", "plotNumber", "cadastralNumber", "deedAreaM2", vertices,
       ST_GeomFromText(wkt, 4326), "areaM2", "perimeterM", "countyCode", "cityName", siruta, "isCityPicked",
       visibility, "updatedAt", hidden, "hiddenReason"
     FROM jsonb_to_recordset($1) AS record (id uuid, "ownerId" uuid, revision bigint, "writeId" uuid,
       "contentWriteId" uuid, "conflictOfId" uuid, kind text, name text, note text, "landUse" text,
       "ownerNames" text, "blockNumber" text, "plotNumber" text, "cadastralNumber" text, "deedAreaM2" float8,
       vertices jsonb, wkt text, "areaM2" float8, "perimeterM" float8, "countyCode" text, "cityName" text,
       siruta text, "isCityPicked" boolean, visibility text, "updatedAt" timestamptz, hidden boolean,
       "hiddenReason" text)
     ON CONFLICT (id) DO UPDATE SET
       revision = excluded.revision, write_id = excluded.write_id, content_write_id = excluded.content_write_id,
       conflict_of_id = excluded.conflict_of_id, kind = excluded.kind, name = excluded.name, note = excluded.note,
       land_use = excluded.land_use, owner_names = excluded.owner_names, block_number = excluded.block_number,
       plot_number = excluded.plot_number, cadastral_number = excluded.cadastral_number,
       deed_area_m2 = excluded.deed_area_m2, vertices = excluded.vertices, geometry = excluded.geometry,
       area_m2 = excluded.area_m2, perimeter_m = excluded.perimeter_m, county_code = excluded.county_code,
       city_name = excluded.city_name, siruta = excluded.siruta, is_city_picked = excluded.is_city_picked,
       visibility = excluded.visibility, updated_at = excluded.updated_at
     WHERE items.owner_id = excluded.owner_id`,
    [JSON.stringify(records)],
  );
  // A row is skipped when another account created the same ID concurrently.
  if (rowCount !== items.length) {
    throw new ApiError('item_not_found');
  }
  await transaction.query('DELETE FROM item_deletions WHERE id = ANY($1)', [
    items.map(item => item.id),
  ]);
}

export async function replaceItemWithDeletion(
  transaction: Transaction,
  deletion: StoredDeletion,
): Promise<void> {
  await transaction.query('DELETE FROM items WHERE id = $1', [deletion.id]);
  await transaction.query(
    'INSERT INTO item_deletions (id, owner_id, revision, deleted_at, hidden_reason) VALUES ($1, $2, $3, $4, $5)',
    [
      deletion.id,
      deletion.ownerId,
      deletion.revision,
      deletion.deletedAt,
      deletion.hiddenReason,
    ],
  );
}

export interface WriteKey {
  itemId: string;
  writeId: string;
}

/** Returns the `keys` that were recorded before. */
export async function findRecordedWrites(
  database: Queryable,
  ownerId: string,
  keys: WriteKey[],
): Promise<WriteKey[]> {
  const {rows} = await database.query<WriteKey>(
    `SELECT item_id AS "itemId", write_id AS "writeId"
     FROM unnest($2::uuid[], $3::uuid[]) AS keys (item_id, write_id),
       LATERAL (SELECT FROM item_writes
                WHERE owner_id = $1 AND item_id = keys.item_id AND write_id = keys.write_id LIMIT 1) AS recorded`,
    [ownerId, keys.map(key => key.itemId), keys.map(key => key.writeId)],
  );
  return rows;
}

export async function recordWrites(
  transaction: Transaction,
  ownerId: string,
  keys: WriteKey[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO item_writes (owner_id, item_id, write_id)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[]) ON CONFLICT DO NOTHING`,
    [ownerId, keys.map(key => key.itemId), keys.map(key => key.writeId)],
  );
}
