import {setTimeout as sleep} from 'node:timers/promises';

import type {Context} from '../context';
import {runInTransaction} from '../database/pool';
import {MailSendError, type MailMessage} from '../mail/mailSender';
import {renderShareMail} from '../shares/shareMail';
import {
  renderApplicantCopy,
  renderOfficeMail,
  renderPrintableRequestMail,
} from '../submissions/requestMails';
import {addWaiter, findOfficeEmail} from '../town-halls/repository';
import {
  claimMessage,
  enqueueMessage,
  findPendingMessage,
  markMessageFailed,
  markMessageSent,
  releaseMessage,
  type MessageKind,
  type PendingMessage,
} from './messages';

type MessageRenderer = (
  context: Context,
  message: PendingMessage,
  to: string,
) => Promise<MailMessage>;

const RENDERERS: Record<MessageKind, MessageRenderer> = {
  share: renderShareMail,
  office: renderOfficeMail,
  applicant_copy: renderApplicantCopy,
  pdf: renderPrintableRequestMail,
};

const STORE_ATTEMPT_COUNT = 45;
const STORE_RETRY_DELAY_MS = 1000;

/** Outlasts a PostgreSQL restart: only this process knows the outcome of its SMTP transfer. */
async function storeOutcome(write: () => Promise<void>): Promise<void> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await write();
    } catch (error) {
      if (attempt === STORE_ATTEMPT_COUNT) {
        throw error;
      }
      await sleep(STORE_RETRY_DELAY_MS);
    }
  }
}

/** Returns null, and adds the user to the city's waiters, when the office has no confirmed address. */
async function resolveRecipient(
  {pool}: Context,
  message: PendingMessage,
): Promise<string | null> {
  const {kind, item, userId} = message;
  if (kind === 'pdf') {
    return message.userEmail;
  }
  if (kind !== 'office' || !item.siruta) {
    return message.recipient;
  }
  const officeEmail = await findOfficeEmail(pool, item.siruta);
  if (!officeEmail) {
    await addWaiter(pool, item.siruta, userId);
  }
  return officeEmail;
}

function completeMessage(
  {pool, mailQueue}: Context,
  {id, kind, deliveryId, userId}: PendingMessage,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    // Locked before the message, in the order that account deletion uses.
    const {rows} = await transaction.query<{email: string}>(
      'SELECT email FROM users WHERE id = $1 AND email_confirmed_at IS NOT NULL FOR KEY SHARE',
      [userId],
    );
    const isNewlySent = await markMessageSent(transaction, id);
    if (isNewlySent && kind === 'office' && rows[0]) {
      await enqueueMessage(transaction, mailQueue, {
        deliveryId,
        kind: 'applicant_copy',
        recipient: rows[0].email,
      });
    }
  });
}

/** Runs one attempt. The queue repeats it after any error but a refusal or an interruption. */
export async function sendMessage(context: Context, id: string): Promise<void> {
  const {pool} = context;
  // A message that is still 'sending' was cut off at an unknown point.
  await markMessageFailed(pool, id, 'sending', 'send_interrupted');
  const message = await findPendingMessage(pool, id);
  if (!message) {
    // Still 'queued' only if the account was deleted during an earlier attempt.
    return markMessageFailed(pool, id, 'queued', 'cancelled');
  }
  if (
    message.kind === 'applicant_copy' &&
    message.recipient !== message.userEmail
  ) {
    // The user has replaced the address, which may have been someone else's.
    return markMessageFailed(pool, id, 'queued', 'cancelled');
  }
  const recipient = await resolveRecipient(context, message);
  if (!recipient) {
    return markMessageFailed(pool, id, 'queued', 'no_office_address');
  }
  const mail = await RENDERERS[message.kind](context, message, recipient);

  try {
    if (!(await claimMessage(pool, message, recipient))) {
      return;
    }
    await context.sendMail(mail);
  } catch (error) {
    if (error instanceof MailSendError && error.kind !== 'temporary') {
      const failureCode =
        error.kind === 'refused' ? 'recipient_refused' : 'send_interrupted';
      await storeOutcome(() =>
        markMessageFailed(pool, id, 'sending', failureCode),
      );
    } else {
      await storeOutcome(() => releaseMessage(pool, id));
    }
    throw error;
  }
  await storeOutcome(() => completeMessage(context, message));
}

/** Runs after the last attempt, so that no message stays queued. */
export async function failMessage({pool}: Context, id: string): Promise<void> {
  await markMessageFailed(pool, id, 'sending', 'send_interrupted');
  await markMessageFailed(pool, id, 'queued', 'mail_unavailable');
}
