import {type Draft, hasDraftChanges} from './draft';
import {type Observable, ObservableValue} from './observable';
import type {JsonStorage} from './storage';

const KEY_PREFIX = 'draft/';

/** One account's drafts, newest first. */
export class DraftStore implements Observable<readonly Draft[]> {
  private readonly drafts: ObservableValue<readonly Draft[]>;

  constructor(private readonly storage: JsonStorage) {
    this.drafts = new ObservableValue<readonly Draft[]>(
      storage
        .listKeys(KEY_PREFIX)
        .flatMap(key => storage.read<Draft>(key) ?? [])
        .sort(
          (first, second) =>
            Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
        ),
    );
  }

  readonly get = () => this.drafts.get();

  readonly subscribe = (listener: () => void) =>
    this.drafts.subscribe(listener);

  find(id: string): Draft | undefined {
    return this.get().find(draft => draft.id === id);
  }

  /**
   * Stores `draft`, or removes it when it holds no changes. If the write throws, the draft stays
   * in memory, and the next successful write stores all of it.
   */
  save(draft: Draft): void {
    if (!hasDraftChanges(draft)) {
      this.remove(draft.id);
      return;
    }
    const savedDraft = {...draft, updatedAt: new Date().toISOString()};
    this.drafts.set([savedDraft, ...this.listOthers(draft.id)]);
    this.storage.write(KEY_PREFIX + draft.id, savedDraft);
  }

  remove(id: string): void {
    if (this.find(id)) {
      this.storage.remove(KEY_PREFIX + id);
      this.drafts.set(this.listOthers(id));
    }
  }

  private listOthers(id: string) {
    return this.get().filter(draft => draft.id !== id);
  }
}
