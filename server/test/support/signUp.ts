import type {TestApp} from './testApp';
import {createApiClient, generateEmail, type TestUser} from './users';

export const PASSWORD = 'parolă de test';

export async function signUpUser(
  app: TestApp,
  email = generateEmail(),
): Promise<TestUser> {
  const {body} = await app.anonymous
    .post('/auth/signup')
    .send({email, password: PASSWORD})
    .expect(201);
  return {
    id: body.user.id,
    email,
    token: body.token,
    api: createApiClient(app, body.token),
  };
}

export function sendLogIn(app: TestApp, email: string, password = PASSWORD) {
  return app.anonymous.post('/auth/login').send({email, password});
}
