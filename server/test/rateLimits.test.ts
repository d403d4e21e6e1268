import {createServer} from 'node:http';
import supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';

import {createApp} from '../src/app';
import {ATTEMPTS_PER_WINDOW} from '../src/auth/rateLimits';
import {PASSWORD, sendLogIn, signUpUser} from './support/signUp';
import {useTestApp} from './support/testApp';
import {generateEmail} from './support/users';

const REQUESTS_PER_IP = 15;
const app = useTestApp({
  environment: {AUTH_REQUESTS_PER_IP: String(REQUESTS_PER_IP)},
});

/** Sends the requests concurrently and counts those that were not refused with 429. */
async function countAdmitted(
  requestCount: number,
  send: (index: number) => PromiseLike<{status: number}>,
) {
  const responses = await Promise.all(
    Array.from({length: requestCount}, (_, index) => send(index)),
  );
  return responses.filter(response => response.status !== 429).length;
}

beforeEach(async () => {
  await app.pool.query('DELETE FROM rate_limits');
});

describe('rate limits', () => {
  it('limits password attempts for one address across two instances', async () => {
    const email = generateEmail();
    const secondInstance = createServer(createApp(app.context));

    const admittedCount = await countAdmitted(14, index =>
      supertest(index % 2 ? app.server : secondInstance)
        .post('/auth/login')
        .send({email, password: PASSWORD}),
    );

    expect(admittedCount).toBe(ATTEMPTS_PER_WINDOW.logInByEmail);
  });

  it('does not count successful sign-ins against the address', async () => {
    const {email} = await signUpUser(app);

    for (let index = 0; index <= ATTEMPTS_PER_WINDOW.logInByEmail; index += 1) {
      await sendLogIn(app, email).expect(200);
    }
  });

  it('limits magic links for one address and says when to retry', async () => {
    const email = generateEmail();
    const requestLink = () => app.anonymous.post('/auth/magic').send({email});
    expect(await countAdmitted(8, requestLink)).toBe(
      ATTEMPTS_PER_WINDOW.magicLinkByEmail,
    );

    const {body, headers} = await requestLink().expect(429);

    expect(body.code).toBe('rate_limited');
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each(['/auth/signup', '/auth/login', '/auth/magic'])(
    'limits %s by client address, ignoring an untrusted X-Forwarded-For',
    async path => {
      const admittedCount = await countAdmitted(REQUESTS_PER_IP + 3, index =>
        app.anonymous
          .post(path)
          .set('X-Forwarded-For', `192.0.2.${index}`)
          .send({email: generateEmail(), password: PASSWORD}),
      );

      expect(admittedCount).toBe(REQUESTS_PER_IP);
    },
  );

  it('counts each client separately behind a trusted proxy', async () => {
    const server = createServer(
      createApp({
        ...app.context,
        config: {...app.context.config, trustProxyHops: 1},
      }),
    );

    for (let index = 0; index <= REQUESTS_PER_IP; index += 1) {
      await supertest(server)
        .post('/auth/magic')
        .set('X-Forwarded-For', `192.0.2.${index}`)
        .send({email: generateEmail()})
        .expect(204);
    }
  });
});
