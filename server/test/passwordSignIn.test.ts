import {describe, expect, it} from 'vitest';

import {deleteExpiredRows} from '../src/auth/expiryCleanup';
import {queryOne} from '../src/database/pool';
import {PASSWORD, sendLogIn, signUpUser} from './support/signUp';
import {useTestApp} from './support/testApp';
import {createApiClient, createUser, generateEmail} from './support/users';

const app = useTestApp();

describe('POST /auth/signup', () => {
  it('returns a token and an unconfirmed user', async () => {
    const user = await signUpUser(app);

    const {body} = await user.api.get('/account').expect(200);

    expect(body).toMatchObject({
      email: user.email,
      role: 'user',
      isEmailConfirmed: false,
      hasPassword: true,
    });
  });

  it('refuses an address that differs from an existing one only in case and spaces', async () => {
    const {email} = await signUpUser(app);

    const response = await app.anonymous
      .post('/auth/signup')
      .send({email: ` ${email.toUpperCase()} `, password: PASSWORD});

    expect([response.status, response.body.code]).toEqual([409, 'email_taken']);
  });

  it('names the reason for a short password', async () => {
    const response = await app.anonymous
      .post('/auth/signup')
      .send({email: generateEmail(), password: 'short'});

    expect([response.status, response.body.code]).toEqual([
      400,
      'password_too_short',
    ]);
  });

  it('ignores a role in the body', async () => {
    const {body} = await app.anonymous
      .post('/auth/signup')
      .send({email: generateEmail(), password: PASSWORD, role: 'moderator'});

    expect(body.user.role).toBe('user');
  });

  it('stores the password with Argon2id and the token as a hash', async () => {
    const user = await signUpUser(app);

    const stored = await queryOne(
      app.pool,
      `SELECT password_hash, token_hash = sha256($2::text::bytea) AS is_token_hashed
       FROM users JOIN sessions ON user_id = users.id WHERE users.id = $1`,
      [user.id, user.token],
    );

    expect(stored).toEqual({
      password_hash: expect.stringMatching(/^\$argon2id\$/),
      is_token_hashed: true,
    });
  });
});

describe('POST /auth/login', () => {
  it('ignores the case of the address and spaces around it', async () => {
    const user = await signUpUser(app);

    const {body} = await sendLogIn(app, ` ${user.email.toUpperCase()}`).expect(
      200,
    );

    expect(body.user.id).toBe(user.id);
  });

  it('accepts the password with decomposed diacritics', async () => {
    const user = await signUpUser(app);

    await sendLogIn(app, user.email, PASSWORD.normalize('NFD')).expect(200);
  });

  it('answers alike for a wrong password, an unknown address and an account without a password', async () => {
    const emails = [
      (await signUpUser(app)).email,
      generateEmail(),
      (await createUser(app)).email,
    ];

    for (const email of emails) {
      const {body} = await sendLogIn(app, email, 'wrong password').expect(401);
      expect(body.code).toBe('invalid_credentials');
    }
  });
});

describe('sessions', () => {
  it('revokes only the session that signs out', async () => {
    const user = await signUpUser(app);
    const secondPhone = createApiClient(
      app,
      (await sendLogIn(app, user.email)).body.token,
    );

    await user.api.post('/auth/logout').expect(204);

    await user.api.get('/account').expect(401);
    await secondPhone.get('/account').expect(200);
  });

  it('refuses an expired session', async () => {
    const user = await createUser(app);
    await app.pool.query(
      'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
      [user.id],
    );

    const {body} = await user.api.get('/account').expect(401);

    expect(body.code).toBe('unauthorized');
  });

  it('extends a session that is in use', async () => {
    const user = await createUser(app);
    await app.pool.query(
      `UPDATE sessions SET expires_at = now() + '1 hour' WHERE user_id = $1`,
      [user.id],
    );

    await user.api.get('/account').expect(200);

    const {rowCount} = await app.pool.query(
      `SELECT FROM sessions WHERE user_id = $1 AND expires_at > now() + '100 days'`,
      [user.id],
    );
    expect(rowCount).toBe(1);
  });

  it('removes expired sessions and links, and keeps valid ones', async () => {
    const [expiredUser, validUser] = [
      await signUpUser(app),
      await signUpUser(app),
    ];
    await app.pool.query(
      'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
      [expiredUser.id],
    );
    await app.pool.query(
      'UPDATE auth_links SET expires_at = now() WHERE user_id = $1',
      [expiredUser.id],
    );

    await deleteExpiredRows(app.pool);

    const {rows} = await app.pool.query(
      'SELECT user_id FROM sessions WHERE user_id = ANY($1) UNION ALL SELECT user_id FROM auth_links WHERE user_id = ANY($1)',
      [[expiredUser.id, validUser.id]],
    );
    expect(rows).toEqual([{user_id: validUser.id}, {user_id: validUser.id}]);
  });
});
