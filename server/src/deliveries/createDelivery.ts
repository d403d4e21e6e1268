import {LIMITS, type Language} from '@hotar/core';

import type {SessionUser} from '../auth/sessions';
import type {Context} from '../context';
import {queryOne, runInTransaction, type Transaction} from '../database/pool';
import {ApiError, type ErrorCode} from '../http/errors';
import {getOwnedItem} from '../items/repository';
import {lockOwner} from '../items/revisions';
import type {Item} from '../items/schemas';
import {findDelivery, getDelivery} from './history';
import {enqueueMessage, type MessageKind} from './messages';
import type {Delivery, DeliveryType} from './schemas';

export interface DeliveryRequest {
  id: string;
  type: DeliveryType;
  user: SessionUser;
  itemId: string;
  writeId: string;
  language: Language;
}

/** What a delivery type adds to the request. */
export interface DeliveryDetails {
  recipients: string[];
  message?: string;
  applicant?: {name?: string; phone?: string; postalAddress?: string};
  cnp?: {encrypted: Buffer; masked: string};
  consent?: {version: number; givenAt?: string};
}

interface TypeRules {
  messageKind: MessageKind;
  dailyLimit: number;
  isLimitPerItem: boolean;
  limitErrorCode: ErrorCode;
}

const TYPE_RULES: Record<DeliveryType, TypeRules> = {
  share: {
    messageKind: 'share',
    dailyLimit: LIMITS.sharesPerDay,
    isLimitPerItem: false,
    limitErrorCode: 'share_limit_reached',
  },
  submission: {
    messageKind: 'office',
    dailyLimit: LIMITS.submissionsPerParcelPerDay,
    isLimitPerItem: true,
    limitErrorCode: 'submission_limit_reached',
  },
  pdf: {
    messageKind: 'pdf',
    dailyLimit: LIMITS.mailedPdfsPerDay,
    isLimitPerItem: false,
    limitErrorCode: 'pdf_limit_reached',
  },
};

async function checkDailyLimit(
  transaction: Transaction,
  {type, user, itemId}: DeliveryRequest,
): Promise<void> {
  const {dailyLimit, isLimitPerItem, limitErrorCode} = TYPE_RULES[type];
  const {deliveryCount, retryAfterSeconds} = await queryOne<{
    deliveryCount: number;
    retryAfterSeconds: number | null;
  }>(
    transaction,
    `SELECT count(*)::int AS "deliveryCount",
       ceil(extract(epoch FROM min(created_at) + interval '24 hours' - now()))::int AS "retryAfterSeconds"
     FROM deliveries
     WHERE user_id = $1 AND type = $2 AND ($3::uuid IS NULL OR item_id = $3)
       AND created_at > now() - interval '24 hours'`,
    [user.id, type, isLimitPerItem ? itemId : null],
  );
  if (deliveryCount >= dailyLimit) {
    throw new ApiError(limitErrorCode, undefined, {
      'Retry-After': String(retryAfterSeconds),
    });
  }
}

async function insertDelivery(
  transaction: Transaction,
  {id, type, user, language}: DeliveryRequest,
  item: Item,
  {message, applicant, cnp, consent}: DeliveryDetails,
): Promise<void> {
  const city = type === 'submission' ? item : undefined;
  const {rowCount} = await transaction.query(
    `INSERT INTO deliveries (id, type, user_id, item_id, siruta, county_code, city_name)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
    [
      id,
      type,
      user.id,
      item.id,
      city?.siruta,
      city?.countyCode,
      city?.cityName,
    ],
  );
  if (rowCount === 0) {
    throw new ApiError('delivery_id_taken');
  }
  // least() ignores NULL, so a missing or future consent time becomes now().
  await transaction.query(
    `INSERT INTO delivery_contents (delivery_id, item_snapshot, language, sender_email, message, applicant_name,
       phone, postal_address, encrypted_cnp, masked_cnp, consent_version, consented_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11,
       CASE WHEN $11::int IS NOT NULL THEN least($12::timestamptz, now()) END)`,
    [
      id,
      item,
      language,
      user.email,
      message,
      applicant?.name,
      applicant?.phone,
      applicant?.postalAddress,
      cnp?.encrypted,
      cnp?.masked,
      consent?.version,
      consent?.givenAt,
    ],
  );
}

/**
 * Stores a delivery with its mail jobs in one transaction, or returns the one
 * that `request.id` already names. `getDetails` may throw to refuse the item.
 */
export function createDelivery(
  {pool, mailQueue}: Context,
  request: DeliveryRequest,
  getDetails: (
    item: Item,
    transaction: Transaction,
  ) => DeliveryDetails | Promise<DeliveryDetails>,
): Promise<Delivery> {
  const {id, type, user, itemId, writeId} = request;
  return runInTransaction(pool, async transaction => {
    await lockOwner(transaction, user.id);
    const storedDelivery = await findDelivery(transaction, user.id, id);
    if (storedDelivery?.itemId === itemId && storedDelivery.type === type) {
      return storedDelivery;
    }

    const item = await getOwnedItem(transaction, user.id, itemId);
    if (item.writeId !== writeId) {
      throw new ApiError('item_changed');
    }
    const details = await getDetails(item, transaction);
    await checkDailyLimit(transaction, request);

    await insertDelivery(transaction, request, item, details);
    for (const recipient of new Set(details.recipients)) {
      await enqueueMessage(transaction, mailQueue, {
        deliveryId: id,
        kind: TYPE_RULES[type].messageKind,
        recipient,
      });
    }
    return getDelivery(transaction, user.id, id);
  });
}
