import {buffer} from 'node:stream/consumers';
import {
  convertToSingleLine,
  createMeasurementFacts,
  formatParcelId,
  type Fact,
  type Language,
  type RequestLetter,
} from '@hotar/core';
import PDFDocument from 'pdfkit';

import type {Item} from '../../items/schemas';
import {PALETTE} from '../../mail/palette';
import {FONT_PATHS} from '../fonts';
import {createInventory, type InventoryColumn} from '../inventory';
import {createItemDetails, createMeasurementDateFact} from '../itemDetails';
import {DOCUMENT_TEXTS} from '../texts';
import {
  calculateInventoryHeight,
  writeInventorySection,
} from './inventorySection';
import {writeLetter} from './letterPage';
import {
  applyTextStyle,
  CONTENT_WIDTH,
  drawRule,
  estimateFactsHeight,
  MARGINS,
  reserveHeight,
  writeFacts,
  writeParagraph,
  type Pdf,
} from './page';
import {writeSketchSection} from './sketchSection';

export type PdfInput =
  | {type: 'item'; item: Item; language: Language}
  /** Always Romanian. A null `date` leaves a line to fill in. */
  | {type: 'request'; item: Item; letter: RequestLetter; date: Date | null};

const REQUEST_COLUMNS: InventoryColumn[] = [
  'number',
  'x',
  'y',
  'side',
  'length',
  'source',
  'accuracy',
];
const ITEM_COLUMNS: InventoryColumn[] = [
  'number',
  'x',
  'y',
  'lat',
  'lon',
  'length',
  'source',
  'accuracy',
];
const SECTION_GAP = 12;
const NOTICE_HEIGHT = 34;

function writeTitle(pdf: Pdf, overline: string, item: Item): void {
  writeParagraph(
    pdf,
    overline.toUpperCase(),
    {fontSize: 8, isBold: true, color: PALETTE.brand},
    3,
  );
  writeParagraph(
    pdf,
    convertToSingleLine(item.name),
    {fontSize: 17, isBold: true},
    SECTION_GAP,
  );
}

/** The sketch, the inventory, `totals` and the notice; on one page when they fit. */
function writeMeasurement(
  pdf: Pdf,
  item: Item,
  language: Language,
  columns: InventoryColumn[],
  totals: Fact[],
): void {
  const texts = DOCUMENT_TEXTS[language];
  const inventory = createInventory(item, language, columns);
  const totalsHeight =
    totals.length > 0 ? estimateFactsHeight(totals.length) + SECTION_GAP : 0;
  writeSketchSection(
    pdf,
    item,
    language,
    calculateInventoryHeight(inventory) +
      SECTION_GAP +
      totalsHeight +
      NOTICE_HEIGHT,
  );
  writeInventorySection(pdf, texts.inventory, inventory);
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, totalsHeight + NOTICE_HEIGHT - 1);
  if (totals.length > 0) {
    writeFacts(pdf, totals);
    pdf.y += SECTION_GAP;
  }
  writeParagraph(pdf, texts.notice, {
    fontSize: 8,
    lineGap: 1,
    color: PALETTE.mutedText,
  });
}

function writeFooters(pdf: Pdf, item: Item, language: Language): void {
  const texts = DOCUMENT_TEXTS[language];
  const {count: pageCount} = pdf.bufferedPageRange();
  for (let index = 0; index < pageCount; index += 1) {
    pdf.switchToPage(index);
    const y = pdf.page.height - 40;
    const pageNumber = texts.formatPageNumber(index + 1, pageCount);
    drawRule(pdf, y - 6);
    applyTextStyle(pdf, {fontSize: 7.5, color: PALETTE.mutedText})
      .text(
        `${texts.itemId}: ${formatParcelId(item.id)} (${texts.notCadastral})`,
        MARGINS.left,
        y,
        {lineBreak: false},
      )
      .text(
        pageNumber,
        MARGINS.left + CONTENT_WIDTH - pdf.widthOfString(pageNumber),
        y,
        {lineBreak: false},
      );
  }
}

export function renderPdf(input: PdfInput): Promise<Buffer> {
  const {item} = input;
  const language = input.type === 'item' ? input.language : 'ro';
  const texts = DOCUMENT_TEXTS[language];
  const pdf = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: {
      Title:
        input.type === 'item'
          ? convertToSingleLine(item.name)
          : input.letter.subject,
      Creator: 'Hotar',
    },
  });
  pdf
    .registerFont('regular', FONT_PATHS.regular)
    .registerFont('bold', FONT_PATHS.bold);

  if (input.type === 'request') {
    writeLetter(pdf, input.letter, input.date);
    pdf.addPage();
    writeTitle(pdf, texts.annex, item);
    writeMeasurement(pdf, item, language, REQUEST_COLUMNS, [
      ...createMeasurementFacts(item, language),
      createMeasurementDateFact(item, language),
    ]);
  } else {
    writeTitle(pdf, texts.kinds[item.kind], item);
    writeFacts(pdf, createItemDetails(item, language));
    pdf.y += SECTION_GAP;
    writeMeasurement(pdf, item, language, ITEM_COLUMNS, []);
  }
  writeFooters(pdf, item, language);
  pdf.end();
  return buffer(pdf);
}
