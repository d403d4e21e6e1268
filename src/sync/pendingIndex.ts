import type {JsonStorage} from './storage';

const SHARD_NAMES = Array.from({length: 256}, (_, index) =>
  index.toString(16).padStart(2, '0'),
);

/**
 * The IDs of the records with a pending write, sharded by the first byte of the
 * UUID, so that a save rewrites a short list even when no item is synced.
 */
export class PendingIndex {
  private readonly shards = new Map<string, string[]>();

  constructor(private readonly storage: JsonStorage) {}

  listIds(): string[] {
    return SHARD_NAMES.flatMap(name => this.readShard(name));
  }

  add(id: string): void {
    const name = getShardName(id);
    const ids = this.readShard(name);
    if (!ids.includes(id)) {
      this.writeShard(name, [...ids, id]);
    }
  }

  remove(id: string): void {
    const name = getShardName(id);
    const ids = this.readShard(name);
    if (ids.includes(id)) {
      this.writeShard(
        name,
        ids.filter(otherId => otherId !== id),
      );
    }
  }

  private readShard(name: string): string[] {
    let ids = this.shards.get(name);
    if (!ids) {
      ids = this.storage.read<string[]>(getShardKey(name)) ?? [];
      this.shards.set(name, ids);
    }
    return ids;
  }

  private writeShard(name: string, ids: string[]): void {
    if (ids.length > 0) {
      this.storage.write(getShardKey(name), ids);
    } else {
      this.storage.remove(getShardKey(name));
    }
    this.shards.set(name, ids);
  }
}

function getShardName(id: string): string {
  return id.slice(0, 2).toLowerCase();
}

function getShardKey(name: string): string {
  return `index/pending/${name}`;
}
