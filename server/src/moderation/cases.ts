import type {Queryable} from '../database/pool';
import {formatTimestampColumn} from '../database/sql';
import {createPage, PAGE_QUERY_LIMIT, type Page} from '../http/paging';
import {REPORT_COLUMNS} from '../reports/repository';
import type {ModerationCase} from './schemas';

/** A moderator gets the public fields only, and none of them for a private parcel. */
const SELECT_CASES = `SELECT items.id AS "itemId",
    CASE WHEN items.visibility = 'public' THEN serialize_public_parcel(items) END AS parcel,
    items.hidden_reason AS "hiddenReason", ${formatTimestampColumn('hidden_at')} AS "hiddenAt",
    coalesce(report_reasons, '{}') AS "hidingReasons",
    (SELECT coalesce(json_agg(report ORDER BY report."createdAt"), '[]')
     FROM (SELECT ${REPORT_COLUMNS} FROM reports WHERE item_id = items.id AND status = 'open') AS report
    ) AS reports
  FROM items LEFT JOIN hidden_parcels ON hidden_parcels.item_id = items.id`;

/** Lists the parcels that reports hid first, because their owners are waiting; then the oldest report first. */
export async function listReportedParcels(
  database: Queryable,
  offset: number,
): Promise<Page<ModerationCase>> {
  const {rows} = await database.query<ModerationCase>(
    `${SELECT_CASES}
     JOIN (SELECT item_id, min(created_at) AS first_reported_at
           FROM reports WHERE status = 'open' GROUP BY item_id) AS reported ON reported.item_id = items.id
     ORDER BY items.hidden DESC, first_reported_at, items.id LIMIT $1 OFFSET $2`,
    [PAGE_QUERY_LIMIT, offset],
  );
  return createPage(rows, offset);
}

/** Lists the most recently hidden parcel first. */
export async function listHiddenParcels(
  database: Queryable,
  offset: number,
): Promise<Page<ModerationCase>> {
  const {rows} = await database.query<ModerationCase>(
    `${SELECT_CASES} WHERE hidden_at IS NOT NULL
     ORDER BY hidden_at DESC, items.id LIMIT $1 OFFSET $2`,
    [PAGE_QUERY_LIMIT, offset],
  );
  return createPage(rows, offset);
}

/** Returns undefined for a parcel that is neither hidden nor under an open report. */
export async function findCase(
  database: Queryable,
  itemId: string,
): Promise<ModerationCase | undefined> {
  const {rows} = await database.query<ModerationCase>(
    `${SELECT_CASES} WHERE items.id = $1
       AND (items.hidden OR EXISTS (SELECT FROM reports WHERE item_id = $1 AND status = 'open'))`,
    [itemId],
  );
  return rows[0];
}
