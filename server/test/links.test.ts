import {describe, expect, it} from 'vitest';

import {queryOne} from '../src/database/pool';
import {useAppWithLinkMail} from './support/linkMail';
import {sendLogIn, signUpUser} from './support/signUp';
import {createApiClient, createUser, generateEmail} from './support/users';

const {app, takeLinkToken} = useAppWithLinkMail();

async function requestSignInToken(email: string): Promise<string> {
  await app.anonymous
    .post('/auth/magic')
    .set('Accept-Language', 'en')
    .send({email})
    .expect(204);
  return takeLinkToken(email, 'sign-in');
}

function redeemToken(token: string) {
  return app.anonymous.post('/auth/magic/redeem').send({token});
}

describe.concurrent('magic link', () => {
  it('signs in to the account of the address', async () => {
    const user = await createUser(app);

    const {body} = await redeemToken(
      await requestSignInToken(user.email),
    ).expect(200);

    const account = await createApiClient(app, body.token)
      .get('/account')
      .expect(200);
    expect(account.body.id).toBe(user.id);
  });

  it('creates a confirmed account for a new address', async () => {
    const email = generateEmail();

    const {body} = await redeemToken(await requestSignInToken(email)).expect(
      200,
    );

    expect(body.user).toMatchObject({
      email,
      language: 'en',
      isEmailConfirmed: true,
      hasPassword: false,
    });
  });

  it('works once among concurrent requests', async () => {
    const token = await requestSignInToken(generateEmail());

    const responses = await Promise.all(
      [1, 2, 3].map(() => redeemToken(token)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  it('lasts 15 minutes', async () => {
    const email = generateEmail();
    await requestSignInToken(email);

    const {minutes} = await queryOne(
      app.pool,
      'SELECT ceil(extract(epoch FROM expires_at - now()) / 60)::int AS minutes FROM auth_links WHERE email = $1',
      [email],
    );

    expect(minutes).toBe(15);
  });

  it('is refused after it expires', async () => {
    const email = generateEmail();
    const token = await requestSignInToken(email);
    await app.pool.query(
      'UPDATE auth_links SET expires_at = now() WHERE email = $1',
      [email],
    );

    const {body} = await redeemToken(token).expect(400);

    expect(body.code).toBe('invalid_link');
  });

  it('stays valid after its page, which links to the app, was fetched', async () => {
    const token = await requestSignInToken(generateEmail());

    const page = await app.anonymous
      .get('/links/sign-in')
      .query({token})
      .expect('Content-Type', /html/);

    expect(page.text).toContain(`href="hotar://sign-in?token=${token}"`);
    await redeemToken(token).expect(200);
  });

  it('shows a page in the browser’s language for an invalid token, without echoing it', async () => {
    const page = await app.anonymous
      .get('/links/sign-in')
      .set('Accept-Language', 'en-GB')
      .query({token: '<b>x</b>'})
      .expect(410);

    expect(page.text).toContain('This link no longer works');
    expect(page.text).not.toContain('<b>');
  });

  it('removes the password and sessions of someone who signed up with the address', async () => {
    const impostor = await signUpUser(app);

    await redeemToken(await requestSignInToken(impostor.email)).expect(200);

    await impostor.api.get('/account').expect(401);
    await sendLogIn(app, impostor.email).expect(401);
  });

  it('removes that access even after the mailbox owner clicked the confirmation link', async () => {
    const impostor = await signUpUser(app);
    const token = await takeLinkToken(impostor.email, 'confirm-email');
    await app.anonymous
      .post('/links/confirm-email')
      .type('form')
      .send({token})
      .expect(200);

    await redeemToken(await requestSignInToken(impostor.email)).expect(200);

    await impostor.api.get('/account').expect(401);
  });

  it('gives no moderator role to the owner of an address that a moderator mistyped', async () => {
    const moderator = await createUser(app, {role: 'moderator'});
    const email = generateEmail();
    await moderator.api.put('/account/email').send({email}).expect(200);

    const {body} = await redeemToken(await requestSignInToken(email)).expect(
      200,
    );

    expect(body.user.role).toBe('user');
  });

  it('keeps the password and sessions of a user who confirmed in the app', async () => {
    const user = await signUpUser(app);
    await user.api
      .post('/auth/confirm')
      .send({token: await takeLinkToken(user.email, 'confirm-email')})
      .expect(204);

    await redeemToken(await requestSignInToken(user.email)).expect(200);

    await user.api.get('/account').expect(200);
    await sendLogIn(app, user.email).expect(200);
  });
});

describe.concurrent('confirmation link', () => {
  it('confirms by the form of its page, and not by the GET', async () => {
    const user = await signUpUser(app);
    const token = await takeLinkToken(user.email, 'confirm-email');

    await app.anonymous.get('/links/confirm-email').query({token}).expect(200);
    expect((await user.api.get('/account')).body.isEmailConfirmed).toBe(false);

    await app.anonymous
      .post('/links/confirm-email')
      .type('form')
      .send({token})
      .expect(200);
    expect((await user.api.get('/account')).body.isEmailConfirmed).toBe(true);
  });

  it('signs no one in', async () => {
    const user = await signUpUser(app);

    await redeemToken(await takeLinkToken(user.email, 'confirm-email')).expect(
      400,
    );
  });

  it('does not confirm an address that replaced the one it was sent to', async () => {
    const user = await signUpUser(app);
    const token = await takeLinkToken(user.email, 'confirm-email');
    await user.api
      .put('/account/email')
      .send({email: generateEmail()})
      .expect(200);

    await user.api.post('/auth/confirm').send({token}).expect(400);
  });

  it('is sent to a changed address', async () => {
    const user = await createUser(app);
    const email = generateEmail();

    const {body} = await user.api
      .put('/account/email')
      .send({email})
      .expect(200);

    expect(body).toMatchObject({email, isEmailConfirmed: false});
    await user.api
      .post('/auth/confirm')
      .send({token: await takeLinkToken(email, 'confirm-email')})
      .expect(204);
  });

  it('is sent again on request', async () => {
    const user = await createUser(app, {isEmailConfirmed: false});

    await user.api.post('/account/email/confirmation').expect(204);

    await user.api
      .post('/auth/confirm')
      .send({token: await takeLinkToken(user.email, 'confirm-email')})
      .expect(204);
  });
});
