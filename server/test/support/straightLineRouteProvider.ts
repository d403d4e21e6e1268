import {createRequire} from 'node:module';
import {
  calculateDistance,
  convertToStereo70,
  isLatLonInRomania,
  ROUTE_POLYLINE_PRECISION,
} from '@hotar/core';

import type {RouteProvider} from '../../src/routing/routeProvider';

// Node finds no named exports in this UMD package, and Vitest no default export.
const polylineCodec: typeof import('@googlemaps/polyline-codec') =
  createRequire(import.meta.url)('@googlemaps/polyline-codec');

const SPEED_MPS = 50 / 3.6;

const INSTRUCTIONS = {
  en: {
    depart: 'Drive straight to the destination.',
    arrive: 'You have arrived at your destination.',
  },
  ro: {
    depart: 'Mergi drept spre destinație.',
    arrive: 'Ai ajuns la destinație.',
  },
};

/** Joins any two locations in Romania's bounding box with one straight road. */
export const straightLineRouteProvider: RouteProvider = {
  async findRoute({origin, destination, language}) {
    if (![origin, destination].every(isLatLonInRomania)) {
      return null;
    }
    const distanceM = calculateDistance(
      convertToStereo70(origin),
      convertToStereo70(destination),
    );
    const durationS = distanceM / SPEED_MPS;
    const {depart, arrive} = INSTRUCTIONS[language];
    return {
      distanceM,
      durationS,
      polyline: polylineCodec.encode(
        [origin, destination].map(({lat, lon}) => [lat, lon]),
        ROUTE_POLYLINE_PRECISION,
      ),
      maneuvers: [
        {type: 'depart', instruction: depart, shapeIndex: 0, durationS},
        {type: 'arrive', instruction: arrive, shapeIndex: 1, durationS: 0},
      ],
    };
  },
};
