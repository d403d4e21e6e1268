import testLogins from '../../server/dev/testLogins.json';
import {createNewParcel} from '../../test/itemFixtures';
import {
  callApi,
  createAccount,
  createSession,
  generateEmail,
  openLink,
  openSignIn,
  pushItems,
  readMailedAppLink,
  startSignedIn,
  submitSignIn,
  submitSignUp,
} from '../flows/account';
import {measureParcel, measurePoint} from '../flows/measure';
import {captureState} from '../support/capture';
import {
  getField,
  getText,
  launchApp,
  restartApp,
  setDeviceState,
  tapButton,
} from '../support/phone';
import {test} from '../support/test';

test('sign-in form', async ({page}) => {
  await launchApp(page);
  await openSignIn(page);
  await captureState(page, 'sign-in');
  await page.getByRole('tab', {name: 'Sign up'}).click();
  await tapButton(page, 'Create account');
  await captureState(page, 'sign-up-invalid');
  await setDeviceState(page, {isAirplaneMode: true});
  await submitSignUp(page);
  await getText(page, "Can't reach server").waitFor();
  await captureState(page, 'sign-up-unreachable');
});

test('sign-in link', async ({page}) => {
  await launchApp(page);
  await openSignIn(page);
  await getField(page, 'E-mail').fill(generateEmail());
  await tapButton(page, 'E-mail me a sign-in link');
  await getText(page, 'Check your e-mail').waitFor();
  await captureState(page, 'sign-in-link-sent');
  await openLink(page, `hotar://sign-in?token=${'a'.repeat(43)}`);
  await getText(page, 'The link did not work').waitFor();
  await captureState(page, 'sign-in-link-failed');
});

test('sign-in refused', async ({page}) => {
  await launchApp(page);
  await openSignIn(page);
  await submitSignIn(page, generateEmail());
  await getText(page, 'Sign up with this address').scrollIntoViewIfNeeded();
  await captureState(page, 'sign-in-refused');
});

for (const [kind, path, message] of [
  ['sign-in', '/auth/magic/redeem', 'Signing you in…'],
  ['confirm-email', '/auth/confirm', 'Confirming your address…'],
] as const) {
  test(`${kind} link while it loads`, async ({page}) => {
    await launchApp(page);
    await page.route(`**${path}`, () => {});
    await openLink(page, `hotar://${kind}?token=${'a'.repeat(43)}`);
    await getText(page, message).waitFor();
    await captureState(page, `${kind}-link-loading`);
  });
}

test('a parcel that was not moved into the account', async ({page}) => {
  await launchApp(page);
  await measureParcel(page, {name: 'Orchard'});
  await tapButton(page, 'Keep private');
  await tapButton(page, 'Submit to town hall');
  await submitSignUp(page);
  await tapButton(page, 'Close');
  await getText(page, 'This is not in your account').waitFor();
  await captureState(page, 'item-not-moved');
});

test('links while signed in', async ({page}) => {
  const {account} = await startSignedIn(page);
  await openLink(page, 'hotar://sign-in?token=a');
  await captureState(page, 'sign-in-link-switch');
  await openLink(page, await readMailedAppLink(account.email, 'confirm-email'));
  await getText(page, 'Your address is confirmed').waitFor();
  await captureState(page, 'confirm-email');
});

test('settings without an account', async ({page}) => {
  await launchApp(page);
  await tapButton(page, 'Settings');
  await captureState(page, 'settings-signed-out');
  await tapButton(page, /^Default input format/);
  await captureState(page, 'settings-input-format');
  await tapButton(page, 'Close');
  for (const [title, name] of [
    ['How it works', 'how-it-works'],
    ['Privacy', 'privacy'],
    ['Data credits', 'data-credits'],
  ]) {
    await tapButton(page, title!);
    await captureState(page, name!);
    await tapButton(page, 'Back');
  }
});

test('settings with an account', async ({page}) => {
  const account = await createAccount(`a-rather-long-address.${generateEmail()}`);
  await startSignedIn(page, {account, items: [createNewParcel()]});
  await tapButton(page, 'Settings');
  await captureState(page, 'settings');
  await tapButton(page, /^E-mail/);
  await captureState(page, 'settings-email');
  await tapButton(page, 'Back');
  await tapButton(page, /^Display name/);
  await captureState(page, 'settings-display-name');
  await tapButton(page, 'Back');
  await tapButton(page, 'Change password');
  await captureState(page, 'settings-password');
  await tapButton(page, 'Back');
  await tapButton(page, 'Delete account');
  await captureState(page, 'settings-delete-account');
});

test('settings of a moderator, offline', async ({page}) => {
  const account = await createSession(testLogins.emails.moderator, testLogins.password);
  await startSignedIn(page, {account, state: {isAirplaneMode: true}});
  await tapButton(page, 'Settings');
  await captureState(page, 'settings-moderator-offline');
});

test('account prompts', async ({page}) => {
  const account = await createAccount();
  await launchApp(page);
  await measurePoint(page, {name: 'Well'});
  await restartApp(page);
  await openSignIn(page);
  await submitSignIn(page, account.email);
  await getText(page, 'Move to my account').waitFor();
  await captureState(page, 'prompt-move-items');

  await page.route('**/items', route => route.abort());
  await tapButton(page, 'Move to my account');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign out');
  await captureState(page, 'settings-sign-out-unsynced');
  await tapButton(page, 'Cancel');
  await getText(page, "Can't reach server").waitFor();
  await getText(page, "Can't reach server").scrollIntoViewIfNeeded();
  await captureState(page, 'settings-sync-error');

  await callApi('DELETE', '/account', account);
  await restartApp(page);
  await getText(page, 'Your account was deleted').waitFor();
  await captureState(page, 'prompt-account-deleted');
});

test('conflict and expired session', async ({page}) => {
  const {account, items} = await startSignedIn(page, {
    items: [createNewParcel({name: 'Pășunea de la Valea Lungă, lângă pârâu'})],
  });
  await pushItems(account, [createNewParcel({id: items[0]!.id})]);
  await restartApp(page);
  await getText(page, 'Changed on two phones').waitFor();
  await captureState(page, 'prompt-conflict');

  await tapButton(page, 'Done');
  await callApi('POST', '/auth/logout', account);
  await restartApp(page);
  await getText(page, 'You were signed out').waitFor();
  await captureState(page, 'prompt-session-expired');
});
