import type {LocalItem} from '@/sync/item';
import type {OutboxRequest} from '@/sync/outboxEntry';

import {createNewParcel} from '../itemFixtures';
import {createSignedInPhone, type Phone} from './support/phone';
import {useServer} from './support/server';

const server = useServer();

const SHARE: OutboxRequest = {
  type: 'share',
  fields: {recipients: ['family@hotar.example']},
};
const SANPETRU = {siruta: '41925', cityName: 'Sânpetru', countyCode: 'BV'};
const HARMAN = {siruta: '41088', cityName: 'Hărman', countyCode: 'BV'};

let phone: Phone;
let item: LocalItem;

beforeEach(async () => {
  ({phone} = await createSignedInPhone(server.apiUrl));
  item = phone.items.create(createNewParcel());
});

async function syncAfterRestart() {
  phone.restart();
  await phone.sync();
  const {deliveryLog, outbox} = phone.account;
  return {
    acceptedCount: deliveryLog.deliveries.get().length,
    refusalCodes: outbox.entries.get().map(({failureCode}) => failureCode),
  };
}

it('accepts a queued share after the parcel was made public', async () => {
  phone.account.outbox.enqueue(item, SHARE);
  phone.items.update(item, {visibility: 'public'});

  expect(await syncAfterRestart()).toEqual({
    acceptedCount: 1,
    refusalCodes: [],
  });
});

it('accepts a queued share after a city was picked for a submission', async () => {
  phone.account.outbox.enqueue(item, SHARE);
  phone.items.pickCity(item, SANPETRU);

  expect(await syncAfterRestart()).toEqual({
    acceptedCount: 1,
    refusalCodes: [],
  });
});

it('refuses a queued share after its content was edited', async () => {
  phone.account.outbox.enqueue(item, SHARE);
  phone.items.update(item, {note: 'Not reviewed'});

  expect(await syncAfterRestart()).toEqual({
    acceptedCount: 0,
    refusalCodes: ['item_changed'],
  });
});

it('refuses a queued request after another city was picked', async () => {
  phone.account.outbox.enqueue(phone.items.pickCity(item, SANPETRU), {
    type: 'pdf',
    fields: {siruta: SANPETRU.siruta},
  });
  phone.items.pickCity(item, HARMAN);

  expect(await syncAfterRestart()).toEqual({
    acceptedCount: 0,
    refusalCodes: ['city_changed'],
  });
});
