import {startExpiryCleanup} from './auth/expiryCleanup';
import {registerLinkJobs} from './auth/links';
import type {Context} from './context';
import {registerMailJobs} from './mail/registerJobs';

/** Starts the background work of one instance and returns the function that stops it. */
export async function startWorkers(
  context: Context,
): Promise<() => Promise<void>> {
  registerLinkJobs(context);
  registerMailJobs(context);
  context.mailQueue.startWorkers();
  const stopExpiryCleanup = startExpiryCleanup(context);
  return async () => {
    stopExpiryCleanup();
    await context.mailQueue.stop();
  };
}
