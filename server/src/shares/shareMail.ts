import {
  calculateCentroid,
  convertToLatLon,
  convertToSingleLine,
  createExportFileName,
  type Language,
} from '@hotar/core';

import type {Context} from '../context';
import type {PendingMessage} from '../deliveries/messages';
import {
  createExportAttachments,
  createPdfAttachment,
} from '../documents/attachments';
import {createInventory} from '../documents/inventory';
import {createItemDetails} from '../documents/itemDetails';
import {DOCUMENT_TEXTS} from '../documents/texts';
import type {Item} from '../items/schemas';
import type {MailBlock, MailContent} from '../mail/mailContent';
import type {MailMessage} from '../mail/mailSender';
import {renderMail} from '../mail/renderMail';

const SKETCH_CONTENT_ID = 'sketch@hotar';
/** Gmail clips a message at about 100 kB of HTML. */
const MAX_TABLE_ROWS = 200;

const TEXTS = {
  en: {
    action: {
      parcel: 'shared a parcel with you',
      point: 'shared a point with you',
    },
    openMap: 'Open in a map app',
    details: 'Details',
    formatTruncation: (rowCount: number) =>
      `The table shows the first ${MAX_TABLE_ROWS} of ${rowCount} points. The attached PDF and CSV list all of them.`,
    attachmentsHeading: 'Attached files',
    attachments: [
      {label: 'PDF', value: 'Details, sketch and coordinates, ready to print'},
      {label: 'CSV', value: 'Coordinates for Excel'},
      {label: 'DXF', value: 'Stereo 70 drawing for a surveyor'},
      {label: 'KML', value: 'For Google Earth'},
    ],
    formatFooter: (email: string) =>
      `Sent with the Hotar app. Replies go to ${email}. You do not need an account.`,
  },
  ro: {
    action: {parcel: 'ți-a trimis o parcelă', point: 'ți-a trimis un punct'},
    openMap: 'Deschide pe hartă',
    details: 'Detalii',
    formatTruncation: (rowCount: number) =>
      `Tabelul arată primele ${MAX_TABLE_ROWS} de puncte din ${rowCount}. Le găsești pe toate în fișierele PDF și CSV atașate.`,
    attachmentsHeading: 'Fișiere atașate',
    attachments: [
      {label: 'PDF', value: 'Detalii, schiță și coordonate, gata de tipărit'},
      {label: 'CSV', value: 'Coordonate pentru Excel'},
      {label: 'DXF', value: 'Desen în Stereo 70 pentru topograf'},
      {label: 'KML', value: 'Pentru Google Earth'},
    ],
    formatFooter: (email: string) =>
      `Trimis cu aplicația Hotar. Răspunsul tău ajunge la ${email}. Nu ai nevoie de cont.`,
  },
};

/** An https URL, because mail clients do not link `geo:` URIs. Phones open it in the map app. */
function createMapUrl({vertices}: Item): string {
  const {lat, lon} = convertToLatLon(calculateCentroid(vertices));
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(7)}%2C${lon.toFixed(7)}`;
}

function createTableBlocks(item: Item, language: Language): MailBlock[] {
  const {header, rows} = createInventory(item, language, [
    'number',
    'x',
    'y',
    'lat',
    'lon',
  ]);
  const table: MailBlock = {
    type: 'table',
    header,
    rows: rows.slice(0, MAX_TABLE_ROWS),
  };
  return rows.length > MAX_TABLE_ROWS
    ? [
        table,
        {type: 'notice', text: TEXTS[language].formatTruncation(rows.length)},
      ]
    : [table];
}

function createContent({
  item,
  language,
  message,
  userName,
  userEmail,
}: PendingMessage): MailContent {
  const texts = TEXTS[language];
  const documentTexts = DOCUMENT_TEXTS[language];
  const action = texts.action[item.kind];
  const messageBlocks: MailBlock[] = message
    ? [{type: 'quote', text: message}]
    : [];
  return {
    language,
    subject: `${userName || userEmail} ${action}: ${item.name}`,
    title: convertToSingleLine(item.name),
    blocks: [
      {
        type: 'paragraph',
        text: `${userName ? `${userName} (${userEmail})` : userEmail} ${action}.`,
      },
      ...messageBlocks,
      {
        type: 'image',
        cid: SKETCH_CONTENT_ID,
        description: documentTexts.sketch,
      },
      {type: 'button', label: texts.openMap, url: createMapUrl(item)},
      {type: 'heading', text: texts.details},
      {type: 'facts', facts: createItemDetails(item, language)},
      {type: 'heading', text: documentTexts.inventory},
      ...createTableBlocks(item, language),
      {type: 'heading', text: texts.attachmentsHeading},
      {type: 'facts', facts: texts.attachments},
      {type: 'finePrint', text: documentTexts.notice},
    ],
    footer: texts.formatFooter(userEmail),
  };
}

export async function renderShareMail(
  {documentRenderer}: Context,
  message: PendingMessage,
  to: string,
): Promise<MailMessage> {
  const {item, language, userName, userEmail} = message;
  const [pdf, sketch] = await Promise.all([
    documentRenderer.renderPdf({type: 'item', item, language}),
    documentRenderer.renderSketchPng({item, language}),
  ]);
  return {
    ...renderMail(to, createContent(message)),
    replyTo: {name: convertToSingleLine(userName), address: userEmail},
    attachments: [
      {
        filename: createExportFileName([item], 'png'),
        contentType: 'image/png',
        content: sketch,
        cid: SKETCH_CONTENT_ID,
      },
      createPdfAttachment(createExportFileName([item], 'pdf'), pdf),
      ...createExportAttachments(item, ['csv', 'dxf', 'kml'], language),
    ],
  };
}
