import type {Page} from '@playwright/test';

import {createCircle} from '../../core/test/fixtures';
import {createNewParcel, createVertices} from '../../test/itemFixtures';
import {startSignedIn} from '../flows/account';
import {openItem} from '../flows/items';
import { dragVertex, getOffsetPosition, getRectangle, installClock, recordParcel, recordVertex, setPosition, tapMap} from '../flows/measure';
import {captureState} from '../support/capture';
import {getField, getText, launchApp, setDeviceState, tapButton} from '../support/phone';
import {test} from '../support/test';

const [A, B, C, D] = getRectangle();

const dismissFeedback = (page: Page) => page.clock.runFor( 8000);

async function openMap(page: Page) {await installClock(page); await launchApp(page, {position: A});}

test('parcel from the first vertex to a ring', async ({page}) => {
await openMap(page);
  await tapButton(page, 'Measure parcel');
  await captureState(page, 'parcel-empty');
  await tapButton(page, 'Record GPS');
  await captureState(page, 'parcel-recording');
  await tapButton(page, 'Cancel');
  for (const vertex of [A, B, C, D]) {
    await recordVertex(page, vertex);
  }
  await captureState(page, 'parcel-vertex-added');
  await setPosition(page, getOffsetPosition(32, -3));
  await dismissFeedback(page);
  await captureState(page, 'parcel-ring');
  await tapButton(page, 'Close');
  await captureState(page, 'parcel-leave');
});

test('parcel editing', async ({page}) => {
await openMap(page);
  await recordParcel(page, [A, B, D, C]);
  await dismissFeedback(page);
  await captureState(page, 'parcel-edges-cross');
  await tapButton(page, 'Fix corner order');
  await tapButton(page, 'Corner list');
  await captureState(page, 'parcel-vertex-list');
  await tapButton(page, /^Corner 3 ·/);
  await captureState(page, 'parcel-vertex-options');
  await tapButton(page, 'Close');
  await captureState(page, 'parcel-vertex-selected');
await dragVertex(page, C, getOffsetPosition(48, 42));
await tapButton(page, 'Options');
await tapButton(page, /^Add a corner after it/);
await captureState(page, 'parcel-inserting');
});

test('parcel under poor conditions', async ({page}) => {
await openMap(page);
  await recordParcel(page, [A, B, C]);
  await setDeviceState(page, {accuracyM: 35, isAirplaneMode: true});
  await tapButton(page, 'Undo');
  await getText(page, /too weak/).waitFor();
  await captureState(page, 'parcel-poor-fix');
  await tapButton(page, 'Redo');
  await tapButton(page, 'Digitize');
  await tapMap(page, getOffsetPosition(15, 25));
  await captureState(page, 'parcel-too-far');
  await dismissFeedback(page);
  await setDeviceState(page, {isForeground: false});
await setDeviceState(page, {isForeground: true, permission: 'approximate'});
  await captureState(page, 'parcel-no-permission');
});

test('walking the boundary', async ({page}) => {
await openMap(page);
  await tapButton(page, 'Measure parcel');
  await tapButton(page, 'Walk the boundary');
  await captureState(page, 'walk-introduction');
  await tapButton(page, 'Start walking');
  const arc = Array.from({length: 20}, (_, step) => getOffsetPosition(25 * Math.sin(step / 6), 25 - 25 * Math.cos(step / 6)));
  
  await page.evaluate(waypoints => window.device.walk(waypoints, 4), arc);
  await page.clock.runFor( 21_000);
  await captureState(page, 'walk-recording');
  await setDeviceState(page, {isForeground: false});
  await setPosition(page, getOffsetPosition(-20, 30));
  await setDeviceState(page, {isForeground: true});
  await getText(page, /Nothing was recorded/).waitFor();
  await tapButton(page, 'Finish');
  await captureState(page, 'walk-gap');
});

test('point', async ({page}) => {
await openMap(page);
  await tapButton(page, 'Measure point');
  await captureState(page, 'point-live');
  await tapButton(page, 'Record GPS');
  await setDeviceState(page, {isForeground: false});
  await getText(page, /Recording stopped/).waitFor();
  await setDeviceState(page, {isForeground: true});
  await captureState(page, 'point-recording-failed');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Digitize');
  await tapMap(page, getOffsetPosition(5, 10));
  await dismissFeedback(page);
  await captureState(page, 'point-digitized');
  await tapButton(page, 'Save');
  await captureState(page, 'form-point');
});

test('parcel details', async ({page}) => {
await openMap(page);
  await recordParcel(page);
  await tapButton(page, 'Save');
  await captureState(page, 'form-parcel');
  await tapButton(page, /^Details from the deed/);
  await getField(page, 'Name').fill('Lotul bunicii');
  await getField(page, /^Area in the deed/).fill('două');
  await tapButton(page, 'Save parcel');
  await getText(page, /as a number/).scrollIntoViewIfNeeded();
await captureState(page, 'form-parcel-error');
});

test('editing a parcel of 2,000 vertices', async ({page}) => {
  const vertices = createVertices(createCircle(300, 2000));
  await startSignedIn(page, {items: [createNewParcel({vertices, deedAreaM2: 280_000})], state: {position: vertices[0]}});
  await openItem(page, 'Orchard');
  await tapButton(page, 'Edit, copy or delete');
  await tapButton(page, 'Edit');
  await captureState(page, 'form-edit');
  await tapButton(page, 'Edit corners');
  await captureState(page, 'parcel-largest');
  await tapButton(page, 'Digitize');
  await tapButton(page, 'Record GPS');
  await captureState(page, 'parcel-vertex-limit');
});

test('snapping to a neighbour', async ({page}) => {
  await startSignedIn(page, {items: [createNewParcel()], state: {position: getOffsetPosition(-6, 44)}});
  await tapButton(page, 'Measure parcel');
  await tapButton(page, 'Digitize');
  await tapMap(page, getOffsetPosition(-0.8, 50.5));
  await captureState(page, 'parcel-snapped');
});
