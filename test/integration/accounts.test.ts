import {deleteAccount, getAccount, logOut} from '@/generated';

import {createNewParcel} from '../itemFixtures';
import {createPhonePair, createSignedInPhone, Phone} from './support/phone';
import {useServer} from './support/server';

const server = useServer();

function createItems(phone: Phone, ...names: string[]) {
  names.forEach(name => phone.items.create(createNewParcel({name})));
}

describe('a 401 with items waiting', () => {
  async function expireSession() {
    const {phone, email} = await createSignedInPhone(server.apiUrl);
    await logOut({client: phone.runtime.api});
    createItems(phone, 'A', 'B', 'C');
    await phone.sync();
    phone.restart();
    return {phone, email};
  }

  it('keeps the items and asks for a sign-in', async () => {
    const {phone} = await expireSession();

    expect(phone.runtime.session.get().status).toBe('expired');
    expect(phone.items.list().map(({syncState}) => syncState)).toEqual([
      'local',
      'local',
      'local',
    ]);
  });

  it('sends them after the sign-in', async () => {
    const {phone, email} = await expireSession();

    await phone.signIn(email);
    await phone.sync();

    expect(await phone.fetchServerItems()).toHaveLength(3);
  });
});

describe('signing out offline with unsynced items', () => {
  async function signOutOffline() {
    const {phone, email} = await createSignedInPhone(server.apiUrl);
    phone.device.setState({isAirplaneMode: true});
    createItems(phone, 'A', 'B');
    await phone.runtime.signOut();
    phone.restart();
    phone.device.setState({isAirplaneMode: false});
    return {phone, email};
  }

  it('shows and sends them to no other account', async () => {
    const {phone} = await signOutOffline();
    expect(phone.listNames()).toEqual([]);

    await phone.signUp();
    await phone.sync();

    expect(phone.listNames()).toEqual([]);
    expect(await phone.fetchServerItems()).toEqual([]);
  });

  it('sends them when their account signs in again', async () => {
    const {phone, email} = await signOutOffline();

    await phone.signIn(email);
    await phone.sync();

    expect(await phone.fetchServerItems()).toHaveLength(2);
  });
});

it('refuses a request of an account that is no longer open', async () => {
  const {phone} = await createSignedInPhone(server.apiUrl);
  const previousAccount = phone.account;

  await phone.signUp();

  await expect(getAccount({client: previousAccount.api})).rejects.toMatchObject(
    {
      code: 'ERR_CANCELED',
    },
  );
});

it('stores nothing from a response that arrives after the account was erased', async () => {
  const [phone, otherPhone] = await createPhonePair(server.apiUrl);
  createItems(otherPhone, 'A');
  await otherPhone.sync();
  const {syncStorage} = phone.account;

  await phone.sync(async (config, send) => {
    const response = await send();
    if (config.method === 'get') {
      await phone.runtime.deleteAccount();
    }
    return response;
  });

  expect(syncStorage.listKeys()).toEqual([]);
});

describe('items measured before sign-in', () => {
  async function signUpWithItem() {
    const phone = new Phone(server.apiUrl);
    createItems(phone, 'A');
    phone.account.storage.write('draft/1', 'unfinished');
    await phone.signUp();
    await phone.sync();
    phone.restart();
    return phone;
  }

  it('are not sent until the user has answered', async () => {
    const phone = await signUpWithItem();

    expect(phone.runtime.prompt.get()).toEqual({
      type: 'moveItems',
      itemCount: 1,
    });
    expect(await phone.fetchServerItems()).toEqual([]);
  });

  it('move into the account with their drafts', async () => {
    const phone = await signUpWithItem();

    phone.runtime.resolveAnonymousItems({shouldMove: true});
    await phone.sync();

    expect(await phone.fetchServerItems()).toMatchObject([{name: 'A'}]);
    expect(phone.account.storage.read('draft/1')).toBe('unfinished');
    expect(phone.runtime.countAnonymousItems()).toBe(0);
  });

  it('survive a move that fails on full storage', async () => {
    const phone = await signUpWithItem();
    phone.device.setState({isStorageFull: true});

    expect(() =>
      phone.runtime.resolveAnonymousItems({shouldMove: true}),
    ).toThrow('storage_failed');
    expect(phone.runtime.countAnonymousItems()).toBe(1);
  });

  it('stay outside the account when the user declines', async () => {
    const phone = await signUpWithItem();

    phone.runtime.resolveAnonymousItems({shouldMove: false});
    expect(phone.listNames()).toEqual([]);

    await phone.runtime.signOut();
    expect(phone.listNames()).toEqual(['A']);
  });
});

