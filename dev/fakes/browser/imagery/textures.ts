import {hashToUnit} from '../../hashToUnit';

export type Rgba = [red: number, green: number, blue: number, alpha: number];

const TREE_SPRITE_SIZE_PX = 96;
const TREE_VARIANT_COUNT = 6;

export function createCanvasContext(sizePx: number) {
  const canvas = document.createElement('canvas');
  canvas.width = sizePx;
  canvas.height = sizePx;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser has no 2D canvas context');
  }
  return context;
}

export function createBitmap(
  sizePx: number,
  getColor: (x: number, y: number) => Rgba,
) {
  const context = createCanvasContext(sizePx);
  const image = context.createImageData(sizePx, sizePx);
  for (let y = 0; y < sizePx; y += 1) {
    for (let x = 0; x < sizePx; x += 1) {
      image.data.set(getColor(x, y), (y * sizePx + x) * 4);
    }
  }
  context.putImageData(image, 0, 0);
  return context.canvas;
}

/** A translucent colour that lightens when `amount` is positive, else darkens. */
export function createShade(amount: number): Rgba {
  return amount > 0
    ? [226, 222, 170, amount * 255]
    : [12, 20, 8, -amount * 255];
}

function createTreeSprite(seed: number) {
  const context = createCanvasContext(TREE_SPRITE_SIZE_PX);
  function drawDisc(x: number, y: number, radius: number, color: string) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  const hue = 96 + hashToUnit(seed) * 26;

  context.filter = 'blur(3px)';
  drawDisc(55, 57, 30, 'rgba(10, 16, 8, 0.5)');
  context.filter = 'blur(0.8px)';
  drawDisc(46, 46, 26, `hsl(${hue} 30% 19%)`);
  for (let index = 0; index < 46; index += 1) {
    const angle = hashToUnit(seed, index, 0) * 2 * Math.PI;
    const distance = Math.sqrt(hashToUnit(seed, index, 1)) * 24;
    const x = Math.cos(angle) * distance;
    const y = Math.sin(angle) * distance;
    // The sun is in the north-west, opposite the shadow.
    const lightness = 21 + hashToUnit(seed, index, 2) * 6 - (x + y) * 0.14;
    const radius = 4 + hashToUnit(seed, index, 3) * 5;
    drawDisc(46 + x, 46 + y, radius, `hsl(${hue} 30% ${lightness}%)`);
  }
  return context.canvas;
}

function createTextures() {
  return {
    grain: createBitmap(256, (x, y) =>
      createShade((hashToUnit(x, y) - 0.55) * 0.13),
    ),
    trees: Array.from({length: TREE_VARIANT_COUNT}, (_, index) =>
      createTreeSprite(index),
    ),
  };
}

let textures: ReturnType<typeof createTextures> | undefined;

export function getTextures() {
  textures ??= createTextures();
  return textures;
}
