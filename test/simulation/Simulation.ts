import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../src/lib/api/client';
import type { Change } from '../../src/lib/api/types';
import { sortBy, sumBy } from '../../src/lib/collections';
import { createSession, type Backend } from '../sync/backends';
import { flushPromises } from '../sync/timers';
import { buildEdit, buildUuid, INITIAL_EDIT_SPECS, type EditSpec } from './edits';
import { DEVICE_COUNT, type Action, type Step } from './schedule';
import { getContent, ServerHistory } from './ServerHistory';
import { SimulatedDevice } from './SimulatedDevice';

const POLL_INTERVAL_MS = 15_000;
// Longer than the heartbeat timeout plus the longest backoff.
const CONVERGENCE_TIMEOUT_MS = 150_000;
const MAX_CONSECUTIVE_REQUEST_COUNT = 500;

/** Runs one schedule on three devices that share a new account. */
export class Simulation {
  private readonly history = new ServerHistory();
  private readonly email = `${randomUUID()}@example.com`;
  private readonly otherEmail = `${randomUUID()}@example.com`;
  private readonly revokedTokens = new Set<string>();
  /** Reaches the server without faults. */
  private readonly api: ApiClient;
  private readonly devices: SimulatedDevice[];
  private writeCount = 0;
  private editCount = 0;

  constructor(private readonly backend: Backend) {
    this.api = createApiClient(backend.url, backend.transport);
    const createId = () => buildUuid('e', ++this.writeCount);
    this.devices = Array.from(
      { length: DEVICE_COUNT },
      () => new SimulatedDevice(backend, this.history, createId)
    );
  }

  /** Rejects if an invariant fails after any step, or if the devices do not converge. */
  async runSchedule(steps: Step[]): Promise<void> {
    try {
      for (const device of this.devices) await device.restartApp();
      await this.removeFaults();
      this.startSave(this.devices[0], INITIAL_EDIT_SPECS);
      for (const device of this.devices) await this.deliverAllRequests(device);

      for (const step of steps) await this.runStep(step);

      await this.removeFaults();
      await this.checkConvergence();
    } finally {
      for (const device of this.devices) {
        device.killApp();
        device.network.releaseRequests();
      }
    }
  }

  countEvents(): Record<string, number> {
    const statuses = [...this.history.statusByWriteId.values()];
    return {
      appliedWrites: statuses.filter((status) => status === 'applied').length,
      supersededWrites: statuses.filter((status) => status === 'superseded').length,
      rejectedWrites: statuses.filter((status) => status === 'rejected').length,
      crashes: sumBy(this.devices, ({ disk }) => disk.crashCount),
      revokedTokens: this.revokedTokens.size
    };
  }

  private async runStep({ deviceIndex, actions }: Step): Promise<void> {
    const device = this.devices[deviceIndex];
    for (const action of actions) {
      await this.runAction(device, action);
      await flushPromises();
    }
    await this.waitUntilIdle(device);
  }

  private async runAction(device: SimulatedDevice, action: Action): Promise<void> {
    switch (action.type) {
      case 'save':
        return this.startSave(device, action.editSpecs);
      case 'deliver':
        return device.network.deliverRequest(action.delivery);
      case 'deliverAll':
        return this.deliverAllRequests(device);
      case 'answerAbandonedRequest':
        return device.network.answerAbandonedRequest();
      case 'repeatPush':
        return device.network.repeatPush(action.pushIndex);
      case 'setConnected':
        return device.isConnected.setValue(action.value);
      case 'setForeground':
        return device.isForeground.setValue(action.value);
      case 'setClockSkew':
        device.clockSkewMs = action.skewMs;
        return;
      case 'advanceTime':
        return jest.advanceTimersByTime(action.durationMs);
      case 'injectDiskFault':
        device.disk.fault = action.fault;
        return;
      case 'restart':
        return device.restartApp();
      case 'revokeToken':
        return this.revokeToken(device);
      case 'signIn':
        return this.signIn(device, this.email);
      case 'signInToOtherAccount':
        return this.signIn(device, this.otherEmail);
      case 'dismissRejections':
        if (device.account) device.startDismissal(device.account);
    }
  }

