import {
  createExportFile,
  type ExportFormat,
  type ExportItem,
  type Language,
} from '@hotar/core';

import type {MailAttachment} from '../mail/mailSender';

export function createPdfAttachment(
  filename: string,
  content: Buffer,
): MailAttachment {
  return {filename, contentType: 'application/pdf', content};
}

export function createExportAttachments(
  item: ExportItem,
  formats: ExportFormat[],
  language: Language,
): MailAttachment[] {
  return formats.map(format => {
    const {fileName, mimeType, content} = createExportFile(
      [item],
      format,
      language,
    );
    return {
      filename: fileName,
      contentType: mimeType,
      content: Buffer.from(content),
    };
  });
}
