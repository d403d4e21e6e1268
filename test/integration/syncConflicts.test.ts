import {createNewParcel, createRectangle, PARCEL_ORIGIN} from '../itemFixtures';
import {createPhonePair, loseResponse, type Phone} from './support/phone';
import {useServer} from './support/server';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const server = useServer();

/** Both phones hold the same version of one public parcel. */
async function createSharedParcel() {
  const [first, second] = await createPhonePair(server.apiUrl);
  const item = first.items.create(createNewParcel({visibility: 'public'}));
  await syncInOrder(first, second);
  return {first, second, item};
}

async function syncInOrder(...phones: Phone[]) {
  for (const phone of phones) {
    await phone.sync();
  }
}

it('lets a later edit win over the retry of a phone that is a year ahead', async () => {
  const {first, second, item} = await createSharedParcel();
  first.clockOffsetMs = YEAR_MS;
  first.items.update(item, {name: 'From phone 1'});
  await first.sync(loseResponse);
  await second.sync();
  second.items.update(second.items.get(item.id)!, {name: 'From phone 2'});

  await syncInOrder(second, first, second);

  expect(first.listNames()).toEqual(['From phone 2']);
  expect(second.listNames()).toEqual(['From phone 2']);
});

it('lets an unaware later edit win over the same retry, and keeps the loser', async () => {
  const {first, second, item} = await createSharedParcel();
  first.clockOffsetMs = YEAR_MS;
  first.items.update(item, {name: 'From phone 1'});
  await first.sync(loseResponse);
  second.clockOffsetMs = 1000;
  second.items.update(item, {name: 'From phone 2'});

  await syncInOrder(second, first);

  expect(first.items.get(item.id)?.name).toBe('From phone 2');
  expect(first.listNames()).toEqual(['From phone 1', 'From phone 2']);
});

it('applies the edit of a phone that is a year behind', async () => {
  const {first, second, item} = await createSharedParcel();
  second.clockOffsetMs = -YEAR_MS;
  second.items.update(item, {name: 'From phone 2'});

  await syncInOrder(second, first);

  expect(first.listNames()).toEqual(['From phone 2']);
});

describe('a re-measurement made private, and a rename on an outdated phone', () => {
  const vertices = createRectangle({...PARCEL_ORIGIN, x70: 469_500});

  async function createConflict() {
    const {first, second, item} = await createSharedParcel();
    first.items.update(item, {vertices, visibility: 'private'});
    await first.sync();
    second.items.update(item, {name: 'Renamed'});
    await syncInOrder(second, first);
    return {phones: [first, second], item};
  }

  it('keeps both versions on both phones, and neither is public', async () => {
    const {phones, item} = await createConflict();

    for (const phone of phones) {
      const versions = phone.items
        .list()
        .map(version => [
          version.name,
          version.vertices[0]?.lat,
          version.visibility,
        ]);
      expect(versions.sort()).toEqual([
        ['Orchard', vertices[0]?.lat, 'private'],
        ['Renamed', item.vertices[0]?.lat, 'private'],
      ]);
    }
  });

  it('tells the user on both phones, also after a restart', async () => {
    const {phones} = await createConflict();

    for (const phone of phones) {
      phone.restart();
      expect(phone.account.conflicts.get()).toMatchObject([
        {outcome: 'copied'},
      ]);
    }
  });
});

describe('a deletion and an edit of the same version', () => {
  it('keeps the edit as a copy when the deletion is later', async () => {
    const {first, second, item} = await createSharedParcel();
    second.clockOffsetMs = -YEAR_MS;
    second.items.update(item, {name: 'Edited'});
    first.clockOffsetMs = 1000;
    first.items.delete(item.id);

    await syncInOrder(first, second, first);

    expect(first.items.list()).toMatchObject([
      {name: 'Edited', conflictOfId: item.id, visibility: 'private'},
    ]);
  });

  it.each([
    ['deletion', (deleting: Phone, editing: Phone) => [deleting, editing]],
    ['edit', (deleting: Phone, editing: Phone) => [editing, deleting]],
  ])(
    'restores the item for a later edit when the %s syncs first',
    async (_name, orderPhones) => {
      const {first, second, item} = await createSharedParcel();
      first.clockOffsetMs = -YEAR_MS;
      first.items.delete(item.id);
      second.clockOffsetMs = 1000;
      second.items.update(item, {name: 'Edited'});
      const phones = orderPhones(first, second);

      await syncInOrder(...phones, first);

      expect(first.items.get(item.id)?.name).toBe('Edited');
      expect(phones[1]?.account.conflicts.get()).toEqual([
        {outcome: 'restored', itemId: item.id, itemName: 'Edited'},
      ]);
    },
  );
});

it('keeps a version that arrived while the same field was being edited', async () => {
  const {first, second, item} = await createSharedParcel();
  first.items.update(item, {name: 'From phone 1'});
  await syncInOrder(first, second);

  second.items.update(item, {name: 'From phone 2'});
  await second.sync();

  expect(second.listNames()).toEqual(['From phone 1', 'From phone 2']);
});
