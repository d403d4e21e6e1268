import {expect} from '@playwright/test';

import {getInboxUrl} from './phone';

export interface InboxMessage {
  replyTo: string;
  subject: string;
  text: string;
  html: string;
  attachments: {filename: string; contentBase64: string}[];
}

/** The SMTP sink's messages to `recipient` whose subject matches, oldest first. */
export async function listMessages(
  recipient: string,
  subjectPart = '',
): Promise<InboxMessage[]> {
  const query = new URLSearchParams({to: recipient});
  const response = await fetch(`${getInboxUrl()}/api/messages?${query}`);
  const {messages}: {messages: InboxMessage[]} = await response.json();
  return messages.filter(({subject}) => subject.includes(subjectPart));
}

/** Waits until there is exactly one such message. */
export async function waitForMessage(
  recipient: string,
  subjectPart = '',
): Promise<InboxMessage> {
  await expect.poll(() => listMessages(recipient, subjectPart)).toHaveLength(1);
  return (await listMessages(recipient, subjectPart))[0]!;
}

export function readAttachment(
  {attachments}: InboxMessage,
  extension: string,
): string {
  const attachment = attachments.find(({filename}) =>
    filename.endsWith(extension),
  );
  return Buffer.from(attachment?.contentBase64 ?? '', 'base64').toString();
}
