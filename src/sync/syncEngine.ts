import {getReasonCode, type ReasonCode} from '@/api/reasonCode';
import type {Services, Unsubscribe} from '@/services';

import {updatePendingWrite} from './itemRecord';
import {ObservableValue} from './observable';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';
import type {SyncContext} from './syncContext';

const FAILURE_COUNT_FOR_ERROR = 3;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Runs after each push and pull. If it rejects, the run is retried. */
export type SyncTask = () => Promise<void>;

export interface SyncEngineOptions extends Pick<
  Services,
  'appState' | 'crashReporter' | 'network'
> {
  context: SyncContext;
  /** Whether the account of `context` has a valid session. */
  isAuthorized(): boolean;
}

/** Decides when to sync, and runs one sync at a time. */
export class SyncEngine {
  readonly isSyncing = new ObservableValue(false);
  /** Set after repeated failures while online. */
  readonly errorCode = new ObservableValue<ReasonCode | null>(null);

  private readonly tasks = new Set<SyncTask>();
  private subscriptions: Unsubscribe[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private currentRun: Promise<void> | undefined;
  private isRerunRequested = false;
  private failureCount = 0;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Syncs now, and after each write, reconnect and return to the foreground. */
  start(): void {
    const {appState, context, network} = this.options;
    this.stop();
    this.subscriptions = [
      context.items.subscribeToLocalWrites(() => this.requestSync()),
      network.subscribe(() => {
        this.resetFailures();
        this.requestSync();
      }),
      appState.subscribe(isForeground => {
        if (isForeground) {
          this.requestSync();
        }
      }),
    ];
    this.requestSync();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    clearTimeout(this.timer);
  }

  addTask(task: SyncTask): Unsubscribe {
    this.tasks.add(task);
    return () => {
      this.tasks.delete(task);
    };
  }

  /** Schedules a run for after the caller has returned. */
  requestSync(): void {
    this.scheduleRun(0);
  }

  /** Sends rejected writes again: that of `itemId`, or all of them. */
  retry(itemId?: string): void {
    const {records} = this.options.context;
    records.runBatch(() =>
      records
        .listPending()
        .filter(({pendingWrite}) => pendingWrite.rejectionCode)
        .filter(({id}) => itemId === undefined || id === itemId)
        .forEach(record =>
          records.write(updatePendingWrite(record, {rejectionCode: null})),
        ),
    );
    this.requestSync();
  }

  /** Resolves after a run that started no earlier than this call. Never rejects. */
  syncNow(): Promise<void> {
    this.isRerunRequested = true;
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.subscriptions.length > 0 && this.canSync()) {
      this.timer = setTimeout(() => void this.syncNow(), delayMs);
    }
  }

  private canSync(): boolean {
    return this.options.isAuthorized() && this.options.network.isOnline();
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRerunRequested && this.canSync()) {
      this.isRerunRequested = false;
      this.isSyncing.set(true);
      await this.runOnce();
    }
    this.currentRun = undefined;
    this.isSyncing.set(false);
  }

  private async runOnce(): Promise<void> {
    try {
      await pushChanges(this.options.context);
      await pullChanges(this.options.context);
      for (const task of [...this.tasks]) {
        await task();
      }
      this.resetFailures();
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private handleFailure(error: unknown): void {
    if (!this.canSync()) {
      // Going offline or losing the session is not a failure of the items.
      this.resetFailures();
      return;
    }
    const code = getReasonCode(error);
    if (code === 'unknown' && this.failureCount === 0) {
      this.options.crashReporter.recordError(error);
    }
    this.failureCount += 1;
    if (this.failureCount >= FAILURE_COUNT_FOR_ERROR) {
      this.setErrorCode(code);
    }
    this.scheduleRun(calculateRetryDelayMs(this.failureCount));
  }

  private resetFailures(): void {
    this.failureCount = 0;
    this.setErrorCode(null);
  }

  private setErrorCode(errorCode: ReasonCode | null): void {
    if (errorCode !== this.errorCode.get()) {
      this.options.context.items.setSyncActivity({errorCode});
      this.errorCode.set(errorCode);
    }
  }
}

/** Exponential, with jitter so that phones do not retry together after an outage. */
function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.75 + Math.random() / 4);
}
