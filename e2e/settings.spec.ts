import {createNewParcel} from '../test/itemFixtures';
import {
  callApi,
  createSession,
  generateEmail,
  openLink,
  readMailedAppLink,
  startSignedIn,
} from './flows/account';
import {getButton, getField, getText, tapButton} from './support/phone';
import {expect, test} from './support/test';

test('a corrected address is confirmed by its link', async ({page}) => {
  const email = generateEmail();
  await startSignedIn(page);
  await tapButton(page, 'Settings');
  await tapButton(page, /^E-mail/);
  await getField(page, 'E-mail').fill(email);
  await tapButton(page, 'Save');

  await openLink(page, await readMailedAppLink(email, 'confirm-email'));
  await expect(getText(page, 'Your address is confirmed')).toBeVisible();
  await tapButton(page, 'Continue');

  await expect(getButton(page, /^E-mail/)).toContainText(`${email}Confirmed`);
});

test('deleting the account removes it from the server and the phone', async ({
  page,
}) => {
  const {account} = await startSignedIn(page, {items: [createNewParcel()]});
  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete account');
  await expect(getText(page, 'You will lose 1 measurement.')).toBeVisible();

  await tapButton(page, 'Delete for good');

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  await expect(createSession(account.email)).rejects.toThrow('401');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Orchard|${account.email}|${account.token}`),
  );
});

test('the display name is saved to the account', async ({page}) => {
  const {account} = await startSignedIn(page);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Display name/);

  await getField(page, 'Display name').fill('Țăran');
  await tapButton(page, 'Save');

  await expect(getButton(page, /^Display name/)).toContainText('Țăran');
  expect(await callApi('GET', '/account', account)).toMatchObject({
    displayName: 'Țăran',
  });
});

test('all items are exported to one file', async ({page}) => {
  await startSignedIn(page, {
    items: [createNewParcel(), createNewParcel({name: 'Meadow'})],
  });
  await tapButton(page, 'Settings');

  await tapButton(page, /^Export all my items/);
  await tapButton(page, /^CSV/);

  const readFile = () =>
    page.evaluate(() => window.device.log.sharedFiles[0]?.content);
  await expect.poll(readFile).toContain('Orchard');
  expect(await readFile()).toContain('Meadow');
});
