import {fromByteArray} from 'base64-js';
import EncryptedStorage from 'react-native-encrypted-storage';
import {deleteMMKV} from 'react-native-mmkv';

import type {KeyValueStorage, TokenStorage} from '@/services';

import {openKeyValueStorage} from './keyValueStorage';

const TOKEN_KEY = 'sessionToken';
const ENCRYPTION_KEY_NAME = 'storageKey';
const ENCRYPTED_STORAGE_ID = 'encrypted';
const INSTALLATION_MARKER_KEY = 'isInstalled';
/** In Base64 these are the 32 characters that MMKV takes. */
const KEY_BYTE_COUNT = 24;

async function removeToken() {
  // iOS rejects the removal of an absent item.
  if (await EncryptedStorage.getItem(TOKEN_KEY)) {
    await EncryptedStorage.removeItem(TOKEN_KEY);
  }
}

export async function openTokenStorage(
  deviceStorage: KeyValueStorage,
): Promise<TokenStorage> {
  // The iOS Keychain outlives the app, so it can hold an earlier install's token.
  if (!deviceStorage.getString(INSTALLATION_MARKER_KEY)) {
    await removeToken();
    deviceStorage.set(INSTALLATION_MARKER_KEY, 'true');
  }
  return {
    // iOS resolves an absent item to undefined.
    getToken: () =>
      EncryptedStorage.getItem(TOKEN_KEY).then(
        token => token ?? null,
        () => null,
      ),
    async setToken(token) {
      await EncryptedStorage.setItem(TOKEN_KEY, token);
    },
    removeToken,
  };
}

/**
 * Rejects when the Keychain cannot be read, as on a locked phone: a new key
 * would make the stored values unreadable for good.
 */
export async function openEncryptedStorage(): Promise<KeyValueStorage> {
  let encryptionKey = await EncryptedStorage.getItem(ENCRYPTION_KEY_NAME);
  if (!encryptionKey) {
    encryptionKey = fromByteArray(
      crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)),
    );
    // A file from a lost key would decrypt to garbage.
    deleteMMKV(ENCRYPTED_STORAGE_ID);
    await EncryptedStorage.setItem(ENCRYPTION_KEY_NAME, encryptionKey);
  }
  return openKeyValueStorage(ENCRYPTED_STORAGE_ID, encryptionKey);
}
