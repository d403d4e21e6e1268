import {beforeAll, expect, test} from 'vitest';

import {createItem} from './support/items';
import {
  createMailTestApp,
  postPdfRequest,
  postShare,
  postSubmission,
  type MailTestApp,
} from './support/mail';
import {createUser} from './support/users';

let app: MailTestApp;

beforeAll(async () => {
  app = await createMailTestApp();
  return app.close;
});

function sendConcurrently<Result>(
  requestCount: number,
  send: () => PromiseLike<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({length: requestCount}, send));
}

test.each([
  {post: postShare, limit: 20, code: 'share_limit_reached'},
  {post: postSubmission, limit: 3, code: 'submission_limit_reached'},
  {post: postPdfRequest, limit: 10, code: 'pdf_limit_reached'},
])(
  'of 30 concurrent requests $limit pass and the others get $code',
  async ({post, limit, code}) => {
    const user = await createUser(app);
    const item = await createItem(user);

    const responses = await sendConcurrently(30, () => post(user, item));

    expect(responses.filter(({status}) => status === 200)).toHaveLength(limit);
    expect(
      responses.filter(
        ({status, body}) => status === 429 && body.code === code,
      ),
    ).toHaveLength(30 - limit);
  },
);

test('the submission limit is per parcel', async () => {
  const user = await createUser(app);
  const item = await createItem(user);
  await sendConcurrently(3, () => postSubmission(user, item).expect(200));

  await postSubmission(user, await createItem(user)).expect(200);
});

test('a submission stops counting after 24 hours', async () => {
  const user = await createUser(app);
  const item = await createItem(user);
  await sendConcurrently(3, () => postSubmission(user, item).expect(200));

  await app.pool.query(
    `UPDATE deliveries SET created_at = now() - interval '24 hours' WHERE user_id = $1`,
    [user.id],
  );

  await postSubmission(user, item).expect(200);
});

test('a repeated request is answered at the limit', async () => {
  const user = await createUser(app);
  const item = await createItem(user);
  const [response] = await sendConcurrently(3, () =>
    postSubmission(user, item).expect(200),
  );

  await postSubmission(user, item, {id: response?.body.id}).expect(200);
});

test('deleting the item does not reset the share limit', async () => {
  const user = await createUser(app);
  const item = await createItem(user);
  await sendConcurrently(20, () => postShare(user, item).expect(200));

  await user.api.delete(`/items/${item.id}`).expect(200);

  await postShare(user, await createItem(user)).expect(429);
});
