import {emailSchema, LIMITS, type ValidationCode} from '@hotar/core';

const SEPARATOR_PATTERN = /[\s,;]+/;

export interface RecipientsState {
  recipients: string[];
  /** Typed text that is not a recipient yet. */
  text: string;
  errorCode: ValidationCode | null;
}

function splitAddresses(text: string): string[] {
  return text
    .replace(/"[^"]*"\s*</g, '<')
    .split(/[,;\n]/)
    .flatMap(part => {
      const words = part
        .replace(/</g, ' <')
        .split(SEPARATOR_PATTERN)
        .filter(Boolean);
      // In `Name <address>`, as mail apps copy a contact, the name is dropped.
      return part.includes('<')
        ? words.filter(word => /[<@]/.test(word))
        : words;
    })
    .map(word => word.replace(/^<?(mailto:)?|>$/g, ''));
}

/** Moves the addresses of `text` to the recipients. What cannot be added stays in `text`. */
export function addRecipients(
  recipients: readonly string[],
  text: string,
): RecipientsState {
  const emails = new Set(recipients);
  const rejectedWords: string[] = [];
  let errorCode: ValidationCode | null = null;

  for (const word of splitAddresses(text)) {
    const email = emailSchema.safeParse(word).data;
    if (email && (emails.size < LIMITS.shareRecipients || emails.has(email))) {
      emails.add(email);
    } else {
      rejectedWords.push(word);
      errorCode ??= email ? 'too_many_recipients' : 'invalid_email';
    }
  }
  return {recipients: [...emails], text: rejectedWords.join(' '), errorCode};
}

/** Whether the change from `previousText` typed a separator or pasted a list. */
export function isAddressFinished(previousText: string, text: string): boolean {
  const addedLength = text.length - previousText.length;
  return (
    addedLength > 0 &&
    SEPARATOR_PATTERN.test(addedLength > 1 ? text : text.slice(-1))
  );
}
