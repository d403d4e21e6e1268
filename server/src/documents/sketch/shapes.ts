/** In typographic points from the top left corner of the sketch; y grows downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface TextShape {
  type: 'text';
  text: string;
  center: Point;
  fontSize: number;
  color: string;
  isBold?: boolean;
  /** Clockwise, around `center`. */
  rotationDegrees?: number;
}

export type Shape =
  | ({type: 'polygon'; points: Point[]} & Paint)
  | ({type: 'line'; points: [Point, Point]} & Paint)
  | ({type: 'circle'; center: Point; radius: number} & Paint)
  | TextShape;

/** Half the height of Inter's digits, as a fraction of the font size. */
export const BASELINE_OFFSET_RATIO = 0.364;

export function movePoint(
  {x, y}: Point,
  angle: number,
  distance: number,
): Point {
  return {x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance};
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function createRectanglePoints(
  {x, y}: Point,
  {width, height}: Size,
): Point[] {
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
}
