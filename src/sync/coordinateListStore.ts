import type {LabelledPoint} from '@hotar/core';

import {ObservableValue, type Observable} from './observable';
import type {JsonStorage} from './storage';

const KEY_PREFIX = 'coordinate-list/';

/** Imported points to navigate to. A list never leaves the phone and never becomes an item. */
export interface CoordinateList {
  id: string;
  name: string;
  points: LabelledPoint[];
  /** Null when the points do not form a valid polygon. */
  areaM2: number | null;
  createdAt: string;
}

/** One account's lists, newest first. A failed write throws and changes nothing. */
export class CoordinateListStore implements Observable<
  readonly CoordinateList[]
> {
  private readonly lists: ObservableValue<readonly CoordinateList[]>;

  constructor(private readonly storage: JsonStorage) {
    this.lists = new ObservableValue<readonly CoordinateList[]>(
      storage
        .listKeys(KEY_PREFIX)
        .flatMap(key => storage.read<CoordinateList>(key) ?? [])
        .sort(
          (first, second) =>
            Date.parse(second.createdAt) - Date.parse(first.createdAt),
        ),
    );
  }

  readonly get = () => this.lists.get();

  readonly subscribe = (listener: () => void) => this.lists.subscribe(listener);

  add(list: CoordinateList): void {
    this.storage.write(KEY_PREFIX + list.id, list);
    this.lists.set([list, ...this.get()]);
  }

  remove(id: string): void {
    this.storage.remove(KEY_PREFIX + id);
    this.lists.set(this.get().filter(list => list.id !== id));
  }
}
