import {drawFields} from './drawFields';
import {
  convertToDistrictExtent,
  doExtentsOverlap,
  getExtent,
  listDistricts,
  type District,
  type Extent,
} from './landscape';
import {sampleFractalNoise} from './noise';
import {
  createBitmap,
  createCanvasContext,
  createShade,
  getTextures,
  type Rgba,
} from './textures';

export const TILE_SIZE_DP = 256;

/** Length of the 45.72° parallel, on which the landscape is true to scale. */
const WORLD_SIZE_M = 27_980_000;
/** The default device position, as fractions of the Web Mercator square. */
const ORIGIN = {x: 0.5712236, y: 0.3568687};
/** Below this zoom the fields are enlarged, so that a tile has a bounded count. */
const MIN_TRUE_SCALE_ZOOM = 15;

interface Tile {
  context: CanvasRenderingContext2D;
  extent: Extent;
  sizeM: number;
}

function drawDistrict(tile: Tile, district: District, scale: number) {
  const {context, extent, sizeM} = tile;
  const pxPerM = context.canvas.width / sizeM;
  const toPixelX = (x: number) => (x - extent.minX) * pxPerM;
  const toPixelY = (y: number) => (y - extent.minY) * pxPerM;
  const outline = new Path2D();
  district.outline.forEach(({x, y}) =>
    outline.lineTo(toPixelX(x), toPixelY(y)),
  );
  outline.closePath();
  const {minX, minY, maxX, maxY} = convertToDistrictExtent(extent, district);

  context.save();
  context.clip(outline);
  context.translate(toPixelX(district.center.x), toPixelY(district.center.y));
  context.rotate(district.angleRad);
  context.scale(pxPerM * scale, pxPerM * scale);
  drawFields(
    {
      context,
      extent: {
        minX: minX / scale,
        minY: minY / scale,
        maxX: maxX / scale,
        maxY: maxY / scale,
      },
      pxPerM: (TILE_SIZE_DP / sizeM) * scale,
    },
    district.seed,
  );
  context.restore();

  context.strokeStyle = '#A39A82';
  context.lineWidth = 6 * pxPerM * scale;
  context.stroke(outline);
}

/** Stretches a coarse bitmap over the tile, with a border that hides the seams. */
function drawOverlay(
  {context, extent, sizeM}: Tile,
  cellCount: number,
  getColor: (x: number, y: number) => Rgba,
) {
  const cellSizeM = sizeM / cellCount;
  const cellSizePx = context.canvas.width / cellCount;
  const bitmap = createBitmap(cellCount + 2, (column, row) =>
    getColor(
      extent.minX + (column - 0.5) * cellSizeM,
      extent.minY + (row - 0.5) * cellSizeM,
    ),
  );
  const sizePx = (cellCount + 2) * cellSizePx;
  context.drawImage(bitmap, -cellSizePx, -cellSizePx, sizePx, sizePx);
}

/** Forests on the high ground, which is never near the origin. */
function getForestColor(x: number, y: number, scale: number): Rgba {
  const featureSizeM = 1500 * scale ** 0.75;
  const elevation = sampleFractalNoise(x / featureSizeM, y / featureSizeM, 6);
  const clearing = Math.max(0, 1 - Math.hypot(x, y) / 3000);
  const density = Math.min(1, Math.max(0, (elevation - clearing - 0.53) * 60));
  const light = sampleFractalNoise(x / 90 / scale, y / 90 / scale, 2) * 30;
  // The haze lowers the contrast of enlarged fields.
  const haze = Math.min(0.6, Math.log2(scale) * 0.14);
  const mix = (field: number, forest: number) =>
    field + (forest + light - field) * density;
  return [
    mix(98, 26),
    mix(112, 50),
    mix(68, 26),
    255 * Math.max(density, haze),
  ];
}

/** Draws simulated aerial imagery. The result depends on the arguments alone. */
export function drawTile(column: number, row: number, zoom: number) {
  const pixelRatio = Math.min(2, Math.ceil(window.devicePixelRatio));
  const context = createCanvasContext(TILE_SIZE_DP * pixelRatio);
  const sizeM = WORLD_SIZE_M / 2 ** zoom;
  const minX = column * sizeM - ORIGIN.x * WORLD_SIZE_M;
  const minY = row * sizeM - ORIGIN.y * WORLD_SIZE_M;
  const extent = {minX, minY, maxX: minX + sizeM, maxY: minY + sizeM};
  const tile = {context, extent, sizeM};
  const scale = 2 ** Math.max(0, MIN_TRUE_SCALE_ZOOM - zoom);

  listDistricts(extent, scale)
    .filter(district => doExtentsOverlap(getExtent(district.outline), extent))
    .forEach(district => drawDistrict(tile, district, scale));

  if (scale > 1) {
    drawOverlay(tile, 96, (x, y) => getForestColor(x, y, scale));
  }
  const patchSizeM = Math.max(26, sizeM / 6);
  drawOverlay(tile, 48, (x, y) => {
    const moisture = sampleFractalNoise(x / patchSizeM, y / patchSizeM, 4);
    return createShade((moisture - 0.55) * 0.5);
  });
  const {width} = context.canvas;
  context.drawImage(getTextures().grain, 0, 0, width, width);
  return context.canvas;
}
