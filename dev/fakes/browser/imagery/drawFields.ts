import {hashToUnit} from '../../hashToUnit';
import {getCellStart, listCellIndexes, type Extent} from './landscape';
import {getTextures} from './textures';

const ROW_HEIGHT_M = 84;
const STRIP_WIDTH_M = 22;
const HEDGE_PROBABILITY = 0.38;
const TREE_SPACING_M = 3.4;
const FURROW_SPACING_M = 0.9;
const MIN_FURROW_PX_PER_M = 1;
const MIN_TREE_PX_PER_M = 0.5;
const CROP_COLORS = [
  '#40602F',
  '#476538',
  '#4F6A38',
  '#587040',
  '#5E7440',
  '#667A42',
  '#6B7C44',
  '#7A874E',
  '#536E3B',
  '#706043',
  '#806F4F',
  '#8C7956',
  '#96845F',
];

/** The context is in the district's rotated frame, in metres. */
export interface FieldCanvas {
  context: CanvasRenderingContext2D;
  extent: Extent;
  pxPerM: number;
}

interface Strip {
  seed: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

function listStrips({minX, maxX}: Extent, row: number, seed: number): Strip[] {
  const top = getCellStart(row, ROW_HEIGHT_M, seed) - ROW_HEIGHT_M / 2;
  const bottom = getCellStart(row + 1, ROW_HEIGHT_M, seed) - ROW_HEIGHT_M / 2;
  const rowSeed = seed + row * 613;
  const meanWidth = STRIP_WIDTH_M * (0.85 + hashToUnit(rowSeed) * 0.5);
  return listCellIndexes(minX, maxX, meanWidth).map(column => {
    const left = getCellStart(column, meanWidth, rowSeed);
    return {
      seed: rowSeed * 257 + column,
      left,
      top,
      width: getCellStart(column + 1, meanWidth, rowSeed) - left,
      height: bottom - top,
    };
  });
}

function drawStrip({context, pxPerM}: FieldCanvas, strip: Strip) {
  const {seed, left, top, width, height} = strip;
  const colorIndex = Math.floor(hashToUnit(seed, 1) * CROP_COLORS.length);
  context.fillStyle = CROP_COLORS[colorIndex] ?? 'transparent';
  // One pixel of overlap leaves no antialiasing gap between strips.
  context.fillRect(left, top, width + 1 / pxPerM, height + 1 / pxPerM);
  if (pxPerM < MIN_FURROW_PX_PER_M) {
    return;
  }

  const contrast = 0.05 + hashToUnit(seed, 2) * 0.1;
  for (let index = 0; index * FURROW_SPACING_M < width; index += 1) {
    const alpha = contrast * (0.25 + hashToUnit(seed, index, 3));
    context.fillStyle = `rgba(20, 22, 8, ${alpha})`;
    context.fillRect(left + index * FURROW_SPACING_M, top, 0.32, height);
  }
  context.fillStyle = 'rgba(28, 42, 20, 0.45)';
  context.fillRect(left, top, 0.35, height);
}

function drawTrack({context, extent}: FieldCanvas, y: number, seed: number) {
  const {minX, maxX} = extent;
  const drawBand = (offset: number, width: number, color: string) => {
    context.fillStyle = color;
    context.fillRect(minX, y + offset - width / 2, maxX - minX, width);
  };
  if (hashToUnit(seed, 4) < 0.5) {
    drawBand(0, 4.2, 'rgba(70, 86, 48, 0.6)');
    drawBand(0, 2.8, '#AB9B78');
    drawBand(0, 0.7, 'rgba(110, 118, 72, 0.4)');
  } else {
    drawBand(0, 1.1, '#A39673');
  }
}

function drawHedge({context, extent, pxPerM}: FieldCanvas, strip: Strip) {
  const {seed, left, top, height} = strip;
  if (pxPerM < MIN_TREE_PX_PER_M) {
    context.fillStyle = 'rgba(36, 60, 32, 0.8)';
    context.fillRect(left - 2, top + 3, 4, height - 6);
    return;
  }
  const {trees} = getTextures();
  for (let index = 1; (index + 1) * TREE_SPACING_M < height; index += 1) {
    const getRandom = (salt: number) => hashToUnit(seed, index, salt);
    const size = 4.6 + getRandom(5) ** 2 * 5.5;
    const x = left + (getRandom(6) - 0.5) * 1.8 - size / 2;
    const y = top + (index + getRandom(7) * 0.6) * TREE_SPACING_M - size / 2;
    const sprite = trees[Math.floor(getRandom(8) * trees.length)];
    const isVisible = y < extent.maxY && y + size > extent.minY;
    if (sprite && isVisible && getRandom(9) > 0.08) {
      context.drawImage(sprite, x, y, size, size);
    }
  }
}

/** Draws rows of crop strips, the tracks between the rows, and hedges. */
export function drawFields(canvas: FieldCanvas, seed: number) {
  const {minY, maxY} = canvas.extent;
  const rows = listCellIndexes(minY, maxY, ROW_HEIGHT_M).map(row =>
    listStrips(canvas.extent, row, seed),
  );
  const strips = rows.flat();

  strips.forEach(strip => drawStrip(canvas, strip));
  for (const [firstStrip] of rows) {
    if (firstStrip) {
      drawTrack(canvas, firstStrip.top, Math.round(firstStrip.top));
    }
  }
  strips
    .filter(strip => hashToUnit(strip.seed, 10) < HEDGE_PROBABILITY)
    .forEach(strip => drawHedge(canvas, strip));
}
