import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import type {ExportItem, Language} from '@hotar/core';
import {initWasm, Resvg} from '@resvg/resvg-wasm';

import {html, type Html} from '../../mail/html';
import {PALETTE} from '../../mail/palette';
import {FONT_PATHS} from '../fonts';
import {layoutSketch} from './layoutSketch';
import {BASELINE_OFFSET_RATIO, type Shape} from './shapes';

/** Small, so that the labels stay legible when a phone scales the image down. */
const SKETCH_SIZE = {width: 340, height: 300};
const PIXELS_PER_POINT = 3.5;

// The native build of resvg holds each 5 MB bitmap until a garbage collection; this one has `free`.
await initWasm(
  readFile(
    createRequire(import.meta.url).resolve('@resvg/resvg-wasm/index_bg.wasm'),
  ),
);
const fontBuffers = await Promise.all(
  Object.values(FONT_PATHS).map(fontPath => readFile(fontPath)),
);

function renderShape(shape: Shape): Html {
  if (shape.type === 'text') {
    const {text, center, fontSize, color, isBold, rotationDegrees = 0} = shape;
    return html`<text
      transform="translate(${center.x} ${center.y}) rotate(${rotationDegrees})"
      y="${fontSize * BASELINE_OFFSET_RATIO}"
      font-size="${fontSize}"
      font-weight="${isBold ? 700 : 400}"
      fill="${color}"
      >${text}</text
    >`;
  }
  const {fill = 'none', stroke = 'none', strokeWidth = 0} = shape;
  const geometry =
    shape.type === 'circle'
      ? html`<circle
          cx="${shape.center.x}"
          cy="${shape.center.y}"
          r="${shape.radius}" />`
      : html`<polygon
          points="${shape.points.map(({x, y}) => `${x},${y} `)}" />`;
  return html`<g fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
    >${geometry}</g
  >`;
}

/** Mail clients drop SVG and data URLs, so the mail carries a raster attachment. */
export function renderSketchPng({
  item,
  language,
}: {
  item: ExportItem;
  language: Language;
}): Uint8Array {
  const {width, height, shapes} = layoutSketch(item, SKETCH_SIZE, language);
  const svg = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${width}"
    height="${height}"
    font-family="Inter"
    text-anchor="middle"
    stroke-linejoin="round">
    ${shapes.map(renderShape)}
  </svg>`;
  const renderer = new Resvg(svg.markup, {
    background: PALETTE.white,
    fitTo: {mode: 'zoom', value: PIXELS_PER_POINT},
    font: {fontBuffers},
  });
  const image = renderer.render();
  const png = image.asPng();
  image.free();
  renderer.free();
  return png;
}
