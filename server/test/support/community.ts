import {
  convertToLatLon,
  convertToStereo70,
  type LatLon,
  type ReportReason,
} from '@hotar/core';

import type {PublicParcel} from '../../src/public-parcels/schemas';
import type {Report} from '../../src/reports/schemas';
import type {Item, ItemWrite} from '../../src/items/schemas';
import {createItem, createRectangle, SANPETRU_FIELDS} from './items';
import type {TestApp} from './testApp';
import {createUser, type TestUser} from './users';

const ORIGIN_SPACING_M = 3000;
export const REPORT_TEXT = 'It lies across the road.';

let originCount = 0;

/** Returns a position far from every earlier one, so that tests share no viewport. */
export function generateOrigin(): LatLon {
  const {x70, y70} = convertToStereo70(SANPETRU_FIELDS);
  originCount += 1;
  return convertToLatLon({x70, y70: y70 - ORIGIN_SPACING_M * originCount});
}

/** Creates a new owner with a public 50 × 40 m parcel at a new origin. */
export async function createPublicParcel(
  app: TestApp,
  overrides: Partial<ItemWrite> = {},
) {
  const owner = await createUser(app);
  const origin = generateOrigin();
  const item = await createItem(owner, {
    visibility: 'public',
    vertices: createRectangle({origin}),
    ...overrides,
  });
  return {owner, origin, item};
}

/** Requests a viewport of about 1.5 × 2.2 km. */
export async function getViewport(
  app: TestApp,
  {lat, lon}: LatLon,
): Promise<{parcels: PublicParcel[]; isTruncated: boolean}> {
  const bbox = [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01].join();
  const response = await app.anonymous
    .get('/public-parcels')
    .query({bbox})
    .expect(200);
  return response.body;
}

export async function isOnPublicMap(
  app: TestApp,
  item: Item,
): Promise<boolean> {
  const {parcels} = await getViewport(app, item.vertices[0]!);
  return parcels.some(parcel => parcel.id === item.id);
}

export function sendReport(
  reporter: TestUser,
  itemId: string,
  changes: {reason?: string; text?: string} = {},
) {
  return reporter.api
    .post('/reports')
    .send({itemId, reason: 'wrong_location', text: REPORT_TEXT, ...changes});
}

/** Sends each report from a new user. */
export async function createReports(
  app: TestApp,
  itemId: string,
  reportCount: number,
  reason: ReportReason = 'wrong_location',
): Promise<Report[]> {
  const reports: Report[] = [];
  while (reports.length < reportCount) {
    const response = await sendReport(await createUser(app), itemId, {
      reason,
    }).expect(201);
    reports.push(response.body);
  }
  return reports;
}
