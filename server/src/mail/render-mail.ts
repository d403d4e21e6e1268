import {convertToSingleLine} from '@hotar/core';

import type {MailContent} from './mail-content';
import type {MailMessage} from './mail-sender';
import {renderMailHtml} from './render-html';
import {renderMailText} from './render-text';

export function renderMail(to: string, content: MailContent): MailMessage {
  return {
    to,
    subject: convertToSingleLine(content.subject),
    text: renderMailText(content),
    html: renderMailHtml(content),
  };
}
