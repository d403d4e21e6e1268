import {formatNumber, type Language} from '@hotar/core';

import {PALETTE} from '../../mail/palette';
import {
  createRectanglePoints,
  type Point,
  type Shape,
  type TextShape,
} from './shapes';
import {roundUpToSeries, type Viewport} from './viewport';

const ROUND_MANTISSAS = [1, 2, 5];
const MIN_GRID_SPACING = 70;
const MIN_SCALE_BAR_WIDTH = 50;
const GRID_LABEL_INSET = 8;
/** No grid value is drawn this close to a corner, where other elements are. */
const CORNER_CLEARANCE = 44;
const INK = {stroke: PALETTE.text, strokeWidth: 0.6};

function createCaption(
  text: string,
  center: Point,
  color: string = PALETTE.mutedText,
): TextShape {
  return {type: 'text', text, center, fontSize: 6.5, color};
}

function listMultiples(step: number, center: number, span: number): number[] {
  const firstIndex = Math.ceil((center - span / 2) / step);
  const lastIndex = Math.floor((center + span / 2) / step);
  return Array.from(
    {length: lastIndex - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

/** Stereo 70 grid lines, with X along the left edge and Y along the top. */
export function createGrid({
  width,
  height,
  center,
  pointsPerMetre,
  project,
}: Viewport): Shape[] {
  const stepM = roundUpToSeries(
    MIN_GRID_SPACING / pointsPerMetre,
    ROUND_MANTISSAS,
  );
  const paint = {stroke: PALETTE.border, strokeWidth: 0.5};
  const isClearOfCorners = (offset: number, length: number) =>
    offset > CORNER_CLEARANCE && offset < length - CORNER_CLEARANCE;
  const shapes: Shape[] = [];

  for (const x70 of listMultiples(stepM, center.x70, height / pointsPerMetre)) {
    const {y} = project({...center, x70});
    const hasCaption = isClearOfCorners(y, height);
    shapes.push({
      type: 'line',
      points: [
        {x: hasCaption ? 2 * GRID_LABEL_INSET : 0, y},
        {x: width, y},
      ],
      ...paint,
    });
    if (hasCaption) {
      shapes.push({
        ...createCaption(`X ${x70}`, {x: GRID_LABEL_INSET, y}),
        rotationDegrees: -90,
      });
    }
  }
  for (const y70 of listMultiples(stepM, center.y70, width / pointsPerMetre)) {
    const {x} = project({...center, y70});
    const hasCaption = isClearOfCorners(x, width);
    shapes.push({
      type: 'line',
      points: [
        {x, y: hasCaption ? 2 * GRID_LABEL_INSET : 0},
        {x, y: height},
      ],
      ...paint,
    });
    if (hasCaption) {
      shapes.push(createCaption(`Y ${y70}`, {x, y: GRID_LABEL_INSET}));
    }
  }
  return shapes;
}

export function createNorthArrow({width}: Viewport): Shape[] {
  const x = width - 20;
  const tip = {x, y: 22};
  const notch = {x, y: 42};
  return [
    {
      type: 'text',
      text: 'N',
      center: {x, y: 14},
      fontSize: 9,
      color: PALETTE.text,
      isBold: true,
    },
    {
      type: 'polygon',
      points: [tip, notch, {x: x - 6, y: 48}],
      fill: PALETTE.text,
      ...INK,
    },
    {
      type: 'polygon',
      points: [tip, notch, {x: x + 6, y: 48}],
      fill: PALETTE.white,
      ...INK,
    },
  ];
}

export function createScaleBar(
  {height, pointsPerMetre}: Viewport,
  language: Language,
): Shape[] {
  const lengthM = roundUpToSeries(
    MIN_SCALE_BAR_WIDTH / pointsPerMetre,
    ROUND_MANTISSAS,
  );
  const half = {width: (lengthM * pointsPerMetre) / 2, height: 3.5};
  const start = {x: 20, y: height - 12};
  const middle = {x: start.x + half.width, y: start.y};
  const captionY = start.y - 6;
  return [
    {
      type: 'polygon',
      points: createRectanglePoints(start, half),
      fill: PALETTE.text,
      ...INK,
    },
    {
      type: 'polygon',
      points: createRectanglePoints(middle, half),
      fill: PALETTE.white,
      ...INK,
    },
    createCaption('0', {x: start.x, y: captionY}, PALETTE.text),
    createCaption(
      `${formatNumber(lengthM, language)} m`,
      {x: middle.x + half.width, y: captionY},
      PALETTE.text,
    ),
  ];
}
