import type {ReasonCode} from '@/api/reasonCode';
import type {Delivery, DeliveryFailureCode} from '@/generated';

import {compareByCreationDescending} from './deliveryLog';
import {DAILY_LIMIT_CODES} from './outbox';
import type {OutboxEntry} from './outboxEntry';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A share, submission or mailed PDF, whether it is in the outbox or on the server. */
export interface DeliveryRecord extends Pick<
  Delivery,
  | 'id'
  | 'itemId'
  | 'type'
  | 'status'
  | 'recipients'
  | 'cityName'
  | 'countyCode'
  | 'createdAt'
  | 'sentAt'
> {
  failureCode: ReasonCode | DeliveryFailureCode | null;
  /** Set while the request is only on this phone. */
  outboxEntry: OutboxEntry | null;
}

/** `review` and `pdf` open the request's form again. */
export type Recovery = 'retry' | 'review' | 'pdf';

function convertEntry(entry: OutboxEntry): DeliveryRecord {
  const {id, itemId, request, cityName, countyCode, createdAt, failureCode} =
    entry;
  const status = failureCode ? 'failed' : 'queued';
  const emails = request.type === 'share' ? request.fields.recipients : [];
  return {
    id,
    itemId,
    type: request.type,
    status,
    failureCode,
    recipients: emails.map(email => ({email, status, failureCode: null})),
    cityName,
    countyCode,
    createdAt,
    sentAt: null,
    outboxEntry: entry,
  };
}

/** Newest first. After a lost response both lists hold an ID, and the server's state counts. */
export function buildDeliveryHistory(
  entries: readonly OutboxEntry[],
  deliveries: readonly Delivery[],
): DeliveryRecord[] {
  const records = [
    ...entries.map(convertEntry),
    ...deliveries.map(delivery => ({...delivery, outboxEntry: null})),
  ];
  const byId = new Map(records.map(record => [record.id, record]));
  return [...byId.values()].sort(compareByCreationDescending);
}

export function getRecovery({
  failureCode,
  outboxEntry,
}: DeliveryRecord): Recovery {
  if (failureCode === 'no_office_address') {
    return 'pdf';
  }
  const refusalCode = outboxEntry?.failureCode;
  return refusalCode && !DAILY_LIMIT_CODES.includes(refusalCode)
    ? 'review'
    : 'retry';
}

/** Counts the records of `type` that the server's 24-hour limit applies to. */
export function countRecentDeliveries(
  history: readonly DeliveryRecord[],
  type: DeliveryRecord['type'],
  nowMs: number,
): number {
  return history.filter(
    record =>
      record.type === type &&
      !record.outboxEntry?.failureCode &&
      // The absolute value keeps a phone whose clock is behind from being blocked for good.
      Math.abs(nowMs - Date.parse(record.createdAt)) < DAY_MS,
  ).length;
}
