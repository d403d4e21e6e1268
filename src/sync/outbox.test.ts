import {AxiosError, type AxiosResponse} from 'axios';

import {createFakeServices} from '../../dev/fakes';
import {createNewParcel} from '../../test/itemFixtures';
import type {Delivery} from '@/generated';

import {
  buildDeliveryHistory,
  countRecentDeliveries,
  getRecovery,
} from './deliveryHistory';
import {DeliveryLog} from './deliveryLog';
import type {LocalItem} from './item';
import {Outbox} from './outbox';
import type {OutboxEntry, OutboxRequest} from './outboxEntry';
import {createRuntime} from './runtime';
import {JsonStorage} from './storage';

const CNP = '1800101120017';
const SHARE: OutboxRequest = {
  type: 'share',
  fields: {recipients: ['a@hotar.example']},
};
const SUBMISSION: OutboxRequest = {
  type: 'submission',
  fields: {
    siruta: '41925',
    applicantName: 'Applicant',
    cnp: CNP,
    phone: '0700000000',
    consent: true,
  },
};

function createHttpError(status: number, code: string): AxiosError {
  return new AxiosError('Request failed', undefined, undefined, undefined, {
    status,
    data: {code},
  } as AxiosResponse);
}

function createDelivery({
  id,
  itemId,
  request,
  createdAt,
}: OutboxEntry): Delivery {
  return {
    id,
    itemId,
    type: request.type,
    status: 'queued',
    failureCode: null,
    recipients: [],
    message: null,
    countyCode: null,
    cityName: null,
    officeEmail: null,
    applicantName: null,
    cnp: null,
    phone: null,
    createdAt,
    sentAt: null,
  };
}

function createFixture() {
  const {services, device} = createFakeServices();
  const item = createRuntime(services)
    .account.get()
    .items.create(createNewParcel());
  const items = new Map<string, LocalItem>([
    [item.id, {...item, syncState: 'synced'}],
  ]);
  const encryptedStorage = new JsonStorage(services.encryptedStorage, 'test/');
  const deliveryLog = new DeliveryLog(encryptedStorage);
  const postEntry = jest.fn(async (entry: OutboxEntry) =>
    createDelivery(entry),
  );
  const openOutbox = () =>
    new Outbox({
      encryptedStorage,
      items,
      deliveryLog,
      postEntry,
      requestSync: jest.fn(),
    });
  const outbox = openOutbox();
  const getHistory = () =>
    buildDeliveryHistory(outbox.entries.get(), deliveryLog.deliveries.get());
  return {device, item, items, outbox, openOutbox, postEntry, getHistory};
}

it('moves an accepted request from the outbox to the delivery log', async () => {
  const {item, outbox, getHistory} = createFixture();
  const id = outbox.enqueue(item, SHARE);

  await outbox.flush();

  expect(getHistory()).toMatchObject([{id, outboxEntry: null}]);
  expect(outbox.entries.get()).toEqual([]);
});

it('waits until the item has synced', async () => {
  const {item, items, outbox, postEntry} = createFixture();
  items.set(item.id, {...item, syncState: 'local'});
  outbox.enqueue(item, SHARE);

  await outbox.flush();

  expect(postEntry).not.toHaveBeenCalled();
  expect(outbox.entries.get()).toHaveLength(1);
});

it('names the reviewed version of an item that has changed since', async () => {
  const {item, items, outbox, postEntry} = createFixture();
  outbox.enqueue(item, SHARE);
  items.set(item.id, {
    ...item,
    name: 'Renamed',
    writeId: 'later',
    syncState: 'synced',
  });

  await outbox.flush();

  expect(postEntry).toHaveBeenCalledWith(
    expect.objectContaining({writeId: item.writeId}),
  );
});

it('repeats a request under the same ID after a lost response and a restart', async () => {
  const {item, outbox, openOutbox, postEntry} = createFixture();
  const id = outbox.enqueue(item, SUBMISSION);
  postEntry.mockRejectedValueOnce(new AxiosError('Network Error'));
  await expect(outbox.flush()).rejects.toThrow();

  await openOutbox().flush();

  expect(postEntry.mock.calls.map(([entry]) => entry.id)).toEqual([id, id]);
});

