import type {Fact} from '@hotar/core';

import {PALETTE} from '../../mail/palette';

export type Pdf = PDFKit.PDFDocument;

// A4 in points. The left margin is wider for filing.
export const MARGINS = {top: 52, right: 50, bottom: 60, left: 62};
export const CONTENT_WIDTH = 595.28 - MARGINS.left - MARGINS.right;

const FACT_LABEL_WIDTH = 150;
const FACT_PADDING = 3.2;
const FACT_FONT_SIZE = 9.5;

export interface TextStyle extends PDFKit.Mixins.TextOptions {
  fontSize: number;
  isBold?: boolean;
  color?: string;
}

export function applyTextStyle(
  pdf: Pdf,
  {fontSize, isBold, color = PALETTE.text}: TextStyle,
): Pdf {
  return pdf
    .font(isBold ? 'bold' : 'regular')
    .fontSize(fontSize)
    .fillColor(color);
}

/** Removes emoji, which the font would draw as boxes, and control characters other than line feeds. */
export function cleanText(text: string): string {
  return text
    .normalize()
    .replace(
      /\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F|\u200D|\r/gu,
      '',
    )
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/\n\s*\n/g, '\n')
    .trim();
}

export function getRemainingHeight(pdf: Pdf): number {
  return pdf.page.maxY() - pdf.y;
}

/** Starts a new page unless `height` points are left on this one. */
export function reserveHeight(pdf: Pdf, height: number): void {
  if (getRemainingHeight(pdf) < height) {
    pdf.addPage();
  }
}

export function writeParagraph(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  spaceAfter = 0,
): void {
  applyTextStyle(pdf, style).text(cleanText(text), MARGINS.left, pdf.y, {
    width: CONTENT_WIDTH,
    ...style,
  });
  pdf.y += spaceAfter;
}

export const HEADING_HEIGHT = 19;

export function writeHeading(pdf: Pdf, text: string): void {
  const {y} = pdf;
  writeParagraph(pdf, text, {fontSize: 11, isBold: true});
  pdf.y = y + HEADING_HEIGHT;
}

export function drawRule(
  pdf: Pdf,
  y: number,
  color: string = PALETTE.border,
): void {
  pdf
    .moveTo(MARGINS.left, y)
    .lineTo(MARGINS.left + CONTENT_WIDTH, y)
    .lineWidth(0.5)
    .stroke(color);
}

/** The height of `rowCount` single-line facts. */
export function estimateFactsHeight(rowCount: number): number {
  return rowCount * (FACT_FONT_SIZE * 1.21 + 2 * FACT_PADDING);
}

export function writeFacts(pdf: Pdf, facts: Fact[]): void {
  const valueOptions = {width: CONTENT_WIDTH - FACT_LABEL_WIDTH};
  drawRule(pdf, pdf.y);
  for (const fact of facts) {
    const value = cleanText(fact.value) || '–';
    applyTextStyle(pdf, {fontSize: FACT_FONT_SIZE, color: PALETTE.mutedText});
    reserveHeight(
      pdf,
      pdf.heightOfString(value, valueOptions) + 2 * FACT_PADDING,
    );
    const y = pdf.y + FACT_PADDING;
    pdf.fillColor(PALETTE.mutedText).text(fact.label, MARGINS.left, y);
    pdf
      .fillColor(PALETTE.text)
      .text(value, MARGINS.left + FACT_LABEL_WIDTH, y, valueOptions);
    pdf.y += FACT_PADDING;
    drawRule(pdf, pdf.y);
  }
}
