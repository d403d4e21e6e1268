import {A, createCapturedVertex} from '../../core/test/fixtures';
import {createMemoryStorage} from '../../dev/fakes/fakeStorage';
import {createDraft} from './draft';
import {DraftStore} from './draftStore';
import {JsonStorage} from './storage';

const draft = {
  ...createDraft('draft-1', 'point'),
  vertices: [createCapturedVertex(A)],
};

let storage;
const openStore = (accountPrefix = 'first/') =>
  new DraftStore(new JsonStorage(storage, accountPrefix));

beforeEach(() => {
  storage = createMemoryStorage();
  openStore().save(draft);
});

describe('DraftStore', () => {
  it('hides a draft from other accounts', () => {
    expect(openStore('second/').get()).toEqual([]);
  });

  it('removes a draft that no longer holds anything', () => {
    openStore().save({...draft, vertices: []});

    expect(storage.getAllKeys()).toEqual([]);
  });

  it('still loads the other drafts when one is corrupt', () => {
    storage.set('first/draft/draft-2', '{"version":1,"val');

    expect(openStore().get()).toMatchObject([
      {id: 'draft-1', vertices: draft.vertices},
    ]);
  });
});
