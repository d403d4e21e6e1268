import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {decode} from '@googlemaps/polyline-codec';
import {
  calculateDistance,
  calculateRouteProgress,
  convertToLatLon,
  convertToStereo70,
  ROUTE_POLYLINE_PRECISION,
  type Language,
  type LatLon,
} from '@hotar/core';
import {afterAll, describe, expect, it} from 'vitest';

import {getReferenceRoadsFile} from '../dev/routing';
import type {DrivingRoute} from '../src/routing/schemas';
import {buildRoutingTiles, readTilesConfig} from '../src/routing/tiles';
import {importValhalla} from '../src/routing/valhalla';
import {useTestApp} from './support/testApp';

const referenceDataDirectory = process.env.REFERENCE_DATA_DIR ?? '';

const BRASOV = {lat: 45.6427, lon: 25.5887};
const SANPETRU_FIELDS = {lat: 45.7227, lon: 25.6402};
const BUCHAREST = {lat: 44.4268, lon: 26.1025};

function decodeShape(route: DrivingRoute): LatLon[] {
  return decode(route.polyline, ROUTE_POLYLINE_PRECISION).map(([lat, lon]) => ({
    lat,
    lon,
  }));
}

describe.skipIf(!referenceDataDirectory)(
  'Valhalla on the reference roads',
  () => {
    const roadsFile = getReferenceRoadsFile(referenceDataDirectory);
    let tilesDirectory: string;

    const app = useTestApp(async () => {
      tilesDirectory = await fs.mkdtemp(path.join(tmpdir(), 'hotar-tiles-'));
      await buildRoutingTiles(roadsFile, tilesDirectory);
      return {environment: {ROUTING_TILES_DIR: tilesDirectory}};
    });
    afterAll(() => fs.rm(tilesDirectory, {recursive: true}));

    const requestRoute = (
      origin: LatLon,
      destination: LatLon,
      language: Language = 'en',
    ) => app.anonymous.post('/routes').send({origin, destination, language});

    async function createActor() {
      const {Actor} = await importValhalla();
      return new Actor((await readTilesConfig(tilesDirectory))!);
    }

    async function getRoute(
      ...query: Parameters<typeof requestRoute>
    ): Promise<DrivingRoute> {
      return (await requestRoute(...query).expect(200)).body;
    }

    it('routes from central Brașov to the Sânpetru fields in about 11 km', async () => {
      const {distanceM} = await getRoute(BRASOV, SANPETRU_FIELDS);
      expect(distanceM).toBeGreaterThan(10_000);
      expect(distanceM).toBeLessThan(12_000);
    });

    it('routes from central Bucharest to the road nearest to X 330000, Y 590000', async () => {
      const target = {x70: 330000, y70: 590000};
      const destination = convertToLatLon(target);
      const roadEnd = decodeShape(await getRoute(BUCHAREST, destination)).at(
        -1,
      )!;
      // The extract ends south of the target, so the nearest road is almost 1 km from it.
      const {0: nearest} = await (
        await createActor()
      ).locate({locations: [destination], costing: 'auto', verbose: true});
      expect(calculateDistance(convertToStereo70(roadEnd), target)).toBeCloseTo(
        nearest.edges[0].distance,
        -1,
      );
    });

    it('drives on a farm track to reach a field', async () => {
      const actor = await createActor();
      const {polyline} = await getRoute(BRASOV, SANPETRU_FIELDS);
      const {edges} = await actor.traceAttributes({
        encoded_polyline: polyline,
        costing: 'auto',
        shape_match: 'walk_or_snap',
      });
      expect(edges.at(-1).use).toBe('track');
    });

    it('returns a shape and maneuvers that agree with its distance and duration', async () => {
      const route = await getRoute(BRASOV, SANPETRU_FIELDS);
      const progress = calculateRouteProgress(
        {...route, shape: decodeShape(route)},
        BRASOV,
      );
      expect(progress.remainingDistanceM / route.distanceM).toBeCloseTo(1, 2);
      expect(progress.remainingDurationS / route.durationS).toBeCloseTo(1, 2);
    });

    it.each([
      ['en', /arrived|destination/],
      ['ro', /destinați/i],
    ] as const)(
      'writes instructions in language %s',
      async (language, expected) => {
        const {maneuvers} = await getRoute(BRASOV, SANPETRU_FIELDS, language);
        expect(maneuvers.at(-1)).toMatchObject({
          type: 'arrive',
          instruction: expect.stringMatching(expected),
        });
      },
    );

    it.each([
      ['an unconnected road network', BUCHAREST],
      ['a location with no road nearby', {lat: 46.7712, lon: 23.6236}],
      ['the pole', {lat: 90, lon: 180}],
    ])('answers route_not_found for %s', async (_description, destination) => {
      const response = await requestRoute(BRASOV, destination).expect(404);
      expect(response.body.code).toBe('route_not_found');
    });

    it('keeps the current tiles when an import fails', async () => {
      const previousNames = await fs.readdir(tilesDirectory);
      await expect(
        buildRoutingTiles(import.meta.filename, tilesDirectory),
      ).rejects.toThrow('No routing tiles were built');
      expect(await fs.readdir(tilesDirectory)).toEqual(previousNames);
    });

    it('switches to a new import without removing the tiles of a running server', async () => {
      const {mjolnir: previous} = (await readTilesConfig(tilesDirectory))!;
      await buildRoutingTiles(roadsFile, tilesDirectory);
      expect(
        (await readTilesConfig(tilesDirectory))?.mjolnir.tile_dir,
      ).not.toBe(previous.tile_dir);
      expect(await fs.readdir(previous.tile_dir)).not.toEqual([]);
    });
  },
);
