import {randomUUID} from 'node:crypto';

import type {LinkPurpose} from '../../src/auth/links';
import {hashPassword} from '../../src/auth/passwords';
import {generateToken, hashToken} from '../../src/auth/tokens';
import type {Item, ItemWrite} from '../../src/items/schemas';
import {createItem, createRectangle} from './items';
import {PASSWORD} from './signUp';
import {straightLineRouteProvider} from './straightLineRouteProvider';
import type {TestApp, TestAppOptions} from './testApp';
import {createUser, type TestUser} from './users';

/** Appears in every field that only the owner may read. */
export const PRIVATE_TEXT = 'Confidential';

export const SCENARIO_APP_OPTIONS: TestAppOptions = {
  overrides: {routeProvider: straightLineRouteProvider},
};

/** The rows that a valid request to any route needs. */
export interface Scenario {
  owner: TestUser;
  /** Owns the public parcels. */
  publisher: TestUser;
  moderator: TestUser;
  /** An account with a password, to which the link tokens belong. */
  account: {email: string; signInToken: string; confirmationToken: string};
  privateItem: Item;
  publicItem: Item;
  hiddenItem: Item;
  reportId: string;
  deliveryId: string;
}

const passwordHash = await hashPassword(PASSWORD);

async function insertLink(
  {pool}: TestApp,
  user: TestUser,
  purpose: LinkPurpose,
): Promise<string> {
  const token = generateToken();
  await pool.query(
    `INSERT INTO auth_links (purpose, email, user_id, language, token_hash, expires_at)
     VALUES ($1, $2, $3, 'en', $4, now() + '1 hour')`,
    [purpose, user.email, user.id, hashToken(token)],
  );
  return token;
}

async function createAccount(app: TestApp): Promise<Scenario['account']> {
  const user = await createUser(app);
  await app.pool.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    user.id,
    passwordHash,
  ]);
  return {
    email: user.email,
    signInToken: await insertLink(app, user, 'sign_in'),
    confirmationToken: await insertLink(app, user, 'confirm_email'),
  };
}

async function reportItem(reporter: TestUser, item: Item): Promise<string> {
  const report = {
    itemId: item.id,
    reason: 'other',
    text: 'The border is elsewhere.',
  };
  return (await reporter.api.post('/reports').send(report).expect(201)).body.id;
}

export async function createScenario(
  app: TestApp,
  vertices: ItemWrite['vertices'] = createRectangle(),
): Promise<Scenario> {
  const owner = await createUser(app, {displayName: PRIVATE_TEXT});
  const publisher = await createUser(app, {displayName: PRIVATE_TEXT});
  const reporter = await createUser(app, {displayName: PRIVATE_TEXT});
  const moderator = await createUser(app, {role: 'moderator'});

  const content = {
    vertices,
    note: PRIVATE_TEXT,
    ownerNames: PRIVATE_TEXT,
    cadastralNumber: PRIVATE_TEXT,
  };
  const privateItem = await createItem(owner, {...content, name: PRIVATE_TEXT});
  const publicItem = await createItem(publisher, {
    ...content,
    visibility: 'public',
  });
  const hiddenItem = await createItem(publisher, {
    ...content,
    visibility: 'public',
  });
  await moderator.api
    .post(`/moderation/reports/${await reportItem(reporter, hiddenItem)}/hide`)
    .expect(204);

  const deliveryId = randomUUID();
  await owner.api
    .post(`/items/${privateItem.id}/share`)
    .send({
      id: deliveryId,
      writeId: privateItem.writeId,
      recipients: [owner.email],
      message: PRIVATE_TEXT,
    })
    .expect(200);

  const reportId = await reportItem(reporter, publicItem);
  const account = await createAccount(app);
  return {
    owner,
    publisher,
    moderator,
    account,
    privateItem,
    publicItem,
    hiddenItem,
    reportId,
    deliveryId,
  };
}
