import {describe, expect, it} from 'vitest';

import {setUserRole} from '../src/auth/roles';
import {
  createItem,
  createItemWrite,
  pullPage,
  pushWrite,
} from './support/items';
import {sendLogIn, signUpUser} from './support/signUp';
import {useTestApp} from './support/testApp';
import {createApiClient, createUser} from './support/users';

const app = useTestApp();

async function listTablesContaining(text: string): Promise<string[]> {
  const {rows} = await app.pool.query<{name: string}>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss') AND tablename <> 'spatial_ref_sys'`,
  );
  const tableNames = [];
  for (const {name} of rows) {
    const {rowCount} = await app.pool.query(
      `SELECT FROM ${name} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

describe('account settings', () => {
  it('changes the display name and ignores a role in the body', async () => {
    const user = await createUser(app);

    const {body} = await user.api
      .patch('/account')
      .send({displayName: ' Ana Țurcanu ', role: 'moderator'})
      .expect(200);

    expect(body).toMatchObject({
      displayName: 'Ana Țurcanu',
      role: 'user',
      language: 'en',
    });
  });

  it('refuses the address of another account', async () => {
    const [user, otherUser] = [await createUser(app), await createUser(app)];

    const {body} = await user.api
      .put('/account/email')
      .send({email: otherUser.email})
      .expect(409);

    expect(body.code).toBe('email_taken');
  });

  it('replaces the password', async () => {
    const user = await signUpUser(app);

    await user.api
      .put('/account/password')
      .send({password: 'another password'})
      .expect(200);

    await sendLogIn(app, user.email).expect(401);
    await sendLogIn(app, user.email, 'another password').expect(200);
  });

  it('signs out the other phones when the password is set', async () => {
    const user = await signUpUser(app);
    const secondPhone = createApiClient(
      app,
      (await sendLogIn(app, user.email)).body.token,
    );

    await user.api
      .put('/account/password')
      .send({password: 'another password'})
      .expect(200);

    await secondPhone.get('/account').expect(401);
    await user.api.get('/account').expect(200);
  });
});

describe('DELETE /account', () => {
  it('leaves the user’s ID, address and item content in no table', async () => {
    const user = await signUpUser(app);
    await createItem(user, {name: 'Marker text', visibility: 'public'});
    await user.api.delete(`/items/${(await createItem(user)).id}`).expect(200);
    await app.anonymous
      .post('/auth/magic')
      .send({email: user.email})
      .expect(204);
    expect(await listTablesContaining('Marker text')).toContain('public.items');

    await user.api.delete('/account').expect(204);

    for (const text of [user.id, user.email, 'Marker text']) {
      expect(await listTablesContaining(text)).toEqual([]);
    }
  });

  it('tells the user’s other phones why their token fails', async () => {
    const user = await signUpUser(app);
    const secondPhone = createApiClient(
      app,
      (await sendLogIn(app, user.email)).body.token,
    );

    await user.api.delete('/account').expect(204);

    const {body} = await secondPhone.get('/items').expect(401);
    expect(body.code).toBe('account_deleted');
  });

  it('frees the address and the item IDs', async () => {
    const user = await signUpUser(app);
    const write = createItemWrite();
    await pushWrite(user, write);
    await user.api.delete('/account').expect(204);

    const result = await pushWrite(await signUpUser(app, user.email), write);

    expect(result.status).toBe('applied');
  });

  it('keeps the items of other users', async () => {
    const [user, otherUser] = [await createUser(app), await createUser(app)];
    const item = await createItem(otherUser);

    await user.api.delete('/account').expect(204);

    expect((await pullPage(otherUser)).items).toEqual([item]);
  });
});

describe('setUserRole', () => {
  it('gives an existing session the moderator role', async () => {
    const user = await createUser(app);

    await setUserRole(app.pool, user.email, 'moderator');

    await user.api.get('/moderation/reports').expect(200);
  });

  it('refuses an account whose holder has not proved the mailbox', async () => {
    const user = await signUpUser(app);

    await expect(
      setUserRole(app.pool, user.email, 'moderator'),
    ).rejects.toThrow('No verified account');
  });
});
