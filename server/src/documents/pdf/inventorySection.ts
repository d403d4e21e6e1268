import {PALETTE} from '../../mail/palette';
import {TABLE_FONT_PATH} from '../fonts';
import type {Inventory} from '../inventory';
import {
  applyTextStyle,
  CONTENT_WIDTH,
  drawRule,
  getRemainingHeight,
  HEADING_HEIGHT,
  MARGINS,
  reserveHeight,
  writeHeading,
  type Pdf,
} from './page';

const HEADER_HEIGHT = 17;
const ROW_HEIGHT = 14;
const CELL_PADDING = 6;
const CELL_OPTIONS = {lineBreak: false, baseline: 'middle'} as const;

const applyHeaderStyle = (pdf: Pdf) =>
  applyTextStyle(pdf, {fontSize: 7.5, isBold: true});
const applyRowStyle = (pdf: Pdf) =>
  applyTextStyle(pdf, {fontSize: 8.5}).font(TABLE_FONT_PATH);

export function calculateInventoryHeight({rows}: Inventory): number {
  return HEADING_HEIGHT + HEADER_HEIGHT + rows.length * ROW_HEIGHT;
}

/** Gives each column its widest text plus an equal share of the spare width. */
function calculateRightEdges(pdf: Pdf, {header, rows}: Inventory): number[] {
  const widths = header.map((label, index) => {
    const cells = rows.map(row => row[index] ?? '');
    const longestCell = cells.reduce((longest, cell) =>
      cell.length > longest.length ? cell : longest,
    );
    return Math.max(
      applyHeaderStyle(pdf).widthOfString(label),
      applyRowStyle(pdf).widthOfString(longestCell),
    );
  });
  const spareWidth =
    CONTENT_WIDTH -
    2 * CELL_PADDING -
    widths.reduce((sum, width) => sum + width);
  const gap = spareWidth / (widths.length - 1);
  let edge = MARGINS.left + CELL_PADDING - gap;
  return widths.map(width => (edge += gap + width));
}

/** Continues over as many pages as needed and repeats the header on each. */
export function writeInventorySection(
  pdf: Pdf,
  title: string,
  inventory: Inventory,
): void {
  const rightEdges = calculateRightEdges(pdf, inventory);

  function writeRow(
    cells: string[],
    height: number,
    applyStyle: (pdf: Pdf) => Pdf,
    background: string,
  ) {
    const top = pdf.y;
    pdf.rect(MARGINS.left, top, CONTENT_WIDTH, height).fill(background);
    applyStyle(pdf);
    rightEdges.forEach((rightEdge, index) => {
      const cell = cells[index] ?? '';
      pdf.text(
        cell,
        rightEdge - pdf.widthOfString(cell),
        top + height / 2,
        CELL_OPTIONS,
      );
    });
    pdf.y = top + height;
  }

  const writeHeader = () =>
    writeRow(
      inventory.header,
      HEADER_HEIGHT,
      applyHeaderStyle,
      PALETTE.brandTint,
    );

  reserveHeight(
    pdf,
    calculateInventoryHeight({...inventory, rows: inventory.rows.slice(0, 3)}),
  );
  writeHeading(pdf, title);
  writeHeader();
  inventory.rows.forEach((row, index) => {
    if (getRemainingHeight(pdf) < ROW_HEIGHT) {
      pdf.addPage();
      writeHeader();
    }
    writeRow(
      row,
      ROW_HEIGHT,
      applyRowStyle,
      index % 2 ? PALETTE.background : PALETTE.white,
    );
  });
  drawRule(pdf, pdf.y, PALETTE.strongBorder);
}
