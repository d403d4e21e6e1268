import {phone, setPlatform} from '../../test/native/mockDeviceLibraries';

import {createMMKV, deleteMMKV} from 'react-native-mmkv';

import {createMemoryStorage} from '../../dev/fakes';
import {openKeyValueStorage} from './keyValueStorage';
import {openEncryptedStorage, openTokenStorage} from './secureStorage';

const getLastConfiguration = () => jest.mocked(createMMKV).mock.lastCall?.[0];

describe('key-value storage', () => {
  it('recovers a corrupt file instead of discarding it', () => {
    openKeyValueStorage('plain');
    expect(getLastConfiguration()).toEqual({
      id: 'plain',
      recoveryStrategy: 'recover-on-error',
    });
  });

  it('throws when a write fails', () => {
    expect(() => openKeyValueStorage('plain').set('', 'value')).toThrow();
  });
});

describe('encrypted storage', () => {
  it('uses AES-256 with a key of 32 bytes', async () => {
    await openEncryptedStorage();
    expect(getLastConfiguration()).toMatchObject({
      encryptionType: 'AES-256',
      encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
    });
  });

  it('uses the same key and file at the next start', async () => {
    await openEncryptedStorage();
    const firstKey = getLastConfiguration()?.encryptionKey;
    jest.mocked(deleteMMKV).mockClear();
    await openEncryptedStorage();
    expect(getLastConfiguration()?.encryptionKey).toBe(firstKey);
    expect(deleteMMKV).not.toHaveBeenCalled();
  });

  it('deletes a file whose key is lost', async () => {
    await openEncryptedStorage();
    expect(deleteMMKV).toHaveBeenCalledWith('encrypted');
  });

  it('changes nothing while the Keychain is locked', async () => {
    phone.isKeychainLocked = true;
    await expect(openEncryptedStorage()).rejects.toThrow();
    expect(deleteMMKV).not.toHaveBeenCalled();
    expect(phone.keychain.size).toBe(0);
  });
});

describe('token storage', () => {
  beforeEach(() => setPlatform('ios'));

  it('keeps the token across restarts', async () => {
    const deviceStorage = createMemoryStorage();
    await (await openTokenStorage(deviceStorage)).setToken('token');
    expect(await (await openTokenStorage(deviceStorage)).getToken()).toBe(
      'token',
    );
  });

  it('removes a token left by an earlier install', async () => {
    await (await openTokenStorage(createMemoryStorage())).setToken('token');
    expect(
      await (await openTokenStorage(createMemoryStorage())).getToken(),
    ).toBeNull();
  });

  it('has no token while the Keychain cannot be read', async () => {
    const tokenStorage = await openTokenStorage(createMemoryStorage());
    await tokenStorage.setToken('token');
    phone.isKeychainLocked = true;
    expect(await tokenStorage.getToken()).toBeNull();
  });
});
