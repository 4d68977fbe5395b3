import type { Edit, Records } from '../domain/records';
import type { Change, PendingWrite, PullResponse, WriteResult } from '../lib/api/types';
import { clamp } from '../lib/math';
import { Mutex } from '../lib/mutex';
import { createObservable, type MutableObservable } from '../lib/observable';
import type { Services } from '../services/types';
import { applyChanges, getEditTimestamp, reuseEqualLists, toRecords } from './changes';
import { checkQueueSize, ReplicaStorage } from './ReplicaStorage';
import type { RecordCache, Rejection, ReplicaState } from './types';

type Dependencies = Pick<Services, 'storage' | 'clock' | 'createId'>;

function getVisibleRecords({ cache, queue }: ReplicaState): Records {
  return toRecords(applyChanges(cache, queue));
}

/** One account's data on this device. Memory changes only after the disk write succeeds. */
export class Replica {
  readonly state: MutableObservable<ReplicaState>;
  /** The cached server records with the pending writes applied on top. */
  readonly records: MutableObservable<Records>;
  private readonly mutex = new Mutex();
  private isClosed = false;

  private constructor(
    private readonly storage: ReplicaStorage,
    private readonly dependencies: Dependencies,
    state: ReplicaState
  ) {
    this.state = createObservable(state);
    this.records = createObservable(getVisibleRecords(state));
  }

  static async open(userId: string, dependencies: Dependencies): Promise<Replica> {
    const storage = new ReplicaStorage(dependencies.storage, userId);
    return new Replica(storage, dependencies, await storage.readState());
  }

  /** Appends `edits` to the queue in one storage write. */
  saveEdits(edits: Edit[]): Promise<void> {
    return this.updateState(async ({ cache, queue: previousQueue, rejections, progress }) => {
      if (!progress.hasCompletedPull) throw new Error('Edits require a complete first pull');
      const { clock, createId } = this.dependencies;
      const nowMs = clock.now().getTime() + progress.clockOffsetMs;
      const queuedAt = new Date(nowMs).toISOString();
      const queue = [...previousQueue];
      for (const edit of edits) {
        const payload = { ...edit.payload, updatedAt: getEditTimestamp(edit, cache, queue, nowMs) };
        queue.push({ ...edit, id: createId(), payload, queuedAt } as PendingWrite);
      }
      checkQueueSize(queue, rejections);
      await this.storage.writeQueue(queue);
      return { queue };
    });
  }

  /** Stores records, then rejections, then the queue, so that a crash only repeats the push. */
  storePushResults(results: WriteResult[]): Promise<void> {
    return this.updateState(async (state) => {
      const resultsById = new Map(results.map((result) => [result.id, result]));
      const cache = await this.storeChanges(
        results.flatMap(({ serverChange }) => serverChange ?? [])
      );

      const newRejections = state.queue.flatMap((write): Rejection[] => {
        const errorCode = resultsById.get(write.id)?.errorCode;
        const isKnown = state.rejections.some((rejection) => rejection.write.id === write.id);
        return errorCode && !isKnown ? [{ write, errorCode }] : [];
      });
      const rejections = [...state.rejections, ...newRejections];
      if (newRejections.length > 0) await this.storage.writeRejections(rejections);

      const queue = state.queue.filter(({ id }) => !resultsById.has(id));
      await this.storage.writeQueue(queue);
      return { cache, rejections, queue };
    });
  }

  /** Stores records before the cursor, so that a crash only repeats the page. */
  storePulledPage(
    { changes, cursor, hasMore, serverTime }: PullResponse,
    requestedAt: Date
  ): Promise<void> {
    // The server read its clock between the request and the response, which bounds the offset.
    const minOffsetMs = Date.parse(serverTime) - this.dependencies.clock.now().getTime();
    const maxOffsetMs = Date.parse(serverTime) - requestedAt.getTime();
    return this.updateState(async (state) => {
      const cache = await this.storeChanges(changes);
      const hasCompletedPull = state.progress.hasCompletedPull || !hasMore;
      const clockOffsetMs = clamp(state.progress.clockOffsetMs, minOffsetMs, maxOffsetMs);
      const progress = { cursor, hasCompletedPull, clockOffsetMs };
      await this.storage.writeProgress(progress);
      return { cache, progress };
    });
  }

  /** Removes the rejections that are listed now. One that is still being stored remains. */
  dismissRejections(): Promise<void> {
    const dismissed = new Set(this.state.getValue().rejections);
    return this.updateState(async (state) => {
      const rejections = state.rejections.filter((rejection) => !dismissed.has(rejection));
      await this.storage.writeRejections(rejections);
      return { rejections };
    });
  }

  /** Waits for the writes in progress and refuses later ones. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isClosed = true;
    });
  }

  async deleteFromDevice(): Promise<void> {
    await this.close();
    await this.storage.deleteAll();
  }

  private async storeChanges(changes: Change[]): Promise<RecordCache> {
    const cache = applyChanges(this.state.getValue().cache, changes);
    await this.storage.writeCache(cache, changes);
    return cache;
  }

  private updateState(
    persistUpdate: (state: ReplicaState) => Promise<Partial<ReplicaState>>
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) throw new Error('The replica is closed');
      const previous = this.state.getValue();
      const next = { ...previous, ...(await persistUpdate(previous)) };
      if (next.cache !== previous.cache || next.queue !== previous.queue) {
        this.records.setValue(reuseEqualLists(this.records.getValue(), getVisibleRecords(next)));
      }
      this.state.setValue(next);
    });
  }
}
