import type {RequestLetter} from '@hotar/core';

import {PALETTE} from '../../mail/palette';
import {formatDate} from '../texts';
import {
  applyTextStyle,
  cleanText,
  CONTENT_WIDTH,
  MARGINS,
  reserveHeight,
  writeFacts,
  writeParagraph,
  type Pdf,
} from './page';

const BODY = {fontSize: 10, lineGap: 2.2};
const LIST_INDENT = 18;
const SIGNATURE_HEIGHT = 52;
const SIGNATURE_WIDTH = 230;
/** Leaves room between lines for handwriting. */
const FORM_LINE_GAP = 9;

function writeRequests(pdf: Pdf, requests: string[]): void {
  requests.forEach((request, index) => {
    reserveHeight(pdf, 3 * BODY.fontSize);
    const {y} = pdf;
    applyTextStyle(pdf, BODY)
      .text(`${index + 1}.`, MARGINS.left, y)
      .text(request, MARGINS.left + LIST_INDENT, y, {
        ...BODY,
        width: CONTENT_WIDTH - LIST_INDENT,
      });
    pdf.y += 2;
  });
  pdf.y += 6;
}

function writeSignature(pdf: Pdf, name: string, date: Date | null): void {
  reserveHeight(pdf, SIGNATURE_HEIGHT);
  const top = pdf.y;
  const x = MARGINS.left + CONTENT_WIDTH - SIGNATURE_WIDTH;
  applyTextStyle(pdf, BODY)
    .text(
      `Data: ${date ? formatDate(date, 'ro') : '_'.repeat(22)}`,
      MARGINS.left,
      top,
    )
    .text(`Solicitant: ${cleanText(name)}`, x, top, {width: SIGNATURE_WIDTH})
    .text(`Semnătura: ${'_'.repeat(34)}`, x, pdf.y + 20, {
      width: SIGNATURE_WIDTH,
    });
}

/** `date` is null for a copy that the applicant completes by hand. */
export function writeLetter(
  pdf: Pdf,
  letter: RequestLetter,
  date: Date | null,
): void {
  const [townHall = '', county = ''] = letter.addresseeLines;
  const formLineGap = date ? BODY.lineGap : FORM_LINE_GAP;
  applyTextStyle(pdf, {fontSize: 8.5, color: PALETTE.mutedText}).text(
    `Nr. de înregistrare ${'_'.repeat(12)} din ${'_'.repeat(16)}`,
    MARGINS.left,
    MARGINS.top,
    {width: CONTENT_WIDTH, align: 'right'},
  );
  pdf.y = MARGINS.top;
  writeParagraph(pdf, 'Către', BODY);
  writeParagraph(pdf, townHall, {fontSize: 12, isBold: true}, 3);
  writeParagraph(pdf, county, BODY, 18);

  writeParagraph(
    pdf,
    letter.title.toUpperCase(),
    {fontSize: 16, isBold: true, align: 'center', characterSpacing: 1.5},
    4,
  );
  applyTextStyle(pdf, BODY).text(letter.subtitle, MARGINS.left + 60, pdf.y, {
    ...BODY,
    width: CONTENT_WIDTH - 120,
    align: 'center',
  });
  pdf.y += 18;

  writeParagraph(pdf, letter.salutation, BODY, 8);
  writeParagraph(pdf, letter.introduction, {...BODY, lineGap: formLineGap}, 6);
  writeFacts(pdf, letter.facts);
  pdf.y += 12;
  writeParagraph(pdf, letter.requestIntroduction, BODY, 4);
  writeRequests(pdf, letter.requests);
  for (const paragraph of letter.closingParagraphs) {
    writeParagraph(pdf, paragraph, BODY, 6);
  }
  pdf.y += 10;
  writeSignature(pdf, letter.signatureName, date);
}
