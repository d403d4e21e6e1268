import {findCity} from '../cities/repository';
import type {Queryable, Transaction} from '../database/pool';
import type {MailQueue} from '../mail/mailQueue';

export interface TownHallAddress {
  siruta: string;
  email: string;
  isConfirmed: boolean;
}

/** An unconfirmed address counts as none. */
export async function findOfficeEmail(
  database: Queryable,
  siruta: string,
): Promise<string | null> {
  return (await findCity(database, siruta))?.officeEmail ?? null;
}

export async function addWaiter(
  database: Queryable,
  siruta: string,
  userId: string,
): Promise<void> {
  await database.query(
    `INSERT INTO town_hall_waiters (siruta, user_id) SELECT $1, id FROM users WHERE id = $2
     ON CONFLICT (siruta, user_id) DO UPDATE SET notified_at = NULL`,
    [siruta, userId],
  );
}

/** Enqueues one mail for each user who waits for an address that is now confirmed. */
export async function notifyWaiters(
  transaction: Transaction,
  mailQueue: MailQueue,
): Promise<void> {
  const {rows} = await transaction.query<{id: string}>(
    `UPDATE town_hall_waiters AS waiters SET notified_at = now() FROM town_halls
     WHERE town_halls.siruta = waiters.siruta AND is_confirmed AND notified_at IS NULL RETURNING id`,
  );
  for (const {id} of rows) {
    await mailQueue.enqueue(transaction, 'office_confirmed', id);
  }
}

export async function saveTownHallAddress(
  transaction: Transaction,
  mailQueue: MailQueue,
  {siruta, email, isConfirmed}: TownHallAddress,
): Promise<void> {
  await transaction.query(
    `INSERT INTO town_halls (siruta, email, is_confirmed) VALUES ($1, $2, $3)
     ON CONFLICT (siruta) DO UPDATE SET email = $2, is_confirmed = $3, updated_at = now()`,
    [siruta, email, isConfirmed],
  );
  await notifyWaiters(transaction, mailQueue);
}
