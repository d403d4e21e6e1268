import {calculateSegmentDistance} from '@hotar/core';

import {getDistance, movePoint, type Point, type TextShape} from './shapes';

/** The advance of Inter's widest digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.64;

interface Disc {
  center: Point;
  radius: number;
}

export function estimateTextWidth({
  text,
  fontSize,
}: Pick<TextShape, 'text' | 'fontSize'>): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

/** Covers a label with one disc per character, which holds for any rotation. */
function createDiscs(label: TextShape): Disc[] {
  const angle = ((label.rotationDegrees ?? 0) * Math.PI) / 180;
  const advance = label.fontSize * CHARACTER_WIDTH_RATIO;
  return Array.from(label.text, (_, index) => ({
    center: movePoint(
      label.center,
      angle,
      (index - (label.text.length - 1) / 2) * advance,
    ),
    radius: label.fontSize * 0.65,
  }));
}

/** Tracks which parts of the sketch the outline and the accepted labels occupy. */
export class LabelSpace {
  private readonly discs: Disc[] = [];
  private readonly outline;

  constructor(outline: Point[]) {
    this.outline = outline.map(({x, y}) => ({x70: x, y70: y}));
  }

  /** Reserves and returns the first candidate that touches nothing. */
  reserveFirstFree(candidates: TextShape[]): TextShape | undefined {
    const label = candidates.find(candidate =>
      createDiscs(candidate).every(disc => this.isFree(disc)),
    );
    if (label) {
      this.discs.push(...createDiscs(label));
    }
    return label;
  }

  private isFree({center, radius}: Disc): boolean {
    const point = {x70: center.x, y70: center.y};
    return (
      this.discs.every(
        other => getDistance(center, other.center) >= radius + other.radius,
      ) &&
      this.outline.every((start, index) => {
        const end = this.outline[index + 1] ?? this.outline[0] ?? start;
        return calculateSegmentDistance(point, start, end) >= radius;
      })
    );
  }
}
