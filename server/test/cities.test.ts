import {beforeAll, describe, expect, it} from 'vitest';

import {HARMAN, insertCities, SANPETRU} from './support/cities';
import {
  createItem,
  createRectangle,
  SANPETRU_FIELDS,
  updateItem,
} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const BORDER_POINT = {lat: 45.73, lon: SANPETRU.bounds.east};
const SIBIU = {
  siruta: '143450',
  name: 'Sibiu',
  countyCode: 'SB',
  bounds: {west: 24.1, south: 45.7, east: 24.2, north: 45.8},
};

const app = useTestApp();
let user: TestUser;

beforeAll(async () => {
  await insertCities(app.pool, [SIBIU, SANPETRU, HARMAN]);
  await app.pool.query(
    `INSERT INTO town_halls (siruta, email, is_confirmed)
     VALUES ($1, 'confirmed@hotar.example', true), ($2, 'unconfirmed@hotar.example', false)`,
    [SANPETRU.siruta, HARMAN.siruta],
  );
  user = await createUser(app);
});

describe('GET /cities', () => {
  it('lists the cities in Romanian alphabetical order', async () => {
    const {body} = await app.anonymous.get('/cities').expect(200);

    expect(body.cities).toMatchObject([
      {name: 'Hărman'},
      {name: 'Sânpetru'},
      {name: 'Sibiu'},
    ]);
  });

  it('lists one county, with confirmed office addresses only', async () => {
    const {body} = await app.anonymous.get('/cities?county=BV').expect(200);

    expect(body.cities).toEqual([
      {
        siruta: HARMAN.siruta,
        name: 'Hărman',
        countyCode: 'BV',
        officeEmail: null,
      },
      {
        siruta: SANPETRU.siruta,
        name: 'Sânpetru',
        countyCode: 'BV',
        officeEmail: 'confirmed@hotar.example',
      },
    ]);
  });
});

describe('GET /cities/lookup', () => {
  it('finds the city that contains the coordinate', async () => {
    const {body} = await app.anonymous
      .get('/cities/lookup')
      .query(SANPETRU_FIELDS)
      .expect(200);

    expect(body.city.name).toBe('Sânpetru');
  });

  it('returns null outside every city', async () => {
    await app.anonymous
      .get('/cities/lookup?lat=44.81&lon=20.46')
      .expect(200, {city: null});
  });

  it('does not read an empty value as zero', async () => {
    await app.anonymous.get('/cities/lookup?lat=&lon=').expect(400);
  });
});

describe('the city of an item', () => {
  it('is the city of the centroid, not of the first vertex', async () => {
    const item = await createItem(user, {
      vertices: createRectangle({origin: BORDER_POINT, eastM: -10}),
    });

    expect(item).toMatchObject({
      siruta: HARMAN.siruta,
      cityName: 'Hărman',
      countyCode: 'BV',
      isCityPicked: false,
    });
  });

  it('is detected for a point', async () => {
    const item = await createItem(user, {
      kind: 'point',
      vertices: createRectangle().slice(0, 1),
    });

    expect(item.cityName).toBe('Sânpetru');
  });

  it('is null outside every city', async () => {
    const item = await createItem(user, {
      vertices: createRectangle({origin: {lat: 47, lon: 23}}),
    });

    expect(item).toMatchObject({
      siruta: null,
      cityName: null,
      countyCode: null,
    });
  });

  it.each([
    {distanceM: 48, neighbors: [{name: 'Hărman'}]},
    {distanceM: 52, neighbors: []},
  ])(
    'has $neighbors.length neighbors at $distanceM m from the border',
    async ({distanceM, neighbors}) => {
      const item = await createItem(user, {
        vertices: createRectangle({
          origin: BORDER_POINT,
          eastM: -50 - distanceM,
        }),
      });

      const {body} = await user.api.get(`/items/${item.id}/cities`).expect(200);

      expect(body).toMatchObject({city: {name: 'Sânpetru'}, neighbors});
    },
  );
});

describe('a picked city', () => {
  const pick = {pickedSiruta: HARMAN.siruta};

  it('replaces the detected one', async () => {
    const item = await updateItem(user, await createItem(user), pick);

    expect(item).toMatchObject({cityName: 'Hărman', isCityPicked: true});
  });

  it('is stored where detection fails', async () => {
    const item = await createItem(user, {
      ...pick,
      vertices: createRectangle({origin: {lat: 47, lon: 23}}),
    });

    expect(item).toMatchObject({cityName: 'Hărman', countyCode: 'BV'});
  });

  it('survives an edit of the attributes', async () => {
    const item = await updateItem(user, await createItem(user, pick), {
      name: 'Renamed',
    });

    expect(item).toMatchObject({cityName: 'Hărman', isCityPicked: true});
  });

  it('is replaced by the detected one when the geometry changes', async () => {
    const item = await updateItem(user, await createItem(user, pick), {
      vertices: createRectangle({widthM: 51}),
    });

    expect(item).toMatchObject({cityName: 'Sânpetru', isCityPicked: false});
  });

  it('does not block the measurement when it no longer exists', async () => {
    const item = await createItem(user, {pickedSiruta: '999999'});

    expect(item).toMatchObject({cityName: 'Sânpetru', isCityPicked: false});
  });
});