it.each([
  [401, 'unauthorized'],
  [429, 'rate_limited'],
  [503, 'service_unavailable'],
])('keeps a request queued after %d %s', async (status, code) => {
  const {item, outbox, postEntry, getHistory} = createFixture();
  outbox.enqueue(item, SHARE);
  postEntry.mockRejectedValueOnce(createHttpError(status, code));

  await expect(outbox.flush()).rejects.toThrow();

  expect(getHistory()).toMatchObject([{status: 'queued'}]);
});

it('keeps a request queued when a successful response is not its delivery', async () => {
  const {item, outbox, postEntry, getHistory} = createFixture();
  outbox.enqueue(item, SHARE);
  postEntry.mockResolvedValueOnce({} as Delivery);

  await expect(outbox.flush()).rejects.toThrow();

  expect(getHistory()).toMatchObject([{status: 'queued'}]);
});

it.each([
  [429, 'submission_limit_reached', 'retry'],
  [409, 'item_changed', 'review'],
  [409, 'city_changed', 'review'],
  [409, 'no_office_address', 'pdf'],
])(
  'fails a request after %d %s and offers %s',
  async (status, code, recovery) => {
    const {item, outbox, postEntry, getHistory} = createFixture();
    outbox.enqueue(item, SUBMISSION);
    postEntry.mockRejectedValueOnce(createHttpError(status, code));

    await outbox.flush();

    expect(getHistory()).toMatchObject([{status: 'failed', failureCode: code}]);
    expect(getHistory().map(getRecovery)).toEqual([recovery]);
  },
);

it('sends later requests past a refused one, and that one only after retry', async () => {
  const {item, outbox, postEntry} = createFixture();
  const refusedId = outbox.enqueue(item, SHARE);
  const laterId = outbox.enqueue(item, SUBMISSION);
  postEntry.mockRejectedValueOnce(createHttpError(429, 'share_limit_reached'));
  await outbox.flush();
  await outbox.flush();

  outbox.retry(refusedId);
  await outbox.flush();

  expect(postEntry.mock.calls.map(([entry]) => entry.id)).toEqual([
    refusedId,
    laterId,
    refusedId,
  ]);
});

it('does not send a request that is cancelled while an earlier one is in flight', async () => {
  const {item, outbox, postEntry} = createFixture();
  outbox.enqueue(item, SHARE);
  const cancelledId = outbox.enqueue(item, SUBMISSION);

  const flushing = outbox.flush();
  outbox.remove(cancelledId);
  await flushing;

  expect(postEntry).toHaveBeenCalledTimes(1);
});

it('drops the requests of a deleted item', async () => {
  const {item, items, outbox, postEntry} = createFixture();
  outbox.enqueue(item, SUBMISSION);
  items.delete(item.id);

  await outbox.flush();

  expect(postEntry).not.toHaveBeenCalled();
  expect(outbox.entries.get()).toEqual([]);
});

it('keeps the entry being corrected when its replacement cannot be stored', () => {
  const {device, item, outbox} = createFixture();
  const id = outbox.enqueue(item, SHARE);
  device.setState({isStorageFull: true});

  expect(() => outbox.enqueue(item, SHARE, id)).toThrow();

  expect(outbox.entries.get()).toMatchObject([{id}]);
});

it('stores a CNP in encrypted storage only', () => {
  const {services} = createFakeServices();
  const {items, outbox} = createRuntime(services).account.get();

  outbox.enqueue(items.create(createNewParcel()), SUBMISSION);

  const [plainText, encryptedText] = [
    services.storage,
    services.encryptedStorage,
  ].map(storage =>
    storage
      .getAllKeys()
      .map(key => storage.getString(key))
      .join(),
  );
  expect(plainText).not.toContain(CNP);
  expect(encryptedText).toContain(CNP);
});

it('counts a submission towards the limit for 24 hours', () => {
  const {item, outbox, getHistory} = createFixture();
  outbox.enqueue(item, SUBMISSION);
  outbox.enqueue(item, SHARE);
  const countAfterHours = (hours: number) =>
    countRecentDeliveries(
      getHistory(),
      'submission',
      Date.now() + hours * 3_600_000,
    );

  expect([23, 25].map(countAfterHours)).toEqual([1, 0]);
});
