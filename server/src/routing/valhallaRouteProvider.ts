import type {Language, ManeuverType} from '@hotar/core';
import {z} from 'zod';

import type {RouteProvider} from './routeProvider';
import type {DrivingRoute, RouteQuery} from './schemas';
import {readTilesConfig} from './tiles';
import {importValhalla} from './valhalla';

const LOCALES: Record<Language, string> = {en: 'en-US', ro: 'ro-RO'};

/** The farthest that a location can be from a road. */
const SEARCH_CUTOFF_M = 10_000;

/** Too far apart, unconnected regions, no road nearby, and two forms of "no path". */
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 441, 442];

/** Valhalla's `DirectionsLeg.Maneuver.Type` values; all others continue straight. */
const MANEUVER_CODES: [ManeuverType, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight_right', [9, 18, 20, 23, 37]],
  ['right', [10, 11]],
  ['u_turn', [12, 13]],
  ['left', [14, 15]],
  ['slight_left', [16, 19, 21, 24, 38]],
  ['roundabout', [26, 27]],
  ['ferry', [28, 29]],
];

const legSchema = z.object({
  shape: z.string(),
  summary: z.object({length: z.number(), time: z.number()}),
  maneuvers: z.array(
    z.object({
      type: z.number(),
      instruction: z.string(),
      begin_shape_index: z.number(),
      time: z.number(),
    }),
  ),
});
const responseSchema = z.object({trip: z.object({legs: z.tuple([legSchema])})});
const noRouteErrorSchema = z.object({code: z.literal(NO_ROUTE_ERROR_CODES)});

export function createValhallaRequest({
  origin,
  destination,
  language,
}: RouteQuery) {
  return {
    locations: [origin, destination].map(({lat, lon}) => ({
      lat,
      lon,
      search_cutoff: SEARCH_CUTOFF_M,
    })),
    costing: 'auto',
    // 0.5 is neutral. The default avoids farm tracks, which are the only way to most parcels.
    costing_options: {auto: {use_tracks: 0.5}},
    language: LOCALES[language],
    units: 'kilometers',
  };
}

function createDrivingRoute(leg: z.infer<typeof legSchema>): DrivingRoute {
  return {
    distanceM: Math.round(leg.summary.length * 1000),
    durationS: leg.summary.time,
    polyline: leg.shape,
    maneuvers: leg.maneuvers.map(maneuver => ({
      type:
        MANEUVER_CODES.find(([, codes]) =>
          codes.includes(maneuver.type),
        )?.[0] ?? 'straight',
      instruction: maneuver.instruction,
      shapeIndex: maneuver.begin_shape_index,
      durationS: maneuver.time,
    })),
  };
}

/** Resolves to null when `tilesDirectory` holds no tiles. */
export async function createValhallaRouteProvider(
  tilesDirectory: string,
): Promise<RouteProvider | null> {
  const config = await readTilesConfig(tilesDirectory);
  if (!config) {
    return null;
  }
  const {Actor} = await importValhalla();
  const actor = new Actor(config);
  return {
    async findRoute(query) {
      try {
        const response = responseSchema.parse(
          await actor.route(createValhallaRequest(query)),
        );
        return createDrivingRoute(response.trip.legs[0]);
      } catch (error) {
        if (noRouteErrorSchema.safeParse(error).success) {
          return null;
        }
        throw error;
      }
    },
  };
}
