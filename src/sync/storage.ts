import type {ZodType} from 'zod';

import {ReasonError} from '@/api/reasonCode';
import type {KeyValueStorage} from '@/services';

/** Stored with every value, so that a later release can migrate it on read. */
const FORMAT_VERSION = 1;

/** Versioned JSON values under one key prefix of a key-value storage. */
export class JsonStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /**
   * Returns `undefined` for a value that is absent, corrupt, of another format
   * version or rejected by `schema`. Reading never removes such a value.
   */
  read<Value>(key: string, schema?: ZodType<Value>): Value | undefined {
    const text = this.storage.getString(this.keyPrefix + key);
    if (text === undefined) {
      return undefined;
    }
    try {
      const {version, value} = JSON.parse(text);
      if (version !== FORMAT_VERSION) {
        return undefined;
      }
      return schema ? schema.parse(value) : value;
    } catch {
      return undefined;
    }
  }

  write(key: string, value: unknown): void {
    const text = JSON.stringify({version: FORMAT_VERSION, value});
    runMutation(() => this.storage.set(this.keyPrefix + key, text));
  }

  remove(key: string): void {
    runMutation(() => this.storage.remove(this.keyPrefix + key));
  }

  /** Scans every key of the underlying storage. */
  listKeys(prefix = ''): string[] {
    const fullPrefix = this.keyPrefix + prefix;
    return this.storage
      .getAllKeys()
      .filter(key => key.startsWith(fullPrefix))
      .map(key => key.slice(this.keyPrefix.length));
  }

  clear(): void {
    this.listKeys().forEach(key => this.remove(key));
  }
}

function runMutation(mutate: () => void): void {
  try {
    mutate();
  } catch (cause) {
    throw new ReasonError('storage_failed', {cause});
  }
}
