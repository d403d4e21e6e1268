import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {convertToStereo70} from '../../core/src/stereo70';
import type {City} from '../../src/generated';
import {PARCEL_ORIGIN} from '../../test/itemFixtures';
import {getField, tapButton} from '../support/phone';
import {callApi} from './account';
import {getOffsetPosition} from './measure';

export const VALID_CNP = '1800101120017';

/** In Hărman, Brașov, which the dev seed leaves without an office address. */
export const HARMAN_ORIGIN = convertToStereo70({lat: 45.7167, lon: 25.6833});

/** Tests mail the same office; the name in the subject tells their requests apart. */
export function generateApplicantName() {
  return `Applicant ${randomUUID().slice(0, 8)}`;
}

export function getItemRow(page: Page, name: string) {
  return page
    .getByRole('button')
    .filter({has: page.getByText(name, {exact: true})});
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true});
}

/** From the Map to Item detail. */
export async function openItem(page: Page, name: string) {
  await tapButton(page, 'My items');
  await getItemRow(page, name).click();
  await expect(getHeading(page, name)).toBeVisible();
}

/** On the Submit screen. */
export async function fillApplicant(
  page: Page,
  applicantName: string,
  cnp = VALID_CNP,
) {
  await getField(page, 'Full name').fill(applicantName);
  await getField(page, 'CNP').fill(cnp);
  await getField(page, 'Phone').fill('0700 000 000');
  await page.getByRole('checkbox').check();
}

/** From Item detail to the request's status. */
export async function submitParcel(page: Page, applicantName: string) {
  await tapButton(page, 'Submit to town hall');
  await fillApplicant(page, applicantName);
  await tapButton(page, 'Send request');
}

/** From Item detail to the share's status. */
export async function shareItem(page: Page, recipients: string[]) {
  await tapButton(page, 'Share');
  await getField(page, 'E-mail addresses').fill(recipients.join(', '));
  await tapButton(page, 'Send');
}

/** The origin of a 50 × 40 m parcel in Sânpetru whose east side is 20 m from the next city. */
export async function findOriginNearBoundary() {
  let insideM = 0;
  let outsideM = 3000;
  while (outsideM - insideM > 5) {
    const middleM = (insideM + outsideM) / 2;
    const {lat, lon} = getOffsetPosition(0, middleM, PARCEL_ORIGIN);
    const {city} = await callApi<{city: City | null}>(
      'GET',
      `/cities/lookup?lat=${lat}&lon=${lon}`,
    );
    if (city?.name === 'Sânpetru') {
      insideM = middleM;
    } else {
      outsideM = middleM;
    }
  }
  return {...PARCEL_ORIGIN, y70: PARCEL_ORIGIN.y70 + insideM - 70};
}
