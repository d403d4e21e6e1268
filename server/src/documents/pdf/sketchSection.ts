import {formatNumber, type ExportItem, type Language} from '@hotar/core';

import {PALETTE} from '../../mail/palette';
import {layoutSketch, type Sketch} from '../sketch/layoutSketch';
import {
  BASELINE_OFFSET_RATIO,
  type Shape,
  type TextShape,
} from '../sketch/shapes';
import {DOCUMENT_TEXTS} from '../texts';
import {
  applyTextStyle,
  CONTENT_WIDTH,
  getRemainingHeight,
  HEADING_HEIGHT,
  MARGINS,
  reserveHeight,
  writeHeading,
  writeParagraph,
  type Pdf,
} from './page';

const MIN_HEIGHT = 250;
const LEGEND_HEIGHT = 28;

function paintText(
  pdf: Pdf,
  {text, center, rotationDegrees = 0, fontSize, isBold, color}: TextShape,
): void {
  pdf.save().translate(center.x, center.y).rotate(rotationDegrees);
  applyTextStyle(pdf, {fontSize, isBold, color});
  pdf.text(
    text,
    -pdf.widthOfString(text) / 2,
    fontSize * BASELINE_OFFSET_RATIO,
    {lineBreak: false, baseline: 'alphabetic'},
  );
  pdf.restore();
}

function paintShape(pdf: Pdf, shape: Shape): void {
  if (shape.type === 'text') {
    paintText(pdf, shape);
    return;
  }
  const {fill, stroke, strokeWidth = 0} = shape;
  pdf.lineWidth(strokeWidth);
  if (shape.type === 'circle') {
    pdf.circle(shape.center.x, shape.center.y, shape.radius);
  } else {
    pdf.path(
      `M${shape.points.map(({x, y}) => `${x.toFixed(3)} ${y.toFixed(3)}`).join('L')}Z`,
    );
  }
  if (fill && stroke) {
    pdf.fillAndStroke(fill, stroke);
  } else if (fill) {
    pdf.fill(fill);
  } else {
    pdf.stroke(stroke);
  }
}

/** Leaves `trailingHeight` free when the smaller sketch keeps all its labels. */
function fitSketch(
  item: ExportItem,
  language: Language,
  fullHeight: number,
  trailingHeight: number,
): Sketch {
  const layOut = (height: number) =>
    layoutSketch(item, {width: CONTENT_WIDTH, height}, language);
  const compactHeight = fullHeight - trailingHeight;
  const compactSketch =
    compactHeight >= MIN_HEIGHT ? layOut(compactHeight) : null;
  return compactSketch && !compactSketch.hasOmittedLabels
    ? compactSketch
    : layOut(fullHeight);
}

/** `trailingHeight` is the height of the content that follows the sketch. */
export function writeSketchSection(
  pdf: Pdf,
  item: ExportItem,
  language: Language,
  trailingHeight: number,
): void {
  const texts = DOCUMENT_TEXTS[language];
  reserveHeight(pdf, HEADING_HEIGHT + MIN_HEIGHT + LEGEND_HEIGHT);
  const fullHeight = getRemainingHeight(pdf) - HEADING_HEIGHT - LEGEND_HEIGHT;
  const sketch = fitSketch(item, language, fullHeight, trailingHeight);
  const {height} = sketch;
  const headingY = pdf.y;
  const top = headingY + HEADING_HEIGHT;

  writeHeading(pdf, texts.sketch);
  pdf.y = headingY + 2;
  writeParagraph(
    pdf,
    `${texts.scale} 1:${formatNumber(sketch.scaleDenominator, language)} (A4)`,
    {fontSize: 9, align: 'right'},
  );

  pdf.save().translate(MARGINS.left, top).lineJoin('round');
  sketch.shapes.forEach(shape => paintShape(pdf, shape));
  pdf
    .rect(0, 0, CONTENT_WIDTH, height)
    .lineWidth(0.6)
    .stroke(PALETTE.strongBorder)
    .restore();

  const legend = item.kind === 'point' ? texts.pointLegend : texts.sketchLegend;
  pdf.y = top + height + 4;
  writeParagraph(
    pdf,
    sketch.hasOmittedLabels ? `${legend} ${texts.omittedLabels}` : legend,
    {
      fontSize: 7.5,
      color: PALETTE.mutedText,
    },
  );
  pdf.y = top + height + LEGEND_HEIGHT;
}
