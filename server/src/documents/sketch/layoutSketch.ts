import {
  calculateSideLengths,
  calculateSignedArea,
  formatAccuracy,
  formatNumber,
  type ExportItem,
  type Language,
} from '@hotar/core';

import {PALETTE} from '../../mail/palette';
import {createSideLabels, createVertexLabels} from './labels';
import {LabelSpace} from './labelSpace';
import {createGrid, createNorthArrow, createScaleBar} from './mapElements';
import type {Shape, Size} from './shapes';
import {fitViewport, type Viewport} from './viewport';

/** A point is shown with at least this much ground around it. */
const POINT_EXTENT_M = 20;
const ITEM_PAINT = {fill: PALETTE.brandTint, stroke: PALETTE.brand};

interface Drawing {
  /** In painting order. */
  shapes: Shape[];
  hasOmittedLabels: boolean;
}

export interface Sketch extends Drawing, Size {
  scaleDenominator: number;
}

function drawPoint(
  {vertices}: ExportItem,
  viewport: Viewport,
  language: Language,
): Drawing {
  const shapes = vertices.flatMap((vertex): Shape[] => {
    const center = viewport.project(vertex);
    const radius = (vertex.accuracyM ?? 0) * viewport.pointsPerMetre;
    const text = vertex.accuracyM
      ? formatAccuracy(vertex.accuracyM, language)
      : '';
    return [
      {type: 'circle', center, radius, ...ITEM_PAINT, strokeWidth: 0.6},
      {
        type: 'circle',
        center,
        radius: 3.5,
        fill: PALETTE.brand,
        stroke: PALETTE.white,
        strokeWidth: 1,
      },
      {
        type: 'text',
        text: '1',
        center: {...center, y: center.y - 12},
        fontSize: 9.5,
        color: PALETTE.brand,
        isBold: true,
      },
      {
        type: 'text',
        text,
        center: {...center, y: center.y + radius + 12},
        fontSize: 8.5,
        color: PALETTE.text,
      },
    ];
  });
  return {shapes, hasOmittedLabels: false};
}

function drawParcel(
  {vertices}: ExportItem,
  viewport: Viewport,
  language: Language,
): Drawing {
  const points = vertices.map(viewport.project);
  const outline = {points, isClockwise: calculateSignedArea(vertices) > 0};
  const space = new LabelSpace(points);
  const lengthTexts = calculateSideLengths(vertices).map(lengthM =>
    formatNumber(lengthM, language, 1),
  );
  const vertexLabels = createVertexLabels(outline, space);
  const sideLabels = createSideLabels(outline, space, lengthTexts);
  return {
    shapes: [
      {type: 'polygon', points, ...ITEM_PAINT, strokeWidth: 1.1},
      ...points.map((center): Shape => ({
        type: 'circle',
        center,
        radius: 0.9,
        fill: PALETTE.brand,
      })),
      ...sideLabels.shapes,
      ...vertexLabels.shapes,
    ],
    hasOmittedLabels:
      Math.min(vertexLabels.labelCount, sideLabels.labelCount) < points.length,
  };
}

/** Lays out the north-up, scaled drawing that the PDF and the mail's PNG both paint. */
export function layoutSketch(
  item: ExportItem,
  size: Size,
  language: Language,
): Sketch {
  const isPoint = item.kind === 'point';
  const minExtentM = isPoint
    ? Math.max(POINT_EXTENT_M, 2 * (item.vertices[0]?.accuracyM ?? 0))
    : 0;
  const viewport = fitViewport(item.vertices, size, minExtentM);
  const {shapes, hasOmittedLabels} = (isPoint ? drawPoint : drawParcel)(
    item,
    viewport,
    language,
  );
  return {
    ...size,
    scaleDenominator: viewport.scaleDenominator,
    shapes: [
      ...createGrid(viewport),
      ...shapes,
      ...createNorthArrow(viewport),
      ...createScaleBar(viewport, language),
    ],
    hasOmittedLabels,
  };
}
