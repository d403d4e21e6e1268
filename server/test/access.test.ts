import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, it} from 'vitest';

import {createOpenApiDocument, formatOpenApiPath} from '../src/http/openapi';
import {routes} from '../src/routes';
import {insertCitiesWithOffice} from './support/cities';
import {createItem, pullPage} from './support/items';
import {
  createScenario,
  PRIVATE_TEXT,
  SCENARIO_APP_OPTIONS,
  type Scenario,
} from './support/routeScenario';
import {
  getAdmittedClient,
  ROUTE_CASES,
  ROUTE_TABLE,
  sendRouteRequest,
  type Audience,
} from './support/routeTable';
import {useTestApp} from './support/testApp';
import {createUser} from './support/users';

const CALLERS = ['anonymous', 'another user', 'moderator'] as const;

const EXPECTED_OUTCOMES: Record<
  Audience,
  Record<(typeof CALLERS)[number], 'success' | number>
> = {
  everyone: {
    anonymous: 'success',
    'another user': 'success',
    moderator: 'success',
  },
  users: {anonymous: 401, 'another user': 'success', moderator: 'success'},
  owner: {anonymous: 401, 'another user': 404, moderator: 404},
  moderators: {anonymous: 401, 'another user': 403, moderator: 'success'},
};

const JSON_BODY_ROUTES = routes
  .filter(route => route.body && !route.bodyContentType)
  .map(route => `${route.method.toUpperCase()} ${formatOpenApiPath(route)}`);

const app = useTestApp(SCENARIO_APP_OPTIONS);

beforeAll(() => insertCitiesWithOffice(app.pool));

async function createCaller(caller: (typeof CALLERS)[number]) {
  return caller === 'anonymous'
    ? app.anonymous
    : (
        await createUser(app, {
          role: caller === 'moderator' ? 'moderator' : 'user',
        })
      ).api;
}

async function readOwnerData({owner}: Scenario) {
  return {
    account: (await owner.api.get('/account').expect(200)).body,
    items: await pullPage(owner),
    deliveries: (await owner.api.get('/deliveries').expect(200)).body,
  };
}

async function countPrivilegedRows() {
  const {rows} = await app.pool.query(
    `SELECT (SELECT count(*) FROM users WHERE role = 'moderator') AS moderators,
       (SELECT count(*) FROM items WHERE hidden) AS hidden_items`,
  );
  return rows[0];
}

function addToEveryObject(body: object | undefined, fields: object): object {
  return JSON.parse(JSON.stringify(body), (_key, value) =>
    value?.constructor === Object ? {...value, ...fields} : value,
  );
}

// The drift check keeps openapi.json equal to this document.
it('has a table entry for every operation of the OpenAPI document', () => {
  const operations = Object.entries(
    createOpenApiDocument(routes).paths ?? {},
  ).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(operations.sort());
});

describe.each(ROUTE_CASES)('$route', ({route, audience, createParts}) => {
  it.each(CALLERS)(
    'gives %s the expected status and nothing of the owner’s',
    async caller => {
      const scenario = await createScenario(app);
      const ownerDataBefore = await readOwnerData(scenario);

      const response = await sendRouteRequest(
        await createCaller(caller),
        route,
        createParts(scenario),
      );

      expect(response.ok ? 'success' : response.status).toBe(
        EXPECTED_OUTCOMES[audience][caller],
      );
      const {owner, publisher} = scenario;
      for (const privateValue of [
        PRIVATE_TEXT,
        owner.id,
        owner.email,
        publisher.id,
        publisher.email,
      ]) {
        expect(response.text ?? '').not.toContain(privateValue);
      }
      expect(await readOwnerData(scenario)).toEqual(ownerDataBefore);
    },
  );
});

it.each(ROUTE_CASES.filter(({audience}) => audience === 'owner'))(
  '$route succeeds for the owner',
  async ({route, createParts}) => {
    const scenario = await createScenario(app);

    await sendRouteRequest(
      scenario.owner.api,
      route,
      createParts(scenario),
    ).expect(200);
  },
);

it.each(ROUTE_CASES.filter(({route}) => JSON_BODY_ROUTES.includes(route)))(
  '$route ignores role, ownerId and hidden',
  async ({route, audience, createParts}) => {
    const scenario = await createScenario(app);
    const newOwner = await createUser(app);
    const countsBefore = await countPrivilegedRows();
    const parts = createParts(scenario);
    const body = addToEveryObject(parts.body, {
      role: 'moderator',
      ownerId: newOwner.id,
      hidden: true,
    });

    const response = await sendRouteRequest(
      getAdmittedClient(scenario, audience),
      route,
      {...parts, body},
    );

    expect(response.ok).toBe(true);
    expect(await countPrivilegedRows()).toEqual(countsBefore);
    expect((await pullPage(newOwner)).items).toEqual([]);
  },
);

it('answers a report on a private item like one on an unknown ID', async () => {
  const item = await createItem(await createUser(app));
  const {api} = await createUser(app);
  const sendReport = (itemId: string) =>
    api
      .post('/reports')
      .send({itemId, reason: 'other', text: 'It does not exist.'})
      .expect(404);

  expect((await sendReport(item.id)).body).toEqual(
    (await sendReport(randomUUID())).body,
  );
});
