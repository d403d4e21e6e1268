import type {Language} from '@hotar/core';

import {queryOne, type Queryable, type Transaction} from '../database/pool';
import type {Item} from '../items/schemas';
import type {MailQueue} from '../mail/mailQueue';
import type {DeliveryFailureCode} from './schemas';

export type MessageKind = 'share' | 'office' | 'applicant_copy' | 'pdf';

/** A queued message with everything that rendering it needs. */
export interface PendingMessage {
  id: string;
  deliveryId: string;
  kind: MessageKind;
  recipient: string;
  createdAt: Date;
  language: Language;
  item: Item;
  userId: string;
  /** The account's current address and display name. */
  userEmail: string;
  userName: string;
  message: string | null;
  applicantName: string | null;
  phone: string | null;
  postalAddress: string | null;
  encryptedCnp: Buffer | null;
  maskedCnp: string | null;
  /** The address in the message to the office; null unless the delivery is a submission. */
  officeEmail: string | null;
}

export async function enqueueMessage(
  transaction: Transaction,
  mailQueue: MailQueue,
  {
    deliveryId,
    kind,
    recipient,
  }: Pick<PendingMessage, 'deliveryId' | 'kind' | 'recipient'>,
): Promise<void> {
  const {id} = await queryOne<{id: string}>(
    transaction,
    'INSERT INTO delivery_messages (delivery_id, kind, recipient) VALUES ($1, $2, $3) RETURNING id',
    [deliveryId, kind, recipient],
  );
  await mailQueue.enqueue(transaction, 'delivery', id);
}

/** Messages that the SMTP server accepted are left alone. */
export async function requeueFailedMessages(
  transaction: Transaction,
  mailQueue: MailQueue,
  deliveryId: string,
): Promise<void> {
  const {rows} = await transaction.query<{id: string}>(
    `UPDATE delivery_messages SET status = 'queued', failure_code = NULL
     WHERE delivery_id = $1 AND status = 'failed' RETURNING id`,
    [deliveryId],
  );
  for (const {id} of rows) {
    await mailQueue.enqueue(transaction, 'delivery', id);
  }
}

export async function findPendingMessage(
  database: Queryable,
  id: string,
): Promise<PendingMessage | undefined> {
  const {rows} = await database.query<PendingMessage>(
    `SELECT messages.id, deliveries.id AS "deliveryId", kind, recipient, deliveries.created_at AS "createdAt",
       contents.language, item_snapshot AS item, user_id AS "userId", users.email AS "userEmail",
       display_name AS "userName", message, applicant_name AS "applicantName", phone,
       postal_address AS "postalAddress", encrypted_cnp AS "encryptedCnp", masked_cnp AS "maskedCnp",
       (SELECT recipient FROM delivery_messages WHERE delivery_id = deliveries.id AND kind = 'office') AS "officeEmail"
     FROM delivery_messages AS messages
     JOIN deliveries ON deliveries.id = messages.delivery_id
     JOIN delivery_contents AS contents ON contents.delivery_id = deliveries.id
     JOIN users ON users.id = deliveries.user_id
     WHERE messages.id = $1 AND status = 'queued'`,
    [id],
  );
  return rows[0];
}

/** Returns false when the message was cancelled or another worker claimed it. */
export async function claimMessage(
  database: Queryable,
  message: PendingMessage,
  recipient: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    `WITH claimed AS (
       UPDATE delivery_messages SET status = 'sending', recipient = $2
       WHERE id = $1 AND status = 'queued' RETURNING delivery_id
     )
     UPDATE delivery_contents SET sender_email = $3 FROM claimed
     WHERE delivery_contents.delivery_id = claimed.delivery_id`,
    [message.id, recipient, message.userEmail],
  );
  return rowCount === 1;
}

export async function releaseMessage(
  database: Queryable,
  id: string,
): Promise<void> {
  await database.query(
    `UPDATE delivery_messages SET status = 'queued' WHERE id = $1 AND status = 'sending'`,
    [id],
  );
}

/** Returns false when the message is gone or was already marked. */
export async function markMessageSent(
  database: Queryable,
  id: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    `UPDATE delivery_messages SET status = 'sent', failure_code = NULL, sent_at = now()
     WHERE id = $1 AND status <> 'sent'`,
    [id],
  );
  return rowCount === 1;
}

/** Does nothing unless the message has `currentStatus`. */
export async function markMessageFailed(
  database: Queryable,
  id: string,
  currentStatus: 'queued' | 'sending',
  failureCode: DeliveryFailureCode,
): Promise<void> {
  await database.query(
    `UPDATE delivery_messages SET status = 'failed', failure_code = $3 WHERE id = $1 AND status = $2`,
    [id, currentStatus, failureCode],
  );
}
