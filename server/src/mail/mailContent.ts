import type {Fact, Language} from '@hotar/core';

/** Every string is plain text; the HTML renderer escapes it. */
export type MailBlock =
  | {type: 'heading'; text: string}
  | {type: 'paragraph'; text: string}
  | {type: 'finePrint'; text: string}
  | {type: 'notice'; text: string}
  | {type: 'quote'; text: string}
  | {type: 'button'; label: string; url: string}
  | {type: 'numberedList'; items: string[]}
  | {type: 'facts'; facts: Fact[]}
  | {type: 'table'; header: string[]; rows: string[][]}
  | {type: 'image'; cid: string; description: string};

export interface MailContent {
  language: Language;
  subject: string;
  title: string;
  blocks: MailBlock[];
  /** Says why the recipient gets this message. */
  footer: string;
}
