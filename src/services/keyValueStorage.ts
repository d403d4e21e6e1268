/** Synchronous string storage. Each write is atomic; there are no transactions. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** @throws when the write fails; the previous value is then unchanged. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}
