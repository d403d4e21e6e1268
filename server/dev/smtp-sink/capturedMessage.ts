import {randomUUID} from 'node:crypto';

import {simpleParser} from 'mailparser';

export interface CapturedAttachment {
  filename: string;
  contentType: string;
  /** True for an image that the HTML part references by content ID. */
  isInline: boolean;
  size: number;
  /** Download path on the inbox's HTTP server. */
  path: string;
  content: Buffer;
}

export interface CapturedMessage {
  id: string;
  receivedAt: string;
  /** Envelope recipients. */
  to: string[];
  from: string;
  replyTo: string | null;
  subject: string;
  text: string;
  /** Inline images are embedded as data URLs. */
  html: string;
  /** Raw header values by lower-case name. */
  headers: Record<string, string>;
  attachments: CapturedAttachment[];
}

export async function parseCapturedMessage(
  source: Buffer,
  recipients: string[],
): Promise<CapturedMessage> {
  const id = randomUUID();
  const parsed = await simpleParser(source);
  return {
    id,
    receivedAt: new Date().toISOString(),
    to: recipients,
    from: parsed.from?.text ?? '',
    replyTo: parsed.replyTo?.value[0]?.address ?? null,
    subject: parsed.subject ?? '',
    text: parsed.text ?? '',
    html: parsed.html || '',
    headers: Object.fromEntries(
      parsed.headerLines.map(({key, line}) => [
        key,
        line.slice(key.length + 1).trim(),
      ]),
    ),
    attachments: parsed.attachments.map((attachment, index) => ({
      filename: attachment.filename ?? `attachment-${index + 1}`,
      contentType: attachment.contentType,
      isInline: attachment.cid !== undefined,
      size: attachment.size,
      path: `/messages/${id}/attachments/${index}`,
      content: attachment.content,
    })),
  };
}
