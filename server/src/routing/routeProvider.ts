import type {DrivingRoute, RouteQuery} from './schemas';

export interface RouteProvider {
  /** Resolves to null when no road connects the two locations. */
  findRoute(query: RouteQuery): Promise<DrivingRoute | null>;
}
