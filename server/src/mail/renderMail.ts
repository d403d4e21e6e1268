import {convertToSingleLine} from '@hotar/core';

import type {MailContent} from './mailContent';
import type {MailMessage} from './mailSender';
import {renderMailHtml} from './renderHtml';
import {renderMailText} from './renderText';

export function renderMail(to: string, content: MailContent): MailMessage {
  return {
    to,
    subject: convertToSingleLine(content.subject),
    text: renderMailText(content),
    html: renderMailHtml(content),
  };
}
