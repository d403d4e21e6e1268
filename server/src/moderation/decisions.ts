import {LIMITS} from '@hotar/core';

import {runInTransaction, type Pool, type Transaction} from '../database/pool';
import {ApiError} from '../http/errors';
import {lockItem} from '../items/revisions';
import {
  closeOpenReports,
  countOpenReports,
  findReport,
  markReportDismissed,
} from '../reports/repository';
import {recordParcelAction} from './auditLog';
import {hideParcel, unhideParcel} from './hiddenParcels';

/**
 * Locks the reported item and returns it while the report is open. Returns null
 * when the report already has `outcome`, so a repeated request changes nothing.
 */
async function lockOpenReport(
  transaction: Transaction,
  reportId: string,
  outcome: 'dismissed' | 'actioned',
) {
  const unlockedReport = await findReport(transaction, reportId);
  const item =
    unlockedReport && (await lockItem(transaction, unlockedReport.itemId));
  // Another moderator may have closed the report while this one waited for the lock.
  const report = await findReport(transaction, reportId);
  if (!item || !report) {
    throw new ApiError('report_not_found');
  }
  if (report.status === outcome) {
    return null;
  }
  if (report.status !== 'open') {
    throw new ApiError('report_closed');
  }
  return item;
}

/** A parcel that reports hid is shown again once they fall below the threshold. */
export function dismissReport(
  pool: Pool,
  moderatorId: string,
  reportId: string,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const item = await lockOpenReport(transaction, reportId, 'dismissed');
    if (!item) {
      return;
    }
    await markReportDismissed(transaction, reportId);
    await recordParcelAction(
      transaction,
      moderatorId,
      'dismiss_report',
      item.id,
    );
    const openCount = await countOpenReports(transaction, item.id);
    if (
      item.hiddenReason === 'reports' &&
      openCount < LIMITS.reportsToHideParcel
    ) {
      await unhideParcel(transaction, item);
      await recordParcelAction(
        transaction,
        moderatorId,
        'restore_parcel',
        item.id,
      );
    }
  });
}

/** Closes every open report on the parcel. */
export function hideReportedParcel(
  pool: Pool,
  moderatorId: string,
  reportId: string,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const item = await lockOpenReport(transaction, reportId, 'actioned');
    if (!item) {
      return;
    }
    await hideParcel(transaction, item, 'moderator');
    await closeOpenReports(transaction, item.id, 'actioned');
    await recordParcelAction(transaction, moderatorId, 'hide_parcel', item.id);
  });
}

/** Dismisses the open reports too, or the next report would hide the parcel again. */
export function restoreParcel(
  pool: Pool,
  moderatorId: string,
  itemId: string,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const item = await lockItem(transaction, itemId);
    if (!item?.hidden) {
      throw new ApiError('parcel_not_hidden');
    }
    await unhideParcel(transaction, item);
    await closeOpenReports(transaction, item.id, 'dismissed');
    await recordParcelAction(
      transaction,
      moderatorId,
      'restore_parcel',
      item.id,
    );
  });
}