describe('account deletion', () => {
  it('erases the account from the phone that asks for it', async () => {
    const {phone} = await createSignedInPhone(server.apiUrl);
    const {id, storage, encryptedStorage} = phone.account;
    storage.write('draft/1', 'unfinished');
    createItems(phone, 'A');
    encryptedStorage.write('secret', 'value');

    await phone.runtime.deleteAccount();

    expect(phone.runtime.session.get().status).toBe('anonymous');
    expect(phone.listStorageKeys().filter(key => key.includes(id))).toEqual([]);
  });

  async function deleteElsewhere() {
    const [phone, otherPhone] = await createPhonePair(server.apiUrl);
    createItems(phone, 'Synced');
    await phone.sync();
    const edited = phone.items.create(createNewParcel());
    await phone.sync();
    phone.items.update(edited, {name: 'Unsynced'});
    const deletedAccount = phone.account;
    deletedAccount.encryptedStorage.write('secret', 'value');
    await deleteAccount({client: otherPhone.runtime.api});
    await phone.sync();
    phone.restart();
    return {phone, deletedAccount};
  }

  it('erases the outbox and synced items of another phone, and asks about the rest', async () => {
    const {phone, deletedAccount} = await deleteElsewhere();

    expect(deletedAccount.encryptedStorage.listKeys()).toEqual([]);
    expect(deletedAccount.syncStorage.listKeys('item/')).toHaveLength(1);
    expect(phone.runtime.prompt.get()).toMatchObject({
      type: 'accountDeleted',
      unsyncedCount: 1,
    });
  });

  it('lets the kept items sync to a new account', async () => {
    const {phone} = await deleteElsewhere();
    phone.runtime.resolveDeletedAccount({shouldKeepUnsynced: true});

    await phone.signUp();
    phone.runtime.resolveAnonymousItems({shouldMove: true});
    await phone.sync();

    expect(await phone.fetchServerItems()).toMatchObject([{name: 'Unsynced'}]);
  });

  it('erases the unsynced items when the user discards them', async () => {
    const {phone, deletedAccount} = await deleteElsewhere();

    phone.runtime.resolveDeletedAccount({shouldKeepUnsynced: false});

    expect(deletedAccount.syncStorage.listKeys()).toEqual([]);
    expect(phone.listNames()).toEqual([]);
  });
});

describe('a phone whose session has ended', () => {
  async function endSession() {
    const [phone, otherPhone] = await createPhonePair(server.apiUrl);
    createItems(phone, 'Synced');
    await phone.sync();
    await logOut({client: phone.runtime.api});
    createItems(phone, 'Unsynced');
    await phone.sync();
    return {phone, otherPhone};
  }

  it('keeps everything while the account exists', async () => {
    const {phone} = await endSession();

    await phone.runtime.checkAccountDeletion();

    expect(phone.listNames()).toEqual(['Synced', 'Unsynced']);
  });

  it('learns that the account was deleted', async () => {
    const {phone, otherPhone} = await endSession();
    await otherPhone.runtime.deleteAccount();

    await phone.runtime.checkAccountDeletion();

    expect(phone.runtime.prompt.get()).toMatchObject({
      type: 'accountDeleted',
      unsyncedCount: 1,
    });
  });

  it('offers the unsynced items of a deleted account to the next one', async () => {
    const {phone, otherPhone} = await endSession();
    await otherPhone.runtime.deleteAccount();

    await phone.signUp();
    phone.runtime.resolveAnonymousItems({shouldMove: true});
    await phone.sync();

    expect(await phone.fetchServerItems()).toMatchObject([{name: 'Unsynced'}]);
  });
});
