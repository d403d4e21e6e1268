import nodemailer from 'nodemailer';
import type {NodemailerError} from 'nodemailer/lib/errors';

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer | string;
  /** Content ID of an inline image, which the HTML references as `cid:<id>`. */
  cid?: string;
}

export interface MailMessage {
  to: string;
  replyTo?: {name: string; address: string};
  subject: string;
  text: string;
  html: string;
  attachments?: MailAttachment[];
}

/**
 * - `temporary`: the message was not accepted and can be sent again.
 * - `refused`: the SMTP server rejected the recipient or the message with 5xx.
 * - `interrupted`: the connection ended without a reply, so the message may
 *   have been accepted.
 */
export type MailFailureKind = 'temporary' | 'refused' | 'interrupted';

/** Omits the SMTP reply text, which usually quotes the recipient's address. */
export class MailSendError extends Error {
  override name = 'MailSendError';

  constructor(
    readonly kind: MailFailureKind,
    {code, command, responseCode}: NodemailerError,
  ) {
    super(
      `SMTP send failed: kind=${kind} code=${code} command=${command} responseCode=${responseCode}`,
    );
  }
}

/** Resolves when the SMTP server accepted `message`; else throws MailSendError. */
export type SendMail = (message: MailMessage) => Promise<void>;

const SMTP_TIMEOUTS_MS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};

// A 5xx at another command (AUTH, MAIL FROM) is a fault in this server's
// configuration, which the operator can fix before the last attempt.
const MESSAGE_COMMANDS = ['RCPT TO', 'DATA'];

function classifyFailure(
  {responseCode, permanent, command = ''}: NodemailerError,
  hasTransferStarted: boolean,
): MailFailureKind {
  if (responseCode === undefined) {
    return hasTransferStarted ? 'interrupted' : 'temporary';
  }
  return permanent && MESSAGE_COMMANDS.includes(command)
    ? 'refused'
    : 'temporary';
}

export function createMailSender(options: {
  smtpUrl: string;
  mailFrom: string;
}): SendMail {
  return async message => {
    const transporter = nodemailer.createTransport({
      url: options.smtpUrl,
      ...SMTP_TIMEOUTS_MS,
      disableFileAccess: true,
      disableUrlAccess: true,
    });
    // Nodemailer opens the message stream only after the greeting and AUTH.
    let hasTransferStarted = false;
    transporter.use('stream', (mail, done) => {
      mail.message.processFunc(stream => {
        hasTransferStarted = true;
        return stream;
      });
      done();
    });

    try {
      await transporter.sendMail({
        ...message,
        from: options.mailFrom,
        // The object form is one mailbox; a string is parsed as a list.
        to: {name: '', address: message.to},
      });
    } catch (error) {
      throw error instanceof Error
        ? new MailSendError(classifyFailure(error, hasTransferStarted), error)
        : error;
    }
  };
}
