import {LIMITS} from '@hotar/core';
import type {Response} from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';

import {ERROR_CODES} from '../src/http/errors';
import {insertCitiesWithOffice} from './support/cities';
import {
  createScenario,
  SCENARIO_APP_OPTIONS,
  type Scenario,
} from './support/routeScenario';
import {
  getAdmittedClient,
  ROUTE_CASES,
  sendRouteRequest,
} from './support/routeTable';
import {useTestApp} from './support/testApp';

const MALFORMED_BODIES = {
  truncated: '{"name": "a',
  oversized: JSON.stringify({name: 'a'.repeat(LIMITS.bytesPerPush)}),
  'deeply nested': '['.repeat(20_000) + ']'.repeat(20_000),
  'with NUL': '{"name": "a\\u0000"}',
  'with a non-finite number': '{"lat": 1e999}',
};

/** JSON texts that are wrong for most fields and extreme for the rest. */
const UNUSUAL_JSON_VALUES = [
  'null',
  'true',
  '{}',
  '[]',
  '""',
  '-1',
  '1e308',
  '1e-320',
  '"\\ud800"',
  '"9999-12-31T23:59:59-23:59"',
  `"${'9'.repeat(5000)}"`,
];

const UNUSUAL_URL_VALUES = [
  'NaN',
  'Infinity',
  '1e999',
  '-1',
  '1.5',
  '9'.repeat(400),
  "'%_\\",
  'ș',
];

const PLACEHOLDER = '@@placeholder@@';

const app = useTestApp(SCENARIO_APP_OPTIONS);

beforeAll(() => insertCitiesWithOffice(app.pool));

/** Returns a copy of `value` for each nested value, with the placeholder in its position. Arrays vary their first element. */
function listPlaceholderVariants(value: unknown): unknown[] {
  if (Array.isArray(value)) {
    return [
      PLACEHOLDER,
      ...listPlaceholderVariants(value[0]).map(first => [
        first,
        ...value.slice(1),
      ]),
    ];
  }
  const entries =
    typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    PLACEHOLDER,
    ...entries.flatMap(([key, child]) =>
      listPlaceholderVariants(child).map(variant => ({
        ...Object.fromEntries(entries),
        [key]: variant,
      })),
    ),
  ];
}

function expectRefusal({status, body}: Response, description: string): void {
  expect(Math.floor(status / 100), description).toBe(4);
  expect(ERROR_CODES, description).toContain(body.code);
}

describe.each(ROUTE_CASES)('$route', ({route, audience, createParts}) => {
  let scenario: Scenario;

  function sendRequest(parts = createParts(scenario)) {
    return sendRouteRequest(
      getAdmittedClient(scenario, audience),
      route,
      parts,
    );
  }

  function sendJsonText(text: string) {
    return sendRequest({
      ...createParts(scenario),
      body: undefined,
      form: undefined,
    })
      .type('json')
      .send(text);
  }

  beforeAll(async () => {
    scenario = await createScenario(app);
  });

  it('refuses malformed bodies with a reason code', async () => {
    for (const [description, text] of Object.entries(MALFORMED_BODIES)) {
      expectRefusal(await sendJsonText(text), description);
    }
  });

  it('refuses NUL in the URL with a reason code', async () => {
    expectRefusal(await sendRequest().query({name: 'a\0'}), 'query');
  });

  it('never answers an unusual value with a 5xx', async () => {
    const parts = createParts(scenario);
    const failures: string[] = [];
    async function recordFailure(
      description: string,
      request: PromiseLike<Response>,
    ) {
      if ((await request).status >= 500) {
        failures.push(description.slice(0, 600));
      }
    }

    for (const value of UNUSUAL_URL_VALUES) {
      if (parts.param) {
        await recordFailure(
          `param=${value}`,
          sendRequest({...parts, param: value}),
        );
      }
      for (const key of Object.keys(parts.query ?? {})) {
        await recordFailure(
          `${key}=${value}`,
          sendRequest({...parts, query: {...parts.query, [key]: value}}),
        );
        await recordFailure(
          `${key} twice`,
          sendRequest(parts).query({[key]: value}),
        );
      }
    }
    const variantCount = parts.body
      ? listPlaceholderVariants(parts.body).length
      : 0;
    for (let index = 0; index < variantCount; index += 1) {
      for (const value of UNUSUAL_JSON_VALUES) {
        // A new body has new idempotency keys, so that an accepted one does not shield the next.
        const variant = listPlaceholderVariants(createParts(scenario).body)[
          index
        ];
        const text = JSON.stringify(variant).replace(`"${PLACEHOLDER}"`, value);
        await recordFailure(text, sendJsonText(text));
      }
    }

    expect(failures).toEqual([]);
  });
});

it.each([
  '',
  '1,2,3',
  'a,b,c,d',
  '26,45,25,46',
  '-180,-90,180,90',
  '-1e308,0,1e308,1',
  '25,45,Infinity,46',
  'NaN,NaN,NaN,NaN',
])('refuses bbox=%s', async bbox => {
  expectRefusal(await app.anonymous.get('/public-parcels').query({bbox}), bbox);
});

it.each([
  [
    'invalid percent-encoding',
    () => app.anonymous.get('/public-parcels/%E0%A4%A'),
  ],
  ['an unknown path', () => app.anonymous.get('/unknown')],
  ['a missing body', () => app.anonymous.post('/auth/login')],
  [
    'an unknown charset',
    () =>
      app.anonymous
        .post('/auth/login')
        .type('application/json; charset=x')
        .send('{}'),
  ],
  [
    'a corrupt gzip body',
    () =>
      app.anonymous
        .post('/auth/login')
        .set('Content-Encoding', 'gzip')
        .send({}),
  ],
])('refuses %s', async (description, sendRequest) => {
  expectRefusal(await sendRequest(), description);
});
