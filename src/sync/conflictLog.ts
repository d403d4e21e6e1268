import {ObservableValue, type Observable} from './observable';
import type {JsonStorage} from './storage';

const STORAGE_KEY = 'conflicts';

export interface ConflictNotice {
  /**
   * `copied`: the item is the losing version, kept as a copy.
   * `restored`: one phone deleted the item, and another's later edit prevailed.
   */
  outcome: 'copied' | 'restored';
  itemId: string;
  itemName: string;
}

/** The conflicts that the user has not been told about yet. */
export class ConflictLog implements Observable<ConflictNotice[]> {
  private readonly notices: ObservableValue<ConflictNotice[]>;

  readonly get;
  readonly subscribe;

  constructor(private readonly storage: JsonStorage) {
    this.notices = new ObservableValue(
      storage.read<ConflictNotice[]>(STORAGE_KEY) ?? [],
    );
    this.get = this.notices.get;
    this.subscribe = this.notices.subscribe;
  }

  add(notice: ConflictNotice): void {
    const notices = [
      ...this.get().filter(({itemId}) => itemId !== notice.itemId),
      notice,
    ];
    this.storage.write(STORAGE_KEY, notices);
    this.notices.set(notices);
  }

  clear(): void {
    this.notices.set([]);
    this.storage.remove(STORAGE_KEY);
  }
}
