import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import type {DeviceState} from '../../dev/fakes/deviceState';
import type {Item, ItemWrite, User, WriteResult} from '../../src/generated';
import type {NewItem} from '../../src/sync/item';
import {
  getApiUrl,
  getField,
  getInboxUrl,
  getText,
  launchApp,
  setDeviceState,
  tapButton,
} from '../support/phone';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestAccount {
  email: string;
  token: string;
  user: User;
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@hotar.example`;
}

/** Calls the API directly, and throws unless it succeeds. */
export async function callApi<Result>(
  method: string,
  path: string,
  {token, body}: {token?: string; body?: unknown} = {},
): Promise<Result> {
  const response = await fetch(getApiUrl() + path, {
    method,
    headers: {
      'Accept-Language': 'en',
      ...(token && {Authorization: `Bearer ${token}`}),
      ...(body !== undefined && {'Content-Type': 'application/json'}),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Result);
}

async function openSession(path: string, email: string, password: string) {
  const body = {email, password};
  return {
    email,
    ...(await callApi<Omit<TestAccount, 'email'>>('POST', path, {body})),
  };
}

export function createAccount(email = generateEmail()): Promise<TestAccount> {
  return openSession('/auth/signup', email, TEST_PASSWORD);
}

export function createSession(
  email: string,
  password = TEST_PASSWORD,
): Promise<TestAccount> {
  return openSession('/auth/login', email, password);
}

/** Writes to the server as another phone would. */
export async function pushItems(
  {token}: TestAccount,
  items: (NewItem & Partial<ItemWrite>)[],
): Promise<Item[]> {
  const writes = items.map(item => ({
    id: randomUUID(),
    baseWriteId: null,
    ...item,
    writeId: randomUUID(),
    updatedAt: new Date().toISOString(),
  }));
  const {results} = await callApi<{results: WriteResult[]}>('PUT', '/items', {
    token,
    body: {items: writes},
  });
  return results.map(({id, item, code}) => {
    if (!item) {
      throw new Error(`Item ${id} was not stored: ${code}`);
    }
    return item;
  });
}

interface SignedInOptions {
  /** Default: a new account. */
  account?: TestAccount;
  items?: NewItem[];
  state?: Partial<DeviceState>;
}

/** Opens the Map signed in, after `items` have been created and have synced. */
export async function startSignedIn(page: Page, options: SignedInOptions = {}) {
  const account = options.account ?? (await createAccount());
  const items = options.items ? await pushItems(account, options.items) : [];

  await page.addInitScript(({token, user}) => {
    // Only at the first launch, so that a sign-out survives a restart.
    if (!localStorage.getItem('hotar.plain.device/session')) {
      const value = {status: 'signedIn', user};
      localStorage.setItem('hotar.token.token', token);
      localStorage.setItem(
        'hotar.plain.device/session',
        JSON.stringify({version: 1, value}),
      );
    }
  }, account);
  const {isAirplaneMode = false, ...state} = options.state ?? {};
  await launchApp(page, state);
  await page.waitForFunction(
    key => localStorage.getItem(key)?.includes('"isFirstPullComplete":true'),
    `hotar.plain.account/${account.user.id}/sync/pull`,
  );
  await setDeviceState(page, {isAirplaneMode});
  return {account, items};
}

async function fillCredentials(
  page: Page,
  email: string,
  password = TEST_PASSWORD,
) {
  await getField(page, 'E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
}

/** From the Map. */
export async function openSignIn(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign in');
}

/** On the SignIn screen. */
export async function submitSignUp(page: Page, email = generateEmail()) {
  await page.getByRole('tab', {name: 'Sign up'}).click();
  await fillCredentials(page, email);
  await tapButton(page, 'Create account');
  return email;
}

/** On the SignIn screen. */
export async function submitSignIn(
  page: Page,
  email: string,
  password?: string,
) {
  await fillCredentials(page, email, password);
  await tapButton(page, 'Sign in');
}

/** From the Map and back, on a phone without items. Returns the address. */
export async function signUp(page: Page, email = generateEmail()) {
  await openSignIn(page);
  await submitSignUp(page, email);
  await expect(getText(page, `Signed in as ${email}`)).toBeVisible();
  return email;
}

/** From the Map and back, on a phone without items. */
export async function signIn(page: Page, email: string, password?: string) {
  await openSignIn(page);
  await submitSignIn(page, email, password);
  await expect(getText(page, `Signed in as ${email}`)).toBeVisible();
}

/** Follows the latest mailed link to its landing page, and returns the app link there. */
export async function readMailedAppLink(
  email: string,
  kind: 'sign-in' | 'confirm-email',
): Promise<string> {
  const findPageUrl = async () => {
    const query = new URLSearchParams({to: email});
    const response = await fetch(`${getInboxUrl()}/api/messages?${query}`);
    const {messages}: {messages: {text: string}[]} = await response.json();
    const pattern = new RegExp(`http\\S+/links/${kind}\\?token=[\\w-]+`);
    return messages.flatMap(({text}) => pattern.exec(text) ?? []).at(-1);
  };
  await expect.poll(findPageUrl, {timeout: 20_000}).toBeDefined();
  const landingPage = await (await fetch((await findPageUrl())!)).text();
  return /hotar:\/\/[\w-]+\?token=[\w-]+/.exec(landingPage)![0];
}

export function openLink(page: Page, url: string) {
  return page.evaluate(link => window.device.openLink(link), url);
}
