import type {Page} from '@playwright/test';

import {createNewParcel} from '../test/itemFixtures';
import {
  callApi,
  createAccount,
  createSession,
  generateEmail,
  openLink,
  openSignIn,
  readMailedAppLink,
  signIn,
  signUp,
  startSignedIn,
  submitSignIn,
  submitSignUp,
} from './flows/account';
import {measurePoint} from './flows/measure';
import {
  getApiUrl,
  getButton,
  getField,
  getText,
  launchApp,
  restartApp,
  setDeviceState,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

async function requestSignInLink(page: Page, email: string) {
  await openSignIn(page);
  await getField(page, 'E-mail').fill(email);
  await tapButton(page, 'E-mail me a sign-in link');
  await expect(getText(page, 'Check your e-mail')).toBeVisible();
  return readMailedAppLink(email, 'sign-in');
}

test('signing up leads to the Map, and the session survives a restart', async ({
  page,
}) => {
  await launchApp(page);

  const email = await signUp(page);

  await expect(getButton(page, 'Measure parcel')).toBeVisible();
  await restartApp(page);
  await tapButton(page, 'Settings');
  await expect(getText(page, email)).toBeVisible();
});

test('signing in ignores the case of the address and spaces around it', async ({
  page,
}) => {
  const {email} = await createAccount();
  await launchApp(page);
  await openSignIn(page);

  await submitSignIn(page, ` ${email.toUpperCase()} `);

  await expect(getText(page, `Signed in as ${email}`)).toBeVisible();
});

test('a wrong password shows the error and keeps the address', async ({
  page,
}) => {
  const {email} = await createAccount();
  await launchApp(page);
  await openSignIn(page);

  await submitSignIn(page, email, 'wrong password');

  await expect(getText(page, 'Wrong e-mail or password.')).toBeVisible();
  await expect(getField(page, 'E-mail')).toHaveValue(email);
});

test('a refused sign-in leads to sign-up with the same credentials', async ({
  page,
}) => {
  const email = generateEmail();
  await launchApp(page);
  await openSignIn(page);
  await submitSignIn(page, email);

  await tapButton(page, 'Sign up with this address');
  await tapButton(page, 'Create account');

  await expect(getText(page, `Signed in as ${email}`)).toBeVisible();
});

test('signing up with a taken address says so', async ({page}) => {
  const {email} = await createAccount();
  await launchApp(page);
  await openSignIn(page);

  await submitSignUp(page, email);

  await expect(
    getText(page, 'This address already has an account.'),
  ).toBeVisible();
});

test('an unreachable server offers Retry', async ({page}) => {
  const {email} = await createAccount();
  await launchApp(page, {isAirplaneMode: true});
  await openSignIn(page);
  await submitSignIn(page, email);
  await expect(getText(page, "Can't reach server")).toBeVisible();

  await setDeviceState(page, {isAirplaneMode: false});
  await tapButton(page, 'Retry');

  await expect(getText(page, `Signed in as ${email}`)).toBeVisible();
});

test('a server that never answers times out', async ({page}) => {
  await page.route(`${getApiUrl()}/auth/login`, () => {});
  await launchApp(page);
  await openSignIn(page);

  await submitSignIn(page, generateEmail());

  await expect(getText(page, "Can't reach server")).toBeVisible({
    timeout: 30_000,
  });
});

test('a mailed link signs in, and a new password can then be set', async ({
  page,
}) => {
  const {email} = await createAccount();
  await launchApp(page);

  await openLink(page, await requestSignInLink(page, email));
  await expect(getText(page, `Signed in as ${email}`)).toBeVisible();
  await tapButton(page, 'Settings');
  await tapButton(page, /^(Set a|Change) password$/);
  await page.getByLabel('New password', {exact: true}).fill('a new password');
  await tapButton(page, 'Save');

  await expect(getText(page, 'Password saved')).toBeVisible();
  expect((await createSession(email, 'a new password')).user.email).toBe(email);
});

test('a used link is refused, and leads back to the form', async ({page}) => {
  await launchApp(page);
  const link = await requestSignInLink(page, generateEmail());
  await callApi('POST', '/auth/magic/redeem', {
    body: {token: link.split('=')[1]},
  });

  await openLink(page, link);

  await expect(
    getText(page, 'This link has expired or was already used.'),
  ).toBeVisible();
  await tapButton(page, 'Get a new link');
  await expect(getButton(page, 'E-mail me a sign-in link')).toBeVisible();
});

test('a link replaces the signed-in account only on request', async ({
  page,
}) => {
  const email = generateEmail();
  await callApi('POST', '/auth/magic', {body: {email}});
  await startSignedIn(page);

  await openLink(page, await readMailedAppLink(email, 'sign-in'));
  await expect(getText(page, 'You are already signed in')).toBeVisible();
  await tapButton(page, 'Sign in with the link');

  await expect(getText(page, `Signed in as ${email}`)).toBeVisible();
});

test('an expired session keeps the items and asks for a sign-in', async ({
  page,
}) => {
  const {account} = await startSignedIn(page, {items: [createNewParcel()]});
  await callApi('POST', '/auth/logout', account);

  await restartApp(page);
  await expect(getText(page, 'You were signed out')).toBeVisible();
  await tapButton(page, 'Sign in');
  await submitSignIn(page, account.email);

  await tapButton(page, 'My items');
  await expect(getButton(page, /Orchard/)).toContainText('Synced');
});

test('a second phone receives the items of the account', async ({
  page,
  browser,
}) => {
  const {account} = await startSignedIn(page, {items: [createNewParcel()]});
  const otherPage = await browser.newPage();
  await launchApp(otherPage);

  await signIn(otherPage, account.email);

  await tapButton(otherPage, 'My items');
  await expect(getButton(otherPage, /Orchard/)).toContainText('Synced');
  await otherPage.close();
});

test('an action that needs an account continues after sign-up, with the item moved', async ({
  page,
}) => {
  await launchApp(page);
  await measurePoint(page, {name: 'Well'});

  await tapButton(page, 'Share');
  await submitSignUp(page);
  await tapButton(page, 'Move to my account');

  await expect(page.getByRole('heading', {name: 'Share'})).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getText(page, 'Synced')).toBeVisible();
});

test('continuing without an account returns, and drops the action', async ({
  page,
}) => {
  await launchApp(page);
  await measurePoint(page, {name: 'Well'});
  await tapButton(page, 'Share');

  await tapButton(page, 'Continue without an account');
  await tapButton(page, 'Back');
  await openSignIn(page);
  await submitSignUp(page);
  await tapButton(page, 'Move to my account');

  await expect(getButton(page, 'Measure parcel')).toBeVisible();
});

test('items that were not moved at sign-in can be moved from Settings', async ({
  page,
}) => {
  await launchApp(page);
  await measurePoint(page, {name: 'Well'});
  await tapButton(page, 'Back');
  await openSignIn(page);
  await submitSignUp(page);
  await tapButton(page, 'Do not move');

  await tapButton(page, 'Settings');
  await tapButton(page, /^1 measurement without an account/);
  await tapButton(page, 'Move to my account');
  await tapButton(page, 'Back');

  await tapButton(page, 'My items');
  await expect(getButton(page, /Well/)).toContainText('Synced');
});
