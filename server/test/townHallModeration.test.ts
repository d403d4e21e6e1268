import {beforeAll, beforeEach, expect, test} from 'vitest';

import type {TownHallEntry} from '../src/moderation/schemas';
import {addWaiter} from '../src/town-halls/repository';
import {HARMAN, insertCities, SANPETRU} from './support/cities';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();
const OFFICE_EMAIL = 'registratura@sanpetru.example';
let moderator: TestUser;

beforeAll(async () => {
  await insertCities(app.pool);
  moderator = await createUser(app, {role: 'moderator'});
});

beforeEach(async () => {
  await app.pool.query(
    'TRUNCATE town_halls, town_hall_waiters, moderation_actions',
  );
});

async function listTownHalls(search = ''): Promise<TownHallEntry[]> {
  const response = await moderator.api
    .get('/moderation/town-halls')
    .query({search})
    .expect(200);
  return response.body.townHalls;
}

function saveAddress(isConfirmed: boolean, siruta = SANPETRU.siruta) {
  return moderator.api
    .put(`/moderation/town-halls/${siruta}`)
    .send({email: OFFICE_EMAIL, isConfirmed});
}

async function createWaiter() {
  await addWaiter(app.pool, SANPETRU.siruta, (await createUser(app)).id);
}

test('a city that users wait for comes first', async () => {
  await createWaiter();

  expect(await listTownHalls()).toMatchObject([
    {cityName: SANPETRU.name, waitingUserCount: 1, email: null},
    {cityName: HARMAN.name, waitingUserCount: 0},
  ]);
});

test.each(['harman', 'Hărman brasov', HARMAN.siruta])(
  'the search "%s" finds Hărman',
  async search => {
    expect(await listTownHalls(search)).toMatchObject([
      {siruta: HARMAN.siruta},
    ]);
  },
);

test('users keep waiting for an unconfirmed address', async () => {
  await createWaiter();

  await saveAddress(false).expect(204);

  expect(await listTownHalls(SANPETRU.name)).toMatchObject([
    {email: OFFICE_EMAIL, isConfirmed: false, waitingUserCount: 1},
  ]);
});

test('confirming an address ends the wait', async () => {
  await createWaiter();

  await saveAddress(true).expect(204);

  expect(await listTownHalls(SANPETRU.name)).toMatchObject([
    {isConfirmed: true, waitingUserCount: 0},
  ]);
});

test('a confirmation is recorded with the address', async () => {
  await saveAddress(true).expect(204);

  expect(
    (await moderator.api.get('/moderation/actions')).body.actions,
  ).toMatchObject([
    {
      type: 'confirm_town_hall',
      moderatorId: moderator.id,
      targetLabel: `Sânpetru: ${OFFICE_EMAIL}`,
    },
  ]);
});

test('an unknown SIRUTA code answers 404', async () => {
  await saveAddress(true, '999999').expect(404);
});
