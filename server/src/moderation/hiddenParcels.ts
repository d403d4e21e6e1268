import type {ReportReason} from '@hotar/core';

import type {Queryable, Transaction} from '../database/pool';
import {setItemHidden} from '../items/revisions';
import type {Item} from '../items/schemas';

/** Keeps the reasons of the open reports for the owner. Call `lockItem` first. */
export async function hideParcel(
  transaction: Transaction,
  item: Item,
  hiddenReason: NonNullable<Item['hiddenReason']>,
): Promise<void> {
  await setItemHidden(transaction, item, hiddenReason);
  await transaction.query(
    `INSERT INTO hidden_parcels (item_id, report_reasons)
     VALUES ($1, ARRAY(SELECT DISTINCT reason FROM reports WHERE item_id = $1 AND status = 'open' ORDER BY reason))
     ON CONFLICT (item_id) DO UPDATE SET report_reasons = excluded.report_reasons, hidden_at = now()`,
    [item.id],
  );
}

/** Call `lockItem` first. */
export async function unhideParcel(
  transaction: Transaction,
  item: Item,
): Promise<void> {
  await setItemHidden(transaction, item, null);
  await transaction.query('DELETE FROM hidden_parcels WHERE item_id = $1', [
    item.id,
  ]);
}

/** Returns an empty list for a parcel that is not hidden. */
export async function listHidingReasons(
  database: Queryable,
  itemId: string,
): Promise<ReportReason[]> {
  const {rows} = await database.query<{reasons: ReportReason[]}>(
    'SELECT report_reasons AS reasons FROM hidden_parcels WHERE item_id = $1',
    [itemId],
  );
  return rows[0]?.reasons ?? [];
}