  private startSave(device: SimulatedDevice, editSpecs: EditSpec[]): void {
    const { account } = device;
    if (account?.email !== this.email) return;
    const edits = editSpecs.map((spec) =>
      buildEdit(spec, { label: `Edit ${++this.editCount}`, userId: account.userId })
    );
    device.startSave(account, edits);
  }

  private async revokeToken({ account }: SimulatedDevice): Promise<void> {
    if (!account || this.revokedTokens.has(account.token)) return;
    this.revokedTokens.add(account.token);
    await this.api.logOut(account);
  }

  /** Never signs out of the shared account, because that discards pending writes by design. */
  private async signIn(device: SimulatedDevice, email: string): Promise<void> {
    await this.waitUntilIdle(device);
    if (device.account?.email === this.otherEmail) {
      this.revokedTokens.add(device.account.token);
      await device.signOut(device.account);
      await this.waitUntilIdle(device);
    }
    if (device.account) return;
    await this.api.requestCode(email);
    const code = await this.backend.readCode(email);
    await device.signIn(email, code);
  }

  /** Waits for the storage writes, restarts the app if it crashed, and checks the invariants. */
  private async waitUntilIdle(device: SimulatedDevice): Promise<void> {
    do {
      if (device.needsRestart) await device.restartApp();
      await flushPromises();
    } while (device.disk.pendingWriteCount > 0 || device.needsRestart);

    assert(device.network.listActiveExchanges().length <= 1, 'Two sync requests are in flight');
    const { account } = device;
    if (account?.email === this.email) device.checkSavedWrites(account);
    if (account?.email === this.otherEmail) {
      const { cache, queue, rejections } = account.replica.state.getValue();
      assert(cache.size + queue.length + rejections.length === 0, 'The other account holds data');
    }
  }

  private async deliverAllRequests(device: SimulatedDevice): Promise<void> {
    await this.waitUntilIdle(device);
    for (let count = 0; device.network.listActiveExchanges().length > 0; count += 1) {
      assert(count < MAX_CONSECUTIVE_REQUEST_COUNT, 'The device sends requests in an endless loop');
      await device.network.deliverRequest('respond');
      await this.waitUntilIdle(device);
    }
  }

  /** Leaves each device online, in the foreground and signed in to the shared account. */
  private async removeFaults(): Promise<void> {
    for (const device of this.devices) {
      device.disk.fault = null;
      device.isConnected.setValue(true);
      device.isForeground.setValue(true);
      await this.deliverAllRequests(device);
      await this.signIn(device, this.email);
      await this.deliverAllRequests(device);
    }
  }

  private async pullServerState(token: string) {
    const changes: Change[] = [];
    let page = await this.api.pullChanges(0, { token });
    changes.push(...page.changes);
    while (page.hasMore) {
      page = await this.api.pullChanges(page.cursor, { token });
      changes.push(...page.changes);
    }
    const records = changes.filter(({ op }) => op === 'upsert').map(({ payload }) => payload);
    return { cursor: page.cursor, records: sortBy(records, ({ id }) => id) };
  }

  /** Only time passes here: the engines' own timers and sockets have to start each sync. */
  private async advanceTimeUntil(isDone: (device: SimulatedDevice) => boolean): Promise<void> {
    for (let elapsedMs = 0; !this.devices.every(isDone); elapsedMs += POLL_INTERVAL_MS) {
      assert(elapsedMs < CONVERGENCE_TIMEOUT_MS, `A device is not in sync after ${elapsedMs} ms`);
      jest.advanceTimersByTime(POLL_INTERVAL_MS);
      await this.removeFaults();
    }
  }

  private async checkConvergence(): Promise<void> {
    const getState = ({ account }: SimulatedDevice) => account?.replica.state.getValue();
    await this.advanceTimeUntil((device) => getState(device)?.queue.length === 0);
    const { token } = await createSession(this.backend, this.api, this.email);
    const { cursor, records } = await this.pullServerState(token);
    await this.advanceTimeUntil((device) => getState(device)?.progress.cursor === cursor);

    expect(records.map(getContent).sort()).toEqual(this.history.listLiveContents());
    for (const device of this.devices) {
      expect(device.listVisibleRecords()).toEqual(records);
      // The disk has to hold the same records as the memory.
      await device.restartApp();
      await this.waitUntilIdle(device);
      expect(device.listVisibleRecords()).toEqual(records);
    }
  }
}
