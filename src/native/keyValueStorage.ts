import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@/services';

/** `encryptionKey` has 32 ASCII characters; MMKV ignores any beyond them. */
export function openKeyValueStorage(
  id: string,
  encryptionKey?: string,
): KeyValueStorage {
  const mmkv = createMMKV({
    id,
    // The default discards every value when the file's checksum is wrong.
    recoveryStrategy: 'recover-on-error',
    ...(encryptionKey && {encryptionKey, encryptionType: 'AES-256'}),
  });
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
