import {queryOne, type Queryable, type Transaction} from '../database/pool';
import {formatTimestampColumn} from '../database/sql';
import type {NewReport, Report} from './schemas';

export const REPORT_COLUMNS = `id, item_id AS "itemId", reason, text, status,
  ${formatTimestampColumn('created_at')} AS "createdAt"`;

/** Returns undefined when the reporter has already reported the item. */
export async function insertReport(
  transaction: Transaction,
  reporterId: string,
  {itemId, reason, text}: NewReport,
): Promise<Report | undefined> {
  const {rows} = await transaction.query<Report>(
    `INSERT INTO reports (item_id, reporter_id, reason, text) VALUES ($1, $2, $3, $4)
     ON CONFLICT (item_id, reporter_id) DO NOTHING RETURNING ${REPORT_COLUMNS}`,
    [itemId, reporterId, reason, text],
  );
  return rows[0];
}

export async function findReport(
  database: Queryable,
  reportId: string,
): Promise<Report | undefined> {
  const {rows} = await database.query<Report>(
    `SELECT ${REPORT_COLUMNS} FROM reports WHERE id = $1`,
    [reportId],
  );
  return rows[0];
}

export async function countOpenReports(
  database: Queryable,
  itemId: string,
): Promise<number> {
  const {reportCount} = await queryOne<{reportCount: number}>(
    database,
    `SELECT count(*)::int AS "reportCount" FROM reports WHERE item_id = $1 AND status = 'open'`,
    [itemId],
  );
  return reportCount;
}

export async function countReportsOfLastDay(
  database: Queryable,
  reporterId: string,
): Promise<number> {
  const {reportCount} = await queryOne<{reportCount: number}>(
    database,
    `SELECT count(*)::int AS "reportCount" FROM reports
     WHERE reporter_id = $1 AND created_at > now() - interval '24 hours'`,
    [reporterId],
  );
  return reportCount;
}

export async function markReportDismissed(
  transaction: Transaction,
  reportId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE reports SET status = 'dismissed' WHERE id = $1`,
    [reportId],
  );
}

export async function closeOpenReports(
  transaction: Transaction,
  itemId: string,
  status: 'dismissed' | 'actioned',
): Promise<void> {
  await transaction.query(
    `UPDATE reports SET status = $2 WHERE item_id = $1 AND status = 'open'`,
    [itemId, status],
  );
}
