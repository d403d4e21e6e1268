import type {Unsubscribe} from '@/services';
import {createEmitter} from '@/services/emitter';

/** The signatures fit `useSyncExternalStore`. */
export interface Observable<Value> {
  get(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export class ObservableValue<Value> implements Observable<Value> {
  private readonly changes = createEmitter<void>();

  readonly subscribe = this.changes.subscribe;

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  set(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.changes.emit();
    }
  }
}
