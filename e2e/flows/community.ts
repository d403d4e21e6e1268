import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {
  convertToLatLon,
  type LatLon,
  type Stereo70Point,
} from '../../core/src/stereo70';
import type {ExpertFields} from '../../core/src/validation';
import testLogins from '../../server/dev/testLogins.json';
import type {Item, Report} from '../../src/generated';
import type {NewItem} from '../../src/sync/item';
import {createNewParcel, createRectangle} from '../../test/itemFixtures';
import {getButton, getField, getText, tapButton} from '../support/phone';
import {
  callApi,
  createAccount,
  createSession,
  pushItems,
  startSignedIn,
  type TestAccount,
} from './account';
import {getOffsetPosition, tapMap} from './measure';

/** One origin for each test, 5 km apart east of Bucharest, so that tests share no viewport. */
export function getTestOrigin(index: number): Stereo70Point {
  return {x70: 350_000, y70: 640_000 + 5000 * index};
}

/** The centre of the 50 × 40 m rectangle whose south-west vertex is `origin`. */
export function getParcelCenter(origin: Stereo70Point): LatLon {
  return getOffsetPosition(20, 25, origin);
}

export function getStartState(origin: Stereo70Point) {
  return {position: convertToLatLon(origin)};
}

/** Creates a new account that owns a public 50 × 40 m parcel. */
export async function publishParcel(
  origin: Stereo70Point,
  overrides: Partial<NewItem> = {},
) {
  const owner = await createAccount();
  const [item] = await pushItems(owner, [
    createNewParcel({
      visibility: 'public',
      vertices: createRectangle(origin),
      ...overrides,
    }),
  ]);
  return {owner, item: item!};
}

export async function reportAsNewUser(
  item: Item,
  changes: Partial<Report> = {},
) {
  const {token} = await createAccount();
  const body = {
    itemId: item.id,
    reason: 'wrong_location',
    text: 'It lies on the other side of the road.',
    ...changes,
  };
  await callApi('POST', '/reports', {token, body});
}

export async function isPublic(item: Item): Promise<boolean> {
  const {parcels} = await callApi<{parcels: unknown[]}>(
    'GET',
    `/public-parcels/${item.id}`,
  );
  return parcels.length > 0;
}

export function createModeratorSession(): Promise<TestAccount> {
  return createSession(testLogins.emails.moderator, testLogins.password);
}

export async function saveExpert({token}: TestAccount, body: ExpertFields) {
  await callApi('PUT', `/experts/${randomUUID()}`, {token, body});
}

/** Requests the PDF of a parcel in a city without a confirmed address, which makes its owner wait for one. */
export async function createWaitingOwner(origin: Stereo70Point) {
  const {owner, item} = await publishParcel(origin, {visibility: 'private'});
  const body = {id: randomUUID(), writeId: item.writeId};
  await callApi('POST', `/items/${item.id}/mail-pdf`, {
    token: owner.token,
    body,
  });
  return owner;
}

export async function openModeration(page: Page) {
  await startSignedIn(page, {account: await createModeratorSession()});
  await tapButton(page, 'Settings');
  await tapButton(page, /^Moderation/);
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', {name, exact: true}).last().click();
}

export async function selectCounty(page: Page, countyName: string) {
  await tapButton(page, /^County: /);
  await getField(page, 'Search counties').fill(countyName);
  await selectOption(page, countyName);
}

/** From the Map. Taps again until the public parcels have loaded. */
export async function openPublicParcel(page: Page, position: LatLon) {
  await expect(async () => {
    await tapMap(page, position);
    await expect(getButton(page, 'Report')).toBeVisible({timeout: 2000});
  }).toPass();
}

/** From the Map. */
export async function openOwnItem(page: Page, name: string) {
  await tapButton(page, 'My items');
  await tapButton(page, new RegExp(name));
}

/** On the Report screen. */
export async function sendReport(page: Page, reasonLabel = 'Wrong location') {
  await selectOption(page, reasonLabel);
  await getField(page, 'Details').fill('This field is across the stream.');
  await tapButton(page, 'Send report');
  await expect(getText(page, 'Report sent.')).toBeVisible();
}
