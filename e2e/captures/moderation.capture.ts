import {convertToStereo70} from '../../core/src/stereo70';
import {pushItems} from '../flows/account';
import {createWaitingOwner, getTestOrigin, openModeration, publishParcel, reportAsNewUser, selectTab} from '../flows/community';
import {captureState} from '../support/capture';
import {getButton, getText, tapButton} from '../support/phone';
import {test} from '../support/test';

const HARMAN = {lat: 45.715, lon: 25.685};

test('reports', async ({page}) => {
  const hidden = await publishParcel(getTestOrigin(25), {name: 'Livada de pruni'});
  await Promise.all([1, 2, 3].map(() => reportAsNewUser(hidden.item)));
  const {owner, item} = await publishParcel(getTestOrigin(26));
  await reportAsNewUser(item, {reason: 'does_not_exist'});
  await pushItems(owner, [{...item, baseWriteId: item.writeId, visibility: 'private'}]);

  await openModeration(page);
  await getText(page, 'Livada de pruni').waitFor();
  await captureState(page, 'moderation-reports');
  await tapButton(page, /^Fâneața din luncă/);
  await getButton(page, 'Dismiss all').waitFor();
  await captureState(page, 'moderation-case');
  await tapButton(page, 'Hide parcel');
  await captureState(page, 'moderation-hide');
  await tapButton(page, 'Hide parcel');
  await tapButton(page, /^Private parcel/);
  await getButton(page, 'Dismiss').waitFor();
  await captureState(page, 'moderation-case-private');
  await tapButton(page, 'Back');
  await selectTab(page, 'Hidden');
  await tapButton(page, /^Fâneața din luncă/);
  await getButton(page, 'Restore parcel').waitFor();
  await captureState(page, 'moderation-case-hidden');
  await tapButton(page, 'Back');
  await selectTab(page, 'History');
  await getText(page, 'Parcel hidden').first().waitFor();
  await captureState(page, 'moderation-history');
});

test('no reports', async ({page}) => {
  await page.route('**/moderation/reports?*', async route =>
    route.fulfill({response: await route.fetch(), json: {cases: [], nextOffset: null}}),
  );
  await openModeration(page);
  await getText(page, 'No open reports').waitFor();
  await captureState(page, 'moderation-empty');
});

test('editors', async ({page}) => {
  await createWaitingOwner(convertToStereo70(HARMAN));
  await openModeration(page);
  await selectTab(page, 'Experts');
  await getText(page, 'Borna Veche Cadastru').waitFor();
  await captureState(page, 'moderation-experts');
  await tapButton(page, 'Add expert');
  await tapButton(page, 'Save');
  await captureState(page, 'moderation-expert-editor');
  await tapButton(page, 'Back');
  await selectTab(page, 'Town halls');
  await getText(page, 'Hărman').waitFor();
  await captureState(page, 'moderation-town-halls');
  await tapButton(page, /^Hărman/);
  await captureState(page, 'moderation-town-hall-editor');
});
