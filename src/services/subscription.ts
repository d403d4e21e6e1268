/** Ends a subscription. Calling it again has no effect. */
export type Unsubscribe = () => void;

/** Registers a change listener. The signature fits `useSyncExternalStore`. */
export type Subscribe<Value> = (
  listener: (value: Value) => void,
) => Unsubscribe;
