import {describe, expect, test} from 'vitest';

import {runInTransaction} from '../src/database/pool';
import {saveTownHallAddress} from '../src/town-halls/repository';
import {HARMAN} from './support/cities';
import {extractPdfPages, hasPoppler} from './support/documentTools';
import {createItem, createRectangle} from './support/items';
import {
  getAttachment,
  getOnlyMessage,
  postPdfRequest,
  postSubmission,
  useMailTestApp,
  waitForIdleQueue,
} from './support/mail';
import {createUser} from './support/users';

const IN_HARMAN = {vertices: createRectangle({eastM: 3000})};

const app = useMailTestApp();

describe('a city without a confirmed address', () => {
  const saveHarmanAddress = (isConfirmed: boolean) =>
    runInTransaction(app.pool, transaction =>
      saveTownHallAddress(transaction, app.context.mailQueue, {
        siruta: HARMAN.siruta,
        email: 'office@harman.example',
        isConfirmed,
      }),
    );

  test('refuses a submission although an unconfirmed address is stored', async () => {
    await saveHarmanAddress(false);
    const user = await createUser(app);

    const response = await postSubmission(
      user,
      await createItem(user, IN_HARMAN),
    ).expect(409);

    expect(response.body.code).toBe('no_office_address');
  });

  test.skipIf(!hasPoppler)(
    'mails the user a PDF with a blank line for the CNP',
    async () => {
      const user = await createUser(app, {isEmailConfirmed: false});

      await postPdfRequest(user, await createItem(user, IN_HARMAN), {
        applicantName: 'Ion Țăranu',
      }).expect(200);
      await waitForIdleQueue(app);

      const [letter] = extractPdfPages(
        getAttachment(getOnlyMessage(app.sink.listMessages(user.email)), 'pdf'),
      );
      expect(letter).toContain('Primăria Hărman');
      expect(letter).toMatch(/Ion Țăranu, CNP _{20}/);
    },
  );

  test('mails each waiting user once when the address is confirmed', async () => {
    await saveHarmanAddress(false);
    const user = await createUser(app);
    const item = await createItem(user, IN_HARMAN);
    await postSubmission(user, item).expect(409);
    await postSubmission(user, item).expect(409);

    await saveHarmanAddress(true);
    await saveHarmanAddress(true);
    await waitForIdleQueue(app);

    expect(getOnlyMessage(app.sink.listMessages(user.email)).subject).toBe(
      'You can now send your request to Primăria Hărman',
    );
  });
});
