import { ApiError, ConnectionError } from '../lib/api/errors';
import { createObservable, type Unsubscribe } from '../lib/observable';
import type { Services } from '../services/types';
import { getBackoffDelayMs } from './backoff';
import { watchChanges } from './changeWatcher';
import type { Replica } from './Replica';
import { runSyncCycle } from './syncCycle';

/** `offline` also covers a connected phone that cannot reach the API. */
export type SyncStatus = 'online' | 'offline' | 'storageFailed';

type Options = Pick<Services, 'api' | 'clock' | 'isConnected' | 'isForeground'> & {
  replica: Replica;
  token: string;
  onUnauthorized: (error: ApiError) => void;
};

/** Decides when to sync, and runs one cycle at a time. It is idle in the background. */
export class SyncEngine {
  readonly status = createObservable<SyncStatus>('online');
  private isStopped = false;
  private isCycleRequested = false;
  private activeRun: Promise<void> | null = null;
  private abortController = new AbortController();
  private announcedCursor = 0;
  private failureCount = 0;
  private isRateLimited = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private stopWatching: Unsubscribe | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: Options) {}

  start(): void {
    const { isConnected, isForeground } = this.options;
    this.subscriptions = [isConnected, isForeground].map((observable) =>
      observable.subscribe(() => this.applyDeviceState())
    );
    this.applyDeviceState();
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.abortController.abort();
    this.stopTriggers();
  }

  /** Resolves when a cycle that began after this call has ended, or when an earlier one fails. */
  syncNow(): Promise<void> {
    if (this.isStopped || !this.options.isConnected.getValue()) return Promise.resolve();
    this.isCycleRequested = true;
    this.activeRun ??= this.runRequestedCycles();
    return this.activeRun;
  }

  private isActive(): boolean {
    const { isConnected, isForeground } = this.options;
    return !this.isStopped && isConnected.getValue() && isForeground.getValue();
  }

  private applyDeviceState(): void {
    const { api, token, isConnected } = this.options;
    this.stopTriggers();
    if (!isConnected.getValue()) {
      this.abortController.abort();
      this.status.setValue('offline');
    }
    if (!this.isActive()) return;

    // A request from before the app was suspended may never be answered.
    this.abortController.abort();
    this.failureCount = 0;
    this.stopWatching = watchChanges(api, token, {
      onCursor: (cursor) => this.handleAnnouncement(cursor),
      onPoll: () => {
        // After a failure, the backoff timer decides when to retry.
        if (this.failureCount === 0 && !this.activeRun) void this.syncNow();
      }
    });
    void this.syncNow();
  }

  private stopTriggers(): void {
    clearTimeout(this.retryTimer);
    this.stopWatching?.();
    this.stopWatching = null;
  }

  private handleAnnouncement(cursor: number): void {
    this.announcedCursor = cursor;
    if (this.activeRun || this.isRateLimited) return;
    if (cursor !== this.getCursor() || this.failureCount > 0) void this.syncNow();
  }

  private getCursor(): number {
    return this.options.replica.state.getValue().progress.cursor;
  }

  private async runRequestedCycles(): Promise<void> {
    do {
      this.isCycleRequested = false;
      await this.runCycle();
    } while (this.isCycleRequested && !this.isStopped && this.options.isConnected.getValue());
    this.activeRun = null;
  }

  private async runCycle(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.isRateLimited = false;
    this.announcedCursor = 0;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    try {
      await runSyncCycle({ ...this.options, signal });
      if (signal.aborted) return;
      this.failureCount = 0;
      this.status.setValue('online');
      if (this.announcedCursor > this.getCursor()) this.isCycleRequested = true;
    } catch (error) {
      if (!signal.aborted) this.handleFailure(error);
    }
  }

  private handleFailure(error: unknown): void {
    const isApiError = error instanceof ApiError;
    if (isApiError && error.status === 401) {
      this.stop();
      this.options.onUnauthorized(error);
      return;
    }
    this.failureCount += 1;
    // The retry replaces any cycle that was requested while this one ran.
    this.isCycleRequested = false;
    this.status.setValue(
      isApiError || error instanceof ConnectionError ? 'offline' : 'storageFailed'
    );
    if (!this.isActive()) return;
    const retryAfterMs = isApiError ? error.retryAfterSeconds * 1000 : 0;
    this.isRateLimited = retryAfterMs > 0;
    const delayMs = Math.max(getBackoffDelayMs(this.failureCount), retryAfterMs);
    this.retryTimer = setTimeout(() => void this.syncNow(), delayMs);
  }
}
