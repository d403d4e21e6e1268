import {LIMITS} from '@hotar/core';

import type {Context} from '../context';
import {runInTransaction} from '../database/pool';
import {ApiError} from '../http/errors';
import {lockItem} from '../items/revisions';
import {enqueueParcelHiddenMail} from '../mail/moderatorNotices';
import {recordParcelAction} from '../moderation/auditLog';
import {hideParcel} from '../moderation/hiddenParcels';
import {
  countOpenReports,
  countReportsOfLastDay,
  insertReport,
} from './repository';
import type {NewReport, Report} from './schemas';

/** The item's lock serializes concurrent reports, so exactly one of them reaches the threshold. */
export function createReport(
  {pool, mailQueue}: Context,
  reporterId: string,
  newReport: NewReport,
): Promise<Report> {
  return runInTransaction(pool, async transaction => {
    const item = await lockItem(transaction, newReport.itemId);
    if (item?.ownerId === reporterId) {
      throw new ApiError('own_item_report');
    }
    if (item?.visibility !== 'public' || item.hidden) {
      throw new ApiError('parcel_not_public');
    }
    const report = await insertReport(transaction, reporterId, newReport);
    if (!report) {
      throw new ApiError('already_reported');
    }
    const dailyCount = await countReportsOfLastDay(transaction, reporterId);
    if (dailyCount > LIMITS.reportsPerDay) {
      throw new ApiError('report_limit_reached');
    }

    const openCount = await countOpenReports(transaction, item.id);
    if (openCount >= LIMITS.reportsToHideParcel) {
      await hideParcel(transaction, item, 'reports');
      await recordParcelAction(transaction, null, 'hide_parcel', item.id);
      await enqueueParcelHiddenMail(transaction, mailQueue, item.id);
    }
    return report;
  });
}
