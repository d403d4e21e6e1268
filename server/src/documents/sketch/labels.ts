import {PALETTE} from '../../mail/palette';
import {estimateTextWidth, type LabelSpace} from './labelSpace';
import {
  getAngle,
  getDistance,
  movePoint,
  type Point,
  type Shape,
  type TextShape,
} from './shapes';

/** Up to this many vertices, every label is attempted, with a leader line where needed. */
const SPARSE_VERTEX_COUNT = 24;
/** In a denser outline, numbered vertices are at least this far apart. */
const MIN_NUMBER_SPACING = 24;
const NEAR_GAP = 9;
const FAR_GAP = 21;
const CANDIDATE_TURNS = [0, 0.5, -0.5, 1, -1, Math.PI];

export interface Outline {
  points: Point[];
  isClockwise: boolean;
}

export interface Labels {
  shapes: Shape[];
  labelCount: number;
}

type LabelStyle = Omit<TextShape, 'center'>;

function getPoint({points}: Outline, index: number): Point {
  const point = points.at(index % points.length);
  if (!point) {
    throw new Error('outline.points is empty');
  }
  return point;
}

/** The direction that leaves the parcel at a right angle to the side from `index` to the next vertex. */
function getOutwardAngle(outline: Outline, index: number): number {
  const sideAngle = getAngle(
    getPoint(outline, index),
    getPoint(outline, index + 1),
  );
  return sideAngle + (outline.isClockwise ? -Math.PI / 2 : Math.PI / 2);
}

function getOutwardBisector(outline: Outline, index: number): number {
  const before = getOutwardAngle(outline, index - 1);
  const after = getOutwardAngle(outline, index);
  return Math.atan2(
    Math.sin(before) + Math.sin(after),
    Math.cos(before) + Math.cos(after),
  );
}

/** Ranks sharp turns between long sides first. */
function calculateProminence(outline: Outline, index: number): number {
  const point = getPoint(outline, index);
  const turn =
    getOutwardAngle(outline, index) - getOutwardAngle(outline, index - 1);
  const sideLengths = [-1, 1].map(offset =>
    getDistance(point, getPoint(outline, index + offset)),
  );
  return Math.abs(Math.sin(turn / 2)) * Math.min(...sideLengths);
}

/** Puts horizontal text near `anchor`; a distant label gets a leader line. */
function createCallout(
  space: LabelSpace,
  style: LabelStyle,
  anchor: Point,
  angle: number,
  gaps: number[],
): Shape[] {
  for (const gap of gaps) {
    const label = space.reserveFirstFree(
      CANDIDATE_TURNS.map(turn => {
        const textReach =
          (Math.abs(Math.cos(angle + turn)) *
            (estimateTextWidth(style) - style.fontSize / 2)) /
          2;
        return {
          ...style,
          center: movePoint(anchor, angle + turn, gap + textReach),
        };
      }),
    );
    if (label && gap === NEAR_GAP) {
      return [label];
    }
    if (label) {
      const leaderEnd = movePoint(
        anchor,
        getAngle(anchor, label.center),
        gap - style.fontSize * 0.65,
      );
      return [
        {
          type: 'line',
          points: [anchor, leaderEnd],
          stroke: PALETTE.mutedText,
          strokeWidth: 0.4,
        },
        label,
      ];
    }
  }
  return [];
}

/** Numbers vertex 1 and then the others by prominence, as far as the labels fit. */
export function createVertexLabels(
  outline: Outline,
  space: LabelSpace,
): Labels {
  const isSparse = outline.points.length <= SPARSE_VERTEX_COUNT;
  const rankedVertices = outline.points
    .map((point, index) => ({
      point,
      index,
      prominence: index === 0 ? Infinity : calculateProminence(outline, index),
    }))
    .sort((first, second) => second.prominence - first.prominence);
  const numberedPoints: Point[] = [];
  const shapes: Shape[] = [];

  for (const {point, index} of rankedVertices) {
    if (
      !isSparse &&
      numberedPoints.some(
        other => getDistance(point, other) < MIN_NUMBER_SPACING,
      )
    ) {
      continue;
    }
    const style: LabelStyle = {
      type: 'text',
      text: String(index + 1),
      fontSize: isSparse ? 9.5 : 7.5,
      color: PALETTE.brand,
      isBold: true,
    };
    const gaps = isSparse || index === 0 ? [NEAR_GAP, FAR_GAP] : [NEAR_GAP];
    const callout = createCallout(
      space,
      style,
      point,
      getOutwardBisector(outline, index),
      gaps,
    );
    if (callout.length > 0) {
      numberedPoints.push(point);
      shapes.push(...callout, {
        type: 'circle',
        center: point,
        radius: 2,
        fill: PALETTE.white,
        stroke: PALETTE.brand,
        strokeWidth: 1,
      });
    }
  }
  return {shapes, labelCount: numberedPoints.length};
}

/** `texts[index]` labels the side from vertex `index` to the next one. */
export function createSideLabels(
  outline: Outline,
  space: LabelSpace,
  texts: string[],
): Labels {
  const isSparse = outline.points.length <= SPARSE_VERTEX_COUNT;
  const labels = texts.map((text, index) => {
    const style: LabelStyle = {
      type: 'text',
      text,
      fontSize: isSparse ? 8.5 : 7,
      color: PALETTE.text,
    };
    const start = getPoint(outline, index);
    const end = getPoint(outline, index + 1);
    const middle = {x: (start.x + end.x) / 2, y: (start.y + end.y) / 2};
    const outwardAngle = getOutwardAngle(outline, index);
    // atan() keeps the text upright; a vertical side reads from the bottom.
    const slopeDegrees =
      (Math.atan(Math.tan(getAngle(start, end))) * 180) / Math.PI;
    const rotationDegrees =
      slopeDegrees > 89 ? slopeDegrees - 180 : slopeDegrees;
    const offsets =
      getDistance(start, end) > estimateTextWidth(style)
        ? [style.fontSize, -style.fontSize]
        : [];

    const label = space.reserveFirstFree(
      offsets.map(offset => ({
        ...style,
        center: movePoint(middle, outwardAngle, offset),
        rotationDegrees,
      })),
    );
    return label
      ? [label]
      : createCallout(
          space,
          style,
          middle,
          outwardAngle,
          isSparse ? [FAR_GAP] : [],
        );
  });
  return {
    shapes: labels.flat(),
    labelCount: labels.filter(shapes => shapes.length > 0).length,
  };
}
