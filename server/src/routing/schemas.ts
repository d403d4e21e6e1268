import {LANGUAGES, MANEUVER_TYPES} from '@hotar/core';
import {z} from 'zod';

const locationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const routeQuerySchema = z.object({
  origin: locationSchema,
  destination: locationSchema,
  language: z.enum(LANGUAGES),
});

export const drivingRouteSchema = z
  .object({
    distanceM: z.number(),
    durationS: z.number(),
    polyline: z
      .string()
      .describe(
        'An encoded polyline with 6 decimals. It ends on the road nearest to the destination.',
      ),
    maneuvers: z.array(
      z.object({
        type: z.enum(MANEUVER_TYPES),
        instruction: z.string(),
        shapeIndex: z
          .int()
          .describe('The index of the polyline point at which it starts.'),
        durationS: z.number().describe('The travel time to the next maneuver.'),
      }),
    ),
  })
  .meta({id: 'DrivingRoute'});

export type RouteQuery = z.infer<typeof routeQuerySchema>;
export type DrivingRoute = z.infer<typeof drivingRouteSchema>;
