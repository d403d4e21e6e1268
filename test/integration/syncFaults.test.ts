import {LIMITS} from '@hotar/core';

import {
  createNewParcel,
  createNewPoint,
  createRectangle,
} from '../itemFixtures';
import {
  createPhonePair,
  createSignedInPhone,
  dropRequest,
  loseResponse,
  truncateResponse,
  type Phone,
  type RequestHandler,
} from './support/phone';
import {useServer} from './support/server';

const server = useServer();

const applyToMethod =
  (method: string, handleRequest: RequestHandler): RequestHandler =>
  (config, send) =>
    config.method === method ? handleRequest(config, send) : send();

const listSyncStates = (phone: Phone) =>
  phone.items.list().map(({syncState}) => syncState);

describe('a sync without faults', () => {
  it('marks an item as synced, with the city that the server detected', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const {id} = phone.items.create(createNewParcel());

    await phone.sync();

    expect(phone.items.get(id)).toMatchObject({
      syncState: 'synced',
      countyCode: 'BV',
    });
  });

  it('sends and receives more items than fit a batch or a page', async () => {
    const [first, second] = await createPhonePair(server.apiUrl);
    const itemCount = 2 * LIMITS.itemsPerPush + 50;
    for (let index = 0; index < itemCount; index++) {
      first.items.create(createNewPoint({name: `Point ${index}`}));
    }

    await first.sync();
    await second.sync();

    expect(second.items.list()).toHaveLength(itemCount);
    expect(second.items.list()).toEqual(first.items.list());
  });

  it('keeps a city that the user picked offline', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const city = {siruta: '41088', cityName: 'Hărman', countyCode: 'BV'};
    phone.items.pickCity(phone.items.create(createNewParcel()), city);

    await phone.sync();

    expect(await phone.fetchServerItems()).toMatchObject([
      {siruta: city.siruta, isCityPicked: true},
    ]);
  });

  it('carries a deletion to the other phone', async () => {
    const [first, second] = await createPhonePair(server.apiUrl);
    const {id} = first.items.create(createNewParcel());
    await first.sync();
    await second.sync();

    second.items.delete(id);
    await second.sync();
    await first.sync();

    expect(first.items.list()).toEqual([]);
  });
});

describe('a failed upload', () => {
  it('keeps the items as not synced while the server has none', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    phone.items.create(createNewParcel());

    await phone.sync(applyToMethod('put', dropRequest));
    phone.restart();

    expect(await phone.fetchServerItems()).toEqual([]);
    expect(listSyncStates(phone)).toEqual(['local']);
  });

  it('keeps a rejected item through a pull of an empty list', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const vertices = createRectangle().slice(0, 2);
    const {id} = phone.items.create(createNewParcel({vertices}));

    await phone.sync();

    expect(phone.items.get(id)).toMatchObject({
      syncState: 'error',
      syncErrorCode: 'too_few_vertices',
    });
  });

  it('blocks no other item of the batch', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    phone.items.create(createNewParcel({name: ''}));
    const {id} = phone.items.create(createNewParcel());

    await phone.sync();

    expect(phone.items.get(id)?.syncState).toBe('synced');
  });

  it('is sent again after the user corrects the rejected item', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const item = phone.items.create(createNewParcel({name: ''}));
    await phone.sync();

    phone.items.update(item, {name: 'Orchard'});
    await phone.sync();

    expect(listSyncStates(phone)).toEqual(['synced']);
  });
});

describe('a damaged response or a failed storage write', () => {
  const emptyResponse: RequestHandler = async (_config, send) => ({
    ...(await send()),
    data: '',
  });
  const returnPortalPage: RequestHandler = async (_config, send) => ({
    ...(await send()),
    data: '<html>Accept the terms to use this network</html>',
  });

  async function createDivergedPhones() {
    const [phone, otherPhone] = await createPhonePair(server.apiUrl);
    const item = otherPhone.items.create(createNewParcel({name: 'Before'}));
    await otherPhone.sync();
    await phone.sync();
    otherPhone.items.update(item, {name: 'After'});
    await otherPhone.sync();
    return phone;
  }

  it.each([
    ['truncated', truncateResponse],
    ['empty', emptyResponse],
    ['a captive portal page', returnPortalPage],
  ])('changes neither copy when a pull is %s', async (_name, handleRequest) => {
    const phone = await createDivergedPhones();

    await phone.sync(handleRequest);

    expect(phone.listNames()).toEqual(['Before']);
    expect(await phone.fetchServerItems()).toMatchObject([{name: 'After'}]);
  });

  it('keeps an item local when the response to its push is truncated', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const item = phone.items.create(createNewParcel());

    await phone.sync(truncateResponse);

    expect(phone.items.list()).toEqual([item]);
  });

  it('changes neither copy while the storage is full', async () => {
    const phone = await createDivergedPhones();
    phone.items.create(createNewPoint({name: 'New'}));
    phone.device.setState({isStorageFull: true});

    await phone.sync();

    expect(phone.listNames()).toEqual(['Before', 'New']);
    expect(await phone.fetchServerItems()).toMatchObject([{name: 'After'}]);
  });

  it('pulls the same page again once the storage has room', async () => {
    const phone = await createDivergedPhones();
    phone.device.setState({isStorageFull: true});
    await phone.sync();
    phone.device.setState({isStorageFull: false});

    await phone.sync();

    expect(phone.listNames()).toEqual(['After']);
  });
});

describe('a write of the same phone', () => {
  it('stays local when it is saved while the request is in flight', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const item = phone.items.create(createNewParcel());

    await phone.sync(
      applyToMethod('put', (_config, send) => {
        expect(listSyncStates(phone)).toEqual(['syncing']);
        phone.items.update(item, {name: 'Meadow'});
        return send();
      }),
    );

    expect(phone.items.list()).toMatchObject([
      {name: 'Meadow', syncState: 'local'},
    ]);
  });

  it('is no conflict after a lost response and a restart', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const item = phone.items.create(createNewParcel());
    await phone.sync(loseResponse);
    phone.restart();

    phone.items.update(item, {name: 'Meadow'});
    await phone.sync();

    expect(await phone.fetchServerItems()).toMatchObject([{name: 'Meadow'}]);
  });

  it('deletes an item whose creation was never acknowledged', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const {id} = phone.items.create(createNewParcel());
    await phone.sync(loseResponse);

    phone.items.delete(id);
    await phone.sync();

    expect(await phone.fetchServerItems()).toEqual([]);
    expect(phone.account.records.listAll()).toEqual([]);
  });
});
