import {describe, expect, it} from 'vitest';

import {straightLineRouteProvider} from './support/straightLineRouteProvider';
import {useTestApp} from './support/testApp';

const QUERY = {
  origin: {lat: 45.6427, lon: 25.5887},
  destination: {lat: 45.7227, lon: 25.6402},
  language: 'en',
};

describe('POST /routes with a route provider', () => {
  const app = useTestApp({
    overrides: {routeProvider: straightLineRouteProvider},
  });

  it('returns the route without an account', async () => {
    const response = await app.anonymous
      .post('/routes')
      .send(QUERY)
      .expect(200);
    expect(response.body).toEqual(
      await straightLineRouteProvider.findRoute({...QUERY, language: 'en'}),
    );
  });

  it('answers route_not_found when the provider has no route', async () => {
    const destination = {lat: 48.85, lon: 2.35};
    const response = await app.anonymous
      .post('/routes')
      .send({...QUERY, destination})
      .expect(404);
    expect(response.body.code).toBe('route_not_found');
  });

  it.each([{origin: {lat: 91, lon: 0}}, {destination: null}, {language: 'de'}])(
    'refuses %j',
    async changes => {
      await app.anonymous
        .post('/routes')
        .send({...QUERY, ...changes})
        .expect(400);
    },
  );
});

describe.each([undefined, '/nonexistent/tiles'])(
  'POST /routes with ROUTING_TILES_DIR=%s',
  tilesDirectory => {
    const app = useTestApp({environment: {ROUTING_TILES_DIR: tilesDirectory}});

    it('answers routing_unavailable', async () => {
      const response = await app.anonymous
        .post('/routes')
        .send(QUERY)
        .expect(503);
      expect(response.body.code).toBe('routing_unavailable');
    });
  },
);
