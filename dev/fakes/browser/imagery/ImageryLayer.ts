import {GridLayer, type Coords} from 'leaflet';

import {drawTile, TILE_SIZE_DP} from './drawTile';

export class ImageryLayer extends GridLayer {
  constructor() {
    super({tileSize: TILE_SIZE_DP, updateWhenZooming: false, maxZoom: 22});
  }

  protected override createTile({x, y, z}: Coords) {
    const canvas = drawTile(x, y, z);
    // The overlap closes the seams that appear at a fractional zoom.
    canvas.style.minWidth = canvas.style.minHeight = `${TILE_SIZE_DP + 0.6}px`;
    return canvas;
  }
}
