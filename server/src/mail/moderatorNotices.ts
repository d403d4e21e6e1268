import {formatParcelId, type Language} from '@hotar/core';

import type {Context} from '../context';
import type {Transaction} from '../database/pool';
import type {MailQueue} from './mailQueue';
import {renderParcelHiddenMail} from './moderationMails';

/** One job per moderator, so that a retry repeats no other moderator's mail. */
export async function enqueueParcelHiddenMail(
  transaction: Transaction,
  mailQueue: MailQueue,
  itemId: string,
): Promise<void> {
  const {rows} = await transaction.query<{id: string}>(
    `INSERT INTO moderator_notices (moderator_id, item_id)
     SELECT id, $1 FROM users WHERE role = 'moderator' RETURNING id`,
    [itemId],
  );
  for (const {id} of rows) {
    await mailQueue.enqueue(transaction, 'parcel_hidden', id);
  }
}

export async function sendParcelHiddenMail(
  {pool, sendMail}: Context,
  noticeId: string,
): Promise<void> {
  const {rows} = await pool.query<{
    email: string;
    language: Language;
    itemId: string;
    parcelName: string | null;
  }>(
    `SELECT email, language, item_id AS "itemId", CASE WHEN visibility = 'public' THEN name END AS "parcelName"
     FROM moderator_notices AS notices JOIN users ON users.id = moderator_id JOIN items ON items.id = item_id
     WHERE notices.id = $1 AND role = 'moderator'`,
    [noticeId],
  );
  if (rows[0]) {
    const {email, language, itemId, parcelName} = rows[0];
    await sendMail(
      renderParcelHiddenMail({
        to: email,
        language,
        parcelId: formatParcelId(itemId),
        parcelName,
      }),
    );
  }
  await pool.query('DELETE FROM moderator_notices WHERE id = $1', [noticeId]);
}
