import {
  convertToSingleLine,
  createExportFileName,
  createRequestLetter,
  type RequestLetter,
} from '@hotar/core';

import type {Context} from '../context';
import type {PendingMessage} from '../deliveries/messages';
import {
  createExportAttachments,
  createPdfAttachment,
} from '../documents/attachments';
import {formatDate} from '../documents/texts';
import type {MailBlock} from '../mail/mailContent';
import type {MailAttachment, MailMessage} from '../mail/mailSender';
import {renderMail} from '../mail/renderMail';
import {APPLICANT_TEXTS} from './applicantTexts';
import {decryptCnp} from './cnpEncryption';

function createLetter(
  message: PendingMessage,
  cnp: string | null,
): RequestLetter {
  const {item, applicantName, phone, postalAddress, userEmail} = message;
  return createRequestLetter({
    item,
    applicant: {
      name: applicantName,
      cnp,
      phone,
      postalAddress,
      email: userEmail,
    },
  });
}

function createLetterBlocks(letter: RequestLetter, date: Date): MailBlock[] {
  return [
    {type: 'paragraph', text: `Către ${letter.addresseeLines.join(', ')}`},
    {type: 'paragraph', text: letter.salutation},
    {type: 'paragraph', text: letter.introduction},
    {type: 'facts', facts: letter.facts},
    {type: 'paragraph', text: letter.requestIntroduction},
    {type: 'numberedList', items: letter.requests},
    ...letter.closingParagraphs.map((text): MailBlock => ({
      type: 'paragraph',
      text,
    })),
    {
      type: 'paragraph',
      text: `Cu stimă,\n${letter.signatureName}\n${formatDate(date, 'ro')}`,
    },
  ];
}

function createPaperBlocks({language}: PendingMessage): MailBlock[] {
  const {papersHeading, papers} = APPLICANT_TEXTS[language];
  return [
    {type: 'heading', text: papersHeading},
    {type: 'numberedList', items: papers},
  ];
}

async function renderRequestPdf(
  {documentRenderer}: Context,
  {item}: PendingMessage,
  letter: RequestLetter,
  date: Date | null,
): Promise<MailAttachment> {
  const pdf = await documentRenderer.renderPdf({
    type: 'request',
    item,
    letter,
    date,
  });
  return createPdfAttachment(
    `Cerere-${createExportFileName([item], 'pdf')}`,
    pdf,
  );
}

async function renderSubmissionAttachments(
  context: Context,
  message: PendingMessage,
  letter: RequestLetter,
) {
  return [
    await renderRequestPdf(context, message, letter, message.createdAt),
    ...createExportAttachments(message.item, ['csv', 'dxf'], 'ro'),
  ];
}

/** The only message that holds the CNP in clear. */
export async function renderOfficeMail(
  context: Context,
  message: PendingMessage,
  to: string,
): Promise<MailMessage> {
  const {encryptedCnp, deliveryId, userEmail} = message;
  const letter = createLetter(
    message,
    encryptedCnp &&
      decryptCnp(encryptedCnp, context.config.cnpEncryptionKey, deliveryId),
  );
  return {
    ...renderMail(to, {
      language: 'ro',
      subject: letter.subject,
      title: 'Cerere de înregistrare gratuită a unui teren',
      blocks: [
        ...createLetterBlocks(letter, message.createdAt),
        {
          type: 'finePrint',
          text: 'Anexe: cererea cu schița și inventarul de coordonate (PDF), coordonatele (CSV) și conturul în Stereografic 1970 (DXF).',
        },
      ],
      footer: `Cerere transmisă de solicitant prin aplicația Hotar. Răspunsul la acest mesaj ajunge direct la ${userEmail}.`,
    }),
    replyTo: {name: letter.signatureName, address: userEmail},
    attachments: await renderSubmissionAttachments(context, message, letter),
  };
}

export async function renderApplicantCopy(
  context: Context,
  message: PendingMessage,
  to: string,
): Promise<MailMessage> {
  const texts = APPLICANT_TEXTS[message.language].copy;
  const letter = createLetter(message, message.maskedCnp);
  const [townHallName = ''] = letter.addresseeLines;
  return {
    ...renderMail(to, {
      language: message.language,
      subject: `${texts.subject}: ${message.item.name}`,
      title: texts.title,
      blocks: [
        {
          type: 'notice',
          text: texts.formatIntroduction(
            townHallName,
            message.officeEmail ?? '',
          ),
        },
        {type: 'heading', text: texts.stepsHeading},
        {type: 'numberedList', items: texts.steps},
        ...createPaperBlocks(message),
        {type: 'heading', text: texts.letterHeading},
        ...createLetterBlocks(letter, message.createdAt),
      ],
      footer: texts.footer,
    }),
    attachments: await renderSubmissionAttachments(context, message, letter),
  };
}

export async function renderPrintableRequestMail(
  context: Context,
  message: PendingMessage,
  to: string,
): Promise<MailMessage> {
  const texts = APPLICANT_TEXTS[message.language].pdf;
  const itemName = convertToSingleLine(message.item.name);
  return {
    ...renderMail(to, {
      language: message.language,
      subject: `${texts.subject}: ${itemName}`,
      title: texts.title,
      blocks: [
        {type: 'paragraph', text: texts.formatIntroduction(itemName)},
        {type: 'numberedList', items: texts.steps},
        ...createPaperBlocks(message),
      ],
      footer: texts.footer,
    }),
    attachments: [
      await renderRequestPdf(
        context,
        message,
        createLetter(message, null),
        null,
      ),
    ],
  };
}
