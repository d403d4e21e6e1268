import {PALETTE} from '../../mail/palette';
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
const HEADER_STYLE = {fontSize: 7.5, isBold: true};
const ROW_STYLE = {fontSize: 8};
// Tabular figures align the digits of a column, and shaping is twice as fast
// without contextual alternates. PDFKit's types lack this object form.
const FONT_FEATURES: object = {tnum: true, calt: false};
const CELL_OPTIONS = {
  lineBreak: false,
  baseline: 'middle',
  features: FONT_FEATURES,
} as PDFKit.Mixins.TextOptions;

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
      applyTextStyle(pdf, HEADER_STYLE).widthOfString(label),
      applyTextStyle(pdf, ROW_STYLE).widthOfString(longestCell, CELL_OPTIONS),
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

  const widthsByPattern = new Map<string, number>();

  /** All digits have one width, so few distinct cells need measuring. */
  function measureCell(cell: string): number {
    const pattern = cell.replace(/\d/g, '0');
    const width =
      widthsByPattern.get(pattern) ?? pdf.widthOfString(pattern, CELL_OPTIONS);
    widthsByPattern.set(pattern, width);
    return width;
  }

  function writeRow(
    cells: string[],
    height: number,
    style: typeof ROW_STYLE,
    background: string,
  ) {
    const top = pdf.y;
    pdf.rect(MARGINS.left, top, CONTENT_WIDTH, height).fill(background);
    applyTextStyle(pdf, style);
    rightEdges.forEach((rightEdge, index) => {
      const cell = cells[index] ?? '';
      pdf.text(
        cell,
        rightEdge - measureCell(cell),
        top + height / 2,
        CELL_OPTIONS,
      );
    });
    pdf.y = top + height;
  }

  const writeHeader = () =>
    writeRow(inventory.header, HEADER_HEIGHT, HEADER_STYLE, PALETTE.brandTint);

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
      ROW_STYLE,
      index % 2 ? PALETTE.background : PALETTE.white,
    );
  });
  drawRule(pdf, pdf.y, PALETTE.strongBorder);
}
