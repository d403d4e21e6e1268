import {beforeEach, expect, test} from 'vitest';

import {importTownHalls} from '../src/town-halls/importTownHalls';
import {addWaiter} from '../src/town-halls/repository';
import {HARMAN, SANPETRU} from './support/cities';
import {useMailTestApp, waitForIdleQueue} from './support/mail';
import {writeTemporaryFile} from './support/temporaryFile';
import {createUser} from './support/users';

const app = useMailTestApp();

beforeEach(async () => {
  await app.pool.query('DELETE FROM town_halls');
});

async function importLines(lines: string[], isConfirmed = false) {
  const filePath = await writeTemporaryFile(
    ['siruta,email,countyCode', ...lines].join('\n'),
  );
  return importTownHalls(app.context, filePath, {isConfirmed});
}

async function listAddresses() {
  return (
    await app.pool.query(
      'SELECT email, is_confirmed FROM town_halls ORDER BY email',
    )
  ).rows;
}

test('loads addresses as unconfirmed', async () => {
  await importLines([`${SANPETRU.siruta},Office@Sanpetru.example`]);

  expect(await listAddresses()).toEqual([
    {email: 'office@sanpetru.example', is_confirmed: false},
  ]);
});

test('keeps a confirmed address when an unconfirmed one is imported', async () => {
  await importLines([`${SANPETRU.siruta},old@sanpetru.example`], true);

  const result = await importLines([`${SANPETRU.siruta},new@sanpetru.example`]);

  expect(result).toMatchObject({savedCount: 0, keptConfirmedCount: 1});
  expect(await listAddresses()).toEqual([
    {email: 'old@sanpetru.example', is_confirmed: true},
  ]);
});

test('replaces a confirmed address with a confirmed one', async () => {
  await importLines([`${SANPETRU.siruta},old@sanpetru.example`], true);

  await importLines([`${SANPETRU.siruta},new@sanpetru.example`], true);

  expect(await listAddresses()).toEqual([
    {email: 'new@sanpetru.example', is_confirmed: true},
  ]);
});

test.each([
  [`${HARMAN.siruta},nobody`, 'Line 3: email "nobody" is invalid'],
  [
    `${SANPETRU.siruta},other@sanpetru.example`,
    `Line 3: siruta ${SANPETRU.siruta} has another email on line 2`,
  ],
  [
    `${HARMAN.siruta},office@harman.example,CJ`,
    `Line 3: siruta ${HARMAN.siruta} has countyCode BV, not CJ`,
  ],
])(
  'imports nothing from a file with the row %s',
  async (line, expectedMessage) => {
    await expect(
      importLines([`${SANPETRU.siruta},office@sanpetru.example`, line]),
    ).rejects.toThrow(expectedMessage);

    expect(await listAddresses()).toEqual([]);
  },
);

test('skips and reports a row of an unknown city', async () => {
  const result = await importLines([
    '1,office@unknown.example',
    `${SANPETRU.siruta},office@sanpetru.example`,
  ]);

  expect(result).toMatchObject({savedCount: 1, skippedRows: [{lineNumber: 2}]});
});

test('mails the users who wait for an address that it confirms', async () => {
  const user = await createUser(app);
  await addWaiter(app.pool, HARMAN.siruta, user.id);

  await importLines([`${HARMAN.siruta},office@harman.example`], true);
  await waitForIdleQueue(app);

  expect(app.sink.listMessages(user.email)).toHaveLength(1);
});
