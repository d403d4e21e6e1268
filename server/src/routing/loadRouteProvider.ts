import type {Logger} from '../logger';
import type {RouteProvider} from './routeProvider';
import {createValhallaRouteProvider} from './valhallaRouteProvider';

/** A server without tiles still starts, and answers route requests with `routing_unavailable`. */
export async function loadRouteProvider(
  tilesDirectory: string | undefined,
  logger: Logger,
): Promise<RouteProvider | null> {
  const routeProvider = tilesDirectory
    ? await createValhallaRouteProvider(tilesDirectory)
    : null;
  if (!routeProvider) {
    logger.warn(
      'Routing is unavailable: set ROUTING_TILES_DIR and run import:roads',
    );
  }
  return routeProvider;
}
