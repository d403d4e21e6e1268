import type {Queryable} from '../database/pool';
import {ApiError} from '../http/errors';
import type {Delivery, DeliveryRecipient, DeliveryStatus} from './schemas';

const MAX_LISTED_DELIVERIES = 1000;

type DeliveryRow = Omit<
  Delivery,
  'status' | 'failureCode' | 'officeEmail' | 'createdAt' | 'sentAt'
> & {
  createdAt: Date;
  lastSentAt: Date | null;
};

// The applicant's copy is a courtesy and has no effect on the status.
const SELECT_DELIVERIES = `
  SELECT id, item_id AS "itemId", type, county_code AS "countyCode", city_name AS "cityName",
    created_at AS "createdAt", message, applicant_name AS "applicantName", masked_cnp AS cnp, phone,
    messages.recipients, messages.last_sent_at AS "lastSentAt"
  FROM deliveries
  JOIN delivery_contents ON delivery_contents.delivery_id = deliveries.id
  CROSS JOIN LATERAL (
    SELECT max(sent_at) AS last_sent_at, json_agg(json_build_object(
      'email', recipient,
      'status', CASE status WHEN 'sending' THEN 'queued' ELSE status END,
      'failureCode', failure_code
    ) ORDER BY seq) AS recipients
    FROM delivery_messages WHERE delivery_id = deliveries.id AND kind <> 'applicant_copy'
  ) AS messages`;

function combineStatuses(recipients: DeliveryRecipient[]): DeliveryStatus {
  const statuses = recipients.map(({status}) => status);
  if (statuses.includes('queued')) {
    return 'queued';
  }
  return statuses.includes('failed') ? 'failed' : 'sent';
}

function convertRow({lastSentAt, ...row}: DeliveryRow): Delivery {
  const status = combineStatuses(row.recipients);
  const failedRecipient = row.recipients.find(({failureCode}) => failureCode);
  return {
    ...row,
    status,
    failureCode:
      status === 'failed' ? (failedRecipient?.failureCode ?? null) : null,
    officeEmail:
      row.type === 'submission' ? (row.recipients[0]?.email ?? null) : null,
    createdAt: row.createdAt.toISOString(),
    sentAt: status === 'sent' ? (lastSentAt?.toISOString() ?? null) : null,
  };
}

export async function findDelivery(
  database: Queryable,
  userId: string,
  id: string,
): Promise<Delivery | undefined> {
  const {rows} = await database.query<DeliveryRow>(
    `${SELECT_DELIVERIES} WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
  return rows.map(convertRow)[0];
}

export async function getDelivery(
  database: Queryable,
  userId: string,
  id: string,
): Promise<Delivery> {
  const delivery = await findDelivery(database, userId, id);
  if (!delivery) {
    throw new ApiError('delivery_not_found');
  }
  return delivery;
}

export async function listDeliveries(
  database: Queryable,
  userId: string,
  itemId?: string,
): Promise<Delivery[]> {
  const {rows} = await database.query<DeliveryRow>(
    `${SELECT_DELIVERIES} WHERE user_id = $1 AND ($2::uuid IS NULL OR item_id = $2)
     ORDER BY created_at DESC LIMIT $3`,
    [userId, itemId, MAX_LISTED_DELIVERIES],
  );
  return rows.map(convertRow);
}
