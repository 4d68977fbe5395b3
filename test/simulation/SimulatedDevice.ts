import assert from 'node:assert';
import type { Edit } from '../../src/domain/records';
import { createApiClient } from '../../src/lib/api/client';
import type { PendingWrite } from '../../src/lib/api/types';
import { sortBy } from '../../src/lib/collections';
import { createObservable } from '../../src/lib/observable';
import { SessionManager, type Account } from '../../src/sync/SessionManager';
import type { Backend } from '../sync/backends';
import { getContent, type ServerHistory } from './ServerHistory';
import { ignoreInjectedError, SimulatedDisk } from './SimulatedDisk';
import { SimulatedNetwork } from './SimulatedNetwork';

const TOKEN_KEY = 'keychain/token';

/** The app's real sync layer on a simulated disk, network and clock. */
export class SimulatedDevice {
  readonly disk = new SimulatedDisk();
  readonly network: SimulatedNetwork;
  readonly isConnected = createObservable(true);
  readonly isForeground = createObservable(true);
  clockSkewMs = 0;
  private appProcess = new AbortController();
  private manager!: SessionManager;
  private readonly savedWrites: PendingWrite[] = [];
  private readonly dismissedWriteIds = new Set<string>();

  constructor(
    private readonly backend: Backend,
    private readonly history: ServerHistory,
    private readonly createId: () => string
  ) {
    this.network = new SimulatedNetwork(backend.transport.fetch, history);
  }

  get account(): Account | null {
    const session = this.manager.session.getValue();
    return session.status === 'signedIn' && !this.appProcess.signal.aborted
      ? session.account
      : null;
  }

  get needsRestart(): boolean {
    return this.appProcess.signal.aborted || this.manager.session.getValue().status === 'failed';
  }

  listVisibleRecords(): { id: string }[] {
    const records = this.account ? Object.values(this.account.replica.records.getValue()) : [];
    return sortBy(records.flat(), ({ id }) => id);
  }

  killApp(): void {
    this.appProcess.abort();
  }

  restartApp(): Promise<void> {
    this.killApp();
    this.appProcess = new AbortController();
    this.manager = this.createManager();
    return this.runUntilExit(this.manager.restoreSession());
  }

  signIn(email: string, code: string): Promise<void> {
    return this.runUntilExit(this.manager.signIn(email, code));
  }

  signOut(account: Account): Promise<void> {
    return this.runUntilExit(this.manager.signOut(account));
  }

  /** Saves and then starts a sync, as the editors do. A save that fails is not reported saved. */
  startSave({ replica, engine }: Account, edits: Edit[]): void {
    const seenContents = this.listVisibleRecords().map(getContent);
    const recordSuccess = () => {
      for (const write of replica.state.getValue().queue.slice(-edits.length)) {
        this.savedWrites.push(write);
        this.history.recordSave(write, seenContents);
      }
      void engine.syncNow();
    };
    replica.saveEdits(edits).then(recordSuccess, () => undefined);
  }

  startDismissal({ replica }: Account): void {
    for (const { write } of replica.state.getValue().rejections)
      this.dismissedWriteIds.add(write.id);
    replica.dismissRejections().catch(() => undefined);
  }

  /** Asserts that each saved write is pending, or has the effect that its status requires. */
  checkSavedWrites({ replica }: Account): void {
    const { cache, queue, rejections } = replica.state.getValue();
    const cachedContents = new Map(
      [...cache.values()].map(({ payload }) => [payload.id, getContent(payload)])
    );
    for (const write of this.savedWrites) {
      if (queue.some(({ id }) => id === write.id)) continue;
      const status = this.history.statusByWriteId.get(write.id);
      assert(status, `Write ${write.id} left the queue without reaching the server`);

      const reportCount = rejections.filter((rejection) => rejection.write.id === write.id).length;
      const isDismissed = status === 'rejected' && this.dismissedWriteIds.has(write.id);
      assert(
        isDismissed || reportCount === (status === 'rejected' ? 1 : 0),
        `Write ${write.id} was ${status} and is listed as rejected ${reportCount} times`
      );

      const cachedContent = cachedContents.get(write.payload.id) ?? null;
      assert(
        status !== 'applied' || this.history.listContentsSince(write).includes(cachedContent),
        `Write ${write.id} was applied, but its device holds an earlier version`
      );
    }
  }

  private createManager(): SessionManager {
    const { backend, appProcess } = this;
    const storage = this.disk.createStorage(appProcess);
    // An ended process stays offline, which closes its socket and clears its timers.
    const isConnected = createObservable(this.isConnected.getValue());
    const updateConnection = () =>
      isConnected.setValue(this.isConnected.getValue() && !appProcess.signal.aborted);
    this.isConnected.subscribe(updateConnection);
    appProcess.signal.addEventListener('abort', updateConnection);

    return new SessionManager({
      api: createApiClient(backend.url, {
        fetch: (request) => this.network.sendRequest(request),
        createSocket: backend.transport.createSocket
      }),
      clock: { now: () => new Date(Date.now() + this.clockSkewMs) },
      createId: this.createId,
      storage,
      tokenStorage: {
        loadToken: () => storage.getItem(TOKEN_KEY),
        saveToken: (token) => storage.setItem(TOKEN_KEY, token),
        deleteToken: () => storage.removeItem(TOKEN_KEY)
      },
      isConnected,
      isForeground: this.isForeground
    });
  }

  /** Waits for `task`, which never settles if the process crashes first. */
  private async runUntilExit(task: Promise<void>): Promise<void> {
    const { signal } = this.appProcess;
    if (signal.aborted) return;
    const exit = new Promise((resolve) => (signal.onabort = resolve));
    await Promise.race([task.catch(ignoreInjectedError), exit]);
  }
}
