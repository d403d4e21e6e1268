import {startExpiryCleanup} from './auth/expiryCleanup';
import type {Context} from './context';

/** Starts the background work of one instance and returns the function that stops it. */
export async function startWorkers(
  context: Context,
): Promise<() => Promise<void>> {
  const stopExpiryCleanup = startExpiryCleanup(context);
  return async () => {
    stopExpiryCleanup();
  };
}
