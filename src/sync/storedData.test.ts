import {createRuntimeServices} from '../../test/runtimeServices';
import storedData from '../../test/storedDataVersion1.json';
import {CoordinateListStore} from './coordinateListStore';
import {DraftStore} from './draftStore';
import {createRuntime} from './runtime';

/** The fixture is the storage of release 1.0.0. It never changes. */
function openStoredData() {
  const {services} = createRuntimeServices();
  for (const [key, value] of Object.entries(storedData.plain)) {
    services.storage.set(key, value);
  }
  for (const [key, value] of Object.entries(storedData.encrypted)) {
    services.encryptedStorage.set(key, value);
  }
  return createRuntime(services);
}

describe('data stored in format version 1', () => {
  it('keeps the user signed in', () => {
    expect(openStoredData().session.get()).toMatchObject({
      status: 'signedIn',
      user: {email: 'stored@hotar.example'},
    });
  });

  it('opens synced and unsynced items', () => {
    expect(openStoredData().account.get().items.list()).toMatchObject([
      {name: 'Bornă', kind: 'point', syncState: 'local'},
      {
        name: 'Livadă',
        syncState: 'synced',
        cityName: 'Sânpetru',
        blockNumber: '12',
        deedAreaM2: 2050,
      },
    ]);
  });

  it('finds items by viewport', () => {
    const {items} = openStoredData().account.get();

    expect(
      items.listInBounds(
        {west: 25.63, south: 45.71, east: 25.65, north: 45.73},
        10,
      ),
    ).toHaveLength(2);
  });

  it('opens a draft', () => {
    const [draft] = new DraftStore(
      openStoredData().account.get().storage,
    ).get();

    expect(draft.vertices).toHaveLength(4);
  });

  it('opens a coordinate list', () => {
    const [list] = new CoordinateListStore(
      openStoredData().account.get().storage,
    ).get();

    expect(list.points.map(({label}) => label)).toEqual([
      '101',
      '102',
      '103',
      '104',
    ]);
  });

  it('opens a queued submission', () => {
    expect(openStoredData().account.get().outbox.entries.get()).toMatchObject([
      {request: {type: 'submission', fields: {cnp: '1800101120017'}}},
    ]);
  });
});
