import type {Subscribe} from './subscription';

export interface Emitter<Value> {
  subscribe: Subscribe<Value>;
  emit(value: Value): void;
}

/** The single resource behind an emitter, such as a sensor. */
interface EmitterSource {
  /** Called when the first listener subscribes. */
  start(): void;
  /** Called when the last listener unsubscribes. */
  stop(): void;
}

export function createEmitter<Value>(source?: EmitterSource): Emitter<Value> {
  const subscriptions = new Set<{listener(value: Value): void}>();

  return {
    subscribe(listener) {
      const subscription = {listener};
      subscriptions.add(subscription);
      if (subscriptions.size === 1) {
        source?.start();
      }
      return () => {
        if (subscriptions.delete(subscription) && subscriptions.size === 0) {
          source?.stop();
        }
      };
    },
    emit(value) {
      for (const subscription of [...subscriptions]) {
        if (subscriptions.has(subscription)) {
          subscription.listener(value);
        }
      }
    },
  };
}
