import type {Language} from '@hotar/core';

import type {Context} from '../context';
import {queryOne, type Queryable, type Transaction} from '../database/pool';
import {
  renderConfirmAddressMail,
  renderMagicLinkMail,
} from '../mail/accountMails';
import type {MailQueue} from '../mail/mailQueue';
import {generateToken, hashToken} from './tokens';

export const LINK_TYPES = {
  sign_in: {
    jobType: 'magic_link',
    path: 'sign-in',
    lifetimeMinutes: 15,
    renderMail: renderMagicLinkMail,
  },
  confirm_email: {
    jobType: 'confirm_address',
    path: 'confirm-email',
    lifetimeMinutes: 7 * 24 * 60,
    renderMail: renderConfirmAddressMail,
  },
} as const;

export type LinkPurpose = keyof typeof LINK_TYPES;

export interface Link {
  purpose: LinkPurpose;
  email: string;
  userId: string | null;
  language: Language;
}

/** How long an unsent link waits for its mail job; longer than all retries. */
const UNSENT_LINK_LIFETIME = '1 day';

const LINK_COLUMNS = 'purpose, email, user_id AS "userId", language';

export async function enqueueLink(
  transaction: Transaction,
  mailQueue: MailQueue,
  link: Link,
): Promise<void> {
  const {id} = await queryOne<{id: string}>(
    transaction,
    `INSERT INTO auth_links (purpose, email, user_id, language, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval) RETURNING id`,
    [
      link.purpose,
      link.email,
      link.userId,
      link.language,
      UNSENT_LINK_LIFETIME,
    ],
  );
  await mailQueue.enqueue(transaction, LINK_TYPES[link.purpose].jobType, id);
}

/** The token is generated at send time, so it is in clear only in the message, and its lifetime starts then. */
async function sendLink(
  {pool, config, sendMail}: Context,
  purpose: LinkPurpose,
  linkId: string,
): Promise<void> {
  const {path, lifetimeMinutes, renderMail} = LINK_TYPES[purpose];
  const token = generateToken();
  const {rows} = await pool.query<Link>(
    `UPDATE auth_links SET token_hash = $2, expires_at = now() + make_interval(mins => $3)
     WHERE id = $1 RETURNING ${LINK_COLUMNS}`,
    [linkId, hashToken(token), lifetimeMinutes],
  );
  if (rows[0]) {
    const url = `${config.publicUrl}/links/${path}?token=${token}`;
    await sendMail(
      renderMail({
        to: rows[0].email,
        language: rows[0].language,
        url,
        expiresInMinutes: lifetimeMinutes,
      }),
    );
  }
}

export function registerLinkJobs(context: Context): void {
  for (const purpose of ['sign_in', 'confirm_email'] as const) {
    context.mailQueue.register(LINK_TYPES[purpose].jobType, {
      run: linkId => sendLink(context, purpose, linkId),
    });
  }
}

export async function findLink(
  database: Queryable,
  purpose: LinkPurpose,
  token: string,
): Promise<Link | undefined> {
  const {rows} = await database.query<Link>(
    `SELECT ${LINK_COLUMNS} FROM auth_links WHERE token_hash = $1 AND purpose = $2 AND expires_at > now()`,
    [hashToken(token), purpose],
  );
  return rows[0];
}

/** Of several concurrent calls with one token, only one gets the link. */
export async function consumeSignInLink(
  transaction: Transaction,
  token: string,
): Promise<Link | undefined> {
  const {rows} = await transaction.query<Link>(
    `DELETE FROM auth_links WHERE token_hash = $1 AND purpose = 'sign_in' AND expires_at > now()
     RETURNING ${LINK_COLUMNS}`,
    [hashToken(token)],
  );
  return rows[0];
}

/** Invalidates sent links and cancels unsent ones. */
export async function deleteLinks(
  database: Queryable,
  email: string,
): Promise<void> {
  await database.query('DELETE FROM auth_links WHERE email = $1', [email]);
}
