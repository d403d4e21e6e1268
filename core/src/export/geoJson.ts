import type {ExportItem} from './exportItem';
import {listAttributes, listPositions} from './features';

function createFeature(item: ExportItem) {
  const positions = listPositions(item);
  return {
    type: 'Feature',
    properties: {name: item.name, ...Object.fromEntries(listAttributes(item))},
    geometry:
      item.kind === 'point'
        ? {type: 'Point', coordinates: positions[0]}
        : {type: 'Polygon', coordinates: [positions]},
  };
}

/** Returns an RFC 7946 feature collection with one feature per item. */
export function createGeoJson(items: readonly ExportItem[]): string {
  const features = items.map(createFeature);
  return `${JSON.stringify({type: 'FeatureCollection', features})}\n`;
}
