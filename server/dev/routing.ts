import path from 'node:path';

import {resolveServerPath} from '../src/paths';
import type {RouteProvider} from '../src/routing/routeProvider';
import {buildRoutingTiles, readTilesConfig} from '../src/routing/tiles';
import {createValhallaRouteProvider} from '../src/routing/valhallaRouteProvider';
import {straightLineRouteProvider} from '../test/support/straightLineRouteProvider';

const CACHE_DIRECTORY = resolveServerPath(
  'node_modules',
  '.cache',
  'routing-tiles',
);

export function getReferenceRoadsFile(referenceDataDirectory: string): string {
  return path.join(referenceDataDirectory, 'roads', 'brasov_bucharest.osm.pbf');
}

/** Builds the tiles of the reference roads on first use, and returns their directory. */
export async function prepareReferenceTiles(
  referenceDataDirectory: string,
): Promise<string> {
  if (!(await readTilesConfig(CACHE_DIRECTORY))) {
    await buildRoutingTiles(
      getReferenceRoadsFile(referenceDataDirectory),
      CACHE_DIRECTORY,
    );
  }
  return CACHE_DIRECTORY;
}

export async function createDevRouteProvider(
  referenceDataDirectory = process.env.REFERENCE_DATA_DIR,
): Promise<RouteProvider | null> {
  if (!referenceDataDirectory) {
    console.log(
      'Routes are straight lines. Set REFERENCE_DATA_DIR for real roads.',
    );
    return straightLineRouteProvider;
  }
  return createValhallaRouteProvider(
    await prepareReferenceTiles(referenceDataDirectory),
  );
}
