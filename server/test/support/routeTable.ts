import {randomUUID} from 'node:crypto';

import {HARMAN, SANPETRU} from './cities';
import {createEdit, SANPETRU_FIELDS} from './items';
import type {Scenario} from './routeScenario';
import {PASSWORD} from './signUp';
import type {ApiClient} from './testApp';
import {generateEmail} from './users';

/** Who gets a 2xx for the request. `owner` is the owner of the scenario's private item. */
export type Audience = 'everyone' | 'users' | 'owner' | 'moderators';

export interface RequestParts {
  /** The value of the path's parameter. */
  param?: string;
  query?: object;
  body?: object;
  form?: object;
}

type RouteEntry = [Audience, ((scenario: Scenario) => RequestParts)?];

const APPLICANT = {
  applicantName: 'Ana Pop',
  phone: '0722123456',
  postalAddress: 'Str. Morii 1',
};

function addressPrivateItem({privateItem}: Scenario): RequestParts {
  return {param: privateItem.id};
}

function createDeliveryRequest(
  {privateItem}: Scenario,
  fields: object,
): RequestParts {
  return {
    param: privateItem.id,
    body: {
      id: randomUUID(),
      writeId: privateItem.writeId,
      language: 'en',
      ...fields,
    },
  };
}

/** One valid request for each operation of the OpenAPI document. */
export const ROUTE_TABLE: Record<string, RouteEntry> = {
  'GET /health': ['everyone'],
  'GET /ready': ['everyone'],

  'POST /auth/signup': [
    'everyone',
    () => ({body: {email: generateEmail(), password: PASSWORD}}),
  ],
  'POST /auth/login': [
    'everyone',
    ({account}) => ({body: {email: account.email, password: PASSWORD}}),
  ],
  'POST /auth/magic': ['everyone', () => ({body: {email: generateEmail()}})],
  'POST /auth/magic/redeem': [
    'everyone',
    ({account}) => ({body: {token: account.signInToken}}),
  ],
  'POST /auth/confirm': [
    'everyone',
    ({account}) => ({body: {token: account.confirmationToken}}),
  ],
  'POST /auth/logout': ['users'],
  'GET /links/sign-in': [
    'everyone',
    ({account}) => ({query: {token: account.signInToken}}),
  ],
  'GET /links/confirm-email': [
    'everyone',
    ({account}) => ({query: {token: account.confirmationToken}}),
  ],
  'POST /links/confirm-email': [
    'everyone',
    ({account}) => ({form: {token: account.confirmationToken}}),
  ],

  'GET /account': ['users'],
  'PATCH /account': [
    'users',
    () => ({body: {displayName: 'Ana Pop', language: 'ro'}}),
  ],
  'PUT /account/email': ['users', () => ({body: {email: generateEmail()}})],
  'POST /account/email/confirmation': ['users'],
  'PUT /account/password': ['users', () => ({body: {password: PASSWORD}})],
  'DELETE /account': ['users'],
  'GET /deleted-accounts/{id}': ['everyone', ({owner}) => ({param: owner.id})],

  'GET /items': ['users', () => ({query: {cursor: '0'}})],
  // Anyone's push is answered with 200; only the owner's write is applied.
  'PUT /items': [
    'users',
    ({privateItem}) => ({
      body: {items: [createEdit(privateItem, {name: 'Renamed'})]},
    }),
  ],
  'DELETE /items/{id}': [
    'owner',
    ({privateItem}) => ({
      param: privateItem.id,
      query: {
        deletedAt: new Date().toISOString(),
        writeId: randomUUID(),
        baseWriteId: privateItem.writeId,
        unacknowledgedWriteIds: randomUUID(),
      },
    }),
  ],
  'GET /items/{id}/cities': ['owner', addressPrivateItem],
  'GET /items/{id}/overlaps': ['owner', addressPrivateItem],
  'GET /items/{id}/hidden-status': ['owner', addressPrivateItem],
  'GET /items/{id}/pdf': [
    'owner',
    ({privateItem}) => ({param: privateItem.id, query: {language: 'ro'}}),
  ],
  'POST /items/{id}/share': [
    'owner',
    scenario =>
      createDeliveryRequest(scenario, {
        recipients: [generateEmail()],
        message: 'Hello',
      }),
  ],
  'POST /items/{id}/submit': [
    'owner',
    scenario =>
      createDeliveryRequest(scenario, {
        ...APPLICANT,
        siruta: SANPETRU.siruta,
        cnp: '1800101120017',
        consent: true,
        consentVersion: 1,
        consentedAt: new Date().toISOString(),
      }),
  ],
  'POST /items/{id}/mail-pdf': [
    'owner',
    scenario =>
      createDeliveryRequest(scenario, {...APPLICANT, siruta: SANPETRU.siruta}),
  ],
  'GET /deliveries': [
    'users',
    ({privateItem}) => ({query: {itemId: privateItem.id}}),
  ],
  'POST /deliveries/{id}/retry': [
    'owner',
    ({deliveryId}) => ({param: deliveryId}),
  ],

  'GET /cities': ['everyone', () => ({query: {county: 'BV'}})],
  'GET /cities/lookup': ['everyone', () => ({query: SANPETRU_FIELDS})],
  'POST /routes': [
    'everyone',
    () => ({
      body: {
        origin: {lat: 45.6427, lon: 25.5887},
        destination: SANPETRU_FIELDS,
        language: 'ro',
      },
    }),
  ],
  'GET /public-parcels': [
    'everyone',
    () => ({query: {bbox: '25.63,45.72,25.65,45.73'}}),
  ],
  'GET /public-parcels/{id}': ['everyone', addressPrivateItem],
  'POST /reports': [
    'users',
    ({publicItem}) => ({
      body: {
        itemId: publicItem.id,
        reason: 'wrong_location',
        text: 'It is across the road.',
      },
    }),
  ],

  'GET /experts': [
    'everyone',
    () => ({query: {type: 'notary', county: 'BV', offset: 0}}),
  ],
  'PUT /experts/{id}': [
    'moderators',
    () => ({
      param: randomUUID(),
      body: {
        type: 'notary',
        name: 'Ana Pop',
        countyCode: 'BV',
        phone: '0722123456',
        email: generateEmail(),
        active: true,
      },
    }),
  ],
  'GET /moderation/experts': ['moderators', () => ({query: {offset: 0}})],
  'GET /moderation/reports': ['moderators', () => ({query: {offset: 0}})],
  'POST /moderation/reports/{id}/dismiss': [
    'moderators',
    ({reportId}) => ({param: reportId}),
  ],
  'POST /moderation/reports/{id}/hide': [
    'moderators',
    ({reportId}) => ({param: reportId}),
  ],
  'GET /moderation/hidden-parcels': [
    'moderators',
    () => ({query: {offset: 0}}),
  ],
  'GET /moderation/parcels/{id}': ['moderators', addressPrivateItem],
  'POST /moderation/parcels/{id}/restore': [
    'moderators',
    ({hiddenItem}) => ({param: hiddenItem.id}),
  ],
  'GET /moderation/town-halls': [
    'moderators',
    () => ({query: {search: 'san', offset: 0}}),
  ],
  'PUT /moderation/town-halls/{siruta}': [
    'moderators',
    () => ({
      param: HARMAN.siruta,
      body: {email: generateEmail(), isConfirmed: true},
    }),
  ],
  'GET /moderation/actions': ['moderators', () => ({query: {offset: 0}})],
};

export const ROUTE_CASES = Object.entries(ROUTE_TABLE).map(
  ([route, [audience, createParts]]) => ({
    route,
    audience,
    createParts: createParts ?? ((): RequestParts => ({})),
  }),
);

/** Returns the client of a user whom the route admits. */
export function getAdmittedClient(
  {owner, moderator}: Scenario,
  audience: Audience,
): ApiClient {
  return (audience === 'moderators' ? moderator : owner).api;
}

export function sendRouteRequest(
  client: ApiClient,
  route: string,
  {param = '', query = {}, body, form}: RequestParts,
) {
  const [method = '', path = ''] = route.split(' ');
  const methodName = method.toLowerCase() as
    'get' | 'post' | 'put' | 'patch' | 'delete';
  const request = client[methodName](
    path.replace(/{\w+}/, () => encodeURIComponent(param)),
  ).query(query);
  return form ? request.type('form').send(form) : request.send(body);
}
