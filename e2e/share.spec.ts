import {createNewParcel, createNewPoint} from '../test/itemFixtures';
import {generateEmail, startSignedIn} from './flows/account';
import {getHeading, openItem, shareItem} from './flows/items';
import {listMessages, waitForMessage} from './support/inbox';
import {getField, getText, setDeviceState, tapButton} from './support/phone';
import {expect, test} from './support/test';

test(
  'a parcel shared with two addresses reaches both with its coordinates and area',
  {tag: '@acceptance'},
  async ({page}) => {
    const recipients = [generateEmail(), generateEmail()];
    await startSignedIn(page, {items: [createNewParcel()]});
    await openItem(page, 'Orchard');

    await shareItem(page, recipients);

    await expect(getHeading(page, 'Sent')).toBeVisible();
    for (const recipient of recipients) {
      const {html} = await waitForMessage(recipient);
      expect(html).toContain('2,000 m²');
      expect(html).toContain('469440.00');
      expect(html).toContain('550000.00');
    }
  },
);

test('a share queued offline goes out on reconnecting', async ({page}) => {
  const recipient = generateEmail();
  await startSignedIn(page, {
    items: [createNewPoint()],
    state: {isAirplaneMode: true},
  });
  await openItem(page, 'Boundary stone');
  await shareItem(page, [recipient]);
  await expect(getHeading(page, 'Queued')).toBeVisible();

  await setDeviceState(page, {isAirplaneMode: false});

  await expect(getHeading(page, 'Sent')).toBeVisible();
  await waitForMessage(recipient);
});

test('a cancelled share is never sent', async ({page}) => {
  const [cancelledRecipient, laterRecipient] = [
    generateEmail(),
    generateEmail(),
  ];
  await startSignedIn(page, {
    items: [createNewParcel()],
    state: {isAirplaneMode: true},
  });
  await openItem(page, 'Orchard');
  await shareItem(page, [cancelledRecipient]);

  await tapButton(page, 'Cancel sending');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel sending'})
    .click();
  await setDeviceState(page, {isAirplaneMode: false});
  await shareItem(page, [laterRecipient]);

  await waitForMessage(laterRecipient);
  expect(await listMessages(cancelledRecipient)).toEqual([]);
});

test('Retry after one refused address does not mail the other again', async ({
  page,
}) => {
  const recipient = generateEmail();
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');
  await shareItem(page, [recipient, 'nobody@refused.example']);
  await expect(getHeading(page, 'Failed')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getText(page, 'refused the address')).toBeVisible();

  await tapButton(page, 'Retry');

  await expect(getText(page, 'Queued')).toBeVisible();
  await expect(getText(page, 'Failed')).toBeVisible();
  expect(await listMessages(recipient)).toHaveLength(1);
});

test('an invalid address stays in the field, and leaving asks first', async ({
  page,
}) => {
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');

  await shareItem(page, [generateEmail(), 'no-domain@']);
  await expect(getField(page, 'E-mail addresses')).toHaveValue('no-domain@');
  await tapButton(page, 'Back');

  await expect(getHeading(page, 'Leave without saving?')).toBeVisible();
});
